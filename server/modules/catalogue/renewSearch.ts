import { forgetColourways, outdatedColourways } from "#modules/search/indexing"
import type { Database } from "#platform/database/database"
import { refreshListings } from "./listings"

// Few enough that an order for one of them hardly waits.
const BATCH = 200

const LOCK = "SELECT id FROM colourways WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE"

/** Makes the search terms anew that an earlier release made by other rules. */
export async function renewSearchTerms(db: Database) {
  for (;;) {
    const renewed = await db.transaction(async (tx) => {
      const ids = await outdatedColourways(tx, BATCH)
      await tx.run(LOCK, [ids])
      await forgetColourways(tx, ids)
      await refreshListings(tx, ids)
      return ids.length
    })
    if (renewed < BATCH) return
  }
}
