import type { UnmatchedCause } from "@zwirn/contract/banking/banking"
import type { Context } from "#platform/context"
import { prepared, type Transaction } from "#platform/database/database"
import { isRefundId, messageOfBatch, numbersIn, orderOfDebit } from "../references"
import { bookCollectedDebit, bookReturnedDebit, bookReversedTransfer, bookTransfer } from "./booking"
import type { Movement } from "./camt"

/** Null for a movement that has been booked. */
type Verdict = Promise<UnmatchedCause | null>

interface Claim {
  orderId: string
  amount: number
}

const NAMED_ORDERS = prepared(`
  SELECT order_id AS "orderId", balance AS amount FROM finance_accounts WHERE order_number = ANY ($1)
  UNION
  SELECT order_id, balance FROM finance_documents JOIN finance_accounts USING (order_id) WHERE number = ANY ($2)`)

function ordersNamedBy(tx: Transaction, { text, endToEndId }: Movement) {
  const { orders, invoices } = numbersIn(`${text} ; ${endToEndId}`)
  return tx.all<Claim>(NAMED_ORDERS, [orders, invoices])
}

async function matchTransfer(context: Context, tx: Transaction, movement: Movement): Verdict {
  const named = await ordersNamedBy(tx, movement)
  const [only, second] = named
  if (!only) return "no_order"
  if (!second) return (await bookTransfer(context, tx, only.orderId, movement)) ? null : "unexpected_amount"

  // One transfer for several orders is split only if it pays exactly what is open on them.
  const open = named.filter(({ amount }) => amount > 0)
  if (open.reduce((sum, { amount }) => sum + amount, 0) !== movement.amount) return "several_orders"
  for (const { orderId, amount } of open) await bookTransfer(context, tx, orderId, { ...movement, amount })
  return null
}

/** Money that the bank took back, and that is no debit of the shop's as far as can be told. */
async function matchReversal(context: Context, tx: Transaction, movement: Movement): Verdict {
  const [only, second] = movement.mandateReference ? [] : await ordersNamedBy(tx, movement)
  return only && !second && (await bookReversedTransfer(context, tx, only.orderId, movement)) ? null : "returned_debit"
}

const DEBITS = `SELECT order_id AS "orderId", debit_amount AS amount FROM finance_accounts`

/** Some banks leave the shop's id out of a return. Then mandate and amount tell the debit, if only one fits. */
async function findDebit(tx: Transaction, movement: Movement) {
  const orderNumber = orderOfDebit(movement.endToEndId)
  if (orderNumber) return tx.first<Claim>(`${DEBITS} WHERE order_number = $1`, [orderNumber])
  if (!movement.isReturn || movement.amount > 0) return undefined

  const fitting = await tx.all<Claim>(
    `${DEBITS} WHERE mandate_id = (SELECT id FROM finance_mandates WHERE reference = $1)
                 AND debit_amount = $2::bigint AND debit_state IN ('exported', 'settled')`,
    [movement.mandateReference, movement.instructedAmount ?? -movement.amount],
  )
  return fitting.length === 1 ? fitting[0] : undefined
}

/** A whole file of the shop's, booked as one sum. */
const findFile = async (tx: Transaction, { batchId, amount, isReturn }: Movement) =>
  batchId && !isReturn
    ? tx.first<{ id: number; total: number }>(
        "SELECT id, total FROM finance_bank_files WHERE message_id = $1 AND kind = $2",
        [messageOfBatch(batchId), amount > 0 ? "debits" : "refunds"],
      )
    : undefined

/** Books a movement to its orders, or tells why it can't. Refunds were booked when their file was made. */
export async function matchMovement(context: Context, tx: Transaction, movement: Movement): Verdict {
  const { amount, isReturn } = movement
  if (movement.currency !== "EUR") return "other_currency"
  if (isRefundId(movement.endToEndId)) {
    if (amount >= 0) return "returned_refund"
    // The bank has undone a refund's return, which an agent may be about to pay again.
    return isReturn ? "unexpected_amount" : null
  }

  const debit = await findDebit(tx, movement)
  // The bank has undone a debit's return, so this is new money and not the collection told again.
  if (debit && amount > 0 && isReturn) return "unexpected_amount"
  if (debit) {
    const book = amount > 0 ? bookCollectedDebit : bookReturnedDebit
    return (await book(context, tx, debit.orderId, Math.abs(amount))) ? null : "unexpected_amount"
  }

  const file = await findFile(tx, movement)
  if (file) {
    if (file.total !== Math.abs(amount)) return "unexpected_amount"
    for (const claim of await tx.all<Claim>(`${DEBITS} WHERE debit_file_id = $1`, [file.id])) {
      await bookCollectedDebit(context, tx, claim.orderId, claim.amount)
    }
    return null
  }

  if (amount < 0) return isReturn ? matchReversal(context, tx, movement) : "outgoing"
  return isReturn ? "returned_refund" : matchTransfer(context, tx, movement)
}
