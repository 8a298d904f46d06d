import { repeatsRow } from "#modules/feeds/causes"
import type { Feed } from "#modules/feeds/runImport"
import { keep } from "#modules/feeds/staging"
import { ambiguousSku, unknownVariant } from "./causes"
import type { StockField } from "./stageCounts"

export const SAME_ENTRY = "s.variant_number = r.variant_number AND s.store_number = r.store_number"

const SKUS = `
  SELECT sku, CASE WHEN count(*) = 1 THEN min(number) END AS number, count(*) = 1 AND every(ean_is_in_house) AS lacks_ean
  FROM variants WHERE sku IN (SELECT sku FROM staged) GROUP BY sku`

// Sizes can share a SKU, so an unknown EAN is another variant than the SKU's, unless that came without an EAN or the
// row's EAN was read from its SKU.
const IS_STRANGER = `
  by_sku.sku IS NOT NULL AND by_ean.number IS NULL AND s.ean IS NOT NULL AND NOT lacks_ean
  AND ltrim(s.ean, '0') <> ltrim(translate(s.sku, ' -', ''), '0')`

// For a file without SKUs, the planner leaves their search out.
const withVariants = ({ table }: Feed<StockField>) => `
  (SELECT s.*, coalesce(by_ean.number, by_sku.number) AS variant_number, by_sku.sku IS NOT NULL AS has_known_sku,
          ${table.placement.gtin && table.placement.sku ? IS_STRANGER : "false"} AS is_stranger
   FROM staged s
   LEFT JOIN variants by_ean USING (ean)
   LEFT JOIN (${SKUS}) by_sku ON by_sku.sku = s.sku AND ${table.placement.sku !== undefined}) AS found`

const QUANTITY = "CASE WHEN NOT is_stranger THEN quantity END"

// In the order of store_stock's key, in which it is quickest to compare and to write.
const counts = (feed: Feed<StockField>, isWarehouse: boolean) => `
  SELECT r.*, s.quantity IS NOT NULL AND s.updated_at IS NULL AS shares_time, s.quantity AS before
  FROM (SELECT DISTINCT ON (variant_number, store_number) variant_number, store_number, row, ${QUANTITY} AS quantity, is_exact
        FROM ${withVariants(feed)} WHERE variant_number IS NOT NULL
        ORDER BY variant_number, store_number, ${QUANTITY} IS NULL, row) r
  LEFT JOIN store_stock s ON ${isWarehouse ? "false" : SAME_ENTRY}`

export interface StoreTally {
  storeNumber: number
  accepted: number
  added: number
  changed: number
  /** The entries that share the store's time of count, and that the feed doesn't count. */
  passedOver: number
}

const TALLIES = `
  SELECT store_number AS "storeNumber", count(*) AS accepted, count(*) - count(before) AS added,
         count(*) FILTER (WHERE quantity <> before) AS changed,
         (SELECT counted_entries FROM stores WHERE number = store_number) - count(*) FILTER (WHERE shares_time) AS "passedOver"
  FROM counts WHERE quantity IS NOT NULL GROUP BY store_number`

export const sumOf = (tallies: StoreTally[], figure: keyof StoreTally) =>
  tallies.reduce((sum, tally) => sum + tally[figure], 0)

/** Refuses so many rows, whose variant is not known or has been counted before. */
async function refuseLeftOver(feed: Feed<StockField>, leftOver: number) {
  const { tx, table, remarks } = feed
  const field = table.placement.gtin ? "CASE WHEN ean IS NULL THEN 'sku' ELSE 'gtin' END" : "'sku'"
  const counted = `(SELECT * FROM ${withVariants(feed)} WHERE quantity IS NOT NULL) AS counted`

  const unknown = await keep(tx, "unknown", `SELECT * FROM ${counted} WHERE variant_number IS NULL OR is_stranger`)
  await remarks.refuseAll("SELECT row, 'sku', sku FROM unknown WHERE has_known_sku AND NOT is_stranger", ambiguousSku)
  await remarks.refuseAll(
    `SELECT row, ${field}, coalesce(ean, sku) FROM unknown WHERE NOT has_known_sku OR is_stranger`,
    unknownVariant,
  )
  if (unknown === leftOver) return
  await remarks.refuseAll(
    `SELECT counted.row, ${field}, counts.row FROM ${counted} JOIN counts USING (variant_number, store_number)
     WHERE counted.row <> counts.row`,
    repeatsRow,
  )
}

const PLANNER_SETTINGS = [
  // At the default, rows seem too dear to be matched and sorted by parallel workers.
  "parallel_tuple_cost = 0.01",
  // A hash table that those shared could outgrow a container's /dev/shm.
  "enable_parallel_hash = off",
  // Walking along store_stock's key is quicker than hashing the table.
  "cpu_index_tuple_cost = 0",
]

/**
 * Turns `staged`, of whose rows so many are `counted`, into `counts`: a row for each variant and store, with the quantity
 * that the store had `before`.
 */
export async function matchCounts(feed: Feed<StockField>, counted: number, isWarehouse: boolean) {
  const { tx } = feed
  for (const setting of PLANNER_SETTINGS) await tx.run(`SET LOCAL ${setting}`)
  await keep(tx, "counts", counts(feed, isWarehouse))
  const tallies = await tx.all<StoreTally>(TALLIES)
  const leftOver = counted - sumOf(tallies, "accepted")
  if (leftOver > 0) await refuseLeftOver(feed, leftOver)
  await tx.run("DROP TABLE staged")
  return tallies
}
