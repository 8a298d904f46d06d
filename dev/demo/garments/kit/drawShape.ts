import { frame, type Rgb, rgb } from "../frame"
import { flatLight, type Render } from "../renders"
import { blur } from "./blur"
import { wrinkles } from "./folds"
import { clamp, mix, noise } from "./geometry"
import { illuminate } from "./lighting"
import type { Piece, Shape } from "./piece"
import { Surface } from "./surface"
import { viewOf } from "./view"

const area = frame.width * frame.height

/** The pieces laid down so far. Colours are premultiplied by `cover`. */
const emptyTable = () => ({
  black: new Float32Array(area * 3),
  white: new Float32Array(area),
  cover: new Float32Array(area),
  grain: new Uint8Array(area * 3),
})
type Table = ReturnType<typeof emptyTable>

/** Rounds a piece off towards its free edges. Returns how near each pixel is to a flat one. */
function inflate(surface: Surface, inside: Float32Array, { puff = 4, flatEdges = [] }: Piece) {
  const flat = new Float32Array(inside.length)
  surface.near(flatEdges, Math.max(20, puff * 2.5), (pixel, { share }) => {
    flat[pixel] = Math.max(flat[pixel]!, clamp(Math.min(share, 1 - share) * 10))
  })
  const roundOff = (form: Float32Array, radius: number) =>
    blur(form, surface.width, radius * surface.view.scale).forEach((share, pixel) =>
      surface.raise(pixel, -radius * (1 - share) * (0.7 + 2.2 * (1 - share))),
    )
  roundOff(
    inside.map((share, pixel) => Math.max(share, flat[pixel]! * 0.8)),
    puff,
  )
  roundOff(inside, 0.9)
  return flat
}

function paintOver(surface: Surface, colour: Rgb) {
  surface.everywhere((pixel, [x, y]) => {
    surface.cover(pixel, colour, 1)
    surface.darken(pixel, 0.03 + 0.018 * noise(x / 2, y / 2) + 0.015 * noise(x / 30, y / 40))
  })
}

function shadowOf(inside: Float32Array, width: number, softness: number) {
  const [contact, soft] = [blur(inside, width, softness / 4), blur(inside, width, softness)]
  const fall = (distance: number) => Math.round(distance) * width + Math.round(distance / 2)
  return inside.map(
    (_, pixel) => 0.55 * (contact[pixel - fall(softness / 5)] ?? 0) + 0.45 * (soft[pixel - fall(softness * 0.7)] ?? 0),
  )
}

async function layDown(table: Table, surface: Surface, piece: Piece, shape: Shape, order: number) {
  const inside = await surface.coverage(piece.outline)
  const flat = inflate(surface, inside, piece)
  const colour = piece.colour && rgb(piece.colour)
  if (colour) paintOver(surface, colour)
  else await wrinkles((piece.rumple ?? 1) * (shape.slack ?? 1), order * 3.7 + shape.pieces.length)(surface)
  for (const mark of piece.marks ?? []) await mark(surface)

  const { diffuse, sheen } = illuminate(surface, piece.gloss ?? shape.gloss ?? 0)
  const shadow = shadowOf(inside, surface.width, 7)
  const lift = blur(surface.relief, surface.width, 3)
  const turn = Math.round((surface.grain / 360) * 256)
  inside.forEach((share, pixel) => {
    const target =
      (surface.top + Math.floor(pixel / surface.width)) * frame.width + surface.left + (pixel % surface.width)
    const below = 1 - 0.5 * (piece.shadow ?? 1) * shadow[pixel]! * (1 - 0.6 * flat[pixel]!)
    for (let channel = 0; channel < 3; channel++) {
      const own = surface.paint[pixel * 4 + channel]! * diffuse[pixel]! * (1 - sheen[pixel]!) + 255 * sheen[pixel]!
      table.black[target * 3 + channel] = mix(table.black[target * 3 + channel]! * below, own, share)
    }
    const cloth = (1 - surface.paint[pixel * 4 + 3]!) * diffuse[pixel]! * (1 - sheen[pixel]!)
    table.white[target] = mix(table.white[target]! * below, cloth, share)
    table.cover[target] = mix(table.cover[target]!, 1, share)
    if (!colour && share > table.cover[target] / 2)
      table.grain.set([turn, Math.round(128 + clamp(lift[pixel]! * 1.6, -128, 127)), order], target * 3)
  })
}

/** Lays a shape's pieces over each other as lit reliefs, with a soft shadow on the ground. */
export async function drawShape(shape: Shape): Promise<Render> {
  const view = viewOf(shape)
  const table = emptyTable()
  for (const [order, piece] of shape.pieces.entries())
    await layDown(table, new Surface(piece, view), piece, shape, order)

  const shadow = shadowOf(table.cover, frame.width, 13)
  const black = new Uint8ClampedArray(area * 4)
  table.cover.forEach((cover, pixel) => {
    const alpha = mix(0.34 * shadow[pixel]!, 1, cover)
    for (let channel = 0; channel < 3; channel++) black[pixel * 4 + channel] = table.black[pixel * 3 + channel]! / alpha
    black[pixel * 4 + 3] = alpha * 255
  })
  const white = new Uint8ClampedArray(table.white.map((light) => light * flatLight))
  return { black: new Uint8Array(black.buffer), white: new Uint8Array(white.buffer), grain: table.grain }
}
