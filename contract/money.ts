import { locales, type Language } from "./language"

/** Ten million euros: far above any order, and well inside PostgreSQL's integer. */
export const MAX_CENTS = 1_000_000_000

const euros = (language: Language) => new Intl.NumberFormat(locales[language], { style: "currency", currency: "EUR" })
const formats = { de: euros("de"), en: euros("en") }

export const formatMoney = (cents: number, language: Language) => formats[language].format(cents / 100)

/** An amount for a form's field, which `parseMoney` reads back unchanged. */
export const formatAmount = (cents: number, language: Language) => formatMoney(cents, language).replace(/[€\s]/g, "")

export type MoneyFault = "shape" | "currency" | "ambiguous" | "too_large"
export type MoneyReading = { cents: number; fault?: undefined } | { cents?: undefined; fault: MoneyFault }

const EURO_MARK = /^(?:€|euro?)|(?:€|euro?)$/i
const OTHER_CURRENCY = /^(?:[a-z]{3}|[$£¥])[\d.,']+$|^[\d.,']+(?:[a-z]{3}|[$£¥])$/i
// 1.299 is 1299 euros to a German and 1.30 to a spreadsheet that writes three decimals.
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/
const SPELLINGS = [
  /^(\d+)(?:[.,](?:(\d{1,2})0*|[-–]{1,2})?)?$/,
  /^(\d{1,3}(?:[.']\d{3})+)(?:,(?:(\d{1,2})0*|[-–]{1,2}))?$/,
  /^(\d{1,3}(?:[,']\d{3})+)(?:\.(\d{1,2})0*)?$/,
]

/** Reads an amount as people and spreadsheets write it: `33,61`, `1.299,00 €`, `1299.00 EUR`, `49,-`. */
export function parseMoney(text: string): MoneyReading {
  // Only a space between thousands may vanish inside a number: "12 5" is not 125.
  if (/\d\s+(?!\d{3}(?!\d))\d/.test(text)) return { fault: "shape" }
  const amount = text.replace(/\s/g, "").replace(EURO_MARK, "")
  if (OTHER_CURRENCY.test(amount)) return { fault: "currency" }
  if (AMBIGUOUS.test(amount)) return { fault: "ambiguous" }

  for (const spelling of SPELLINGS) {
    const [, whole, fraction = ""] = spelling.exec(amount) ?? []
    if (whole === undefined) continue
    const cents = Number(whole.replace(/\D/g, "")) * 100 + Number(fraction.padEnd(2, "0"))
    return cents > MAX_CENTS ? { fault: "too_large" } : { cents }
  }
  return { fault: "shape" }
}
