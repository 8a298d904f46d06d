import { pipeline } from "node:stream"
import { CsvError, parse, type Options } from "csv-parse"
import { rowTooLong, unclosedQuote } from "./fileFaults"
import { MAX_ROW_BYTES } from "./limits"
import type { Line } from "./sheet"

// More at a time would outlive the young generation of the heap, and take twice as long.
const BATCH_ROWS = 200

export const dialect = (delimiter: string) =>
  ({
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    bom: true,
    ltrim: true,
    // Tab-separated feeds leave an inch mark unquoted, and titles and footers are shorter than the header.
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_BYTES,
  }) satisfies Options

export function occurrences(text: string, mark: string) {
  let count = 0
  for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1)) count++
  return count
}

/** An opening quote without its partner runs on to the next quote in the file, and takes the rows between with it. */
const swallowsRows = (cells: string[], width: number, separator: string) =>
  cells.length !== width && cells.some((cell) => cell.includes("\n") && occurrences(cell, separator) >= width / 2)

async function* parsedRecords(text: AsyncIterable<string>, separator: string, firstRow: number, width: number) {
  // The parser passes on a failure of either stream.
  const parser = pipeline(text, parse(dialect(separator)), () => undefined)
  const next = () => parser.read() as string[] | null
  let row = firstRow
  try {
    for await (const record of parser as AsyncIterable<string[]>) {
      const records: string[][] = []
      for (let cells: string[] | null = record; cells; cells = next(), row++) {
        if (swallowsRows(cells, width, separator)) throw unclosedQuote(row)
        records.push(cells)
      }
      yield records
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw (error.code === "CSV_MAX_RECORD_SIZE" ? rowTooLong : unclosedQuote)(firstRow + parser.info.records)
  }
}

/** The cells of a line, unless it has a quote elsewhere than at both ends of a cell. */
function simpleCells(line: string, separator: string) {
  const cells: string[] = []
  let quote = line.indexOf('"')
  for (let start = 0, end; start <= line.length; start = end + 1) {
    if (quote === start) {
      end = line.indexOf('"', start + 1) + 1
      if (end === 0 || (end < line.length && line[end] !== separator)) return undefined
      cells.push(line.slice(start + 1, end - 1))
      quote = line.indexOf('"', end)
    } else {
      end = line.indexOf(separator, start)
      if (end < 0) end = line.length
      if (quote >= 0 && quote < end) return undefined
      cells.push(line.slice(start, end))
    }
  }
  return cells
}

/**
 * The rows of a text that starts with the line `first`, in batches. Most feeds have only simple lines, which are split
 * in a fifth of the time that parsing takes. The parser takes over from the first batch that has another.
 */
export async function* readRecords(text: AsyncIterableIterator<string>, separator: string, first: Line) {
  let row = first.row
  let rest = ""
  async function* remainder(lines: string[]) {
    yield [...lines, rest].join("\n")
    yield* text
  }

  for await (const piece of text) {
    const lines = (rest + piece).replace(/^\ufeff/, "").split(/\r?\n|\r(?!$)/)
    rest = lines.pop() ?? ""
    for (let start = 0; start < lines.length; start += BATCH_ROWS) {
      const records = lines.slice(start, start + BATCH_ROWS).map((line) => simpleCells(line, separator))
      if (!records.every((cells) => cells !== undefined)) {
        return yield* parsedRecords(remainder(lines.slice(start)), separator, row, first.cells.length)
      }
      row += records.length
      yield records
    }
    if (rest.length > MAX_ROW_BYTES) throw rowTooLong(row)
  }
  if (rest) yield* parsedRecords(remainder([]), separator, row, first.cells.length)
}
