import { z } from "zod"
import { saying } from "../fieldMessages"
import { id, line } from "../fields"
import { defineRoute, nothing } from "../route"

export const postalAddress = z.object({
  name: line(120),
  street: line(120),
  postcode: z
    .string()
    .trim()
    .refine(
      (postcode) => /^\d{5}$/.test(postcode),
      saying({ de: "Die Postleitzahl hat fünf Ziffern.", en: "A postcode has five digits." }),
    ),
  city: line(80),
})
export type PostalAddress = z.infer<typeof postalAddress>

/** Other countries have postcodes of five digits too, so a caller who names one must be told. */
export const deliveryAddress = postalAddress.extend({
  country: z
    .string()
    .refine(
      (country) => country.trim().toUpperCase() === "DE",
      saying({ de: "Wir liefern nur nach Deutschland (DE).", en: "We deliver to Germany (DE) only." }),
    )
    .optional(),
})

export const savedAddress = postalAddress.extend({ id, isDefault: z.boolean() })
export type SavedAddress = z.infer<typeof savedAddress>

// The default address comes first.
const addressBook = z.object({ addresses: z.array(savedAddress) })

export const addressRoutes = {
  list: defineRoute({ method: "GET", path: "/addresses", access: "customer", input: nothing, output: addressBook }),
  // The caller names a new address, so that saving it twice makes one.
  save: defineRoute({
    method: "PUT",
    path: "/addresses/:addressId",
    access: "customer",
    input: deliveryAddress.extend({ addressId: id, isDefault: z.boolean().optional() }),
    output: addressBook,
  }),
  remove: defineRoute({
    method: "DELETE",
    path: "/addresses/:addressId",
    access: "customer",
    input: z.object({ addressId: id }),
    output: addressBook,
  }),
}
