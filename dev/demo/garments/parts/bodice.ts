import { bunching, folds, gathers } from "../kit/folds"
import { bothSides, curvesOf, mix, path, type Point, symmetric, turned } from "../kit/geometry"
import { ribs, shading, stitches } from "../kit/needlework"
import { type Mark, pair, type Piece, placed } from "../kit/piece"
import { button, label } from "./notions"

/** The right half of a top. The neck's highest point is at y = 0. */
export interface Cut {
  neck: number
  shoulder: Point
  armpit: Point
  waist: Point
  hem: Point
}

export const roundNeck = ({ neck }: Cut, depth: number) =>
  `M0 ${depth}C${neck * 0.6} ${depth} ${neck} ${depth * 0.6} ${neck} 0`
export const vNeck = ({ neck }: Cut, depth: number) => `M0 ${depth}Q${neck * 0.8} ${depth * 0.5} ${neck} 0`

const armhole = ({ shoulder, armpit }: Cut) =>
  path`Q${Math.min(shoulder[0], armpit[0]) - 14} ${mix(shoulder[1], armpit[1], 0.7)} ${armpit}`

export function torso(cut: Cut, neckline: string, marks: Mark[] = [], hemline?: string): Piece {
  const {
    neck,
    shoulder,
    armpit: [armX, armY],
    waist: [waistX, waistY],
    hem: [hemX, hemY],
  } = cut
  const plainHem = `Q${hemX * 0.55} ${hemY + 7} 0 ${hemY + 7}`
  const [above, below] = [(waistY - armY) / 2.5, (hemY - waistY) / 3]
  return {
    outline: symmetric(path`${neckline}Q${mix(neck, shoulder[0], 0.55)} ${shoulder[1] * 0.42} ${shoulder}${armhole(cut)}
      C${armX} ${armY + above} ${waistX} ${waistY - above} ${cut.waist}
      C${waistX} ${waistY + below * 0.5} ${mix(waistX, hemX, 0.75)} ${waistY + below} ${cut.hem}
      ${hemline ?? plainHem}`),
    puff: 15,
    flatEdges: [
      ...bothSides(path`M${shoulder}${armhole(cut)}${neckline}`),
      ...curvesOf(`M${-hemX - 20} ${hemY + 28}H${hemX + 20}`),
    ],
    marks: [
      folds(bothSides(`M${armX + 4} ${armY - 34}q-14 44 -46 84M${armX + 2} ${armY}q-8 60 -28 130`), 6, 3.2),
      ...marks,
    ],
  }
}

export const hemStitches = ({ hem: [x, y] }: Cut, above = 11, thread?: string) =>
  stitches(`M${-x} ${y - above}Q0 ${y - above + 15} ${x} ${y - above}`, thread)

/** The inside of the back, seen through the neck. */
export function innerBack({ neck }: Cut, depth: number, dip = 9): Piece[] {
  const edge = `M${-neck - 2} 1Q0 ${dip * 2} ${neck + 2} 1`
  return [
    {
      outline: `${edge}V${depth + 10}H${-neck - 2}Z`,
      tone: 0.72,
      puff: 2,
      marks: [shading(`M-30 ${depth}H30`, depth * 0.4, 0.3), stitches(`M${-neck} 7Q0 ${dip * 2 + 6} ${neck} 7`)],
    },
    label(dip + 18),
  ]
}

interface Sleeve {
  /** The middle of the opening. */
  end: Point
  width: number
  /** How far the opening is turned outwards, in degrees. */
  tilt: number
  /** Extra width that is gathered into the cuff. */
  fullness?: number
  /** Pieces drawn around the middle of the opening. */
  cuff?: Piece[]
  marks?: Mark[]
}

export function sleeves({ shoulder, armpit }: Cut, { end, width, tilt, fullness = 0, cuff, marks = [] }: Sleeve) {
  const [x, y] = shoulder
  const length = Math.hypot(end[0] - x, end[1] - y)
  const half = width / 2
  const at = (outwards: number, up: number): Point => {
    const [right, down] = turned([outwards, -up], -tilt)
    return [end[0] + right, end[1] + down]
  }
  const blouse = fullness * 2.6 + 2
  const sleeve: Piece = {
    outline: path`M${x - 26} ${y + 4}L${x - 3} ${y - 1}
      C${x + 8 + length * 0.1} ${y + length * 0.04} ${at(half + fullness + length * 0.035, length * 0.5)} ${at(half + fullness, blouse)}
      Q${at(half + fullness, blouse * 0.25)} ${at(half, 0)}Q${at(0, -4)} ${at(-half, 0)}
      Q${at(-half - fullness, blouse * 0.25)} ${at(-half - fullness, blouse)}
      Q${at(-half - fullness, length * 0.3)} ${armpit[0] - 8} ${armpit[1] - 8}L${armpit[0] - 26} ${armpit[1] - 30}Z`,
    grain: -tilt - 3,
    puff: 12,
    flatEdges: path`M${x - 20} ${y + 14}L${armpit[0] - 20} ${armpit[1] - 20}M${at(-half - 12, -14)}L${at(half + 12, -14)}`,
    marks: [
      folds(path`M${x + 4} ${y + 24}Q${armpit[0] + 16} ${armpit[1] - 20} ${at(-half * 0.3, length * 0.12)}`, 7, 4),
      bunching(path`M${at(0, length * 0.85)}L${at(0, -length * 0.15)}`, half + 14, length / 110),
      gathers(path`M${at(-half - 14, 0)}L${at(half + 14, 0)}`, 70, 10, Math.min(3.2, fullness * 0.35)),
      ...(cuff ? [] : [stitches(path`M${at(-half - 6, 10)}Q${at(0, 6)} ${at(half + 6, 10)}`)]),
      ...marks,
    ],
  }
  const cuffs = placed(end, -tilt, ...(cuff ?? []))
  return fullness > 0 ? pair(...cuffs, sleeve) : pair(sleeve, ...cuffs)
}

const cuffOutline = (width: number, length: number) =>
  `M${-width / 2} -6H${width / 2}L${width / 2 - 3} ${length}Q0 ${length + 4} ${3 - width / 2} ${length}Z`

export const ribbedCuff = (width: number, length = 36, spacing = 4): Piece[] => [
  { outline: cuffOutline(width, length), puff: 6, marks: [ribs(spacing)] },
]

export const buttonedCuff = (width: number, colour: string, thread?: string): Piece[] => [
  { outline: cuffOutline(width, 32), grain: 90, marks: [stitches(cuffOutline(width - 7, 28), thread)] },
  button(width / 2 - 12, 17, 3.4, colour),
]

/** Goes under the torso, whose cloth is gathered into it. */
export const ribbedHem = ({ hem: [x, y] }: Cut, length = 36, spacing = 4): Piece => ({
  outline: symmetric(`M0 ${y - 20}H${x + 1}L${x - 4} ${y + length}Q${x / 2} ${y + length + 6} 0 ${y + length + 6}`),
  puff: 6,
  marks: [ribs(spacing)],
})

export const hemGathers = ({ hem: [x, y] }: Cut) => gathers(`M${-x} ${y + 4}H${x}`, 80, 20, 3.6)
