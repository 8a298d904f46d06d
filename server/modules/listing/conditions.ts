import type { Filter } from "@zwirn/contract/listing/filter"
import { brandKey } from "#modules/catalogue/brandKey"
import { isKnownCategory } from "#modules/catalogue/categories"
import { WIDE_CATEGORIES } from "#modules/catalogue/listings"
import type { PaysColumn } from "#modules/catalogue/pricing"

/** A filter whose category is a slug, and whose `q` has been read. */
export interface Criteria extends Omit<Filter, "q"> {
  /** A tsquery for the search documents. */
  terms?: string
  /** That of a typed EAN. */
  colourwayId?: number
}

/** Adds a value to a statement, and gives its placeholder. */
export type Bind = (value: unknown) => string

export function placeholders() {
  const values: unknown[] = []
  const bind: Bind = (value) => `$${values.push(value)}`
  return { values, bind }
}

/** SQL about the columns of one row of listings. A filter that isn't set has none. */
export type Condition = string | undefined

export const allOf = (conditions: Condition[]) => conditions.filter(Boolean).join(" AND ") || "true"

function oneOf(column: string, values: string[] | undefined, bind: Bind) {
  return values?.length ? `${column} IN (${values.map(bind).join(", ")})` : undefined
}

function inCategory(slug: string, bind: Bind) {
  if (WIDE_CATEGORIES.includes(slug)) return `wide_category = ${bind(slug)}`
  return isKnownCategory(slug) ? `kind = ${bind(slug)}` : `category_path @> ${bind([slug])}`
}

// As an array, the matches come from the text index in one go. A join would try document after document.
const withTerms = (terms: string, bind: Bind) =>
  `colourway_id = ANY (ARRAY(SELECT colourway_id FROM search_documents WHERE terms @@ ${bind(terms)}::tsquery))`

/** The conditions that all sizes of a colourway meet alike. */
export const tileConditions = (filter: Criteria, bind: Bind) => ({
  category: filter.category === undefined ? undefined : inCategory(filter.category, bind),
  text: filter.terms && withTerms(filter.terms, bind),
  colourway: filter.colourwayId === undefined ? undefined : `colourway_id = ${bind(filter.colourwayId)}`,
  brand: oneOf("brand_key", filter.brand?.map(brandKey), bind),
  colour: oneOf("colour_family", filter.colour, bind),
  fit: oneOf("fit", filter.fit, bind),
})

/** Picks one row of a unisex piece, whether the filters name none of its departments or both. */
export function departmentCondition(filters: Criteria[], bind: Bind) {
  const [first, ...others] = new Set(filters.flatMap(({ department }) => department ?? []))
  return allOf([
    first ? `department = ${bind(first)}` : "first_department",
    ...others.map((other) => `colourway_id IN (SELECT colourway_id FROM listings WHERE department = ${bind(other)})`),
  ])
}

export const REDUCED = "reference_price IS NOT NULL"

/** The conditions that one price level of a colourway may meet and another not. */
export function levelConditions({ minPrice, maxPrice, sale }: Criteria, pays: PaysColumn, bind: Bind) {
  const bounds = [
    minPrice === undefined ? undefined : `${pays} >= ${bind(minPrice)}`,
    maxPrice === undefined ? undefined : `${pays} <= ${bind(maxPrice)}`,
  ]
  return { price: bounds.some(Boolean) ? allOf(bounds) : undefined, sale: sale ? REDUCED : undefined }
}

/** The sizes that all the filters accept, if any of them names sizes. */
export function acceptedSizes(filters: Criteria[]) {
  const [first, ...others] = filters.flatMap(({ size }) => (size?.length ? [size] : []))
  return first?.filter((size) => others.every((list) => list.includes(size)))
}

const storeNumbers = (filters: Criteria[], bind: Bind) =>
  filters.flatMap(({ store }) => (store ? `(SELECT number FROM stores WHERE id = ${bind(store)} AND NOT closed)` : []))

/** Is checked once, and so spares a look at every row for a store that is unknown or closed. */
export const storesExist = (filters: Criteria[], bind: Bind) =>
  allOf(storeNumbers(filters, bind).map((store) => `${store} IS NOT NULL`))

/** A subquery for those sizes of a row that the filters' stores have, if any of them names a store. */
export function sizesInStore(filters: Criteria[], bind: Bind) {
  const onShelves = storeNumbers(filters, bind).map(
    (store) => `(SELECT quantity > 0 FROM store_stock WHERE variant_number = sold.number AND store_number = ${store})`,
  )
  if (onShelves.length === 0) return undefined
  // In FROM, unnest would fill two temporary tables for each row.
  return `SELECT size FROM (SELECT unnest(sizes) size, unnest(variant_numbers) number) sold WHERE ${allOf(onShelves)}`
}

/** Whether the filters leave few rows, whatever the size. */
export const isNarrow = (filters: Criteria[]) =>
  filters.some(
    ({ terms, brand, category, colour }) =>
      terms || brand?.length || (category && !WIDE_CATEGORIES.includes(category) && colour?.length),
  )

export function sizeCondition(filters: Criteria[], bind: Bind): Condition {
  const accepted = acceptedSizes(filters)
  const hasSize = accepted && `sizes && ${bind(accepted)}`
  // Inside coalesce, the planner takes any size for a common one, and doesn't read the index of sizes for these few rows.
  return hasSize && isNarrow(filters) ? `coalesce(${hasSize})` : hasSize
}

/** One and the same variant has an accepted size and is in the chosen store. */
export function storeCondition(filters: Criteria[], bind: Bind): Condition {
  const [inStore, accepted] = [sizesInStore(filters, bind), acceptedSizes(filters)]
  return inStore && `EXISTS (${allOf([inStore, accepted && `size = ANY (${bind(accepted)})`])})`
}
