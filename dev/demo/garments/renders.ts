import { join } from "node:path"
import sharp from "sharp"
import { frame } from "./frame"
import type { ShapeName } from "./shapes"

/** A shape, lit but not yet dyed. */
export interface Render {
  /** RGBA: the shape in black cloth, which leaves its sheen, its buttons and soles, and its shadow. */
  black: Uint8Array
  /** Grey: what white cloth adds to that. */
  white: Uint8Array
  /** Three bytes that say how the cloth lies: its turn in 256ths, its height, and the number of its piece. */
  grain: Uint8Array
}

/** The value of flat cloth in the white render. It leaves room for slopes that face the light. */
export const flatLight = 200

const fileOf = (shape: ShapeName, layer: keyof Render) => join(import.meta.dirname, "renders", `${shape}.${layer}.webp`)

export async function writeRender(shape: ShapeName, { black, white, grain }: Render) {
  const image = (pixels: Uint8Array, channels: 1 | 3 | 4) => sharp(pixels, { raw: { ...frame, channels } })
  await image(black, 4).webp({ quality: 90, smartSubsample: true }).toFile(fileOf(shape, "black"))
  await image(white, 1).webp({ quality: 92 }).toFile(fileOf(shape, "white"))
  await image(grain, 3).webp({ lossless: true }).toFile(fileOf(shape, "grain"))
}

export async function readRender(shape: ShapeName): Promise<Render> {
  const [black, white, grain] = await Promise.all([
    sharp(fileOf(shape, "black")).ensureAlpha().raw().toBuffer(),
    sharp(fileOf(shape, "white")).extractChannel("green").raw().toBuffer(),
    sharp(fileOf(shape, "grain")).raw().toBuffer(),
  ])
  return { black, white, grain }
}
