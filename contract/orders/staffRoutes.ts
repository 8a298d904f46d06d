import { z } from "zod"
import { postalAddress } from "../addresses/routes"
import { id, line } from "../fields"
import { pageOf, serialCursor } from "../paging"
import { defineRoute, file } from "../route"
import { order, orderItem, orderSummary } from "./order"

/** Null once the account has been erased. */
const customer = z.object({ id, name: z.string(), email: z.string() }).nullable()

export const staffOrder = order.extend({
  customer,
  address: postalAddress.nullable(),
  items: z.array(orderItem.extend({ ean: z.string() })),
})
export type StaffOrder = z.infer<typeof staffOrder>

export const awaitedParcels = ["shipment", "return"] as const

export const staffOrderRoutes = {
  // Newest first. `q` is an order, invoice or parcel number, an e-mail address, a name or a return's code.
  lookup: defineRoute({
    method: "GET",
    path: "/staff/orders",
    access: "agent",
    input: z.object({ q: line(254).optional(), awaiting: z.enum(awaitedParcels).optional(), cursor: serialCursor }),
    output: pageOf(orderSummary.extend({ customer })),
  }),
  order: defineRoute({
    method: "GET",
    path: "/staff/orders/:orderId",
    access: "agent",
    input: z.object({ orderId: id }),
    output: staffOrder,
  }),
  cancel: defineRoute({
    method: "POST",
    path: "/staff/orders/:orderId/cancellation",
    access: "agent",
    input: z.object({ orderId: id }),
    output: staffOrder,
  }),
  document: defineRoute({
    method: "GET",
    path: "/staff/orders/:orderId/documents/:number",
    access: "agent",
    input: z.object({ orderId: id, number: line(40) }),
    output: file,
  }),
}
