import { z } from "zod"
import { reverseAllSavings } from "#modules/cards/savings"
import { releaseStock } from "#modules/catalogue/stock"
import { releaseCode } from "#modules/discounts/redeeming"
import { cancelAccount } from "#modules/finance/accounts"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { defineJob } from "#platform/jobs/queue"
import { allows, moveOrder } from "./history"
import type { StoredOrder } from "./reading"
import { alreadyShipped } from "./refusals"

/** Pays back what is due on an order, as far as a payment provider brought it. The rest waits for a bank file. */
export const refundThroughProvider = defineJob("refund-through-provider", z.object({ orderId: z.string() }))

/** Takes back all that placing a locked order did. */
export async function undoOrder(
  context: Context,
  tx: Transaction,
  order: StoredOrder,
  kind: "cancelled" | "payment_declined" | "expired",
) {
  await moveOrder(context, tx, order, { kind })
  await releaseStock(tx, order.items)
  await releaseCode(tx, order.id)
  await cancelAccount(tx, order.id)
  await reverseAllSavings(tx, order.id, context.clock.now())
  if (order.account.received > 0) await context.jobs.enqueue(tx, refundThroughProvider, { orderId: order.id })
}

/** Cancels a locked order at someone's wish. Tells whether that was still to do. */
export async function cancelOrder(context: Context, tx: Transaction, order: StoredOrder) {
  if (order.status === "cancelled") return false
  if (!allows(order.status, "cancelled")) throw alreadyShipped()
  await undoOrder(context, tx, order, "cancelled")
  return true
}
