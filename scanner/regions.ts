import { measureOrientation, type OrientationGrid } from "./orientation"
import { distanceFromCentre, type Pixels, type Point } from "./pixels"

/** A patch of parallel stripes that may be a code. */
export type Region = {
  centre: Point
  /** The unit vector across the stripes. */
  across: Point
  /** In pixels, across the stripes and along them. */
  length: number
  height: number
  cellSize: number
  promise: number
}

const MAX_CELLS = 6000
const MIN_CELL_SIZE = 8
const MIN_CELLS_ON_LONG_SIDE = 10
const MIN_COHERENCE = 0.65
const MIN_ALIGNMENT = Math.cos(2 * ((15 * Math.PI) / 180))
const MIN_STRENGTH_SHARE = 0.25
const MIN_CELLS = 6
const MIN_LENGTH_IN_CELLS = 3.5
const MIN_LENGTH = 50
const CELLS_PER_STEP = 1000

/** Finds striped patches at every scale, the most promising first. */
export function* findRegions(pixels: Pixels): Generator<void, Region[]> {
  const { width, height } = pixels
  const finest = Math.max(MIN_CELL_SIZE, Math.round(Math.sqrt((width * height) / MAX_CELLS)))
  const regions: Region[] = []
  for (let cellSize = finest; cellSize * MIN_CELLS_ON_LONG_SIDE <= Math.max(width, height); cellSize *= 2) {
    const grid = yield* measureOrientation(pixels, cellSize)
    const coherences = grid.cosines.map((cosine, cell) => Math.hypot(cosine, grid.sines[cell]!))
    for (let seed = 0; seed < coherences.length; seed++) {
      if (seed % CELLS_PER_STEP === 0) yield
      if (coherences[seed]! < 0.8) continue
      const cells = yield* growPatch(grid, coherences, seed)
      if (cells.length < MIN_CELLS) continue
      const region = describePatch(grid, cells)
      if (region.length >= Math.max(MIN_LENGTH, MIN_LENGTH_IN_CELLS * cellSize)) regions.push(region)
    }
  }
  const rank = ({ promise, centre }: Region) =>
    promise * (1 - distanceFromCentre(pixels, centre) / Math.hypot(width, height))
  return regions.sort((a, b) => rank(b) - rank(a))
}

/** Collects the connected cells that share the seed's direction, and clears their coherence to mark them as taken. */
function* growPatch(grid: OrientationGrid, coherences: Float32Array, seed: number): Generator<void, number[]> {
  const { columns, rows, cosines, sines, strengths } = grid
  const cells = [seed]
  let cosine = cosines[seed]!
  let sine = sines[seed]!
  let strength = strengths[seed]!
  let visited = 0
  coherences[seed] = 0
  for (const cell of cells) {
    const column = cell % columns
    const row = (cell - column) / columns
    const norm = Math.hypot(cosine, sine)
    const meanCosine = cosine / norm
    const meanSine = sine / norm
    const minStrength = (MIN_STRENGTH_SHARE * strength) / cells.length
    for (let y = row > 0 ? row - 1 : 0; y <= row + 1 && y < rows; y++) {
      for (let x = column > 0 ? column - 1 : 0; x <= column + 1 && x < columns; x++) {
        const next = y * columns + x
        const coherence = coherences[next]!
        if (coherence < MIN_COHERENCE || strengths[next]! < minStrength) continue
        if (cosines[next]! * meanCosine + sines[next]! * meanSine < MIN_ALIGNMENT * coherence) continue
        coherences[next] = 0
        cosine += cosines[next]!
        sine += sines[next]!
        strength += strengths[next]!
        cells.push(next)
      }
    }
    if (++visited % CELLS_PER_STEP === 0) yield
  }
  return cells
}

function describePatch({ cellSize, columns, cosines, sines, strengths }: OrientationGrid, cells: number[]): Region {
  let cosine = 0
  let sine = 0
  let strength = 0
  let column = 0
  let row = 0
  for (const cell of cells) {
    cosine += cosines[cell]!
    sine += sines[cell]!
    strength += strengths[cell]!
    column += cell % columns
    row += Math.floor(cell / columns)
  }
  column /= cells.length
  row /= cells.length
  const angle = Math.atan2(sine, cosine) / 2
  const across = { x: Math.cos(angle), y: Math.sin(angle) }

  let acrossSquares = 0
  let alongSquares = 0
  for (const cell of cells) {
    const x = (cell % columns) - column
    const y = Math.floor(cell / columns) - row
    acrossSquares += (x * across.x + y * across.y) ** 2
    alongSquares += (y * across.x - x * across.y) ** 2
  }
  // The side of the rectangle with the same variance, which a few stray cells hardly change.
  const side = (squares: number) => Math.sqrt((12 * squares) / cells.length + 1)
  const length = side(acrossSquares)
  const height = side(alongSquares)
  const filled = Math.min(1, cells.length / (length * height))
  const coherence = Math.hypot(cosine, sine) / cells.length
  return {
    centre: { x: (column + 0.5) * cellSize, y: (row + 0.5) * cellSize },
    across,
    length: length * cellSize,
    height: height * cellSize,
    cellSize,
    promise:
      Math.sqrt(strength / cells.length) *
      coherence ** 2 *
      filled ** 2 *
      Math.min(length, 16) *
      Math.sqrt(Math.min(height, 6)) *
      Math.min(1, length / height),
  }
}
