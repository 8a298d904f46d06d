import { recordAudit, type AuditEntry } from "#modules/audit/auditTrail"
import { refuseOwnOrder } from "#modules/orders/ownOrder"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { notFound, Refusal } from "#platform/http/refusal"
import { inBankTransaction } from "../bankWork"
import type { Movement } from "./camt"
import { findUnmatched, markDealtWith } from "./entries"
import { Ledger } from "./ledger"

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

/** Gives the order's number. */
async function bookToOrder(
  context: Context,
  tx: Transaction,
  entry: Pick<Movement, "amount" | "currency" | "name" | "iban">,
  orderId: string,
) {
  const ledger = await Ledger.open(context, tx, [orderId])
  const [account] = ledger.accountsOf([orderId])
  if (!account) throw notFound()
  if (entry.currency !== "EUR") throw doesNotFit()
  const fitted =
    entry.amount < 0
      ? ledger.bookReturnedDebit(account, -entry.amount) || ledger.bookReversedTransfer(account, entry)
      : ledger.bookTransfer(account, entry)
  if (!fitted) throw doesNotFit()
  await ledger.save()
  return account.orderNumber
}

/** Books an unmatched entry to an order or, without one, sets it aside. */
export const assignEntry = (context: Context, actorId: string, entryId: number, orderId: string | null) =>
  inBankTransaction(context.db, async (tx) => {
    const audit = (subject: AuditEntry["subject"], action: string, details?: object) =>
      recordAudit(tx, { actorId, subject, action, details, at: context.clock.now() })

    const entry = await findUnmatched(context, tx, entryId)
    if (!entry) throw alreadyDealtWith()
    if (orderId) await refuseOwnOrder(tx, actorId, orderId)
    const number = orderId ? await bookToOrder(context, tx, entry, orderId) : undefined
    await markDealtWith(tx, entryId, orderId)
    if (orderId) await audit({ kind: "order", id: orderId }, "bank_entry_assigned", { entryId, amount: entry.amount })
    await audit({ kind: "bank_entry", id: String(entryId) }, orderId ? "assigned" : "set_aside", { number })
  })
