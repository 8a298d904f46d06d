import { type Random, seededRandom } from "../random"
import { tileSize } from "./tile"

/** A print is drawn in three inks, one per colour channel. The fabric's colour decides what they become. */
const [contrast, accent, shade] = ["#f00", "#0f0", "#00f"]

const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join("")

/** Keeps stripes off the edge of the tile, where they could not be softened. */
const seamAllowance = 4

const rows = (count: number, height: number, ink: string, opacity = 1, offset = 0) =>
  times(
    count,
    (row) =>
      `<rect y="${(row * tileSize) / count + offset + seamAllowance}" width="${tileSize}" height="${height}" fill="${ink}" opacity="${opacity}"/>`,
  )

const upright = (stripes: string) => `<g transform="matrix(0 1 1 0 0 0)">${stripes}</g>`
const crossed = (stripes: string) => stripes + upright(stripes)
const dot = (radius: number, ink: string, x = 0, y = 0) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${ink}"/>`

/** Motifs on a staggered grid. `disorder` shifts, turns and scales each one. */
function scattered(perRow: number, disorder: number, motif: (random: Random) => string) {
  const random = seededRandom(perRow)
  const cell = tileSize / perRow
  const vary = (range: number) => (random.fraction() - 0.5) * range * disorder
  // A motif near an edge comes back in at the opposite one.
  const wrapped = (at: number) => [at - tileSize, at, at + tileSize].filter((to) => to > -cell && to < tileSize + cell)
  return times(perRow * perRow, (index) => {
    const row = Math.floor(index / perRow)
    const xs = wrapped(((index % perRow) + (row % 2) / 2 + vary(0.25)) * cell)
    const ys = wrapped((row + vary(0.25)) * cell)
    const drawing = `<g transform="rotate(${(((index * 137.5) % 360) - 180) * disorder}) scale(${1 + vary(0.45)})">${motif(random)}</g>`
    return xs.flatMap((x) => ys.map((y) => `<g transform="translate(${x} ${y})">${drawing}</g>`)).join("")
  })
}

const leaf = (length: number, turn: number, ink: string, y = 0) =>
  `<path d="M0 0C2 -3 3 -7 0 -10C-2.5 -7 -1.5 -3 0 0" fill="${ink}" transform="translate(0 ${y}) rotate(${turn}) scale(${length / 10})"/>`

const petals = (random: Random, count: number, radius: number, ink: string) =>
  times(count, (petal) => {
    const transform = `rotate(${(petal * 360) / count + random.integer(-8, 8)}) scale(${(radius * random.integer(85, 110)) / 1000})`
    return `<path d="M0 0C-7 -6 -4 -11 0 -9.5C4 -11 7 -6 0 0" fill="${ink}" stroke="${shade}" stroke-width=".25" transform="${transform}"/>`
  })

const floret = (random: Random) =>
  leaf(25, 30, shade) +
  leaf(22, 160, shade) +
  petals(random, 5, 12, random.chance(0.75) ? contrast : accent) +
  dot(2.6, accent) +
  dot(2.6, contrast, -23, 8) +
  dot(2, contrast, -20, 16)

const bloom = (random: Random) =>
  times(4, (index) => leaf(random.integer(66, 88), index * 85 + random.integer(0, 40), shade)) +
  petals(random, 7, 46, contrast) +
  petals(random, 6, 29, contrast) +
  petals(random, 5, 15, accent) +
  dot(4, shade) +
  `<g transform="translate(62 26)">${petals(random, 5, 15, accent)}${dot(3, contrast)}</g>`

function frond(random: Random) {
  const ink = random.chance(0.65) ? contrast : shade
  const leaflets = times(7, (step) =>
    [-1, 1].map((side) => leaf(48 - step * 3.5, side * (58 - step * 5), ink, 50 - step * 17)).join(""),
  )
  return `<path d="M0 74V-56" stroke="${ink}" stroke-width="2.5"/>${leaflets}${leaf(26, 0, ink, -54)}`
}

const rosette = (random: Random) =>
  dot(11, shade) +
  times(
    random.integer(3, 4),
    (spot) =>
      `<ellipse cy="-13" rx="${random.integer(7, 11)}" ry="${random.integer(4, 6)}" fill="${contrast}" transform="rotate(${spot * 88 + random.integer(-14, 14)})"/>`,
  ) +
  dot(4, contrast, 25, 14)

const star = (ink: string) =>
  times(5, (ray) => `<path d="M-5 0L0 -16L5 0Z" fill="${ink}" transform="rotate(${ray * 72})"/>`)
const heart = (ink: string) => `<path d="M0 13C-24 -4 -9 -20 0 -7C9 -20 24 -4 0 13" fill="${ink}"/>`

export const prints = {
  solid: () => "",
  breton: () => rows(10, 16, contrast),
  blockStripes: () => rows(2, 104, contrast) + rows(2, 18, accent, 1, 170),
  candyStripes: () => upright(rows(22, 9, contrast)),
  pinstripes: () => upright(rows(16, 2, contrast, 0.5)),
  gingham: () => crossed(rows(14, 18, contrast, 0.55)),
  tartan: () =>
    crossed(rows(4, 56, shade, 0.6)) + crossed(rows(4, 5, contrast, 0.5, 89) + rows(4, 3, accent, 0.55, 26)),
  glenCheck: () => crossed(times(5, (line) => rows(5, 5, shade, 0.6, line * 10)) + rows(5, 2, contrast, 0.35, 74)),
  dots: () => scattered(10, 0, () => dot(6, contrast)),
  florets: () => scattered(8, 1, floret),
  blooms: () => scattered(4, 1, bloom),
  fronds: () => scattered(4, 1, frond),
  leopard: () => scattered(10, 0.9, rosette),
  stars: () => scattered(6, 0.8, (random) => star(random.chance(0.7) ? contrast : accent)),
  hearts: () => scattered(6, 0.2, (random) => heart(random.chance(0.7) ? contrast : accent)),
}

export type Print = keyof typeof prints
