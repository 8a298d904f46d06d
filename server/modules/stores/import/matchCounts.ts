import { repeatsRow } from "#modules/feeds/causes"
import type { Placement } from "#modules/feeds/columns"
import type { Feed } from "#modules/feeds/runImport"
import { keep } from "#modules/feeds/staging"
import { ambiguousSku, unknownVariant } from "./causes"
import type { StockField } from "./stageCounts"

const SKUS = `
  SELECT sku, CASE WHEN count(*) = 1 THEN min(number) END AS number
  FROM variants WHERE sku IN (SELECT sku FROM staged) GROUP BY sku`

// For a file without SKUs, the planner leaves their search out.
const withVariants = (rows: string, { sku }: Placement<StockField>) => `
  (SELECT s.*, coalesce(by_ean.number, by_sku.number) AS variant_number, by_sku.sku IS NOT NULL AS has_known_sku
   FROM ${rows} s
   LEFT JOIN variants by_ean USING (ean)
   LEFT JOIN (${SKUS}) by_sku ON by_sku.sku = s.sku AND ${sku !== undefined}) AS found`

// In the order of store_stock's key, in which it is quickest to compare and to write.
const counts = (placement: Placement<StockField>) => `
  SELECT variant_number, store_number, row, firsts.quantity, is_exact,
         s.quantity IS NOT NULL AND s.updated_at IS NULL AS shares_time, s.quantity AS before
  FROM (SELECT DISTINCT ON (variant_number, store_number) variant_number, store_number, row, quantity, is_exact
        FROM ${withVariants("staged", placement)} WHERE variant_number IS NOT NULL
        ORDER BY variant_number, store_number, quantity IS NULL, row) AS firsts
  LEFT JOIN store_stock s USING (variant_number, store_number)`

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

const UNCOUNTED =
  "SELECT * FROM staged s WHERE quantity IS NOT NULL AND NOT EXISTS (SELECT FROM counts WHERE row = s.row)"

const leftOver = (placement: Placement<StockField>) => `
  SELECT found.*, counts.row AS first
  FROM ${withVariants("uncounted", placement)} LEFT JOIN counts USING (variant_number, store_number)`

async function refuseLeftOver({ tx, table, remarks }: Feed<StockField>) {
  await keep(tx, "uncounted", UNCOUNTED)
  await keep(tx, "left_over", leftOver(table.placement))
  const field = table.placement.gtin ? "CASE WHEN ean IS NULL THEN 'sku' ELSE 'gtin' END" : "'sku'"
  await remarks.refuseAll(`SELECT row, ${field}, first FROM left_over WHERE first IS NOT NULL`, repeatsRow)
  await remarks.refuseAll("SELECT row, 'sku', sku FROM left_over WHERE first IS NULL AND has_known_sku", ambiguousSku)
  await remarks.refuseAll(
    `SELECT row, ${field}, coalesce(ean, sku) FROM left_over WHERE first IS NULL AND NOT has_known_sku`,
    unknownVariant,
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
export async function matchCounts(feed: Feed<StockField>, counted: number) {
  const { tx, table } = feed
  for (const setting of PLANNER_SETTINGS) await tx.run(`SET LOCAL ${setting}`)
  await keep(tx, "counts", counts(table.placement))
  const tallies = await tx.all<StoreTally>(TALLIES)
  if (sumOf(tallies, "accepted") < counted) await refuseLeftOver(feed)
  await tx.run("DROP TABLE staged")
  return tallies
}
