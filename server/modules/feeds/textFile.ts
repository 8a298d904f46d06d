import { createReadStream } from "node:fs"
import { buffer } from "node:stream/consumers"
import { parse } from "csv-parse/sync"
import { fileTooLarge, notUtf8 } from "./fileFaults"
import { HEAD_ROWS, MAX_ROWS } from "./limits"
import { dialect, occurrences, readRecords } from "./records"
import type { Line, Sheet } from "./sheet"

const SEPARATORS = [",", ";", "\t", "|"]
const HEAD_BYTES = 256 * 1024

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
  return { endsInLineBreak: /[\r\n]/.test(text.slice(-1)) }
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
  const { endsInLineBreak } = await survey(path)
  const headBytes = await buffer(createReadStream(path, { end: HEAD_BYTES }))
  // Plain letters in UTF-16 are valid UTF-8, with a zero beside each.
  if (headBytes.subarray(0, 2).includes(0)) throw notUtf8()

  return SEPARATORS.map((separator) => {
    const starts = [0]
    const head = parse(headBytes, {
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
      separator,
      head,
      linesFrom(first) {
        const text = createReadStream(path, { start: starts[first.row - 1], encoding: "utf8" }).iterator()
        return numbered(readRecords(text, separator, first), first.row, endsInLineBreak)
      },
    }
  })
}
