import { CODE_EDGES, CODE_MODULES } from "./symbology"

/** A stretch of a profile that may run from a code's first bar to its last. */
export type Span = { start: number; end: number; edges: Edge[]; promise: number }

export type Edge = { position: number; before: number; after: number; steepness: number }

const MIN_EDGES = 22
const MAX_EDGES = 80

export function findEdges(greys: Float32Array): Edge[] {
  const count = greys.length
  const slopes = new Float32Array(count)
  for (let i = 1; i < count - 1; i++) slopes[i] = greys[i + 1]! - greys[i - 1]!
  const edges: Edge[] = []
  for (let i = 1; i < count - 1; i++) {
    const sign = slopes[i]! < 0 ? -1 : 1
    const peak = sign * slopes[i]!
    if (peak < 1.5) continue
    const left = sign * slopes[i - 1]!
    const right = sign * slopes[i + 1]!
    if (peak <= left || peak < right) continue
    let from = i
    let to = i
    while (sign * slopes[from - 1]! > 0.6 * peak && sign * slopes[from - 1]! < peak) from--
    while (sign * slopes[to + 1]! > 0.6 * peak && sign * slopes[to + 1]! <= peak) to++
    if (sign * slopes[from - 1]! >= peak || sign * slopes[to + 1]! > peak) continue
    edges.push({
      position: i + (right - left) / (2 * (2 * peak - left - right)),
      before: greys[from - 1]!,
      after: greys[to + 1]!,
      steepness: peak,
    })
  }
  const steepnesses = Float32Array.from(edges, (edge) => edge.steepness)
  const positions = Float32Array.from(edges, (edge) => edge.position)
  return edges.filter(({ position, steepness }, index) => {
    const overpowering = steepness / 0.16
    for (let i = index - 1; i >= 0 && position - positions[i]! < 30; i--)
      if (steepnesses[i]! > overpowering) return false
    for (let i = index + 1; i < edges.length && positions[i]! - position < 30; i++)
      if (steepnesses[i]! > overpowering) return false
    return true
  })
}

/** How far the profile stays light beside an edge. */
function lightRun(greys: Float32Array, { position, before, after }: Edge): number {
  const direction = before > after ? -1 : 1
  const level = (before + after) / 2
  const ceiling = level + 2.5 * Math.abs(before - after)
  let i = Math.round(position + direction * 1.5)
  while (i >= 0 && i < greys.length && greys[i]! > level && greys[i]! < ceiling) i += direction
  return Math.abs(i - position) * (i < 0 || i >= greys.length ? 4 : 1)
}

export function findSpans(greys: Float32Array): Span[] {
  const edges = findEdges(greys)
  const marks = edges.map((edge, index) => ({
    index,
    position: edge.position,
    falls: edge.before > edge.after,
    light: lightRun(greys, edge),
  }))
  const starts = marks.filter((mark) => mark.falls && mark.light > 4)
  const ends = marks.filter((mark) => !mark.falls && mark.light > 4)
  const positions = Float32Array.from(edges, (edge) => edge.position)
  const spans: Span[] = []
  for (const first of starts) {
    for (const last of ends) {
      const count = last.index - first.index + 1
      if (count < MIN_EDGES) continue
      if (count > MAX_EDGES) break
      const module = (last.position - first.position) / CODE_MODULES
      if (module < 1 || first.light < 2.5 * module || last.light < 2.5 * module) continue
      let widest = 0
      for (let i = first.index; i < last.index; i++) widest = Math.max(widest, positions[i + 1]! - positions[i]!)
      if (widest > 10 * module) continue
      const promise =
        Math.log((Math.min(8, first.light / module) * Math.min(8, last.light / module)) / 64) -
        0.25 * Math.max(0, widest / module - 5) -
        0.01 * Math.abs(count - CODE_EDGES) -
        0.03 * Math.max(0, count - CODE_EDGES) +
        (count === CODE_EDGES ? 0.3 : 0)
      spans.push({
        start: first.position,
        end: last.position,
        edges: edges.slice(first.index, last.index + 1),
        promise,
      })
    }
  }
  return spans.sort((a, b) => b.promise - a.promise)
}
