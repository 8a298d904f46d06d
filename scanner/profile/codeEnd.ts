import { clamp } from "../numbers"
import type { Edge } from "./edges"

/** A place where a quiet zone may meet a code's outermost bar. */
export type CodeEnd = {
  edge: Edge
  position: number
  /** The greys of the quiet zone, and of the bars and spaces beside it on average. */
  paper: number
  inside: number
  /** From 0 to 1. */
  quality: number
}

const INSIDE_MODULES = 20
const QUIET_DISTANCES = [2.5, 3.5, 4.5, 5.5, 6.5]
const MIN_RISE = 3
const MIN_QUALITY = 0.3
/** Many labels are printed with less quiet zone than the standard asks for. */
const QUALITY_WITHOUT_QUIET = 0.25
/** These are measured in the rise from the inside's grey to the paper's. */
const AMPLE_GUARD_DEPTH = 0.6
const AMPLE_TRAVEL = 2.5
const TOLERATED_BRIGHTENING = 1.15
/** The share of the way down from the paper at which the first bar begins, however blurred it is. */
const BORDER_DEPTH = 0.55

/** Rates an edge as the start (if it falls) or the end of a code with this many samples per module. */
export function rateCodeEnd(greys: Float32Array, edge: Edge, moduleWidth: number): CodeEnd | null {
  const inward = edge.falls ? 1 : -1
  const step = inward * moduleWidth
  const last = greys.length - 1
  const origin = edge.position + 0.5
  const innermost = origin + (INSIDE_MODULES + 1) * step
  if (innermost < 0 || innermost > last) return null
  const sampleAt = (module: number) => clamp((origin + module * step) | 0, 0, last)
  const paper = Math.max(greys[sampleAt(-1)]!, greys[sampleAt(-2)]!, greys[sampleAt(-3)]!)
  const guard = Math.min(greys[sampleAt(0.5)]!, greys[sampleAt(1)]!, greys[sampleAt(2.5)]!)
  if (Math.min(greys[sampleAt(-2)]!, greys[sampleAt(-3)]!) < (paper + guard) / 2) return null

  let inside = 0
  let lightest = paper
  let travel = 0
  for (let module = 0.5, previous = paper; module < INSIDE_MODULES; module++) {
    const grey = greys[(origin + module * step) | 0]!
    inside += grey / INSIDE_MODULES
    if (grey > lightest) lightest = grey
    travel += grey > previous ? grey - previous : previous - grey
    previous = grey
  }
  const rise = paper - inside
  if (rise < MIN_RISE) return null

  let quiet = 0
  let darkest = paper
  for (const distance of QUIET_DISTANCES) {
    darkest = Math.min(darkest, greys[sampleAt(-distance)]!)
    quiet += Math.max(0, darkest - inside) / rise / QUIET_DISTANCES.length
  }
  const beyond = Math.max(paper, greys[sampleAt(-5)]!, greys[sampleAt(-6)]!)
  const quality =
    (QUALITY_WITHOUT_QUIET + (1 - QUALITY_WITHOUT_QUIET) * quiet) *
    (rise / (lightest - inside)) *
    Math.min(1, (paper - guard) / rise / AMPLE_GUARD_DEPTH) *
    Math.min(1, travel / rise / AMPLE_TRAVEL) *
    Math.min(1, (TOLERATED_BRIGHTENING * rise) / (beyond - inside))
  if (quality < MIN_QUALITY) return null

  const position = findCrossing(greys, sampleAt(-2), inward, paper - BORDER_DEPTH * Math.min(rise, paper - guard))
  return { edge, position, paper, inside, quality }
}

function findCrossing(greys: Float32Array, from: number, direction: number, level: number): number {
  let i = from
  while (greys[i + direction]! > level) i += direction
  return greys[i]! > level ? i + (direction * (greys[i]! - level)) / (greys[i]! - greys[i + direction]!) : i
}
