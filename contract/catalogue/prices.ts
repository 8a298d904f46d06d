import type { Variant } from "./product"

/** The reduction against the struck-through price, rounded down so that it never promises too much. */
export const percentOff = (price: number, referencePrice: number) =>
  Math.floor(((referencePrice - price) * 100) / referencePrice)

/** What a colour costs before a size is chosen: its cheapest size that can be had or, failing that, its cheapest. */
export function lowestPricing(variants: Variant[]) {
  const inStock = variants.filter(({ onlineStock }) => onlineStock > 0)
  const [cheapest, ...others] = [...(inStock.length > 0 ? inStock : variants)].sort((a, b) => a.price - b.price)
  return cheapest && { ...cheapest, priceVaries: others.some(({ price }) => price > cheapest.price) }
}
