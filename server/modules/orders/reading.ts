import type { PostalAddress } from "@zwirn/contract/addresses/routes"
import type { Totals } from "@zwirn/contract/cart/cart"
import type { IssuedDocument } from "@zwirn/contract/finance/document"
import type { Text } from "@zwirn/contract/language"
import type { Order, OrderEventKind } from "@zwirn/contract/orders/order"
import type { OrderReturn } from "@zwirn/contract/returns/return"
import { PAYMENT_TERMS, type PaymentTerms } from "#modules/finance/howToPay"
import { ACCOUNT, type Account } from "#modules/finance/standing"
import { prepared, type Queryable, type Transaction } from "#platform/database/database"
import { asInstant } from "#platform/database/instants"
import { notFound } from "#platform/http/refusal"

export interface StoredReturn extends Omit<OrderReturn, "orderId" | "orderNumber" | "label" | "labelUrl"> {
  /** Null, like the number, until the label is issued. */
  carrier: string | null
  parcelNumber: string | null
}

/** The contract's `isAwaited`, as a condition on `returns`. */
export const IS_AWAITED = "status IN ('requested', 'label_issued')"

type AsInContract = "id" | "number" | "status" | "placedAt" | "discountCode" | "items" | "timeline" | "tracking"

export interface StoredOrder extends Pick<Order, AsInContract>, Totals, PaymentTerms {
  /** Null, like the address, once the customer has been erased. */
  customerId: string | null
  address: PostalAddress | null
  /** False for an attempt that was declined at the checkout. */
  isListed: boolean
  paymentFailure: Text | null
  account: Account
  returns: StoredReturn[]
  documents: (IssuedDocument & { returnId: string | null })[]
}

export type CustomersOrder = StoredOrder & { customerId: string; address: PostalAddress }

const ITEMS = `
  SELECT json_agg(json_build_object(
           'id', i.id, 'variantId', i.variant_id, 'productId', i.product_id, 'name', i.name, 'brand', i.brand,
           'colour', i.colour, 'size', i.size, 'material', i.material, 'image', i.image, 'unitPrice', i.unit_price,
           'quantity', i.quantity, 'returnedQty', pieces.returned, 'returnable', pieces.returnable) ORDER BY i.position)
  FROM order_items i, LATERAL (
    SELECT count(*) FILTER (WHERE state = 'accepted') AS returned,
           coalesce(array_agg(paid ORDER BY unit) FILTER (WHERE state IS NULL), '{}') AS returnable
    FROM ordered_pieces WHERE order_item_id = i.id) pieces
  WHERE i.order_id = o.id`

const TIMELINE = `
  SELECT json_agg(json_build_object('kind', kind, 'at', ${asInstant("at")}, 'amount', amount, 'returnId', return_id)
                  ORDER BY at, id)
  FROM order_events WHERE order_id = o.id`

const RETURNS = `
  SELECT coalesce(json_agg(json_build_object(
           'id', r.id, 'code', r.code, 'status', r.status, 'note', r.note, 'carrier', r.carrier,
           'parcelNumber', r.parcel_number, 'items', content.items,
           'createdAt', ${asInstant("r.created_at")}, 'refundedAt', ${asInstant("r.refunded_at")},
           'refund', json_build_object('goods', content.goods, 'shipping', r.shipping_refund,
                                       'total', content.goods + r.shipping_refund)) ORDER BY r.position), '[]')
  FROM returns r, LATERAL (
    SELECT json_agg(item ORDER BY position) AS items, coalesce(sum(goods), 0) AS goods
    FROM (SELECT i.position, sum(p.refund) FILTER (WHERE p.state <> 'refused') AS goods,
                 json_build_object(
                   'orderItemId', i.id, 'qty', count(*), 'reason', p.reason,
                   'acceptedQty', sum(CASE p.state WHEN 'accepted' THEN 1 WHEN 'refused' THEN 0 END)) AS item
          FROM return_pieces p JOIN order_items i ON i.id = p.order_item_id
          WHERE p.return_id = r.id GROUP BY i.id, p.reason) line) content
  WHERE r.order_id = o.id`

const DOCUMENTS = `
  SELECT coalesce(json_agg(json_build_object(
           'kind', content->'kind', 'number', number, 'total', content->'total', 'issuedAt', ${asInstant("issued_at")},
           'returnId', return_id) ORDER BY issued_at, number), '[]')
  FROM finance_documents WHERE order_id = o.id AND o.user_id IS NOT NULL`

const ORDER = prepared(`
  SELECT o.id, o.number, o.status, o.user_id AS "customerId", o.idempotency_key IS NOT NULL AS "isListed",
         o.subtotal, o.shipping, o.discount, o.total, o.discount_code AS "discountCode", o.address, o.tracking,
         o.payment_failure AS "paymentFailure", ${asInstant("o.placed_at")} AS "placedAt", ${ACCOUNT}, ${PAYMENT_TERMS},
         (${ITEMS}) AS items, (${TIMELINE}) AS timeline, (${RETURNS}) AS returns, (${DOCUMENTS}) AS documents
  FROM orders o JOIN finance_accounts a ON a.order_id = o.id
  WHERE o.id = $1`)

export async function getOrder(db: Queryable, orderId: string) {
  const order = await db.first<StoredOrder>(ORDER, [orderId])
  if (!order) throw notFound()
  return order
}

// Bank work can hold an account for a while, so that is waited for before any stock is locked.
const lockWhere = (condition: string) =>
  `SELECT id, status FROM orders o JOIN finance_accounts ON order_id = id WHERE ${condition} FOR NO KEY UPDATE`
const LOCK = prepared(lockWhere("id = $1"))

/** All that changes an order or its returns takes turns here. Whoever also locks the cart does that first. */
export async function lockOrder(tx: Transaction, orderId: string) {
  await tx.run(LOCK, [orderId])
  return getOrder(tx, orderId)
}

export const lockOrdersOf = (tx: Transaction, customerId: string) =>
  tx.all<Pick<StoredOrder, "id" | "status">>(lockWhere("o.user_id = $1 ORDER BY id"), [customerId])

export const hasCustomer = (order: StoredOrder): order is CustomersOrder => order.customerId !== null

/** To anyone else, an order does not exist. */
export function ownedBy(customerId: string, order: StoredOrder) {
  if (!hasCustomer(order) || order.customerId !== customerId) throw notFound()
  return order
}

export const timeOf = ({ timeline }: StoredOrder, kind: OrderEventKind) =>
  timeline.find((event) => event.kind === kind)?.at ?? null

const ATTEMPT = prepared("SELECT id FROM orders WHERE user_id = $1 AND idempotency_key = $2")

export const findOrderIdOfAttempt = async (db: Queryable, customerId: string, idempotencyKey: string) =>
  (await db.first<{ id: string }>(ATTEMPT, [customerId, idempotencyKey]))?.id

export function returnIn<Return extends { id: string }>(order: { returns: Return[] }, returnId: string | null) {
  const found = order.returns.find(({ id }) => id === returnId)
  if (!found) throw notFound()
  return found
}
