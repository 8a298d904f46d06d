import { keep } from "#modules/feeds/staging"
import type { Database, Transaction } from "#platform/database/database"
import { lockColourwaysWhere } from "../editing/turn"
import { refreshListings } from "../listings"

// Few enough that an order for one of them hardly waits.
const BATCH = 500

const DEFER = `
  WITH deferred AS (DELETE FROM relisted RETURNING id)
  INSERT INTO stale_listings (colourway_ids)
  SELECT array_agg(id) FROM (SELECT id, row_number() OVER (ORDER BY id DESC) / ${BATCH} AS batch FROM deferred) numbered
  GROUP BY batch ORDER BY batch`

/**
 * Refreshing listings would be most of the time for which an import makes orders wait. So if a query gives many
 * colourways, they are left to `refreshStaleListings`. Gives a query for those that are to be refreshed at once.
 */
export async function deferIfMany(tx: Transaction, ids: string) {
  const count = await keep(tx, "relisted", `SELECT DISTINCT id FROM (${ids}) AS given (id)`)
  if (count > BATCH) await tx.run(DEFER)
  return "TABLE relisted"
}

const TAKE_BATCH = `
  DELETE FROM stale_listings WHERE id = (SELECT id FROM stale_listings ORDER BY id LIMIT 1 FOR UPDATE)
  RETURNING colourway_ids AS ids`

async function refreshBatch(tx: Transaction) {
  const batch = await tx.first<{ ids: number[] }>(TAKE_BATCH)
  if (batch) await refreshListings(tx, await lockColourwaysWhere(tx, "id = ANY ($1)", [batch.ids]))
  return batch !== undefined
}

/** Lets lists and search catch up with large imports, the newest goods first. */
export async function refreshStaleListings(db: Database) {
  while (await db.transaction(refreshBatch));
}
