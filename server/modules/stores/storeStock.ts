import { compareSizes } from "@zwirn/contract/catalogue/sizes"
import type { StockInStore, StockOfVariant } from "@zwirn/contract/stores/routes"
import { FRESH_FOR, stockStatus, type StoreStock } from "@zwirn/contract/stores/store"
import { prepared, type Queryable } from "#platform/database/database"
import { notFound } from "#platform/http/refusal"

interface Count {
  quantity: number | null
  /** In milliseconds, which are much quicker to send and compare than dates. */
  countedAt: number | null
}

// A store without an entry has none, as of its last feed.
const TIME = "CASE WHEN quantity IS NULL THEN last_feed_at ELSE coalesce(updated_at, counted_at) END"
const COUNTED_AT = `round(date_part('epoch', ${TIME}) * 1000) AS "countedAt"`

const present = ({ quantity, countedAt }: Count, now: Date): StoreStock => ({
  status: stockStatus(quantity ?? 0),
  updatedAt: countedAt === null ? null : new Date(countedAt).toISOString(),
  outdated: countedAt === null || now.getTime() - countedAt > FRESH_FOR,
})

const IN_ALL_STORES = prepared(`
  SELECT store.id AS "storeId", quantity, ${COUNTED_AT},
         to_json(sizes) AS sizes
  FROM stores store
  LEFT JOIN (SELECT store_number,
                    min(quantity) FILTER (WHERE v.id = $1) AS quantity,
                    min(updated_at) FILTER (WHERE v.id = $1) AS updated_at,
                    array_agg(size) FILTER (WHERE v.id <> $1 AND quantity > 0) AS sizes
             FROM variants v JOIN store_stock ON variant_number = v.number
             WHERE v.colourway_id = (SELECT colourway_id FROM variants WHERE id = $1)
             GROUP BY store_number) AS stock ON store_number = store.number
  WHERE NOT closed AND EXISTS (SELECT FROM variants WHERE id = $1)`)

export async function stockInAllStores(db: Queryable, variantId: string, now: Date): Promise<StockInStore[]> {
  const rows = await db.all<Count & { storeId: string; sizes: string[] | null }>(IN_ALL_STORES, [variantId])
  if (rows.length === 0 && !(await db.first("SELECT FROM variants WHERE id = $1", [variantId]))) throw notFound()

  const sizes = [...new Set(rows.flatMap((row) => row.sizes ?? []))].sort(compareSizes)
  return rows.map((row) => ({
    storeId: row.storeId,
    otherSizes: sizes.filter((size) => row.sizes?.includes(size)),
    ...present(row, now),
  }))
}

const inOneStore = (variants: string) =>
  prepared(`
    SELECT v.id AS "variantId", quantity, ${COUNTED_AT}
    FROM stores store
    CROSS JOIN variants v
    LEFT JOIN store_stock ON variant_number = v.number AND store_number = store.number
    WHERE store.id = $1 AND NOT closed AND ${variants}`)

const OF_VARIANT = inOneStore("v.id = $2")
const OF_EAN = inOneStore("v.ean = $2")
const OF_PRODUCT = inOneStore("v.colourway_id IN (SELECT id FROM colourways WHERE product_id = $2)")

interface Question {
  storeId: string
  variantId?: string
  ean?: string
  productId?: string
}

export async function stockInOneStore(
  db: Queryable,
  { storeId, variantId, ean, productId }: Question,
  now: Date,
): Promise<StockOfVariant[]> {
  const statement = variantId ? OF_VARIANT : ean ? OF_EAN : OF_PRODUCT
  const rows = await db.all<Count & { variantId: string }>(statement, [storeId, variantId ?? ean ?? productId])
  if (rows.length === 0) throw notFound()
  return rows.map((row) => ({ variantId: row.variantId, ...present(row, now) }))
}
