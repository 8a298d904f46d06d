import { clamp } from "../numbers"
import { distanceFromCentre, type Pixels } from "../pixels"
import { measureOrientation } from "./orientation"
import { findPatches } from "./patches"
import { describePatch, type Region } from "./region"
import { shrink } from "./shrink"

const FINEST_CELLS = 6000
const MIN_FINEST_CELL_SIZE = 8
const MAX_FINEST_CELL_SIZE = 24
/** A cell's size in the shrunken pictures on which all coarser scales are measured. */
const SHRUNKEN_CELL_SIZE = 6
const MIN_CELLS_ON_LONG_SIDE = 10
const MIN_LENGTH_IN_CELLS = 3.5
const MIN_LENGTH = 50
const MAX_REGIONS = 12
const TWIN = { maxOffset: 0.25, maxLengthRatio: 1.35, minAlignment: 0.98 }

/** Finds striped patches at every scale, the most promising first. */
export function* findRegions(pixels: Pixels): Generator<void, Region[]> {
  const { width, height } = pixels
  const finest = clamp(
    Math.round(Math.sqrt((width * height) / FINEST_CELLS)),
    MIN_FINEST_CELL_SIZE,
    MAX_FINEST_CELL_SIZE,
  )
  const regions: Region[] = []
  let picture = pixels
  let cellPixels = finest
  for (let cellSize = finest; cellSize * MIN_CELLS_ON_LONG_SIDE <= Math.max(width, height); cellSize *= 2) {
    const grid = yield* measureOrientation(picture, cellPixels)
    for (const cells of yield* findPatches(grid)) {
      const region = describePatch(grid, cells, cellSize)
      if (region.length < Math.max(MIN_LENGTH, MIN_LENGTH_IN_CELLS * cellSize)) continue
      const centrality = 1 - distanceFromCentre(pixels, region.centre) / Math.hypot(width, height)
      regions.push({ ...region, promise: region.promise * centrality })
    }
    yield
    picture = yield* shrink(picture, (2 * cellPixels) / SHRUNKEN_CELL_SIZE)
    cellPixels = SHRUNKEN_CELL_SIZE
  }

  const distinct: Region[] = []
  for (const region of regions.sort((a, b) => b.promise - a.promise)) {
    if (distinct.length < MAX_REGIONS && !distinct.some((better) => areTwins(better, region))) distinct.push(region)
  }
  return distinct
}

/** Whether two scales have found the same patch. */
const areTwins = (a: Region, b: Region) =>
  Math.hypot(a.centre.x - b.centre.x, a.centre.y - b.centre.y) < TWIN.maxOffset * Math.min(a.height, a.length) &&
  Math.max(a.length / b.length, b.length / a.length) < TWIN.maxLengthRatio &&
  Math.abs(a.across.x * b.across.x + a.across.y * b.across.y) > TWIN.minAlignment
