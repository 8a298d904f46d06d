import type { Transaction } from "#platform/database/database"
import { takeBackPayments } from "./accounts"

/** The transfers for these orders that still stand, oldest first. */
export const standingTransfers = (tx: Transaction, orderIds: string[]) =>
  tx.all<{ id: number; orderId: string; amount: number; sealedIban: string | null }>(
    `SELECT id, order_id AS "orderId", amount, sealed_iban AS "sealedIban" FROM finance_payments
     WHERE order_id = ANY ($1) AND kind = 'transfer' AND NOT taken_back ORDER BY id`,
    [orderIds],
  )

export const reverseTransfers = (tx: Transaction, paymentIds: number[]) =>
  takeBackPayments(tx, "id = ANY ($1)", [paymentIds])
