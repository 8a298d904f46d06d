import { z } from "zod"
import { postalAddress } from "../addresses/routes"
import { MAX_PER_LINE } from "../cart/cart"
import { cents, count, id, instant } from "../fields"

export const returnReasons = ["size", "style", "quality", "other"] as const
export type ReturnReason = (typeof returnReasons)[number]

/** The label is issued with the request. A return stays `requested` only while the carrier's numbers are used up. */
export const returnStatuses = ["requested", "label_issued", "received", "refunded", "rejected"] as const
export type ReturnStatus = (typeof returnStatuses)[number]

/** Whether the warehouse has yet to decide on the parcel. */
export const isAwaited = (status: ReturnStatus) => status === "requested" || status === "label_issued"

export const returnItem = z.object({
  orderItemId: id,
  qty: z.int().min(1).max(MAX_PER_LINE),
  reason: z.enum(returnReasons),
})
export type ReturnItem = z.infer<typeof returnItem>

export const returnLabel = z.object({
  carrier: z.string(),
  /** Digits, for the label's Code 128 barcode. */
  parcelNumber: z.string(),
  /** The content of the QR code for the drop-off. */
  dropOffCode: z.string(),
  sender: postalAddress,
  recipient: postalAddress,
})
export type ReturnLabel = z.infer<typeof returnLabel>

export const refund = z.object({ goods: cents, shipping: cents, total: cents })
export type Refund = z.infer<typeof refund>

export const orderReturn = z.object({
  id,
  orderId: id,
  orderNumber: z.string(),
  /** What customer, service and warehouse call the return, such as `R-100001-1`. */
  code: z.string(),
  status: z.enum(returnStatuses),
  /** `acceptedQty` is what the warehouse took back, and null while the parcel is awaited. */
  items: z.array(returnItem.extend({ acceptedQty: count.nullable() })),
  /** Expected while the parcel is awaited, and final afterwards. On an unpaid order it lowers what is owed. */
  refund,
  /** Set while the status is `label_issued`. With it, a phone draws the label offline. */
  label: returnLabel.nullable(),
  /** The path on this server of that label as a PDF. */
  labelUrl: z.string(),
  /** What the warehouse says of pieces that it didn't take back. */
  note: z.string().nullable(),
  createdAt: instant,
  refundedAt: instant.nullable(),
})
export type OrderReturn = z.infer<typeof orderReturn>

interface Refundable {
  shipping: number
  items: { id: string; returnable: number[] }[]
}

/** What returning these pieces of an order brings. The shipping fee comes back with the order's last piece. */
export function refundFor(order: Refundable, chosen: Pick<ReturnItem, "orderItemId" | "qty">[]): Refund {
  const amounts = order.items.flatMap(({ id, returnable }) =>
    returnable.slice(0, chosen.find(({ orderItemId }) => orderItemId === id)?.qty ?? 0),
  )
  const goods = amounts.reduce((sum, amount) => sum + amount, 0)
  const takesAll = amounts.length > 0 && amounts.length === order.items.flatMap(({ returnable }) => returnable).length
  const shipping = takesAll ? order.shipping : 0
  return { goods, shipping, total: goods + shipping }
}
