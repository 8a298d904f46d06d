import type { Department } from "@zwirn/contract/catalogue/department"
import { assignments } from "#modules/feeds/assignments"
import { countRows, keep } from "#modules/feeds/staging"
import { brandKey } from "../brandKey"
import { noBrand, noDepartment } from "./causes"
import type { CatalogueFeed } from "./layout"

const NO_BRAND = "Ohne Marke"

const PLANNED = `
  SELECT first.row, first.product_id AS id, p.id IS NULL AS is_new, g.group_key, g.name, g.name_en, g.description,
         g.description_en, g.exclusive, g.category_path, g.suggested_path, g.fit, g.material, g.maker_contact, g.withdrawn,
         coalesce(g.brand_key, b.key, $1) AS brand_key, coalesce(g.brand, b.name, $2) AS brand,
         coalesce(g.departments, nullif(p.departments, '{}'), $3) AS departments
  FROM (SELECT DISTINCT ON (product_id) product_id, group_key, min(row) AS row
        FROM planned_variants GROUP BY product_id, group_key ORDER BY product_id, row) AS first
  JOIN groups g USING (group_key)
  LEFT JOIN products p ON p.id = first.product_id
  LEFT JOIN brands b ON b.id = p.brand_id`

const PLANNED_BRANDS = `
  SELECT coalesce(b.id, gen_random_uuid()) AS id, b.id IS NULL AS is_new, named.*
  FROM (SELECT brand_key AS key, min(row) AS row, first_given(brand ORDER BY row) AS name, bool_or(exclusive) AS exclusive
        FROM planned_products GROUP BY brand_key) AS named
  LEFT JOIN brands b USING (key)`

const INSERT = `
  INSERT INTO products (id, group_key, brand_id, name, name_en, description, description_en, departments, category_path,
                        fit, material, maker_contact, withdrawn, created_at)
  SELECT r.id, group_key, b.id, coalesce(r.name, name_en), name_en, description, description_en, departments,
         coalesce(category_path, suggested_path, '{}'), fit, material, maker_contact, coalesce(withdrawn, false), $1
  FROM planned_products r JOIN planned_brands b ON b.key = r.brand_key
  WHERE r.is_new ORDER BY r.row DESC`

const FACTS = [
  "name",
  "name_en",
  "description",
  "description_en",
  "departments",
  "category_path",
  "fit",
  "material",
  "maker_contact",
]

const values = assignments("p", {
  ...Object.fromEntries(FACTS.map((fact) => [fact, `coalesce(r.${fact}, p.${fact})`])),
  withdrawn: "coalesce(r.withdrawn, p.withdrawn AND NOT (p.left_out_of_feed AND r.name IS NOT NULL))",
})
const brandOf = assignments("b", { brand: "CASE WHEN b.key = r.brand_key THEN b.brand ELSE r.brand END" })
const exclusiveness = assignments("b", { exclusive: "coalesce(r.exclusive, b.exclusive)" })

const WITH_PRODUCT =
  "r JOIN products p USING (id) JOIN (SELECT id, key, name AS brand FROM brands) b ON b.id = p.brand_id"
const CHANGED_BRANDS = `planned_brands r JOIN brands b USING (id) WHERE ${exclusiveness.differ}`

/** Needs `planned_variants`. `department` is for the products that have none. */
export async function planProducts({ tx, remarks, now }: CatalogueFeed, department: Department | undefined) {
  await keep(tx, "planned_products", PLANNED, [brandKey(NO_BRAND), NO_BRAND, department ? [department] : []])
  await keep(tx, "planned_brands", PLANNED_BRANDS)
  const changed = await keep(
    tx,
    "changed_products",
    `SELECT r.* FROM planned_products ${WITH_PRODUCT} WHERE ${values.differ} OR ${brandOf.differ}`,
  )

  await remarks.warnAll("SELECT row, 'gender', NULL FROM planned_products WHERE departments = '{}'", () => noDepartment)
  await remarks.warnAll(
    `SELECT row, 'brand', brand FROM planned_products WHERE is_new AND brand = '${NO_BRAND}'`,
    noBrand,
  )

  return {
    added: await countRows(tx, "planned_products WHERE is_new"),
    changed,
    brands: { added: await countRows(tx, "planned_brands WHERE is_new"), changed: await countRows(tx, CHANGED_BRANDS) },
    differences: [
      ...(await values.list(tx, `changed_products ${WITH_PRODUCT}`, "p.name")),
      ...(await brandOf.list(tx, `changed_products ${WITH_PRODUCT}`, "p.name")),
      ...(await exclusiveness.list(tx, CHANGED_BRANDS, "b.name")),
    ],

    async addNew() {
      await tx.run(`INSERT INTO brands (id, key, name, exclusive)
                    SELECT id, key, name, coalesce(exclusive, false) FROM planned_brands WHERE is_new`)
      await tx.run(INSERT, [now])
    },

    async changeKnown() {
      await tx.run(
        `UPDATE brands b SET ${exclusiveness.set} FROM planned_brands r WHERE r.id = b.id AND ${exclusiveness.differ}`,
      )
      await tx.run(`
        UPDATE products p
        SET ${values.set}, brand_id = b.id, left_out_of_feed = p.left_out_of_feed AND coalesce(r.withdrawn, r.name IS NULL)
        FROM changed_products r JOIN planned_brands b ON b.key = r.brand_key WHERE r.id = p.id`)
    },
  }
}
