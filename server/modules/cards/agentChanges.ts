import type { CardRecord } from "@zwirn/contract/cards/card"
import type { cardRoutes } from "@zwirn/contract/cards/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import { recordAudit } from "#modules/audit/auditTrail"
import { changedMeanwhile } from "#modules/audit/editedRecords"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { notFound } from "#platform/http/refusal"
import { issueCard, retireCard } from "./cards"
import { memberJoined } from "./joining"
import { getCardRecord } from "./records"
import { cardClosed, cardReplaced, ownCard } from "./refusals"
import { tellTill } from "./tillFeed"

type CardVersion = CheckedInput<typeof cardRoutes.unlink>
type CardChange = CheckedInput<typeof cardRoutes.change>

interface Deed {
  action: string
  details?: object
  /** The card to answer with, if it is another. */
  resultId?: string
}

interface Lineage {
  ownerId: string | null
  /** The number of the card that has taken its place. */
  replacedBy: string | null
}

const LOCK = `
  SELECT owner_id AS "ownerId", (SELECT card_number FROM loyalty_cards WHERE replaces = c.card_number) AS "replacedBy"
  FROM loyalty_cards c WHERE id = $1 FOR NO KEY UPDATE`

/** Runs an agent's change on the version of the card that they saw, and leaves its audit row. */
const actOnCard = (
  { db, clock, jobs }: Context,
  agentId: string,
  { cardId, version }: CardVersion,
  act: (tx: Transaction, card: CardRecord & Lineage) => Promise<Deed>,
) =>
  db.transaction(async (tx) => {
    const lineage = await tx.first<Lineage>(LOCK, [cardId])
    if (!lineage) throw notFound()
    const card = await getCardRecord(tx, cardId)
    if (card.version !== version) throw changedMeanwhile(card)
    if (card.status === "closed") throw cardClosed()
    if ((card.holder?.id ?? lineage.ownerId) === agentId) throw ownCard()

    const { resultId = cardId, ...deed } = await act(tx, { ...card, ...lineage })
    await recordAudit(tx, { ...deed, actorId: agentId, subject: { kind: "card", id: cardId }, at: clock.now() })
    const result = await getCardRecord(tx, resultId)
    if (result.holder && result.status === "active" && card.status !== "active")
      await jobs.enqueue(tx, memberJoined, { userId: result.holder.id })
    return result
  })

async function updateCard(tx: Transaction, { cardId, tier, status, birthDate }: CardChange, now: Date) {
  await tx.run(
    `UPDATE loyalty_cards
     SET tier = coalesce($2, tier), status = coalesce($3, status), birth_date = coalesce($4, birth_date),
         blocked_by_agent = coalesce($3 = 'blocked', blocked_by_agent), version = version + 1
     WHERE id = $1`,
    [cardId, tier, status, birthDate],
  )
  await tellTill(tx, cardId, "changed", now)
}

export const changeCard = (context: Context, agentId: string, change: CardChange) =>
  actOnCard(context, agentId, change, async (tx, before) => {
    await updateCard(tx, change, context.clock.now())
    const { tier, status, birthDate = before.birthDate } = change
    const details = {
      tier: tier === before.tier ? undefined : tier,
      status: status === before.status ? undefined : status,
      newBirthDate: birthDate !== before.birthDate,
    }
    return { action: "change", details }
  })

export const unlinkCard = (context: Context, agentId: string, seen: CardVersion) =>
  actOnCard(context, agentId, seen, async (tx, { id }) => {
    await tx.run("UPDATE loyalty_cards SET user_id = NULL, linked_at = NULL, version = version + 1 WHERE id = $1", [id])
    return { action: "unlink" }
  })

export const replaceCard = (context: Context, agentId: string, seen: CardVersion) =>
  actOnCard(context, agentId, seen, async (tx, lost) => {
    if (lost.replacedBy) throw cardReplaced(lost.replacedBy)
    await retireCard(tx, lost.id)
    await updateCard(tx, { ...seen, status: "blocked" }, context.clock.now())
    const resultId = await issueCard(context, tx, { ...lost, holderId: lost.holder?.id, replaces: lost.cardNumber })
    return { action: "replace", details: { newCardId: resultId }, resultId }
  })
