import { bunching, folds, gathers } from "../kit/folds"
import { bothSides, box, symmetric } from "../kit/geometry"
import { overlap, panel, seam, stitches } from "../kit/needlework"
import { pair, placed, type Shape } from "../kit/piece"
import { ribbedCuff } from "../parts/bodice"
import { wrapTop } from "../parts/dressTop"
import { fivePocket, type Leg, legs, middleOf, slantPockets, tailored, turnUps } from "../parts/legs"
import { brass, buckle, denimThread, drawcord, knot, strap, stud } from "../parts/notions"
import { elasticWaistband } from "../parts/waistbands"

const straight: Leg = { waist: 86, hip: 106, length: 590, knee: [20, 106], hem: [34, 112] }
const wide: Leg = { waist: 74, hip: 100, length: 590, knee: [10, 120], hem: [14, 142] }
const wideFolds = folds(bothSides("M34 10Q44 300 40 900M70 100Q96 400 124 900"), 11, 9)
const elasticGathers = gathers("M-96 26H96", 100, 10, 3)

export const jeans = (): Shape => ({ pieces: fivePocket(straight) })
export const slimJeans = (): Shape => ({
  pieces: fivePocket({ waist: 78, hip: 100, length: 590, knee: [22, 88], hem: [36, 88] }),
})
export const wideJeans = (): Shape => ({ pieces: fivePocket({ ...wide, waist: 78 }) })

export function denimShorts(): Shape {
  const leg: Leg = { waist: 86, hip: 110, length: 232, knee: [8, 116], hem: [14, 122] }
  return { size: 0.86, slack: 0.7, pieces: fivePocket(leg, ...turnUps(leg, 1.25)) }
}

export function chinos(): Shape {
  const leg: Leg = { ...straight, hem: [36, 104] }
  return { pieces: [...tailored(leg, [bunching(middleOf(leg, 0.4, 1.15), 44, 2.6)]), ...turnUps(leg, 1)] }
}

export const wideTrousers = (): Shape => ({
  slack: 0.7,
  pieces: tailored(wide, [wideFolds, overlap("M36 30L40 110M-40 110L-36 30", 0.7)]),
})

export function shorts(): Shape {
  const leg: Leg = { waist: 88, hip: 110, length: 290, knee: [10, 118], hem: [20, 126] }
  return { size: 0.86, slack: 0.8, pieces: [...tailored(leg, []), ...turnUps(leg, 1)] }
}

export const cargoTrousers = (): Shape => ({
  pieces: tailored({ ...straight, knee: [14, 118], hem: [28, 116] }, [
    bunching(middleOf(straight, 0.4, 1.15), 48, 5),
    panel(bothSides(box(84, 262, 52, 84, 5))),
    seam(bothSides("M84 240V302")),
    panel(bothSides(box(84, 226, 56, 26, 4))),
    stitches(bothSides(box(84, 226, 50, 20, 3))),
  ]),
})

function cuffed(length: number) {
  const leg: Leg = { waist: 84, hip: 110, length, knee: [12, 122], hem: [40, 100] }
  const ankleGathers = gathers(bothSides(`M30 ${length}H110`), 80, 11, 3.4)
  return [
    ...pair(...placed([70, length], -2, ...ribbedCuff(56, 40))),
    legs(leg, [elasticGathers, ...slantPockets(leg), bunching(middleOf(leg, 0.35, 1.2), 48, 5), ankleGathers]),
    ...elasticWaistband(84),
    drawcord("M-9 20C-18 50 -10 80 -20 112"),
    drawcord("M9 20C12 50 24 70 18 102"),
  ]
}

export const joggers = (): Shape => ({ pieces: cuffed(530) })
export const kidsJoggers = (): Shape => ({ size: 0.86, pieces: cuffed(390) })

const childsLeg: Leg = { waist: 92, hip: 112, length: 440, knee: [14, 120], hem: [30, 122] }

export const kidsJeans = (): Shape => ({ size: 0.86, pieces: fivePocket(childsLeg, ...turnUps(childsLeg, 1.25)) })

export const dungarees = (): Shape => ({
  pieces: [
    ...pair(strap("M62 -206Q40 -160 10 -110", 22, { tone: 0.65 })),
    legs(childsLeg, [...slantPockets(childsLeg), bunching(middleOf(childsLeg, 0.4, 1.15), 48, 4)]),
    ...turnUps(childsLeg, 1.15),
    {
      outline: symmetric("M0 -122H62Q62 -20 92 6V20H0"),
      puff: 7,
      marks: [
        stitches(bothSides("M0 -117H57Q57 -18 88 10"), denimThread),
        panel(box(0, -54, 72, 64, 7)),
        stitches(box(0, -54, 65, 57, 5), denimThread),
      ],
    },
    strap("M-93 16Q0 24 93 16", 22, {
      grain: 90,
      marks: [stitches("M-93 8Q0 16 93 8M-93 24Q0 32 93 24", denimThread)],
    }),
    ...pair(
      strap("M61 -211Q56 -170 46 -126", 22),
      ...buckle(47, -132, 27, 17, brass, 3),
      stud(45, -108, 6, brass),
      stud(82, 17, 5, brass),
    ),
  ],
})

export const jumpsuit = (): Shape => ({
  pieces: [
    ...placed([0, 194], 0, legs({ ...wide, waist: 66, hip: 94, length: 560 }, [wideFolds, elasticGathers])),
    ...wrapTop(),
    ...knot([-20, 216], 150, 19),
  ],
})
