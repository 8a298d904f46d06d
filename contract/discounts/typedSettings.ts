import { z } from "zod"
import { typedInstant, typedInstantOrNone } from "../typedInstant"
import { orNone, typedAmount, typedCount } from "../typedNumbers"
import { codeSettings } from "./routes"

const { maxUses, value } = codeSettings.shape
const typedLimit = orNone(typedCount).pipe(maxUses)

const common = codeSettings.extend({
  minSubtotal: orNone(typedAmount).transform((cents) => cents ?? 0),
  startsAt: typedInstant,
  endsAt: typedInstantOrNone,
  maxUses: typedLimit,
  maxUsesPerCustomer: typedLimit,
})

const typedPercent = z
  .string()
  .overwrite((text) => text.replace("%", ""))
  .pipe(typedCount)

/** A discount code as it is typed into its form. It gives what the route takes. */
export const typedCodeSettings = z.discriminatedUnion("kind", [
  common.extend({ kind: z.literal("percent"), value: typedPercent.pipe(value) }),
  common.extend({ kind: z.literal("amount"), value: typedAmount.pipe(value) }),
])
