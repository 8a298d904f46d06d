import type { UnmatchedCause } from "@zwirn/contract/banking/banking"
import { orderOfDebit, payoutOfRefund } from "../references"
import type { Movement } from "./camt"
import type { Ledger } from "./ledger"
import type { Mentions } from "./mentions"

/** Null for a movement that has been booked. */
type Verdict = UnmatchedCause | null

const accountsOf = (ledger: Ledger, found: { orderIds: string[] }[]) =>
  ledger.accountsOf(found.flatMap(({ orderIds }) => orderIds))

function matchTransfer(ledger: Ledger, mentions: Mentions, movement: Movement): Verdict {
  const named = accountsOf(ledger, mentions.numbersInText(movement))
  const [only, second] = named
  if (!only) return "no_order"
  if (!second) return ledger.bookTransfer(only, movement) ? null : "unexpected_amount"

  // One transfer for several orders is split only if it pays exactly what is open on them.
  const open = named.filter(({ balance }) => balance > 0)
  if (open.reduce((sum, { balance }) => sum + balance, 0) !== movement.amount) return "several_orders"
  for (const account of open) ledger.bookTransfer(account, { ...movement, amount: account.balance })
  return null
}

/** Money that the bank took back, and that is no debit of the shop's as far as can be told. */
function matchReversal(ledger: Ledger, mentions: Mentions, movement: Movement): Verdict {
  const [only, second] = movement.mandateReference ? [] : accountsOf(ledger, mentions.numbersInText(movement))
  return only && !second && ledger.bookReversedTransfer(only, movement) ? null : "returned_debit"
}

/** Some banks leave the shop's id out of a return. Then mandate and amount tell the debit, if only one fits. */
function findDebit(ledger: Ledger, mentions: Mentions, movement: Movement) {
  if (orderOfDebit(movement.endToEndId)) return accountsOf(ledger, mentions.debit(movement))[0]
  const amount = movement.instructedAmount ?? -movement.amount
  const fitting = accountsOf(ledger, mentions.mandateOfReturn(movement)).filter(
    ({ debitState, debitAmount }) => debitState !== "returned" && debitAmount === amount,
  )
  return fitting.length === 1 ? fitting[0] : undefined
}

/** Books a movement to its orders, or tells why it can't. Refunds were booked when their file was made. */
export function matchMovement(ledger: Ledger, mentions: Mentions, movement: Movement): Verdict {
  const { amount, isReturn } = movement
  if (movement.currency !== "EUR") return "other_currency"
  if (payoutOfRefund(movement.endToEndId)) {
    if (amount >= 0) return "returned_refund"
    // The bank has undone a refund's return, which an agent may be about to pay again.
    if (isReturn) return "unexpected_amount"
    const refunds = mentions.refund(movement).flatMap((found) => found.refunds)
    return ledger.paidRefunds.tickOff(refunds, -amount) ? null : "unexpected_amount"
  }

  const debit = findDebit(ledger, mentions, movement)
  // The bank has undone a debit's return, so this is new money and not the collection told again.
  if (debit && amount > 0 && isReturn) return "unexpected_amount"
  if (debit) {
    const fitted = amount > 0 ? ledger.bookCollectedDebit(debit, amount) : ledger.bookReturnedDebit(debit, -amount)
    return fitted ? null : "unexpected_amount"
  }

  // A whole file of the shop's, booked as one sum.
  const [file] = mentions.file(movement)
  if (file?.kind === (amount > 0 ? "debits" : "refunds")) {
    if (file.kind === "refunds") return ledger.paidRefunds.tickOff(file.refunds, -amount) ? null : "unexpected_amount"
    if (file.total !== amount) return "unexpected_amount"
    const fitted = ledger.accountsOf(file.orderIds).map((one) => ledger.bookCollectedDebit(one, one.debitAmount))
    return fitted.includes(true) ? null : "unexpected_amount"
  }

  if (amount < 0) return isReturn ? matchReversal(ledger, mentions, movement) : "outgoing"
  return isReturn ? "returned_refund" : matchTransfer(ledger, mentions, movement)
}
