import { z } from "zod"
import { endsTooEarly, recordRoutes, saving, searchedList, versioned } from "../editing"
import { saying } from "../fieldMessages"
import { count, id, instant } from "../fields"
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
export type CodeSettings = z.output<typeof codeSettings>

const codeRow = codeSettings.extend({ id, uses: count })
export type CodeRow = z.output<typeof codeRow>

export const discountCode = codeRow.extend(versioned)
export type DiscountCode = z.output<typeof discountCode>

// Newest first. `q` is the start of a code.
export const staffDiscountRoutes = recordRoutes("/staff/discount-codes", {
  search: searchedList.extend({ q: typedCode.optional() }),
  row: codeRow,
  save: codeSettings
    .extend(saving)
    .refine(({ kind, value }) => kind === "amount" || value <= 100, {
      path: ["value"],
      ...saying({ de: "Bitte höchstens 100 %.", en: "The maximum is 100%." }),
    })
    .refine(({ startsAt, endsAt }) => endsAt === null || Date.parse(endsAt) > Date.parse(startsAt), endsTooEarly),
  record: discountCode,
})
