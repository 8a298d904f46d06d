import { join } from "node:path"
import pMap from "p-map"
import sharp, { type OverlayOptions } from "sharp"
import { type Dyer, loadDyer } from "./dye"
import type { Fabric } from "./fabrics/fabric"
import type { ShapeName } from "./shapes"

interface Subject {
  shape: ShapeName
  fabric: Fabric
}

/** One piece on the shop's picture ground. */
export interface Packshot extends Subject {
  file: string
}

/** The centre and size of the box into which a piece is fitted, and the degrees by which it is then turned. */
export type Position = [x: number, y: number, width: number, height: number, turn: number]

type Prop = Subject & { position: Position }

/** Several pieces laid out on a coloured ground. */
export interface Scene {
  file: string
  width: number
  height: number
  ground: string
  props: Prop[]
}

// Optimised Huffman tables would double the time of encoding to save 4 % of the bytes.
const jpeg = { quality: 82, optimiseCoding: false }

async function layerOf(dyer: Dyer, { fabric, position: [x, y, width, height, turn] }: Prop): Promise<OverlayOptions> {
  const { data, info } = await (
    await dyer.cutOut(fabric)
  )
    .resize(width, height, { fit: "inside" })
    .rotate(turn, { background: "#0000" })
    .raw()
    .toBuffer({ resolveWithObject: true })
  const raw = { width: info.width, height: info.height, channels: info.channels }
  return { input: data, raw, left: Math.round(x - info.width / 2), top: Math.round(y - info.height / 2) }
}

/** Writes the pictures shape by shape, so that each shape is loaded once and few are in memory together. */
export async function writePictures(directory: string, packshots: Packshot[], scenes: Scene[], onPicture: () => void) {
  const props = scenes.flatMap((scene) => scene.props)
  const layers = new Map<Prop, OverlayOptions>()

  async function shoot(shape: ShapeName) {
    const dyer = await loadDyer(shape)
    const isDue = (subject: Subject) => subject.shape === shape
    const write = async ({ file, fabric }: Packshot) => {
      await (await dyer.onGround(fabric)).jpeg(jpeg).toFile(join(directory, file))
      onPicture()
    }
    await pMap(packshots.filter(isDue), write, { concurrency: 3 })
    for (const prop of props.filter(isDue)) layers.set(prop, await layerOf(dyer, prop))
  }

  async function compose({ file, width, height, ground, props }: Scene) {
    await sharp({ create: { width, height, channels: 3, background: ground } })
      .composite(props.flatMap((prop) => layers.get(prop) ?? []))
      .jpeg({ ...jpeg, quality: 88, chromaSubsampling: "4:4:4" })
      .toFile(join(directory, file))
    onPicture()
  }

  await pMap(new Set([...packshots, ...props].map(({ shape }) => shape)), shoot, { concurrency: 3 })
  await pMap(scenes, compose, { concurrency: 3 })
}
