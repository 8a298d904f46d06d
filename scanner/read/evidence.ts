import { positionOf, SAMPLES } from "../model/samples"
import { doubt, type Fit, refit, sharpness } from "../model/view"
import { clamp, variance } from "../numbers"
import { CODE_MODULES, DIGIT_MODULES, spellEan } from "../symbology"
import { bestSymbols, bestValidCodes, buildTrellis } from "./trellis"

/** A code, how strongly one profile speaks for it, and where on that profile it lies. */
export type Evidence = { ean: string; weight: number; start: number; end: number }

const MAX_MISFIT = 0.12
/** Gives away a covered digit. */
const MAX_DIGIT_MISFIT = 0.45
/** Between these doubts about its worst stretch, a fit goes from counting in full to counting for nothing. */
const LOCAL_DOUBT = { trusted: 0.35, worthless: 0.7 }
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
  const trust = trustIn(fit)
  if (trust === 0 || !isPlausible(fit)) return null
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
  const weight = (margin - minMargin) * trust
  const { positions } = fit
  return weight > 0 ? { ean, weight, start: positionOf(positions, 0), end: positionOf(positions, CODE_MODULES) } : null
}

const polish = (fit: Fit, symbols: readonly number[]) => refit(refit(fit, symbols), symbols)

const isPlausible = ({ misfit, misfits, optics }: Fit) =>
  misfit <= MAX_MISFIT &&
  worstMisfit(misfits, DIGIT_MODULES) <= MAX_DIGIT_MISFIT &&
  optics.taps.reduce((sum, tap) => sum + Math.max(0, -tap), 0) <= MAX_NEGATIVE_TAPS

/**
 * A fit can slip off the bars for a few digits and settle on wrong ones there. Its rivals start from the same slip,
 * other bands repeat it, and the right digits hide it in the mean. But it takes two wrong digits to pass the check
 * digit, and those match hardly better than chance.
 */
function trustIn(fit: Fit): number {
  const localDoubt = doubt({ ...fit, misfit: worstMisfit(fit.misfits, 2 * DIGIT_MODULES) })
  return clamp((LOCAL_DOUBT.worthless - localDoubt) / (LOCAL_DOUBT.worthless - LOCAL_DOUBT.trusted), 0, 1)
}

/** The highest mean over any stretch of this many modules. */
function worstMisfit(misfits: Float32Array, modules: number): number {
  const width = 2 * modules
  let worst = 0
  for (let i = 0, sum = 0; i < SAMPLES; i++) {
    sum += misfits[i]! - (i < width ? 0 : misfits[i - width]!)
    if (sum > worst) worst = sum
  }
  return worst / width
}
