import { IS_AWAITED } from "#modules/orders/reading"
import type { Transaction } from "#platform/database/database"

/**
 * The shipping fee comes back with an order's last piece. While all pieces are back or on their way, it is expected
 * with the newest return that is awaited. Call this after any change to the returns of a locked order.
 */
export const expectShippingRefund = (tx: Transaction, order: { id: string; shipping: number }) =>
  tx.run(
    `UPDATE returns
     SET shipping_refund = CASE
       WHEN position = (SELECT max(position) FROM returns WHERE order_id = $1 AND ${IS_AWAITED})
        AND NOT EXISTS (SELECT FROM ordered_pieces WHERE order_id = $1 AND state IS NULL) THEN $2 ELSE 0 END
     WHERE order_id = $1 AND ${IS_AWAITED}`,
    [order.id, order.shipping],
  )
