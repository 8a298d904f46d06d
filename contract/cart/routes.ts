import { z } from "zod"
import { typedCode } from "../discounts/discount"
import { deviceId, id } from "../fields"
import { defineRoute } from "../route"
import { cart } from "./cart"

export const MAX_CHANGES = 200

export const cartChange = z.object({
  /** A change counts once, however often it is sent. */
  id,
  variantId: id,
  /** What the line should hold; 0 removes it. The server caps it and says so. */
  quantity: z.int().min(0).max(999),
  /** Made before signing in, so it joins the account's cart by the larger quantity. */
  asGuest: z.boolean().optional(),
  /** Made on a line of the cart, so it doesn't bring back one that was removed or ordered on another device. */
  onlyIfHeld: z.boolean().optional(),
})
export type CartChange = z.infer<typeof cartChange>

export const cartRoutes = {
  sync: defineRoute({
    method: "POST",
    path: "/cart/sync",
    access: "guest",
    input: z.object({ deviceId, changes: z.array(cartChange).max(MAX_CHANGES) }),
    output: cart,
  }),
  // A code that would take nothing off is refused, with the reason in `fields.code`. Null removes the cart's code.
  setCode: defineRoute({
    method: "PUT",
    path: "/cart/discount-code",
    access: "guest",
    input: z.object({ deviceId, code: typedCode.nullable() }),
    output: cart,
  }),
}
