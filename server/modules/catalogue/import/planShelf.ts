import { assignments, firstRows } from "#modules/feeds/assignments"
import { countRows, keep } from "#modules/feeds/staging"
import type { Transaction } from "#platform/database/database"
import { refreshOffers } from "../listings"
import { lockColourways, refreshInSlices } from "./colourwayBatches"
import { deferIfMany, refreshStaleListings } from "./staleListings"

// "In stock" without a number is worth one piece: more could sell what isn't there.
const shelf = assignments("v", {
  shelf_stock: "CASE WHEN r.is_exact THEN r.quantity ELSE greatest(v.shelf_stock, 1) END",
})

const SET_SHELF = `
  WITH counted AS (
    UPDATE variants v SET ${shelf.set}
    FROM changed_shelves r JOIN variants before USING (number)
    WHERE v.number = r.number
    RETURNING v.colourway_id, (v.online_stock > 0) <> (before.online_stock > 0) AS flipped)
  SELECT colourway_id FROM counted WHERE flipped`

/**
 * Plans the warehouse's count. `counts` is a table with `row`, `variant_number`, `quantity` and `is_exact`; a refused
 * row has no quantity.
 */
export async function planShelf(tx: Transaction, counts: string, full: boolean) {
  const all = await keep(
    tx,
    "changed_shelves",
    `SELECT r.row, v.number, v.colourway_id, r.quantity, r.is_exact
     FROM ${counts} r JOIN variants v ON v.number = r.variant_number WHERE r.quantity IS NOT NULL AND ${shelf.differ}
     UNION ALL
     SELECT NULL, number, colourway_id, 0, true FROM variants v
     WHERE $1 AND shelf_stock > 0 AND number NOT IN (SELECT variant_number FROM ${counts})`,
    [full],
  )
  const changed = await countRows(tx, "changed_shelves WHERE row IS NOT NULL")

  return {
    changes: { variants: { added: 0, changed, removed: all - changed } },
    differences: await shelf.list(
      tx,
      `${firstRows("changed_shelves WHERE row IS NOT NULL")} r JOIN variants v USING (number)`,
      "v.ean",
    ),
    async apply() {
      await lockColourways(tx, "SELECT colourway_id FROM changed_shelves")
      await keep(tx, "flipped_colourways", SET_SHELF)
      await refreshInSlices(tx, await deferIfMany(tx, "TABLE flipped_colourways"), refreshOffers)
    },
    afterCommit: refreshStaleListings,
  }
}
