import { inBatches, withNestedLoops } from "#modules/feeds/staging"
import type { Transaction } from "#platform/database/database"
import { refreshListings } from "../listings"
import { announceLongLock } from "../stock"

const SLICE = 2000

/** Locks the colourways whose ids a query gives, in the order in which everyone does. */
export async function lockColourways(tx: Transaction, ids: string) {
  await announceLongLock(tx)
  await tx.run(
    `SELECT count(*) FROM (SELECT FROM colourways WHERE id IN (${ids}) ORDER BY id FOR NO KEY UPDATE) AS locked`,
  )
}

/** Refreshes the listings of the colourways whose ids a query gives, however many they are. */
export async function refreshInSlices(tx: Transaction, ids: string, refresh = refreshListings) {
  const inOrder = `SELECT DISTINCT id FROM (${ids}) AS given (id) ORDER BY id`
  await withNestedLoops(tx, true, async () => {
    for await (const slice of inBatches<{ id: number }>(tx, inOrder, SLICE)) {
      const sliceIds = slice.map(({ id }) => id)
      await refresh(tx, sliceIds)
    }
  })
}
