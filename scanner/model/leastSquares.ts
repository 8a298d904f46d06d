import { SAMPLES } from "./samples"

/** Solves symmetric, positive definite equations of which only the upper triangle is filled. Overwrites both. */
export function solve(matrix: Float64Array, values: Float64Array): Float64Array {
  const size = values.length
  for (let pivot = 0; pivot < size; pivot++) {
    for (let row = pivot + 1; row < size; row++) {
      const factor = matrix[pivot * size + row]! / matrix[pivot * size + pivot]!
      if (factor === 0) continue
      for (let column = row; column < size; column++)
        matrix[row * size + column]! -= factor * matrix[pivot * size + column]!
      values[row]! -= factor * values[pivot]!
    }
  }
  for (let row = size - 1; row >= 0; row--) {
    let rest = values[row]!
    for (let column = row + 1; column < size; column++) rest -= matrix[row * size + column]! * values[column]!
    values[row] = rest / matrix[row * size + row]!
  }
  return values
}

const KNOTS = 15
const SAMPLES_PER_SEGMENT = SAMPLES / (KNOTS - 1)
const SHARES = Float32Array.from({ length: SAMPLES }, (_, sample) => ((sample + 0.5) / SAMPLES_PER_SEGMENT) % 1)
const segmentEnd = (segment: number) => Math.round((segment + 1) * SAMPLES_PER_SEGMENT)

/** The smooth curve for which `curve * factors` comes closest to `targets`. Stiffness is the price of bending it. */
export function fitCurve(factors: Float32Array, targets: Float32Array, stiffness: number): Float32Array {
  const matrix = bendingPenalty(stiffness)
  const values = new Float64Array(KNOTS)
  for (let knot = 0, sample = 0; knot < KNOTS - 1; knot++) {
    let weight = 0
    let moment = 0
    let inertia = 0
    let pull = 0
    let pullMoment = 0
    for (const end = segmentEnd(knot); sample < end; sample++) {
      const factor = factors[sample]!
      const target = targets[sample]!
      const shared = factor * SHARES[sample]!
      weight += factor * factor
      moment += factor * shared
      inertia += shared * shared
      pull += factor * target
      pullMoment += shared * target
    }
    const diagonal = knot * (KNOTS + 1)
    matrix[diagonal]! += weight - 2 * moment + inertia
    matrix[diagonal + 1]! += moment - inertia
    matrix[diagonal + KNOTS + 1]! += inertia
    values[knot]! += pull - pullMoment
    values[knot + 1]! += pullMoment
  }
  const knots = solve(matrix, values)
  const curve = new Float32Array(SAMPLES)
  for (let knot = 0, sample = 0; knot < KNOTS - 1; knot++) {
    const base = knots[knot]!
    const rise = knots[knot + 1]! - base
    for (const end = segmentEnd(knot); sample < end; sample++) curve[sample] = base + rise * SHARES[sample]!
  }
  return curve
}

const ONES = new Float32Array(SAMPLES).fill(1)

export const smooth = (values: Float32Array, stiffness: number) => fitCurve(ONES, values, stiffness)

/** The normal equations of the knots' squared second differences. */
function bendingPenalty(stiffness: number): Float64Array {
  const matrix = new Float64Array(KNOTS * KNOTS)
  for (let knot = 0; knot < KNOTS - 2; knot++) {
    const first = knot * (KNOTS + 1)
    const second = first + KNOTS + 1
    matrix[first]! += stiffness
    matrix[first + 1]! -= 2 * stiffness
    matrix[first + 2]! += stiffness
    matrix[second]! += 4 * stiffness
    matrix[second + 1]! -= 2 * stiffness
    matrix[second + KNOTS + 1]! += stiffness
  }
  return matrix
}
