import { eanCheckDigit, readEan } from "@zwirn/contract/ean"
import { parseMoney } from "@zwirn/contract/money"
import { LRUCache } from "lru-cache"
import * as causes from "./causes"
import { looseSpelling } from "./columns"
import { RowFault, type CellReader } from "./row"

/** A cell that is kept must be copied, or it keeps its whole piece of the file in memory. */
export const detached = structuredClone

/** For cells whose values recur, such as sizes and prices. */
export function remembering<Value>(reader: CellReader<Value>): CellReader<Value> {
  const recent = new LRUCache<string, [Value]>({
    max: 5000,
    maxSize: 1_000_000,
    sizeCalculation: (_, cell) => cell.length + 1,
  })
  return (cell) => {
    let known = recent.get(cell)
    if (!known) {
      const copy = detached(cell)
      recent.set(copy, (known = [reader(copy)]))
    }
    return known[0]
  }
}

/** A spreadsheet would drop the zeros of 00710, round an EAN, and take the size 10/12 for a date. */
export const SPOILED_AS_NUMBER = String.raw`(?:0\d+|\d{12,}|\d+[/-]\d+|[\d.,]+E\+?\d+)$`

// Our own files put an apostrophe before such a number, and before what a spreadsheet would take for a formula.
const GUARD = new RegExp(`^'(?=[-=+@＝＋－＠]|${SPOILED_AS_NUMBER})`)
const INVISIBLE = /[^\P{Cc}\t\n\v\r]|[\u200b\ufeff]/gu

function withinLength(value: string, maxLength: number) {
  if (value.length > maxLength) throw new RowFault(causes.tooLong(maxLength))
  return value || undefined
}

const visible = (cell: string) => cell.replace(GUARD, "").replace(INVISIBLE, "").normalize("NFC").trim()

const FORMULA_ERROR = /^#(?:(?:REF|BEZUG|VALUE|WERT|DIV\/0|NUM|ZAHL|NULL|SPILL|ÜBERLAUF|ERROR)!|NAME\?)$/

function unlessFormulaError(cell: string) {
  if (FORMULA_ERROR.test(cell)) throw new RowFault(causes.formulaError(cell))
  return cell
}

/** Text that keeps its line breaks. */
export const paragraphs = (maxLength: number) => (cell: string) =>
  withinLength(visible(unlessFormulaError(cell)).replace(/\r\n?|\v/g, "\n"), maxLength)

function oneLine(cell: string, maxLength: number) {
  if (cell.includes("\n") && /([,;\t|]).*\1/s.test(cell)) throw new RowFault(causes.swallowedRows)
  return withinLength(visible(cell).replace(/\s+/g, " "), maxLength)
}

export const line = (maxLength: number) => (cell: string) => oneLine(unlessFormulaError(cell), maxLength)

// Both keep a spreadsheet from taking a code for a number: '00710 and ="00710".
export const unguarded = (cell: string) => cell.replace(/^'|^="(.*)"$/, "$1")
const SCIENTIFIC = /^\d(?:[.,](\d+)E\+?|E\+)(\d{1,3})$/i
const MAX_CODE_LENGTH = 255

/** A number or name by which something is found again. It is text, so its zeros stay. */
export function code(cell: string) {
  const text = unguarded(cell)
  const [isScientific, decimals = "", exponent] = SCIENTIFIC.exec(text) ?? []
  if (!isScientific) return oneLine(text, MAX_CODE_LENGTH)
  if (decimals.length !== Number(exponent)) throw new RowFault(causes.ruinedNumber(cell))
  return text.charAt(0) + decimals
}

/** A code that is stored, and not only looked up. */
export const storedCode = (cell: string) => code(unlessFormulaError(cell))

/** The EAN-13, or nothing for a number that was never meant as one. */
export function gtin(cell: string) {
  if (/^[1-9]\d{12}$/.test(cell) && eanCheckDigit(cell) === Number(cell[12])) return cell
  const digits = /^\d+$/.test(cell) ? cell : (code(cell) ?? "").replace(/[.,]0{1,2}$/, "").replace(/[.,'\s-]/g, "")
  if (/^0*$/.test(digits)) return undefined
  // A spreadsheet takes the leading zero off a UPC.
  if (digits.length === 11) return readEan(`0${digits}`).ean

  const { ean, fault } = readEan(digits)
  if (fault !== "check_digit") return ean
  throw new RowFault(digits.endsWith("000000") ? causes.ruinedNumber(cell) : causes.wrongCheckDigit(digits))
}

export const money = remembering((cell) => {
  const { cents, fault } = parseMoney(unguarded(cell))
  if (fault) throw new RowFault(causes.moneyCauses[fault](cell))
  return cents
})

/** Reads one of a few values, each with its spellings between commas. */
export function oneOf<const Value>(choices: [Value, string][]) {
  const values = new Map(
    choices.flatMap(([value, spellings]) => spellings.split(",").map((one) => [looseSpelling(one), value] as const)),
  )
  return remembering((cell) => values.get(looseSpelling(cell)))
}

export const yesOrNo = oneOf([
  [true, "true, wahr, yes, ja, y, j, x, 1, active, aktiv, enabled, published, publish, online"],
  [false, "false, falsch, no, nein, n, 0, inactive, inaktiv, disabled, unpublished, unlisted, private, offline"],
  [false, "draft, entwurf, archived, archiviert"],
])

export const availability = oneOf([
  ["in_stock", "in stock, available, auf Lager, verfügbar, lieferbar, sofort lieferbar, vorrätig, yes, ja, true, 1"],
  ["few", "limited availability, begrenzte Verfügbarkeit, eingeschränkt verfügbar, wenige"],
  ["none", "out of stock, sold out, unavailable, discontinued, nicht auf Lager, nicht verfügbar, nicht lieferbar"],
  ["none", "nicht vorrätig, ausverkauft, vergriffen, no, nein, false, 0"],
  ["none", "preorder, backorder, on display to order, vorbestellt, Vorbestellung, Lieferrückstand"],
])
