import type { Anchor } from "../model/samples"
import { CODE_EDGES, CODE_MODULES, DIGIT_MODULES, HALF_SLOTS } from "../symbology"
import type { Edge } from "./edges"

const DIGIT_EDGES = 4
const halfBorders = (module: number, edge: number) =>
  Array.from({ length: HALF_SLOTS + 1 }, (_, slot) => ({
    module: module + slot * DIGIT_MODULES,
    edge: edge + slot * DIGIT_EDGES,
  }))
/** The edges that lie at the same module whatever the digits are. */
const SLOT_BORDERS = [...halfBorders(3, 3), ...halfBorders(50, 32)]
const FIXED_EDGES = [...SLOT_BORDERS, { module: CODE_MODULES, edge: CODE_EDGES - 1 }]
const MAX_UNEVENNESS = 0.5

/**
 * The slots' borders in the run of sixty edges that is most evenly spaced like a code's. Counting edges needs a
 * sharp picture, but no quiet zone, flat label or even light.
 */
export function findSharpCode(allEdges: readonly Edge[]): Anchor[] | null {
  const edges = alternating(allEdges)
  const positions = Float32Array.from(edges, (edge) => edge.position)
  let best = -1
  let least = MAX_UNEVENNESS
  for (let first = edges[0]?.falls ? 0 : 1; first + CODE_EDGES <= edges.length; first += 2) {
    const unevenness = measureUnevenness(positions.subarray(first))
    if (unevenness < least) [best, least] = [first, unevenness]
  }
  return best < 0 ? null : SLOT_BORDERS.map(({ module, edge }) => ({ module, position: positions[best + edge]! }))
}

/** Keeps the steepest of neighbouring edges that go the same way. */
function alternating(edges: readonly Edge[]): Edge[] {
  const kept: Edge[] = []
  for (const edge of edges) {
    const last = kept[kept.length - 1]
    if (last?.falls !== edge.falls) kept.push(edge)
    else if (edge.steepness > last.steepness) kept[kept.length - 1] = edge
  }
  return kept
}

/** How much the module's width jumps from each guard or digit to the next. */
function measureUnevenness(positions: Float32Array): number {
  let unevenness = 0
  let from = { module: 0, edge: 0 }
  let previousWidth = 0
  for (const to of FIXED_EDGES) {
    const width = (positions[to.edge]! - positions[from.edge]!) / (to.module - from.module)
    if (previousWidth > 0) unevenness += Math.log(width / previousWidth) ** 2
    from = to
    previousWidth = width
  }
  return unevenness
}
