import { readEan } from "@zwirn/contract/ean"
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
import { ambiguousSku, unknownStore, unknownVariant } from "./causes"
import { STORE_CODE_HEADERS, storeCode } from "./storeCode"

const fields = {
  ...stockFields,
  store_code: `${STORE_CODE_HEADERS}, store, filiale, branch, location, standort, store name, filialname`,
}
export type StockField = keyof typeof fields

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
    if (!store) throw new RowFault(unknownStore(cell))
    return store.number
  })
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

// In the order of store_stock's key, in which it is quickest to write.
const COUNTS = `
  SELECT row, store_number, variant_number, variant_id, is_exact, unknown, namesakes,
         CASE WHEN first = row AND unknown IS NULL THEN quantity END AS quantity,
         CASE WHEN first < row AND unknown IS NULL AND quantity IS NOT NULL THEN first END AS repeats
  FROM (SELECT *, min(row) FILTER (WHERE quantity IS NOT NULL) OVER (PARTITION BY variant_number::bigint << 32 | store_number) AS first
        FROM (SELECT row, store_number, quantity, is_exact, by_sku.namesakes,
                     coalesce(by_ean.number, by_sku.number) AS variant_number, coalesce(by_ean.id, by_sku.id) AS variant_id,
                     CASE WHEN coalesce(by_ean.id, by_sku.id) IS NULL AND quantity IS NOT NULL THEN coalesce(s.ean, s.sku) END AS unknown
              FROM staged s
              LEFT JOIN variants by_ean USING (ean)
              LEFT JOIN skus by_sku ON by_sku.sku = s.sku) AS found) AS ranked`

const SKUS = `
  SELECT sku, count(*)::integer AS namesakes, CASE WHEN count(*) = 1 THEN min(number) END AS number,
         CASE WHEN count(*) = 1 THEN first_given(id) END AS id
  FROM variants WHERE sku IN (SELECT sku FROM staged WHERE $1) GROUP BY sku`

/**
 * Reads the file into `counts`, with a row's variant and store. The warehouse is store 0. A refused row stays, without
 * a quantity, so that a full feed leaves its stock alone.
 */
export async function stageCounts(feed: Feed<StockField>) {
  const { tx, table, remarks } = feed
  const findStore = await storeFinder(tx)
  const columns = { store_number: "integer", quantity: "integer", is_exact: "boolean", ean: "text", sku: "text" }
  await stage(feed, columns, (row) => {
    const store = row.hasColumn("store_code") ? row.require("store_code", findStore) : 0
    const { ean, sku } = readVariant(row)
    const count = row.attempt(() => readCount(row))
    return { store_number: store, quantity: count?.pieces, is_exact: count?.isExact, ean, sku }
  })

  await keep(tx, "skus", SKUS, [table.placement.sku !== undefined])
  await keep(tx, "counts", COUNTS)
  await keep(tx, "faulty", "SELECT * FROM counts WHERE unknown IS NOT NULL OR repeats IS NOT NULL")

  const field = table.placement.gtin ? "'gtin'" : "'sku'"
  await remarks.refuseAll(
    `SELECT row, ${field}, unknown FROM faulty WHERE unknown IS NOT NULL AND namesakes IS NULL`,
    unknownVariant,
  )
  await remarks.refuseAll(
    "SELECT row, 'sku', unknown FROM faulty WHERE unknown IS NOT NULL AND namesakes > 1",
    ambiguousSku,
  )
  await remarks.refuseAll(`SELECT row, ${field}, repeats FROM faulty WHERE repeats IS NOT NULL`, repeatsRow)
}
