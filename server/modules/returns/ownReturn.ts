import { presentReturn } from "#modules/orders/present"
import { getOrder, ownedBy, returnIn } from "#modules/orders/reading"
import type { Context } from "#platform/context"
import { notFound } from "#platform/http/refusal"

export async function getOwnReturn(context: Context, customerId: string, returnId: string) {
  const found = await context.db.first<{ order_id: string }>("SELECT order_id FROM returns WHERE id = $1", [returnId])
  if (!found) throw notFound()
  const order = ownedBy(customerId, await getOrder(context.db, found.order_id))
  return presentReturn(context, order, returnIn(order, returnId))
}
