import type { PostalAddress } from "@zwirn/contract/addresses/routes"
import type { Cart } from "@zwirn/contract/cart/cart"
import type { Order } from "@zwirn/contract/orders/order"
import { prepared, type Queryable, type Transaction } from "#platform/database/database"

export interface StoredOrder extends Omit<Order, "placedAt" | "payment" | "deliveryDays"> {
  placedAt: Date
  paymentMethod: string
}

const orderBy = (column: string) =>
  prepared(`
    SELECT o.id, o.number, o.status, o.subtotal, o.shipping, o.discount, o.total, o.address,
           o.placed_at AS "placedAt", o.payment_method AS "paymentMethod",
           (SELECT json_agg(json_build_object(
                     'id', i.id, 'variantId', i.variant_id, 'productId', i.product_id, 'name', i.name,
                     'brand', i.brand, 'colour', i.colour, 'size', i.size, 'material', i.material, 'image', i.image,
                     'unitPrice', i.unit_price, 'quantity', i.quantity) ORDER BY i.position)
            FROM order_items i WHERE i.order_id = o.id) AS items
    FROM orders o WHERE o.user_id = $1 AND o.${column} = $2`)
const ORDER_BY_ID = orderBy("id")
const ORDER_BY_KEY = orderBy("idempotency_key")

export const findOrder = (db: Queryable, customerId: string, orderId: string) =>
  db.first<StoredOrder>(ORDER_BY_ID, [customerId, orderId])

export const findOrderOfAttempt = (db: Queryable, customerId: string, idempotencyKey: string) =>
  db.first<StoredOrder>(ORDER_BY_KEY, [customerId, idempotencyKey])

interface NewOrder {
  id: string
  customerId: string
  idempotencyKey: string
  cart: Cart
  address: PostalAddress
  paymentMethod: string
  paymentReference: string
  placedAt: Date
}

const INSERT_ORDER = prepared(`
  WITH placed AS (
    INSERT INTO orders (id, user_id, idempotency_key, status, subtotal, shipping, discount, total, payment_method,
                        payment_ref, address, placed_at)
    VALUES ($1, $2, $3, 'paid', $4, $5, $6, $7, $8, $9, $10, $11))
  INSERT INTO order_items (order_id, position, variant_id, product_id, name, brand, colour, size, material, image,
                           unit_price, quantity)
  SELECT $1, * FROM json_to_recordset($12) AS line (position integer, "variantId" uuid, "productId" uuid, name text,
    brand text, colour text, size text, material text, image text, price integer, quantity integer)`)

export async function insertOrder(tx: Transaction, { cart, ...order }: NewOrder) {
  await tx.run(INSERT_ORDER, [
    order.id,
    order.customerId,
    order.idempotencyKey,
    cart.subtotal,
    cart.shipping,
    cart.discount,
    cart.total,
    order.paymentMethod,
    order.paymentReference,
    order.address,
    order.placedAt,
    JSON.stringify(cart.lines.map((line, position) => ({ ...line, position }))),
  ])
  return tx.one<StoredOrder>(ORDER_BY_ID, [order.customerId, order.id])
}
