import type { Remark } from "@zwirn/contract/imports/report"
import { stringify } from "csv-stringify/sync"
import { SPOILED_AS_NUMBER } from "#modules/feeds/cells"
import type { OpenFeed } from "#modules/feeds/runImport"
import { removeFile, savePart, type StoredFile } from "./storedFiles"

// No importer knows these headers, so the corrected file can be imported as it is.
const HEADERS = {
  de: ["Abgelehnte Zeile", "Fehler in Spalte", "Grund der Ablehnung"],
  en: ["Refused row", "Faulty column", "Cause of refusal"],
}
const SEPARATORS = { de: ";", en: "," }
const PART_ROWS = 500

const UNGUARDED = new RegExp(`^(?=${SPOILED_AS_NUMBER})`)
const asText = (cell: string) => cell.replace(UNGUARDED, "'")

/** Keeps the refused rows as a CSV file: the row's number, the faulty column and the cause, then its cells. */
export async function keepRefusedRows(importId: string, { tx, table, language }: OpenFeed, refused: Remark[]) {
  const file: StoredFile = { importId, file: "refused" }
  await removeFile(tx, file)
  if (refused.length === 0) return

  let parts = 0
  const write = (rows: (string | number)[][]) => {
    const dialect = { delimiter: SEPARATORS[language], escape_formulas: true, quoted_match: /[,;\t\r]/ }
    const csv = stringify(rows, { ...dialect, bom: parts === 0 })
    return savePart(tx, file, parts++, Buffer.from(csv))
  }

  const unwritten = new Map(refused.map((remark) => [remark.row, remark]))
  const rows: (string | number)[][] = [[...HEADERS[language], ...table.headers]]
  for await (const lines of table.lines()) {
    if (rows.length >= PART_ROWS) await write(rows.splice(0))
    for (const { row, cells } of lines) {
      const remark = unwritten.get(row)
      if (remark) rows.push([row, remark.column, remark.cause, ...cells.map(asText)])
      unwritten.delete(row)
    }
    if (unwritten.size === 0) break
  }
  await write(rows)
}
