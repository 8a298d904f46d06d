import type { PostalAddress } from "@zwirn/contract/addresses/routes"
import type { Language } from "@zwirn/contract/language"
import { prepared, type Queryable, type Transaction } from "#platform/database/database"
import { ACCOUNT, type Account } from "./standing"

interface NewAccount {
  order: { id: string; number: string; total: number }
  customer: { id: string; language: Language }
  addressee: PostalAddress
  method: string
  mandateId?: string
}

const OPEN = prepared(`
  INSERT INTO finance_accounts (order_id, order_number, total, user_id, language, addressee, method, mandate_id,
                                debit_state)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, CASE WHEN $8::uuid IS NOT NULL THEN 'waiting' END)`)

export const openAccount = (tx: Transaction, { order, customer, addressee, method, mandateId }: NewAccount) =>
  tx.run(OPEN, [order.id, order.number, order.total, customer.id, customer.language, addressee, method, mandateId])

const LOCK = `SELECT ${ACCOUNT} FROM finance_accounts a WHERE order_id = ANY ($1) ORDER BY order_id FOR NO KEY UPDATE`

/** All that happens to an order's money takes turns at its account. Locking the order locks that too. */
export const lockAccounts = async (tx: Transaction, orderIds: string[]) =>
  (await tx.all<{ account: Account }>(LOCK, [orderIds])).map(({ account }) => account)

/** Lowers what the customer has to pay for the order, and gives what is left of its total. */
export const creditAccount = (tx: Transaction, orderId: string, amount: number) =>
  tx.one<{ rest: number }>(
    "UPDATE finance_accounts SET credited = credited + $2 WHERE order_id = $1 RETURNING total - credited AS rest",
    [orderId, amount],
  )

/** Nothing is owed for a cancelled order, and it gets no invoice. */
export const cancelAccount = (tx: Transaction, orderId: string) =>
  tx.run("UPDATE finance_accounts SET credited = total, addressee = NULL WHERE order_id = $1", [orderId])

export interface Payment {
  orderId: string
  kind: "provider" | "transfer" | "debit"
  amount: number
  providerReference?: string
  payer?: string | null
  sealedIban?: string | null
  takenBack?: boolean
}

/** Oldest first. */
export const paymentsOf = (db: Queryable, orderIds: string[]) =>
  db.all<Payment & { id: number }>(
    `SELECT id, order_id AS "orderId", kind, amount, sealed_iban AS "sealedIban", taken_back AS "takenBack"
     FROM finance_payments WHERE order_id = ANY ($1) ORDER BY id`,
    [orderIds],
  )

const BOOK = `
  WITH booked AS (
    INSERT INTO finance_payments (order_id, kind, amount, provider_reference, payer, sealed_iban, taken_back, received_at)
    SELECT "orderId", kind, amount, "providerReference", payer, "sealedIban", "takenBack" IS TRUE, $2
    FROM json_to_recordset($1) AS payment ("orderId" uuid, kind text, amount integer, "providerReference" text,
                                           payer text, "sealedIban" text, "takenBack" boolean)
    RETURNING order_id, amount, taken_back)
  UPDATE finance_accounts a SET received = received + came.amount
  FROM (SELECT order_id, sum(amount) AS amount FROM booked WHERE NOT taken_back GROUP BY order_id) came
  WHERE a.order_id = came.order_id`

export const bookPayments = (tx: Transaction, payments: Payment[], at: Date) =>
  tx.run(BOOK, [JSON.stringify(payments), at])

/** Takes the money of the payments that meet a condition back out. Their accounts are locked. */
export const takeBackPayments = (tx: Transaction, condition: string, values: unknown[]) =>
  tx.run(
    `WITH lost AS (UPDATE finance_payments SET taken_back = true WHERE ${condition} RETURNING order_id, amount)
     UPDATE finance_accounts a SET received = received - gone.amount
     FROM (SELECT order_id, sum(amount) AS amount FROM lost GROUP BY order_id) gone WHERE a.order_id = gone.order_id`,
    values,
  )

export const reverseTransfers = (tx: Transaction, paymentIds: number[]) =>
  takeBackPayments(tx, "id = ANY ($1)", [paymentIds])

const DEBTS = prepared(`
  SELECT coalesce(sum(balance) FILTER (WHERE method = $2), 0) AS "withMethod",
         coalesce(sum(balance) FILTER (WHERE debit_state = 'returned'), 0) AS "fromReturnedDebits"
  FROM finance_accounts WHERE user_id = $1 AND balance > 0`)

export const debtsOf = (db: Queryable, customerId: string, method: string) =>
  db.one<{ withMethod: number; fromReturnedDebits: number }>(DEBTS, [customerId, method])
