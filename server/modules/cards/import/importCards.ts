import { assignments } from "#modules/feeds/assignments"
import { runImport, type Feed, type ImportOptions, type Plan } from "#modules/feeds/runImport"
import { countRows } from "#modules/feeds/staging"
import { requireColumns } from "#modules/feeds/table"
import type { Database } from "#platform/database/database"
import { noBirthDate, staysBlocked, staysClosed } from "./causes"
import { layout, stageCards, type Field } from "./stageCards"

const values = assignments("c", {
  birth_date: "coalesce(r.birth_date, c.birth_date)",
  tier: "coalesce(r.tier, c.tier)",
  status: "CASE WHEN c.blocked_by_agent THEN c.status ELSE coalesce(r.status, c.status) END",
})

const IS_KNOWN = "c.card_number = r.card_number AND NOT refused"
const IS_CHANGED = `${IS_KNOWN} AND c.status <> 'closed' AND ${values.differ}`
const CHANGED = `staged r, loyalty_cards c WHERE ${IS_CHANGED}`
const NEW =
  "staged r WHERE NOT refused AND NOT EXISTS (SELECT FROM loyalty_cards c WHERE c.card_number = r.card_number)"

// A card that was issued here may not have reached the registry yet.
const IS_LEFT_OUT = `
  c.status = 'active' AND c.issued_at IS NULL AND NOT EXISTS (SELECT FROM staged r WHERE r.card_number = c.card_number)`

const CLOSED = `
  UPDATE staged r SET refused = true FROM loyalty_cards c WHERE ${IS_KNOWN} AND c.status = 'closed'
  RETURNING row, 'card_number', NULL`

const BLOCKED_BY_AGENT = `
  SELECT row, 'status', NULL FROM staged r, loyalty_cards c
  WHERE ${IS_KNOWN} AND r.status = 'active' AND c.status = 'blocked' AND c.blocked_by_agent`

async function planCards(feed: Feed<Field>): Promise<Plan> {
  const { tx, table, remarks, full } = feed
  await stageCards(feed)
  await remarks.refuseAll(CLOSED, () => staysClosed)
  const accepted = await countRows(tx, "staged WHERE NOT refused")
  const added = await countRows(tx, NEW)
  // A list of cards to block needs no dates, but a registry that has none is of no use.
  if (added > 0 && added === accepted) requireColumns(table, [["birth_date"]])

  await remarks.warnAll(BLOCKED_BY_AGENT, () => staysBlocked)
  await remarks.warnAll(`SELECT row, 'birth_date', NULL FROM ${NEW} AND birth_date IS NULL`, () => noBirthDate)

  const changed = await countRows(tx, CHANGED)
  const removed = full ? await countRows(tx, `loyalty_cards c WHERE ${IS_LEFT_OUT}`) : 0
  return {
    accepted,
    changes: { cards: { added, changed, removed } },
    differences: changed > 0 ? await values.list(tx, CHANGED, "c.card_number") : [],

    // New cards go in first, so that the rows of known ones are locked for as short a time as can be.
    async apply() {
      if (added > 0) {
        await tx.run(`
          INSERT INTO loyalty_cards (card_number, birth_date, tier, status)
          SELECT card_number, birth_date, coalesce(tier, 'standard'), coalesce(status, 'active')
          FROM ${NEW} ORDER BY card_number`)
      }
      const update = "UPDATE loyalty_cards c SET version = version + 1"
      if (changed > 0) await tx.run(`${update}, ${values.set} FROM staged r WHERE ${IS_CHANGED}`)
      if (removed > 0) await tx.run(`${update}, status = 'blocked' WHERE ${IS_LEFT_OUT}`)
    },
  }
}

export const importCards = (db: Database, options: ImportOptions) => runImport(db, { layout, plan: planCards }, options)
