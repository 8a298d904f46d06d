import { createNoise2D } from "simplex-noise"
import { svgPathProperties } from "svg-path-properties"
import { seededRandom } from "../random"

/** Shapes are drawn around x = 0, with y growing downwards. A centimetre of clothing is about 5.5 units. */
export type Point = readonly [x: number, y: number]

/** One or more curves: SVG path data in which each starts with an absolute M, or their points. */
export type Lines = string | Point[][]

export const noise = createNoise2D(seededRandom(1).fraction)
export const clamp = (value: number, low = 0, high = 1) => Math.min(high, Math.max(low, value))
export const mix = (from: number, to: number, share: number) => from + (to - from) * share
export const bell = (distance: number) => Math.exp(-distance * distance)
const radians = (degrees: number) => (degrees * Math.PI) / 180

/** Evenly spaced values, both ends included. */
export const spread = (from: number, to: number, count: number) =>
  Array.from({ length: count }, (_, index) => mix(from, to, index / Math.max(1, count - 1)))

/** Path data in which a point may stand for its two coordinates. */
export const path = (texts: TemplateStringsArray, ...values: (Point | number | string)[]) =>
  String.raw(texts, ...values)

export function curvesOf(lines: Lines): Point[][] {
  if (typeof lines !== "string") return lines
  return lines
    .trim()
    .split(/(?=M)/)
    .map((data) => {
      const curve = new svgPathProperties(data)
      const length = curve.getTotalLength()
      return spread(0, length, Math.max(16, Math.ceil(length / 2))).map((distance) => {
        const { x, y } = curve.getPointAtLength(distance)
        return [x, y]
      })
    })
}

export const mirror = ([x, y]: Point): Point => [-x, y]

/** Turns clockwise around the origin. */
export function turned([x, y]: Point, degrees: number): Point {
  const [sin, cos] = [Math.sin(radians(degrees)), Math.cos(radians(degrees))]
  return [x * cos - y * sin, x * sin + y * cos]
}

export const bothSides = (lines: Lines) => curvesOf(lines).flatMap((curve) => [curve, curve.map(mirror)])

/** Completes the right half of an outline, which starts and ends at x = 0. */
export const symmetric = (half: Lines) => curvesOf(half).map((curve) => [...curve, ...curve.map(mirror).reverse()])

/** The outline of a band that follows a line. */
export const band = (lines: Lines, width: number, endWidth = width) =>
  curvesOf(lines).map((curve) => {
    const edge = (side: number) =>
      curve.map((point, index): Point => {
        const [fromX, fromY] = curve[index - 1] ?? point
        const [toX, toY] = curve[index + 1] ?? point
        const reach = (side * mix(width, endWidth, index / curve.length)) / Math.hypot(toX - fromX, toY - fromY)
        return [point[0] + (fromY - toY) * reach, point[1] + (toX - fromX) * reach]
      })
    return [...edge(0.5), ...edge(-0.5).reverse()]
  })

export const oval = (x: number, y: number, radius: number, radiusY = radius) => [
  spread(0, 2 * Math.PI, 64).map((angle): Point => [x + radius * Math.cos(angle), y + radiusY * Math.sin(angle)]),
]

/** A rounded rectangle around a centre. */
export function box(x: number, y: number, width: number, height: number, r = 2) {
  const [across, down] = [width - 2 * r, height - 2 * r]
  return `M${x - across / 2} ${y - height / 2}h${across}q${r} 0 ${r} ${r}v${down}q0 ${r} ${-r} ${r}
    h${-across}q${-r} 0 ${-r} ${-r}v${-down}q0 ${-r} ${r} ${-r}`
}

export function boundsOf(points: Point[]) {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)]
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) }
}
