import { z } from "zod"
import { MAX_LINES } from "../cart/cart"
import { saying } from "../fieldMessages"
import { id } from "../fields"
import { order } from "../orders/order"
import { defineRoute, file } from "../route"
import { orderReturn, returnItem } from "./return"

export const returnRoutes = {
  request: defineRoute({
    method: "POST",
    path: "/returns",
    access: "customer",
    input: z.object({
      /** The caller may name the new return, so that sending it twice makes one. */
      returnId: id.optional(),
      orderId: id,
      items: z
        .array(returnItem)
        .min(1)
        .max(MAX_LINES)
        .refine(
          (items) => new Set(items.map(({ orderItemId }) => orderItemId)).size === items.length,
          saying({ de: "Bitte nennen Sie jeden Artikel nur einmal.", en: "Please name each item only once." }),
        ),
    }),
    output: orderReturn,
    status: 201,
  }),
  // A return's `labelUrl`: the PDF while its status is `label_issued`, and otherwise 409.
  label: defineRoute({
    method: "GET",
    path: "/returns/:returnId/label",
    access: "customer",
    input: z.object({ returnId: id }),
    output: file,
  }),
  // BGB §356a. It cancels an order that has not shipped, and otherwise opens a return for all that is left.
  withdraw: defineRoute({
    method: "POST",
    path: "/orders/:orderId/withdrawal",
    access: "customer",
    input: z.object({ orderId: id }),
    output: order,
  }),
}
