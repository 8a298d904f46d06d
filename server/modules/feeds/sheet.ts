export interface Line {
  /** The number that a spreadsheet shows beside it. */
  row: number
  cells: string[]
  /** Set on the last line of a text that doesn't end in a line break. */
  unfinished?: boolean
}

/** One way to read a file as a table: a sheet of a workbook, or a text split at one kind of separator. */
export interface Sheet {
  name: string | null
  separator?: string
  head: Line[]
  /** All lines from one of the head's on, in batches. */
  linesFrom(first: Line): AsyncIterable<Line[]>
}

export const isBlank = (cells: string[]) => cells.every((cell) => cell.trim() === "")
