import { z } from "zod"

/** Either a path on this server, `/pictures/<hash>`, or an `https` link from a feed. */
export const picture = z.string()

export const PICTURE_PATH = "/pictures/"

const WIDEST = 1600
const PICTURE_WIDTHS = [160, 320, 480, 720, 1080, WIDEST]

/** The narrowest served width that fills so many pixels. */
export const servedWidth = (pixels = WIDEST) => PICTURE_WIDTHS.find((width) => width >= pixels) ?? WIDEST

export const pictureUrl = (apiUrl: string, source: string, pixels: number) =>
  source.startsWith(PICTURE_PATH) ? `${apiUrl}${source}?width=${servedWidth(pixels)}` : source
