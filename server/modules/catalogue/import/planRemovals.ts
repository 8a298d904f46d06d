import { countRows, keep } from "#modules/feeds/staging"
import type { CatalogueFeed } from "./layout"

// A refused row still names its variant: by EAN, by SKU or, lacking both, by its product.
const LEFT_OUT = `
  WITH refused AS (SELECT ean, sku, group_key FROM staged WHERE kind = 'refused')
  SELECT v.id, v.colourway_id, c.product_id, v.shelf_stock > 0 AS has_stock
  FROM variants v JOIN colourways c ON c.id = v.colourway_id JOIN products p ON p.id = c.product_id
  WHERE $1
    AND NOT EXISTS (SELECT FROM matches WHERE variant_id = v.id)
    AND NOT EXISTS (SELECT FROM refused WHERE ean = v.ean)
    AND NOT EXISTS (SELECT FROM refused WHERE sku = v.sku)
    AND NOT EXISTS (SELECT FROM refused WHERE group_key = p.group_key AND ean IS NULL AND sku IS NULL)`

// Those that keep no variant: each is left out, or has gone to another product. With `=`, the planner would count
// the variants of every product, to join by that number.
const DESERTED = `
  SELECT p.id
  FROM (SELECT product_id, count(*)
        FROM (SELECT product_id FROM left_out_variants
              UNION ALL
              SELECT m.product_id FROM matches m JOIN planned_variants r USING (row)
              WHERE r.product_id <> m.product_id) AS going
        GROUP BY product_id) AS gone
  JOIN products p ON p.id = gone.product_id
  WHERE NOT p.withdrawn AND NOT EXISTS (SELECT FROM planned_products r WHERE r.id = p.id)
    AND gone.count >= (SELECT sum((SELECT count(*) FROM variants WHERE colourway_id = c.id))
                      FROM colourways c WHERE c.product_id = p.id)`

/** What a full feed leaves out goes off sale. Nothing is deleted, since orders refer to it. */
export async function planRemovals({ tx, full }: CatalogueFeed) {
  await keep(tx, "left_out_variants", LEFT_OUT, [full])
  return {
    variants: await countRows(tx, "left_out_variants WHERE has_stock"),
    products: await keep(tx, "deserted_products", DESERTED),

    emptyShelves: () =>
      tx.run("UPDATE variants SET shelf_stock = 0 WHERE id IN (SELECT id FROM left_out_variants WHERE has_stock)"),
    withdrawProducts: () =>
      tx.run("UPDATE products SET withdrawn = true, left_out_of_feed = true WHERE id IN (TABLE deserted_products)"),
  }
}
