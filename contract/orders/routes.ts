import { z } from "zod"
import { postalAddress } from "../addresses/routes"
import { cart } from "../cart/cart"
import { saying } from "../fieldMessages"
import { cents, id, line } from "../fields"
import { defineRoute, nothing } from "../route"
import { deliveryDays, order, paymentOption } from "./order"

/** The 409 for an order whose cart is no longer what the customer saw. Nothing was charged. */
export const cartChangedRefusal = z.object({ code: z.literal("cart_changed"), cart })

export const orderRoutes = {
  checkoutTerms: defineRoute({
    method: "GET",
    path: "/checkout",
    access: "customer",
    input: nothing,
    output: z.object({ paymentOptions: z.array(paymentOption), deliveryDays }),
  }),
  place: defineRoute({
    method: "POST",
    path: "/orders",
    access: "customer",
    headers: { idempotencyKey: "Idempotency-Key" },
    input: z
      .object({
        idempotencyKey: line(200),
        addressId: id.optional(),
        address: postalAddress.optional(),
        payment: z.object({ method: line(40) }),
        /** The total that the customer saw. */
        expectedTotal: cents,
      })
      .refine(({ addressId, address }) => (addressId === undefined) !== (address === undefined), {
        path: ["address"],
        ...saying({ de: "Bitte geben Sie genau eine Lieferadresse an.", en: "Please give exactly one address." }),
      }),
    output: order,
    status: 201,
  }),
  order: defineRoute({
    method: "GET",
    path: "/orders/:orderId",
    access: "customer",
    input: z.object({ orderId: id }),
    output: order,
  }),
  // After a lost answer, the app asks whether its attempt became an order.
  orderOfAttempt: defineRoute({
    method: "GET",
    path: "/order-attempts/:idempotencyKey",
    access: "customer",
    input: z.object({ idempotencyKey: line(200) }),
    output: z.object({ order: order.nullable() }),
  }),
}
