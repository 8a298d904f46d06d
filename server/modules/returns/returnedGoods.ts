import type { Order } from "@zwirn/contract/orders/order"
import type { OrderReturn } from "@zwirn/contract/returns/return"

/** What a return holds, or what was taken back of it, at the order's prices and with its share of the discount. */
export function returnedGoods(order: Pick<Order, "items">, { items, refund }: Pick<OrderReturn, "items" | "refund">) {
  const quantities = new Map(items.map(({ orderItemId, qty, acceptedQty }) => [orderItemId, acceptedQty ?? qty]))
  const lines = order.items
    .map((item) => ({ ...item, quantity: quantities.get(item.id) ?? 0 }))
    .filter(({ quantity }) => quantity > 0)
  const fullPrice = lines.reduce((sum, { unitPrice, quantity }) => sum + unitPrice * quantity, 0)
  return { lines, discount: fullPrice - refund.goods, shipping: refund.shipping, total: refund.total }
}
