import { PAGE_SIZE, type listingRoutes } from "@zwirn/contract/listing/routes"
import { paysColumn, priceFor } from "#modules/catalogue/pricing"
import type { Context } from "#platform/context"
import type { Call } from "#platform/http/endpoint"
import { allOf, levelConditions, onceOnly, placeholders, tileConditions, variantCondition } from "./conditions"
import { readCursor, writeCursor } from "./cursor"
import { readScope } from "./scope"
import { isCheapest, tileColumns, WITH_BRAND, type TileRow } from "./tiles"

export async function listProducts(context: Context, { input, audience }: Call<typeof listingRoutes.products>) {
  const { cursor, sort = "newest", ...selection } = input
  const pays = paysColumn(audience)
  const list = [selection, sort]
  const after = cursor ? readCursor(list, cursor) : undefined
  const { chosen, given } = await readScope(context, selection, audience)
  const filters = [chosen, ...given]
  const { values, bind } = placeholders()
  const matching = allOf([
    ...filters.flatMap((filter) => Object.values(levelConditions(filter, pays, bind))),
    variantCondition(filters, bind),
  ])
  const byPrice = sort === "price_asc" || sort === "price_desc"
  const keys = byPrice ? [pays, "colourway_id"] : ["colourway_id"]
  const order = keys.map((key) => `l.${key} ${sort === "price_asc" ? "ASC" : "DESC"}`).join(", ")
  const last = after && [...(byPrice ? [after.rank] : []), after.colourwayId].map(bind)
  const where = allOf([
    ...filters.flatMap((filter) => Object.values(tileConditions(filter, bind))),
    ...filters.map(({ q }) => q && `strpos(lower(name || ' ' || brand_key), ${bind(q.toLowerCase())}) > 0`),
    onceOnly(filters),
    matching,
    isCheapest(pays, matching),
    last && `(${keys.join(", ")}) ${sort === "price_asc" ? ">" : "<"} (${last.join(", ")})`,
  ])
  const rows = await context.db.all<TileRow>(
    `SELECT ${tileColumns(pays, bind(audience.language), matching)}
     FROM (SELECT * FROM listings l WHERE ${where} ORDER BY ${order} LIMIT ${PAGE_SIZE + 1}) l ${WITH_BRAND}
     ORDER BY ${order}`,
    values,
  )
  const items = rows.slice(0, PAGE_SIZE).map((row) => priceFor(audience, row))
  const end = rows.length > PAGE_SIZE ? items.at(-1) : undefined
  return { items, nextCursor: end ? writeCursor(list, { ...end, rank: end.price }) : null, correctedQuery: null }
}
