import sharp from "sharp"
import { type Fabric, loadFabric, type Tiles } from "./fabrics/fabric"
import { neutralWeave, tileSize } from "./fabrics/tile"
import { frame, pictureGround } from "./frame"
import { flatLight, readRender, type Render } from "./renders"
import type { ShapeName } from "./shapes"

const turns = Array.from({ length: 256 }, (_, turn) => (turn / 128) * Math.PI)
const [sines, cosines] = [Float32Array.from(turns, Math.sin), Float32Array.from(turns, Math.cos)]

/** Finds for each pixel of cloth its spot on a fabric's tile, so that prints turn with a sleeve and bend in a fold. */
function mapCloth({ white, grain }: Render, texelsPerPixel: number) {
  const pixels = new Int32Array(white.length)
  const texels = new Int32Array(white.length)
  let count = 0
  for (let pixel = 0; pixel < white.length; pixel++) {
    // Fainter values are the noise of lossy compression.
    if (white[pixel]! < 6) continue
    const sin = sines[grain[pixel * 3]!]!
    const cos = cosines[grain[pixel * 3]!]!
    const lift = grain[pixel * 3 + 1]!
    const x = ((pixel % frame.width) - frame.width / 2) * texelsPerPixel + lift * 0.35
    const y = Math.floor(pixel / frame.width) * texelsPerPixel - lift * 0.7
    const column = Math.floor(x * cos + y * sin + grain[pixel * 3 + 2]! * 83) & (tileSize - 1)
    const row = Math.floor(y * cos - x * sin) & (tileSize - 1)
    pixels[count] = pixel
    texels[count++] = row * tileSize + column
  }
  return { pixels: pixels.subarray(0, count), texels, white }
}

type ClothMap = ReturnType<typeof mapCloth>

/** The part of the frame that a shape and its shadow take up. Shapes are centred, so the margins are even. */
function visibleRegion({ black }: Render) {
  let [left, top] = [frame.width, frame.height]
  for (let y = 0; y < frame.height; y += 4)
    for (let x = 0; x < frame.width; x += 4) {
      if (black[(y * frame.width + x) * 4 + 3]! < 2) continue
      left = Math.min(left, x, frame.width - x)
      top = Math.min(top, y, frame.height - y)
    }
  return { left, top, width: frame.width - 2 * left, height: frame.height - 2 * top }
}

const lightUnit = Math.round(2 ** 22 / (flatLight * neutralWeave))

/** Runs for every picture, so it keeps to integers: `light` has twelve bits behind the point. */
function addCloth(
  picture: Uint8ClampedArray,
  channels: number,
  { pixels, texels, white }: ClothMap,
  { print, weave, palette }: Tiles,
) {
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index]!
    const texel = texels[index]!
    const light = (white[pixel]! * weave[texel]! * lightUnit) >> 10
    const colour = palette[print[texel]!]!
    const at = pixel * channels
    picture[at]! += ((colour >> 16) * light) >> 12
    picture[at + 1]! += (((colour >> 8) & 255) * light) >> 12
    picture[at + 2]! += ((colour & 255) * light) >> 12
  }
}

export type Dyer = Awaited<ReturnType<typeof loadDyer>>

/** Prepares a shape once, after which each fabric costs a single pass: black + fabric × white. */
export async function loadDyer(shape: ShapeName) {
  const render = await readRender(shape)
  const cloth = mapCloth(render, shape === "swatch" ? 1 : 2)
  const onGround = await sharp(render.black, { raw: { ...frame, channels: 4 } })
    .flatten({ background: pictureGround })
    .raw()
    .toBuffer()

  async function dye(fabric: Fabric, base: Uint8Array, channels: 3 | 4) {
    const tiles = await loadFabric(fabric)
    const picture = new Uint8Array(base)
    addCloth(new Uint8ClampedArray(picture.buffer), channels, cloth, tiles)
    return sharp(picture, { raw: { ...frame, channels } })
  }

  return {
    onGround: (fabric: Fabric) => dye(fabric, onGround, 3),
    cutOut: async (fabric: Fabric) => (await dye(fabric, render.black, 4)).extract(visibleRegion(render)),
  }
}
