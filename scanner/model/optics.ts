import { clamp } from "../numbers"
import { DIGIT_MODULES, GUARD_BARS, patternOf, slotStart } from "../symbology"
import { solve } from "./leastSquares"
import { MODULES, QUIET_MODULES, SAMPLES } from "./samples"

/** A sample depends on the seven modules around it. They form its window: seven bits, the leftmost highest. */
export const REACH = 3
const WINDOW_MODULES = 2 * REACH + 1
export const WINDOWS = 1 << WINDOW_MODULES

/** How printer, lens and camera turn modules into darkness, from 0 for paper to 1 for a wide bar. */
export type Optics = {
  /** The blur, of any symmetric shape: each tap is a bar's effect 1/4, 3/4, 5/4 … modules from its middle. */
  taps: Float32Array
  /** By how many modules a bar is wider than it should be. */
  inkSpread: number
  /** How much the camera's tone curve lightens the middle greys. */
  tone: number
  /** The result for a module's two samples, at `2 * window` and `2 * window + 1`. */
  darkness: Float32Array
}

/** For a module's first sample, the tap of each bit and of the edge above each bit. The second sees them mirrored. */
const TAP_OF_BIT = Uint8Array.of(6, 4, 2, 0, 1, 3, 5)
const TAP_OF_EDGE = Uint8Array.of(5, 3, 1, 0, 2, 4)
const EDGES = Uint8Array.from({ length: WINDOWS }, (_, window) => (window ^ (window >> 1)) % (WINDOWS / 2))
const MIRRORED = EDGES.map((_, window) => TAP_OF_BIT.reduce((bits, _tap, bit) => 2 * bits + ((window >> bit) & 1), 0))

const USUAL_INK_SPREAD = 0.05
const MAX_INK_SPREAD = 0.7
const USUAL_TONE = 0.3
const MAX_TONE = 0.8
const POINTS_IN_MODULE = [-0.4, -0.2, 0, 0.2, 0.4]

/** Usual optics with a Gaussian blur, whose standard deviation is given in modules. */
export function gaussianOptics(blur: number): Optics {
  const taps = Float32Array.from({ length: WINDOW_MODULES }, (_, tap) =>
    POINTS_IN_MODULE.reduce((sum, point) => sum + Math.exp(-((((tap + 0.5) / 2 + point) / blur) ** 2) / 2), 0),
  )
  return makeOptics(taps, USUAL_INK_SPREAD, USUAL_TONE)
}

function makeOptics(weights: Float32Array, inkSpread: number, tone: number): Optics {
  const total = weights.reduce((sum, weight) => sum + weight)
  const taps = weights.map((weight) => weight / total)
  const bars = subsetSums(taps, TAP_OF_BIT)
  const edges = subsetSums(taps, TAP_OF_EDGE)
  const darkness = new Float32Array(2 * WINDOWS)
  for (let window = 0; window < WINDOWS; window++) {
    const linear = bars[window]! + (inkSpread / 2) * edges[EDGES[window]!]!
    darkness[2 * window] = darkness[2 * MIRRORED[window]! + 1] = linear + tone * linear * (linear - 1)
  }
  return { taps, inkSpread, tone, darkness }
}

/** For each set of bits, the sum of their taps. */
function subsetSums(taps: Float32Array, tapOfBit: Uint8Array): Float32Array {
  const sums = new Float32Array(1 << tapOfBit.length)
  tapOfBit.forEach((tap, bit) => {
    const weight = taps[tap]!
    const size = 1 << bit
    for (let lower = 0; lower < size; lower++) sums[size + lower] = sums[lower]! + weight
  })
  return sums
}

/** Each sample's entry in `Optics.darkness`, for a code with these symbols. */
export function entriesOf(symbols: readonly number[]): Uint8Array {
  const bars = new Uint8Array(MODULES + REACH)
  for (const bar of GUARD_BARS) bars[QUIET_MODULES + bar] = 1
  symbols.forEach((symbol, slot) => {
    const last = QUIET_MODULES + slotStart(slot) + DIGIT_MODULES - 1
    const pattern = patternOf(slot, symbol)
    for (let bit = 0; bit < DIGIT_MODULES; bit++) bars[last - bit] = (pattern >> bit) & 1
  })
  const entries = new Uint8Array(SAMPLES)
  for (let module = 0, window = 0; module < MODULES; module++) {
    window = (2 * window + bars[module + REACH]!) % WINDOWS
    entries[2 * module] = 2 * window
    entries[2 * module + 1] = 2 * window + 1
  }
  return entries
}

export function predict({ darkness }: Optics, entries: Uint8Array): Float32Array {
  const predicted = new Float32Array(SAMPLES)
  for (let sample = 0; sample < SAMPLES; sample++) predicted[sample] = darkness[entries[sample]!]!
  return predicted
}

/** The unknowns of a refit: the taps, then these. The last is an offset, which the light takes over afterwards. */
const INK_SPREAD = WINDOW_MODULES
const TONE = INK_SPREAD + 1
const UNKNOWNS = TONE + 2
const DAMPING = 0.3
const PULL_TO_USUAL_TONE = 0.1

/** One damped Gauss-Newton step towards the optics that explain the observed darkness best. */
export function refitOptics(
  { taps, inkSpread, tone, darkness }: Optics,
  entries: Uint8Array,
  observed: Float32Array,
): Optics {
  const counts = new Uint8Array(WINDOWS)
  const residuals = new Float32Array(WINDOWS)
  for (let sample = 0; sample < SAMPLES; sample++) {
    const entry = entries[sample]!
    const window = entry & 1 ? MIRRORED[entry >> 1]! : entry >> 1
    counts[window]!++
    residuals[window]! += observed[sample]! - darkness[entry]!
  }

  const edges = subsetSums(taps, TAP_OF_EDGE)
  const matrix = new Float64Array(UNKNOWNS * UNKNOWNS)
  const values = new Float64Array(UNKNOWNS)
  const effects = new Float32Array(UNKNOWNS).fill(1)
  for (let window = 0; window < WINDOWS; window++) {
    if (counts[window] === 0) continue
    for (let bit = 0; bit < WINDOW_MODULES; bit++) effects[TAP_OF_BIT[bit]!] = (window >> bit) & 1
    effects[INK_SPREAD] = edges[EDGES[window]!]! / 2
    effects[TONE] = darkness[2 * window]! * (darkness[2 * window]! - 1)
    for (let row = 0; row < UNKNOWNS; row++) {
      const weighted = effects[row]! * counts[window]!
      if (weighted === 0) continue
      values[row]! += effects[row]! * residuals[window]!
      for (let column = row; column < UNKNOWNS; column++)
        matrix[row * UNKNOWNS + column]! += weighted * effects[column]!
    }
  }
  for (let unknown = 0; unknown < UNKNOWNS; unknown++) matrix[unknown * (UNKNOWNS + 1)]! += DAMPING
  matrix[TONE * (UNKNOWNS + 1)]! += PULL_TO_USUAL_TONE
  values[TONE]! += PULL_TO_USUAL_TONE * (USUAL_TONE - tone)

  const change = solve(matrix, values)
  return makeOptics(
    taps.map((weight, tap) => weight + change[tap]!),
    clamp(inkSpread + change[INK_SPREAD]!, -MAX_INK_SPREAD, MAX_INK_SPREAD),
    clamp(tone + change[TONE]!, -MAX_TONE, MAX_TONE),
  )
}
