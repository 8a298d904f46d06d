import type { Difference } from "@zwirn/contract/imports/report"
import { planShelf } from "#modules/catalogue/import/planShelf"
import { looseSpelling, type ColumnMap } from "#modules/feeds/columns"
import { LISTED_DIFFERENCES } from "#modules/feeds/limits"
import { runImport, type Feed, type ImportOptions, type Plan } from "#modules/feeds/runImport"
import { countRows } from "#modules/feeds/staging"
import { requireColumns } from "#modules/feeds/table"
import type { Database } from "#platform/database/database"
import { notTheWarehouses, perhapsStoreColumn } from "./causes"
import { stageCounts, stockLayout, type CountTotals, type StockField } from "./stageCounts"

export interface StockImportOptions extends ImportOptions {
  /** What the sender may count. A file that counts the other is refused. */
  only?: "stores" | "warehouse"
  /** The code or name of the one store that the file counts. */
  store?: string
}

const SAME_ENTRY = "s.variant_number = r.variant_number AND s.store_number = r.store_number"
const LEFT_OUT = `store_stock s WHERE store_number = ANY ($1) AND NOT EXISTS (SELECT FROM counts r WHERE ${SAME_ENTRY})`

const DIFFERENCES = `
  SELECT row, store.code || ' ' || v.ean AS item, 'quantity' AS field, before::text, quantity::text AS after
  FROM (SELECT * FROM counts WHERE quantity <> before ORDER BY row LIMIT ${LISTED_DIFFERENCES}) AS changed
  JOIN stores store ON store.number = store_number
  JOIN variants v ON v.number = variant_number
  ORDER BY row`

const UPDATE = `
  UPDATE store_stock s SET quantity = r.quantity, updated_at = $1
  FROM counts r WHERE ${SAME_ENTRY} AND r.quantity IS NOT NULL AND before IS NOT NULL`

const INSERT = `
  INSERT INTO store_stock (variant_number, store_number, quantity, updated_at)
  SELECT variant_number, store_number, quantity, $1 FROM counts WHERE quantity IS NOT NULL AND before IS NULL`

async function planStoreStock(
  { tx, now, full }: Feed<StockField>,
  { accepted, added, changed, storeNumbers }: CountTotals,
) {
  const removed = full ? await countRows(tx, `${LEFT_OUT} AND quantity > 0`, [storeNumbers]) : 0
  return {
    changes: { stock: { added, changed, removed } },
    differences: changed > 0 ? await tx.all<Difference>(DIFFERENCES) : [],

    async apply() {
      if (full) await tx.run(`DELETE FROM ${LEFT_OUT}`, [storeNumbers])
      if (added < accepted) await tx.run(UPDATE, [now])
      if (added > 0) await tx.run(INSERT, [now])
      await tx.run("UPDATE stores SET last_feed_at = $2 WHERE number = ANY ($1)", [storeNumbers, now])
    },
  }
}

const STORE_LIKE = /store|filial|branch|standort|location|geschaft|laden|markt|^shop|^haus|outlet/

/** Stores' counts under a header that isn't known must not become the online stock. */
function checkIsWarehouse({ table }: Feed<StockField>, map: ColumnMap) {
  const mapped = Object.keys(map).map(looseSpelling)
  const doubtful = table.headers.find(
    (one) => STORE_LIKE.test(looseSpelling(one)) && !mapped.includes(looseSpelling(one)),
  )
  if (doubtful) throw perhapsStoreColumn(doubtful)
}

async function planStock(feed: Feed<StockField>, { map = {}, only, store }: StockImportOptions): Promise<Plan> {
  const storeColumn = feed.table.columns.find(({ field }) => field === "store_code")
  const isWarehouse = !storeColumn && store === undefined
  if (isWarehouse && only === "stores") requireColumns(feed.table, [["store_code"]])
  if (storeColumn && only === "warehouse") throw notTheWarehouses(storeColumn.header)
  if (isWarehouse) checkIsWarehouse(feed, map)
  const totals = await stageCounts(feed, store)
  const plan = isWarehouse ? await planShelf(feed.tx, "counts", feed.full) : await planStoreStock(feed, totals)
  return { accepted: totals.accepted, ...plan }
}

/** Sets the stock of stores or, from a file without a store column, of the warehouse. It never changes a price. */
export const importStock = (db: Database, options: StockImportOptions) =>
  runImport(db, { layout: stockLayout, plan: (feed) => planStock(feed, options) }, options)
