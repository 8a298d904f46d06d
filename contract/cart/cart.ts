import { z } from "zod"
import { article } from "../catalogue/product"
import { codeInCart, discountOn, type CodeInCart } from "../discounts/discount"
import { cents, count, id } from "../fields"

export const MAX_PER_LINE = 5
export const MAX_LINES = 100

export const cartLine = article.extend({ quantity: z.int().min(1).max(MAX_PER_LINE) })
export type CartLine = z.infer<typeof cartLine>

/** Something that the server changed in the cart, and that the customer has to be told. */
export const cartNotice = z.object({
  kind: z.enum(["reduced", "unavailable", "price_raised", "price_lowered", "cart_full"]),
  variantId: id,
  /** What the line holds now. */
  quantity: count,
  message: z.string(),
})
export type CartNotice = z.infer<typeof cartNotice>

export const totals = z.object({ subtotal: cents, shipping: cents, discount: cents, total: cents })
export type Totals = z.infer<typeof totals>

export const shippingTerms = z.object({ standardFee: cents, waivedByCard: z.boolean() })
export type ShippingTerms = z.infer<typeof shippingTerms>

export const cart = totals.extend({
  lines: z.array(cartLine),
  notices: z.array(cartNotice),
  shippingTerms,
  discountCode: codeInCart.nullable(),
})
export type Cart = z.infer<typeof cart>

export const mostOrderable = (onlineStock: number) => Math.min(MAX_PER_LINE, onlineStock)

/** The server prices an order with this, and the app a cart whose changes are still on their way. */
export function totalsOf(
  lines: Pick<CartLine, "price" | "quantity">[],
  terms: ShippingTerms,
  code?: CodeInCart | null,
): Totals {
  const subtotal = lines.reduce((sum, line) => sum + line.price * line.quantity, 0)
  const shipping = lines.length === 0 || terms.waivedByCard ? 0 : terms.standardFee
  // Of all problems, only the minimum depends on the lines.
  const discount = code && (!code.problem || code.problem.kind === "below_minimum") ? discountOn(subtotal, code) : 0
  return { subtotal, shipping, discount, total: subtotal + shipping - discount }
}
