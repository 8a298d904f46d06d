import type { BankEntry, UnmatchedCause, UnmatchedEntry } from "@zwirn/contract/banking/banking"
import { maskIban } from "@zwirn/contract/payments/iban"
import { z } from "zod"
import { recordAudit, type AuditEntry } from "#modules/audit/auditTrail"
import { getOrder } from "#modules/orders/reading"
import type { Context } from "#platform/context"
import { prepared, type Queryable, type Transaction } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { notFound, Refusal } from "#platform/http/refusal"
import { inBankTransaction } from "../bankWork"
import { bookReturnedDebit, bookReversedTransfer, bookTransfer } from "./booking"
import type { Movement } from "./camt"

const ENTRY = `id, booked_on AS "bookedOn", amount, currency, sealed_details AS sealed, unmatched_cause AS cause`
const UNMATCHED = "finance_statement_entries WHERE unmatched_cause IS NOT NULL"

type EntryRow = Omit<UnmatchedEntry, "name" | "maskedIban" | "text"> & { sealed: string }

const details = z.object({ name: z.string().nullable(), iban: z.string().nullable(), text: z.string() })

const unseal = ({ secrets }: Context, { sealed, ...row }: EntryRow) => ({
  ...row,
  ...details.parse(JSON.parse(secrets.unseal(sealed))),
})

export function presentEntry(context: Context, row: EntryRow): UnmatchedEntry {
  const { iban, ...entry } = unseal(context, row)
  return { ...entry, maskedIban: iban && maskIban(iban) }
}

export async function knownIdentities(db: Queryable, movements: Movement[]) {
  const rows = await db.all<{ identity: string }>(
    "SELECT identity FROM finance_statement_entries WHERE identity = ANY ($1)",
    [movements.map(({ identity }) => identity)],
  )
  return new Set(rows.map(({ identity }) => identity))
}

const STORE = prepared(`
  INSERT INTO finance_statement_entries (identity, booked_on, amount, currency, sealed_details, unmatched_cause)
  VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${ENTRY}`)

export function storeEntry({ secrets }: Context, tx: Transaction, movement: Movement, cause: UnmatchedCause | null) {
  const { identity, bookedOn, amount, currency, name, iban, text } = movement
  const sealed = secrets.seal(JSON.stringify({ name, iban, text }))
  return tx.one<EntryRow>(STORE, [identity, bookedOn, amount, currency, sealed, cause])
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
  const row = await context.db.first<EntryRow>(
    `SELECT ${ENTRY} FROM finance_statement_entries entry
     WHERE id = $1 AND sealed_details IS NOT NULL AND (unmatched_cause IS NOT NULL OR EXISTS (
       SELECT FROM audit_trail WHERE subject_id = entry.id::text AND subject_kind = 'bank_entry'))`,
    [entryId],
  )
  if (!row) throw notFound()
  return presentEntry(context, row)
}

const alreadyDealtWith = () =>
  new Refusal(409, "entry_dealt_with", {
    de: "Diese Buchung wartet nicht mehr auf eine Zuordnung.",
    en: "This entry is no longer waiting to be assigned.",
  })

const doesNotFit = () =>
  new Refusal(
    422,
    "entry_does_not_fit",
    {
      de: "Einer Bestellung lässt sich nur ein Eingang in Euro oder die Rückbuchung einer ihrer Zahlungen zuordnen.",
      en: "An order can only be assigned a payment in euros, or the reversal of one of its own payments.",
    },
    { field: "orderId" },
  )

/** Books an unmatched entry to an order or, without one, sets it aside. */
export const assignEntry = (context: Context, actorId: string, entryId: number, orderId: string | null) =>
  inBankTransaction(context.db, async (tx) => {
    const row = await tx.first<EntryRow>(`SELECT ${ENTRY} FROM ${UNMATCHED} AND id = $1`, [entryId])
    if (!row) throw alreadyDealtWith()
    const { amount } = row
    const audit = (subject: AuditEntry["subject"], action: string, details?: object) =>
      recordAudit(tx, { actorId, subject, action, details, at: context.clock.now() })
    const order = orderId ? await getOrder(tx, orderId) : undefined

    if (order) {
      const { id } = order
      if (row.currency !== "EUR") throw doesNotFit()
      const entry = unseal(context, row)
      const fitted =
        amount < 0
          ? (await bookReturnedDebit(context, tx, id, -amount)) || (await bookReversedTransfer(context, tx, id, entry))
          : await bookTransfer(context, tx, id, entry)
      if (!fitted) throw doesNotFit()
      await audit({ kind: "order", id }, "bank_entry_assigned", { entryId, amount })
    }
    await tx.run("UPDATE finance_statement_entries SET unmatched_cause = NULL WHERE id = $1", [entryId])
    await audit({ kind: "bank_entry", id: String(entryId) }, order ? "assigned" : "set_aside", {
      number: order?.number,
    })
  })
