import { z } from "zod"
import { postalAddress } from "../addresses/routes"
import { totals } from "../cart/cart"
import { article } from "../catalogue/product"
import { cents, id, instant } from "../fields"

export const RETURN_DAYS = 30

export const orderStatuses = ["pending_payment", "paid", "shipped", "delivered", "cancelled"] as const
export type OrderStatus = (typeof orderStatuses)[number]

export const orderItem = article
  .omit({ price: true, referencePrice: true, memberPrice: true, onlineStock: true })
  .extend({ id, unitPrice: cents, quantity: z.int().min(1) })
export type OrderItem = z.infer<typeof orderItem>

export const paymentOption = z.object({ method: z.string(), name: z.string(), description: z.string() })
export type PaymentOption = z.infer<typeof paymentOption>

export const deliveryDays = z.object({ min: z.int(), max: z.int() })

export const order = totals.extend({
  id,
  number: z.string(),
  status: z.enum(orderStatuses),
  placedAt: instant,
  address: postalAddress,
  items: z.array(orderItem),
  payment: paymentOption,
  deliveryDays,
})
export type Order = z.infer<typeof order>
