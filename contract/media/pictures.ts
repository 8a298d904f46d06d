import { z } from "zod"
import { line } from "../fields"

/** Either a path on this server, `/pictures/<hash>`, or an `https` link from a feed. */
export const picture = z.string()

export const chosenPicture = line(10_000)

const MAX_MEGABYTES = 20
export const MAX_MEGAPIXELS = 50
export const MAX_PICTURE_BYTES = MAX_MEGABYTES * 1024 * 1024

export const pictureLimits = {
  de: `Ein Bild darf höchstens ${MAX_MEGABYTES} MB und ${MAX_MEGAPIXELS} Megapixel haben.`,
  en: `A picture may have at most ${MAX_MEGABYTES} MB and ${MAX_MEGAPIXELS} megapixels.`,
}

export const PICTURE_PATH = "/pictures/"

const WIDEST = 1600
const PICTURE_WIDTHS = [160, 320, 480, 720, 1080, WIDEST]

/** The narrowest served width that fills so many pixels. */
export const servedWidth = (pixels = WIDEST) => PICTURE_WIDTHS.find((width) => width >= pixels) ?? WIDEST

export const pictureUrl = (apiUrl: string, source: string, pixels: number) =>
  source.startsWith(PICTURE_PATH) ? `${apiUrl}${source}?width=${servedWidth(pixels)}` : source
