import { randomUUID } from "node:crypto"
import type { ReturnItem } from "@zwirn/contract/returns/return"
import type { returnRoutes } from "@zwirn/contract/returns/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import { cancelOrder } from "#modules/orders/cancelling"
import { recordEvent } from "#modules/orders/history"
import { lockOrder, ownedBy, timeOf, type StoredOrder } from "#modules/orders/reading"
import { rightsOn } from "#modules/orders/rights"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { issueLabel } from "./labels"
import { notDelivered, nothingToWithdraw, notReturnable, windowClosed } from "./refusals"
import { expectShippingRefund } from "./shippingRefund"

const TAKE_PIECES = `
  INSERT INTO return_pieces (return_id, order_item_id, unit, reason, refund)
  SELECT $1, item."orderItemId", piece.unit, item.reason, piece.paid
  FROM json_to_recordset($2) AS item ("orderItemId" uuid, qty integer, reason text),
       LATERAL (SELECT unit, paid FROM ordered_pieces WHERE order_item_id = item."orderItemId" AND state IS NULL
                ORDER BY unit LIMIT item.qty) piece`

/** The return stands, and keeps the customer's deadline, even if no label can be issued yet. */
async function openReturn(
  context: Context,
  tx: Transaction,
  order: StoredOrder,
  returnId: string,
  items: ReturnItem[],
) {
  const position = order.returns.length + 1
  const code = `${order.number.replace("Z", "R")}-${position}`
  const opened = await tx.run(
    `INSERT INTO returns (id, order_id, position, code, status, created_at)
     VALUES ($1, $2, $3, $4, 'requested', $5) ON CONFLICT (id) DO NOTHING`,
    [returnId, order.id, position, code, context.clock.now()],
  )
  // The caller has named a return of another order.
  if (opened === 0) throw notReturnable()

  await tx.run(TAKE_PIECES, [returnId, JSON.stringify(items)])
  await expectShippingRefund(tx, order)
  await recordEvent(context, tx, order.id, { kind: "return_requested", returnId })
  // Last, since all returns take turns at the parcel numbers until they commit.
  await issueLabel(context, tx, returnId)
}

function checkRequest(order: StoredOrder, items: ReturnItem[], now: Date) {
  const { returnWindow } = rightsOn(order, now)
  if (!returnWindow) throw notDelivered()
  if (returnWindow.daysLeft === null) throw windowClosed()
  const free = new Map(order.items.map(({ id, returnable }) => [id, returnable.length]))
  if (items.some(({ orderItemId, qty }) => qty > (free.get(orderItemId) ?? 0))) throw notReturnable()
}

/** Gives the return's id. */
export const requestReturn = (
  context: Context,
  customerId: string,
  request: CheckedInput<typeof returnRoutes.request>,
) =>
  context.db.transaction(async (tx) => {
    const { orderId, items, returnId = randomUUID() } = request
    const order = ownedBy(customerId, await lockOrder(tx, orderId))
    if (!order.returns.some(({ id }) => id === returnId)) {
      checkRequest(order, items, context.clock.now())
      await openReturn(context, tx, order, returnId, items)
    }
    return returnId
  })

export const withdraw = (context: Context, customerId: string, orderId: string) =>
  context.db.transaction(async (tx) => {
    const order = ownedBy(customerId, await lockOrder(tx, orderId))
    if (timeOf(order, "withdrawn")) return
    const { canWithdraw, canCancel, returnWindow } = rightsOn(order, context.clock.now())
    if (!canWithdraw) throw returnWindow?.daysLeft === null ? windowClosed() : nothingToWithdraw()

    await recordEvent(context, tx, orderId, { kind: "withdrawn" })
    const rest = order.items
      .map(({ id, returnable }): ReturnItem => ({ orderItemId: id, qty: returnable.length, reason: "other" }))
      .filter(({ qty }) => qty > 0)
    if (canCancel) await cancelOrder(context, tx, order)
    else if (rest.length > 0) await openReturn(context, tx, order, randomUUID(), rest)
  })
