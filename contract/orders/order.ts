import { z } from "zod"
import { postalAddress } from "../addresses/routes"
import { totals } from "../cart/cart"
import { article } from "../catalogue/product"
import { cents, count, id, instant } from "../fields"
import { issuedDocument } from "../finance/document"
import { picture } from "../media/pictures"
import { orderPayment, paymentStates } from "../payments/payment"
import { orderReturn, returnStatuses } from "../returns/return"

export const RETURN_DAYS = 30

const orderStatuses = ["pending_payment", "paid", "shipped", "delivered", "cancelled"] as const
export type OrderStatus = (typeof orderStatuses)[number]

export const orderItem = article
  .omit({ price: true, referencePrice: true, memberPrice: true, onlineStock: true })
  .extend({
    id,
    unitPrice: cents,
    quantity: z.int().min(1),
    /** Pieces that the warehouse has taken back. */
    returnedQty: count,
    /** What was paid for each piece that is in no return yet, in the order in which returns take them. */
    returnable: z.array(cents),
  })
export type OrderItem = z.infer<typeof orderItem>

export const orderEventKinds = [
  "placed",
  // The payment was accepted. The money of an invoice or a debit comes later, as `payment_received`.
  "paid",
  "payment_declined",
  "expired",
  "cancelled",
  "shipped",
  "delivered",
  "withdrawn",
  "return_requested",
  "return_received",
  "return_rejected",
  "payment_received",
  "debit_returned",
  "transfer_reversed",
  "refunded",
] as const
export type OrderEventKind = (typeof orderEventKinds)[number]

export const orderEvent = z.object({
  kind: z.enum(orderEventKinds),
  at: instant,
  /** Set where money moved. */
  amount: cents.nullable(),
  returnId: id.nullable(),
})

export const deliveryDays = z.object({ min: z.int(), max: z.int() })

const orderHead = z.object({ id, number: z.string(), status: z.enum(orderStatuses), placedAt: instant })

export const order = orderHead.extend({
  ...totals.shape,
  discountCode: z.string().nullable(),
  address: postalAddress,
  items: z.array(orderItem),
  payment: orderPayment,
  deliveryDays,
  /** What has happened, oldest first. */
  timeline: z.array(orderEvent),
  tracking: z.object({ carrier: z.string().nullable(), number: z.string(), url: z.string().nullable() }).nullable(),
  deliveredAt: instant.nullable(),
  withdrawnAt: instant.nullable(),
  /** Set from the delivery on. `lastDay` is a Berlin day. `daysLeft` is 0 on that day, and null once it is over. */
  returnWindow: z.object({ lastDay: z.iso.date(), daysLeft: count.nullable() }).nullable(),
  canCancel: z.boolean(),
  canReturn: z.boolean(),
  canWithdraw: z.boolean(),
  /** Oldest first. */
  returns: z.array(orderReturn),
  documents: z.array(issuedDocument),
})
export type Order = z.infer<typeof order>

export const orderSummary = orderHead.extend({
  total: cents,
  pieces: count,
  /** Of the first four items. */
  images: z.array(picture.nullable()),
  paymentState: z.enum(paymentStates),
  open: cents,
  /** Of the newest return. */
  returnStatus: z.enum(returnStatuses).nullable(),
})
export type OrderSummary = z.infer<typeof orderSummary>
