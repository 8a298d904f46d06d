import { orderEvent, type OrderEventKind, type OrderStatus } from "@zwirn/contract/orders/order"
import { z } from "zod"
import type { Context } from "#platform/context"
import { prepared, type Transaction } from "#platform/database/database"
import { defineJob } from "#platform/jobs/queue"
import { queueAlertsOfNews } from "./news"

/** The order's life: in each status, the events that move it on, and where to. Other events leave the status alone. */
const TRANSITIONS: Record<OrderStatus, Partial<Record<OrderEventKind, OrderStatus>>> = {
  pending_payment: { paid: "paid", payment_declined: "cancelled", expired: "cancelled", cancelled: "cancelled" },
  paid: { shipped: "shipped", cancelled: "cancelled" },
  shipped: { delivered: "delivered" },
  delivered: {},
  cancelled: {},
}

export const allows = (status: OrderStatus, kind: OrderEventKind) => kind in TRANSITIONS[status]

const orderChange = orderEvent.omit({ at: true }).extend({ orderId: z.string() })
export type OrderChange = z.infer<typeof orderChange>

export const writeOrderMail = defineJob("write-order-mail", orderChange)

const NOT_MAILED: OrderEventKind[] = ["delivered", "payment_received"]

interface Happening {
  kind: OrderEventKind
  at?: Date
  amount?: number
  returnId?: string
}

export type OrderHappening = Happening & { orderId: string }

const RECORD = prepared(`
  INSERT INTO order_events (order_id, kind, amount, return_id, at)
  SELECT * FROM json_to_recordset($1) AS event ("orderId" uuid, kind text, amount integer, "returnId" uuid, at timestamptz)`)

/** Every change that a customer can see on a placed order or its returns passes here. */
export async function recordEvents({ jobs, clock }: Context, tx: Transaction, happenings: OrderHappening[]) {
  const events = happenings.map(({ orderId, kind, amount = null, returnId = null, at = clock.now() }) => ({
    orderId,
    kind,
    amount,
    returnId,
    at: at.toISOString(),
  }))
  const mailed = events.filter(({ kind }) => !NOT_MAILED.includes(kind))
  await tx.run(RECORD, [JSON.stringify(events)])
  await jobs.enqueue(tx, writeOrderMail, mailed)
  await queueAlertsOfNews(jobs, tx, events)
}

export const recordEvent = (context: Context, tx: Transaction, orderId: string, event: Happening) =>
  recordEvents(context, tx, [{ ...event, orderId }])

/** Moves a locked order on, and gives it with its new status. */
export async function moveOrder<Locked extends { id: string; status: OrderStatus }>(
  context: Context,
  tx: Transaction,
  order: Locked,
  event: Happening,
): Promise<Locked> {
  const status = TRANSITIONS[order.status][event.kind]
  if (!status) throw new Error(`An order that is ${order.status} can't be ${event.kind}`)
  await tx.run("UPDATE orders SET status = $2 WHERE id = $1", [order.id, status])
  await recordEvent(context, tx, order.id, event)
  return { ...order, status }
}
