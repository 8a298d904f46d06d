import { channelOf, GREEN, type Pixels } from "../pixels"

/** For each square cell of a picture, how strongly and in which direction it is striped. */
export type OrientationGrid = {
  columns: number
  rows: number
  /** The doubled gradient angle as a vector. Its length is the coherence: 1 for parallel stripes, 0 for none. */
  cosines: Float32Array
  sines: Float32Array
  coherences: Float32Array
  /** The typical grey difference across the stripes. */
  strengths: Float32Array
}

const PROBES_PER_CELL = 21
/** With 21 probes this makes a Fibonacci lattice, in which no two probes share a row or a column. */
const LATTICE_STRIDE = 13
const CELL_SIZE_PER_REACH = 13
const MIN_STRENGTH = 2
const CELLS_PER_STEP = 1000

/** Sums the structure tensor over a few probes per cell, so the cost follows the cells and not the pixels. */
export function* measureOrientation(pixels: Pixels, cellSize: number): Generator<void, OrientationGrid> {
  const { width, height, data, channels } = pixels
  const reach = Math.max(1, Math.round(cellSize / CELL_SIZE_PER_REACH))
  const columns = Math.max(0, Math.floor((width - reach) / cellSize))
  const rows = Math.max(0, Math.floor((height - reach) / cellSize))
  const cosines = new Float32Array(columns * rows)
  const sines = new Float32Array(columns * rows)
  const coherences = new Float32Array(columns * rows)
  const strengths = new Float32Array(columns * rows)
  const probes = probeOffsets(pixels, cellSize)
  const right = reach * channels
  const down = right * width

  for (let cell = 0; cell < columns * rows; cell++) {
    const corner = (Math.floor(cell / columns) * width + (cell % columns)) * cellSize * channels
    let fallingSquares = 0
    let risingSquares = 0
    let products = 0
    for (let probe = 0; probe < PROBES_PER_CELL; probe++) {
      const at = corner + probes[probe]!
      const falling = data[at + right + down]! - data[at]!
      const rising = data[at + right]! - data[at + down]!
      fallingSquares += falling * falling
      risingSquares += rising * rising
      products += falling * rising
    }
    const energy = fallingSquares + risingSquares
    const strength = Math.sqrt(energy / (2 * PROBES_PER_CELL))
    if (strength >= MIN_STRENGTH) {
      cosines[cell] = (2 * products) / energy
      sines[cell] = (fallingSquares - risingSquares) / energy
      coherences[cell] = Math.hypot(cosines[cell]!, sines[cell]!)
      strengths[cell] = strength
    }
    if (cell % CELLS_PER_STEP === CELLS_PER_STEP - 1) yield
  }
  return { columns, rows, cosines, sines, coherences, strengths }
}

function probeOffsets(pixels: Pixels, cellSize: number): Int32Array {
  const spacing = cellSize / PROBES_PER_CELL
  return Int32Array.from({ length: PROBES_PER_CELL }, (_, probe) => {
    const x = Math.floor(((probe * LATTICE_STRIDE) % PROBES_PER_CELL) * spacing)
    const y = Math.floor(probe * spacing)
    return (y * pixels.width + x) * pixels.channels + channelOf(pixels, GREEN)
  })
}
