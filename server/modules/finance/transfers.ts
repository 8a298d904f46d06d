import type { Transaction } from "#platform/database/database"

/** An order's transfers of this amount that still stand, newest first. */
export const standingTransfers = (tx: Transaction, orderId: string, amount: number) =>
  tx.all<{ id: number; sealedIban: string | null }>(
    `SELECT id, sealed_iban AS "sealedIban" FROM finance_payments
     WHERE order_id = $1 AND kind = 'transfer' AND amount = $2::bigint AND NOT taken_back ORDER BY id DESC`,
    [orderId, amount],
  )

/** Takes a transfer's money back out. The account is locked. */
export const reverseTransfer = (tx: Transaction, paymentId: number) =>
  tx.run(
    `WITH lost AS (UPDATE finance_payments SET taken_back = true WHERE id = $1 RETURNING order_id, amount)
     UPDATE finance_accounts a SET received = received - lost.amount FROM lost WHERE a.order_id = lost.order_id`,
    [paymentId],
  )
