import type { Difference } from "@zwirn/contract/imports/report"
import type { Queryable } from "#platform/database/database"
import { LISTED_DIFFERENCES } from "./limits"

/** As many of a table's rows as a report lists differences of. */
export const firstRows = (table: string) => `(SELECT * FROM ${table} ORDER BY row LIMIT ${LISTED_DIFFERENCES})`

/**
 * The new values of a table's columns, as SQL expressions. The dry run and the update are both made from them, so they
 * can't disagree. `alias` stands for the table.
 */
export function assignments(alias: string, values: Record<string, string>) {
  const each = (write: (column: string, value: string) => string) =>
    Object.entries(values)
      .map(([column, value]) => write(column, value))
      .join(", ")

  return {
    set: each((column, value) => `${column} = ${value}`),
    differ: `(${each((column) => `${alias}.${column}`)}) IS DISTINCT FROM (${each((_, value) => value)})`,

    /** `source` joins the table to rows that differ, which have a column `row`. `item` names one. */
    list: (tx: Queryable, source: string, item: string) =>
      tx.all<Difference>(
        `SELECT row, item, field, left(before, 200) AS before, left(after, 200) AS after
         FROM (SELECT row, ${item} AS item, ARRAY[${each((column) => `${alias}.${column}::text`)}] AS befores,
                      ARRAY[${each((_, value) => `(${value})::text`)}] AS afters
               FROM ${source} ORDER BY row LIMIT ${LISTED_DIFFERENCES}) AS changed,
              unnest(ARRAY[${each((column) => `'${column}'`)}], befores, afters) AS value (field, before, after)
         WHERE before IS DISTINCT FROM after`,
      ),
  }
}
