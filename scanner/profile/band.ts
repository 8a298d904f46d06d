import { channelOf, type Colour, type Pixels, type Point } from "../pixels"

/** A strip across the bars, to be averaged along them. */
export type Band = {
  centre: Point
  across: Point
  /** The tangent of the angle by which the bars are expected to lean. */
  skew: number
  /** In pixels: the part that is known to hold bars, the whole strip, and its thickness. */
  coreLength: number
  length: number
  thickness: number
  /** Pixels from one sample to the next. */
  step: number
  colour: Colour
}

/** The grey values along a band. Sample `i` lies at `origin + i * stride`. */
export type Profile = { greys: Float32Array; origin: Point; stride: Point }

/** How far the bars drift along the band, in samples per pixel of thickness: `lean + fan * sample`. */
type Slant = { lean: number; fan: number }

const LINES_PER_SIDE = 5
/** Samples of paper that are imagined beyond the picture, for a code that was cropped to its bars. */
const MARGIN = 12
const FRACTION_BITS = 14
const ONE = 1 << FRACTION_BITS

/**
 * Averages parallel lines against noise. They are added from the middle outwards, and each pair corrects the slant
 * for the next, so that bars which lean or fan out in perspective aren't smeared.
 */
export function sampleProfile(pixels: Pixels, band: Band): Profile {
  const { centre, across, step } = band
  const [from, to] = clipToPicture(pixels, band)
  const start = from - MARGIN * step
  const greys = new Float32Array(Math.max(0, Math.ceil((to - from) / step)) + 1 + 2 * MARGIN)
  const profile = {
    greys,
    origin: { x: centre.x + start * across.x, y: centre.y + start * across.y },
    stride: { x: step * across.x, y: step * across.y },
  }
  const coreStart = Math.max(MARGIN, Math.round((-band.coreLength / 2 - start) / step))
  const coreEnd = Math.min(greys.length - MARGIN, Math.round((band.coreLength / 2 - start) / step))
  const slant = { lean: band.skew / step, fan: 0 }
  const sums = sampleLine(pixels, band, profile, slant, 0)
  for (let line = 1; line <= LINES_PER_SIDE; line++) {
    const offset = (band.thickness * line) / (2 * LINES_PER_SIDE)
    const above = sampleLine(pixels, band, profile, slant, -offset)
    const below = sampleLine(pixels, band, profile, slant, offset)
    for (let i = sums.length - 1; i >= 0; i--) sums[i]! += above[i]! + below[i]!
    const drift = measureDrift(above, below, coreStart, coreEnd)
    slant.lean += drift.lean / (2 * offset)
    slant.fan += drift.fan / (2 * offset)
  }
  for (let i = sums.length - 1; i >= 0; i--) greys[i] = sums[i]! / (2 * LINES_PER_SIDE + 1)
  if (from > -band.length / 2) greys.fill(Math.max(...greys.subarray(0, 3 * MARGIN)), 0, MARGIN)
  if (to < band.length / 2) greys.fill(Math.max(...greys.subarray(-3 * MARGIN)), -MARGIN)
  return profile
}

export const pointOnProfile = ({ origin, stride }: Profile, sample: number): Point => ({
  x: origin.x + sample * stride.x,
  y: origin.y + sample * stride.y,
})

/** The distances from the band's centre between which it lies inside the picture. */
function clipToPicture({ width, height }: Pixels, { centre, across, length }: Band): [number, number] {
  let from = -length / 2
  let to = length / 2
  for (const [axis, size] of [
    ["x", width],
    ["y", height],
  ] as const) {
    if (across[axis] === 0) continue
    const borders = [-centre[axis] / across[axis], (size - 1 - centre[axis]) / across[axis]]
    from = Math.max(from, Math.min(...borders))
    to = Math.min(to, Math.max(...borders))
  }
  return [from, to]
}

/** Bilinear samples in fixed point, which spares an interpreter the allocation of fractions. */
function sampleLine(pixels: Pixels, band: Band, profile: Profile, slant: Slant, offset: number): Int32Array {
  const { width, height, data, channels } = pixels
  const { origin, stride } = profile
  const count = profile.greys.length
  const line = new Int32Array(count)
  const channel = channelOf(pixels, band.colour)
  const down = width * channels
  const maxX = (width - 1) * ONE - 1
  const maxY = (height - 1) * ONE - 1
  const strideX = Math.round(stride.x * (1 + slant.fan * offset) * ONE)
  const strideY = Math.round(stride.y * (1 + slant.fan * offset) * ONE)
  let nextX = Math.round((origin.x + offset * (slant.lean * stride.x - band.across.y)) * ONE)
  let nextY = Math.round((origin.y + offset * (slant.lean * stride.y + band.across.x)) * ONE)
  for (let i = 0; i < count; i++, nextX += strideX, nextY += strideY) {
    const x = nextX < 0 ? 0 : nextX > maxX ? maxX : nextX
    const y = nextY < 0 ? 0 : nextY > maxY ? maxY : nextY
    const at = (y >> FRACTION_BITS) * down + (x >> FRACTION_BITS) * channels + channel
    const right = x & (ONE - 1)
    const upper = (data[at]! * (ONE - right) + data[at + channels]! * right) >> FRACTION_BITS
    const lower = (data[at + down]! * (ONE - right) + data[at + down + channels]! * right) >> FRACTION_BITS
    line[i] = upper + (((lower - upper) * (y & (ONE - 1))) >> FRACTION_BITS)
  }
  return line
}

/** The shift from one line to the other as a straight function of the sample: one step of Lucas and Kanade. */
function measureDrift(above: Int32Array, below: Int32Array, start: number, end: number): Slant {
  let weight = 0
  let moment = 0
  let inertia = 0
  let shift = 0
  let shiftMoment = 0
  for (let i = start; i < end; i++) {
    const slope = above[i + 1]! - above[i - 1]! + below[i + 1]! - below[i - 1]!
    const pull = 4 * slope * (above[i]! - below[i]!)
    const square = slope * slope
    weight += square
    moment += square * i
    inertia += square * i * i
    shift += pull
    shiftMoment += pull * i
  }
  const determinant = weight * inertia - moment * moment
  if (determinant <= 0) return { lean: 0, fan: 0 }
  return {
    lean: (shift * inertia - shiftMoment * moment) / determinant,
    fan: (shiftMoment * weight - shift * moment) / determinant,
  }
}
