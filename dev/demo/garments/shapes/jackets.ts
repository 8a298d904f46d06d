import { bunching, folds, quilting } from "../kit/folds"
import { bothSides, box, spread, symmetric } from "../kit/geometry"
import { fading, panel, ribsAcross, seam, stitches, zip } from "../kit/needlework"
import { pair, type Piece, type Shape } from "../kit/piece"
import { buttonedCuff, type Cut, innerBack, ribbedCuff, roundNeck, sleeves, torso, vNeck } from "../parts/bodice"
import { lapels, shirtCollar } from "../parts/collars"
import { brass, buckle, denimThread, placket, strap, stud, steel, zipPull } from "../parts/notions"
import { ribbedBody } from "../parts/ribbedBody"

const frontZip = (from: number, to: number) => [
  strap(`M0 ${from}V${to}`, 11, { puff: 1, shadow: 0.6, marks: [zip(`M0 ${from}V${to}`, "#7C7B7A")] }),
  ...zipPull([0, from + 10]),
]

const padded = (cut: Cut): Piece[] => [
  torso(cut, roundNeck(cut, 20), [
    quilting(65),
    folds("M0 -300V700", 9, -6),
    zip(bothSides("M76 250L86 334"), "#7C7B7A"),
  ]),
  { outline: "M-52 -34Q0 -52 52 -34L40 0H-40Z", tone: 0.62, puff: 6 },
  { outline: symmetric("M0 -12Q34 -16 53 -35Q64 -14 62 12Q44 42 0 44"), puff: 10, marks: [folds("M0 -90V130", 6, -4)] },
  strap(`M${-cut.hem[0]} ${cut.hem[1]}q${cut.hem[0]} 12 ${cut.hem[0] * 2} 0`, 12),
  ...frontZip(-12, cut.hem[1] + 12),
]

export function pufferJacket(): Shape {
  const cut: Cut = { neck: 48, shoulder: [126, 38], armpit: [122, 160], waist: [126, 280], hem: [120, 386] }
  const arms = sleeves(cut, {
    end: [184, 394],
    width: 52,
    tilt: 6,
    fullness: 10,
    cuff: ribbedCuff(48, 18),
    marks: [quilting(61)],
  })
  return { gloss: 0.14, pieces: [...arms, ...padded(cut)] }
}

export const gilet = (): Shape => ({
  gloss: 0.14,
  size: 0.82,
  pieces: [
    { outline: symmetric("M0 30H104Q102 110 120 172H0"), tone: 0.55 },
    ...padded({ neck: 48, shoulder: [108, 26], armpit: [122, 170], waist: [124, 280], hem: [120, 386] }),
    ...pair(strap("M106 25Q92 127 121 171", 7)),
  ],
})

const cropped: Cut = { neck: 42, shoulder: [118, 30], armpit: [110, 148], waist: [104, 260], hem: [102, 330] }
const croppedSleeve = { end: [166, 362], width: 52, tilt: 5 } as const
const hemBand = (thread?: string) =>
  strap("M-103 330Q0 342 103 330", 28, {
    grain: 90,
    shadow: 0.6,
    marks: [stitches("M-103 320Q0 332 103 320M-103 340Q0 352 103 340", thread)],
  })

export const bikerJacket = (): Shape => ({
  gloss: 0.24,
  slack: 0.8,
  pieces: [
    ...innerBack(cropped, 150, 0),
    ...sleeves(cropped, {
      ...croppedSleeve,
      end: [166, 386],
      marks: [zip("M172 312L178 384"), bunching("M142 150L158 310", 40, 4)],
    }),
    torso(cropped, vNeck(cropped, 140), [
      zip("M-2 146Q-34 180 -36 330"),
      zip(`M34 190L84 164M66 230L78 300M-66 230L-78 300`),
      seam(bothSides("M102 130Q88 220 90 330"), 0.3),
      seam("M14 160V330", 0.3),
    ]),
    ...zipPull([-35, 262], 12),
    ...zipPull([80, 166]),
    ...pair(...zipPull([67, 234], -6)),
    hemBand(),
    ...buckle(-8, 336, 28, 32, steel),
    ...lapels(164, 98),
    ...pair(stud(82, 80, 3.8), stud(80, 48, 3.8), strap("M62 317V349", 8)),
  ],
})

export function denimJacket(): Shape {
  const flap = (inset: number) =>
    `M${32 + inset} ${102 + inset}H${88 - inset}V${122 - inset}L60 ${134 - inset}L${32 + inset} ${122 - inset}Z`
  const panels = bothSides("M46 134L52 320M74 134L64 320M10 96H106")
  return {
    pieces: [
      ...innerBack(cropped, 44, 0),
      ...sleeves(cropped, {
        ...croppedSleeve,
        fullness: 4,
        cuff: buttonedCuff(52, brass, denimThread),
        marks: [fading("M130 50L166 350", 16, 0.16)],
      }),
      torso(cropped, roundNeck(cropped, 38), [
        seam(panels, 0.8),
        fading(panels, 4, 0.16),
        fading(bothSides("M56 30V330"), 30, 0.1),
        stitches(
          bothSides("M43 134L49 320M77 134L67 320M10 92H106M10 88H106M34 124L36 168L60 178L84 168L86 124"),
          denimThread,
        ),
        panel(bothSides("M84 226H93L90 290H81Z")),
      ]),
      ...pair({ outline: flap(0), puff: 2, marks: [stitches(flap(3), denimThread)] }, stud(60, 120, 5, brass)),
      placket(38, 330, 24, denimThread),
      hemBand(denimThread),
      ...spread(76, 336, 5).map((y) => stud(0, y, 5.5, brass)),
      ...shirtCollar(denimThread),
    ],
  }
}

export const bomberJacket = (): Shape => ({
  gloss: 0.15,
  slack: 1.2,
  pieces: [
    ...ribbedBody(
      [panel(bothSides("M66 236L77 233L94 306L83 309Z"))],
      [panel(box(158, 140, 30, 58)), zip("M150 114V166")],
    ),
    strap("M-44 -6Q0 -2 44 -6", 24, { tone: 0.75, marks: [ribsAcross("M-44 -6H44", 20)] }),
    ...pair({
      outline: "M42 -19Q56 -10 60 8Q48 52 0 60Q36 30 42 -19Z",
      gloss: 0,
      marks: [ribsAcross("M52 -22Q54 40 0 62", 24)],
    }),
    ...frontZip(54, 394),
  ],
})
