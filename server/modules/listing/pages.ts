import type { Sort } from "@zwirn/contract/listing/filter"
import { PAGE_SIZE, type listingRoutes } from "@zwirn/contract/listing/routes"
import type { Tile } from "@zwirn/contract/listing/tile"
import { paysColumn, priceFor } from "#modules/catalogue/pricing"
import type { Context } from "#platform/context"
import type { Queryable } from "#platform/database/database"
import type { Call } from "#platform/http/endpoint"
import type { Audience } from "#platform/http/viewer"
import {
  allOf,
  departmentCondition,
  levelConditions,
  placeholders,
  sizeCondition,
  storeCondition,
  storesExist,
  tileConditions,
  type Criteria,
} from "./conditions"
import { readCursor, writeCursor, type Position } from "./cursor"
import { plannedFor } from "./plans"
import { readScope } from "./scope"
import { isCheapest, tileColumns, type TileRow } from "./tiles"

// One tile more than a page tells whether another page follows.
const PAGE_ROWS = PAGE_SIZE + 1

interface Stretch {
  sort: Sort
  after: Position | undefined
}

const isByPrice = (sort: Sort) => sort === "price_asc" || sort === "price_desc"

async function readTiles(db: Queryable, filters: Criteria[], { sort, after }: Stretch, audience: Audience) {
  const { values, bind } = placeholders()
  const pays = paysColumn(audience)
  const [direction, beyond] = sort === "price_asc" ? ["ASC", ">"] : ["DESC", "<"]
  const keys = isByPrice(sort) ? [pays, "colourway_id"] : ["colourway_id"]
  const order = keys.map((key) => `${key} ${direction}`).join(", ")
  const lastKeys = after && [after.rank, after.colourwayId].slice(-keys.length).map(bind)

  const matching = allOf([
    ...filters.flatMap((filter) => Object.values(levelConditions(filter, pays, bind))),
    sizeCondition(filters, bind),
    storeCondition(filters, bind),
  ])
  const where = allOf([
    ...filters.flatMap((filter) => Object.values(tileConditions(filter, bind))),
    storesExist(filters, bind),
    departmentCondition(filters, bind),
    matching,
    isCheapest(pays, matching),
    lastKeys && `(${keys.join(", ")}) ${beyond} (${lastKeys.join(", ")})`,
  ])
  const columns = tileColumns(pays, bind(audience.language), matching)
  const rows = await db.all<TileRow>(
    plannedFor(filters, `SELECT ${columns} FROM listings l WHERE ${where} ORDER BY ${order} LIMIT ${PAGE_ROWS}`),
    values,
  )
  return rows.map((row) => priceFor(audience, row))
}

export async function listProducts(context: Context, { input, audience }: Call<typeof listingRoutes.products>) {
  const { cursor, sort = input.q ? "relevance" : "newest", ...selection } = input
  const list = [selection, sort, isByPrice(sort) && audience.isMember]
  const position = cursor ? readCursor(list, cursor) : undefined
  const { chosen, found, given } = await readScope(context, selection, audience)

  // A list by relevance is its tiers one after the other, each with its newest first.
  const tiers = sort === "relevance" ? found.tiers : [found.all]
  const firstTier = sort === "relevance" ? (position?.rank ?? 0) : 0
  const ranked: { tile: Tile; rank: number }[] = []
  for (const [tier, criteria] of [...tiers.entries()].slice(firstTier)) {
    if (ranked.length >= PAGE_ROWS) break
    const stretch = { sort, after: tier === firstTier ? position : undefined }
    const tiles = await readTiles(context.db, [chosen, criteria, ...given], stretch, audience)
    ranked.push(...tiles.map((tile) => ({ tile, rank: isByPrice(sort) ? tile.price : tier })))
  }

  const last = ranked.length > PAGE_SIZE ? ranked[PAGE_SIZE - 1] : undefined
  return {
    items: ranked.slice(0, PAGE_SIZE).map(({ tile }) => tile),
    nextCursor: last ? writeCursor(list, { rank: last.rank, colourwayId: last.tile.colourwayId }) : null,
    correctedQuery: found.correctedQuery,
  }
}
