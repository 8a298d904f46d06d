import { folds } from "../kit/folds"
import { box, curvesOf, oval, type Point } from "../kit/geometry"
import { panel, ribsAcross, seam, shading, stitches, stripe } from "../kit/needlework"
import { type Piece, placed, type Shape } from "../kit/piece"
import { strap } from "../parts/notions"

const rubber = "#EFECE4"
const darkSole = "#2C2420"

/** Two shoes seen from the side, one behind the other. */
const inProfile = (offset: Point, gloss: number, shoe: Piece[]): Shape => ({
  gloss,
  slack: 0.12,
  pieces: [...placed(offset, 0, ...shoe), ...shoe],
})

export function trainer(): Shape {
  const eyelets = curvesOf("M14 -142Q60 -112 126 -92")
    .flat()
    .filter((_, index) => index % 11 === 2)
  const laces = eyelets.flatMap(([x, y]): Piece[] => [
    { outline: oval(x, y, 4.4), tone: 0.3, puff: 1, shadow: 0.3 },
    strap(`M${x} ${y}q10 -10 24 -14`, 6.5, { colour: rubber, tone: 0.85, gloss: 0 }),
    strap(`M${x} ${y}q0 -16 10 -26`, 7, { colour: rubber, gloss: 0 }),
  ])
  return inProfile([34, -214], 0.07, [
    {
      outline: "M-222 -166Q-130 -150 -20 -176L0 -100H-200Z",
      colour: "#CFC7B8",
      tone: 0.75,
      marks: [shading("M-200 -130H0", 20, 0.5)],
    },
    { outline: "M-34 -160Q-34 -196 -8 -194Q50 -150 150 -108L120 -70L-10 -110Z", puff: 7 },
    {
      outline: `M-238 -36C-250 -80 -236 -130 -224 -168C-200 -180 -180 -162 -158 -146C-120 -120 -70 -122 -42 -156
        Q-26 -178 -2 -172Q70 -122 150 -106C200 -96 248 -88 256 -44L200 -20H-200Z`,
      puff: 20,
      flatEdges: "M-250 -16H260",
      marks: [
        panel("M-260 -122Q-160 -120 -136 -30H-260Z", { tone: 0.95 }),
        stitches("M-250 -116Q-166 -114 -143 -34M-250 -112Q-169 -110 -147 -34"),
        panel("M-240 -190H-170L-164 -146Q-200 -132 -246 -138Z", { colour: "#E4DED0" }),
        panel("M-44 -160Q-30 -126 20 -106Q80 -78 138 -70L156 -120L0 -200Z"),
        stitches("M-38 -160Q-26 -130 22 -111Q80 -84 134 -76L146 -106M-164 -134C-120 -106 -70 -110 -38 -140"),
        seam("M138 -70Q146 -54 142 -34", 0),
        stitches("M132 -68Q140 -54 136 -34M-30 -130Q-50 -80 -84 -36M-25 -127Q-45 -78 -78 -36"),
        folds("M176 -110Q160 -84 166 -50", 5, -1.5),
      ],
    },
    ...laces,
    {
      outline: "M-244 -46Q0 -30 150 -38Q220 -42 260 -54Q270 -34 260 -16Q200 2 120 2H-226Q-252 0 -244 -46Z",
      colour: rubber,
      puff: 5,
      marks: [
        stitches("M-244 -36Q0 -20 150 -28Q220 -32 262 -44"),
        seam("M-244 -36Q0 -20 150 -28Q220 -32 262 -44", 0),
        stripe("M-246 0H120Q200 0 264 -18", 12, "#BC9260"),
      ],
    },
  ])
}

const heeledSole = (colour: string): Piece[] => [
  {
    outline: "M-196 -48Q-80 -44 -10 -30Q120 -14 246 -40L245 -22Q180 2 90 0Q10 -2 -74 -22L-78 0H-190Z",
    colour,
    gloss: 0.05,
    puff: 3,
    marks: [seam("M-194 -12H-78M-196 -24L-78 -22", 0)],
  },
  strap("M-198 -48Q-80 -44 -10 -30Q120 -14 248 -40", 7, { colour: "#6B4B31", gloss: 0.05 }),
]

