import { withCheckDigit } from "@zwirn/contract/ean"
import type { Text } from "@zwirn/contract/language"
import type { Colour } from "../garments/fabrics/colours"
import { type Fabric, fabricName } from "../garments/fabrics/fabric"
import { type Random, seededRandom } from "../garments/random"
import { type Brand, brandPicker, type Trade } from "./brands"
import { cloths } from "./cloths"
import { type Design, designer, type Look, type Slot, slotsOf } from "./designs"
import { type Prices, pricesOf } from "./prices"
import { sizeRuns } from "./sizeRuns"
import { styles } from "./styles"
import type { Garment } from "./styles/style"
import { titleOf } from "./wording"

export type ShopSize = "small" | "full"

/** A product in one colour. */
export interface Tile {
  fabric: Fabric
  hasCloseUp: boolean
  variants: { size: string; gtin: string; quantity: number }[]
}

export interface Product extends Design {
  groupId: string
  title: Text
  brand: Brand
  prices: Prices
  tiles: Tile[]
}

/** Close-ups take twice as long to draw, so only the fabrics of the newest products get one. */
const scales = {
  small: { products: 100, withCloseUps: 2, colourCounts: [1] },
  full: { products: 2020, withCloseUps: 220, colourCounts: [1, 1, 1, 1, 1, 1, 1, 2, 2, 3] },
}
const letterSizedDresses: Garment[] = ["wrapDress", "tieredDress", "slipDress"]

function designRange(size: ShopSize, featured: (Look & Slot)[], random: Random) {
  const { copy, invent, withMoreColours } = designer(random, scales[size].colourCounts)
  // Every featured look is claimed before any product gets a further colour.
  const designs = featured.flatMap(copy).map((design, index) => withMoreColours(design, index % 4 === 0 ? 1 : 0))
  if (size === "small")
    for (let round = 0; round < 9; round++)
      designs.push(...letterSizedDresses.flatMap((garment) => invent({ garment, department: "women" })))
  // Loading a shape takes longer than dyeing it, so the small shop makes do with those that it needs anyway.
  const slots = slotsOf(
    size === "small" ? [...new Set(designs.map(({ garment }) => garment))] : (Object.keys(styles) as Garment[]),
  )
  while (designs.length < scales[size].products) designs.push(...random.shuffled(slots).flatMap(invent))
  return designs.slice(0, scales[size].products)
}

function tradeOf({ garment, department }: Design): Trade {
  const { sizes, productType } = styles[garment]
  if (department === "kids") return "kids"
  if (sizes === "shoe") return "shoes"
  return productType === "Taschen" ? "bags" : department
}

/** The shop's products, newest first. The featured looks lead. */
export function inventProducts(size: ShopSize, featured: (Look & Slot)[]): Product[] {
  const random = seededRandom(7)
  const pickBrand = brandPicker(random)
  const stock = () => (random.chance(0.1) ? 0 : random.chance(0.15) ? random.integer(1, 3) : random.integer(6, 60))

  const closeUps = new Set<string>()

  function tileLook({ garment, cloth, print }: Design, colour: Colour, isNew: boolean) {
    const fabric = { weave: cloths[cloth].weave, print, colour }
    const isClothing = styles[garment].fit !== undefined
    if (isClothing && isNew) closeUps.add(fabricName(fabric))
    return { fabric, hasCloseUp: isClothing && closeUps.has(fabricName(fabric)) }
  }

  return designRange(size, featured, random).map((design, index) => {
    const number = 410_000 + index * 7
    const brand = pickBrand(tradeOf(design))
    const sizes = random.pick(sizeRuns[styles[design.garment].sizes][design.department])
    const tiles = design.colours.map((colour, colourIndex): Tile => ({
      ...tileLook(design, colour, index < scales[size].withCloseUps),
      variants: sizes.map((size, sizeIndex) => ({
        size,
        gtin: withCheckDigit(`20${number}${10 + colourIndex}${10 + sizeIndex}`),
        // The middle size is always there, so that no tile drops out of the lists.
        quantity: sizeIndex === Math.floor(sizes.length / 2) ? random.integer(12, 60) : stock(),
      })),
    }))
    return {
      ...design,
      groupId: `ZW${number}`,
      title: titleOf(design, random),
      brand,
      prices: pricesOf(design, brand, random),
      tiles,
    }
  })
}

export function findLook(products: Product[], { garment, department, print, colour }: Look & Slot) {
  for (const product of products) {
    if (product.garment !== garment || product.department !== department || product.print !== print) continue
    const tile = product.tiles.find(({ fabric }) => fabric.colour === colour)
    if (tile) return { product, fabric: tile.fabric }
  }
  throw new Error(
    `Another department has taken the ${print} ${garment} in ${colour}. Give the one for ${department} another colour or cloth.`,
  )
}
