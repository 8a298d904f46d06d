import { folds, gathers } from "../kit/folds"
import { band, box, noise, oval, spread, symmetric } from "../kit/geometry"
import { panel, ribs, seam, shading, stitches } from "../kit/needlework"
import { type Piece, placed, type Shape } from "../kit/piece"
import { brass, buckle, strap, stud } from "../parts/notions"

export function scarf(): Shape {
  const end = (length: number): Piece[] => [
    {
      outline: spread(-58, 58, 19).flatMap((x) =>
        band(`M${x} ${length - 4}q${4 * noise(x, 1)} 24 ${7 * noise(x, length)} ${44 + 4 * noise(x, 7)}`, 4, 2.5),
      ),
      puff: 1,
    },
    {
      outline: `M-36 0H36C56 90 62 200 62 ${length}Q0 ${length + 5} -62 ${length}C-62 200 -56 90 -36 0Z`,
      puff: 9,
      marks: [gathers("M-60 20H60", 280, 22, 9)],
    },
  ]
  const loop = "M-20 190C-130 110 -120 10 0 10C120 10 130 110 20 190"
  return {
    pieces: [
      strap(loop, 68, {
        puff: 12,
        grain: 40,
        marks: [folds(loop, 7, -8), folds("M-30 210C-150 110 -140 -8 0 -8M20 28C104 34 100 110 0 190", 6, 6)],
      }),
      ...placed([10, 180], -11, ...end(340)),
      ...placed([-8, 180], 6, ...end(390)),
      {
        outline: "M-62 156Q0 166 56 140Q78 176 62 222Q0 250 -56 232Q-76 196 -62 156Z",
        puff: 14,
        grain: 80,
        shadow: 1.3,
        marks: [folds("M-90 184Q0 200 90 160M-80 210Q0 226 90 190", 6, -6)],
      },
    ],
  }
}

export const beanie = (): Shape => ({
  size: 0.74,
  slack: 0.6,
  pieces: [
    {
      outline: symmetric("M0 0C80 0 126 70 128 210H0"),
      puff: 30,
      marks: [gathers("M-90 24Q0 -24 90 24", 90, 22, 5), ribs(12), ribs(6)],
    },
    { outline: symmetric("M0 170Q80 170 130 178Q140 220 133 270Q80 280 0 280"), puff: 12, marks: [ribs(12), ribs(6)] },
    { outline: box(0, 226, 46, 34), colour: "#A47548", puff: 1.5, marks: [stitches(box(0, 226, 39, 27))] },
  ],
})

export const bucketHat = (): Shape => ({
  size: 0.9,
  slack: 0.7,
  pieces: [
    {
      outline: symmetric("M0 110H116Q156 150 184 196C150 232 70 246 0 244"),
      puff: 8,
      marks: [
        folds("M-70 130L-150 330M50 130L110 340", 20, 12),
        ...spread(0, 48, 5).map((up) =>
          stitches(`M${up * 0.8 - 180} ${190 - up}C-110 ${252 - up} 110 ${252 - up} ${180 - up * 0.8} ${190 - up}`),
        ),
      ],
    },
    { outline: oval(0, 14, 96, 30), puff: 8, grain: 90 },
    {
      outline: symmetric("M0 38Q70 36 97 14Q112 70 120 130Q80 166 0 166"),
      puff: 20,
      flatEdges: "M-110 10H110M-130 178H130",
      marks: [stitches("M-98 22C-60 52 60 52 98 22M-119 122C-70 170 70 170 119 122")],
    },
    stud(66, 88, 4.5),
    stud(88, 80, 4),
  ],
})

export function belt(): Shape {
  const edgeStitches = (line: string) => stitches(band(line, 36), "#C9B08A")
  const coil = (y: number, half: number, bend: number, tone: number): Piece => {
    const arc = (at: number) => `M${-half} ${at}C${-half} ${at + bend} ${half} ${at + bend} ${half} ${at}`
    return {
      outline: `${arc(y - 24)}v48C${half} ${y + 24 + bend} ${-half} ${y + 24 + bend} ${-half} ${y + 24}Z`,
      tone,
      puff: 3,
      marks: [
        shading(`M${-half} ${y - 90}v180M${half} ${y - 90}v180`, 40, 0.4),
        stitches(arc(y - 18) + arc(y + 18), "#C9B08A"),
      ],
    }
  }
  const tip = "M-20 82Q70 84 150 66"
  return {
    gloss: 0.2,
    slack: 0.15,
    size: 0.92,
    pieces: [
      coil(0, 180, -110, 0.7),
      coil(-2, 148, -76, 0.6),
      coil(-2, 148, 76, 0.88),
      coil(0, 180, 110, 1),
      {
        outline: "M-20 58Q70 60 140 43Q166 42 176 60Q170 84 152 90Q70 108 -20 106Z",
        puff: 3,
        marks: [edgeStitches(tip)],
      },
      ...[84, 110, 136].map((x): Piece => ({ outline: oval(x, 92 - x * 0.17, 3), tone: 0.2, gloss: 0, shadow: 0 })),
      ...buckle(-22, 82, 68, 68, brass, 8),
      strap("M42 53V109", 17),
    ],
  }
}

export function socks(): Shape {
  const sock: Piece[] = [
    {
      outline: "M-50 40H50L50 250C52 290 70 320 44 352L-90 468C-130 498 -180 446 -150 406L-62 310Q-46 290 -48 250Z",
      puff: 10,
      marks: [
        panel("M70 268Q0 290 8 390L90 380Z", { tone: 0.72 }),
        panel("M-134 376Q-84 400 -62 456L-140 520L-200 430Z", { tone: 0.72 }),
        folds("M-70 290Q-30 300 10 290M-76 310Q-40 320 -10 346", 5, 3),
        seam("M20 316L54 338", 0),
      ],
    },
    { outline: box(0, 22, 98, 56, 5), puff: 6, shadow: 0.4, marks: [ribs(6)] },
  ]
  return { size: 0.85, pieces: [...placed([-56, -24], 5, ...sock), ...placed([40, 20], -3, ...sock)] }
}
