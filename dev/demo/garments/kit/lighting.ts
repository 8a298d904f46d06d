import { blur } from "./blur"
import { clamp } from "./geometry"
import type { Surface } from "./surface"

/** Unit vectors towards a soft box at the upper left, and halfway between it and the camera. */
const lamp = { x: -0.55, y: -0.39, z: 0.74 }
const glint = { x: -0.33, y: -0.26, z: 0.907 }

/** Lights a relief. `diffuse` multiplies the colour and is 1 on a flat spot; `sheen` is white on top of it. */
export function illuminate({ relief, tone, wash, width, view }: Surface, gloss: number) {
  const surroundings = blur(relief, width, 6 * view.scale)
  const diffuse = new Float32Array(relief.length)
  const sheen = new Float32Array(relief.length)
  relief.forEach((height, pixel) => {
    const column = pixel % width
    const left = column > 0 ? relief[pixel - 1]! : height
    const right = column < width - 1 ? relief[pixel + 1]! : height
    const slopeX = ((right - left) * view.scale) / 2
    const slopeY = (((relief[pixel + width] ?? height) - (relief[pixel - width] ?? height)) * view.scale) / 2
    const upright = 1 / Math.sqrt(1 + slopeX * slopeX + slopeY * slopeY)
    const toLamp = Math.max(0, lamp.z - slopeX * lamp.x - slopeY * lamp.y) * upright
    const toGlint = Math.max(0, glint.z - slopeX * glint.x - slopeY * glint.y) * upright
    const openness = (1 + clamp((height - surroundings[pixel]!) * 0.04, -0.3, 0.03)) * tone[pixel]!
    const lit = 0.4 + 0.18 * upright + (0.42 * toLamp) / lamp.z
    const highlight = 0.65 * toGlint ** 44 + 0.3 * toGlint ** 12
    diffuse[pixel] = lit * openness
    sheen[pixel] = (0.45 * Math.max(0, lit - 0.76) ** 2 + gloss * highlight + wash[pixel]!) * openness
  })
  return { diffuse, sheen }
}
