import { colourFamilies } from "@zwirn/contract/catalogue/colourFamilies"
import { compareSizes } from "@zwirn/contract/catalogue/sizes"
import type { Facets, listingRoutes } from "@zwirn/contract/listing/routes"
import { categorySlug } from "#modules/catalogue/categories"
import { paysColumn } from "#modules/catalogue/pricing"
import type { Context } from "#platform/context"
import type { Call } from "#platform/http/endpoint"
import type { Audience } from "#platform/http/viewer"
import { compareNames } from "./brands"
import {
  acceptedSizes,
  allOf,
  departmentCondition,
  levelConditions,
  placeholders,
  REDUCED,
  sizesInStore,
  tileConditions,
  variantCondition,
  type Bind,
  type Criteria,
} from "./conditions"
import { readScope } from "./scope"

function countsStatement(chosen: Criteria, given: Criteria[], audience: Audience, bind: Bind) {
  const pays = paysColumn(audience)
  const filters = [chosen, ...given]
  const { brand, colour, fit, ...frame } = tileConditions(chosen, bind)
  const fixed = allOf([
    ...Object.values(frame),
    departmentCondition(filters, bind),
    ...given.flatMap((filter) =>
      Object.values({ ...tileConditions(filter, bind), ...levelConditions(filter, pays, bind) }),
    ),
  ])
  const inStore = sizesInStore(filters, bind)
  const sizeOnly = (list: typeof filters) =>
    variantCondition(
      list.map(({ size }) => ({ size })),
      bind,
    )
  const choices = { brand, colour, fit, ...levelConditions(chosen, pays, bind), size: sizeOnly(filters) }
  const made = Object.entries(choices).filter(([, condition]) => condition)
  const apartFrom = (facet?: keyof typeof choices) =>
    allOf(made.filter(([name]) => name !== facet).map(([name]) => `meets_${name}`))
  const countBy = (value: string, facet: keyof typeof choices) => `
    SELECT value, count(*) FROM (SELECT DISTINCT colourway_id, ${value} AS value FROM levels WHERE ${apartFrom(facet)}) tiles
    WHERE value IS NOT NULL GROUP BY value`
  const asJson = (counts: string) => `(SELECT coalesce(json_agg(counts), '[]') FROM (${counts}) counts)`

  return `
    WITH levels AS (
      SELECT * ${made.map(([name, condition]) => `, ${condition} AS meets_${name}`).join("")}
      FROM (SELECT colourway_id, brand_key, colour_family, fit, ${pays}, reference_price,
                   ${inStore ? `ARRAY(${inStore})` : "sizes"} AS sizes
            FROM listings WHERE ${fixed} OFFSET 0) l
      WHERE cardinality(sizes) > 0 AND ${sizeOnly(given)})
    SELECT (SELECT count(DISTINCT colourway_id) FROM levels WHERE ${apartFrom()}) AS total,
           (SELECT count(DISTINCT colourway_id) FROM levels WHERE ${apartFrom("sale")} AND ${REDUCED}) AS sale,
           (SELECT json_build_object('min', min(${pays}), 'max', max(${pays}))
            FROM levels WHERE ${apartFrom("price")} HAVING count(*) > 0) AS price,
           ${asJson(`SELECT name AS value, count FROM (${countBy("brand_key", "brand")}) keys JOIN brands ON key = value`)} AS brands,
           ${asJson(countBy("unnest(sizes)", "size"))} AS sizes,
           ${asJson(countBy("colour_family", "colour"))} AS colours,
           ${asJson(countBy("fit", "fit"))} AS fits,
           (SELECT json_build_object('slug', slug, 'name', in_language(${bind(audience.language)}, name, name_en))
            FROM categories WHERE slug = ${bind(chosen.category && categorySlug(chosen.category))}) AS category`
}

export async function countFacets(context: Context, { input, audience }: Call<typeof listingRoutes.facets>) {
  const scope = await readScope(context, input, audience)
  const given = [...scope.given, scope.found.all]
  const { values, bind } = placeholders()
  const facets = await context.db.one<Facets>(countsStatement(scope.chosen, given, audience, bind), values)
  const offered = acceptedSizes(given)
  return {
    ...facets,
    brands: facets.brands.sort((a, b) => compareNames(a.value, b.value)),
    sizes: facets.sizes
      .filter(({ value }) => offered?.includes(value) ?? true)
      .sort((a, b) => compareSizes(a.value, b.value)),
    colours: facets.colours.sort((a, b) => colourFamilies.indexOf(a.value) - colourFamilies.indexOf(b.value)),
    fits: facets.fits.sort((a, b) => compareNames(a.value, b.value)),
  }
}
