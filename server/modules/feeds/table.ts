import { createReadStream } from "node:fs"
import { stat } from "node:fs/promises"
import { text } from "node:stream/consumers"
import type { SampledColumn } from "@zwirn/contract/imports/report"
import { cutOff, sumOfRows, tooManyCells, type Cause } from "./causes"
import { headerReader, placeColumns, type ColumnMap, type Layout, type Placement } from "./columns"
import { emptyFile, fileTooLarge, missingColumns, unreadableFile } from "./fileFaults"
import { MAX_FILE_BYTES, MAX_ROWS } from "./limits"
import { isBlank, type Line, type Sheet } from "./sheet"
import { textSheets } from "./textFile"
import { workbookSheets } from "./workbook/sheets"

export interface Table<Field extends string> {
  /** For a workbook, the sheet that was read. */
  sheet: string | null
  /** For a text, what stands between its cells. */
  separator: string | undefined
  headers: string[]
  placement: Placement<Field>
  /** Those that have a header, each with its field and its first value. */
  columns: SampledColumn[]
  /** The values of a field in the first rows. */
  examples(field: Field): string[]
  /** The lines below the header that hold something, in batches. */
  lines(): AsyncIterable<Line[]>
  /** Why a line's cells can't be taken for what their headers say. */
  misfit(line: Line): Cause | undefined
}

const ZIP_SIGNATURE = "PK\x03\x04"

async function sheetsOf(path: string) {
  const [{ size }, signature] = await Promise.all([
    stat(path),
    text(createReadStream(path, { end: ZIP_SIGNATURE.length - 1 })),
  ]).catch(() => Promise.reject(unreadableFile(path)))
  if (size > MAX_FILE_BYTES) throw fileTooLarge()
  return signature === ZIP_SIGNATURE ? workbookSheets(path) : textSheets(path)
}

/** The line that names the most fields settles sheet, separator and header at once. */
function findHeader(sheets: Sheet[], meaningOf: (header: string) => { field: string } | undefined) {
  const [best] = sheets
    .flatMap((sheet) =>
      sheet.head
        .filter(({ cells }) => !isBlank(cells))
        .map((header) => {
          const fields = new Set(header.cells.flatMap((cell) => meaningOf(cell)?.field ?? [])).size
          return { sheet, header, fields, width: fields === 0 ? header.cells.length : 0 }
        }),
    )
    .sort((a, b) => b.fields - a.fields || b.width - a.width)
  if (!best) throw emptyFile()
  return best
}

function isSum(cells: string[]) {
  const label = cells.find(Boolean) ?? ""
  return (
    /^(?:(?:gesamt|zwischen)?summe|gesamt(?:ergebnis)?|(?:sub|grand )?total):?$/i.test(label) &&
    cells.every((cell) => cell === label || !/\p{L}/u.test(cell.replace("EUR", "")))
  )
}

function misfitsIn(sheet: Sheet, header: Line) {
  const widths = sheet.head.filter(({ row, cells }) => row > header.row && !isBlank(cells)).map((l) => l.cells.length)
  // Some programs end each row, but not the header, with a separator. Others leave out empty cells at the end.
  const narrowest = widths.length > 1 ? Math.min(...widths.slice(0, -1)) : (widths[0] ?? 0)
  const width = header.cells.length

  return ({ cells, unfinished }: Line) => {
    if (isSum(cells)) return sumOfRows
    if (unfinished && cells.length < Math.min(width, narrowest)) return cutOff
    const canSlip = sheet.name === null && cells.length > width
    return canSlip && (cells.length > narrowest || !isBlank(cells.slice(width))) ? tooManyCells : undefined
  }
}

const SAMPLE_LENGTH = 80

const firstValues = ({ head }: Sheet, header: Line, column: number) =>
  head.map(({ row, cells }) => (row > header.row ? (cells[column] ?? "").trim() : "")).filter(Boolean)

function columnsOf(sheet: Sheet, header: Line, placement: Placement<string>) {
  return header.cells
    .map((name, index) => ({
      header: name.trim(),
      field: Object.keys(placement).find((field) => placement[field]?.includes(index)) ?? null,
      sample: firstValues(sheet, header, index)[0]?.slice(0, SAMPLE_LENGTH) ?? "",
    }))
    .filter((column) => column.header !== "")
}

export async function openTable<Field extends string>(
  path: string,
  layout: Layout<Field>,
  map: ColumnMap = {},
  onColumns?: (columns: SampledColumn[]) => Promise<unknown>,
): Promise<Table<Field>> {
  const { sheet, header } = findHeader(await sheetsOf(path), headerReader(layout, map))
  const headers = header.cells.map((cell) => cell.trim())
  // Files that were joined repeat their header.
  const isHeader = (cells: string[]) => headers.every((name, index) => name === cells[index]?.trim())

  const { placement, fault } = placeColumns(layout, map, headers)
  const table = {
    sheet: sheet.name,
    separator: sheet.separator,
    headers,
    placement,
    columns: columnsOf(sheet, header, placement),
    examples: (field: Field) => placement[field]?.flatMap((column) => firstValues(sheet, header, column)) ?? [],
    misfit: misfitsIn(sheet, header),
    async *lines() {
      for await (const batch of sheet.linesFrom(header)) {
        if ((batch.at(-1)?.row ?? 0) > MAX_ROWS) throw fileTooLarge()
        yield batch.filter(({ cells }) => !isBlank(cells) && !isHeader(cells))
      }
    },
  }
  await onColumns?.(table.columns)
  if (fault) throw fault
  requireColumns(table, layout.needs)
  return table
}

/** Refuses the file unless it has one field of each entry. */
export function requireColumns<Field extends string>({ placement, headers }: Table<Field>, needs: Field[][]) {
  const unmet = needs.filter((fields) => !fields.some((field) => placement[field]))
  if (unmet.length > 0) throw missingColumns(unmet, headers.filter(Boolean))
}
