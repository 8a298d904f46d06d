import type { TypedColourway, TypedProduct, TypedVariant } from "@zwirn/contract/catalogue/typedProduct"
import { fold } from "@zwirn/contract/fold"
import { randomUUID } from "expo-crypto"

const NO_COLOURWAY: TypedColourway = { id: null, colour: "", images: [], variants: {} }

export const NEW_PRODUCT: TypedProduct = {
  name: "",
  nameEn: "",
  brand: "",
  departments: [],
  category: "",
  fit: "",
  material: "",
  makerContact: "",
  description: "",
  descriptionEn: "",
  withdrawn: false,
  colourways: { first: NO_COLOURWAY },
}

export const mapValues = <Value>(entries: Record<string, Value>, change: (value: Value) => Value) =>
  Object.fromEntries(Object.entries(entries).map(([key, value]) => [key, change(value)]))

export const without = <Value>(entries: Record<string, Value>, removed: string) =>
  Object.fromEntries(Object.entries(entries).filter(([key]) => key !== removed))

const pricesOf = ({ price = "", salePrice = "", memberPrice = "" }: Partial<TypedVariant> = {}) => ({
  price,
  salePrice,
  memberPrice,
})

const newVariant = (size: string, model?: TypedVariant): [string, TypedVariant] => [
  randomUUID(),
  { size, ean: "", sku: "", ...pricesOf(model), stock: "0", seenStock: 0 },
]

/** Reads a text such as `S, M, L`. The comma in `38,5` divides nothing. */
export const sizesIn = (text: string) => [...new Set(text.split(/;|,(?!5(?!\w))/).flatMap((size) => size.trim() || []))]

/** Adds the sizes that it lacks, at the last one's prices. */
export function withSizes(colourway: TypedColourway, sizes: string[]): TypedColourway {
  const present = Object.values(colourway.variants)
  const lacking = sizes.filter((size) => !present.some((variant) => fold(variant.size) === fold(size)))
  const added = Object.fromEntries(lacking.map((size) => newVariant(size, present.at(-1))))
  return { ...colourway, variants: { ...colourway.variants, ...added } }
}

export const withPricesOf = (model: TypedVariant, colourway: TypedColourway): TypedColourway => ({
  ...colourway,
  variants: mapValues(colourway.variants, (variant) => ({ ...variant, ...pricesOf(model) })),
})

/** A new colour, with the sizes and prices of another. */
export const colourwayLike = ({ variants }: TypedColourway = NO_COLOURWAY): TypedColourway => ({
  ...NO_COLOURWAY,
  variants: Object.fromEntries(Object.values(variants).map((variant) => newVariant(variant.size, variant))),
})
