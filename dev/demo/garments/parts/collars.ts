import { folds } from "../kit/folds"
import { bothSides, curvesOf, mirror, symmetric } from "../kit/geometry"
import { ribsAcross, seam, shading, stitches } from "../kit/needlework"
import { pair, type Piece } from "../kit/piece"
import type { Cut } from "./bodice"
import { strap } from "./notions"

/** A ribbed band around the back of the neck and along the given front neckline. */
export function neckband({ neck }: Cut, neckline: string, width: number, spacing = 3.4): Piece[] {
  const front = curvesOf(neckline).map((half) => [...half.slice(1, -1).map(mirror).reverse(), ...half.slice(0, -1)])
  const back = `M${-neck - 2} ${width * 0.4}Q0 ${8 + width * 0.6} ${neck + 2} ${width * 0.4}`
  return [
    strap(back, width * 0.85, { tone: 0.9, shadow: 0.6, marks: [ribsAcross(back, width, spacing)] }),
    strap(front, width, { shadow: 0.55, marks: [ribsAcross(front, width, spacing)] }),
  ]
}

const collarStand: Piece = {
  outline: symmetric("M0 -20Q20 -20 34 -22L42 8Q20 4 0 4"),
  tone: 0.85,
  grain: 90,
  marks: [seam("M-38 -6Q0 -9 38 -6", 0.2)],
}

export const shirtCollar = (thread?: string): Piece[] => [
  collarStand,
  ...pair({
    outline: "M33 -22C42 -16 50 -2 54 10Q54 44 46 72Q20 58 0 38C18 26 31 4 33 -22Z",
    grain: -55,
    rumple: 0.3,
    marks: [folds("M36 -24Q36 16 0 46", 6, 3), stitches("M51 10Q51 42 44 67Q22 55 4 38", thread)],
  }),
]

/** A notched collar whose lapels meet at the given depth. */
export function lapels(depth: number, reach = 76): Piece[] {
  const edge = (inset: number) =>
    `L${reach - inset * 1.5} ${72 + inset * 0.6}Q${reach * 0.72 - inset} ${depth * 0.45 + 42} ${-3 - inset * 0.3} ${depth + 6 - inset * 2}`
  return [
    collarStand,
    ...pair(
      {
        outline: `M33 -22Q48 -10 56 6L${reach - 4} 50L${reach - 24} 64L28 46Q36 10 33 -22Z`,
        grain: -60,
        rumple: 0.3,
        marks: [stitches(`M52 6L${reach - 9} 49L${reach - 27} 61`)],
      },
      {
        outline: `M30 40L${reach - 23} 62${edge(0)}Q20 ${depth * 0.55} 30 40Z`,
        grain: 16,
        rumple: 0.3,
        marks: [folds(`M38 10Q26 ${depth * 0.55} 0 ${depth + 20}`, 7, 3), stitches(`M${reach - 25} 66${edge(4)}`)],
      },
    ),
  ]
}

/** A hood that lies open above the shoulders. */
export const hood = (lining?: string): Piece[] => [
  { outline: symmetric("M0 -104C40 -104 72 -76 78 -30Q82 10 50 30L0 40"), puff: 12 },
  {
    outline: symmetric("M0 -84C34 -84 60 -60 60 -26Q50 30 0 50"),
    colour: lining,
    tone: 0.72,
    gloss: 0,
    puff: 1,
    marks: [
      seam("M0 -84V50"),
      folds(bothSides("M44 -70Q20 -30 14 40"), 8, 6),
      shading("M-52 -20C-56 -104 56 -104 52 -20L0 44Z", 16, 0.45),
    ],
  },
  ...pair({
    outline: "M-2 -104C44 -106 76 -76 83 -28C88 14 50 52 -8 62L-9 46C24 26 50 -4 49 -38C48 -66 28 -82 -2 -82Z",
    puff: 7,
    grain: 15,
    flatEdges: "M-2 -108V-78",
    marks: [stitches("M0 -96C38 -96 62 -72 64 -38C65 2 36 36 -4 58"), folds("M72 -60Q84 6 20 52", 5, -3)],
  }),
]
