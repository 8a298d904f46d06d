import { z } from "zod"
import { endsTooEarly } from "../editing"
import { saying } from "../fieldMessages"
import { count, id, instant } from "../fields"
import { pageOf, serialCursor } from "../paging"
import { defineRoute } from "../route"
import { discountTerms, typedCode } from "./discount"

const limit = z.int32().min(1).nullable()

export const codeSettings = discountTerms.extend({
  code: typedCode.refine(
    (code) => /^[A-ZÄÖÜ\d_-]{3,40}$/.test(code),
    saying({
      de: "Ein Code hat 3 bis 40 Buchstaben, Ziffern oder Bindestriche.",
      en: "A code has 3 to 40 letters, digits or dashes.",
    }),
  ),
  value: discountTerms.shape.value.min(1),
  startsAt: instant,
  endsAt: instant.nullable(),
  maxUses: limit,
  maxUsesPerCustomer: limit,
  membersOnly: z.boolean(),
  active: z.boolean(),
})

export const discountCode = codeSettings.extend({ id, version: z.int(), uses: count })
export type DiscountCode = z.infer<typeof discountCode>

/** The 409 for a save that someone else's has overtaken. */
export const newerCodeRefusal = z.object({ code: z.literal("changed_meanwhile"), current: discountCode })

export const staffDiscountRoutes = {
  // Newest first. `q` is the start of a code.
  list: defineRoute({
    method: "GET",
    path: "/staff/discount-codes",
    access: "merchandiser",
    input: z.object({ q: typedCode.optional(), cursor: serialCursor }),
    output: pageOf(discountCode),
  }),
  code: defineRoute({
    method: "GET",
    path: "/staff/discount-codes/:codeId",
    access: "merchandiser",
    input: z.object({ codeId: id }),
    output: discountCode,
  }),
  // The caller names a new code, and saves it with version 0.
  save: defineRoute({
    method: "PUT",
    path: "/staff/discount-codes/:codeId",
    access: "merchandiser",
    input: codeSettings
      .extend({ codeId: id, version: z.int32().min(0) })
      .refine(({ kind, value }) => kind === "amount" || value <= 100, {
        path: ["value"],
        ...saying({ de: "Bitte höchstens 100 %.", en: "The maximum is 100%." }),
      })
      .refine(({ startsAt, endsAt }) => endsAt === null || Date.parse(endsAt) > Date.parse(startsAt), endsTooEarly),
    output: discountCode,
  }),
}
