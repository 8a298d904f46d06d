import { channelOf, GREEN, type Pixels } from "../pixels"

const PIXELS_PER_STEP = 20_000

/** A smaller, grey picture. Each pixel is the mean of four, which halves the noise at a cost that no factor raises. */
export function* shrink(pixels: Pixels, factor: number): Generator<void, Pixels> {
  const { data, channels } = pixels
  const width = Math.floor(pixels.width / factor)
  const height = Math.floor(pixels.height / factor)
  const greys = new Uint8Array(width * height)
  const right = Math.floor(factor / 2) * channels
  const down = right * pixels.width
  const columns = Int32Array.from({ length: width }, (_, x) => Math.floor(x * factor) * channels)
  for (let y = 0, pixel = 0; y < height; y++) {
    const row = Math.floor(y * factor) * pixels.width * channels + channelOf(pixels, GREEN)
    for (let x = 0; x < width; x++) {
      const at = row + columns[x]!
      greys[pixel++] = (data[at]! + data[at + right]! + data[at + down]! + data[at + right + down]!) >> 2
    }
    if (pixel % PIXELS_PER_STEP < width) yield
  }
  return { width, height, data: greys, channels: 1 }
}
