import { planShelf } from "#modules/catalogue/import/planShelf"
import { looseSpelling, type ColumnMap } from "#modules/feeds/columns"
import { runImport, type Feed, type ImportOptions, type Plan } from "#modules/feeds/runImport"
import { requireColumns } from "#modules/feeds/table"
import type { Database } from "#platform/database/database"
import { notTheWarehouses, perhapsStoreColumn } from "./causes"
import { matchCounts, sumOf } from "./matchCounts"
import { planStoreStock } from "./planStoreStock"
import { stageCounts, stockLayout, type StockField } from "./stageCounts"

export interface StockImportOptions extends ImportOptions {
  /** What the sender may count. A file that counts the other is refused. */
  only?: "stores" | "warehouse"
  /** The code or name of the one store that the file counts. */
  store?: string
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
  const tallies = await matchCounts(feed, await stageCounts(feed, store), isWarehouse)
  const plan = isWarehouse ? await planShelf(feed.tx, "counts", feed.full) : await planStoreStock(feed, tallies)
  return { accepted: sumOf(tallies, "accepted"), ...plan }
}

/** Sets the stock of stores or, from a file without a store column, of the warehouse. It never changes a price. */
export const importStock = (db: Database, options: StockImportOptions) =>
  runImport(db, { layout: stockLayout, plan: (feed) => planStock(feed, options) }, options)
