import { ambiguousQuantity, notAQuantity, quantityTooLarge } from "./causes"
import { remembering, unguarded } from "./cells"
import { MAX_QUANTITY } from "./limits"
import { RowFault } from "./row"

const PIECES =
  /^([+\-−–])?\s*(?:([1-9]\d{0,2}(?:([.,'’\s])\d{3})(?:\3\d{3})*)|(\d+))([.,]0+)?(?:\s*(?:st(?:ü?c?k)?|pcs?)\.?)?$/i
const TRAILING_MINUS = /^(.*\d)-$/

// Many tills write five pieces as 5,000 or 5.000, which is five thousand elsewhere.
const DOUBTFUL = /^(\d+)([.,])(\d{3})$/
const THREE_ZEROS = /[.,]000(?![\d.,])/
const DECIMAL_MARKS: Partial<Record<string, string>> = { ";": ",", ",": "." }
const FEWEST_EXAMPLES = 3

/**
 * Reads a number of pieces, of which a negative one is none. `5,000` counts only if the file's `separator` and the
 * column's first cells, the `examples`, agree on what it means.
 */
export function quantityReader(separator: string | undefined, examples: string[]) {
  const hasDecimals = examples.filter((cell) => THREE_ZEROS.test(cell)).length > examples.length / 2
  const decimalMark = examples.length >= FEWEST_EXAMPLES ? DECIMAL_MARKS[separator ?? ""] : undefined

  function ungrouped(grouped: string) {
    const [, whole, mark, last] = DOUBTFUL.exec(grouped) ?? []
    if (mark && hasDecimals) return mark === decimalMark && last === "000" ? whole : undefined
    // Pieces are whole, so 1.200 is 1200 in any language.
    const isClear = last !== "000" || (decimalMark && mark !== decimalMark)
    return isClear ? grouped.replace(/\D/g, "") : undefined
  }

  return remembering((cell) => {
    const [isNumber, sign = "+", grouped = "", , plain, decimals] =
      PIECES.exec(unguarded(cell).replace(TRAILING_MINUS, "-$1")) ?? []
    if (!isNumber) throw new RowFault(notAQuantity(cell))
    if (sign !== "+") return 0
    const digits = plain ?? (decimals ? grouped.replace(/\D/g, "") : ungrouped(grouped))
    if (!digits) throw new RowFault(ambiguousQuantity(cell))
    if (Number(digits) > MAX_QUANTITY) throw new RowFault(quantityTooLarge(cell))
    return Number(digits)
  })
}
