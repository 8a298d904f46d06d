import { z } from "zod"
import { id, instant } from "../fields"
import type { Text } from "../language"
import { picture } from "../media/pictures"

/** What the customer's three toggles stand for. */
export const alertPrefs = z.object({ sales: z.boolean(), orders: z.boolean(), priceDrops: z.boolean() })
export type AlertPrefs = z.infer<typeof alertPrefs>
export const toggles = alertPrefs.keyof().options

/** "Back in stock" has no toggle, since each such alert was asked for. */
export const alertTopic = z.enum([...toggles, "backInStock"])
export type AlertTopic = z.infer<typeof alertTopic>

export const topicNames: Record<AlertTopic, Text> = {
  sales: { de: "Sale und Aktionen", en: "Sales and campaigns" },
  orders: { de: "Bestellungen", en: "Order updates" },
  priceDrops: { de: "Preissenkungen", en: "Price drops" },
  backInStock: { de: "Wieder verfügbar", en: "Back in stock" },
}

/** The screen that a tap opens. */
export const alertTarget = z.discriminatedUnion("name", [
  z.object({ name: z.literal("Listing"), params: z.object({ campaign: id }) }),
  z.object({ name: z.literal("Order"), params: z.object({ orderId: id }) }),
  z.object({ name: z.literal("Return"), params: z.object({ orderId: id, returnId: id }) }),
  z.object({
    name: z.literal("Product"),
    params: z.object({ productId: id, colour: z.string().optional(), variantId: id.optional() }),
  }),
  z.object({ name: z.literal("Alerts") }),
])
export type AlertTarget = z.infer<typeof alertTarget>

export const alert = z.object({
  /** A campaign's alert has the campaign's id, before its start and after it. */
  id,
  topic: alertTopic,
  title: z.string(),
  body: z.string(),
  image: picture.nullable(),
  target: alertTarget,
  at: instant,
  /** The Berlin day whose one campaign alert this is. */
  campaignDay: z.iso.date().nullable(),
  unread: z.boolean(),
})
export type Alert = z.infer<typeof alert>
