import type { Pricing } from "@zwirn/contract/catalogue/product"
import type { Tile } from "@zwirn/contract/listing/tile"
import { priceColumns, type PaysColumn, type PriceColumns } from "#modules/catalogue/pricing"

export type TileRow = Omit<Tile, keyof Pricing> & PriceColumns

// IS TRUE leaves the planner no index to weigh but the primary key.
const otherLevel = (condition: string) => `
  EXISTS (SELECT FROM listings WHERE colourway_id = l.colourway_id AND (${condition}) IS TRUE)`

/** Of a colourway's levels that are `matching`, the row `l` is the cheapest, and so the one that its tile shows. */
export const isCheapest = (pays: PaysColumn, matching = "true") =>
  `(l.only_level OR NOT ${otherLevel(`(${pays}, price_level) < (l.${pays}, l.price_level) AND ${matching}`)})`

/** Selects a `TileRow` from the row `l`. */
export const tileColumns = (pays: PaysColumn, language: string, matching = "true") => `
  l.colourway_id AS "colourwayId", l.product_id AS "productId", in_language(${language}, l.name, l.name_en) AS name,
  l.brand, (SELECT exclusive FROM brands WHERE key = l.brand_key), l.colour, l.image, ${priceColumns("l")},
  NOT l.only_level AND ${otherLevel(`${pays} > l.${pays} AND ${matching}`)} AS "priceVaries"`
