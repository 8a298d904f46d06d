import { z } from "zod"
import type { Language } from "../language"
import { formatAmount } from "../money"
import { orNone, typedAmount, typedCount } from "../typedNumbers"
import {
  colourwayDraft,
  hasSizes,
  productFacts,
  variantDraft,
  type StaffColourway,
  type StaffProduct,
  type StaffVariant,
} from "./staffProduct"

const typedVariant = z
  .object({
    size: z.string(),
    ean: orNone(z.string()),
    sku: z.string(),
    price: typedAmount,
    salePrice: orNone(typedAmount),
    memberPrice: orNone(typedAmount),
    stock: typedCount,
    seenStock: z.number(),
  })
  .pipe(variantDraft)
export type TypedVariant = z.input<typeof typedVariant>

const typedColourway = colourwayDraft.extend({ variants: z.record(z.string(), typedVariant) }).check(hasSizes)
export type TypedColourway = z.input<typeof typedColourway>

/** A product as it is typed into its form. It gives what the route takes. */
export const typedProduct = productFacts.extend({ colourways: z.record(z.string(), typedColourway) })
export type TypedProduct = z.input<typeof typedProduct>

function writeVariant(variant: StaffVariant, language: Language): TypedVariant {
  const { size, ean, sku, stock } = variant
  const amount = (cents: number | null) => (cents === null ? "" : formatAmount(cents, language))
  return {
    size,
    ean,
    sku,
    price: amount(variant.price),
    salePrice: amount(variant.salePrice),
    memberPrice: amount(variant.memberPrice),
    stock: String(stock),
    seenStock: stock,
  }
}

const writeColourway = ({ id, colour, images, variants }: StaffColourway, language: Language): TypedColourway => ({
  id,
  colour,
  images,
  variants: Object.fromEntries(variants.map((variant) => [variant.id, writeVariant(variant, language)])),
})

export const writeProduct = (
  { id, version, colourways, ...facts }: StaffProduct,
  language: Language,
): TypedProduct => ({
  ...facts,
  colourways: Object.fromEntries(colourways.map((one) => [`saved-${one.id}`, writeColourway(one, language)])),
})
