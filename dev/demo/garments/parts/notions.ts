import { folds, gathers } from "../kit/folds"
import { band, box, type Lines, oval, type Point, spread } from "../kit/geometry"
import { seam, shading, stitches, stripe } from "../kit/needlework"
import { type Piece, placed } from "../kit/piece"

export const horn = "#3D2C22"
export const pearl = "#E9E5DB"
export const brass = "#B8975A"
export const steel = "#A9AAAC"
export const denimThread = "#CFA562"

export const metal = (outline: Lines, colour = steel): Piece => ({ outline, colour, gloss: 0.8, puff: 2, shadow: 0.8 })

export const stud = (x: number, y: number, radius: number, colour = steel): Piece => ({
  ...metal(oval(x, y, radius), colour),
  marks: [shading(oval(x, y, radius * 0.45), 0.7, 0.3)],
})

export function button(x: number, y: number, radius: number, colour: string): Piece {
  const gap = radius * 0.22
  const holes = [-gap, gap].flatMap((right) => [-gap, gap].flatMap((down) => oval(x + right, y + down, 0.1)))
  const marks = [seam(oval(x, y, radius * 0.62), 0), shading(holes, radius * 0.12, 0.6)]
  return { outline: oval(x, y, radius), colour, gloss: 0.3, puff: 1, shadow: 0.7, marks }
}

export const buttonRow = (x: number, from: number, to: number, count: number, radius: number, colour: string) =>
  spread(from, to, count).map((y) => button(x, y, radius, colour))

export const buckle = (x: number, y: number, width: number, height: number, colour: string, bar = 4) => [
  metal(box(x, y, width, height, bar * 1.5) + box(x, y, width - 2 * bar, height - 2 * bar, bar * 0.7), colour),
  metal(band(`M${x - width / 2} ${y}h${width * 0.8}`, bar * 0.7), colour),
]

export const zipPull = (at: Point, turn = 0, colour = steel) =>
  placed(at, turn, metal(box(0, 0, 8, 10), colour), metal(box(0, 12, 6.5, 20, 3) + box(0, 17, 2.6, 5, 1), colour))

/** The maker's woven label. */
export const label = (y: number): Piece => ({
  outline: box(0, y, 26, 11, 1),
  colour: "#D9D4C8",
  gloss: 0,
  puff: 1,
  shadow: 0.4,
  marks: [stripe(`M-8 ${y}h4M-2 ${y}h3M3 ${y}h5`, 1.5, "#69645C")],
})

export const strap = (line: Lines, width: number, more: Partial<Piece> = {}): Piece => ({
  outline: band(line, width),
  puff: Math.min(2.5, width / 3),
  ...more,
})

/** A strip down the front, topstitched along both edges. */
export const placket = (from: number, to: number, width: number, thread?: string) =>
  strap(`M0 ${from}V${to}`, width, {
    puff: 1,
    shadow: 0.5,
    marks: [stitches(`M${2.5 - width / 2} ${from}V${to}M${width / 2 - 2.5} ${from}V${to}`, thread)],
  })

/** Two loose ends that hang from a knot. */
export function knot(at: Point, length: number, width: number) {
  const end = (line: string, grain: number): Piece => ({
    outline: band(line, width * 0.55, width * 1.15),
    grain,
    puff: 3,
    marks: [folds(line, 3, -2)],
  })
  return placed(
    at,
    0,
    end(`M0 0C14 ${length * 0.3} 8 ${length * 0.5} 22 ${length * 0.82}`, -40),
    end(`M0 0C-12 ${length * 0.3} -6 ${length * 0.6} -16 ${length}`, 40),
    { outline: box(0, 0, width, width * 1.15, width * 0.38), grain: 60, marks: [folds("M-6 -12Q2 0 -2 12", 2.5, -2)] },
  )
}

export function bow(at: Point, length: number, width: number) {
  const loop: Piece = {
    outline: "M0 -4C18 -16 50 -20 52 -2C52 18 18 12 0 4Z",
    marks: [folds("M-10 0Q24 -3 50 -1", 4, -5)],
  }
  return [...placed(at, 22, loop), ...placed(at, 152, loop), ...knot(at, length, width)]
}

/** A soft belt of the garment's own cloth. */
export const sash = (halfWidth: number, y: number, width: number) =>
  strap(`M${-halfWidth} ${y}Q0 ${y + 7} ${halfWidth} ${y}`, width, {
    grain: 90,
    marks: [gathers(`M0 ${y - width}v${width * 2}`, halfWidth * 1.4, 6, 1.6)],
  })

export const drawcord = (line: string, colour = pearl) => strap(line, 4.5, { colour, gloss: 0, shadow: 0.8 })
