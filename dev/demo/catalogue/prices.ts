import type { Random } from "../garments/random"
import type { Brand } from "./brands"
import { cloths } from "./cloths"
import type { Design } from "./designs"
import { styles } from "./styles"

/** In cents. */
export interface Prices {
  regular: number
  sale?: number
  member?: number
}

/** Ends in .95 where the shop, which rounds percentages down, still shows the same reduction. */
function reduced(cents: number, percent: number) {
  const exact = (cents * (100 - percent)) / 100
  const charming = Math.floor((exact + 5) / 100) * 100 - 5
  return exact - charming < cents / 100 ? charming : Math.floor(exact / 5) * 5
}

export function pricesOf({ garment, department, cloth, percentOff }: Design, brand: Brand, random: Random): Prices {
  const [cheapest, dearest] = styles[garment].euros
  const level = 0.7 * brand.priceLevel + 0.3 * random.fraction()
  const euros =
    (cheapest + (dearest - cheapest) * level) * cloths[cloth].priceFactor * (department === "kids" ? 0.55 : 1)
  const step = euros > 100 ? 10 : euros > 25 ? 5 : 1
  const regular = Math.round(euros / step) * step * 100 - 5
  if (percentOff || random.chance(0.2))
    return { regular, sale: reduced(regular, percentOff ?? random.pick([15, 20, 20, 25, 30, 30, 40])) }
  return random.chance(0.15) ? { regular, member: reduced(regular, random.pick([10, 15])) } : { regular }
}
