import { pipeline } from "node:stream/promises"
import { from as copyFrom } from "pg-copy-streams"
import type { Queryable, Transaction } from "#platform/database/database"
import { cutOff } from "./causes"
import { CopyText, type Value } from "./copyText"
import { cutOffFullFeed } from "./fileFaults"
import { Row } from "./row"
import type { Feed } from "./runImport"

export type Staged<Column extends string> = Partial<Record<Column, Value>>

interface RowReaders<Field extends string, Column extends string> {
  /** Makes a row's values, or throws a `RowFault`. */
  read: (row: Row<Field>) => Staged<Column>
  /** Gives what a refused row names, so that a full feed doesn't take that for left out. */
  readRefused: (row: Row<Field>) => Staged<Column>
}

/**
 * Streams the file into the table `staged`, which has a column `row` and those of `types`. Parallel workers can't read
 * a temporary table; an unlogged one is the caller's to drop.
 */
export async function stage<Field extends string, Column extends string>(
  { tx, table, remarks, full, onProgress }: Feed<Field>,
  types: Record<Column, string>,
  { read, readRefused }: RowReaders<Field, NoInfer<Column>>,
  kind: "TEMPORARY" | "UNLOGGED" = "TEMPORARY",
) {
  const columns = Object.keys(types) as Column[]
  const definitions = columns.map((column) => `${column} ${types[column].replace(/^text(\[\])?/, '$& COLLATE "C"')}`)
  const end = kind === "TEMPORARY" ? "ON COMMIT DROP" : ""
  await tx.run(`CREATE ${kind} TABLE staged (row integer, ${definitions.join(", ")}) ${end}`)

  async function* copyLines() {
    const text = new CopyText()
    let done = 0
    for await (const batch of table.lines()) {
      for (const line of batch) {
        const misfit = table.misfit(line)
        if (misfit === cutOff && full) throw cutOffFullFeed(line.row)
        if (misfit) remarks.refuse(line.row, undefined, misfit)
        const row = new Row(line, table.placement, remarks)
        const values = misfit ? undefined : row.attempt(() => read(row))
        text.addRow(line.row, columns, values ?? readRefused(row))
      }
      onProgress({ step: "reading", done: (done += batch.length) })
      if (text.isWorthSending) yield text.take()
    }
    yield text.take()
  }
  await pipeline(copyLines, tx.client.query(copyFrom("COPY staged FROM STDIN")))
  onProgress({ step: "comparing" })
  await tx.run("ANALYZE staged")
}

/** Keeps a query's rows until the import ends, and gives their number. */
export async function keep(tx: Queryable, name: string, query: string, values?: unknown[]) {
  const count = await tx.run(`CREATE TEMP TABLE ${name} ON COMMIT DROP AS ${query}`, values)
  await tx.run(`ANALYZE ${name}`)
  return count
}

export const countRows = async (tx: Queryable, source: string, values?: unknown[]) =>
  (await tx.one<{ count: number }>(`SELECT count(*) FROM ${source}`, values)).count

/** A query's rows, a few at a time. Between batches, the transaction is free for other statements. */
export async function* inBatches<Result extends object>(tx: Transaction, query: string, size: number) {
  await tx.run(`DECLARE batches NO SCROLL CURSOR FOR ${query}`)
  const next = () => tx.all<Result>(`FETCH ${size} FROM batches`)
  for (let batch = await next(); batch.length > 0; batch = await next()) yield batch
  await tx.run("CLOSE batches")
}

/**
 * Temporary tables have no indexes, so where the planner wrongly expects one row, a nested loop over a large one takes
 * minutes.
 */
export const allowNestedLoops = (tx: Queryable, allowed: boolean) => tx.run(`SET LOCAL enable_nestloop = ${allowed}`)

export async function withNestedLoops<Result>(tx: Queryable, allowed: boolean, work: () => Promise<Result>) {
  const { before } = await tx.one<{ before: boolean }>("SELECT current_setting('enable_nestloop')::boolean AS before")
  await allowNestedLoops(tx, allowed)
  const result = await work()
  await allowNestedLoops(tx, before)
  return result
}
