import { readPart } from "./parts"

const DATE = "d"
// ECMA-376 reserves these numbers for formats that a workbook doesn't spell out.
const BUILT_IN_DATES = ["14", "15", "16", "17", "22"]

const LAST_DAY = 2_958_465
const DAY = 86_400_000
const SIGNIFICANT_DIGITS = 15

/** The day that a workbook counts its dates from. One that began on an older Mac says `date1904`. */
export const epochOf = (date1904?: string) =>
  date1904 === "1" || date1904 === "true" ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30)

/** The number format of each cell style. */
export async function readNumberFormats(path: string, part: string) {
  const codes = new Map<string | undefined, string | undefined>(BUILT_IN_DATES.map((id) => [id, DATE]))
  const formats: string[] = []
  let inCellStyles = false
  await readPart(path, part, {
    open(name, { numFmtId, formatCode }) {
      if (name === "numFmt") codes.set(numFmtId, formatCode)
      else if (name === "cellXfs") inCellStyles = true
      else if (name === "xf" && inCellStyles) formats.push(codes.get(numFmtId) ?? "")
    },
    close(name) {
      if (name === "cellXfs") inCellStyles = false
    },
  })
  return formats
}

/** A number as text, with what its format adds to its meaning: a date, leading zeros, cents or a foreign currency. */
export function numberText(value: number, format: string, epoch: number) {
  const placeholders = format.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, "")
  if (/[dy]/i.test(placeholders) && value >= 0 && value <= LAST_DAY) {
    return new Date(epoch + value * DAY).toISOString().slice(0, 10)
  }

  const exact = (number: number) => Number(number.toPrecision(SIGNIFICANT_DIGITS))
  if (/^0+$/.test(format)) return String(exact(value)).padStart(format.length, "0")

  const shown = /\.00(?!0)/.test(placeholders) ? Math.round(exact(value * 100)) / 100 : exact(value)
  // In [$€-407], the first sign only announces a currency.
  const currency = /[$£¥]|USD|GBP|CHF/.exec(format.replaceAll("[$", "["))?.[0]
  return currency ? `${shown} ${currency}` : String(shown)
}
