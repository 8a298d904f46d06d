import { ONE_SIZE } from "@zwirn/contract/catalogue/sizes"
import { countRows, keep } from "#modules/feeds/staging"
import { requireColumns } from "#modules/feeds/table"
import { newWithoutPrice, newWithoutTitle } from "./causes"
import type { CatalogueFeed, CatalogueField } from "./layout"
import { OFFERS } from "./sift"

// Two suppliers may use the same numbers, so a product with another brand and another name is another product.
const OTHER_PRODUCT = "coalesce(g.brand_key <> b.key AND g.name <> p.name, false)"

const BY_EAN = `
  SELECT o.row, v.id AS variant_id, v.colourway_id, c.product_id
  FROM ${OFFERS} o JOIN variants v USING (ean) JOIN colourways c ON c.id = v.colourway_id`

const SET_NAMESAKES_APART = `
  WITH renamed AS (
    UPDATE groups g SET group_key = g.group_key || ' (' || g.brand_key || ')'
    FROM products p JOIN brands b ON b.id = p.brand_id
    WHERE p.group_key = g.group_key AND ${OTHER_PRODUCT} AND NOT EXISTS (SELECT FROM matches WHERE product_id = p.id)
    RETURNING p.group_key AS taken, g.group_key)
  UPDATE staged s SET group_key = renamed.group_key FROM renamed WHERE s.group_key = taken`

const SAME_OPTIONS = `
  colour_key(c.colour) = colour_key(coalesce(o.colour, '')) AND v.size_key = coalesce(o.size_key, '${ONE_SIZE}')`
const NO_OTHER_EAN = "(o.ean IS NULL OR v.ean_is_in_house)"

/** How a row without a known EAN finds its variant, from the surest way down. */
const WAYS = [
  `p.group_key = o.group_key AND ${SAME_OPTIONS} AND (v.sku = o.sku OR v.sku IS NULL AND o.sku IS NULL AND ${NO_OTHER_EAN})`,
  `v.sku = o.sku AND NOT ${OTHER_PRODUCT} AND (${NO_OTHER_EAN} OR o.colour IS NULL AND o.size IS NULL OR ${SAME_OPTIONS})`,
  `p.group_key = o.group_key AND ${SAME_OPTIONS} AND ${NO_OTHER_EAN}`,
]

// A match counts only if it is the only one, for the row and for the variant: many files repeat a SKU.
const matchBy = (way: string) => `
  INSERT INTO matches
  SELECT row, variant_id, colourway_id, product_id
  FROM (SELECT o.row, v.id AS variant_id, v.colourway_id, c.product_id,
               count(*) OVER (PARTITION BY o.row) + count(*) OVER (PARTITION BY v.id) AS candidates
        FROM unmatched o JOIN groups g USING (group_key), variants v
        JOIN colourways c ON c.id = v.colourway_id
        JOIN products p ON p.id = c.product_id
        JOIN brands b ON b.id = p.brand_id
        WHERE ${way}
          AND NOT EXISTS (SELECT FROM matches m WHERE m.row = o.row)
          AND NOT EXISTS (SELECT FROM matches m WHERE m.variant_id = v.id)) AS found
  WHERE candidates = 2`

const UNMATCHED = `
  SELECT row, group_key, ean, sku, colour, size, size_key
  FROM ${OFFERS} o WHERE EXISTS (SELECT FROM variants) AND NOT EXISTS (SELECT FROM matches m WHERE m.row = o.row)`

// Rows that only their name gathers join the product that one of them is in already.
const HOMES = `
  SELECT g.group_key, coalesce(p.id, sibling.product_id, gen_random_uuid()) AS product_id,
         coalesce(p.id, sibling.product_id) IS NULL AND coalesce(g.name, g.name_en) IS NULL AS lacks_name
  FROM groups g
  LEFT JOIN products p USING (group_key)
  LEFT JOIN (SELECT DISTINCT ON (group_key) group_key, product_id
             FROM ${OFFERS} o JOIN matches USING (row) WHERE NOT names_group ORDER BY group_key, row) AS sibling
    USING (group_key)`

const IS_MATCHED = "EXISTS (SELECT FROM matches m WHERE m.row = s.row)"

async function refuseIncomplete({ table, remarks }: CatalogueFeed) {
  const blamed = (field: CatalogueField) =>
    table.placement[field] ? `'${field}'` : "CASE WHEN ean IS NULL THEN 'sku' ELSE 'gtin' END"

  for (const needsHome of ["names_group", `NOT ${IS_MATCHED}`]) {
    await remarks.refuseAll(
      `UPDATE staged s SET kind = 'refused' FROM homes h
       WHERE kind = 'variant' AND h.group_key = s.group_key AND h.lacks_name AND ${needsHome}
       RETURNING row, ${blamed("title")}, NULL`,
      () => newWithoutTitle,
    )
  }
  await remarks.refuseAll(
    `UPDATE staged s SET kind = 'refused' WHERE kind = 'variant' AND price IS NULL AND NOT ${IS_MATCHED}
     RETURNING row, ${blamed("price")}, NULL`,
    () => newWithoutPrice,
  )
}

/**
 * Finds what the shop has already: in `matches` the variant of a row, and in `homes` the product of a group. Refuses
 * the rows that are new and lack what that takes.
 */
export async function match(feed: CatalogueFeed) {
  const { tx, table } = feed
  await keep(tx, "matches", BY_EAN)
  await tx.run(SET_NAMESAKES_APART)

  let unmatched = await keep(tx, "unmatched", UNMATCHED)
  for (const way of WAYS) {
    if (unmatched === 0) break
    unmatched -= await tx.run(matchBy(way))
    await tx.run("ANALYZE matches")
  }
  if ((await countRows(tx, "matches")) === 0) requireColumns(table, [["title", "title_en"], ["price"]])

  await keep(tx, "homes", HOMES)
  await refuseIncomplete(feed)
}
