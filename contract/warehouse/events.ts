import { z } from "zod"
import { MAX_LINES, MAX_PER_LINE } from "../cart/cart"
import { typedEan } from "../catalogue/routes"
import { count, instant, line, lineOrEmpty } from "../fields"

const event = <Type extends string, Data extends z.ZodRawShape>(type: Type, data: Data) =>
  z.object({ type: z.literal(type), timestamp: instant, data: z.object(data) })

/** An order's number or a return's code. */
export const reference = line(40).toUpperCase()

export const trackingFields = { carrier: lineOrEmpty(40), trackingNumber: lineOrEmpty(60) }
export const returnNote = lineOrEmpty(300)

/** In the shape that Standard Webhooks recommends. `timestamp` is when it happened, not when it was sent. */
export const warehouseEvent = z.discriminatedUnion("type", [
  event("order.shipped", {
    orderNumber: reference,
    carrier: trackingFields.carrier.nullish(),
    trackingNumber: trackingFields.trackingNumber.nullish(),
    trackingUrl: line(500)
      .pipe(z.url({ protocol: /^https$/ }))
      .nullish(),
  }),
  event("order.delivered", { orderNumber: reference }),
  event("return.received", {
    returnCode: reference,
    /** The pieces that were taken back, if not all were. */
    items: z
      .array(z.object({ ean: typedEan, quantity: count.max(MAX_PER_LINE) }))
      .max(MAX_LINES * MAX_PER_LINE)
      .nullish(),
    /** False for pieces that are refunded but can't be sold again. */
    restock: z.boolean().nullish(),
    note: returnNote.nullish(),
  }),
  event("return.rejected", { returnCode: reference, note: returnNote.nullish() }),
])
export type WarehouseEvent = z.infer<typeof warehouseEvent>

/** `repeated` means that the shop knew already. */
export const eventOutcome = z.object({ outcome: z.enum(["applied", "repeated"]) })
export type EventOutcome = z.infer<typeof eventOutcome>["outcome"]
