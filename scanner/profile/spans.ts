import { clamp } from "../numbers"
import { CODE_EDGES, CODE_MODULES } from "../symbology"
import { type CodeEnd, rateCodeEnd } from "./codeEnd"
import type { Edge } from "./edges"

/** A stretch of a profile that may run from a code's first bar to its last, with a promise from 0 to 1. */
export type Span = { start: CodeEnd; end: CodeEnd; promise: number }

/** Samples per module for a code that just fills its region, and the widths that are searched around it. */
export const USUAL_MODULE_WIDTH = 2.9
const MODULE_WIDTHS = [1.4, 2.05, 3, 4.4]
const WIDTH_TOLERANCE = 1.25
const ENDS_PER_SIDE = 6
/** Blur merges a code's sixty edges, and noise adds some. */
const MIN_EDGES = 16
const MAX_EDGES = 90
/** In modules. No bar or space is wider than four, but blur hides narrow ones, the more the fewer edges remain. */
const usualEdgeGap = (edgeCount: number) => 4 + 200 / edgeCount
const USUAL_PAPER_RUN = 5
/** A longer run costs no more, since it may be glare. */
const MAX_PAPER_EXCESS = 6
const PAPER_TOLERANCE = 0.3
const PENALTY = { perExcessModule: 0.15, perExcessEdge: 0.03, forUnusualWidth: 0.4 }
const MIN_PROMISE = 0.25
const MIN_RUNNER_UP_SHARE = 0.65
const MIN_RUNNER_UP_DISTANCE = 3

/** The likeliest span between two quiet zones, and the second likeliest if it comes close. */
export function findSpans(greys: Float32Array, edges: readonly Edge[]): Span[] {
  const [best, ...others] = MODULE_WIDTHS.flatMap((width) => pairEnds(greys, edges, width))
    .filter((span) => span.promise >= MIN_PROMISE)
    .sort((a, b) => b.promise - a.promise)
  if (!best) return []
  const runnerUp = others.find(
    ({ start, end, promise }) =>
      promise >= MIN_RUNNER_UP_SHARE * best.promise &&
      Math.abs(start.position - best.start.position) + Math.abs(end.position - best.end.position) >=
        MIN_RUNNER_UP_DISTANCE,
  )
  return runnerUp ? [best, runnerUp] : [best]
}

function pairEnds(greys: Float32Array, edges: readonly Edge[], moduleWidth: number): Span[] {
  const rated = edges
    .map((edge) => rateCodeEnd(greys, edge, moduleWidth))
    .filter((end) => end !== null)
    .sort((a, b) => b.quality - a.quality)
  const starts = rated.filter(({ edge }) => edge.falls).slice(0, ENDS_PER_SIDE)
  const ends = rated.filter(({ edge }) => !edge.falls).slice(0, ENDS_PER_SIDE)
  const spans: Span[] = []
  for (const start of starts) {
    for (const end of ends) {
      const width = (end.position - start.position) / CODE_MODULES
      if (width < moduleWidth / WIDTH_TOLERANCE || width > moduleWidth * WIDTH_TOLERANCE) continue
      const between = edges.slice(edges.indexOf(start.edge), edges.indexOf(end.edge) + 1)
      if (between.length < MIN_EDGES || between.length > MAX_EDGES) continue
      const gapExcess = Math.max(0, widestGap(between) / width - usualEdgeGap(between.length))
      const paperExcess = clamp(longestPaperRun(greys, start, end) / width - USUAL_PAPER_RUN, 0, MAX_PAPER_EXCESS)
      const penalty =
        PENALTY.perExcessModule * (gapExcess + paperExcess) +
        PENALTY.perExcessEdge * Math.max(0, between.length - CODE_EDGES) +
        PENALTY.forUnusualWidth * Math.abs(Math.log(width / USUAL_MODULE_WIDTH))
      spans.push({ start, end, promise: start.quality * end.quality * Math.exp(-penalty) })
    }
  }
  return spans
}

function widestGap(edges: readonly Edge[]): number {
  let widest = 0
  let previous = Infinity
  for (const { position } of edges) {
    if (position - previous > widest) widest = position - previous
    previous = position
  }
  return widest
}

/** Bare paper inside a span is a sign that it takes in a quiet zone and something beyond. */
function longestPaperRun(greys: Float32Array, start: CodeEnd, end: CodeEnd): number {
  const darkestPaper = ({ paper, inside }: CodeEnd) => paper - PAPER_TOLERANCE * (paper - inside)
  let level = darkestPaper(start)
  const slope = (darkestPaper(end) - level) / (end.position - start.position)
  let longest = 0
  for (let i = Math.ceil(start.position), run = 0; i < end.position; i++, level += slope) {
    run = greys[i]! > level ? run + 1 : 0
    if (run > longest) longest = run
  }
  return longest
}
