import { GREEN, type Pixels } from "./pixels"
import { sampleProfile } from "./profile"
import { findRegions } from "./regions"
import { findSpans, type Span } from "./spans"
import { CODE_EDGES, DIGIT_MODULES, HALF_SLOTS, patternOf, SLOTS, spellEan, SYMBOLS } from "./symbology"

/** The work of `readBarcode`, which pauses every few milliseconds so that its caller can keep a screen responsive. */
export function* readBarcodeInSteps(pixels: Pixels): Generator<void, string | null> {
  const seen = new Set<string>()
  for (const { centre, across, length, height } of (yield* findRegions(pixels)).slice(0, 6)) {
    for (const share of [0, 0.1, -0.1, 0.2, -0.2, 0.3, -0.3]) {
      const { greys } = sampleProfile(pixels, {
        centre: { x: centre.x - share * height * across.y, y: centre.y + share * height * across.x },
        across,
        coreLength: length,
        length: 2 * length,
        thickness: height / 10,
        step: length / 350,
        colour: GREEN,
      })
      const span = findSpans(greys).find(({ edges }) => edges.length === CODE_EDGES)
      const ean = span && readEdges(span)
      if (ean && seen.has(ean)) return ean
      if (ean) seen.add(ean)
      yield
    }
  }
  return null
}

function readEdges({ edges }: Span): string | null {
  const positions = Float32Array.from(edges, (edge) => edge.position)
  const symbols = Array.from({ length: SLOTS }, (_, slot) => {
    const first = 4 * slot + (slot < HALF_SLOTS ? 3 : 8)
    const module = (positions[first + 4]! - positions[first]!) / DIGIT_MODULES
    let pattern = 0
    for (let edge = slot < HALF_SLOTS ? 1 : 0; edge < 4; edge++) {
      pattern ^= (1 << Math.round((positions[first + 4]! - positions[first + edge]!) / module)) - 1
    }
    return Array.from({ length: SYMBOLS }, (_, symbol) => patternOf(slot, symbol)).indexOf(pattern)
  })
  return symbols.includes(-1) ? null : spellEan(symbols)
}
