import { type Optics, REACH, WINDOWS } from "../model/optics"
import { DIGIT_MODULES, HALF_SLOTS, patternOf, slotStart, SYMBOLS } from "../symbology"

/** The patterns that a guard or a digit can show, and the module that always follows it. */
type Alphabet = { modules: number; patterns: readonly number[]; nextBit: number }

/**
 * A guard or a digit. Its templates lie one module to the left of it, because the look of its last module depends
 * too much on what follows. `centre` is their middle, in modules.
 */
export type Part = { alphabet: Alphabet; centre: number; isDigit: boolean }

/** Tracking counts darkness in whole numbers up to this, which an interpreter needn't allocate as it may fractions. */
export const FULL_DARKNESS = 512

export type Template = {
  symbol: number
  /** The last four modules, which shape the next part's templates. */
  tail: number
  darkness: Int16Array
  /** The change of darkness per module, which says how a small shift would look. */
  slopes: Int16Array
  slopeSum: number
  slopeSquares: number
}

const TAILS = 1 << (REACH + 1)

const partAt = (start: number, alphabet: Alphabet): Part => ({
  alphabet,
  centre: start - 1 + alphabet.modules / 2,
  isDigit: alphabet.patterns.length > 1,
})

function digitsFrom(firstSlot: number, nextBit: number): Part[] {
  const patterns = Array.from({ length: SYMBOLS }, (_, symbol) => patternOf(firstSlot, symbol))
  const alphabet = { modules: DIGIT_MODULES, patterns, nextBit }
  return Array.from({ length: HALF_SLOTS }, (_, slot) => partAt(slotStart(firstSlot + slot), alphabet))
}

export const END_GUARD = partAt(92, { modules: 7, patterns: [0b1010000], nextBit: 0 })
export const PARTS = [
  partAt(-2, { modules: 5, patterns: [0b00101], nextBit: 0 }),
  ...digitsFrom(0, 0),
  partAt(45, { modules: 5, patterns: [0b01010], nextBit: 1 }),
  ...digitsFrom(HALF_SLOTS, 1),
  END_GUARD,
]

const drawn = new WeakMap<Optics, Map<Alphabet, Template[][]>>()

/** How each of a part's patterns looks through these optics, after this tail. */
export function templatesOf(optics: Optics, { alphabet }: Part, tail: number): Template[] {
  const byAlphabet = drawn.get(optics) ?? new Map<Alphabet, Template[][]>()
  const byTail = byAlphabet.get(alphabet) ?? []
  drawn.set(optics, byAlphabet.set(alphabet, byTail))
  return (byTail[tail] ??= drawTemplates(optics.darkness, alphabet, tail))
}

function drawTemplates(table: Float32Array, { modules, patterns, nextBit }: Alphabet, tail: number): Template[] {
  const last = 2 * modules - 1
  return patterns.map((pattern, symbol) => {
    const bits = (((tail << modules) | pattern) << 2) | (nextBit << 1)
    const darkness = new Int16Array(last + 1)
    for (let i = 0; i <= last; i++) {
      const entry = 2 * ((bits >> ((last - i) >> 1)) % WINDOWS) + (i & 1)
      // The last module's window ends in a bit that isn't known yet.
      darkness[i] = FULL_DARKNESS * (i < last - 1 ? table[entry]! : (table[entry]! + table[entry + 2]!) / 2)
    }
    const slopes = new Int16Array(last + 1)
    let slopeSum = 0
    let slopeSquares = 0
    for (let i = 0; i <= last; i++) {
      const before = i > 0 ? i - 1 : i
      const after = i < last ? i + 1 : i
      const slope = (2 * (darkness[after]! - darkness[before]!)) / (after - before)
      slopes[i] = slope
      slopeSum += slope
      slopeSquares += slope * slope
    }
    return { symbol, tail: pattern % TAILS, darkness, slopes, slopeSum, slopeSquares }
  })
}
