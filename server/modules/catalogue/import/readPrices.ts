import { DateTime } from "luxon"
import { moneyCauses } from "#modules/feeds/causes"
import { money, remembering } from "#modules/feeds/cells"
import { RowFault } from "#modules/feeds/row"
import { notAPeriod, saleNotRunning, zeroPrice } from "./causes"
import type { CatalogueRow } from "./layout"

function euros(cell: string) {
  if (!/^(€|euro?)$/i.test(cell)) throw new RowFault(moneyCauses.currency(cell))
}

/** Google's `start/end`. An end without a time includes its day. */
const period = remembering((cell) => {
  const [start, end] = cell.split("/").map((part) => DateTime.fromISO(part.trim(), { zone: "Europe/Berlin" }))
  if (!start?.isValid || !end?.isValid) throw new RowFault(notAPeriod(cell))
  return { start: start.toJSDate(), end: (/\/.*T/.test(cell) ? end : end.endOf("day")).toJSDate() }
})

function currentSalePrice(row: CatalogueRow, now: Date) {
  const salePrice = row.read("sale_price", money)
  if (!salePrice) return undefined
  const { start = now, end = now } = row.read("sale_price_effective_date", period) ?? {}
  if (start <= now && now <= end) return salePrice
  row.warn("sale_price_effective_date", saleNotRunning)
  return undefined
}

/** Google gives the regular price and a lower one; Shopify gives what is paid and a higher one. A 0 stands for none. */
export function readPrices(row: CatalogueRow, now: Date) {
  row.read("currency", euros)
  const price = row.read("price", money)
  if (price === 0) throw new RowFault(zeroPrice, "price")
  const earlier = row.read("compare_at_price", money) ?? 0
  const isReduced = price !== undefined && earlier > price

  return {
    price: isReduced ? earlier : price,
    sale_price: currentSalePrice(row, now) ?? (isReduced ? price : undefined),
    names_sale: row.hasColumn("sale_price") || (row.hasColumn("compare_at_price") && price !== undefined),
    member_price: row.read("member_price", money) || undefined,
  }
}
