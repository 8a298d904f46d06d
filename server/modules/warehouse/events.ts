import type { WarehouseEvent } from "@zwirn/contract/warehouse/events"
import { recordAudit } from "#modules/audit/auditTrail"
import { refuseOwnOrder } from "#modules/orders/ownOrder"
import { lockOrder, type StoredOrder } from "#modules/orders/reading"
import { deliverOrder, shipOrder } from "#modules/orders/shipping"
import { receiveReturn, rejectReturn } from "#modules/returns/receiving"
import type { Context } from "#platform/context"
import { prepared, type Transaction } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"

const ORDER = prepared(`SELECT id AS "orderId", id FROM orders WHERE number = $1`)
const RETURN = prepared(`SELECT order_id AS "orderId", id FROM returns WHERE code = $1`)

/** The order or the return that an event speaks of. */
async function subjectOf(tx: Transaction, { data }: WarehouseEvent) {
  const [statement, reference] = "orderNumber" in data ? [ORDER, data.orderNumber] : [RETURN, data.returnCode]
  const found = await tx.first<{ orderId: string; id: string }>(statement, [reference])
  if (found) return { ...found, reference }
  throw new Refusal(404, "unknown_reference", {
    de: `Es gibt keine Bestellung oder Rücksendung ${reference}.`,
    en: `There is no order or return ${reference}.`,
  })
}

function apply(context: Context, tx: Transaction, order: StoredOrder, subjectId: string, event: WarehouseEvent) {
  const at = new Date(event.timestamp)
  switch (event.type) {
    case "order.shipped": {
      const { carrier, trackingNumber: number, trackingUrl: url = null } = event.data
      return shipOrder(context, tx, order, at, number ? { carrier: carrier || null, number, url } : null)
    }
    case "order.delivered":
      return deliverOrder(context, tx, order, at)
    case "return.received":
      return receiveReturn(context, tx, order, subjectId, event.data)
    case "return.rejected":
      return rejectReturn(context, tx, order, subjectId, event.data.note)
  }
}

/** Events may repeat and come in any order. `agentId` is set for one that was entered by hand. */
export const applyWarehouseEvent = (context: Context, event: WarehouseEvent, agentId?: string) =>
  context.db.transaction(async (tx) => {
    const { orderId, id, reference } = await subjectOf(tx, event)
    if (agentId) await refuseOwnOrder(tx, agentId, orderId)
    const outcome = await apply(context, tx, await lockOrder(tx, orderId), id, event)
    if (agentId && outcome === "applied") {
      const entry = { actorId: agentId, action: event.type, details: { reference }, at: context.clock.now() }
      await recordAudit(tx, { ...entry, subject: { kind: "order", id: orderId } })
    }
    return { outcome }
  })
