import { REACH, WINDOWS } from "../model/optics"
import { QUIET_MODULES } from "../model/samples"
import type { View } from "../model/view"
import {
  DIGIT_MODULES,
  HALF_SLOTS,
  NO_PARITIES,
  patternOf,
  POSSIBLE_PARITIES,
  SLOTS,
  slotStart,
  spellEan,
  SYMBOLS,
  withParity,
} from "../symbology"

/**
 * The squared error of every sequence of symbols in one view. A node is a symbol in a slot. Blur mixes it with three
 * modules of each neighbour, the nearest of which never changes, so a neighbour matters only by two bits: its rim.
 */
export type Trellis = {
  /** By node and the left neighbour's rim, the error of a symbol's first two modules. */
  entering: Float32Array
  /** By node and the right neighbour's rim, the error of its other five. */
  leaving: Float32Array
  /** By node, the least error from its third module to the end of the code. */
  remaining: Float32Array
}

const RIMS = 4
const NODES = SLOTS * SYMBOLS
const BEFORE_FIRST_NODE = -1
const PATTERNS = Uint8Array.from({ length: NODES }, (_, node) => patternOf(Math.floor(node / SYMBOLS), node % SYMBOLS))
const LEFT_RIMS = PATTERNS.map((pattern) => (pattern >> 4) % RIMS)
const RIGHT_RIMS = PATTERNS.map((pattern) => (pattern >> 1) % RIMS)
const MAX_VISITS = 300

const LEFT_HALF = describeHalf(0, 0b10)
const RIGHT_HALF = describeHalf(HALF_SLOTS, 0b01)

/** Many symbols share a window at a module. Each such pair gets one key, so that its error is computed once. */
function describeHalf(slot: number, guardRim: number) {
  const keys: number[] = []
  for (let symbol = 0; symbol < SYMBOLS; symbol++) {
    const pattern = patternOf(slot, symbol)
    const lastBit = pattern & 1
    for (let rim = 0; rim < RIMS; rim++) {
      const before = (rim << 1) | lastBit
      const after = ((1 - lastBit) << 2) | rim
      const modules = (((before << DIGIT_MODULES) | pattern) << REACH) | after
      for (let module = 0; module < DIGIT_MODULES; module++) {
        keys.push(module * WINDOWS + ((modules >> (DIGIT_MODULES - 1 - module)) % WINDOWS))
      }
    }
  }
  return { keys: Uint16Array.from(keys), distinctKeys: [...new Set(keys)], guardRim }
}

/** Viterbi's algorithm, from the last slot to the first. */
export function buildTrellis({ observed, optics: { darkness } }: View): Trellis {
  const entering = new Float32Array(NODES * RIMS)
  const leaving = new Float32Array(NODES * RIMS)
  const remaining = new Float32Array(NODES)
  const errors = new Float32Array(DIGIT_MODULES * WINDOWS)
  // The least error beyond a border between two slots, by the rims on its two sides.
  let ahead = new Float32Array(RIMS * RIMS)
  for (let slot = SLOTS - 1; slot >= 0; slot--) {
    const { keys, distinctKeys, guardRim } = slot < HALF_SLOTS ? LEFT_HALF : RIGHT_HALF
    const firstSample = 2 * (QUIET_MODULES + slotStart(slot))
    for (const key of distinctKeys) {
      const window = key % WINDOWS
      const sample = firstSample + (2 * (key - window)) / WINDOWS
      const first = observed[sample]! - darkness[2 * window]!
      const second = observed[sample + 1]! - darkness[2 * window + 1]!
      errors[key] = first * first + second * second
    }

    const followsGuard = slot % HALF_SLOTS === 0
    const precedesGuard = slot % HALF_SLOTS === HALF_SLOTS - 1
    const here = new Float32Array(RIMS * RIMS).fill(Infinity)
    for (let symbol = 0, node = slot * SYMBOLS; symbol < SYMBOLS; symbol++, node++) {
      const own = symbol * RIMS * DIGIT_MODULES
      const core = errors[keys[own + 2]!]! + errors[keys[own + 3]!]! + errors[keys[own + 4]!]!
      let least = Infinity
      for (let rim = 0, border = RIGHT_RIMS[node]! * RIMS; rim < RIMS; rim++, border++) {
        const at = own + (precedesGuard ? guardRim : rim) * DIGIT_MODULES
        const error = core + errors[keys[at + 5]!]! + errors[keys[at + 6]!]!
        leaving[node * RIMS + rim] = error
        if (error + ahead[border]! < least) least = error + ahead[border]!
      }
      remaining[node] = least
      for (let rim = 0, border = LEFT_RIMS[node]!; rim < RIMS; rim++, border += RIMS) {
        const at = own + (followsGuard ? guardRim : rim) * DIGIT_MODULES
        const error = errors[keys[at]!]! + errors[keys[at + 1]!]!
        entering[node * RIMS + rim] = error
        if (error + least < here[border]!) here[border] = error + least
      }
    }
    ahead = here
  }
  return { entering, leaving, remaining }
}

const stepError = ({ entering, leaving }: Trellis, from: number, to: number) =>
  from === BEFORE_FIRST_NODE
    ? entering[to * RIMS]!
    : leaving[from * RIMS + LEFT_RIMS[to]!]! + entering[to * RIMS + RIGHT_RIMS[from]!]!

/** The sequence with the least error, with no regard to parities or check digit. */
export function bestSymbols(trellis: Trellis): number[] {
  const symbols: number[] = []
  for (let slot = 0, from = BEFORE_FIRST_NODE; slot < SLOTS; slot++) {
    let best = slot * SYMBOLS
    for (let node = best, least = Infinity; node < (slot + 1) * SYMBOLS; node++) {
      const error = stepError(trellis, from, node) + trellis.remaining[node]!
      if (error >= least) continue
      best = node
      least = error
    }
    symbols.push(best % SYMBOLS)
    from = best
  }
  return symbols
}

type ValidCode = { ean: string; symbols: number[]; error: number }

/** The valid codes with the least error, up to a count and an error, by branch and bound. */
export function bestValidCodes(trellis: Trellis, count: number, maxError: number): ValidCode[] {
  const found: ValidCode[] = []
  const bound = () => found[count - 1]?.error ?? maxError
  let visits = 0

  function extend(symbols: number[], from: number, errorSoFar: number, parities: number) {
    if (symbols.length === SLOTS) {
      const ean = spellEan(symbols)
      if (ean) found.push({ ean, symbols, error: errorSoFar + trellis.remaining[from]! })
      found.sort((a, b) => a.error - b.error)
      return
    }
    if (visits++ > MAX_VISITS) return
    const options = []
    for (let symbol = 0, node = symbols.length * SYMBOLS; symbol < SYMBOLS; symbol++, node++) {
      if (!POSSIBLE_PARITIES[withParity(parities, symbol)]) continue
      const error = errorSoFar + stepError(trellis, from, node)
      const atBest = error + trellis.remaining[node]!
      if (atBest < bound()) options.push({ symbol, node, error, atBest })
    }
    for (const { symbol, node, error, atBest } of options.sort((a, b) => a.atBest - b.atBest)) {
      if (atBest < bound()) extend([...symbols, symbol], node, error, withParity(parities, symbol))
    }
  }

  extend([], BEFORE_FIRST_NODE, 0, NO_PARITIES)
  return found.slice(0, count)
}
