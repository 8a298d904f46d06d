import { z } from "zod"
import type { Cart } from "../cart/cart"
import { readEan } from "../ean"
import { saying } from "../fieldMessages"
import { count, id, instant } from "../fields"
import { calendarDay } from "../typedDate"

export const MAX_LINK_FAILURES = 5
export const MIN_AGE = 16

export const cardTier = z.enum(["standard", "premium"])
export const cardStatus = z.enum(["active", "blocked"])
/** A card is closed for good when its holder's data is erased. */
export const registryStatus = z.enum([...cardStatus.options, "closed"])

/** As it is printed on the card or typed: spaces and dashes don't matter. */
export const cardNumber = z
  .string()
  .overwrite((text) => text.replace(/[\s\p{Pd}\p{Cf}]/gu, ""))
  .refine((digits) => /^\d{13}$/.test(digits), {
    abort: true,
    ...saying({ de: "Die Kartennummer hat 13 Ziffern.", en: "The card number has 13 digits." }),
  })
  .refine(
    (digits) => !readEan(digits).fault,
    saying({
      de: "In dieser Nummer steckt ein Tippfehler. Bitte vergleichen Sie sie mit Ihrer Karte.",
      en: "There is a typo in this number. Please compare it with your card.",
    }),
  )

const card = z.object({ cardNumber: z.string(), tier: cardTier, status: cardStatus })
export type CustomerCard = z.infer<typeof card>

/** In cents. */
export const savings = z.object({ prices: count, shipping: count })
export type Savings = z.infer<typeof savings>

export const membership = z.object({ card: card.nullable(), savings })
export type Membership = z.infer<typeof membership>

export const holder = z.object({ id, firstName: z.string(), lastName: z.string(), email: z.string() })

/** The four columns of the retailer's registry. */
export const registryEntry = card.extend({ status: registryStatus, birthDate: calendarDay.nullable() })

export const cardRecord = registryEntry.extend({
  id,
  /** Rises with each change. An agent's change names the version that it was made on. */
  version: z.int(),
  holder: holder.nullable(),
  linkedAt: instant.nullable(),
})
export type CardRecord = z.infer<typeof cardRecord>

/** What a card would take off a cart that is priced without one. */
export const savedWithCard = (lines: Cart["lines"], shipping: number): Savings => ({
  prices: lines.reduce((sum, { price, memberPrice, quantity }) => sum + (price - (memberPrice ?? price)) * quantity, 0),
  shipping,
})
