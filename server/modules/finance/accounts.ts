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

const LOCK = prepared(`SELECT ${ACCOUNT} FROM finance_accounts a WHERE order_id = $1 FOR NO KEY UPDATE`)

/** All that happens to an order's money takes turns here. */
export const lockAccount = async (tx: Transaction, orderId: string) =>
  (await tx.one<{ account: Account }>(LOCK, [orderId])).account

export const lockAccounts = (tx: Transaction, orderIds: string[]) =>
  tx.run("SELECT FROM finance_accounts WHERE order_id = ANY ($1) FOR NO KEY UPDATE", [orderIds])

/** Lowers what the customer has to pay for the order. */
export const creditAccount = (tx: Transaction, orderId: string, amount: number) =>
  tx.run("UPDATE finance_accounts SET credited = credited + $2 WHERE order_id = $1", [orderId, amount])

/** Nothing is owed for a cancelled order, and it gets no invoice. */
export const cancelAccount = (tx: Transaction, orderId: string) =>
  tx.run("UPDATE finance_accounts SET credited = total, addressee = NULL WHERE order_id = $1", [orderId])

export interface Payment {
  kind: "provider" | "transfer" | "debit"
  amount: number
  providerReference?: string
  payer?: string | null
  sealedIban?: string | null
}

const BOOK = prepared(`
  WITH account AS (UPDATE finance_accounts SET received = received + $3 WHERE order_id = $1 RETURNING order_id)
  INSERT INTO finance_payments (order_id, kind, amount, provider_reference, payer, sealed_iban, received_at)
  SELECT order_id, $2, $3, $4, $5, $6, $7 FROM account`)

export const bookPayment = (tx: Transaction, orderId: string, payment: Payment, at: Date) =>
  tx.run(BOOK, [
    orderId,
    payment.kind,
    payment.amount,
    payment.providerReference,
    payment.payer,
    payment.sealedIban,
    at,
  ])

const DEBTS = prepared(`
  SELECT coalesce(sum(balance) FILTER (WHERE method = $2), 0) AS "withMethod",
         coalesce(sum(balance) FILTER (WHERE debit_state = 'returned'), 0) AS "fromReturnedDebits"
  FROM finance_accounts WHERE user_id = $1 AND balance > 0`)

export const debtsOf = (db: Queryable, customerId: string, method: string) =>
  db.one<{ withMethod: number; fromReturnedDebits: number }>(DEBTS, [customerId, method])
