import { z } from "zod"
import { id, instant } from "../fields"
import { weeklyHours } from "./hours"

export const store = z.object({
  id,
  name: z.string(),
  street: z.string().nullable(),
  postcode: z.string().nullable(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Null while they aren't known. */
  openingHours: weeklyHours.nullable(),
})
export type Store = z.infer<typeof store>

const stockStatuses = ["none", "few", "in_stock"] as const
export type StockStatus = (typeof stockStatuses)[number]

/** The fewest pieces that give each status. */
export const LEAST_PIECES: Record<StockStatus, number> = { none: 0, few: 1, in_stock: 3 }

export const stockStatus = (quantity: number): StockStatus =>
  quantity >= LEAST_PIECES.in_stock ? "in_stock" : quantity >= LEAST_PIECES.few ? "few" : "none"

/** After so many milliseconds, a count may be outdated. */
export const FRESH_FOR = 24 * 3_600_000

/** What one store has of one variant. */
export const storeStock = z.object({
  status: z.enum(stockStatuses),
  /** When the variant was counted, or else the store's last feed. Null for a store that has sent none. */
  updatedAt: instant.nullable(),
  /** Set if that was more than 24 hours ago, or never. */
  outdated: z.boolean(),
})
export type StoreStock = z.infer<typeof storeStock>
