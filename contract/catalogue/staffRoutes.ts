import { z } from "zod"
import { recordRoutes, saving, searchedList, versioned } from "../editing"
import { cents, count, id, line } from "../fields"
import { picture } from "../media/pictures"
import { defineRoute, nothing } from "../route"
import { colourFamilies } from "./colourFamilies"
import { categoryName } from "./product"
import { productDraft, staffProduct } from "./staffProduct"

const productStates = ["all", "without_department", "withdrawn"] as const
export type ProductState = (typeof productStates)[number]

const productRow = staffProduct.pick({ id: true, name: true, brand: true, departments: true, withdrawn: true }).extend({
  image: picture.nullable(),
  colourCount: count,
  lowestPrice: cents.nullable(),
  onlineStock: count,
})
export type ProductRow = z.infer<typeof productRow>

// Newest first. `q` is what a shopper would type, an EAN or a SKU.
export const staffProductRoutes = recordRoutes("/staff/products", {
  search: searchedList.extend({ state: z.enum(productStates).default("all") }),
  row: productRow,
  save: productDraft.extend(saving),
  record: staffProduct,
})

const alphabeticalList = searchedList.extend({ cursor: line(1000).optional() })

export const brandDraft = z.object({ name: line(100), exclusive: z.boolean() })
export type BrandDraft = z.infer<typeof brandDraft>

const brandRow = brandDraft.extend({ id, productCount: count })
export type BrandRow = z.infer<typeof brandRow>

export const staffBrandRoutes = recordRoutes("/staff/brands", {
  search: alphabeticalList,
  row: brandRow,
  save: brandDraft.extend(saving),
  record: brandRow.extend(versioned),
})

export const colourDraft = z.object({ family: z.enum(colourFamilies) })
export type ColourDraft = z.infer<typeof colourDraft>

const colourRow = colourDraft.extend({ id, name: z.string(), productCount: count })
export type ColourRow = z.infer<typeof colourRow>

const staffColour = colourRow.extend({
  ...versioned,
  samples: z.array(z.object({ productId: id, name: z.string(), image: picture.nullable() })),
})
export type StaffColour = z.infer<typeof staffColour>

// The names that the shop doesn't know: first those under "other", then those that have been assigned.
export const staffColourRoutes = recordRoutes("/staff/colours", {
  search: alphabeticalList,
  row: colourRow,
  save: colourDraft.extend(saving),
  record: staffColour,
})

export const staffCatalogueRoutes = {
  // Each with its whole path as its name.
  categories: defineRoute({
    method: "GET",
    path: "/staff/categories",
    access: "merchandiser",
    input: nothing,
    output: z.object({ categories: z.array(categoryName) }),
  }),
  // Counted up to 100.
  waiting: defineRoute({
    method: "GET",
    path: "/staff/catalogue-work",
    access: "merchandiser",
    input: nothing,
    output: z.object({ withoutDepartment: count, unknownColours: count }),
  }),
}
