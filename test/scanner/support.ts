import { readBarcode } from "@zwirn/scanner"
import { photograph, type Scene } from "../../bench/scanner/tags/photograph"
import type { Staging } from "../../bench/scanner/tags/scenes"
import type { Tag } from "../../bench/scanner/tags/tag"

export const EAN = "4006381333931"
export const OTHER_EAN = "5901234123457"

const FLAT_TAG: Tag = {
  symbology: "ean13",
  text: EAN,
  x: 0,
  y: 0,
  moduleSize: 3,
  angle: 0,
  roll: 0,
  yaw: 0,
  pitch: 0,
  barHeight: 40,
  inkSpread: 0,
  creases: 0,
  ink: 0.04,
  paper: 0.85,
}

const CLEAR_SCENE: Scene = {
  seed: 0,
  width: 480,
  height: 400,
  weave: "plain",
  tags: [],
  exposure: 1,
  defocus: 0.7,
  noise: 2,
  jpegQuality: 90,
}

/** A clear picture of flat tags with `EAN`, but for what is given. */
export const pictureOf = (tags: Partial<Tag>[], scene: Partial<Scene> = {}) =>
  photograph({ ...CLEAR_SCENE, ...scene, tags: tags.map((tag) => ({ ...FLAT_TAG, ...tag })) })

export const readTag = async (tag: Partial<Tag>, scene: Partial<Scene> = {}) =>
  readBarcode(await pictureOf([tag], scene))

/** The seeds below `count`, by what the decoder made of their scenes. */
export async function readScenes(stage: (seed: number) => Staging, count: number) {
  const right: number[] = []
  const wrong: number[] = []
  for (let seed = 0; seed < count; seed++) {
    const { scene, ean } = stage(seed)
    const reading = readBarcode(await photograph(scene))
    if (reading) (reading === ean ? right : wrong).push(seed)
  }
  return { right, wrong }
}
