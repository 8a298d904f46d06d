import { eanCheckDigit } from "@zwirn/contract/ean"
import { CODE_MODULES, MIRRORED, STRIPES } from "@zwirn/contract/eanBars"

/** The layout of an EAN-13, in modules: the width of its narrowest bar. */
export { CODE_MODULES }
export const DIGIT_MODULES = 7
export const CODE_EDGES = 60

/** Twelve digits are drawn as bars, each in a slot. The first of the thirteen hides in the left slots' parities. */
export const SLOTS = 12
export const HALF_SLOTS = 6
export const slotStart = (slot: number) => (slot < HALF_SLOTS ? 3 : 8) + slot * DIGIT_MODULES
export const GUARD_BARS = [0, 2, 46, 48, 92, 94]

const DIGIT_MASK = (1 << DIGIT_MODULES) - 1

/**
 * A symbol is a digit with its parity: 0 to 9 are odd, 10 to 19 are even. The right half draws the same symbols with
 * bars and spaces swapped. Allowing all twenty in every slot covers a code that is upside down too.
 */
export const SYMBOLS = 20

// In the left half, a digit starts with a space.
const asBits = (widths: string[]) => parseInt(widths.map((width, place) => `${place % 2}`.repeat(+width)).join(""), 2)
const LEFT_PATTERNS = Uint8Array.from([
  ...STRIPES.map((widths) => asBits([...widths])),
  ...STRIPES.map((widths) => asBits([...widths].reverse())),
])

/** A symbol's seven modules as bits, the leftmost highest, with 1 for a bar. */
export const patternOf = (slot: number, symbol: number) => LEFT_PATTERNS[symbol]! ^ (slot < HALF_SLOTS ? 0 : DIGIT_MASK)

/** Parities are kept as bits behind a leading 1, so that a prefix also tells its length. */
export const NO_PARITIES = 1
export const withParity = (parities: number, symbol: number) => 2 * parities + (symbol < 10 ? 0 : 1)

const turnAround = (symbols: readonly number[]) => symbols.map((symbol) => (symbol + 10) % SYMBOLS).reverse()
const paritiesOf = (symbols: readonly number[]) => symbols.reduce(withParity, NO_PARITIES)
const UPRIGHT_ZEROS = MIRRORED.map((left) => [...left.padEnd(SLOTS, "0")].map((isMirrored) => 10 * Number(isMirrored)))
const UPRIGHT_PARITIES = UPRIGHT_ZEROS.map(paritiesOf)

/** 1 for each run of parities with which a code can begin, in either direction. */
export const POSSIBLE_PARITIES = new Uint8Array(2 << SLOTS)
for (const whole of [...UPRIGHT_PARITIES, ...UPRIGHT_ZEROS.map(turnAround).map(paritiesOf)]) {
  for (let prefix = whole; prefix > 0; prefix >>= 1) POSSIBLE_PARITIES[prefix] = 1
}

/** The 13 digits that twelve symbols spell in either direction, if their parities and check digit are valid. */
export const spellEan = (symbols: readonly number[]) =>
  spellUpright((symbols[0] ?? 0) < 10 ? symbols : turnAround(symbols))

function spellUpright(symbols: readonly number[]): string | null {
  const first = UPRIGHT_PARITIES.indexOf(paritiesOf(symbols))
  if (first < 0) return null
  const ean = symbols.reduce((digits, symbol) => digits + String(symbol % 10), String(first))
  return ean.endsWith(String(eanCheckDigit(ean))) ? ean : null
}
