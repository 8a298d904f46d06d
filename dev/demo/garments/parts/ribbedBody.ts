import { folds } from "../kit/folds"
import type { Mark, Piece } from "../kit/piece"
import { type Cut, hemGathers, innerBack, ribbedCuff, ribbedHem, roundNeck, sleeves, torso, vNeck } from "./bodice"
import { neckband } from "./collars"

const cut: Cut = { neck: 44, shoulder: [126, 40], armpit: [116, 160], waist: [116, 290], hem: [108, 352] }
const crewNeck = roundNeck(cut, 42)
export const deepVNeck = vNeck(cut, 160)

/** A body and sleeves that end in ribbing. */
export const ribbedBody = (marks: Mark[] = [], sleeveMarks: Mark[] = [], neckline = crewNeck): Piece[] => [
  ...innerBack(cut, neckline === crewNeck ? 44 : 160),
  ...sleeves(cut, { end: [172, 362], width: 46, tilt: 5, fullness: 11, cuff: ribbedCuff(46, 40), marks: sleeveMarks }),
  ribbedHem(cut),
  torso(cut, neckline, [
    hemGathers(cut),
    folds("M-110 250Q-40 300 50 318M112 210Q80 270 20 300M-70 70Q-56 190 0 280", 12, 6),
    ...marks,
  ]),
]

export const crewNeckband = (width = 16) => neckband(cut, crewNeck, width, width / 4)
