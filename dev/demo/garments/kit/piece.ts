import { type Lines, mirror, type Point, turned } from "./geometry"
import type { Surface } from "./surface"

/** Something done to a piece's surface: a fold, a seam, a row of stitches. */
export type Mark = (surface: Surface) => void | Promise<void>

/** One pattern piece. Each lies on top of those before it. */
export interface Piece {
  outline: Lines
  marks?: Mark[]
  /** How far from its edge the piece rounds off. */
  puff?: number
  /** Edges that lie flat, such as a seam or a hem. They hardly round off or cast a shadow. */
  flatEdges?: Lines
  /** The direction of the warp threads, in degrees clockwise from straight down. */
  grain?: number
  /** A colour of its own, for a part that is not cut from the product's cloth. */
  colour?: string
  /** Below 1 for a part that lies in the dark, such as a lining. */
  tone?: number
  gloss?: number
  /** The strength of the piece's random wrinkles. */
  rumple?: number
  /** The strength of the shadow on the pieces below. */
  shadow?: number
  place?: (point: Point) => Point
}

export interface Shape {
  pieces: Piece[]
  /** 0 for wool, about 0.3 for leather. */
  gloss?: number
  /** How much outlines waver and surfaces wrinkle: 1 for a shirt, near 0 for a shoe. */
  slack?: number
  /** The share of the usual picture area that the shape takes up. */
  size?: number
}

const moved = (pieces: Piece[], move: (point: Point) => Point) =>
  pieces.map((piece): Piece => ({ ...piece, place: (point) => move(piece.place?.(point) ?? point) }))

export const mirrored = (...pieces: Piece[]) => moved(pieces, mirror)

export const pair = (...pieces: Piece[]) => [...mirrored(...pieces), ...pieces]

export const placed = ([x, y]: Point, turn: number, ...pieces: Piece[]) =>
  moved(pieces, (point) => {
    const [turnedX, turnedY] = turned(point, turn)
    return [x + turnedX, y + turnedY]
  })
