import { berlinDay, later } from "#platform/berlinTime"
import type { Queryable, Transaction } from "#platform/database/database"
import { bookPayments, takeBackPayments, type Payment } from "./accounts"
import { INVOICE_DAYS } from "./howToPay"

export interface Debit {
  orderId: string
  orderNumber: string
  amount: number
  holder: string
  sealedIban: string
  mandateReference: string
  signedOn: string
}

// An order has a due date only once it has shipped, and its balance is net of returns.
const COLLECTABLE = "a.debit_state = 'waiting' AND a.due_on IS NOT NULL AND a.balance > 0"

export const tallyCollectable = (db: Queryable) =>
  db.one<{ count: number; total: number }>(
    `SELECT count(*), coalesce(sum(balance), 0) AS total FROM finance_accounts a WHERE ${COLLECTABLE}`,
  )

export const lockCollectable = (tx: Transaction, limit: number) =>
  tx.all<Debit>(
    `SELECT a.order_id AS "orderId", a.order_number AS "orderNumber", a.balance AS amount, m.holder,
            m.sealed_iban AS "sealedIban", m.reference AS "mandateReference", m.signed_on AS "signedOn"
     FROM finance_accounts a JOIN finance_mandates m ON m.id = a.mandate_id
     WHERE ${COLLECTABLE} ORDER BY a.due_on LIMIT $1 FOR NO KEY UPDATE OF a`,
    [limit],
  )

export const markExported = (tx: Transaction, debits: Debit[], fileId: number) =>
  tx.run(
    `UPDATE finance_accounts SET debit_state = 'exported', debit_amount = balance, debit_file_id = $2
     WHERE order_id = ANY ($1)`,
    [debits.map(({ orderId }) => orderId), fileId],
  )

const SETTLE = `
  WITH settled AS (
    UPDATE finance_accounts SET debit_state = 'settled' WHERE order_id = ANY ($1)
    RETURNING order_id, debit_amount, mandate_id)
  SELECT order_id AS "orderId", 'debit' AS kind, debit_amount AS amount, holder AS payer, sealed_iban AS "sealedIban"
  FROM settled JOIN finance_mandates m ON m.id = mandate_id`

/** Books the money of exported debits. The caller has locked the accounts. */
export const settleDebits = async (tx: Transaction, orderIds: string[], at: Date) =>
  bookPayments(tx, await tx.all<Payment>(SETTLE, [orderIds]), at)

/** Takes the debits' money back out, if it has been booked, and gives time for a transfer. The accounts are locked. */
export async function reverseDebits(tx: Transaction, orderIds: string[], at: Date) {
  await takeBackPayments(tx, "order_id = ANY ($1) AND kind = 'debit'", [orderIds])
  await tx.run("UPDATE finance_accounts SET debit_state = 'returned', due_on = $2 WHERE order_id = ANY ($1)", [
    orderIds,
    berlinDay(later(at, { days: INVOICE_DAYS })),
  ])
}
