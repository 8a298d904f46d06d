import { z } from "zod"
import { versioned } from "../editing"
import { saying } from "../fieldMessages"
import { cents, count, id, line, lineOrEmpty, linesOrEmpty } from "../fields"
import { chosenPicture, picture } from "../media/pictures"
import { colourFamilies } from "./colourFamilies"
import { department, departments } from "./department"
import { typedEan } from "./routes"

export const MAX_PICTURES = 30
const MAX_PIECES = 1_000_000_000

const price = cents.refine(
  (amount) => amount > 0,
  saying({ de: "Ein Preis muss über 0 liegen.", en: "A price must be above 0." }),
)

const variantFacts = z.object({
  size: lineOrEmpty(1000),
  /** Without one, a new variant gets an in-house EAN and a known one keeps its own. */
  ean: typedEan.nullable(),
  sku: lineOrEmpty(255),
  price,
  salePrice: price.nullable(),
  memberPrice: price.nullable(),
  /** What lies on the shelf, the pieces of unshipped orders included. */
  stock: count.max(MAX_PIECES),
})

export const variantDraft = variantFacts
  .extend({
    /** The stock that the editor was shown. If `stock` is the same, the shelf is left to orders and feeds. */
    seenStock: count,
  })
  .refine((variant) => variant.salePrice === null || variant.salePrice < variant.price, {
    path: ["salePrice"],
    ...saying({ de: "Er muss unter dem Preis liegen.", en: "It must be below the price." }),
  })
export type VariantDraft = z.output<typeof variantDraft>

export const colourwayDraft = z.object({
  /** Null for a new colour. */
  id: z.int32().nullable(),
  colour: lineOrEmpty(1000),
  images: z.array(chosenPicture).max(MAX_PICTURES),
  /** By id. The caller names a new variant, and one that is left out stays as it is. */
  variants: z.record(id, variantDraft),
})
export type ColourwayDraft = z.output<typeof colourwayDraft>

export const hasSizes = z.refine<{ id: number | null; variants: object }>(
  (colourway) => colourway.id !== null || Object.keys(colourway.variants).length > 0,
  {
    path: ["sizes"],
    ...saying({ de: "Bitte fügen Sie mindestens eine Größe hinzu.", en: "Please add at least one size." }),
  },
)

export const productFacts = z.object({
  name: line(300),
  nameEn: lineOrEmpty(300),
  /** An unknown name makes a new brand. */
  brand: line(100),
  /** A product without any is not on sale. */
  departments: z.array(department).max(departments.length),
  /** A slug, or a name or path as a feed would write it. */
  category: lineOrEmpty(500),
  fit: lineOrEmpty(100),
  material: linesOrEmpty(50_000),
  makerContact: linesOrEmpty(50_000),
  description: linesOrEmpty(50_000),
  descriptionEn: linesOrEmpty(50_000),
  withdrawn: z.boolean(),
})

export const productDraft = productFacts.extend({
  /** Under keys of the caller's choice, by which a refusal names its field. */
  colourways: z.record(z.string().regex(/^[a-z][\w-]{0,50}$/), colourwayDraft.check(hasSizes)),
})
export type ProductDraft = z.output<typeof productDraft>

const staffVariant = variantFacts.extend({ id, ean: z.string(), reserved: count, referencePrice: cents.nullable() })
export type StaffVariant = z.infer<typeof staffVariant>

const staffColourway = z.object({
  id: z.int(),
  colour: z.string(),
  family: z.enum(colourFamilies),
  /** The id under which the colour's name is assigned to a family. */
  colourId: id,
  images: z.array(picture),
  variants: z.array(staffVariant),
})
export type StaffColourway = z.infer<typeof staffColourway>

export const staffProduct = productFacts.extend({ ...versioned, colourways: z.array(staffColourway) })
export type StaffProduct = z.infer<typeof staffProduct>
