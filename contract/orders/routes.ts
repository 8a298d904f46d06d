import { z } from "zod"
import { deliveryAddress } from "../addresses/routes"
import { cart } from "../cart/cart"
import { saying } from "../fieldMessages"
import { cents, id, line } from "../fields"
import { pageOf, serialCursor } from "../paging"
import { paymentChoice, paymentOption } from "../payments/payment"
import { defineRoute, file, nothing } from "../route"
import { deliveryDays, order, orderSummary } from "./order"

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
  // A failed payment is a 422 `payment_declined` with the reason. One that takes its time gives an order that is
  // `pending_payment`; if that fails later, its items are put back into the cart.
  place: defineRoute({
    method: "POST",
    path: "/orders",
    access: "customer",
    headers: { idempotencyKey: "Idempotency-Key" },
    input: z
      .object({
        idempotencyKey: line(200),
        addressId: id.nullish(),
        address: deliveryAddress.transform(({ country, ...address }) => address).nullish(),
        payment: paymentChoice,
        /** The total that the customer saw. */
        expectedTotal: cents,
      })
      .refine(({ addressId, address }) => !addressId !== !address, {
        path: ["address"],
        ...saying({ de: "Bitte geben Sie genau eine Lieferadresse an.", en: "Please give exactly one address." }),
      }),
    output: order,
    status: 201,
  }),
  // Newest first.
  list: defineRoute({
    method: "GET",
    path: "/orders",
    access: "customer",
    input: z.object({ cursor: serialCursor }),
    output: pageOf(orderSummary),
  }),
  order: defineRoute({
    method: "GET",
    path: "/orders/:orderId",
    access: "customer",
    input: z.object({ orderId: id }),
    output: order,
  }),
  cancel: defineRoute({
    method: "POST",
    path: "/orders/:orderId/cancellation",
    access: "customer",
    input: z.object({ orderId: id }),
    output: order,
  }),
  // An invoice or a credit note, as a PDF.
  document: defineRoute({
    method: "GET",
    path: "/orders/:orderId/documents/:number",
    access: "customer",
    input: z.object({ orderId: id, number: line(40) }),
    output: file,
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
