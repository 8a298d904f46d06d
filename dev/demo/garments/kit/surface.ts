import sharp from "sharp"
import { frame, type Rgb } from "../frame"
import { boundsOf, clamp, curvesOf, type Lines, mix, type Point, turned } from "./geometry"
import type { Piece } from "./piece"
import type { View } from "./view"

/** Where a pixel lies in relation to a curve, in drawing units. */
export interface Spot {
  along: number
  across: number
  /** 0 at the curve's start, 1 at its end. */
  share: number
  /** Differs from curve to curve, to vary their noise. */
  seed: number
}

const shadowMargin = 40

/** The pixels of one piece while it is being worked on. */
export class Surface {
  readonly left: number
  readonly top: number
  readonly width: number
  readonly height: number
  /** Height above the table, in drawing units. */
  readonly relief: Float32Array
  /** A factor on the colour. */
  readonly tone: Float32Array
  /** White that is added whatever the colour, as on worn denim. */
  readonly wash: Float32Array
  /** Premultiplied RGBA of whatever covers the cloth. */
  readonly paint: Float32Array

  constructor(
    private readonly piece: Piece,
    readonly view: View,
  ) {
    const { left, right, top, bottom } = boundsOf(this.inFrame(piece.outline).flat())
    this.left = Math.max(0, Math.floor(left) - shadowMargin)
    this.top = Math.max(0, Math.floor(top) - shadowMargin)
    this.width = Math.min(frame.width, Math.ceil(right) + shadowMargin) - this.left
    this.height = Math.min(frame.height, Math.ceil(bottom) + shadowMargin) - this.top
    const area = this.width * this.height
    this.relief = new Float32Array(area)
    this.tone = new Float32Array(area).fill(piece.tone ?? 1)
    this.wash = new Float32Array(area)
    this.paint = new Float32Array(area * 4)
  }

  /** The direction of the warp threads once the piece is in place, in degrees. */
  get grain() {
    const [fromX, fromY] = this.inPlace([0, 0])
    const [toX, toY] = this.inPlace(turned([0, 1], this.piece.grain ?? 0))
    return (Math.atan2(fromX - toX, toY - fromY) * 180) / Math.PI
  }

  raise(pixel: number, height: number) {
    this.relief[pixel]! += height
  }

  darken(pixel: number, share: number) {
    this.tone[pixel]! *= 1 - share
  }

  bleach(pixel: number, share: number) {
    this.wash[pixel]! += share
  }

  cover(pixel: number, colour: Rgb, opacity: number) {
    for (let channel = 0; channel < 4; channel++)
      this.paint[pixel * 4 + channel] = mix(this.paint[pixel * 4 + channel]!, colour[channel] ?? 1, opacity)
  }

  /** How much of each pixel lies inside an outline. */
  async coverage(outline: Lines) {
    const { left, top, width, height } = this
    const data = this.inFrame(outline).map((curve) => `M${curve.join(" ")}Z`)
    const svg = `<svg width="${width}" height="${height}" viewBox="${left} ${top} ${width} ${height}">
      <path fill-rule="evenodd" d="${data.join("")}"/></svg>`
    const alpha = await sharp(Buffer.from(svg)).extractChannel("alpha").raw().toBuffer()
    return new Float32Array(alpha).map((value) => value / 255)
  }

  /** Visits every pixel with its position in the whole shape. */
  everywhere(visit: (pixel: number, point: Point) => void) {
    for (let row = 0; row < this.height; row++)
      for (let column = 0; column < this.width; column++)
        visit(row * this.width + column, this.view.toDrawing(this.left + column, this.top + row))
  }

  /** Visits every pixel with its position on the cloth, where y follows the grain. */
  alongGrain(visit: (pixel: number, point: Point) => void) {
    const { grain } = this
    this.everywhere((pixel, point) => visit(pixel, turned(point, -grain)))
  }

  /** Visits, curve by curve, the pixels within reach of it. */
  near(lines: Lines, reach: number, visit: (pixel: number, spot: Spot) => void) {
    const { scale } = this.view
    for (const curve of this.inFrame(lines)) {
      const { pixels, along, across, length } = this.measure(curve, reach * scale)
      const seed = curve.reduce((sum, [x, y]) => sum + x + y, 0) % 97
      for (const pixel of pixels)
        visit(pixel, {
          along: along[pixel]! / scale,
          across: across[pixel]! / scale,
          share: clamp(along[pixel]! / length),
          seed,
        })
    }
  }

  private measure(curve: Point[], reach: number) {
    const along = new Float32Array(this.relief.length)
    const across = new Float32Array(this.relief.length).fill(Infinity)
    const pixels: number[] = []
    let length = 0
    for (const [index, to] of curve.entries()) {
      const from = curve[index - 1] ?? to
      const [x, y] = [from[0] - this.left - 0.5, from[1] - this.top - 0.5]
      const [stepX, stepY] = [to[0] - from[0], to[1] - from[1]]
      const step = Math.hypot(stepX, stepY)
      if (step === 0) continue
      const around = reach + step
      for (let row = Math.max(0, Math.floor(y - around)); row < Math.min(this.height, y + around); row++)
        for (let column = Math.max(0, Math.floor(x - around)); column < Math.min(this.width, x + around); column++) {
          const share = clamp(((column - x) * stepX + (row - y) * stepY) / (step * step))
          const offX = column - x - share * stepX
          const offY = row - y - share * stepY
          const distance = Math.sqrt(offX * offX + offY * offY)
          const pixel = row * this.width + column
          if (distance > reach || distance >= Math.abs(across[pixel]!)) continue
          if (across[pixel] === Infinity) pixels.push(pixel)
          across[pixel] = offX * stepY > offY * stepX ? distance : -distance
          along[pixel] = length + share * step
        }
      length += step
    }
    return { pixels, along, across, length }
  }

  private inPlace(point: Point) {
    return this.piece.place?.(point) ?? point
  }

  private inFrame(lines: Lines) {
    return curvesOf(lines).map((curve) => curve.map((point) => this.view.toPixel(this.inPlace(point))))
  }
}
