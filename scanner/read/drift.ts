import { FULL_DARKNESS, type Template } from "./templates"

/** A Kalman filter for how far a code has strayed from a view by the time it reaches a module. */
export type Drift = {
  module: number
  /** In modules, and in modules per module. */
  shift: number
  stretch: number
  /** What is added to the darkness, and what its swing is multiplied by. */
  level: number
  gain: number
  shiftVariance: number
  stretchVariance: number
  /** Between shift and stretch. */
  covariance: number
  levelVariance: number
}

/** A template's squared error after the best small change of shift and level, plus the price of that change. */
export type Match = { error: number; shift: number; level: number; shiftVariance: number; levelVariance: number }

export const MEAN_DARKNESS = Math.round(0.45 * FULL_DARKNESS)
/** The variance that each guard or digit adds. */
const WANDER = { shift: 0.01, stretch: 0.001, level: 0.0005 * FULL_DARKNESS ** 2 }
const GAIN_VARIANCE = 0.005

export const startDrift = (shift: number, stretch: number): Drift => ({
  module: -0.5,
  shift,
  stretch,
  level: 0,
  gain: 1,
  shiftVariance: 0.15,
  stretchVariance: 0.003,
  covariance: 0,
  levelVariance: 0.003 * FULL_DARKNESS ** 2,
})

export function advanceDrift(drift: Drift, module: number): Drift {
  const { shift, stretch, shiftVariance, stretchVariance, covariance } = drift
  const distance = module - drift.module
  return {
    module,
    shift: shift + distance * stretch,
    stretch,
    level: drift.level,
    gain: drift.gain,
    shiftVariance:
      shiftVariance + WANDER.shift + distance * (2 * covariance + distance * (stretchVariance + WANDER.stretch / 3)),
    stretchVariance: stretchVariance + WANDER.stretch,
    covariance: covariance + distance * (stretchVariance + WANDER.stretch / 2),
    levelVariance: drift.levelVariance + WANDER.level,
  }
}

/** Null if the error reaches the limit. `noise` is the variance of a sample. */
export function matchTemplate(
  drift: Drift,
  seen: Int16Array,
  template: Template,
  noise: number,
  limit: number,
): Match | null {
  const { darkness, slopes, slopeSum } = template
  let squares = 0
  let alongSlopes = 0
  let sum = 0
  for (let i = darkness.length - 1; i >= 0; i--) {
    const residual = seen[i]! - darkness[i]!
    squares += residual * residual
    alongSlopes += residual * slopes[i]!
    sum += residual
  }
  const shiftWeight = template.slopeSquares + noise / drift.shiftVariance
  const levelWeight = darkness.length + noise / drift.levelVariance
  const determinant = shiftWeight * levelWeight - slopeSum * slopeSum
  const shift = (sum * slopeSum - alongSlopes * levelWeight) / determinant
  const level = (sum * shiftWeight - alongSlopes * slopeSum) / determinant
  const error = squares + shift * alongSlopes - level * sum
  return error < limit
    ? {
        error,
        shift,
        level,
        shiftVariance: (noise * levelWeight) / determinant,
        levelVariance: (noise * shiftWeight) / determinant,
      }
    : null
}

/** The drift as it must be if the matched template is the right one. */
export function correctDrift(
  drift: Drift,
  seen: Int16Array,
  { darkness, slopes }: Template,
  match: Match,
  noise: number,
): Drift {
  let alongSwings = 0
  let slopesAlongSwings = 0
  let swingSum = 0
  let swingSquares = 0
  for (let i = darkness.length - 1; i >= 0; i--) {
    const swing = darkness[i]! - MEAN_DARKNESS
    alongSwings += (seen[i]! - darkness[i]!) * swing
    slopesAlongSwings += slopes[i]! * swing
    swingSum += swing
    swingSquares += swing * swing
  }
  const unexplained = alongSwings + match.shift * slopesAlongSwings - match.level * swingSum
  const stretchPerShift = drift.covariance / drift.shiftVariance
  return {
    module: drift.module,
    shift: drift.shift + match.shift,
    stretch: drift.stretch + match.shift * stretchPerShift,
    level: drift.level + match.level * drift.gain,
    gain: drift.gain * (1 + unexplained / (swingSquares + noise / GAIN_VARIANCE)),
    shiftVariance: match.shiftVariance,
    stretchVariance: drift.stretchVariance - stretchPerShift ** 2 * (drift.shiftVariance - match.shiftVariance),
    covariance: stretchPerShift * match.shiftVariance,
    levelVariance: match.levelVariance,
  }
}
