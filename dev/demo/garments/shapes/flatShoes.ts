import { folds, gathers } from "../kit/folds"
import { oval } from "../kit/geometry"
import { panel, shading, stitches } from "../kit/needlework"
import { type Mark, mirrored, type Piece, placed, type Shape } from "../kit/piece"
import { brass, buckle, label, strap } from "../parts/notions"

/** A right shoe and its mirror image, seen from above. */
const fromAbove = (gloss: number, shoe: Piece[]): Shape => ({
  gloss,
  slack: 0.12,
  size: 0.86,
  pieces: [...mirrored(...placed([104, 0], 3, ...shoe)), ...placed([104, 30], 3, ...shoe)],
})

const last =
  "M-12 0C40 0 80 80 82 160C82 230 64 290 62 380C62 440 40 472 0 472C-40 472 -60 440 -60 380C-58 300 -78 230 -78 160C-78 70 -58 0 -12 0Z"

function closedShoe(opening: string, marks: Mark[]): Piece[] {
  const sock = "M-44 120C-50 240 -30 300 -36 390C-36 456 38 456 38 390C38 300 54 240 50 120"
  return [
    strap(last, 7, { colour: "#3A2B22", gloss: 0 }),
    { outline: last, puff: 22, marks },
    {
      outline: opening,
      colour: "#D5B48C",
      gloss: 0.03,
      puff: 1,
      shadow: 0,
      marks: [panel(`${sock}Z`), shading(opening, 15, 0.5)],
    },
    ...placed([0, 380], 90, label(0)),
    strap(opening, 6),
  ]
}

export const balletFlat = () =>
  fromAbove(0.2, [
    ...closedShoe(
      "M0 128C44 128 66 150 64 200C62 260 52 310 52 380C52 436 34 462 0 462C-34 462 -50 436 -50 380C-48 310 -60 260 -61 200C-62 150 -44 128 0 128Z",
      [panel("M-90 76Q-6 48 90 82V-10H-90Z", { tone: 0.8 }), stitches("M-90 71Q-6 43 90 77")],
    ),
    ...[
      "M0 122C20 98 48 108 36 120Q22 128 0 122",
      "M0 122C-20 98 -48 108 -36 120Q-22 128 0 122",
      "M-24 150Q-14 130 0 122Q16 130 22 152",
    ].map((line) => strap(line, 4.5)),
    { outline: oval(0, 122, 5.5), puff: 2 },
  ])

export function loafer(): Shape {
  const apron = "M-54 210C-62 110 -48 26 -10 26C30 26 62 110 58 210"
  return fromAbove(0.28, [
    ...closedShoe(
      "M0 220C44 220 56 240 54 280L51 380C51 436 34 461 0 461C-34 461 -49 436 -49 380L-51 280C-54 240 -44 220 0 220Z",
      [gathers(apron, 16, 5, 0.6)],
    ),
    { outline: "M-52 190H56L52 246Q46 268 2 268Q-44 268 -49 246Z", puff: 9 },
    strap(apron, 7, { marks: [stitches(apron, "#B79B74")] }),
    {
      outline: "M-76 186Q2 160 80 186L75 228Q2 202 -71 228Z",
      puff: 7,
      marks: [stitches("M-76 191Q2 165 80 191M-71 223Q2 197 75 223")],
    },
    { outline: "M-24 195Q2 180 28 195Q14 200 2 196Q-10 200 -24 195Z", tone: 0.35, gloss: 0, puff: 1, shadow: 0 },
  ])
}

export function sandal(): Shape {
  const sole =
    "M-24 0C44 -2 86 70 86 150C86 230 68 300 66 390C66 446 40 472 0 472C-42 472 -64 446 -64 390C-62 300 -82 230 -82 130C-82 50 -72 2 -24 0Z"
  const buckled = (y: number, half: number): Piece[] => [
    {
      outline: `M${-half} ${y - 22}Q0 ${y - 46} ${half + 4} ${y - 18}L${half} ${y + 40}Q0 ${y + 18} ${3 - half} ${y + 36}Z`,
      puff: 6,
      marks: [folds(`M0 ${y - 400}v800`, 56, 26)],
    },
    strap(`M-30 ${y - 4}Q20 ${y - 8} ${half - 6} ${y + 6}`, 27),
    ...placed([30, y - 3], 6, ...buckle(0, 0, 32, 42, brass, 5)),
  ]
  return fromAbove(0.08, [
    strap(sole, 8, { colour: "#48362A", gloss: 0 }),
    {
      outline: sole,
      colour: "#C4A27A",
      gloss: 0,
      marks: [folds("M-70 92Q0 50 76 110", 9, 4), folds("M0 320V480", 34, -9), shading(sole, 9, 0.22)],
    },
    ...placed([0, 396], 90, label(0)),
    ...buckled(140, 88),
    ...buckled(246, 82),
  ])
}
