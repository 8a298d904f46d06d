import { readEan } from "@zwirn/contract/ean"
import type { FieldOf } from "@zwirn/contract/imports/fieldNames"
import { LEAST_PIECES } from "@zwirn/contract/stores/store"
import { notAGtin } from "#modules/catalogue/import/causes"
import { stockFields } from "#modules/catalogue/import/layout"
import { emptyCell, repeatsRow } from "#modules/feeds/causes"
import { availability, code, gtin, quantity, remembering } from "#modules/feeds/cells"
import type { Layout } from "#modules/feeds/columns"
import { RowFault, type Row } from "#modules/feeds/row"
import type { Feed } from "#modules/feeds/runImport"
import { keep, stage } from "#modules/feeds/staging"
import type { Queryable } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"
import { ambiguousSku, anotherStore, unknownStore, unknownVariant } from "./causes"
import { STORE_CODE_HEADERS, storeCode } from "./storeCode"

const WAREHOUSE = 0

const fields: Record<StockField, string> = {
  ...stockFields,
  store_code: `${STORE_CODE_HEADERS}, store, filiale, branch, location, standort, store name, filialname`,
}
export type StockField = FieldOf<"stock">

export const stockLayout: Layout<StockField> = {
  fields,
  needs: [
    ["gtin", "sku"],
    ["quantity", "availability"],
  ],
}

/** Finds a store's number by its code or, if only one store has it, by its name. */
async function storeFinder(db: Queryable) {
  const stores = await db.all<{ number: number; code: string; name: string }>("SELECT number, code, name FROM stores")
  return remembering((cell) => {
    const wanted = storeCode(cell)
    const namesakes = stores.filter(({ name }) => name.toUpperCase() === wanted)
    const store = stores.find((one) => one.code === wanted) ?? (namesakes.length === 1 ? namesakes[0] : undefined)
    return store?.number
  })
}

/** Reads whose count a row is. A file that was sent for one `store` needs no column for it, and may name no other. */
async function storeReader(db: Queryable, store: string | undefined) {
  const find = await storeFinder(db)
  const own = store === undefined ? WAREHOUSE : find(store)
  if (own === undefined) throw new Refusal(422, "unknown_store", unknownStore(store ?? ""))

  function readCell(cell: string) {
    const number = find(cell)
    if (number === undefined) throw new RowFault(unknownStore(cell))
    if (own !== WAREHOUSE && number !== own) throw new RowFault(anotherStore(cell))
    return number
  }
  return (row: Row<StockField>) => (row.hasColumn("store_code") ? row.require("store_code", readCell) : own)
}

function readVariant(row: Row<StockField>) {
  const ean = row.read("gtin", gtin)
  const sku = row.read("sku", code)
  // Some systems use the EAN as their article number.
  if (ean ?? sku) return { ean: ean ?? readEan(sku ?? "").ean, sku }
  const cell = row.cell("gtin")
  throw new RowFault(cell ? notAGtin(cell) : emptyCell, row.hasColumn("gtin") ? "gtin" : "sku")
}

function readCount(row: Row<StockField>) {
  const pieces = row.read("quantity", quantity)
  if (pieces !== undefined) return { pieces, isExact: true }
  const status = row.read("availability", availability)
  if (!status) throw new RowFault(emptyCell, row.hasColumn("quantity") ? "quantity" : "availability")
  return { pieces: LEAST_PIECES[status], isExact: status === "none" }
}

const SKUS = `
  SELECT sku, CASE WHEN count(*) = 1 THEN min(number) END AS number
  FROM variants WHERE $1 AND sku IN (SELECT sku FROM staged) GROUP BY sku`

const withVariants = (rows: string) => `
  (SELECT s.*, coalesce(by_ean.number, by_sku.number) AS variant_number, by_sku.sku IS NOT NULL AS has_known_sku
   FROM ${rows} s LEFT JOIN variants by_ean USING (ean) LEFT JOIN skus by_sku ON by_sku.sku = s.sku) AS found`

// In the order of store_stock's key, in which it is quickest to write.
const COUNTS = `
  SELECT firsts.*, s.quantity AS before
  FROM (SELECT DISTINCT ON (variant_number, store_number) variant_number, store_number, row, quantity, is_exact
        FROM ${withVariants("staged")} WHERE variant_number IS NOT NULL
        ORDER BY variant_number, store_number, quantity IS NULL, row) AS firsts
  LEFT JOIN store_stock s USING (variant_number, store_number)`

export interface CountTotals {
  accepted: number
  added: number
  changed: number
  storeNumbers: number[]
}

const TOTALS = `
  SELECT coalesce(sum(accepted), 0)::integer AS accepted, coalesce(sum(accepted - known), 0)::integer AS added,
         coalesce(sum(changed), 0)::integer AS changed, coalesce(array_agg(store_number), '{}') AS "storeNumbers"
  FROM (SELECT store_number, count(*) AS accepted, count(before) AS known,
               count(*) FILTER (WHERE quantity <> before) AS changed
        FROM counts WHERE quantity IS NOT NULL GROUP BY store_number) AS by_store`

const UNCOUNTED =
  "SELECT * FROM staged s WHERE quantity IS NOT NULL AND NOT EXISTS (SELECT FROM counts WHERE row = s.row)"

const LEFT_OVER = `
  SELECT found.*, counts.row AS first
  FROM ${withVariants("uncounted")} LEFT JOIN counts USING (variant_number, store_number)`

async function refuseLeftOver({ tx, table, remarks }: Feed<StockField>) {
  await keep(tx, "uncounted", UNCOUNTED)
  await keep(tx, "left_over", LEFT_OVER)
  const field = table.placement.gtin ? "CASE WHEN ean IS NULL THEN 'sku' ELSE 'gtin' END" : "'sku'"
  await remarks.refuseAll(`SELECT row, ${field}, first FROM left_over WHERE first IS NOT NULL`, repeatsRow)
  await remarks.refuseAll("SELECT row, 'sku', sku FROM left_over WHERE first IS NULL AND has_known_sku", ambiguousSku)
  await remarks.refuseAll(
    `SELECT row, ${field}, coalesce(ean, sku) FROM left_over WHERE first IS NULL AND NOT has_known_sku`,
    unknownVariant,
  )
}

/**
 * Reads the file into `counts`: a row for each variant and store, with the quantity that the store had `before`. A
 * refused row stays, without a quantity, so that a full feed leaves its stock alone.
 */
export async function stageCounts(feed: Feed<StockField>, onlyStore?: string) {
  const { tx, table } = feed
  const readStore = await storeReader(tx, onlyStore)
  const columns = { store_number: "integer", quantity: "integer", is_exact: "boolean", ean: "text", sku: "text" }
  let readable = 0
  await stage(feed, columns, (row) => {
    const store = readStore(row)
    const { ean, sku } = readVariant(row)
    const count = row.attempt(() => readCount(row))
    if (count) readable++
    return { store_number: store, quantity: count?.pieces, is_exact: count?.isExact, ean, sku }
  })

  await keep(tx, "skus", SKUS, [table.placement.sku !== undefined])
  await keep(tx, "counts", COUNTS)
  const totals = await tx.one<CountTotals>(TOTALS)
  if (totals.accepted < readable) await refuseLeftOver(feed)
  return totals
}
