import { colourFamilies } from "@zwirn/contract/catalogue/colourFamilies"
import { compareSizes } from "@zwirn/contract/catalogue/sizes"
import type { Facets } from "@zwirn/contract/listing/routes"
import { paysColumn, type PaysColumn } from "#modules/catalogue/pricing"
import type { Queryable } from "#platform/database/database"
import type { Audience } from "#platform/http/viewer"
import {
  acceptedSizes,
  allOf,
  departmentCondition,
  levelConditions,
  placeholders,
  REDUCED,
  sizeCondition,
  sizesInStore,
  storesExist,
  tileConditions,
  type Bind,
  type Criteria,
} from "./conditions"
import { compareNames } from "./names"
import { plannedFor } from "./plans"
import type { Scope } from "./scope"

/** The rows that every count starts from, whatever the shopper ticks. In a store, each has only the sizes there. */
function countedRows(chosen: Criteria, given: Criteria[], pays: PaysColumn, bind: Bind) {
  const filters = [chosen, ...given]
  const where = allOf([
    storesExist(filters, bind),
    departmentCondition(filters, bind),
    ...[{ category: chosen.category }, ...given].flatMap((filter) =>
      Object.values({ ...tileConditions(filter, bind), ...levelConditions(filter, pays, bind) }),
    ),
  ])
  const inStore = sizesInStore(filters, bind)
  // OFFSET keeps PostgreSQL from asking the store anew wherever the sizes are used.
  return `
    (SELECT colourway_id, only_level, brand_key, brand, colour_family, fit, ${pays}, reference_price,
            ${inStore ? `nullif(ARRAY(${inStore}), '{}')` : "sizes"} AS sizes
     FROM listings WHERE ${where} ${inStore ? "OFFSET 0" : ""}) offered
    WHERE ${sizeCondition(given, bind) ?? "sizes IS NOT NULL"}`
}

function countsStatement(chosen: Criteria, given: Criteria[], audience: Audience, bind: Bind) {
  const pays = paysColumn(audience)
  const choices = {
    ...tileConditions({ ...chosen, category: undefined }, bind),
    ...levelConditions(chosen, pays, bind),
    size: sizeCondition([chosen, ...given], bind),
  }
  const made = Object.entries(choices).filter(([, condition]) => condition)
  const verdicts = made.map(([name, condition]) => `${condition} AS meets_${name}`)
  const allBut = (choice?: keyof typeof choices) =>
    allOf(made.filter(([name]) => name !== choice).map(([name]) => `meets_${name}`))
  const countBy = (values: string, choice: keyof typeof choices) => `
    count_tiles(array_agg(${values}) FILTER (WHERE ${allBut(choice)}),
                array_agg(CASE WHEN NOT only_level THEN colourway_id END) FILTER (WHERE ${allBut(choice)}))`

  return `
    SELECT count(DISTINCT colourway_id) FILTER (WHERE ${allBut()}) AS total,
           count(DISTINCT colourway_id) FILTER (WHERE ${allBut()} AND ${REDUCED}) AS sale,
           min(${pays}) FILTER (WHERE ${allBut("price")}), max(${pays}) FILTER (WHERE ${allBut("price")}),
           ${countBy("brand", "brand")} AS brands, ${countBy("array_to_string(sizes, '\t')", "size")} AS sizes,
           ${countBy("colour_family", "colour")} AS colours, ${countBy("fit", "fit")} AS fits,
           (SELECT json_build_object('slug', slug, 'name', in_language(${bind(audience.language)}, name, name_en))
            FROM categories WHERE slug = ${bind(chosen.category)}) AS category
    FROM (SELECT ${["*", ...verdicts].join(", ")} FROM ${countedRows(chosen, given, pays, bind)} OFFSET 0) judged`
}

type CountsRow = Omit<Facets, "price"> & ({ min: number; max: number } | { min: null; max: null })

export async function countFacets(db: Queryable, scope: Scope, audience: Audience): Promise<Facets> {
  const given = [...scope.given, scope.found.all]
  const { values, bind } = placeholders()
  const { min, max, ...facets } = await db.one<CountsRow>(
    plannedFor([{ category: scope.chosen.category }, ...given], countsStatement(scope.chosen, given, audience, bind)),
    values,
  )
  const offered = acceptedSizes(given)
  return {
    ...facets,
    price: min === null ? null : { min, max },
    brands: facets.brands.sort((a, b) => compareNames(a.value, b.value)),
    sizes: facets.sizes
      .filter(({ value }) => offered?.includes(value) ?? true)
      .sort((a, b) => compareSizes(a.value, b.value)),
    colours: facets.colours.sort((a, b) => colourFamilies.indexOf(a.value) - colourFamilies.indexOf(b.value)),
    fits: facets.fits.sort((a, b) => compareNames(a.value, b.value)),
  }
}
