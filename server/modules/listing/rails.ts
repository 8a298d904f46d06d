import { paysColumn, priceFor } from "#modules/catalogue/pricing"
import type { Visit } from "#modules/selections/visit"
import { prepared, type Queryable } from "#platform/database/database"
import type { Audience } from "#platform/http/viewer"
import { REDUCED } from "./conditions"
import { isCheapest, tileColumns, type TileRow } from "./tiles"

const RAIL_LENGTH = 10
// Enough colourways to find that many products among them.
const NEWEST_CANDIDATES = 30
const SIMILAR_CANDIDATES = 200

/** Selects the first tiles of the candidates in some order, with each product once. */
const rail = (columns: string, candidates: string, order: string) => `
  SELECT ${columns}
  FROM (SELECT DISTINCT ON (product_id) * FROM (${candidates}) candidates ORDER BY product_id, ${order}) l
  ORDER BY ${order} LIMIT ${RAIL_LENGTH}`

const newestWhere = (matching: string) => (visit: Visit) =>
  rail(
    tileColumns(paysColumn(visit), visit.language, matching),
    `SELECT * FROM listings l
     WHERE department = ${visit.department} AND ${matching} AND ${isCheapest(paysColumn(visit), matching)}
     ORDER BY colourway_id DESC LIMIT ${NEWEST_CANDIDATES}`,
    "colourway_id DESC",
  )

export const newestTiles = newestWhere("true")

export const reducedTiles = newestWhere(REDUCED)

/** Selects those of the colourways that can be bought, in the given order. */
export const tilesOf = (visit: Visit, colourwayIds: string) => `
  SELECT ${tileColumns(paysColumn(visit), visit.language)} FROM listings l
  WHERE colourway_id = ANY (${colourwayIds}) AND first_department AND ${isCheapest(paysColumn(visit))}
  ORDER BY array_position(${colourwayIds}, colourway_id)`

function similarStatement(isMember: boolean) {
  const pays = paysColumn({ isMember })
  const candidates = `
    SELECT newest.*, abs(${pays} - own.price) AS gap
    FROM products p,
    LATERAL (SELECT min(v.${pays}) AS price
             FROM colourways c JOIN variants v ON v.colourway_id = c.id WHERE c.product_id = p.id) own,
    LATERAL (SELECT * FROM listings l
             WHERE category = p.category_path[cardinality(p.category_path)] AND department = p.departments[1]
               AND product_id <> p.id AND ${isCheapest(pays)}
             ORDER BY image IS NOT NULL DESC, colourway_id DESC LIMIT ${SIMILAR_CANDIDATES}) newest
    WHERE p.id = $2`
  return prepared(rail(tileColumns(pays, "$1"), candidates, "gap, colourway_id"))
}

const SIMILAR = { forMembers: similarStatement(true), forGuests: similarStatement(false) }

/** Other products of the same category and department, the nearest in price first. */
export async function listSimilar(db: Queryable, productId: string, audience: Audience) {
  const statement = audience.isMember ? SIMILAR.forMembers : SIMILAR.forGuests
  const rows = await db.all<TileRow>(statement, [audience.language, productId])
  return rows.map((row) => priceFor(audience, row))
}
