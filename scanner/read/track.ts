import { smooth } from "../model/leastSquares"
import { type Anchor, positionOf, positionsThrough, QUIET_MODULES, resample, SAMPLES } from "../model/samples"
import { type Fit, refit, toDarkness, type View } from "../model/view"
import { clamp, variance } from "../numbers"
import { CODE_MODULES, NO_PARITIES, POSSIBLE_PARITIES, withParity } from "../symbology"
import { advanceDrift, correctDrift, type Drift, matchTemplate, MEAN_DARKNESS, startDrift } from "./drift"
import { END_GUARD, FULL_DARKNESS, type Part, PARTS, templatesOf } from "./templates"

/** One way to read a code up to some guard or digit. */
type Path = { error: number; drift: Drift; tail: number; parities: number; symbol: number | null; before: Path | null }

/** A view, its darkness in steps fine enough to be looked up at any shift, and the variance assumed for a sample. */
type Terrain = { view: View; darkness: Int16Array; noise: number }

const BEAM_WIDTH = 12
const START_SHIFTS = [-0.5, 0.5]
/** More are negative, since a rolled label's ends turn away from the camera. */
const START_STRETCHES = [-0.3, -0.15, 0, 0.15]
const USUAL_START_STRETCH = 0.12
const USUAL_END_SHIFT = 1.6
const TWIN = { shift: 0.3, stretch: 0.05 }
const NOISE_SHARE = 0.075
const MAX_MISFIT = 0.7
/** A path is given up once it has used the error allowed for the parts behind it and for this many more. */
const GRACE_PARTS = 5
/** Or once it trails the best path by this many times the noise. */
const MAX_LAG = 70
const STEPS_PER_MODULE = 8
const MARGIN_MODULES = 6
const POSITION_STIFFNESS = 3
const PARTS_PER_STEP = 5

/**
 * Reads a code from one end to the other with a beam search, in which each path follows the bars' position and light
 * by the digits that it has chosen. That finds its way over curves and shadows of which the view knew nothing.
 */
export function* track(view: View): Generator<void, Fit | null> {
  const spread = variance(view.observed) * FULL_DARKNESS ** 2
  const noise = NOISE_SHARE * spread
  const terrain = { view, darkness: sampleFinely(view), noise }
  let beam = START_SHIFTS.flatMap((shift) =>
    START_STRETCHES.map((stretch): Path => {
      const error = noise * (stretch / USUAL_START_STRETCH) ** 2
      return { error, drift: startDrift(shift, stretch), tail: 0, parities: NO_PARITIES, symbol: null, before: null }
    }),
  )
  for (const [index, part] of PARTS.entries()) {
    if (index % PARTS_PER_STEP === 0) yield
    const share = Math.min(1, (index + GRACE_PARTS) / PARTS.length)
    beam = extendBeam(terrain, beam, part, MAX_MISFIT * spread * SAMPLES * share)
  }
  return beam[0] ? fitPath(view, beam[0]) : null
}

function sampleFinely({ profile, positions, light: { middle, contrast } }: View): Int16Array {
  const places = new Float32Array((CODE_MODULES + 2 * MARGIN_MODULES) * STEPS_PER_MODULE)
  for (let module = -MARGIN_MODULES, step = 0; step < places.length; module++) {
    const start = positionOf(positions, module)
    const stride = (positionOf(positions, module + 1) - start) / STEPS_PER_MODULE
    for (let i = 0; i < STEPS_PER_MODULE; i++) places[step++] = start + (i + 0.5) * stride
  }
  const greys = resample(profile, places)
  const darkness = new Int16Array(places.length)
  const stepsBeforeView = (MARGIN_MODULES - QUIET_MODULES) * STEPS_PER_MODULE
  for (let step = places.length - 1; step >= 0; step--) {
    const sample = clamp(((2 * (step - stepsBeforeView)) / STEPS_PER_MODULE) | 0, 0, SAMPLES - 1)
    darkness[step] = FULL_DARKNESS * (0.5 + (middle[sample]! - greys[step]!) / contrast[sample]!)
  }
  return darkness
}

function extendBeam({ view, darkness, noise }: Terrain, beam: readonly Path[], part: Part, maxError: number): Path[] {
  const extended: Path[] = []
  let limit = maxError
  for (const path of beam) {
    if (path.error >= limit) continue
    const expected = advanceDrift(path.drift, part.centre)
    const seen = lookAt(darkness, expected, part)
    for (const template of templatesOf(view.optics, part, path.tail)) {
      const symbol = part.isDigit ? template.symbol : null
      const parities = symbol === null ? path.parities : withParity(path.parities, symbol)
      if (!POSSIBLE_PARITIES[parities]) continue
      const match = matchTemplate(expected, seen, template, noise, limit - path.error)
      if (!match) continue
      const drift = correctDrift(expected, seen, template, match, noise)
      const error = path.error + match.error + (part === END_GUARD ? noise * (drift.shift / USUAL_END_SHIFT) ** 2 : 0)
      if (error < limit) admit(extended, { error, drift, tail: template.tail, parities, symbol, before: path })
      limit = Math.min(limit, error + MAX_LAG * noise, extended[BEAM_WIDTH - 1]?.error ?? limit)
    }
  }
  return extended
}

/** The darkness where a path expects a part, freed of the path's level and gain. */
function lookAt(darkness: Int16Array, { shift, stretch, level, gain }: Drift, part: Part): Int16Array {
  const count = 2 * part.alphabet.modules
  const seen = new Int16Array(count)
  const last = darkness.length - 1
  const stride = ((1 + stretch) * STEPS_PER_MODULE) / 2
  const offset = MEAN_DARKNESS - (level + MEAN_DARKNESS) / gain
  let step = (part.centre + shift + MARGIN_MODULES) * STEPS_PER_MODULE - (stride * (count - 1)) / 2
  for (let i = 0; i < count; i++, step += stride) seen[i] = darkness[clamp(step | 0, 0, last)]! / gain + offset
  return seen
}

/** Keeps the beam sorted and varied: of two paths that would go on alike, only the better stays. */
function admit(beam: Path[], path: Path) {
  const twin = beam.find(
    ({ symbol, parities, drift }) =>
      symbol === path.symbol &&
      parities === path.parities &&
      Math.abs(drift.shift - path.drift.shift) < TWIN.shift &&
      Math.abs(drift.stretch - path.drift.stretch) < TWIN.stretch,
  )
  if (twin && twin.error <= path.error) return
  if (twin) beam.splice(beam.indexOf(twin), 1)
  const firstWorse = beam.findIndex(({ error }) => error > path.error)
  beam.splice(firstWorse < 0 ? beam.length : firstWorse, 0, path)
  if (beam.length > BEAM_WIDTH) beam.pop()
}

function fitPath(view: View, end: Path): Fit {
  const symbols: number[] = []
  const anchors: Anchor[] = []
  for (let path = end; path.before; path = path.before) {
    const { module, shift } = path.drift
    anchors.unshift({ module, position: positionOf(view.positions, module + shift) })
    if (path.symbol !== null) symbols.unshift(path.symbol)
  }
  const positions = smooth(positionsThrough(anchors), POSITION_STIFFNESS)
  return refit({ ...view, positions, observed: toDarkness(resample(view.profile, positions), view.light) }, symbols)
}
