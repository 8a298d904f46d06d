export interface Size {
  width: number
  height: number
}

/** A part of a photo, and the size to which it is scaled. */
export interface Cut {
  area: Size & { originX: number; originY: number }
  size: Size
}

/** What the shopper saw, in points: a preview that the photo fills, and the guide frame in its centre. */
export interface Aim {
  preview: Size
  frame: Size
}

// Unpacking a JPEG in JavaScript costs by the pixel. docs/in-store.md has the measurements behind these.
export const MAX_PIXELS = { first: 300_000, second: 1_000_000 }
export const JPEG_QUALITY = 0.9

const FRAME_SHARE = 0.77
const MAX_FRAME_WIDTH = 420
// A code that fills the frame needs its quiet zones, and the hand moves while it taps.
const FRAME_MARGIN = 1.2
// The ends of a long screen lie under its controls.
const SURROUNDINGS_RATIO = 4 / 3

const areaOf = ({ width, height }: Size) => width * height
const isLandscape = ({ width, height }: Size) => width > height
const turned = ({ width, height }: Size): Size => ({ width: height, height: width })
const scaled = ({ width, height }: Size, factor: number): Size => ({
  width: Math.max(1, Math.floor(width * factor)),
  height: Math.max(1, Math.floor(height * factor)),
})

/** The guide frame for a preview. */
export function aimIn(preview: Size): Aim {
  const width = Math.min(FRAME_SHARE * Math.min(preview.width, preview.height), MAX_FRAME_WIDTH)
  return { preview, frame: { width, height: width / 2 } }
}

function centreCut(photo: Size, wanted: Size, maxPixels: number): Cut {
  const part = { width: Math.min(wanted.width, photo.width), height: Math.min(wanted.height, photo.height) }
  return {
    area: {
      ...part,
      originX: Math.floor((photo.width - part.width) / 2),
      originY: Math.floor((photo.height - part.height) / 2),
    },
    size: scaled(part, Math.min(1, Math.sqrt(maxPixels / areaOf(part)))),
  }
}

function aimedCuts(photo: Size, aim: Aim) {
  // Android turns a photo by how the phone is tilted, which need not be how its screen is turned.
  const asInPhoto = (size: Size) => (isLandscape(photo) === isLandscape(aim.preview) ? size : turned(size))
  const preview = asInPhoto(aim.preview)
  const pixelsPerPoint = Math.min(photo.width / preview.width, photo.height / preview.height)
  const seen = scaled(preview, pixelsPerPoint)
  const reach = Math.floor(Math.min(seen.width, seen.height) * SURROUNDINGS_RATIO)
  const surroundings = { width: Math.min(seen.width, reach), height: Math.min(seen.height, reach) }
  return [
    centreCut(photo, scaled(asInPhoto(aim.frame), pixelsPerPoint * FRAME_MARGIN), MAX_PIXELS.first),
    centreCut(photo, surroundings, MAX_PIXELS.second),
  ]
}

/** The parts of a photo to search for a barcode, cheapest first. A photo from the gallery has no `aim`. */
export function cutsOf(photo: Size, aim?: Aim): Cut[] {
  if (aim) return aimedCuts(photo, aim)
  const budgets = areaOf(photo) > MAX_PIXELS.first ? [MAX_PIXELS.first, MAX_PIXELS.second] : [MAX_PIXELS.first]
  return budgets.map((maxPixels) => centreCut(photo, photo, maxPixels))
}

/** Android scales without averaging, which drops thin bars unless a step at most halves the picture. */
export function scalingSteps({ area, size }: Cut): Size[] {
  const steps: Size[] = []
  for (let step = size; step.width < area.width; step = scaled(step, 2)) steps.unshift(step)
  return steps
}
