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
  sizeCondition,
  sizesInStore,
  tileConditions,
  type Bind,
  type Condition,
  type Criteria,
} from "./conditions"
import { readScope } from "./scope"

function countsStatement(chosen: Criteria, given: Criteria[], audience: Audience, bind: Bind) {
  const pays = paysColumn(audience)
  const filters = [chosen, ...given]
  const { brand, colour, fit, ...frame } = tileConditions(chosen, bind)
  const fixed = [
    frame,
    ...given.flatMap((filter) => [tileConditions(filter, bind), levelConditions(filter, pays, bind)]),
  ]
  const rows = `listings WHERE ${allOf([departmentCondition(filters, bind), ...fixed.flatMap(Object.values<Condition>)])}`

  // OFFSET keeps the store from being asked again for each count.
  const inStore = sizesInStore(filters, bind)
  const levels = `
    SELECT colourway_id, only_level, brand_key, brand, colour_family, fit, ${pays}, reference_price,
           ${inStore ? `nullif(ARRAY(${inStore}), '{}') AS sizes FROM ${rows} OFFSET 0` : `sizes FROM ${rows}`}`

  const choices = { brand, colour, fit, ...levelConditions(chosen, pays, bind), size: sizeCondition(filters, bind) }
  const where = (changed: Partial<typeof choices>) =>
    `FILTER (WHERE ${allOf(Object.values({ ...choices, ...changed }))})`
  const apartFrom = (choice: keyof typeof choices) => where({ [choice]: undefined })
  const countBy = (values: string, choice: keyof typeof choices) => `
    count_tiles(array_agg(${values}) ${apartFrom(choice)},
                array_agg(CASE WHEN NOT only_level THEN colourway_id END) ${apartFrom(choice)})`

  return `
    SELECT count(DISTINCT colourway_id) ${where({})} AS total,
           count(DISTINCT colourway_id) ${where({ sale: REDUCED })} AS sale,
           min(${pays}) ${apartFrom("price")}, max(${pays}) ${apartFrom("price")},
           ${countBy("brand", "brand")} AS brands, ${countBy("array_to_string(sizes, '\t')", "size")} AS sizes,
           ${countBy("colour_family", "colour")} AS colours, ${countBy("fit", "fit")} AS fits,
           (SELECT json_build_object('slug', slug, 'name', in_language(${bind(audience.language)}, name, name_en))
            FROM categories WHERE slug = ${bind(chosen.category && categorySlug(chosen.category))}) AS category
    FROM (${levels}) levels
    WHERE ${sizeCondition(given, bind) ?? "sizes IS NOT NULL"}`
}

type CountsRow = Omit<Facets, "price"> & ({ min: number; max: number } | { min: null; max: null })

export async function countFacets(context: Context, { input, audience }: Call<typeof listingRoutes.facets>) {
  const scope = await readScope(context, input, audience)
  const given = [...scope.given, scope.found.all]
  const { values, bind } = placeholders()
  const { min, max, ...facets } = await context.db.one<CountsRow>(
    countsStatement(scope.chosen, given, audience, bind),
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
