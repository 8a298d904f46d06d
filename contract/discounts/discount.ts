import { z } from "zod"
import { cents, line } from "../fields"

/** Letter case and the spaces around a code don't matter. */
export const typedCode = line(40).normalize().toUpperCase()

export const discountTerms = z.object({
  kind: z.enum(["percent", "amount"]),
  /** Whole percent, or cents. */
  value: cents,
  minSubtotal: cents,
})
export type DiscountTerms = z.infer<typeof discountTerms>

const codeProblems = ["unknown", "expired", "used_up", "already_used", "members_only", "below_minimum"] as const
export type CodeProblem = (typeof codeProblems)[number]

export const codeInCart = discountTerms.extend({
  code: z.string(),
  /** Why the code takes nothing off at present. It stays in the cart, and an order goes through without it. */
  problem: z.object({ kind: z.enum(codeProblems), message: z.string() }).nullable(),
})
export type CodeInCart = z.infer<typeof codeInCart>

/** Never more than the goods cost. Half a cent goes to the customer. */
export function discountOn(subtotal: number, { kind, value, minSubtotal }: DiscountTerms) {
  if (subtotal < minSubtotal) return 0
  return Math.min(subtotal, kind === "percent" ? Math.round((subtotal * value) / 100) : value)
}
