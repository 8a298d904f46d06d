import { isAwaited } from "@zwirn/contract/returns/return"
import type { EventOutcome } from "@zwirn/contract/warehouse/events"
import { reverseAllSavings, reverseSavings } from "#modules/cards/savings"
import { restock } from "#modules/catalogue/stock"
import { issueCreditNote } from "#modules/finance/documents/issuing"
import { refundThroughProvider } from "#modules/orders/cancelling"
import { recordEvent } from "#modules/orders/history"
import { getOrder, returnIn, type StoredOrder, type StoredReturn } from "#modules/orders/reading"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { closeRefundedReturns } from "./refunding"
import { decidedOtherwise, notAsAnnounced } from "./refusals"
import { returnedGoods } from "./returnedGoods"
import { expectShippingRefund } from "./shippingRefund"

interface Receipt {
  items?: { ean: string; quantity: number }[] | null
  restock?: boolean | null
  note?: string | null
}

interface Piece {
  order_item_id: string
  unit: number
  ean: string
}

async function acceptedPieces(tx: Transaction, { id, code }: StoredReturn, counted: Receipt["items"]) {
  const announced = await tx.all<Piece>(
    `SELECT p.order_item_id, p.unit, v.ean
     FROM return_pieces p JOIN order_items i ON i.id = p.order_item_id JOIN variants v ON v.id = i.variant_id
     WHERE p.return_id = $1 ORDER BY p.unit`,
    [id],
  )
  if (!counted) return announced

  const eans = counted.flatMap(({ ean, quantity }) => Array<string>(quantity).fill(ean))
  if (eans.length === 0) throw notAsAnnounced(code)
  return eans.flatMap((ean) => {
    const index = announced.findIndex((piece) => piece.ean === ean)
    if (index < 0) throw notAsAnnounced(code)
    return announced.splice(index, 1)
  })
}

/** Pieces that are not accepted are free for another return. */
async function decide(tx: Transaction, order: StoredOrder, returnId: string, accepted: Piece[], note: Receipt["note"]) {
  const kept = order.items.reduce((sum, { quantity, returnedQty }) => sum + quantity - returnedQty, 0)
  const isAllBack = accepted.length === kept
  await tx.run(
    `UPDATE return_pieces
     SET state = CASE WHEN (order_item_id, unit) IN (
       SELECT * FROM json_to_recordset($2) AS piece (order_item_id uuid, unit integer)) THEN 'accepted' ELSE 'refused' END
     WHERE return_id = $1`,
    [returnId, JSON.stringify(accepted)],
  )
  await tx.run("UPDATE returns SET status = $2, shipping_refund = $3, note = nullif($4, '') WHERE id = $1", [
    returnId,
    accepted.length > 0 ? "received" : "rejected",
    isAllBack ? order.shipping : 0,
    order.customerId && note,
  ])
  await expectShippingRefund(tx, order)
  return { isAllBack }
}

/** For a locked order. The first verdict on a return stands. */
export async function receiveReturn(
  context: Context,
  tx: Transaction,
  order: StoredOrder,
  returnId: string,
  receipt: Receipt,
): Promise<EventOutcome> {
  const awaited = returnIn(order, returnId)
  if (awaited.status === "rejected") throw decidedOtherwise(awaited.code)
  if (!isAwaited(awaited.status)) return "repeated"

  const [orderId, at] = [order.id, context.clock.now()]
  const accepted = await acceptedPieces(tx, awaited, receipt.items)
  const { isAllBack } = await decide(tx, order, returnId, accepted, receipt.note)
  const goods = returnedGoods(order, returnIn(await getOrder(tx, orderId), returnId))

  if (receipt.restock !== false) await restock(tx, goods.lines)
  if (isAllBack) await reverseAllSavings(tx, orderId, at)
  else await reverseSavings(tx, { orderId, returnId, items: goods.lines, at })
  await recordEvent(context, tx, orderId, { kind: "return_received", returnId, amount: goods.total })
  if (order.account.received > 0) await context.jobs.enqueue(tx, refundThroughProvider, { orderId })
  await issueCreditNote(context, tx, orderId, goods, returnId)
  await closeRefundedReturns(context, tx, [orderId])
  return "applied"
}

export async function rejectReturn(
  context: Context,
  tx: Transaction,
  order: StoredOrder,
  returnId: string,
  note: Receipt["note"],
): Promise<EventOutcome> {
  const { status, code } = returnIn(order, returnId)
  if (status === "rejected") return "repeated"
  if (!isAwaited(status)) throw decidedOtherwise(code)
  await decide(tx, order, returnId, [], note)
  await recordEvent(context, tx, order.id, { kind: "return_rejected", returnId })
  return "applied"
}
