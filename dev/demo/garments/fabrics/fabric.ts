import { fold } from "@zwirn/contract/fold"
import sharp from "sharp"
import { type Rgb, rgb } from "../frame"
import { clamp } from "../kit/geometry"
import { type Colour, colours } from "./colours"
import { type Print, prints } from "./prints"
import { neutralWeave, tileSize } from "./tile"
import { type Weave, weaves } from "./weaves"

export interface Fabric {
  weave: Weave
  print: Print
  colour: Colour
}

export const fabricName = ({ weave, print, colour }: Fabric) => `${weave}-${print}-${fold(colour)}`

function remembered<Key, Value>(make: (key: Key) => Value) {
  const made = new Map<Key, Value>()
  return (key: Key) => {
    const value = made.get(key) ?? make(key)
    made.set(key, value)
    return value
  }
}

const weaveTile = remembered((weave: Weave) =>
  new Uint8Array(tileSize ** 2).map((_, texel) =>
    Math.round(neutralWeave * (1 + weaves[weave](texel % tileSize, Math.floor(texel / tileSize)))),
  ),
)

/** Each spot holds four bits per ink, which together are its place in a palette. */
const printTile = remembered(async (print: Print) => {
  const svg = `<svg width="${tileSize}" height="${tileSize}"><rect width="100%" height="100%"/>${prints[print]()}</svg>`
  // A picture takes every second spot, so sharp edges would show as steps.
  const inks = await sharp(Buffer.from(svg)).removeAlpha().blur({ sigma: 0.95, minAmplitude: 0.05 }).raw().toBuffer()
  return new Uint16Array(tileSize ** 2).map(
    (_, texel) => ((inks[texel * 3]! >> 4) << 8) | ((inks[texel * 3 + 1]! >> 4) << 4) | (inks[texel * 3 + 2]! >> 4),
  )
})

/** Pale neutrals are printed in a dark ink, and all other colours in off-white. */
const darkInks: Partial<Record<Colour, string>> = {
  Weiß: "#3C5C9A",
  Ecru: "#212E4F",
  Creme: "#26221F",
  Sand: "#33261E",
  Camel: "#2A1F19",
  Hellgrau: "#33353B",
}

const channels = [0, 1, 2] as const

/** The colour, as 0xRRGGBB, of every mixture of the three inks on a ground. */
const paletteOf = remembered((colour: Colour) => {
  const ground = rgb(colours[colour])
  const [red, green, blue] = ground
  const isDark = red + green + blue < 165
  const contrast = rgb(darkInks[colour] ?? "#EFE9DC")
  const isWarmAndLight = red > blue * 1.15 && red > green && green > 110
  const accent = rgb(isWarmAndLight ? "#8E2F35" : "#DDA85C")
  const shade: Rgb = isDark ? [red + 30, green + 36, blue + 34] : [red * 0.52, green * 0.55, blue * 0.55]
  return new Uint32Array(16 ** 3).map((_, inks) => {
    let packed = 0
    for (const channel of channels) {
      const base = ground[channel]
      const pull =
        (contrast[channel] - base) * (inks >> 8) +
        (accent[channel] - base) * ((inks >> 4) & 15) +
        (shade[channel] - base) * (inks & 15)
      packed = (packed << 8) | clamp(base + pull / 15, 0, 255)
    }
    return packed
  })
})

export type Tiles = Awaited<ReturnType<typeof loadFabric>>

export const loadFabric = async ({ weave, print, colour }: Fabric) => ({
  weave: weaveTile(weave),
  print: await printTile(print),
  palette: paletteOf(colour),
})
