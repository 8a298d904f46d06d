import { positionOf, SAMPLES } from "../model/samples"
import { doubt, type Fit, refit, sharpness } from "../model/view"
import { variance } from "../numbers"
import { CODE_MODULES, DIGIT_MODULES, spellEan } from "../symbology"
import { bestSymbols, bestValidCodes, buildTrellis } from "./trellis"

/** A code, how strongly one profile speaks for it, and where on that profile it lies. */
export type Evidence = { ean: string; weight: number; start: number; end: number }

const MAX_MISFIT = 0.12
const MAX_LOCAL_MISFIT = 0.45
/** A fit that is more doubtful than this counts for less, in proportion. */
const TRUSTED_DOUBT = 0.25
/** A camera's sharpening makes small negative taps. Large ones are a fit forcing itself onto regular stripes. */
const MAX_NEGATIVE_TAPS = 0.3
const RIVALS = 2
/** The margin is the share by which the closest rival's misfit exceeds the code's own. */
const MIN_MARGIN = 0.3
/** The heavier the blur, the likelier that a rival in a slightly different view was overlooked. */
const MIN_MARGIN_PER_BLUR = 0.17
const AMPLE_MARGIN = 1.5
/** A code with more than this many times the error can't come close by a refit. */
const RIVAL_REACH = 4

/**
 * Weighs a fit. Its symbols must be the best match of all, valid or not, so that parities and check digit test the
 * reading and never repair it. They must match everywhere, and clearly better than any other valid code.
 */
export function* weighEvidence(settled: Fit): Generator<void, Evidence | null> {
  const ean = spellEan(settled.symbols)
  if (!ean) return null
  const fit = polish(settled, settled.symbols)
  if (!isPlausible(fit)) return null
  yield
  const trellis = buildTrellis(fit)
  if (spellEan(bestSymbols(trellis)) !== ean) return null

  const error = fit.misfit * variance(fit.observed) * SAMPLES
  let margin = AMPLE_MARGIN
  for (const rival of bestValidCodes(trellis, 1 + RIVALS, RIVAL_REACH * error)) {
    yield
    // The view was bent to suit the winner, so a rival gets to bend it too.
    if (rival.ean !== ean) margin = Math.min(margin, polish(fit, rival.symbols).misfit / fit.misfit - 1)
  }
  const minMargin = Math.max(MIN_MARGIN, MIN_MARGIN_PER_BLUR / sharpness(fit))
  const weight = (margin - minMargin) * Math.min(1, TRUSTED_DOUBT / doubt(fit))
  const { positions } = fit
  return weight > 0 ? { ean, weight, start: positionOf(positions, 0), end: positionOf(positions, CODE_MODULES) } : null
}

const polish = (fit: Fit, symbols: readonly number[]) => refit(refit(fit, symbols), symbols)

const isPlausible = ({ misfit, misfits, optics }: Fit) =>
  misfit <= MAX_MISFIT &&
  worstLocalMisfit(misfits) <= MAX_LOCAL_MISFIT &&
  optics.taps.reduce((sum, tap) => sum + Math.max(0, -tap), 0) <= MAX_NEGATIVE_TAPS

/** The highest mean over the width of a digit, which gives away a covered one. */
function worstLocalMisfit(misfits: Float32Array): number {
  const width = 2 * DIGIT_MODULES
  let worst = 0
  for (let i = 0, sum = 0; i < SAMPLES; i++) {
    sum += misfits[i]! - (i < width ? 0 : misfits[i - width]!)
    if (sum > worst) worst = sum
  }
  return worst / width
}
