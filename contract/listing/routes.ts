import { z } from "zod"
import { colourFamilies } from "../catalogue/colourFamilies"
import { department } from "../catalogue/department"
import { categoryName } from "../catalogue/product"
import { cents, count, id, line } from "../fields"
import { picture } from "../media/pictures"
import { defineRoute } from "../route"
import { filter, searchText, sorts } from "./filter"
import { tile } from "./tile"

export const PAGE_SIZE = 24

/** A campaign's or a trend's own filter is met as well as the shopper's. */
const selection = filter.extend({ campaign: id.optional(), trend: id.optional() })
export type Selection = z.output<typeof selection>

/** Each count is the number of tiles with that value, under all the other filters. */
export const facets = z.object({
  total: count,
  /** The chosen category, for the list's heading. */
  category: categoryName.nullable(),
  brands: z.array(z.object({ value: z.string(), count })),
  sizes: z.array(z.object({ value: z.string(), count })),
  colours: z.array(z.object({ value: z.enum(colourFamilies), count })),
  fits: z.array(z.object({ value: z.string(), count })),
  sale: count,
  price: z.object({ min: cents, max: cents }).nullable(),
})
export type Facets = z.infer<typeof facets>

export const category = categoryName.extend({ parent: z.string().nullable(), image: picture.nullable() })
export type Category = z.infer<typeof category>

export const brand = z.object({ name: z.string(), exclusive: z.boolean() })
export type Brand = z.infer<typeof brand>

export const listingRoutes = {
  products: defineRoute({
    method: "GET",
    path: "/products",
    access: "guest",
    // Without `sort`, a search is ordered by relevance and any other list by newest.
    input: selection.extend({ sort: z.enum(sorts).optional(), cursor: line(200).optional() }),
    output: z.object({
      items: z.array(tile),
      nextCursor: z.string().nullable(),
      /** Set if a word of `q` was taken for a typing error: what was searched for in its place. */
      correctedQuery: z.string().nullable(),
    }),
  }),
  facets: defineRoute({ method: "GET", path: "/facets", access: "guest", input: selection, output: facets }),
  categories: defineRoute({
    method: "GET",
    path: "/categories",
    access: "public",
    input: z.object({ department }),
    // In menu order, and only those with something to buy.
    output: z.object({ categories: z.array(category) }),
  }),
  brands: defineRoute({
    method: "GET",
    path: "/brands",
    access: "public",
    input: z.object({ department: department.optional() }),
    // From A to Z, and only those with something to buy.
    output: z.object({ brands: z.array(brand) }),
  }),
  suggestions: defineRoute({
    method: "GET",
    path: "/suggestions",
    access: "public",
    input: z.object({ q: searchText.default("") }),
    output: z.object({ brands: z.array(brand), categories: z.array(categoryName.extend({ department })) }),
  }),
}
