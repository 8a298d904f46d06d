import type { Colourway, Pricing, Variant } from "@zwirn/contract/catalogue/product"
import { compareSizes } from "@zwirn/contract/catalogue/sizes"
import type { Audience } from "#platform/http/viewer"
import { priceColumns, priceFor, type PriceColumns } from "./pricing"

export interface StoredColourway extends Omit<Colourway, "variants"> {
  variants: (Omit<Variant, keyof Pricing> & PriceColumns)[]
}

/** Selects the colourway `c` of the product `p` as a `StoredColourway`. A product that is not on sale has no variants. */
export const COLOURWAY_JSON = `
  json_build_object('id', c.id, 'colour', c.colour, 'images', c.images, 'variants', (
    SELECT coalesce(json_agg(variant), '[]')
    FROM (SELECT v.id, v.ean, v.size, v.online_stock AS "onlineStock", ${priceColumns("v")}
          FROM variants v WHERE v.colourway_id = c.id AND p.active) variant))`

export const presentColourway = (audience: Audience, stored: StoredColourway): Colourway => ({
  ...stored,
  variants: stored.variants.map((variant) => priceFor(audience, variant)).sort((a, b) => compareSizes(a.size, b.size)),
})
