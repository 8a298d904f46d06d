import { gathers, relief, softAbs } from "../kit/folds"
import { clamp, mix, noise, type Point, spread } from "../kit/geometry"
import { stitches } from "../kit/needlework"
import type { Mark, Piece } from "../kit/piece"

interface Drape {
  /** The right ends of the upper and lower edge. */
  top: Point
  hem: Point
  folds: number
  depth: number
  pleated?: boolean
  gathered?: boolean
  marks?: Mark[]
}

/** Cloth that falls from a waist in widening folds. The hem swings out wherever a fold comes forward. */
export function drapedSkirt({ top, hem, folds, depth, pleated, gathered, marks = [] }: Drape): Piece {
  const length = hem[1] - top[1]
  const halfWidth = (down: number) => mix(top[0], hem[0], 0.82 * down + 0.18 * (1 - Math.exp(-down * 7)))

  function heightAt(side: number, down: number) {
    if (pleated) {
      const phase = (side + 0.012 * noise(side * 4, down * 1.5)) * folds * Math.PI
      return (
        mix(0.3, 1, down) * (0.5 * Math.sin(phase) + 0.17 * Math.sin(2 * phase) + 1.3 * noise(side * 2.2, down * 0.4))
      )
    }
    const phase = (side * folds) / 2 + 0.42 * noise(side * folds * 0.3 + hem[1], down * 0.7)
    const start = 0.12 + 0.2 * noise(side * 3, top[1])
    return (softAbs(Math.sin(phase * Math.PI), 0.1) - 0.72) * clamp((down - start + 0.2) / 1.05) ** 1.1
  }

  const sag = (hem[0] - top[0]) * 0.16 + 5
  const hemline = (above: number) =>
    spread(1, -1, 300).map((side): Point => [
      side * hem[0],
      hem[1] - above + sag * (1 - side * side) + 0.4 * depth * heightAt(side, 1),
    ])
  const edge = spread(0, 0.97, 80).map((down): Point => [halfWidth(down), top[1] + down * length])
  const waistline = `M${-top[0] - 8} ${top[1]}H${top[0] + 8}`
  return {
    outline: [[...edge, ...hemline(0), ...edge.map(([x, y]): Point => [-x, y]).reverse()]],
    puff: 11,
    rumple: 0.45,
    flatEdges: [hemline(0)],
    marks: [
      relief(([x, y]) => {
        const down = clamp((y - top[1]) / length, 0, 1.1)
        return depth * heightAt(x / halfWidth(down), down)
      }),
      ...(gathered ? [gathers(waistline, Math.min(190, length), 9, 3.6)] : []),
      ...(pleated ? [] : [stitches([hemline(6)])]),
      ...marks,
    ],
  }
}
