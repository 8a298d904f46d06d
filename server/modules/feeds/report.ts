export interface Remark {
  /** As a spreadsheet numbers it. */
  row: number
  /** The header as the file has it. */
  column: string
  cause: string
  code: string
}

/** One value that the file changes. */
export interface Difference {
  row: number
  /** What it belongs to: an EAN, a product's name, a store's code. */
  item: string
  field: string
  before: string | null
  after: string | null
}

export interface Tally {
  added: number
  changed: number
  /** Taken off sale, or set to no stock, because a full feed doesn't name them. */
  removed: number
}

/** What a file changes, or in a dry run would change. */
export interface Outcome {
  /** Variants, stores or stock entries. */
  accepted: number
  changes: Record<string, Tally>
  /** The first of the changed values. */
  differences: Difference[]
}

export interface ImportReport extends Outcome {
  dryRun: boolean
  refused: Remark[]
  refusedCount: number
  /** About rows that went in: the first of each kind. */
  warnings: Remark[]
  /** By code. */
  warningCounts: Record<string, number>
  sheet: string | null
  /** Each column of the file, with the field that it was understood as. */
  columns: { header: string; field: string | null }[]
}
