import { emptyCell, unknownValue, type Cause } from "./causes"
import type { Placement } from "./columns"
import type { Remarks } from "./remarks"
import type { Line } from "./sheet"

/** Refuses the row that is being read. */
export class RowFault extends Error {
  constructor(
    readonly reason: Cause,
    public field?: string,
  ) {
    super(reason.en)
  }
}

/** What `read` gives, or nothing if it finds a fault. */
export function unlessFaulty<Value>(read: () => Value, onFault?: (fault: RowFault) => void): Value | undefined {
  try {
    return read()
  } catch (error) {
    if (!(error instanceof RowFault)) throw error
    onFault?.(error)
    return undefined
  }
}

/** Turns a cell that is not empty into its value, or throws a `RowFault`. */
export type CellReader<Value> = (cell: string) => Value

// What databases and spreadsheets write for nothing.
const NOTHING = new Set(["", "-", "–", "—", "NULL", "null", "\\N", "N/A", "n/a", "#N/A", "#NV", "NaN", "nan"])
const LONGEST_NOTHING = 4

function content(cell = "") {
  const trimmed = cell.trim()
  return trimmed.length <= LONGEST_NOTHING && NOTHING.has(trimmed) ? "" : trimmed
}

/** A line of a file, read by field. */
export class Row<Field extends string> {
  constructor(
    private readonly line: Line,
    private readonly placement: Placement<Field>,
    private readonly remarks: Remarks<Field>,
    private readonly skipsFaults = false,
  ) {}

  get number() {
    return this.line.row
  }

  hasColumn(field: Field) {
    return this.placement[field] !== undefined
  }

  /** Empty also when the file has no such column. */
  cell(field: Field) {
    const index = this.placement[field]?.[0]
    return index === undefined ? "" : content(this.line.cells[index])
  }

  /** The filled cells of a field that may have several columns. */
  cells(field: Field) {
    return this.placement[field]?.map((index) => content(this.line.cells[index])).filter(Boolean) ?? []
  }

  agreesWith(other: Row<Field>, columns: number[]) {
    return columns.every((index) => this.line.cells[index] === other.line.cells[index])
  }

  read<Value>(field: Field, reader: CellReader<Value>): Value | undefined {
    const cell = this.cell(field)
    return cell === "" ? undefined : this.readCell(field, reader, cell)
  }

  /** For a row that has been refused: a faulty cell counts as empty. */
  readIfSound<Value>(field: Field, reader: CellReader<Value>) {
    return this.soundCells().read(field, reader)
  }

  /** A refused row once more, with each faulty cell counting as empty, and without warnings. */
  soundCells() {
    return new Row(this.line, this.placement, this.remarks, true)
  }

  readAll<Value>(field: Field, reader: CellReader<Value>) {
    return this.cells(field)
      .map((cell) => this.readCell(field, reader, cell))
      .filter((value) => value !== undefined)
  }

  require<Value>(field: Field, reader: CellReader<Value | undefined>): Value {
    const value = this.read(field, reader)
    if (value === undefined) throw new RowFault(emptyCell, field)
    return value
  }

  /** The values that `reader` knows. Any other is worth a warning, but not the row. */
  readKnown<Value>(field: Field, reader: CellReader<Value | undefined>): Value[] {
    return this.cells(field).flatMap((cell) => {
      const value = reader(cell)
      if (value === undefined) this.warn(field, unknownValue(cell))
      return value === undefined ? [] : [value]
    })
  }

  warn(field: Field, cause: Cause) {
    if (!this.skipsFaults) this.remarks.warn(this.number, field, cause)
  }

  /** Gives what `work` makes of the row. If it finds a fault, the row is refused. */
  attempt<Value>(work: () => Value) {
    return unlessFaulty(work, ({ field, reason }) => this.remarks.refuse(this.number, field as Field, reason))
  }

  private readCell<Value>(field: Field, reader: CellReader<Value>, cell: string) {
    try {
      return reader(cell)
    } catch (error) {
      if (!(error instanceof RowFault)) throw error
      if (this.skipsFaults) return undefined
      error.field ??= field
      throw error
    }
  }
}
