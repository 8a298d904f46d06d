import { CODE_MODULES } from "../symbology"

/** A code is compared with its model at two samples per module, over its bars and a little of each quiet zone. */
export const QUIET_MODULES = 3
export const MODULES = CODE_MODULES + 2 * QUIET_MODULES
export const SAMPLES = 2 * MODULES

/** A module of the code and its position on the profile. */
export type Anchor = { module: number; position: number }

/** Where a sample lies, in modules from the start of the first bar. */
export const moduleAt = (sample: number) => (sample + 0.5) / 2 - QUIET_MODULES

/** Each sample's position, along straight lines between the anchors. */
export function positionsThrough(anchors: readonly Anchor[]): Float32Array {
  const modules = Float32Array.from(anchors, (anchor) => anchor.module)
  const places = Float32Array.from(anchors, (anchor) => anchor.position)
  const positions = new Float32Array(SAMPLES)
  for (let sample = 0, anchor = 0; sample < SAMPLES; sample++) {
    const module = moduleAt(sample)
    if (anchor < anchors.length - 2 && module > modules[anchor + 1]!) anchor++
    const share = (module - modules[anchor]!) / (modules[anchor + 1]! - modules[anchor]!)
    positions[sample] = places[anchor]! + share * (places[anchor + 1]! - places[anchor]!)
  }
  return positions
}

/** The position of any module, between the samples or beyond them. */
export function positionOf(positions: Float32Array, module: number): number {
  const sample = 2 * (module + QUIET_MODULES) - 0.5
  const before = sample < 0 ? 0 : sample > SAMPLES - 2 ? SAMPLES - 2 : sample | 0
  return positions[before]! + (sample - before) * (positions[before + 1]! - positions[before]!)
}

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
