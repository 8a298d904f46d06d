import { folds, gathers } from "../kit/folds"
import { bothSides, box } from "../kit/geometry"
import { panel, ribs, seam, stitches } from "../kit/needlework"
import { pair, type Shape } from "../kit/piece"
import {
  buttonedCuff,
  type Cut,
  hemStitches,
  innerBack,
  ribbedCuff,
  roundNeck,
  sleeves,
  torso,
  vNeck,
} from "../parts/bodice"
import { lapels, neckband, shirtCollar } from "../parts/collars"
import { bow, buttonRow, pearl, placket, strap } from "../parts/notions"

const straight: Cut = { neck: 42, shoulder: [118, 32], armpit: [112, 146], waist: [109, 270], hem: [113, 392] }
const fitted: Cut = { neck: 46, shoulder: [102, 24], armpit: [96, 126], waist: [86, 240], hem: [102, 356] }

const looseFolds = folds("M-84 130Q-56 280 -72 480M70 170Q50 290 62 470M-40 250Q10 320 70 372", 10, 5)
const chestPocket = [panel("M36 112H88V166L62 175L36 166Z"), stitches("M39 114V164L62 172L85 164V114M37 123H87")]

export function tShirt(): Shape {
  const neckline = roundNeck(straight, 44)
  return {
    pieces: [
      ...innerBack(straight, 44),
      ...sleeves(straight, { end: [164, 146], width: 84, tilt: 32 }),
      torso(straight, neckline, [
        looseFolds,
        hemStitches(straight),
        hemStitches(straight, 14),
        seam(bothSides("M44 8L116 38")),
      ]),
      ...neckband(straight, neckline, 11),
    ],
  }
}

export function vNeckShirt(): Shape {
  const neckline = vNeck(fitted, 82)
  return {
    size: 0.95,
    pieces: [
      ...innerBack(fitted, 82),
      ...sleeves(fitted, { end: [138, 110], width: 72, tilt: 36, cuff: [strap("M-38 -5Q0 -1 38 -5", 14)] }),
      torso(fitted, neckline, [looseFolds, hemStitches(fitted)]),
      ...neckband(fitted, neckline, 7),
    ],
  }
}

export function longSleeve(): Shape {
  const cut: Cut = { ...fitted, waist: [95, 240] }
  const neckline = roundNeck(cut, 42)
  return {
    pieces: [
      ...innerBack(cut, 42),
      ...sleeves(cut, { end: [162, 366], width: 44, tilt: 8 }),
      torso(cut, neckline, [looseFolds, hemStitches(cut)]),
      ...neckband(cut, neckline, 9),
    ],
  }
}

export function tankTop(): Shape {
  const cut: Cut = { neck: 46, shoulder: [68, 6], armpit: [88, 132], waist: [78, 236], hem: [92, 350] }
  const neckline = roundNeck(cut, 88)
  return {
    size: 0.84,
    pieces: [
      ...innerBack(cut, 88),
      torso(cut, neckline, [folds("M-80 230Q-10 250 60 300M-60 290Q10 300 84 270", 8, 3), hemStitches(cut), ribs(3.6)]),
      ...pair(strap("M67 5Q54 94 87 133", 7, { shadow: 0.5 })),
      ...neckband(cut, neckline, 7),
    ],
  }
}

export const poloShirt = (): Shape => ({
  pieces: [
    ...innerBack(straight, 44, 0),
    ...sleeves(straight, { end: [160, 144], width: 76, tilt: 29, fullness: 2, cuff: ribbedCuff(76, 14, 3) }),
    torso(straight, roundNeck(straight, 38), [looseFolds, hemStitches(straight, 14)]),
    { ...placket(38, 136, 21), marks: [stitches(box(0, 126, 16, 14, 1))] },
    ...buttonRow(0, 54, 106, 3, 4, pearl),
    ...shirtCollar(),
  ],
})

export function shirt(): Shape {
  const cut: Cut = { ...straight, waist: [104, 280], hem: [110, 392] }
  const tail = (y: number) => `C90 ${y} 80 ${y + 38} 0 ${y + 38}`
  return {
    pieces: [
      ...innerBack(cut, 44, 0),
      ...sleeves(cut, { end: [170, 372], width: 50, tilt: 6, fullness: 6, cuff: buttonedCuff(50, pearl) }),
      torso(
        cut,
        roundNeck(cut, 38),
        [looseFolds, seam(bothSides("M48 26L114 50")), ...chestPocket, stitches(bothSides(`M110 387${tail(393)}`))],
        tail(398),
      ),
      placket(38, 436, 19),
      ...buttonRow(0, 52, 388, 7, 4, pearl),
      ...shirtCollar(),
    ],
  }
}

export const resortShirt = (): Shape => ({
  pieces: [
    ...innerBack(straight, 104, 0),
    ...sleeves(straight, { end: [164, 164], width: 86, tilt: 27 }),
    torso(straight, vNeck(straight, 100), [looseFolds, ...chestPocket, hemStitches(straight, 16)]),
    placket(102, 399, 20),
    ...buttonRow(0, 126, 346, 5, 4.4, pearl),
    ...lapels(104, 72),
  ],
})

export function blouse(): Shape {
  const cut: Cut = { ...fitted, neck: 34, waist: [96, 240], hem: [108, 344] }
  const neckline = roundNeck(cut, 28)
  const puffedHead = gathers("M100 16L92 110", 70, 9, 3)
  return {
    gloss: 0.08,
    pieces: [
      ...innerBack(cut, 30),
      ...sleeves(cut, {
        end: [166, 346],
        width: 38,
        tilt: 8,
        fullness: 20,
        cuff: buttonedCuff(38, pearl),
        marks: [puffedHead, folds("M130 90Q170 230 184 400", 8, 7)],
      }),
      torso(
        cut,
        neckline,
        [
          gathers("M-100 20H100", 220, 13, 4),
          folds("M-60 100Q-56 300 -72 540M54 110Q50 290 66 540M0 160Q6 300 -4 540", 12, 9),
          seam(bothSides("M36 14L100 36")),
        ],
        "Q80 376 0 376",
      ),
      ...neckband(cut, neckline, 15, 30),
      ...bow([0, 34], 170, 20),
    ],
  }
}
