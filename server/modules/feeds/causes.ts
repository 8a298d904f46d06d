import type { Text } from "@zwirn/contract/language"
import type { MoneyFault } from "@zwirn/contract/money"

/** Why a row was refused, or what was odd about one that went in. */
export interface Cause extends Text {
  code: string
}

const SHOWN_LENGTH = 80

export const quoted = (cell: string) =>
  JSON.stringify(cell.length > SHOWN_LENGTH ? `${cell.slice(0, SHOWN_LENGTH)}…` : cell)

export const emptyCell: Cause = {
  code: "empty_cell",
  de: "Hier fehlt ein Wert.",
  en: "A value is missing here.",
}

export const tooManyCells: Cause = {
  code: "too_many_cells",
  de: "Die Zeile hat mehr Zellen als die Kopfzeile. Ein Wert, der das Trennzeichen enthält, braucht Anführungszeichen.",
  en: "The row has more cells than the header. A value that contains the separator needs quotation marks.",
}

export const cutOff: Cause = {
  code: "cut_off",
  de: "Die Datei endet mitten in dieser Zeile. Vermutlich ist sie unvollständig.",
  en: "The file ends in the middle of this row. It was probably cut off.",
}

export const sumOfRows: Cause = {
  code: "sum_of_rows",
  de: "Die Zeile ist eine Summenzeile.",
  en: "The row is a total of other rows.",
}

export const swallowedRows: Cause = {
  code: "swallowed_rows",
  de: 'Die Zelle reicht bis in die nächste Zeile, weil ein Anführungszeichen (") nicht geschlossen wird.',
  en: 'The cell runs on into the next row, because a quotation mark (") is never closed.',
}

export const tooLong = (limit: number): Cause => ({
  code: "too_long",
  de: `Der Text ist länger als ${limit} Zeichen.`,
  en: `The text is longer than ${limit} characters.`,
})

export const ruinedNumber = (cell: string): Cause => ({
  code: "ruined_number",
  de: `Eine Tabellenkalkulation hat die Nummer zu ${quoted(cell)} gerundet; ihre Ziffern sind verloren. Bitte formatieren Sie die Spalte als Text und tragen Sie sie neu ein.`,
  en: `A spreadsheet ruined the number by rounding it to ${quoted(cell)} (scientific notation); its digits are lost. Format the column as text and enter it again.`,
})

export const formulaError = (cell: string): Cause => ({
  code: "formula_error",
  de: `${quoted(cell)} ist die Fehlermeldung einer Formel. Bitte korrigieren Sie die Formel oder tragen Sie den Wert ein.`,
  en: `${quoted(cell)} is the error of a spreadsheet formula. Correct the formula, or enter the value.`,
})

export const wrongCheckDigit = (cell: string): Cause => ({
  code: "wrong_check_digit",
  de: `Die EAN ${quoted(cell)} hat eine falsche Prüfziffer.`,
  en: `The EAN ${quoted(cell)} has a wrong check digit.`,
})

export const moneyCauses: Record<MoneyFault, (cell: string) => Cause> = {
  shape: (cell) => ({
    code: "not_a_price",
    de: `${quoted(cell)} ist kein Preis.`,
    en: `${quoted(cell)} is not a price.`,
  }),
  currency: (cell) => ({
    code: "other_currency",
    de: `${quoted(cell)} nennt eine andere Währung als Euro.`,
    en: `${quoted(cell)} names a currency other than euros.`,
  }),
  ambiguous: (cell) => ({
    code: "ambiguous_price",
    de: `Der Preis ${quoted(cell)} ist mehrdeutig. Bitte schreiben Sie ihn mit zwei Nachkommastellen.`,
    en: `The price ${quoted(cell)} is ambiguous. Write it with two decimals.`,
  }),
  too_large: (cell) => ({
    code: "price_too_large",
    de: `Der Preis ${quoted(cell)} ist zu hoch.`,
    en: `The price ${quoted(cell)} is too large.`,
  }),
}

export const notAQuantity = (cell: string): Cause => ({
  code: "not_a_quantity",
  de: `Die Menge ${quoted(cell)} ist keine Anzahl ganzer Stücke.`,
  en: `The quantity ${quoted(cell)} is not a number of whole pieces.`,
})

export const ambiguousQuantity = (cell: string): Cause => ({
  code: "ambiguous_quantity",
  de: `Die Menge ${quoted(cell)} ist mehrdeutig. Bitte schreiben Sie ganze Stücke ohne Punkt und Komma, etwa 5 oder 5000.`,
  en: `The quantity ${quoted(cell)} is ambiguous. Write whole pieces without a point or comma, such as 5 or 5000.`,
})

export const quantityTooLarge = (cell: string): Cause => ({
  code: "quantity_too_large",
  de: `Die Menge ${quoted(cell)} ist zu groß.`,
  en: `The quantity ${quoted(cell)} is too large.`,
})

export const unknownValue = (cell: string): Cause => ({
  code: "unknown_value",
  de: `Der Wert ${quoted(cell)} ist unbekannt und wurde übergangen.`,
  en: `The value ${quoted(cell)} is not known, and was passed over.`,
})

export const repeatsRow = (row: string): Cause => ({
  code: "repeated_row",
  de: `Die Zeile ist ein Duplikat von Zeile ${row}. Die erste zählt.`,
  en: `The row is a duplicate of row ${row}. The first one counts.`,
})
