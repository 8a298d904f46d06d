import { CODE_MODULES } from "./symbology"

/** A code is compared with its model at two samples per module, over its bars and a little of each quiet zone. */
export const QUIET_MODULES = 3
export const MODULES = CODE_MODULES + 2 * QUIET_MODULES
export const SAMPLES = 2 * MODULES

/** Where a sample lies, in modules from the start of the first bar. */
export const moduleAt = (sample: number) => (sample + 0.5) / 2 - QUIET_MODULES

/** The profile's values at fractional positions. Beyond its ends it keeps its last value. */
export function resample(greys: Float32Array, positions: Float32Array): Float32Array {
  const last = greys.length - 1
  const count = positions.length
  const values = new Float32Array(count)
  for (let i = 0; i < count; i++) {
    const position = positions[i]!
    const whole = position | 0
    if (position <= 0) values[i] = greys[0]!
    else if (whole >= last) values[i] = greys[last]!
    else values[i] = greys[whole]! + (position - whole) * (greys[whole + 1]! - greys[whole]!)
  }
  return values
}

export function mean(values: Float32Array): number {
  const count = values.length
  let sum = 0
  for (let i = 0; i < count; i++) sum += values[i]!
  return sum / count
}
