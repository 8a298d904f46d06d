import { z } from "zod"
import { count } from "../fields"

const remark = z.object({
  /** As a spreadsheet numbers it. */
  row: count,
  /** The header as the file has it. */
  column: z.string(),
  cause: z.string(),
  code: z.string(),
})
export type Remark = z.infer<typeof remark>

/** One value that the file changes. */
const difference = z.object({
  row: count,
  /** What it belongs to: an EAN, a product's name, a store's code. */
  item: z.string(),
  field: z.string(),
  before: z.string().nullable(),
  after: z.string().nullable(),
})
export type Difference = z.infer<typeof difference>

const tally = z.object({
  added: count,
  changed: count,
  /** Taken off sale, or set to no stock, because a full feed doesn't name them. */
  removed: count,
})

export const tallied = ["products", "colourways", "variants", "brands", "stores", "stock", "cards"] as const

/** A column of the file, with the field that it was understood as. */
const column = z.object({ header: z.string(), field: z.string().nullable() })

export const sampledColumn = column.extend({ sample: z.string() })
export type SampledColumn = z.infer<typeof sampledColumn>

/** What a file changes, or in a dry run would change. */
export const importReport = z.object({
  /** Variants, stores, stock entries or cards. */
  accepted: count,
  refused: z.array(remark),
  refusedCount: count,
  /** About rows that went in: the first of each kind. */
  warnings: z.array(remark),
  /** By code. */
  warningCounts: z.record(z.string(), count),
  dryRun: z.boolean(),
  changes: z.partialRecord(z.enum(tallied), tally),
  /** The first of the changed values. */
  differences: z.array(difference),
  sheet: z.string().nullable(),
  columns: z.array(column),
})
export type ImportReport = z.infer<typeof importReport>

export const progress = z.object({
  step: z.enum(["waiting", "reading", "comparing", "pictures", "saving"]),
  /** Rows or pictures so far. */
  done: count.optional(),
})
export type Progress = z.infer<typeof progress>
