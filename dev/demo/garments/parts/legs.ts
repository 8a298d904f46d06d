import { bunching, folds } from "../kit/folds"
import { bothSides, mix, path, type Point, symmetric } from "../kit/geometry"
import { fading, overlap, seam, stitches } from "../kit/needlework"
import { type Mark, pair, type Piece } from "../kit/piece"
import { brass, button, denimThread, horn, strap, stud } from "./notions"
import { tailoredWaistband } from "./waistbands"

/** The right leg. Knee and hem give the x of the inner and the outer seam. */
export interface Leg {
  waist: number
  hip: number
  length: number
  knee: [inner: number, outer: number]
  hem: [inner: number, outer: number]
}

const crotch = 172
const kneeHeight = ({ length }: Leg) => mix(crotch, length, 0.45)

function outerSeam(leg: Leg, inset: number) {
  const { waist, hip, knee, hem, length } = leg
  return `${waist - inset} 20Q${hip - inset - 3} 74 ${hip - inset} 136C${hip - inset + 2} ${crotch + 10} ${knee[1] - inset} ${kneeHeight(leg)} ${hem[1] - inset} ${length - 3}`
}

export const middleOf = ({ hip, hem, length }: Leg, from: number, to: number) => {
  const at = (share: number): Point => [mix(hip * 0.47, (hem[0] + hem[1]) / 2, share), length * share]
  return bothSides(path`M${at(from)}L${at(to)}`)
}

export function legs(leg: Leg, marks: Mark[], thread?: string): Piece {
  const { knee, hem, length } = leg
  return {
    outline: symmetric(
      `M0 20L${outerSeam(leg, 0)}Q${(hem[0] + hem[1]) / 2} ${length + 6} ${hem[0]} ${length + 2}Q${knee[0]} ${kneeHeight(leg)} 3 ${crotch + 5}L0 ${crotch}`,
    ),
    puff: 14,
    flatEdges: bothSides(`M-20 18H${leg.waist}M${hem[0]} ${length + 6}H${hem[1]}`),
    marks: [
      seam(`M0 24V${crotch}`),
      seam(bothSides(`M${outerSeam(leg, 5)}`), 0.7),
      folds(bothSides(`M-6 ${crotch}q40 -10 84 -42M4 ${crotch - 10}q22 50 26 170`), 6, 2.6),
      stitches(
        bothSides(`M${hem[0]} ${length - 9}Q${(hem[0] + hem[1]) / 2} ${length - 5} ${hem[1]} ${length - 14}`),
        thread,
      ),
      ...marks,
    ],
  }
}

const fly = (thread?: string) => [overlap("M0 136V26", 0.8), stitches("M21 30V108Q20 130 1 134", thread)]
export const slantPockets = ({ waist, hip }: Leg) => [
  overlap(`M${waist - 20} 26L${hip - 3} 112M${3 - hip} 112L${20 - waist} 26`),
  stitches(bothSides(`M${waist - 25} 26L${hip - 6} 118`)),
]
export const turnUps = ({ hem, length }: Leg, tone: number) =>
  pair(
    strap(`M${hem[0] - 2} ${length - 6}Q${(hem[0] + hem[1]) / 2} ${length - 2} ${hem[1] + 1} ${length - 12}`, 22, {
      tone,
    }),
  )

export function fivePocket(leg: Leg, ...more: Piece[]): Piece[] {
  const { waist, hip } = leg
  const pocket = (gap: number) => `M${42 - gap} 28Q${46 - gap} ${68 + gap} ${hip - 8} ${70 + gap}`
  const marks = [
    ...fly(denimThread),
    stitches("M16 30V106Q15 124 1 128", denimThread),
    overlap(`${pocket(0)}M${8 - hip} 70Q-46 68 -42 28`, 1.3),
    stitches(bothSides(pocket(3) + pocket(7)), denimThread),
    fading(middleOf(leg, 0.08, 0.8), 26, 0.2),
    fading(bothSides("M10 136L92 108M10 152L96 140M14 170L90 174"), 3, 0.13),
    fading(bothSides(`M${outerSeam(leg, 9)}`), 2, 0.16),
    bunching(middleOf(leg, 0.42, 0.76), 44, 3.4),
    bunching(middleOf(leg, 0.72, 1.1), 44, 4.4),
  ]
  return [
    legs(leg, marks, denimThread),
    ...tailoredWaistband(waist, stud(0, 19, 6, brass), denimThread),
    ...pair(stud(hip - 14, 74, 2.6, brass)),
    ...more,
  ]
}

export function tailored(leg: Leg, marks: Mark[]): Piece[] {
  const pressedCrease = folds(middleOf(leg, -0.1, 1.5), 3.5, 2.2)
  return [
    legs(leg, [...fly(), ...slantPockets(leg), pressedCrease, ...marks]),
    ...tailoredWaistband(leg.waist, button(0, 19, 5, horn)),
  ]
}
