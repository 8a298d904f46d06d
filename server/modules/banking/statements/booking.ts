import { MAX_CENTS } from "@zwirn/contract/money"
import { bookPayment, lockAccount } from "#modules/finance/accounts"
import { reverseDebit, settleDebit } from "#modules/finance/debits"
import { recordEvent } from "#modules/orders/history"
import { closeRefundedReturns } from "#modules/returns/refunding"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import type { Movement } from "./camt"

// Each of these tells whether the movement fitted the order, and books nothing if it did not.

export async function bookTransfer(
  context: Context,
  tx: Transaction,
  orderId: string,
  { amount, name, iban }: Pick<Movement, "amount" | "name" | "iban">,
) {
  const { received } = await lockAccount(tx, orderId)
  if (amount <= 0 || received + amount > MAX_CENTS) return false
  const source = { payer: name ?? "", sealedIban: iban && context.secrets.seal(iban) }
  await bookPayment(tx, orderId, { kind: "transfer", amount, ...source }, context.clock.now())
  await recordEvent(context, tx, orderId, { kind: "payment_received", amount })
  return true
}

export async function bookCollectedDebit(context: Context, tx: Transaction, orderId: string, amount: number) {
  const { debitState, debitAmount } = await lockAccount(tx, orderId)
  if (amount !== debitAmount) return false
  // The statement with its return was imported first.
  if (debitState === "returned") return true
  if (debitState !== "exported") return false
  await settleDebit(tx, orderId, context.clock.now())
  await recordEvent(context, tx, orderId, { kind: "payment_received", amount })
  return true
}

/** `amount` may hold the banks' fees, which the shop bears. */
export async function bookReturnedDebit(context: Context, tx: Transaction, orderId: string, amount: number) {
  const { debitState, debitAmount } = await lockAccount(tx, orderId)
  if (amount < debitAmount || (debitState !== "exported" && debitState !== "settled")) return false
  await reverseDebit(tx, orderId, context.clock.now())
  await recordEvent(context, tx, orderId, { kind: "debit_returned", amount: debitAmount })
  await closeRefundedReturns(context, tx, orderId)
  return true
}
