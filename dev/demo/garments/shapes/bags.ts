import { folds, gathers } from "../kit/folds"
import { bothSides, box, oval, symmetric } from "../kit/geometry"
import { overlap, panel, seam, stitches, zip } from "../kit/needlework"
import { pair, type Shape } from "../kit/piece"
import { brass, buckle, metal, strap, stud, zipPull } from "../parts/notions"

const stitchedStrap = (line: string, width: number, tone = 1) =>
  strap(line, width, { tone, puff: 4, marks: [stitches(line)] })

export const tote = (): Shape => ({
  gloss: 0.14,
  slack: 0.3,
  size: 0.92,
  pieces: [
    stitchedStrap("M-70 10C-76 -226 96 -226 86 10", 14, 0.75),
    { outline: "M-204 2Q0 -26 204 2V30H-204Z", tone: 0.45 },
    {
      outline: symmetric("M0 16Q120 14 208 0Q200 170 174 304Q170 326 140 328Q70 333 0 333"),
      puff: 24,
      flatEdges: "M-220 -10H220",
      marks: [
        stitches(bothSides("M0 24Q120 22 208 8M5 24V333")),
        seam("M0 16V333", 0.1),
        folds(bothSides("M186 -100Q176 150 140 340"), 14, 8),
      ],
    },
    stitchedStrap("M-82 60C-96 -216 96 -216 82 60", 15),
    ...pair(
      { outline: box(82, 68, 26, 56, 9), puff: 2, marks: [stitches(box(82, 68, 19, 49, 7))] },
      stud(82, 68, 5, brass),
    ),
  ],
})

export function saddleBag(): Shape {
  const flap = (inset: number) =>
    symmetric(
      `M0 ${inset - 4}H${126 - inset}Q${150 - inset} ${inset - 4} ${153 - inset} 30C${164 - inset} 130 100 ${186 - inset} 0 ${186 - inset}`,
    )
  return {
    gloss: 0.22,
    slack: 0.25,
    size: 0.92,
    pieces: [
      stitchedStrap("M-152 6C-176 -150 -110 -330 -10 -330C100 -330 172 -150 152 6", 16),
      ...buckle(156, -80, 26, 22, brass),
      ...pair(metal([...oval(152, 14, 15), ...oval(152, 14, 10)], brass)),
      {
        outline: symmetric("M0 0H146C186 150 140 256 0 256"),
        puff: 20,
        marks: [seam(bothSides("M140 10C176 150 132 247 0 247"), 0.15)],
      },
      { outline: flap(0), puff: 14, shadow: 1.3, marks: [stitches(flap(7), "#CDB58F")] },
      { outline: box(0, 168, 34, 108, 14), puff: 3, marks: [stitches(box(0, 168, 26, 100, 11))] },
      ...buckle(0, 168, 50, 38, brass, 6),
    ],
  }
}

export function backpack(): Shape {
  const leather = "#8A5A36"
  const zipLine = "M-146 250C-150 90 -110 26 0 26C110 26 150 90 146 250"
  return {
    size: 0.86,
    slack: 0.8,
    pieces: [
      ...pair(strap("M70 30C200 70 200 260 130 410", 34, { tone: 0.7, puff: 7 })),
      strap("M-34 14C-40 -66 40 -66 34 14", 14, { colour: leather }),
      {
        outline: symmetric("M0 0C110 0 158 60 162 200L166 390Q164 436 116 438Q60 443 0 443"),
        puff: 30,
        marks: [
          gathers(zipLine, 36, 16, 1.6),
          zip(zipLine),
          panel("M-180 376Q0 396 180 376V460H-180Z", { colour: leather }),
          stitches("M-180 383Q0 403 180 383", "#D8C3A0"),
        ],
      },
      {
        outline: box(0, 294, 226, 156, 22),
        puff: 14,
        marks: [zip("M-104 254H104"), overlap("M113 247H-113"), stitches(box(0, 294, 214, 144, 18))],
      },
      ...zipPull([-72, 256], 8),
      ...zipPull([104, 68], -14),
      { outline: box(0, 130, 58, 38, 4), colour: leather, puff: 2, marks: [stitches(box(0, 130, 50, 30), "#D8C3A0")] },
    ],
  }
}
