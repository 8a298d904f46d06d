import { createReadStream, type ReadStream } from "node:fs"
import { pipeline } from "node:stream"
import { buffer } from "node:stream/consumers"
import { CsvError, parse, type Options } from "csv-parse"
import { parse as parseAtOnce } from "csv-parse/sync"
import { fileTooLarge, notUtf8, rowTooLong, unclosedQuote } from "./fileFaults"
import { HEAD_ROWS, MAX_ROW_BYTES, MAX_ROWS } from "./limits"
import type { Line, Sheet } from "./sheet"

const SEPARATORS = [",", ";", "\t", "|"]
const HEAD_BYTES = 256 * 1024
// The rows of a larger piece would outlive the young generation of the heap.
const BATCH_BYTES = 16 * 1024

const dialect = (delimiter: string) =>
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

function occurrences(text: string, mark: string) {
  let count = 0
  for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1)) count++
  return count
}

/** A quick pass over the whole file, so that one in another encoding or past the limit is refused before any work. */
async function survey(path: string) {
  const decoder = new TextDecoder("utf-8", { fatal: true })
  const decode = (bytes?: Buffer) => {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined })
    } catch {
      throw notUtf8()
    }
  }

  let rows = 0
  let quotes = 0
  let text = ""
  for await (const bytes of createReadStream(path) as AsyncIterable<Buffer>) {
    text = decode(bytes)
    const parts = text.split('"')
    rows += occurrences(parts.filter((_, index) => (quotes + index) % 2 === 0).join(""), "\n")
    quotes += parts.length - 1
    if (rows > MAX_ROWS) throw fileTooLarge()
  }
  decode()
  return { hasQuotes: quotes > 0, endsInLineBreak: /[\r\n]/.test(text.slice(-1)) }
}

/** An opening quote without its partner runs on to the next quote in the file, and takes the rows between with it. */
const swallowsRows = (cells: string[], width: number, separator: string) =>
  cells.length !== width && cells.some((cell) => cell.includes("\n") && occurrences(cell, separator) >= width / 2)

async function* quotedRecords(input: ReadStream, separator: string, first: Line) {
  // The parser passes on a failure of either stream.
  const parser = pipeline(input, parse(dialect(separator)), () => undefined)
  const next = () => parser.read() as string[] | null
  let row = first.row
  try {
    for await (const record of parser as AsyncIterable<string[]>) {
      const records: string[][] = []
      for (let cells: string[] | null = record; cells; cells = next(), row++) {
        if (swallowsRows(cells, first.cells.length, separator)) throw unclosedQuote(row)
        records.push(cells)
      }
      yield records
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw (error.code === "CSV_MAX_RECORD_SIZE" ? rowTooLong : unclosedQuote)(first.row + parser.info.records)
  }
}

/** On short lines, `split` takes more than twice as long. */
function cellsOf(line: string, separator: string) {
  const cells: string[] = []
  let start = 0
  for (let end; (end = line.indexOf(separator, start)) >= 0; start = end + 1) cells.push(line.slice(start, end))
  cells.push(line.slice(start))
  return cells
}

/** Most stock feeds hold no quote at all, and are split in a fifth of the time that parsing takes. */
async function* plainRecords(input: ReadStream, separator: string, first: Line) {
  let row = first.row
  let rest = ""
  for await (const text of input.setEncoding("utf8") as AsyncIterable<string>) {
    const lines = (rest + text).split(/\r?\n|\r(?!$)/)
    rest = lines.pop() ?? ""
    row += lines.length
    if (rest.length > MAX_ROW_BYTES) throw rowTooLong(row)
    if (lines.length > 0) yield lines.map((line) => cellsOf(line, separator))
  }
  if (rest) yield [cellsOf(rest, separator)]
}

async function* numbered(records: AsyncIterable<string[][]>, firstRow: number, endsInLineBreak: boolean) {
  let row = firstRow
  let held: Line[] = []
  for await (const batch of records) {
    yield held
    held = batch.map((cells) => ({ row: row++, cells }))
  }
  yield held.map((line) => ({ ...line, unfinished: line.row === row - 1 && !endsInLineBreak }))
}

/** The file as it reads with each of the usual separators. */
export async function textSheets(path: string): Promise<Sheet[]> {
  const { hasQuotes, endsInLineBreak } = await survey(path)
  const readRecords = hasQuotes ? quotedRecords : plainRecords
  const headBytes = await buffer(createReadStream(path, { end: HEAD_BYTES }))
  // Plain letters in UTF-16 are valid UTF-8, with a zero beside each.
  if (headBytes.subarray(0, 2).includes(0)) throw notUtf8()

  return SEPARATORS.map((separator) => {
    const starts = [0]
    const head = parseAtOnce(headBytes, {
      ...dialect(separator),
      to: HEAD_ROWS,
      skip_records_with_error: true,
      on_record(cells, { bytes }) {
        starts.push(bytes)
        return cells
      },
    }).map((cells, index) => ({ row: index + 1, cells }))

    return {
      name: null,
      head,
      linesFrom(first) {
        const input = createReadStream(path, { start: starts[first.row - 1], highWaterMark: BATCH_BYTES })
        return numbered(readRecords(input, separator, first), first.row, endsInLineBreak)
      },
    }
  })
}
