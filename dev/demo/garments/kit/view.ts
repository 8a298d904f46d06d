import { frame } from "../frame"
import { boundsOf, curvesOf, noise, type Point } from "./geometry"
import type { Shape } from "./piece"

export type View = ReturnType<typeof viewOf>

/** Centres a shape in the frame, and bends it a little so that no edge is straight and no two halves are alike. */
export function viewOf({ pieces, slack = 1, size = 1 }: Shape) {
  const { left, right, top, bottom } = boundsOf(
    pieces.flatMap(({ outline, place }) => curvesOf(outline).flatMap((curve) => (place ? curve.map(place) : curve))),
  )
  const scale = size * Math.min((frame.width * 0.85) / (right - left), (frame.height * 0.84) / (bottom - top))
  const originX = frame.width / 2 - (scale * (left + right)) / 2
  const originY = frame.height / 2 - (scale * (top + bottom)) / 2
  const sway = (x: number, y: number) => slack * (2.4 * noise(x / 260 + 3, y / 230) + 0.7 * noise(x / 70, y / 48 + 9))
  return {
    scale,
    toPixel: ([x, y]: Point): Point => [originX + scale * (x + sway(x, y)), originY + scale * (y + sway(y + 500, x))],
    toDrawing(column: number, row: number): Point {
      const [x, y] = [(column - originX) / scale, (row - originY) / scale]
      return [x - sway(x, y), y - sway(y + 500, x)]
    },
  }
}
