import type { Order, OrderEventKind } from "@zwirn/contract/orders/order"
import type { EventOutcome } from "@zwirn/contract/warehouse/events"
import { shipStock } from "#modules/catalogue/stock"
import { issueInvoice } from "#modules/finance/documents/issuing"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { allows, moveOrder } from "./history"
import { hasCustomer, timeOf, type StoredOrder } from "./reading"
import { notToBeShipped } from "./refusals"

/** Another system's clock may be off, but nothing happens in the future, or before what led to it. */
function plausible({ clock }: Context, reported: Date, order: StoredOrder, after: OrderEventKind) {
  const earliest = Date.parse(timeOf(order, after) ?? timeOf(order, "paid") ?? order.placedAt)
  return new Date(Math.max(earliest, Math.min(reported.getTime(), clock.now().getTime())))
}

async function dispatch(context: Context, tx: Transaction, order: StoredOrder, at: Date) {
  if (!allows(order.status, "shipped")) throw notToBeShipped(order.number)
  const { items: lines, discount, shipping, total } = order
  await shipStock(tx, order.items)
  const shipped = await moveOrder(context, tx, order, { kind: "shipped", at })
  await issueInvoice(context, tx, order.id, { lines, discount, shipping, total }, at)
  return shipped
}

/** For a locked order. If the news of the delivery came first, this still brings the tracking number and the time. */
export async function shipOrder(
  context: Context,
  tx: Transaction,
  order: StoredOrder,
  reportedAt: Date,
  tracking: Order["tracking"],
): Promise<EventOutcome> {
  const at = plausible(context, reportedAt, order, "paid")
  const bringsTracking = tracking !== null && order.tracking === null && hasCustomer(order)
  if (bringsTracking) await tx.run("UPDATE orders SET tracking = $2 WHERE id = $1", [order.id, tracking])

  const shippedAt = timeOf(order, "shipped")
  if (!shippedAt) await dispatch(context, tx, order, at)
  else if (shippedAt === timeOf(order, "delivered")) {
    await tx.run("UPDATE order_events SET at = least(at, $2) WHERE order_id = $1 AND kind = 'shipped'", [order.id, at])
  }
  return !shippedAt || bringsTracking ? "applied" : "repeated"
}

/** For a locked order. What has been delivered has been shipped, whether or not that news has come. */
export async function deliverOrder(
  context: Context,
  tx: Transaction,
  order: StoredOrder,
  reportedAt: Date,
): Promise<EventOutcome> {
  if (order.status === "delivered") return "repeated"
  const at = plausible(context, reportedAt, order, "shipped")
  const shipped = order.status === "shipped" ? order : await dispatch(context, tx, order, at)
  await moveOrder(context, tx, shipped, { kind: "delivered", at })
  return "applied"
}
