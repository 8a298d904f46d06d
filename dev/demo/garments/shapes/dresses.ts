import { bunching, folds, gathers } from "../kit/folds"
import { bothSides, symmetric } from "../kit/geometry"
import { overlap, ribs, seam, stitches } from "../kit/needlework"
import { pair, type Piece, type Shape } from "../kit/piece"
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
import { neckband, shirtCollar } from "../parts/collars"
import { drapedSkirt } from "../parts/drapedSkirt"
import { bodice, waistGathers, wrapTop } from "../parts/dressTop"
import { bow, brass, buckle, buttonRow, horn, knot, label, pearl, placket, sash, strap } from "../parts/notions"

export const wrapDress = (): Shape => ({
  pieces: [
    drapedSkirt({
      top: [64, 212],
      hem: [176, 630],
      folds: 7,
      depth: 30,
      marks: [gathers("M-70 215H70", 130, 12, 3), overlap("M-96 650Q-70 400 -46 216", 1.2)],
    }),
    ...wrapTop(),
    ...bow([-46, 214], 170, 17),
  ],
})

export const shirtDress = (): Shape => ({
  pieces: [
    ...innerBack(bodice, 44, 0),
    ...sleeves(bodice, { end: [158, 318], width: 42, tilt: 10, fullness: 7, cuff: buttonedCuff(42, pearl) }),
    drapedSkirt({ top: [66, 212], hem: [146, 620], folds: 5, depth: 20, gathered: true }),
    torso(bodice, roundNeck(bodice, 38), [waistGathers, seam(bothSides("M44 26L92 40"))]),
    placket(38, 632, 17),
    ...buttonRow(0, 62, 560, 10, 4, pearl),
    ...shirtCollar(),
    sash(69, 212, 20),
    ...knot([16, 216], 170, 19),
  ],
})

const thinStraps = (width: number) =>
  pair(strap("M52 0Q46 50 44 110", width, { tone: 0.75 }), strap("M52 0Q56 40 54 92", width))

const lowBack: Piece[] = [{ outline: symmetric("M0 100Q40 100 70 96L76 150H0"), tone: 0.68 }, label(112)]

export const slipDress = (): Shape => ({
  gloss: 0.17,
  pieces: [
    ...thinStraps(4),
    ...lowBack,
    {
      outline: symmetric(`M0 134Q30 116 54 82Q66 116 82 134C84 180 68 210 68 250C68 290 90 320 92 380
        C94 470 104 580 128 672Q112 686 88 680Q62 696 36 686Q18 684 0 692`),
      puff: 18,
      grain: 40,
      rumple: 0.25,
      marks: [
        seam(bothSides("M0 168Q44 190 82 166")),
        gathers(bothSides("M10 172Q44 188 76 170"), 44, 9, 1.5),
        folds("M-76 220Q-10 270 70 380M-80 300Q-30 340 20 450M70 230Q40 260 -10 280", 15, 6),
        folds("M-60 380Q-64 600 -90 900M-4 400Q0 640 0 940M56 360Q58 600 82 920M84 460Q100 640 150 860", 13, 13),
      ],
    },
  ],
})

export const tieredDress = (): Shape => ({
  pieces: [
    ...thinStraps(13),
    ...lowBack,
    drapedSkirt({ top: [136, 490], hem: [178, 660], folds: 12, depth: 17, gathered: true }),
    drapedSkirt({ top: [102, 350], hem: [138, 500], folds: 9, depth: 8, gathered: true }),
    drapedSkirt({ top: [66, 226], hem: [104, 360], folds: 7, depth: 7, gathered: true }),
    {
      outline: symmetric("M0 124Q30 116 46 88H62Q68 116 80 128Q78 190 68 232Q30 238 0 238"),
      puff: 12,
      marks: [196, 208, 220, 232].flatMap((y) => [
        gathers(`M-80 ${y}H80`, y === 196 ? 70 : 12, 5, 1.3),
        stitches(`M-80 ${y - 3}Q0 ${y + 5} 80 ${y - 3}`),
      ]),
    },
    ...buttonRow(0, 138, 182, 3, 4, pearl),
  ],
})

