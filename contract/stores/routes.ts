import { z } from "zod"
import { typedEan } from "../catalogue/routes"
import { saying } from "../fieldMessages"
import { id } from "../fields"
import { defineRoute } from "../route"
import { store, storeStock } from "./store"

export const stockInStore = storeStock.extend({
  /** One of the list of stores, which changes seldom and is not repeated here. */
  storeId: id,
  /** The other sizes of the same colour that the store has, in their order. */
  otherSizes: z.array(z.string()),
})
export type StockInStore = z.infer<typeof stockInStore>

export const stockOfVariant = storeStock.extend({ variantId: id })
export type StockOfVariant = z.infer<typeof stockOfVariant>

export const storeRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/stores",
    access: "public",
    input: z.object({}),
    // From A to Z: by city, then by name.
    output: z.object({ stores: z.array(store) }),
  }),
  ofVariant: defineRoute({
    method: "GET",
    path: "/variants/:variantId/stores",
    access: "public",
    input: z.object({ variantId: id }),
    output: z.object({ stores: z.array(stockInStore) }),
  }),
  stock: defineRoute({
    method: "GET",
    path: "/stores/:storeId/stock",
    access: "public",
    input: z
      .object({ storeId: id, variantId: id.optional(), ean: typedEan.optional(), productId: id.optional() })
      .refine(({ storeId, ...goods }) => Object.values(goods).filter(Boolean).length === 1, {
        path: ["variantId"],
        ...saying({
          de: "Bitte nennen Sie entweder variantId, ean oder productId.",
          en: "Give one of variantId, ean or productId.",
        }),
      }),
    output: z.object({ variants: z.array(stockOfVariant) }),
  }),
}
