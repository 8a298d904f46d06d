import { repeatsRow } from "./causes"
import type { Feed } from "./runImport"

/** Of the rows in `staged` that are not `refused` and have the same value in the column `field`, the first counts. */
export const refuseRepeats = <Field extends string>({ remarks }: Feed<Field>, field: Field) =>
  remarks.refuseAll(
    `UPDATE staged r SET refused = true
     FROM (SELECT ${field}, min(row) AS first FROM staged WHERE NOT refused GROUP BY 1 HAVING count(*) > 1) AS twice
     WHERE NOT refused AND twice.${field} = r.${field} AND row > first
     RETURNING row, '${field}', first`,
    repeatsRow,
  )
