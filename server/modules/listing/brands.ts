import { departments, type Department } from "@zwirn/contract/catalogue/department"
import type { Brand } from "@zwirn/contract/listing/routes"
import type { Visit } from "#modules/selections/visit"
import { prepared, type Queryable } from "#platform/database/database"

const MAX_ON_HOME = 20

const collator = new Intl.Collator("de")

/** From A to Z as a German reader expects it, whatever the database's locale. */
export const compareNames = (left: string, right: string) => collator.compare(left, right)

export const fromAToZ = (brands: Brand[]) => brands.sort((a, b) => compareNames(a.name, b.name))

const onSaleWhere = (condition: string) => `
  SELECT name, exclusive FROM brands, LATERAL (SELECT FROM listings WHERE brand_key = key AND ${condition} LIMIT 1) piece`

const IN_DEPARTMENTS = prepared(onSaleWhere("department = ANY ($1)"))

/** The brands with something to buy. */
export const listBrands = async (db: Queryable, department?: Department) =>
  fromAToZ(await db.all<Brand>(IN_DEPARTMENTS, [department ? [department] : departments]))

export const exclusiveBrands = ({ department }: Visit) =>
  `${onSaleWhere(`department = ${department}`)} WHERE exclusive ORDER BY key LIMIT ${MAX_ON_HOME}`

const NAMES = prepared("SELECT to_json(ARRAY(SELECT name FROM brands ORDER BY key)) AS names")
const BY_NAME = prepared(`${onSaleWhere("true")} WHERE name = ANY ($1) ORDER BY array_position($1, name)`)

/** Those of the brands that `choose` picks by name which have something to buy, in its order. */
export async function chooseBrands(db: Queryable, choose: (names: string[]) => string[]) {
  const chosen = choose((await db.one<{ names: string[] }>(NAMES)).names)
  return chosen.length > 0 ? db.all<Brand>(BY_NAME, [chosen]) : []
}
