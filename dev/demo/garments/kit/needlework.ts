import { rgb } from "../frame"
import { blur } from "./blur"
import { bell, clamp, type Lines, noise } from "./geometry"
import type { Mark } from "./piece"
import type { Surface } from "./surface"

/** A groove, with the tiny puckers that a sewing machine leaves beside it. */
export const seam =
  (lines: Lines, pucker = 0.45): Mark =>
  (surface) =>
    surface.near(lines, 14, (pixel, { along, across, seed }) => {
      const puckers = pucker * noise(along / 8 + seed, across / 26) * bell(across / 6)
      surface.raise(pixel, puckers - 0.9 * bell(across / 1.7))
      surface.darken(pixel, 0.2 * bell(across / 0.7))
    })

/** Topstitching, tone on tone unless a thread colour is given. */
export const stitches =
  (lines: Lines, thread?: string): Mark =>
  (surface) => {
    const colour = thread && rgb(thread)
    surface.near(lines, 8, (pixel, { along, across, seed }) => {
      const stitch = clamp(1 + 1.3 * Math.sin(along * 1.6)) * bell(across / 0.55)
      surface.raise(pixel, 0.2 * noise(along / 6 + seed, across / 20) * bell(across / 4) - 0.4 * bell(across / 1.4))
      if (colour) surface.cover(pixel, colour, 0.8 * stitch)
      else surface.darken(pixel, 0.17 * stitch)
    })
  }

/** The edge of a layer that lies on the cloth. Its shadow falls to the right of a line drawn downwards. */
export const overlap =
  (lines: Lines, depth = 1): Mark =>
  (surface) =>
    surface.near(lines, 12, (pixel, { across, share }) => {
      const strength = depth * clamp(Math.min(share, 1 - share) * 40)
      surface.raise(pixel, -1.1 * strength * Math.tanh(across) * bell(across / 6))
      surface.darken(pixel, 0.36 * strength * clamp(across + 0.6) * Math.exp(-Math.abs(across) / 3))
    })

function knitRib(surface: Surface, pixel: number, distance: number, spacing: number) {
  const rib = Math.cos((2 * Math.PI * distance) / spacing)
  surface.raise(pixel, spacing * 0.035 * rib)
  surface.darken(pixel, 0.01 - 0.045 * rib)
}

/** Ribs that stand across a line, and so fan out around a neckband. */
export const ribsAcross =
  (lines: Lines, reach: number, spacing = 4): Mark =>
  (surface) =>
    surface.near(lines, reach, (pixel, { along }) => knitRib(surface, pixel, along, spacing))

/** Ribs all over a piece, along its grain. */
export const ribs =
  (spacing = 4): Mark =>
  (surface) =>
    surface.alongGrain((pixel, [x]) => knitRib(surface, pixel, x + surface.relief[pixel]! * 0.25, spacing))

const strand = (across: number, phase: number) =>
  Math.sqrt(clamp(1 - ((across - 0.25 * Math.sin(phase)) / 0.27) ** 2)) * (0.75 + 0.3 * Math.cos(phase))

/** Knitted ropes of two strands. */
export const cables =
  (lines: Lines, width: number): Mark =>
  (surface) =>
    surface.near(lines, width, (pixel, { along, across }) => {
      const phase = (along / width) * 2.6
      const rope = Math.max(strand(across / width, phase), strand(across / width, phase + Math.PI))
      const furrow = bell((across / (width * 0.68)) ** 3)
      surface.raise(pixel, width * (0.13 * rope - 0.06 * furrow))
      surface.darken(pixel, 0.16 * furrow * (0.8 - rope))
    })

/** A line of another colour. */
export const stripe =
  (lines: Lines, width: number, colour: string): Mark =>
  (surface) => {
    const paint = rgb(colour)
    surface.near(lines, width, (pixel, { across }) =>
      surface.cover(pixel, paint, clamp((width / 2 - Math.abs(across)) * surface.view.scale + 0.5)),
    )
  }

/** Pale patches where denim has worn. */
export const fading =
  (lines: Lines, width: number, strength: number): Mark =>
  (surface) =>
    surface.near(lines, width * 2.5, (pixel, { along, across, share }) => {
      const streaks = 1 + 0.25 * noise(across / 1.6, along / 16)
      const worn = strength * streaks * bell(across / width) * Math.sin(Math.PI * share)
      surface.bleach(pixel, worn * 0.45)
      surface.darken(pixel, -worn)
    })

/** A soft shadow along a line. */
export const shading =
  (lines: Lines, width: number, strength: number): Mark =>
  (surface) =>
    surface.near(lines, width * 2.5, (pixel, { across }) => surface.darken(pixel, strength * bell(across / width)))

/** A layer that is sewn flat onto a piece and follows its curves, such as a patch pocket or a toe cap. */
export const panel =
  (outline: Lines, { colour, tone = 1 }: { colour?: string; tone?: number } = {}): Mark =>
  async (surface) => {
    const inside = await surface.coverage(outline)
    const soft = blur(inside, surface.width, 1)
    const paint = colour && rgb(colour)
    inside.forEach((share, pixel) => {
      surface.raise(pixel, 1.3 * soft[pixel]!)
      surface.darken(pixel, 0.75 * soft[pixel]! * (1 - share) + share * (1 - tone))
      if (paint) surface.cover(pixel, paint, share)
    })
  }

export const zip =
  (lines: Lines, metal = "#B9B7B2"): Mark =>
  (surface) => {
    const colour = rgb(metal)
    surface.near(lines, 8, (pixel, { along, across }) => {
      const tooth = clamp(0.7 + Math.sin(along * 2) * Math.sign(across)) * clamp(2.6 - Math.abs(across))
      const tape = bell((across / 4.2) ** 3)
      surface.raise(pixel, 0.6 * tooth - 1.2 * tape)
      surface.darken(pixel, 0.4 * tape * (1 - tooth))
      surface.cover(pixel, colour, tooth)
    })
  }
