import { foldedWords, withoutUmlautE } from "@zwirn/contract/fold"
import anyAscii from "any-ascii"

/** The words of a name in one spelling, so that "Mueller" finds Müller and "Lukasiewicz" finds Łukasiewicz. */
export const nameWords = (name: string) => [...new Set(foldedWords(anyAscii(name)).map(withoutUmlautE))]

/** Reads what an agent has typed or scanned. Gives a condition on the orders `o`, and its value for $1. */
export function readLookup(typed: string): [condition: string, value: unknown] {
  if (typed.includes("@")) return ["o.user_id = (SELECT id FROM users WHERE email = $1)", typed.toLowerCase()]

  const code = foldedWords(typed).join("-")
  const [, order] = /^(?:z-?)?(\d{6,9})$/.exec(code) ?? /(?:^|-)r-?(\d{6,9})-\d+$/.exec(code) ?? []
  if (order) return ["o.number = $1", `Z-${order}`]

  const [, series, year, serial] = /^(r[ek])-?(\d{4})-?(\d{6,})$/.exec(code) ?? []
  if (series) {
    return [
      "o.id = (SELECT order_id FROM finance_documents WHERE number = $1)",
      `${series.toUpperCase()}-${year}-${serial}`,
    ]
  }
  if (/^[\d-]+$/.test(code)) {
    return ["o.id = (SELECT order_id FROM returns WHERE parcel_number = $1)", code.replaceAll("-", "")]
  }
  const words = nameWords(typed)
  return ["o.name_words @> $1", words.length > 0 ? words : null]
}
