import { foldedWords } from "@zwirn/contract/fold"
import { findLook, inventProducts, type Product, type ShopSize } from "../catalogue/products"
import type { Scene } from "../garments/studio"
import { campaigns } from "./campaigns"
import { outfits } from "./outfits"
import type { Plan } from "./plan"
import { trends } from "./trends"

const looksOf = ({ looks, department }: Plan) => looks.map((look) => ({ ...look, department }))

/** The outfits, campaigns and trends of a shop, and a catalogue that holds every piece they show. */
export function planShop(size: ShopSize) {
  const isShown = ({ inSmallShop }: Plan) => size === "full" || inSmallShop
  const shown = {
    outfits: outfits.filter(isShown),
    campaigns: campaigns.filter(isShown),
    trends: trends.filter(isShown),
  }
  return { ...shown, products: inventProducts(size, Object.values(shown).flat().flatMap(looksOf)) }
}

export const piecesOf = (plan: Plan, products: Product[]) => looksOf(plan).map((look) => findLook(products, look))

export const pictureFileOf = ({ department, title }: Plan) =>
  `pictures/${[department, ...foldedWords(title.en)].join("-")}.jpg`

export function sceneOf(plan: Plan, products: Product[]): Scene {
  const { width, height, positions } = plan.layout
  const props = piecesOf(plan, products).map(({ product, fabric }, index) => {
    const position = positions[index]
    if (!position) throw new Error(`"${plan.title.en}" has more pieces than its layout has positions.`)
    return { shape: product.garment, fabric, position }
  })
  return { file: pictureFileOf(plan), width, height, ground: plan.ground, props }
}
