import { folds } from "../kit/folds"
import { bothSides, spread, symmetric } from "../kit/geometry"
import { overlap, seam, stitches } from "../kit/needlework"
import type { Shape } from "../kit/piece"
import { drapedSkirt } from "../parts/drapedSkirt"
import { bow, brass, placket, stud } from "../parts/notions"
import { elasticWaistband, tailoredWaistband } from "../parts/waistbands"

export const pleatedSkirt = (): Shape => ({
  gloss: 0.1,
  size: 0.92,
  pieces: [
    drapedSkirt({ top: [74, 20], hem: [166, 450], folds: 26, depth: 5, pleated: true }),
    ...elasticWaistband(74),
  ],
})

export const flaredSkirt = (): Shape => ({
  size: 0.96,
  pieces: [
    drapedSkirt({ top: [74, 20], hem: [190, 420], folds: 8, depth: 30, gathered: true }),
    ...elasticWaistband(74),
    ...bow([0, 20], 130, 15),
  ],
})

export const miniSkirt = (): Shape => ({
  size: 0.84,
  slack: 0.6,
  pieces: [
    {
      outline: symmetric("M0 20H80C100 70 114 170 126 262Q60 278 0 278"),
      puff: 12,
      marks: [
        folds(bothSides("M56 90Q66 220 84 420"), 12, 6),
        seam(bothSides("M38 26L54 276")),
        overlap("M48 28Q54 74 98 82M-98 82Q-54 74 -48 28"),
        stitches(bothSides("M44 28Q50 78 99 87M0 266Q60 266 124 250")),
      ],
    },
    placket(24, 278, 22),
    ...tailoredWaistband(80, stud(0, 19, 5.5, brass)),
    ...spread(60, 240, 5).map((y) => stud(0, y, 5.5, brass)),
  ],
})
