import { departments, type Department } from "@zwirn/contract/catalogue/department"
import type { Brand } from "@zwirn/contract/listing/routes"
import { prepared, type Queryable } from "#platform/database/database"

const collator = new Intl.Collator("de")

/** From A to Z as a German reader expects it, whatever the database's locale. */
export const compareNames = (left: string, right: string) => collator.compare(left, right)

const brandsWhere = (condition: string) =>
  prepared(`
    SELECT name, exclusive
    FROM brands, LATERAL (SELECT FROM listings WHERE brand_key = key AND department = ANY ($1) LIMIT 1) on_sale
    WHERE ${condition}`)

const ALL = brandsWhere("true")
const EXCLUSIVE = brandsWhere("exclusive")

const fromAToZ = (brands: Brand[]) => brands.sort((a, b) => compareNames(a.name, b.name))

/** The brands with something to buy. */
export const listBrands = async (db: Queryable, department?: Department) =>
  fromAToZ(await db.all<Brand>(ALL, [department ? [department] : departments]))

export const listExclusiveBrands = async (db: Queryable, department: Department) =>
  fromAToZ(await db.all<Brand>(EXCLUSIVE, [[department]]))
