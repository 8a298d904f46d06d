import { departments, type Department } from "@zwirn/contract/catalogue/department"
import type { Brand } from "@zwirn/contract/listing/routes"
import { prepared, type Queryable } from "#platform/database/database"
import { compareNames } from "../names"

const STOCKED = prepared(`
  SELECT json_build_object('name', name, 'exclusive', exclusive) AS brand, json_agg(asked) AS "soldIn"
  FROM brands, unnest($1::text[]) asked,
       LATERAL (SELECT FROM listings WHERE brand_key = key AND department = asked LIMIT 1) piece
  GROUP BY id`)

/** The brands with something to buy, from A to Z. */
export async function readBrands(db: Queryable) {
  const rows = await db.all<{ brand: Brand; soldIn: Department[] }>(STOCKED, [departments])
  return rows.sort((a, b) => compareNames(a.brand.name, b.brand.name))
}
