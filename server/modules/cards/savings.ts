import type { Savings } from "@zwirn/contract/cards/card"
import type { Cart } from "@zwirn/contract/cart/cart"
import { prepared, type Queryable, type Transaction } from "#platform/database/database"

interface PlacedOrder {
  orderId: string
  customerId: string
  cart: Pick<Cart, "lines" | "shippingTerms">
  at: Date
}

const RECORD = prepared(`
  INSERT INTO card_savings (user_id, order_id, cause, variant_id, pieces, saved_each, at)
  SELECT $1, $2, 'order', saved.*, $5
  FROM (SELECT v.id, line.quantity, v.guest_pays - line.price AS amount
        FROM json_to_recordset($3) AS line ("variantId" uuid, quantity integer, price integer),
             LATERAL (SELECT id, guest_pays FROM variants WHERE id = line."variantId" LIMIT 1) v
        UNION ALL SELECT NULL, 1, $4::integer) saved
  WHERE saved.amount > 0
  ON CONFLICT DO NOTHING`)

/** Books what the card saved on an order, against what a guest pays now. It belongs in the order's transaction. */
export async function recordSavings(tx: Transaction, { orderId, customerId, cart, at }: PlacedOrder) {
  if (!cart.shippingTerms.waivedByCard) return
  const lines = cart.lines.map(({ variantId, quantity, price }) => ({ variantId, quantity, price }))
  await tx.run(RECORD, [customerId, orderId, JSON.stringify(lines), cart.shippingTerms.standardFee, at])
}

const NOT_YET_REVERSED = `
  SELECT user_id, variant_id, saved_each, sum(pieces) AS pieces
  FROM card_savings WHERE order_id = $1 GROUP BY 1, 2, 3 HAVING sum(pieces) > 0`

const lockEntries = (tx: Transaction, orderId: string) =>
  tx.run("SELECT FROM card_savings WHERE order_id = $1 AND cause = 'order' ORDER BY variant_id FOR UPDATE", [orderId])

interface ReceivedReturn {
  orderId: string
  returnId: string
  items: { variantId: string; quantity: number }[]
  at: Date
}

/** Takes back what was saved on returned pieces, once for each return. The waived shipping stays. */
export async function reverseSavings(tx: Transaction, { orderId, returnId, items, at }: ReceivedReturn) {
  if ((await lockEntries(tx, orderId)) === 0) return
  await tx.run(
    `INSERT INTO card_savings (user_id, order_id, cause, variant_id, pieces, saved_each, at)
     SELECT rest.user_id, $1, $2, rest.variant_id, -least(rest.pieces, back.pieces), rest.saved_each, $4
     FROM (${NOT_YET_REVERSED}) rest
     JOIN (SELECT "variantId", sum(quantity) AS pieces
           FROM json_to_recordset($3) AS item ("variantId" uuid, quantity integer)
           WHERE quantity > 0 GROUP BY 1) back ON back."variantId" = rest.variant_id
     ON CONFLICT DO NOTHING`,
    [orderId, returnId, JSON.stringify(items), at],
  )
}

/** Takes back all that is left, shipping included: for a cancelled order, or one whose last piece has come back. */
export async function reverseAllSavings(tx: Transaction, orderId: string, at: Date) {
  if ((await lockEntries(tx, orderId)) === 0) return
  await tx.run(
    `INSERT INTO card_savings (user_id, order_id, cause, variant_id, pieces, saved_each, at)
     SELECT user_id, $1, 'all_back', variant_id, -pieces, saved_each, $2 FROM (${NOT_YET_REVERSED}) rest`,
    [orderId, at],
  )
}

const SUM = prepared(`
  SELECT coalesce(sum(pieces * saved_each) FILTER (WHERE variant_id IS NOT NULL), 0) AS prices,
         coalesce(sum(pieces * saved_each) FILTER (WHERE variant_id IS NULL), 0) AS shipping
  FROM card_savings WHERE user_id = $1`)

export const sumSavings = (db: Queryable, userId: string) => db.one<Savings>(SUM, [userId])
