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

// An EAN under another brand and name moves there, and doesn't rename a product that the file still describes.
const LET_STRAYS_MOVE = `
  UPDATE staged s SET names_group = true
  FROM groups g, matches m JOIN products p ON p.id = m.product_id JOIN brands b ON b.id = p.brand_id
  WHERE m.row = s.row AND g.group_key = s.group_key AND NOT s.names_group AND ${OTHER_PRODUCT}
    AND (b.key, p.name) IN (SELECT brand_key, name FROM groups)`

const OWN_KEY = "g.group_key || ' (' || g.brand_key || ')'"
const WAS_NAMESAKE = `EXISTS (SELECT FROM products apart WHERE apart.group_key = ${OWN_KEY})`
const IS_NAMESAKE = `
  ${OTHER_PRODUCT}
  AND NOT EXISTS (SELECT FROM matches JOIN staged s USING (row) WHERE product_id = p.id AND s.group_key = g.group_key)`

const setApart = (condition: string) => `
  WITH renamed AS (
    UPDATE groups g SET group_key = ${OWN_KEY}
    FROM products p JOIN brands b ON b.id = p.brand_id
    WHERE p.group_key = g.group_key AND ${condition}
    RETURNING p.group_key AS taken, g.group_key)
  UPDATE staged s SET group_key = renamed.group_key FROM renamed WHERE s.group_key = taken`

const SAME_OPTIONS = `
  colour_key(c.colour) = colour_key(coalesce(o.colour, '')) AND v.size_key = coalesce(o.size_key, '${ONE_SIZE}')`
const NO_OTHER_EAN = "(o.ean IS NULL OR v.ean_is_in_house)"

const IS_FREE = "NOT EXISTS (SELECT FROM matches m WHERE m.variant_id = v.id)"

// Many files repeat a SKU, so it counts by itself only if one row of the file and one variant of the shop have it.
const BY_SKU = `
  SELECT row, variant_id, colourway_id, product_id
  FROM (SELECT o.row, v.id AS variant_id, v.colourway_id, c.product_id, count(*) OVER (PARTITION BY o.row) AS namesakes,
               ${NO_OTHER_EAN} OR o.colour IS NULL AND o.size IS NULL OR ${SAME_OPTIONS} AS fits
        FROM unmatched o JOIN groups g USING (group_key)
        JOIN (SELECT sku FROM ${OFFERS} o GROUP BY sku HAVING count(*) < 2) AS single USING (sku)
        JOIN variants v USING (sku)
        JOIN colourways c ON c.id = v.colourway_id
        JOIN products p ON p.id = c.product_id
        JOIN brands b ON b.id = p.brand_id
        WHERE NOT ${OTHER_PRODUCT} AND ${IS_FREE}) AS found
  WHERE namesakes < 2 AND fits`

const withSameOptions = (condition: string) => `
  (SELECT o.row, v.id AS variant_id, v.colourway_id, c.product_id, v.number
   FROM unmatched o JOIN homes USING (group_key) JOIN colourways c USING (product_id)
   JOIN variants v ON v.colourway_id = c.id
   WHERE ${SAME_OPTIONS} AND ${condition} AND ${IS_FREE}
     AND NOT EXISTS (SELECT FROM matches m WHERE m.row = o.row)) AS candidates`

const theOldest = (condition: string) => `
  SELECT DISTINCT ON (variant_id) row, variant_id, colourway_id, product_id
  FROM (SELECT DISTINCT ON (row) * FROM ${withSameOptions(condition)} ORDER BY row, number) AS chosen
  ORDER BY variant_id, row`

const theOnly = (condition: string) => `
  SELECT row, variant_id, colourway_id, product_id
  FROM (SELECT *, count(*) OVER (PARTITION BY row) + count(*) OVER (PARTITION BY variant_id) AS parties
        FROM ${withSameOptions(condition)}) AS counted
  WHERE parties = 2`

/** How a row finds its variant in its product, from the surest way down. */
const BY_OPTIONS = [
  // Even among several, or each import would add one more.
  theOldest("o.ean IS NULL AND v.sku IS NOT DISTINCT FROM o.sku"),
  theOnly("o.ean IS NOT NULL AND (v.sku = o.sku OR v.sku IS NULL AND o.sku IS NULL AND v.ean_is_in_house)"),
  theOnly(NO_OTHER_EAN),
]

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
  if (table.placement.brand) await tx.run(LET_STRAYS_MOVE)
  for (const condition of [WAS_NAMESAKE, IS_NAMESAKE]) await tx.run(setApart(condition))

  let unmatched = await keep(tx, "unmatched", UNMATCHED)
  async function matchBy(way: string) {
    if (unmatched === 0) return
    unmatched -= await tx.run(`INSERT INTO matches ${way}`)
    await tx.run("ANALYZE matches")
  }
  await matchBy(BY_SKU)
  await keep(tx, "homes", HOMES)
  for (const way of BY_OPTIONS) await matchBy(way)

  if ((await countRows(tx, "matches")) === 0) requireColumns(table, [["title", "title_en"], ["price"]])
  await refuseIncomplete(feed)
}
