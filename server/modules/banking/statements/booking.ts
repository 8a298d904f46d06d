import { MAX_CENTS } from "@zwirn/contract/money"
import { bookPayment, lockAccount } from "#modules/finance/accounts"
import { reverseDebit, settleDebit } from "#modules/finance/debits"
import { reverseTransfer, standingTransfers } from "#modules/finance/transfers"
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

/** Takes back the transfer of that amount and, if the bank names one, from that account. */
export async function bookReversedTransfer(
  context: Context,
  tx: Transaction,
  orderId: string,
  { amount, iban }: Pick<Movement, "amount" | "iban">,
) {
  await lockAccount(tx, orderId)
  const transfers = await standingTransfers(tx, orderId, -amount)
  const transfer = transfers.find(
    ({ sealedIban }) => !iban || (sealedIban && context.secrets.unseal(sealedIban) === iban),
  )
  if (!transfer) return false
  await reverseTransfer(tx, transfer.id)
  await recordEvent(context, tx, orderId, { kind: "transfer_reversed", amount: -amount })
  await closeRefundedReturns(context, tx, orderId)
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
