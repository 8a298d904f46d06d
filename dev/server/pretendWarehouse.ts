import { randomInt } from "node:crypto"
import type { WarehouseEvent } from "@zwirn/contract/warehouse/events"
import { applyWarehouseEvent } from "@zwirn/server/modules/warehouse/events"
import { later } from "@zwirn/server/platform/berlinTime"
import type { Context } from "@zwirn/server/platform/context"

export const pretendParcel = () => ({ carrier: "DHL", trackingNumber: `003404341610${randomInt(1e7, 1e8)}` })

/**
 * Takes each order and return one step on, a minute after its last. What is older than a day stays as it is, so that
 * the demo keeps an order in every state.
 */
export async function workAShift(context: Context) {
  const { db, clock } = context
  const timestamp = clock.now().toISOString()
  const between = [later(clock.now(), { days: -1 }), later(clock.now(), { minutes: -1 })]
  const orders = await db.all<{ orderNumber: string; status: string }>(
    `SELECT o.number AS "orderNumber", o.status FROM orders o JOIN order_events e ON e.order_id = o.id AND e.kind = o.status
     WHERE o.status IN ('paid', 'shipped') AND e.at BETWEEN $1 AND $2`,
    between,
  )
  const returns = await db.all<{ returnCode: string }>(
    `SELECT code AS "returnCode" FROM returns WHERE status = 'label_issued' AND created_at BETWEEN $1 AND $2`,
    between,
  )

  const events = [
    ...orders.map(({ orderNumber, status }): WarehouseEvent =>
      status === "paid"
        ? { type: "order.shipped", timestamp, data: { orderNumber, ...pretendParcel() } }
        : { type: "order.delivered", timestamp, data: { orderNumber } },
    ),
    ...returns.map((data): WarehouseEvent => ({ type: "return.received", timestamp, data })),
  ]
  for (const event of events) await applyWarehouseEvent(context, event)
}

export function startPretendWarehouse(context: Context) {
  const report = (error: unknown) => context.log.warn({ err: error }, "The pretend warehouse missed a shift")
  setInterval(() => void workAShift(context).catch(report), 10_000).unref()
}
