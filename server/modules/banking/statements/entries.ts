import type { BankEntry, UnmatchedCause, UnmatchedEntry } from "@zwirn/contract/banking/banking"
import { maskIban } from "@zwirn/contract/payments/iban"
import { z } from "zod"
import type { Context } from "#platform/context"
import type { Queryable, Transaction } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { notFound } from "#platform/http/refusal"
import type { Movement } from "./camt"

const ENTRY = `id, booked_on AS "bookedOn", amount, currency, sealed_details AS sealed, unmatched_cause AS cause`
const UNMATCHED = "finance_statement_entries WHERE unmatched_cause IS NOT NULL"

type EntryRow = Omit<UnmatchedEntry, "name" | "maskedIban" | "text"> & { sealed: string }

const details = z.object({ name: z.string().nullable(), iban: z.string().nullable(), text: z.string() })

const unseal = ({ secrets }: Context, { sealed, ...row }: EntryRow) => ({
  ...row,
  ...details.parse(JSON.parse(secrets.unseal(sealed))),
})

function presentEntry(context: Context, row: EntryRow): UnmatchedEntry {
  const { iban, ...entry } = unseal(context, row)
  return { ...entry, maskedIban: iban && maskIban(iban) }
}

/** Those that neither an earlier file held, nor an earlier statement of this one, whose identities are `inFile`. */
export async function unknownMovements(db: Queryable, movements: Movement[], inFile: Set<string>) {
  const rows = await db.all<{ identity: string; place: string | null }>(
    "SELECT identity, place FROM finance_statement_entries WHERE identity = ANY ($1) OR place = ANY ($2)",
    [movements.map(({ identity }) => identity), movements.flatMap(({ place }) => place ?? [])],
  )
  const known = new Set(rows.map(({ identity }) => identity))
  // A stored entry stands for one of the file's, so one that is found by its identity doesn't hold its place too.
  const taken = new Set(rows.filter(({ identity }) => !inFile.has(identity)).map(({ place }) => place))
  return movements.filter(
    ({ identity, place }) => !(place && taken.has(place)) && !known.has(identity) && known.add(identity),
  )
}

const STORE = `
  WITH stored AS (
    INSERT INTO finance_statement_entries
      (identity, place, booked_on, amount, currency, sealed_details, unmatched_cause)
    SELECT * FROM json_to_recordset($1)
      AS entry (identity text, place text, "bookedOn" date, amount bigint, currency text, sealed text, cause text)
    RETURNING ${ENTRY})
  SELECT * FROM stored WHERE cause IS NOT NULL ORDER BY id`

/** Gives those that have a cause, and so wait for an agent. */
export async function storeEntries(
  context: Context,
  tx: Transaction,
  movements: (Movement & { cause: UnmatchedCause | null })[],
) {
  const entries = movements.map(({ identity, place, bookedOn, amount, currency, cause, name, iban, text }) => {
    const sealed = context.secrets.seal(JSON.stringify({ name, iban, text }))
    return { identity, place, bookedOn, amount, currency, cause, sealed }
  })
  return (await tx.all<EntryRow>(STORE, [JSON.stringify(entries)])).map((row) => presentEntry(context, row))
}

export const countUnmatched = async (db: Queryable) =>
  (await db.one<{ count: number }>(`SELECT count(*) FROM ${UNMATCHED}`)).count

export async function listUnmatched(context: Context, cursor = 0) {
  const rows = await context.db.all<EntryRow>(`SELECT ${ENTRY} FROM ${UNMATCHED} AND id > $1 ORDER BY id LIMIT $2`, [
    cursor,
    PAGE_ROWS,
  ])
  return toPage(rows.map((row) => ({ ...presentEntry(context, row), cursor: row.id })))
}

/** An entry that waits, or that an agent has dealt with. The others are in the archive only. */
export async function getEntry(context: Context, entryId: number): Promise<BankEntry> {
  const row = await context.db.first<EntryRow & Pick<BankEntry, "order">>(
    `SELECT ${ENTRY}, (SELECT json_build_object('id', order_id, 'number', order_number) FROM finance_accounts
                       WHERE order_id = assigned_to) AS "order"
     FROM finance_statement_entries
     WHERE id = $1 AND sealed_details IS NOT NULL AND (unmatched_cause IS NOT NULL OR dealt_with)`,
    [entryId],
  )
  if (!row) throw notFound()
  return { ...presentEntry(context, row), order: row.order }
}

export async function findUnmatched(context: Context, tx: Transaction, entryId: number) {
  const row = await tx.first<EntryRow>(`SELECT ${ENTRY} FROM ${UNMATCHED} AND id = $1`, [entryId])
  return row && unseal(context, row)
}

export const markDealtWith = (tx: Transaction, entryId: number, orderId: string | null) =>
  tx.run(
    "UPDATE finance_statement_entries SET unmatched_cause = NULL, dealt_with = true, assigned_to = $2 WHERE id = $1",
    [entryId, orderId],
  )
