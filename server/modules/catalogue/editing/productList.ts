import type { ProductRow, ProductState, staffProductRoutes } from "@zwirn/contract/catalogue/staffRoutes"
import { readEan } from "@zwirn/contract/ean"
import { fold } from "@zwirn/contract/fold"
import type { CheckedInput } from "@zwirn/contract/route"
import { interpret } from "#modules/search/interpret"
import type { Queryable } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { brandKey } from "../brandKey"

export const IN_STATE: Record<ProductState, string> = {
  all: "true",
  without_department: "NOT active AND NOT withdrawn",
  withdrawn: "NOT active AND withdrawn",
}

// The shop's search knows only what is on sale, so the rest is found by brand or by the starts of its name's words.
const FOUND = `
  id IN (
    SELECT product_id FROM colourways WHERE id = ANY (ARRAY(
      SELECT colourway_id FROM variants WHERE sku = $3 OR ean = $4
      UNION ALL SELECT colourway_id FROM search_documents WHERE terms @@ $5::tsquery))
    UNION ALL SELECT id FROM products WHERE NOT active AND name_words(name) @@ $6::tsquery
    UNION ALL SELECT id FROM products WHERE group_key = $3 OR brand_id = (SELECT id FROM brands WHERE key = $7))`

async function valuesToFind(db: Queryable, text: string) {
  const { ean } = readEan(text)
  const isNumber = ean ?? (await db.first("SELECT FROM variants WHERE sku = $1 LIMIT 1", [text]))
  const search = isNumber ? undefined : await interpret(db, text)
  const starts = fold(text)
    .match(/[a-z\d]+/g)
    ?.map((word) => `${word}:*`)
  return [text, ean, search?.tiers.at(-1), starts?.join(" & "), brandKey(text)]
}

export async function listProducts(
  db: Queryable,
  { q, state, cursor = Number.MAX_SAFE_INTEGER }: CheckedInput<typeof staffProductRoutes.list>,
) {
  const rows = await db.all<ProductRow & { cursor: number }>(
    `SELECT p.serial AS cursor, p.id, p.name, departments, withdrawn, offer.*,
            (SELECT name FROM brands WHERE id = p.brand_id) AS brand,
            (SELECT images[1] FROM colourways WHERE product_id = p.id ORDER BY images = '{}', id LIMIT 1) AS image
     FROM (SELECT serial, id, name, brand_id, departments, withdrawn FROM products
           WHERE serial < $1 AND ${IN_STATE[state]} AND ${q ? FOUND : "true"} ORDER BY serial DESC LIMIT $2) p,
     LATERAL (SELECT count(DISTINCT colourway_id) AS "colourCount", min(guest_pays) AS "lowestPrice",
                     coalesce(sum(online_stock), 0) AS "onlineStock"
              FROM variants WHERE colourway_id = ANY (ARRAY(SELECT id FROM colourways WHERE product_id = p.id))) offer
     ORDER BY p.serial DESC`,
    [cursor, PAGE_ROWS, ...(q ? await valuesToFind(db, q) : [])],
  )
  return toPage(rows)
}
