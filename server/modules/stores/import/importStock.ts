import { planShelf } from "#modules/catalogue/import/planShelf"
import { assignments } from "#modules/feeds/assignments"
import { looseSpelling, type ColumnMap } from "#modules/feeds/columns"
import { runImport, type Feed, type ImportOptions, type Plan } from "#modules/feeds/runImport"
import { countRows } from "#modules/feeds/staging"
import type { Database } from "#platform/database/database"
import { perhapsStoreColumn } from "./causes"
import { stageCounts, stockLayout, type StockField } from "./stageCounts"

const ACCEPTED = "(SELECT * FROM counts WHERE quantity IS NOT NULL) r"
const SAME_ENTRY = "s.variant_number = r.variant_number AND s.store_number = r.store_number"
const IS_LEFT_OUT = `s.store_number IN (SELECT store_number FROM ${ACCEPTED}) AND NOT EXISTS (SELECT FROM counts r WHERE ${SAME_ENTRY})`

const count = assignments("s", { quantity: "r.quantity" })

async function planStoreStock({ tx, now, full }: Feed<StockField>) {
  const { added, changed } = await tx.one<{ added: number; changed: number }>(
    `SELECT count(*) - count(s.quantity) AS added, count(*) FILTER (WHERE s.quantity <> r.quantity) AS changed
     FROM ${ACCEPTED} LEFT JOIN store_stock s ON ${SAME_ENTRY}`,
  )
  const removed = full ? await countRows(tx, `store_stock s WHERE quantity > 0 AND ${IS_LEFT_OUT}`) : 0
  const item = `(SELECT code FROM stores WHERE number = r.store_number) || ' ' || (SELECT ean FROM variants WHERE id = r.variant_id)`

  return {
    changes: { stock: { added, changed, removed } },
    differences:
      changed > 0
        ? await count.list(tx, `${ACCEPTED} JOIN store_stock s ON ${SAME_ENTRY} AND ${count.differ}`, item)
        : [],

    async apply() {
      if (full) await tx.run(`DELETE FROM store_stock s WHERE ${IS_LEFT_OUT}`)
      await tx.run(
        `MERGE INTO store_stock s USING ${ACCEPTED} ON ${SAME_ENTRY}
         WHEN MATCHED THEN UPDATE SET ${count.set}, updated_at = $1
         WHEN NOT MATCHED THEN INSERT (variant_number, store_number, quantity, updated_at)
                               VALUES (r.variant_number, r.store_number, r.quantity, $1)`,
        [now],
      )
      await tx.run(`UPDATE stores SET last_feed_at = $1 WHERE number IN (SELECT store_number FROM ${ACCEPTED})`, [now])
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

async function planStock(feed: Feed<StockField>, map: ColumnMap = {}): Promise<Plan> {
  const isWarehouse = !feed.table.placement.store_code
  if (isWarehouse) checkIsWarehouse(feed, map)
  await stageCounts(feed)
  const plan = isWarehouse ? await planShelf(feed.tx, "counts", feed.full) : await planStoreStock(feed)
  return { accepted: await countRows(feed.tx, ACCEPTED), ...plan }
}

/** Sets the stock of stores or, from a file without a store column, of the warehouse. It never changes a price. */
export const importStock = (db: Database, options: ImportOptions) =>
  runImport(db, { layout: stockLayout, plan: (feed) => planStock(feed, options.map) }, options)
