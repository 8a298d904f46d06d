import type { Pixels } from "@zwirn/scanner"
import sharp from "sharp"

/** A picture as a viewer shows it: upright, in 8-bit colour, and on white where it is transparent. */
export async function loadPixels(picture: string | Uint8Array): Promise<Pixels> {
  const { data, info } = await sharp(picture, { autoOrient: true, failOn: "error" })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw({ depth: "uchar" })
    .toBuffer({ resolveWithObject: true })
  return { width: info.width, height: info.height, data, channels: 3 }
}
