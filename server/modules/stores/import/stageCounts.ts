import { readEan } from "@zwirn/contract/ean"
import type { FieldOf } from "@zwirn/contract/imports/fieldNames"
import { LEAST_PIECES } from "@zwirn/contract/stores/store"
import { notAGtin } from "#modules/catalogue/import/causes"
import { stockFields } from "#modules/catalogue/import/layout"
import { emptyCell } from "#modules/feeds/causes"
import { availability, code, gtin, remembering } from "#modules/feeds/cells"
import type { Layout } from "#modules/feeds/columns"
import { quantityReader } from "#modules/feeds/quantities"
import { RowFault, unlessFaulty, type CellReader, type Row } from "#modules/feeds/row"
import type { Feed } from "#modules/feeds/runImport"
import { stage } from "#modules/feeds/staging"
import type { Queryable } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"
import { anotherStore, notAnAvailability, unknownStore } from "./causes"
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
  return (wanted: string | undefined) => {
    const namesakes = stores.filter(({ name }) => name.toUpperCase() === wanted)
    return (stores.find((one) => one.code === wanted) ?? (namesakes.length === 1 ? namesakes[0] : undefined))?.number
  }
}

/** Reads whose count a row is. A file that was sent for one `store` needs no column for it, and may name no other. */
async function storeReader(db: Queryable, store: string | undefined) {
  const find = await storeFinder(db)
  const own = store === undefined ? WAREHOUSE : find(store.toUpperCase())
  if (own === undefined) throw new Refusal(422, "unknown_store", unknownStore(store ?? ""))

  const readCell = remembering((cell) => {
    const number = find(storeCode(cell))
    if (number === undefined) throw new RowFault(unknownStore(cell))
    if (own !== WAREHOUSE && number !== own) throw new RowFault(anotherStore(cell))
    return number
  })
  return (row: Row<StockField>) => (row.hasColumn("store_code") ? row.require("store_code", readCell) : own)
}

// Some systems use the EAN as their article number.
const variantNamed = (ean?: string, sku?: string) => ({ ean: ean ?? readEan(sku ?? "").ean, sku })

function readVariant(row: Row<StockField>) {
  const ean = row.read("gtin", gtin)
  const sku = row.read("sku", code)
  if (ean ?? sku) return variantNamed(ean, sku)
  const cell = row.cell("gtin")
  throw new RowFault(cell ? notAGtin(cell) : emptyCell, row.hasColumn("gtin") ? "gtin" : "sku")
}

function knownAvailability(cell: string) {
  const status = availability(cell)
  if (!status) throw new RowFault(notAnAvailability(cell))
  return status
}

function readCount(row: Row<StockField>, quantity: CellReader<number>) {
  const pieces = row.read("quantity", quantity)
  if (pieces !== undefined) return { pieces, isExact: true }
  const status = row.read("availability", knownAvailability)
  if (!status) throw new RowFault(emptyCell, row.hasColumn("quantity") ? "quantity" : "availability")
  return { pieces: LEAST_PIECES[status], isExact: status === "none" }
}

const COLUMNS = { store_number: "integer", quantity: "integer", is_exact: "boolean", ean: "text", sku: "text" }

/** Reads the file into the unlogged table `staged`, and gives the number of its counts. A refused row has no quantity. */
export async function stageCounts(feed: Feed<StockField>, onlyStore?: string) {
  const readStore = await storeReader(feed.tx, onlyStore)
  const quantity = quantityReader(feed.table.separator, feed.table.examples("quantity"))
  let counted = 0
  function read(row: Row<StockField>) {
    const store = readStore(row)
    const { ean, sku } = readVariant(row)
    const { pieces, isExact } = readCount(row, quantity)
    counted++
    return { store_number: store, quantity: pieces, is_exact: isExact, ean, sku }
  }
  const readRefused = (row: Row<StockField>) => ({
    store_number: unlessFaulty(() => readStore(row)),
    ...variantNamed(row.readIfSound("gtin", gtin), row.readIfSound("sku", code)),
  })
  await stage(feed, COLUMNS, { read, readRefused }, "UNLOGGED")
  return counted
}
