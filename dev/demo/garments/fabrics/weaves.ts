import { mix } from "../kit/geometry"
import { seededRandom } from "../random"
import { tileSize } from "./tile"

const { fraction } = seededRandom(2)
const specks = new Float32Array(256 * 256).map(() => fraction() * 2 - 1)

/** Smooth noise in cells of the given size. Sizes are powers of two, so that it repeats with the tile. */
function fleck(x: number, y: number, width: number, height: number) {
  const left = Math.floor(x / width)
  const right = (left + 1) % (tileSize / width)
  const row = Math.floor(y / height)
  const nextRow = (row + 1) % (tileSize / height)
  const above = mix(specks[row * 256 + left]!, specks[row * 256 + right]!, x / width - left)
  const below = mix(specks[nextRow * 256 + left]!, specks[nextRow * 256 + right]!, x / width - left)
  return mix(above, below, y / height - row)
}

const wave = (distance: number, period: number) => Math.sin((2 * Math.PI * distance) / period)
const zigzag = (distance: number, period: number) => Math.abs((distance % period) - period / 2)

/** How much lighter or darker the threads make each spot of a tile. */
export const weaves = {
  smooth: (x, y) => 0.012 * fleck(x, y, 2, 2),
  plain: (x, y) => 0.022 * (fleck(x, y, 2, 4) + fleck(x, y, 4, 2)),
  marl: (x, y) => 0.07 * fleck(x, y, 8, 2) + 0.05 * fleck(x, y, 2, 2),
  linen: (x, y) => 0.05 * (fleck(x, y, 2, 32) + fleck(x, y, 32, 2)),
  twill: (x, y) => 0.022 * wave(x + y, 8) + 0.025 * fleck(x, y, 2, 2),
  denim: (x, y) => 0.045 * wave(x + y, 8) + 0.08 * fleck(x, y, 2, 16) + 0.09 * fleck(x, y, 2, 2),
  stonewash: (x, y) => 0.04 * wave(x + y, 8) + 0.12 * fleck(x, y, 2, 4) + 0.05 * fleck(x, y, 8, 16),
  cord: (x, y) => 0.09 * wave(x, tileSize / 56) + 0.03 * fleck(x, y, 2, 4) + 0.02 * fleck(x, y, 32, 64),
  felt: (x, y) => 0.055 * fleck(x, y, 2, 2) + 0.03 * fleck(x, y, 4, 4),
  herringbone: (x, y) => 0.12 * wave(y + zigzag(x, 32), tileSize / 48) + 0.08 * fleck(x, y, 2, 2),
  knit: (x, y) =>
    0.04 * wave(x, tileSize / 48) + 0.045 * wave(y + 1.4 * zigzag(x, tileSize / 48), 8) + 0.05 * fleck(x, y, 4, 2),
  leather: (x, y) => 0.03 * fleck(x, y, 4, 4) + 0.02 * fleck(x, y, 64, 64),
  suede: (x, y) => 0.04 * fleck(x, y, 2, 2) + 0.03 * fleck(x, y, 16, 8) + 0.04 * fleck(x, y, 32, 64),
} satisfies Record<string, (x: number, y: number) => number>

export type Weave = keyof typeof weaves
