import { clamp } from "../numbers"
import type { Point } from "../pixels"
import type { OrientationGrid } from "./orientation"

/** A patch of parallel stripes that may be a code. */
export type Region = {
  centre: Point
  /** The unit vector across the stripes. */
  across: Point
  /** In pixels, across the stripes and along them. */
  length: number
  height: number
  /** The slope of the patch's long axis against `across`, which perspective causes. */
  skew: number
  /** How much it looks like a code. Means something only beside the promise of other regions. */
  promise: number
}

const MAX_SKEW = 0.4
/** In cells. A larger patch is no more likely to be a code: it is as often striped cloth. */
const AMPLE_LENGTH = 16
const AMPLE_HEIGHT = 6
/** Stripes that run out of the picture along this many cells are half as likely to be a code, and not cloth. */
const SUSPECT_BORDER_CELLS = 10

export function describePatch(grid: OrientationGrid, cells: readonly number[], cellSize: number): Region {
  const { columns, rows, cosines, sines, strengths } = grid
  let cosine = 0
  let sine = 0
  let strength = 0
  let column = 0
  let row = 0
  let borderCells = 0
  for (const cell of cells) {
    cosine += cosines[cell]!
    sine += sines[cell]!
    strength += strengths[cell]!
    const x = cell % columns
    const y = (cell - x) / columns
    column += x
    row += y
    if (x === 0 || y === 0 || x === columns - 1 || y === rows - 1) borderCells++
  }
  column /= cells.length
  row /= cells.length
  const angle = Math.atan2(sine, cosine) / 2
  const across = { x: Math.cos(angle), y: Math.sin(angle) }

  let acrossSquares = 0
  let alongSquares = 0
  let products = 0
  for (const cell of cells) {
    const { x, y } = turnInto(across, (cell % columns) - column, Math.floor(cell / columns) - row)
    acrossSquares += x * x
    alongSquares += y * y
    products += x * y
  }
  // The side of the rectangle with the same variance, which a few stray cells hardly change.
  const side = (squares: number) => Math.sqrt((12 * squares) / cells.length + 1)
  const length = side(acrossSquares)
  const height = side(alongSquares)
  const size = Math.min(length, AMPLE_LENGTH) * Math.sqrt(Math.min(height, AMPLE_HEIGHT))
  const shape = Math.min(1, cells.length / (length * height)) ** 2 * Math.min(1, length / height)
  const coherence = Math.hypot(cosine, sine) / cells.length
  const enclosure = 1 / (1 + borderCells / SUSPECT_BORDER_CELLS)
  return {
    centre: { x: (column + 0.5) * cellSize, y: (row + 0.5) * cellSize },
    across,
    length: length * cellSize,
    height: height * cellSize,
    skew: clamp(products / acrossSquares, -MAX_SKEW, MAX_SKEW),
    promise: size * shape * enclosure * coherence ** 2 * Math.sqrt(strength / cells.length),
  }
}

export function contains({ centre, across, length, height }: Region, point: Point): boolean {
  const { x, y } = turnInto(across, point.x - centre.x, point.y - centre.y)
  return Math.abs(x) < length / 2 && Math.abs(y) < height / 2
}

/** The region, moved and stretched across its stripes to reach from one end of a code to the other. */
export function fitToCode(region: Region, start: Point, end: Point): Region {
  const { centre, across } = region
  const from = turnInto(across, start.x - centre.x, start.y - centre.y).x
  const to = turnInto(across, end.x - centre.x, end.y - centre.y).x
  const move = (from + to) / 2
  return {
    ...region,
    centre: { x: centre.x + move * across.x, y: centre.y + move * across.y },
    length: Math.abs(to - from),
  }
}

const turnInto = (axis: Point, x: number, y: number): Point => ({
  x: x * axis.x + y * axis.y,
  y: y * axis.x - x * axis.y,
})
