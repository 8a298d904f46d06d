import type { OrientationGrid } from "./orientation"

const MIN_SEED_COHERENCE = 0.8
const MIN_COHERENCE = 0.6
const MAX_TURN = (13 * Math.PI) / 180
const MIN_ALIGNMENT = Math.cos(2 * MAX_TURN)
const MIN_STRENGTH_SHARE = 0.25
const MIN_CELLS = 6
const CELLS_PER_STEP = 1000

/** Groups neighbouring cells whose stripes run the same way. Clears the coherence of each cell that it takes. */
export function* findPatches(grid: OrientationGrid): Generator<void, number[][]> {
  const { columns, rows, cosines, sines, coherences, strengths } = grid
  const patches: number[][] = []
  let visited = 0
  for (let seed = 0; seed < columns * rows; seed++) {
    if (coherences[seed]! < MIN_SEED_COHERENCE) continue
    const cells = [seed]
    let cosine = cosines[seed]!
    let sine = sines[seed]!
    let strength = strengths[seed]!
    coherences[seed] = 0
    for (const cell of cells) {
      const column = cell % columns
      const row = (cell - column) / columns
      const minStrength = (MIN_STRENGTH_SHARE * strength) / cells.length
      for (let y = row > 0 ? row - 1 : 0; y <= row + 1 && y < rows; y++) {
        for (let x = column > 0 ? column - 1 : 0; x <= column + 1 && x < columns; x++) {
          const next = y * columns + x
          const coherence = coherences[next]!
          if (coherence < MIN_COHERENCE || strengths[next]! < minStrength) continue
          const alignment = (cosines[next]! * cosine + sines[next]! * sine) / (coherence * Math.hypot(cosine, sine))
          if (alignment < MIN_ALIGNMENT) continue
          coherences[next] = 0
          cosine += cosines[next]!
          sine += sines[next]!
          strength += strengths[next]!
          cells.push(next)
        }
      }
      if (visited++ % CELLS_PER_STEP === 0) yield
    }
    if (cells.length >= MIN_CELLS) patches.push(cells)
  }
  return patches
}
