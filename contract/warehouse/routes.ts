import { z } from "zod"
import { postalAddress } from "../addresses/routes"
import { count, instant } from "../fields"
import { pageOf, serialCursor } from "../paging"
import { returnReasons, returnStatuses } from "../returns/return"
import { defineRoute } from "../route"
import { eventOutcome, reference, warehouseEvent } from "./events"

const piece = z.object({
  ean: z.string(),
  sku: z.string().nullable(),
  brand: z.string(),
  name: z.string(),
  colour: z.string(),
  size: z.string(),
  quantity: count,
})

export const orderToShip = z.object({
  orderNumber: z.string(),
  placedAt: instant,
  address: postalAddress,
  items: z.array(piece),
})
export type OrderToShip = z.infer<typeof orderToShip>

export const announcedReturn = z.object({
  returnCode: z.string(),
  orderNumber: z.string(),
  status: z.enum(returnStatuses),
  items: z.array(piece.extend({ reason: z.enum(returnReasons) })),
})
export type AnnouncedReturn = z.infer<typeof announcedReturn>

export const warehouseRoutes = {
  // All that is waiting to be shipped, oldest first.
  orders: defineRoute({
    method: "GET",
    path: "/warehouse/orders",
    access: "warehouse",
    input: z.object({ cursor: serialCursor }),
    output: pageOf(orderToShip),
  }),
  // By the return's code or by the parcel number on its label.
  announcedReturn: defineRoute({
    method: "GET",
    path: "/warehouse/returns/:reference",
    access: "warehouse",
    input: z.object({ reference }),
    output: announcedReturn,
  }),
  event: defineRoute({
    method: "POST",
    path: "/warehouse/events",
    access: "signed",
    input: warehouseEvent,
    output: eventOutcome,
  }),
  eventByHand: defineRoute({
    method: "POST",
    path: "/staff/warehouse-events",
    access: "agent",
    input: warehouseEvent,
    output: eventOutcome,
  }),
}
