import { z } from "zod"
import { readEan } from "../ean"
import { saying } from "../fieldMessages"
import { cents, count, id } from "../fields"
import { defineRoute } from "../route"
import { product } from "./product"

export const typedEan = z
  .string()
  .max(40)
  .refine(
    (text) => readEan(text).fault !== "shape",
    saying({ de: "Die Nummer unter dem Barcode hat 13 Ziffern.", en: "The number under the barcode has 13 digits." }),
  )
  .refine(
    (text) => readEan(text).fault !== "check_digit",
    saying({
      de: "Eine Ziffer stimmt nicht. Bitte vergleichen Sie die Nummer noch einmal.",
      en: "One digit is wrong. Please compare the number once more.",
    }),
  )
  .overwrite((text) => readEan(text).ean ?? text)

export const catalogueRoutes = {
  product: defineRoute({
    method: "GET",
    path: "/products/:productId",
    access: "guest",
    input: z.object({ productId: id }),
    output: product,
  }),
  variantByEan: defineRoute({
    method: "GET",
    path: "/variants",
    access: "guest",
    input: z.object({ ean: typedEan }),
    output: z.object({
      id,
      productId: id,
      ean: z.string(),
      size: z.string(),
      colour: z.string(),
      price: cents,
      onlineStock: count,
    }),
  }),
}