export const chelseaBoot = () =>
  inProfile([70, -120], 0.2, [
    strap("M-166 -280L-180 -334", 15, { colour: darkSole, gloss: 0 }),
    { outline: "M-176 -296Q-100 -322 -20 -308L-30 -270H-170Z", colour: "#5C4330", gloss: 0 },
    {
      outline: `M-190 -44C-212 -110 -172 -170 -174 -220L-178 -296Q-100 -284 -18 -308C-20 -250 -18 -206 14 -176
        C60 -132 120 -112 176 -104C226 -98 244 -72 240 -36Q120 -10 -10 -28Z`,
      puff: 26,
      flatEdges: "M-200 -330H0",
      marks: [
        panel("M-140 -300L-134 -176C-130 -124 -62 -124 -58 -176L-54 -304Z", { colour: "#26211F" }),
        ribsAcross("M-136 -260H-56M-134 -180H-60", 40, 3),
        stitches("M-146 -296L-140 -176C-136 -116 -56 -116 -52 -176L-48 -300"),
        seam("M-96 -136Q-94 -90 -84 -40", 0),
        stitches("M-91 -130Q-89 -90 -79 -40"),
        folds("M104 -128Q84 -100 90 -60M126 -120Q110 -96 116 -66M0 -204Q-24 -186 -40 -150", 5, -1.4),
      ],
    },
    ...heeledSole(darkSole),
  ])

export const wellington = () =>
  inProfile([84, -56], 0.3, [
    { outline: "M-204 -450Q-100 -480 6 -456L0 -420H-200Z", tone: 0.4, gloss: 0 },
    {
      outline: `M-192 -44C-210 -110 -178 -160 -182 -220Q-200 -340 -205 -450Q-100 -430 7 -456C2 -360 -14 -260 4 -206
        C24 -150 110 -130 176 -122C230 -114 246 -76 242 -36Q120 -10 -10 -28Z`,
      puff: 30,
      flatEdges: "M-230 -480H30",
      marks: [
        panel("M-220 -470H20V-434Q-100 -406 -220 -428Z", { colour: rubber }),
        panel("M-220 -150Q-130 -140 -104 -70Q20 -48 130 -56Q140 -110 170 -140H270V0H-220Z", { tone: 0.96 }),
        panel(box(-100, -378, 64, 24, 5), { tone: 0.85 }),
      ],
    },
    ...heeledSole("#A87C4C"),
  ])

export const pump = () =>
  inProfile([52, -150], 0.32, [
    { outline: "M-196 -216C-184 -170 -166 -130 -166 -6H-152C-152 -90 -146 -150 -104 -166Z", puff: 7 },
    { outline: box(-159, -3, 15, 9), colour: darkSole, puff: 1 },
    {
      outline: "M-178 -298C-120 -280 -40 -190 20 -126Q60 -92 112 -80L60 -40L-170 -220Z",
      colour: "#D7B896",
      gloss: 0.05,
      puff: 3,
      marks: [shading("M-170 -270Q-80 -190 -10 -100Q30 -60 100 -70", 14, 0.4)],
    },
    strap("M-140 -178C-70 -156 -40 -70 0 -24Q20 -2 70 -2Q150 -2 216 -14", 7, { colour: "#7A5638", gloss: 0 }),
    {
      outline: `M-178 -300C-204 -270 -208 -232 -192 -204Q-170 -184 -136 -178C-70 -156 -40 -70 0 -25Q20 -4 70 -4Q150 -4 214 -15
        Q222 -22 204 -32Q150 -56 112 -82C80 -66 30 -62 -4 -100C-60 -170 -100 -240 -178 -300Z`,
      puff: 13,
      marks: [stitches("M114 -77C80 -61 28 -57 -8 -97C-64 -167 -104 -236 -181 -295")],
    },
  ])
