import { z } from "zod"
import { saying } from "../fieldMessages"
import { id, line } from "../fields"
import { defineRoute, nothing } from "../route"

/** The shop delivers within Germany only. */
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

const savedAddress = postalAddress.extend({ id, isDefault: z.boolean() })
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
    input: postalAddress.extend({ addressId: id, isDefault: z.boolean().optional() }),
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
