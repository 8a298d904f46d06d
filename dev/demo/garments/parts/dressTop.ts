import { folds, gathers } from "../kit/folds"
import { overlap, stitches } from "../kit/needlework"
import type { Piece } from "../kit/piece"
import { type Cut, innerBack, sleeves, torso } from "./bodice"
import { sash } from "./notions"

export const bodice: Cut = { neck: 40, shoulder: [94, 22], armpit: [84, 116], waist: [66, 205], hem: [66, 216] }
export const waistGathers = gathers("M-70 212H70", 80, 11, 3)

/** A crossed front with fluttering sleeves. */
export const wrapTop = (): Piece[] => [
  ...innerBack(bodice, 120),
  ...sleeves(bodice, {
    end: [132, 132],
    width: 78,
    tilt: 24,
    marks: [folds("M100 24Q132 90 160 190M96 40Q110 100 116 200", 7, 7)],
  }),
  torso(bodice, "M0 120Q28 66 40 0", [
    waistGathers,
    folds("M-60 212Q10 170 62 70M-60 214Q20 190 78 130", 6, 4.5),
    overlap("M-58 208Q-24 168 1 119"),
    stitches("M-51 208Q28 110 46 2M-46 2Q-34 66 -5 122"),
  ]),
  sash(68, 212, 22),
]
