import { listingRoutes } from "@zwirn/contract/listing/routes"
import { randomUUID } from "node:crypto"

/** Pages through a list to its end. */
export async function allTiles(shop, input, as = {}) {
  const { items, nextCursor } = await shop.call(listingRoutes.products, input, as)
  return nextCursor ? [...items, ...(await allTiles(shop, { ...input, cursor: nextCursor }, as))] : items
}

/** A store with some variants on its shelves and others counted as 0. Gives its id. */
export async function addStoreWith({ db }, inStock, soldOut = []) {
  const { id, number } = await db.one(
    "INSERT INTO stores (code, name, city, lat, lng) VALUES ($1, 'Zwirn Kiel', 'Kiel', 54.3, 10.1) RETURNING id, number",
    [randomUUID()],
  )
  await db.run(
    `INSERT INTO store_stock (variant_number, store_number, quantity, updated_at)
     SELECT number, $1, (id = ANY ($2))::integer, priced_at FROM variants WHERE id = ANY ($2::uuid[] || $3::uuid[])`,
    [number, inStock.map((variant) => variant.id), soldOut.map((variant) => variant.id)],
  )
  return id
}
