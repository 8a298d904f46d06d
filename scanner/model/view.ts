import { clamp, mean, variance } from "../numbers"
import { fitCurve, smooth } from "./leastSquares"
import { entriesOf, type Optics, predict, refitOptics } from "./optics"
import { resample, SAMPLES } from "./samples"

/** At each sample, the grey halfway between paper and ink, and the difference between the two. */
export type Light = { middle: Float32Array; contrast: Float32Array }

/** Everything but the digits that decides how a code appears on a profile. */
export type View = {
  profile: Float32Array
  /** Where each sample lies on the profile. */
  positions: Float32Array
  light: Light
  optics: Optics
  /** The darkness found at these positions under this light. */
  observed: Float32Array
}

/** A view together with the symbols that it was fitted to. */
export type Fit = View & {
  symbols: readonly number[]
  /** Each sample's squared error as a share of the observed variance, and their mean. */
  misfits: Float32Array
  misfit: number
}

const STIFFNESS = { positions: 0.2, middle: 15, contrast: 6 }
const MIN_CONTRAST_SHARE = 0.25

export function toDarkness(greys: Float32Array, { middle, contrast }: Light): Float32Array {
  const darkness = new Float32Array(SAMPLES)
  for (let i = 0; i < SAMPLES; i++) darkness[i] = 0.5 + (middle[i]! - greys[i]!) / contrast[i]!
  return darkness
}

/** Moves positions, optics and light one step each towards the view in which these symbols match the profile best. */
export function refit(view: View, symbols: readonly number[]): Fit {
  const { profile } = view
  const entries = entriesOf(symbols)
  const positions = refitPositions(view, predict(view.optics, entries))
  const greys = resample(profile, positions)
  const optics = refitOptics(view.optics, entries, toDarkness(greys, view.light))
  const predicted = predict(optics, entries)
  const light = refitLight(view.light, greys, predicted)
  const observed = toDarkness(greys, light)
  const scale = variance(observed)
  const misfits = observed.map((darkness, i) => (darkness - predicted[i]!) ** 2 / scale)
  return { profile, positions, light, optics, observed, symbols, misfits, misfit: mean(misfits) }
}

/** The misfit that wrong digits or no code at all tend to reach. Under heavy blur, almost anything fits fairly well. */
const CHANCE_MISFIT = { blurred: 0.04, sharp: 0.3, perPeak: 0.55, zeroAtPeak: 0.12 }

/** The share of a narrow bar's darkness that is left in its middle: 1 if it is sharp, 0.2 at the heaviest blur. */
export const sharpness = ({ optics }: View) => optics.taps[0]!

/** A fit's misfit as a share of what chance would give at its blur. */
export const doubt = (fit: Fit) =>
  fit.misfit /
  clamp(CHANCE_MISFIT.perPeak * (sharpness(fit) - CHANCE_MISFIT.zeroAtPeak), CHANCE_MISFIT.blurred, CHANCE_MISFIT.sharp)

function refitPositions({ positions, observed }: View, predicted: Float32Array): Float32Array {
  const slopes = new Float32Array(SAMPLES)
  const targets = new Float32Array(SAMPLES)
  for (let i = 1; i < SAMPLES - 1; i++) {
    const slope = predicted[i + 1]! - predicted[i - 1]!
    const moduleWidth = positions[i + 1]! - positions[i - 1]!
    slopes[i] = slope
    targets[i] = slope * positions[i]! + (predicted[i]! - observed[i]!) * moduleWidth
  }
  return fitCurve(slopes, targets, STIFFNESS.positions)
}

function refitLight(light: Light, greys: Float32Array, predicted: Float32Array): Light {
  const swings = predicted.map((darkness) => 0.5 - darkness)
  const withoutBars = greys.map((grey, i) => grey - swings[i]! * light.contrast[i]!)
  const middle = smooth(withoutBars, STIFFNESS.middle)
  const barsAlone = greys.map((grey, i) => grey - middle[i]!)
  const contrast = fitCurve(swings, barsAlone, STIFFNESS.contrast)
  const floor = Math.max(1, MIN_CONTRAST_SHARE * mean(contrast))
  return { middle, contrast: contrast.map((value) => (value < floor ? floor : value)) }
}
