import type { Position } from "../garments/studio"

export interface Layout {
  width: number
  height: number
  /** Later pieces lie on top of earlier ones. */
  positions: Position[]
}

const sized =
  (width: number, height: number) =>
  (...positions: Position[]): Layout => ({ width, height, positions })
const outfit = sized(1200, 900)
const trend = sized(750, 1000)
/** The app crops a banner from the left and sets its text there. */
const banner = sized(1600, 1000)

export const layouts = {
  /** Dress, jacket, shoes, accessory. */
  dressAndJacket: outfit(
    [300, 455, 520, 820, -3],
    [790, 285, 490, 480, 4],
    [700, 700, 280, 270, -4],
    [1010, 670, 270, 350, 5],
  ),
  /** Dress, coat, shoes, accessory. */
  dressAndCoat: outfit(
    [665, 460, 450, 790, 2],
    [255, 450, 460, 810, -3],
    [1030, 670, 260, 280, 4],
    [1020, 280, 260, 360, 5],
  ),
  /** Top, trousers or skirt, shoes, accessory. */
  separates: outfit(
    [300, 310, 520, 530, -4],
    [760, 455, 420, 800, 3],
    [330, 725, 310, 270, -3],
    [1050, 330, 240, 400, 6],
  ),
  /** The same, for shorter legs. */
  kidsSeparates: outfit(
    [300, 320, 520, 560, -4],
    [745, 470, 360, 740, 3],
    [330, 735, 280, 240, -3],
    [1045, 400, 250, 340, 6],
  ),
  /** Coat, top, trousers, shoes. */
  coatAndSeparates: outfit(
    [250, 450, 450, 810, -3],
    [665, 290, 420, 460, 2],
    [1010, 470, 330, 760, 3],
    [655, 700, 290, 270, -4],
  ),
  longBanner: banner([1345, 505, 480, 820, 3]),
  /** A top, and a small piece below it. */
  pairBanner: banner([1345, 385, 480, 560, 4], [1365, 770, 320, 260, -5]),
  trend: trend([375, 480, 600, 820, -3]),
}
