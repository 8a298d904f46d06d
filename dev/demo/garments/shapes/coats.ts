import { folds, gathers } from "../kit/folds"
import { bothSides, box, spread } from "../kit/geometry"
import { overlap, panel, seam, stitches } from "../kit/needlework"
import { mirrored, pair, type Piece, placed, type Shape } from "../kit/piece"
import { type Cut, hemStitches, innerBack, roundNeck, sleeves, torso, vNeck } from "../parts/bodice"
import { hood, lapels } from "../parts/collars"
import { buckle, button, buttonRow, drawcord, horn, placket, strap, stud } from "../parts/notions"

const pocketFlap = (width: number): Piece => ({
  outline: box(0, 0, width, 24, 4),
  puff: 2,
  shadow: 0.8,
  flatEdges: `M${-width / 2} -24h${width}`,
  marks: [stitches(`M${3 - width / 2} -11V9H${width / 2 - 3}V-11`)],
})

export function trenchCoat(): Shape {
  const cut: Cut = { neck: 40, shoulder: [108, 30], armpit: [100, 146], waist: [86, 256], hem: [142, 640] }
  const cuffStrap = [strap("M-30 -34Q0 -30 31 -34", 13), ...buckle(6, -32, 13, 18, horn, 2.5)]
  return {
    slack: 0.85,
    pieces: [
      ...innerBack(cut, 150, 0),
      ...sleeves(cut, {
        end: [166, 392],
        width: 56,
        tilt: 7,
        cuff: cuffStrap,
        marks: [gathers("M128 362L200 354", 60, 11, 2.4)],
      }),
      torso(cut, vNeck(cut, 140), [
        gathers("M-94 256H94", 130, 17, 4.6),
        folds("M-62 270Q-84 500 -108 900M56 270Q76 500 98 900M10 300Q16 520 18 900", 13, 11),
        overlap("M-48 648L-42 256V170L0 140"),
        stitches("M-42 646L-36 256V174"),
        hemStitches(cut, 18),
      ]),
      ...mirrored({
        outline: "M44 20L100 36Q90 90 94 130Q60 142 30 132Z",
        puff: 3,
        shadow: 0.8,
        marks: [stitches("M90 126Q60 137 30 128")],
      }),
      ...pair(
        strap("M54 8L106 31", 12),
        button(96, 27, 3.6, horn),
        strap("M76 316L92 390", 14, { marks: [stitches("M79 316L95 388")] }),
        ...[184, 226, 306, 366].map((y) => button(27, y, 6.5, horn)),
      ),
      ...lapels(150, 86),
      strap("M-89 256Q0 263 89 256", 24, {
        grain: 90,
        marks: [stitches("M-89 248Q0 255 89 248M-89 264Q0 271 89 264")],
      }),
      strap("M6 260C40 258 52 280 56 372", 21),
      ...pair(strap("M68 241V275", 6)),
      ...buckle(0, 260, 28, 33, horn),
    ],
  }
}

export function woolCoat(): Shape {
  const cut: Cut = { neck: 40, shoulder: [116, 32], armpit: [108, 152], waist: [106, 280], hem: [120, 590] }
  return {
    slack: 0.65,
    pieces: [
      ...innerBack(cut, 200, 0),
      ...sleeves(cut, { end: [160, 400], width: 58, tilt: 5 }),
      torso(cut, vNeck(cut, 190), [
        folds("M-80 240Q-66 480 -82 860M62 300Q60 500 74 860", 16, 8),
        overlap("M-16 598V220L0 194", 1.2),
        stitches("M-10 596V222"),
        seam(bothSides("M100 130Q78 220 88 596"), 0.2),
      ]),
      ...pair(...placed([68, 350], -5, pocketFlap(62))),
      ...lapels(200, 84),
      ...buttonRow(1, 230, 370, 3, 7.5, horn),
    ],
  }
}

export function peaCoat(): Shape {
  const cut: Cut = { neck: 40, shoulder: [122, 30], armpit: [113, 152], waist: [110, 280], hem: [118, 470] }
  return {
    slack: 0.6,
    pieces: [
      ...innerBack(cut, 150, 0),
      ...sleeves(cut, {
        end: [164, 410],
        width: 58,
        tilt: 4,
        cuff: [strap("M-6 -32H31", 16), button(4, -32, 5, horn)],
      }),
      torso(cut, vNeck(cut, 140), [
        overlap("M-58 478V178L0 142", 1.3),
        stitches("M-51 476V182"),
        folds("M-90 240Q-80 400 -90 660M70 300Q66 420 78 660", 14, 6),
        hemStitches(cut, 18),
      ]),
      ...pair(strap("M82 262L90 346", 15), ...buttonRow(36, 200, 340, 3, 8.5, horn)),
      ...lapels(152, 94),
    ],
  }
}

export function blazer(): Shape {
  const cut: Cut = { neck: 40, shoulder: [116, 28], armpit: [105, 150], waist: [95, 256], hem: [110, 410] }
  return {
    slack: 0.5,
    pieces: [
      ...innerBack(cut, 230, 0),
      { outline: box(0, 380, 120, 60), tone: 0.5 },
      ...sleeves(cut, { end: [152, 408], width: 52, tilt: 3, cuff: buttonRow(17, -42, -20, 3, 3.4, horn) }),
      torso(
        cut,
        vNeck(cut, 222),
        [
          overlap("M0 346Q-10 320 -10 290V240L0 224", 1.2),
          seam(bothSides("M56 170L58 300M100 136Q80 220 92 414"), 0.2),
          folds(bothSides("M4 250Q50 240 96 200M4 254Q50 274 90 280"), 7, 2),
          panel("M50 132L92 127V139L50 144Z"),
        ],
        "Q76 420 44 420C18 420 8 380 0 346",
      ),
      ...pair(...placed([68, 314], -3, pocketFlap(58))),
      ...lapels(230),
      ...buttonRow(2, 252, 308, 2, 6, horn),
    ],
  }
}

export function raincoat(): Shape {
  const cut: Cut = { neck: 44, shoulder: [118, 38], armpit: [112, 156], waist: [116, 280], hem: [130, 440] }
  return {
    gloss: 0.16,
    pieces: [
      ...sleeves(cut, { end: [178, 392], width: 56, tilt: 8 }),
      torso(cut, roundNeck(cut, 36), [
        folds("M-90 160Q-70 300 -92 600M84 170Q66 300 84 600", 11, 6),
        overlap("M108 132Q0 142 -108 132"),
        panel(bothSides(box(70, 346, 68, 84, 8))),
        stitches(bothSides(box(70, 346, 61, 77, 6))),
        hemStitches(cut, 16),
      ]),
      ...pair(...placed([70, 308], 0, pocketFlap(72)), stud(70, 310, 4.6)),
      { ...placket(50, 447, 28), shadow: 0.9 },
      ...spread(90, 410, 6).map((y) => stud(0, y, 5)),
      ...hood("#E6DFCF"),
      ...pair(drawcord("M32 34C38 70 30 90 36 122")),
    ],
  }
}
