import { berlinDay, later } from "#platform/berlinTime"
import { prepared, type Queryable, type Transaction } from "#platform/database/database"
import { bookPayment, type Payment } from "./accounts"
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

const SETTLE = prepared(`
  UPDATE finance_accounts a SET debit_state = 'settled' FROM finance_mandates m
  WHERE a.order_id = $1 AND m.id = a.mandate_id
  RETURNING 'debit' AS kind, a.debit_amount AS amount, m.holder AS payer, m.sealed_iban AS "sealedIban"`)

/** Books the money of an exported debit. The caller has locked the account. */
export async function settleDebit(tx: Transaction, orderId: string, at: Date) {
  const payment = await tx.one<Payment>(SETTLE, [orderId])
  await bookPayment(tx, orderId, payment, at)
}

/** Takes a debit's money back out, if it has been booked, and gives time for a transfer. The account is locked. */
export const reverseDebit = (tx: Transaction, orderId: string, at: Date) =>
  tx.run(
    `WITH lost AS (
       UPDATE finance_payments SET taken_back = true WHERE order_id = $1 AND kind = 'debit' RETURNING amount)
     UPDATE finance_accounts SET debit_state = 'returned', received = received - coalesce((TABLE lost), 0), due_on = $2
     WHERE order_id = $1`,
    [orderId, berlinDay(later(at, { days: INVOICE_DAYS }))],
  )
