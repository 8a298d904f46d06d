import type { Region } from "./locate/region"
import { EVEN_LIGHT } from "./model/guessView"
import { GREEN, RED } from "./pixels"
import type { Band } from "./profile/band"
import { USUAL_MODULE_WIDTH } from "./profile/spans"
import type { Assumptions } from "./read/readProfile"
import { CODE_MODULES } from "./symbology"

/** Where the bands cross a region, in shares of its height from its middle. */
const OFFSETS = [0, 0.2, -0.2, 0.35, -0.35, 0.1, -0.1, 0.28, -0.28, 0.45, -0.45, 0.05, -0.15, 0.15, -0.05, 0.4]

const UNEVEN_LIGHT = 8
const ASSUMPTIONS: Assumptions[] = [
  { lightStiffness: EVEN_LIGHT, trustPaper: true, blurBias: 0, curl: 0 },
  { lightStiffness: UNEVEN_LIGHT, trustPaper: false, blurBias: 0, curl: 0 },
  { lightStiffness: EVEN_LIGHT, trustPaper: true, blurBias: -1, curl: 0.06 },
  { lightStiffness: EVEN_LIGHT, trustPaper: true, blurBias: 1, curl: 0 },
  { lightStiffness: UNEVEN_LIGHT, trustPaper: false, blurBias: -1, curl: 0.06 },
  { lightStiffness: EVEN_LIGHT, trustPaper: false, blurBias: 0, curl: 0.12 },
  { lightStiffness: EVEN_LIGHT, trustPaper: false, blurBias: 0, curl: 0 },
]

/** In shares of the region. A band is much longer, because glare or blur often leaves a region only part of its code. */
const BAND = { length: 2.2, coreLength: 0.85, thickness: 0.18 }
/** For bars that creases have bent. */
const THIN_BAND = 0.06
const WIDE_ZOOM = 1.5

/**
 * The nth way to read a region, or null when none is left. Height, direction, colour, reach and assumptions change
 * in cycles of different lengths, so that attempts neither fail nor err for the same reason.
 */
export function planAttempt(region: Region, attempt: number): { band: Band; assumptions: Assumptions } | null {
  const offset = OFFSETS[attempt]
  const assumptions = ASSUMPTIONS[attempt % ASSUMPTIONS.length]
  if (offset === undefined || !assumptions) return null

  const { centre, across, length, height } = region
  // A band at right angles to the bars would leave a low, skewed code. A tall region's own axis is less reliable.
  const isLow = height < length / 2
  const followsAxis = attempt % 3 === 2 ? !isLow : isLow
  const skew = followsAxis ? region.skew : 0
  const angle = Math.atan2(across.y, across.x) + Math.atan(skew) + (attempt % 2) * Math.PI
  const codeLength = length * (attempt % 5 === 3 ? WIDE_ZOOM : 1)
  const band: Band = {
    centre: { x: centre.x - offset * height * across.y, y: centre.y + offset * height * across.x },
    across: { x: Math.cos(angle), y: Math.sin(angle) },
    skew,
    coreLength: BAND.coreLength * length,
    length: BAND.length * codeLength,
    thickness: (attempt % 4 === 2 ? THIN_BAND : BAND.thickness) * Math.min(height, length),
    step: codeLength / (CODE_MODULES * USUAL_MODULE_WIDTH),
    // Green is the sharpest channel, but blue and green bars are darkest in red.
    colour: attempt % 3 === 1 ? RED : GREEN,
  }
  return { band, assumptions }
}
