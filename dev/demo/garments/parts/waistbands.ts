import { gathers } from "../kit/folds"
import { overlap, stitches } from "../kit/needlework"
import { type Mark, pair, type Piece } from "../kit/piece"
import { strap } from "./notions"

const around = (halfWidth: number, y: number) => `M${-halfWidth} ${y}Q0 ${y + 16} ${halfWidth} ${y}`

/** The front dips a little, which shows the inside of the back. */
const waistband = (half: number, marks: Mark[]): Piece[] => [
  { outline: `M${2 - half} 0Q0 -9 ${half - 2} 0V16H${2 - half}Z`, tone: 0.6, puff: 2, marks },
  { outline: `${around(half - 2, 0)}L${half + 1} 23Q0 39 ${-half - 1} 23Z`, grain: 90, puff: 3, shadow: 0.7, marks },
]

export const elasticWaistband = (half: number) =>
  waistband(half, [gathers(around(half + 6, 12), 34, 3.4, 1.1), stitches(around(half, 8) + around(half, 16))])

export const tailoredWaistband = (half: number, fastener: Piece, thread?: string): Piece[] => [
  ...waistband(half, [stitches(around(half, 3) + around(half, 20), thread), overlap("M-10 32V8")]),
  ...pair(...[0.48, 0.9].map((share) => strap(`M${half * share} ${9 - share * 8}l1 29`, 6.5, { shadow: 0.7 }))),
  fastener,
]
