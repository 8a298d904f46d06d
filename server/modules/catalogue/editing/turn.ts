import type { Transaction } from "#platform/database/database"

/**
 * Editors and imports change the catalogue one at a time, so that what each has read still holds when it writes. The
 * turn comes before any row lock. Orders and stock feeds don't take it.
 */
export const takeCatalogueTurn = (tx: Transaction) => tx.run("SELECT pg_advisory_xact_lock(hashtext('catalogue'))")

/** Locks the colourways that meet a condition, in the order in which everyone does, and gives their ids. */
export async function lockColourwaysWhere(tx: Transaction, condition: string, values: unknown[]) {
  const statement = `SELECT id FROM colourways WHERE ${condition} ORDER BY id FOR NO KEY UPDATE`
  return (await tx.all<{ id: number }>(statement, values)).map(({ id }) => id)
}
