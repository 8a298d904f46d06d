import type { User } from "@zwirn/contract/accounts/user"
import type { PostalAddress } from "@zwirn/contract/addresses/routes"
import type { Cart } from "@zwirn/contract/cart/cart"
import { spreadDiscount } from "#modules/discounts/spread"
import { prepared, type Transaction } from "#platform/database/database"
import { nameWords } from "./lookup"
import type { StoredOrder } from "./reading"

export interface NewOrder {
  customer: User
  idempotencyKey: string
  cart: Cart
  address: PostalAddress
  placedAt: Date
}

const INSERT = prepared(`
  WITH placed AS (
    INSERT INTO orders (user_id, idempotency_key, status, subtotal, shipping, discount, total, discount_code, address,
                        name_words, placed_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
    RETURNING id, number, total, discount_code AS "discountCode"),
  items AS (
    INSERT INTO order_items (order_id, position, variant_id, product_id, name, brand, colour, size, material, image,
                             unit_price, quantity, unit_discounts)
    SELECT placed.id, line.* FROM placed, json_to_recordset($12) AS line (
      position integer, "variantId" uuid, "productId" uuid, name text, brand text, colour text, size text,
      material text, image text, price integer, quantity integer, "unitDiscounts" integer[])),
  history AS (INSERT INTO order_events (order_id, kind, at) SELECT id, 'placed', $11 FROM placed)
  TABLE placed`)

export function insertOrder(tx: Transaction, order: NewOrder, status: "pending_payment" | "paid") {
  const { customer, cart, address } = order
  const shares = spreadDiscount(cart.discount, cart.lines)
  return tx.one<Pick<StoredOrder, "id" | "number" | "total" | "discountCode">>(INSERT, [
    customer.id,
    order.idempotencyKey,
    status,
    cart.subtotal,
    cart.shipping,
    cart.discount,
    cart.total,
    cart.discount > 0 ? cart.discountCode?.code : null,
    address,
    nameWords(`${customer.firstName} ${customer.lastName} ${address.name}`),
    order.placedAt,
    JSON.stringify(cart.lines.map((line, position) => ({ ...line, position, unitDiscounts: shares[position] }))),
  ])
}
