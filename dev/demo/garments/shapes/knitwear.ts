import { folds } from "../kit/folds"
import { bothSides, box } from "../kit/geometry"
import { cables, overlap, panel, ribs, ribsAcross, seam, stitches } from "../kit/needlework"
import { mirrored, type Shape } from "../kit/piece"
import { hood } from "../parts/collars"
import { buttonRow, drawcord, horn, strap, stud } from "../parts/notions"
import { crewNeckband, deepVNeck, ribbedBody } from "../parts/ribbedBody"

export const jumper = (): Shape => ({ pieces: [...ribbedBody(), ...crewNeckband()] })

export const cableJumper = (): Shape => ({
  pieces: [
    ...ribbedBody(
      [cables("M0 20V370", 32), cables(bothSides("M62 -10V370"), 24), cables(bothSides("M33 0V370M92 0V370"), 10)],
      [cables("M128 30Q166 160 174 370", 22)],
    ),
    ...crewNeckband(),
  ],
})

export const rollNeck = (): Shape => ({
  pieces: [
    ...ribbedBody([ribs(7)], [ribs(7)]),
    { outline: "M-46 -4H46Q48 46 0 48Q-48 46 -46 -4Z", shadow: 0.4, marks: [ribs(5)] },
    { outline: "M-42 -38Q0 -50 42 -38Q0 -16 -42 -38Z", tone: 0.6, marks: [ribs(5)] },
    { outline: "M-43 -39Q0 -26 43 -39Q46 -10 52 16Q0 42 -52 16Q-46 -10 -43 -39Z", puff: 8, marks: [ribs(5)] },
  ],
})

export function cardigan(): Shape {
  const edge = "M44 -1Q36 80 4 152Q0 162 0 180V394"
  const buttonBand = strap(edge, 21, { shadow: 0.7, marks: [ribsAcross(edge, 14)] })
  const pockets = [
    panel(bothSides(box(66, 290, 58, 66, 5))),
    ribsAcross(bothSides("M38 265H94"), 8),
    seam(bothSides("M38 274H94")),
  ]
  return {
    pieces: [
      ...ribbedBody(pockets, [], deepVNeck),
      strap("M-50 3Q0 12 50 3", 15, { tone: 0.9, marks: [ribs()] }),
      ...mirrored(buttonBand),
      buttonBand,
      ...buttonRow(0, 176, 370, 5, 7, horn),
    ],
  }
}

export const sweatshirt = (): Shape => ({
  pieces: [
    ...ribbedBody([seam("M-17 48L0 74L17 48"), stitches("M-21 48L0 80L21 48"), stitches(bothSides("M46 12L122 47"))]),
    ...crewNeckband(13),
  ],
})

export const hoodie = (): Shape => ({
  pieces: [
    ...ribbedBody([
      panel("M-56 232H56Q62 282 86 298L82 342Q0 350 -82 342L-86 298Q-62 282 -56 232Z"),
      overlap("M56 232Q62 282 86 298M-86 298Q-62 282 -56 232", 1.3),
      stitches(bothSides("M0 236H49Q55 286 82 303L79 338Q40 343 0 343")),
      folds("M-90 290H90", 26, 5),
    ]),
    ...hood(),
    stud(-24, 38, 4),
    stud(24, 38, 4),
    drawcord("M-24 38C-30 80 -20 110 -28 156"),
    drawcord("M24 38C26 80 34 110 28 146"),
  ],
})
