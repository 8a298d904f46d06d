import type { Department } from "@zwirn/contract/catalogue/department"
import type { Tile } from "@zwirn/contract/listing/tile"
import { paysColumn, priceFor, type PaysColumn } from "#modules/catalogue/pricing"
import { prepared, type Queryable } from "#platform/database/database"
import type { Audience } from "#platform/http/viewer"
import { REDUCED } from "./conditions"
import { isCheapest, tileColumns, WITH_BRAND, type TileRow } from "./tiles"

const RAIL_LENGTH = 10
// Enough colourways to find that many products among them.
const CANDIDATES = 4 * RAIL_LENGTH

/** A short row of tiles. `rows` selects them from listings with a `place` each, and takes its values from $2 on. */
function rail<Values extends unknown[]>(rows: (pays: PaysColumn) => string, matching?: string) {
  const statementFor = (pays: PaysColumn) =>
    prepared(`
      SELECT ${tileColumns(pays, "$1", matching)}
      FROM (SELECT * FROM (${rows(pays)}) candidates ORDER BY place LIMIT 12) l ${WITH_BRAND} ORDER BY place`)
  const statements = { guest_pays: statementFor("guest_pays"), member_pays: statementFor("member_pays") }

  return async (db: Queryable, audience: Audience, ...values: Values): Promise<Tile[]> => {
    const found = await db.all<TileRow>(statements[paysColumn(audience)], [audience.language, ...values])
    return found.map((row) => priceFor(audience, row))
  }
}

const newestProducts = (matching: string) =>
  rail<[Department]>(
    (pays) => `
      SELECT DISTINCT ON (product_id) *, -colourway_id AS place
      FROM (SELECT * FROM listings l WHERE department = $2 AND ${matching} AND ${isCheapest(pays, matching)}
            ORDER BY colourway_id DESC LIMIT ${CANDIDATES}) newest
      ORDER BY product_id, place`,
    matching,
  )

export const newestTiles = newestProducts("true")

export const reducedTiles = newestProducts(REDUCED)

/** Those of the colourways that can be bought, in the given order. */
export const tilesOf = rail<[colourwayIds: number[]]>(
  (pays) => `
    SELECT *, array_position($2::integer[], colourway_id) AS place
    FROM listings l WHERE colourway_id = ANY ($2) AND first_department AND ${isCheapest(pays)}`,
)

/** Other products of the same category and department, the nearest in price first. */
export const similarTiles = rail<[productId: string]>(
  (pays) => `
    SELECT DISTINCT ON (product_id) newest.*, ARRAY[abs(${pays} - own.price), colourway_id] AS place
    FROM products p,
    LATERAL (SELECT min(v.${pays}) AS price
             FROM colourways c JOIN variants v ON v.colourway_id = c.id WHERE c.product_id = p.id) own,
    LATERAL (SELECT * FROM listings l
             WHERE category = p.category_path[cardinality(p.category_path)] AND department = p.departments[1]
               AND product_id <> p.id AND ${isCheapest(pays)}
             ORDER BY image IS NOT NULL DESC, colourway_id DESC LIMIT ${5 * CANDIDATES}) newest
    WHERE p.id = $2
    ORDER BY product_id, place`,
)