export function knitDress(): Shape {
  const cut: Cut = { neck: 36, shoulder: [94, 26], armpit: [84, 122], waist: [70, 226], hem: [92, 620] }
  const neckline = roundNeck(cut, 30)
  return {
    pieces: [
      ...innerBack(cut, 34),
      ...sleeves(cut, { end: [148, 320], width: 38, tilt: 8, fullness: 6, cuff: ribbedCuff(38, 44), marks: [ribs(6)] }),
      torso(cut, neckline, [
        bunching("M0 150V380", 70, 3),
        folds("M-50 340Q-20 500 -34 760M50 380Q36 520 44 760", 12, 6),
        ribs(6),
      ]),
      ...neckband(cut, neckline, 16),
    ],
  }
}

export function sheathDress(): Shape {
  const cut: Cut = { neck: 50, shoulder: [88, 14], armpit: [85, 118], waist: [67, 214], hem: [96, 350] }
  return {
    slack: 0.55,
    pieces: [
      ...innerBack(cut, 48),
      ...sleeves(cut, { end: [112, 92], width: 62, tilt: 26 }),
      torso(
        cut,
        roundNeck(cut, 48),
        [
          seam(bothSides("M80 84C40 110 36 160 34 214C36 280 48 320 44 566"), 0.25),
          stitches(bothSides("M0 54C34 54 56 32 56 2")),
          folds("M-90 290Q-30 330 30 400M88 380Q50 450 30 580", 11, 3.5),
          hemStitches({ ...cut, hem: [84, 560] }, 16),
        ],
        "C100 420 88 500 82 560Q40 567 0 567",
      ),
      strap("M-68 212Q0 220 68 212", 11, { colour: horn, gloss: 0.25 }),
      ...buckle(0, 216, 20, 17, brass, 3),
    ],
  }
}

export function twirlDress(): Shape {
  const cut: Cut = { neck: 38, shoulder: [84, 20], armpit: [78, 96], waist: [76, 140], hem: [77, 156] }
  return {
    size: 0.95,
    pieces: [
      ...innerBack(cut, 36),
      ...sleeves(cut, {
        end: [120, 92],
        width: 52,
        tilt: 32,
        fullness: 8,
        cuff: ribbedCuff(52, 9),
        marks: [gathers("M86 16L76 96", 44, 8, 2.5)],
      }),
      drapedSkirt({ top: [76, 152], hem: [168, 390], folds: 8, depth: 24, gathered: true }),
      torso(cut, roundNeck(cut, 34), [hemStitches(cut, 4)]),
      ...pair({
        outline: "M36 -3Q50 -2 58 8C66 44 44 70 20 64Q4 58 0 34C20 32 36 20 36 -3Z",
        colour: "#F2EFE8",
        marks: [stitches("M54 8C62 42 42 66 21 60Q8 55 4 36")],
      }),
      ...buttonRow(0, 78, 136, 3, 4.5, pearl),
    ],
  }
}

export function miniDress(): Shape {
  const neckline = vNeck(bodice, 84)
  return {
    size: 0.94,
    pieces: [
      ...innerBack(bodice, 84),
      drapedSkirt({ top: [112, 390], hem: [146, 484], folds: 13, depth: 13, gathered: true }),
      drapedSkirt({ top: [66, 212], hem: [114, 400], folds: 6, depth: 10, gathered: true }),
      ...sleeves(bodice, {
        end: [166, 306],
        width: 36,
        tilt: 12,
        fullness: 18,
        cuff: ribbedCuff(36, 24),
        marks: [gathers("M94 14L82 104", 60, 9, 3)],
      }),
      torso(bodice, neckline, [
        waistGathers,
        gathers(bothSides("M40 6L94 28"), 110, 9, 2.6),
        overlap("M-6 222V84", 0.6),
        hemStitches(bodice, 5),
      ]),
      ...neckband(bodice, neckline, 6),
      ...buttonRow(1, 102, 198, 5, 3.6, pearl),
    ],
  }
}

export function pleatedDress(): Shape {
  const cut: Cut = { ...bodice, neck: 32, shoulder: [46, 6], armpit: [82, 122] }
  const neckline = roundNeck(cut, 26)
  return {
    gloss: 0.1,
    pieces: [
      ...innerBack(cut, 30),
      drapedSkirt({ top: [65, 212], hem: [164, 650], folds: 22, depth: 5.5, pleated: true }),
      {
        outline: symmetric(`${neckline}L44 8Q50 96 82 122Q80 180 66 218H0`),
        puff: 14,
        marks: [waistGathers, gathers("M-50 10Q0 50 50 10", 150, 6, 2.6)],
      },
      ...neckband(cut, neckline, 13, 40),
      sash(68, 212, 26),
    ],
  }
}
