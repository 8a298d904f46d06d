import { z } from "zod"
import { cents, count, id, queryInteger } from "../fields"
import { picture } from "../media/pictures"
import { department } from "./department"

export const pricing = z.object({
  /** What this viewer pays. */
  price: cents,
  /** Set while the piece is reduced: the lowest price of the 30 days before the reduction. */
  referencePrice: cents.nullable(),
  /** Set if card holders pay less than others. For a card holder it equals `price`. */
  memberPrice: cents.nullable(),
})
export type Pricing = z.infer<typeof pricing>

export const variant = pricing.extend({ id, ean: z.string(), size: z.string(), onlineStock: count })
export type Variant = z.infer<typeof variant>

export const colourwayId = queryInteger(2 ** 31 - 1)

/** A product in one colour. A product without colours has one colourway, whose colour is empty. */
export const colourway = z.object({
  id: z.int(),
  colour: z.string(),
  images: z.array(picture),
  /** In the order of their sizes, sold-out ones included. */
  variants: z.array(variant),
})
export type Colourway = z.infer<typeof colourway>

export const categoryName = z.object({ slug: z.string(), name: z.string() })

export const product = z.object({
  id,
  name: z.string(),
  brand: z.string(),
  exclusive: z.boolean(),
  department,
  /** From the top category down. */
  categories: z.array(categoryName),
  description: z.string(),
  material: z.string().nullable(),
  fit: z.string().nullable(),
  makerContact: z.string().nullable(),
  colourways: z.array(colourway),
})
export type Product = z.infer<typeof product>

/** A variant with all that it takes to show it away from its product page. */
export const article = pricing.extend({
  variantId: id,
  productId: id,
  name: z.string(),
  brand: z.string(),
  colour: z.string(),
  size: z.string(),
  material: z.string().nullable(),
  image: picture.nullable(),
  onlineStock: count,
})
export type Article = z.infer<typeof article>

export type ProductFacts = Pick<Product, "id" | "name" | "brand" | "material">

export function toArticle(
  { id: productId, name, brand, material }: ProductFacts,
  { colour, images }: Colourway,
  { id: variantId, ean, ...offer }: Variant,
): Article {
  return { ...offer, variantId, productId, name, brand, material, colour, image: images[0] ?? null }
}
