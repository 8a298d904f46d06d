/** A picture, row by row without padding: grey, RGB or RGBA. Alpha is ignored. */
export type Pixels = {
  width: number
  height: number
  data: Uint8Array | Uint8ClampedArray
  channels: 1 | 3 | 4
}

export type Point = { x: number; y: number }

export const RED = 0
export const GREEN = 1
export type Colour = typeof RED | typeof GREEN

/** Where a colour lies within a pixel. Reading one channel spares a conversion of the whole picture to grey. */
export const channelOf = (pixels: Pixels, colour: Colour) => (pixels.channels === 1 ? 0 : colour)

export const distanceFromCentre = ({ width, height }: Pixels, { x, y }: Point) =>
  Math.hypot(x - width / 2, y - height / 2)
