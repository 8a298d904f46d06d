import type { Transaction } from "#platform/database/database"

// Few enough that whoever takes them is done in one short transaction.
const COLOURWAYS_PER_NOTE = 250

/** Leaves word that the prices or the stock of these colourways may have changed. */
export const noteChanges = (tx: Transaction, colourwayIds: number[]) =>
  tx.run(
    `INSERT INTO catalogue_changes (colourway_ids)
     SELECT ($1::integer[])[start : start + $2 - 1] FROM generate_series(1, cardinality($1::integer[]), $2) start`,
    [colourwayIds, COLOURWAYS_PER_NOTE],
  )

/** Gives the colourways of the oldest note, if there is one. It comes back if the transaction fails. */
export async function takeChanges(tx: Transaction) {
  const note = await tx.first<{ ids: number[] }>(
    `DELETE FROM catalogue_changes WHERE id = (SELECT id FROM catalogue_changes ORDER BY id LIMIT 1 FOR UPDATE)
     RETURNING colourway_ids AS ids`,
  )
  return note?.ids
}
