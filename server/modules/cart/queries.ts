import type { CartLine } from "@zwirn/contract/cart/cart"
import { prepared, type Queryable, type Transaction } from "#platform/database/database"

export type CartOwner = { userId: string } | { deviceId: string }

export interface StoredItem {
  variantId: string
  quantity: number
  toldPrice: number
}

interface CartRow {
  id: number
  userId: string | null
  discountCode: string | null
}
const CART = `id, user_id AS "userId", discount_code AS "discountCode"`

export interface StoredCart extends CartRow {
  items: StoredItem[]
}

const lockBy = (column: string) =>
  prepared(`
    INSERT INTO carts (${column}, used_on) VALUES ($1, $2)
    ON CONFLICT (${column}) DO UPDATE SET used_on = $2
    RETURNING ${CART}`)
const LOCK_USER_CART = lockBy("user_id")
const LOCK_DEVICE_CART = lockBy("device_id")

const ITEMS = prepared(`
  SELECT variant_id AS "variantId", quantity, told_price AS "toldPrice"
  FROM cart_items WHERE cart_id = $1 ORDER BY position`)

const withItems = async (tx: Transaction, cart: CartRow): Promise<StoredCart> => ({
  ...cart,
  items: await tx.all<StoredItem>(ITEMS, [cart.id]),
})

/** Opens the owner's cart, making it if need be. Everything that happens to one cart takes turns at this lock. */
export async function lockCart(tx: Transaction, owner: CartOwner, today: string) {
  const cart = await ("userId" in owner
    ? tx.one<CartRow>(LOCK_USER_CART, [owner.userId, today])
    : tx.one<CartRow>(LOCK_DEVICE_CART, [owner.deviceId, today]))
  return withItems(tx, cart)
}

const LOCK_GUEST_CART = prepared(`SELECT ${CART} FROM carts WHERE device_id = $1 FOR UPDATE`)

/** Removes a device's guest cart, and gives what it held. */
export async function takeGuestCart(tx: Transaction, deviceId: string) {
  const row = await tx.first<CartRow>(LOCK_GUEST_CART, [deviceId])
  if (!row) return undefined
  const cart = await withItems(tx, row)
  await tx.run("DELETE FROM carts WHERE id = $1", [cart.id])
  return cart
}

const CLAIM_CHANGES = prepared(`
  INSERT INTO cart_changes (id, applied_on) SELECT id, $2 FROM unnest($1::uuid[]) AS id ORDER BY id
  ON CONFLICT DO NOTHING RETURNING id`)

/** Notes these changes as applied, and gives the ids that had not been before. */
export async function claimChanges(tx: Transaction, ids: string[], today: string) {
  const rows = ids.length > 0 ? await tx.all<{ id: string }>(CLAIM_CHANGES, [ids, today]) : []
  return new Set(rows.map(({ id }) => id))
}

const REPLACE_ITEMS = prepared(`
  WITH removed AS (DELETE FROM cart_items WHERE cart_id = $1 AND variant_id <> ALL ($2::uuid[]))
  INSERT INTO cart_items AS old (cart_id, variant_id, quantity, told_price)
  SELECT $1, * FROM unnest($2::uuid[], $3::integer[], $4::integer[])
  ON CONFLICT (cart_id, variant_id) DO UPDATE SET quantity = excluded.quantity, told_price = excluded.told_price
  WHERE (old.quantity, old.told_price) <> (excluded.quantity, excluded.told_price)`)

export const replaceItems = (tx: Transaction, cartId: number, lines: CartLine[]) =>
  tx.run(REPLACE_ITEMS, [
    cartId,
    lines.map(({ variantId }) => variantId),
    lines.map(({ quantity }) => quantity),
    lines.map(({ price }) => price),
  ])

export const storeCode = (tx: Transaction, cartId: number, code: string | null) =>
  tx.run("UPDATE carts SET discount_code = $2 WHERE id = $1", [cartId, code])

export async function emptyCart(tx: Transaction, cart: StoredCart) {
  await replaceItems(tx, cart.id, [])
  if (cart.discountCode) await storeCode(tx, cart.id, null)
}

/** Puts back what an order took. It joins what the cart holds now by the larger quantity. */
export async function refillCart(tx: Transaction, cart: StoredCart, items: StoredItem[], code: string | null) {
  await tx.run(
    `INSERT INTO cart_items AS held (cart_id, variant_id, quantity, told_price)
     SELECT $1, * FROM json_to_recordset($2) AS item ("variantId" uuid, quantity integer, "toldPrice" integer)
     ON CONFLICT (cart_id, variant_id) DO UPDATE SET quantity = greatest(held.quantity, excluded.quantity)`,
    [cart.id, JSON.stringify(items)],
  )
  await storeCode(tx, cart.id, cart.discountCode ?? code)
}

export async function deleteUnusedSince(db: Queryable, day: string) {
  await db.run("DELETE FROM carts WHERE device_id IS NOT NULL AND used_on < $1", [day])
  await db.run("DELETE FROM cart_changes WHERE applied_on < $1", [day])
}
