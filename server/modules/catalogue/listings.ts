import { buildIndexEntries, saveIndexEntries, type SearchableProduct } from "#modules/search/indexing"
import type { Transaction } from "#platform/database/database"
import { slicesOf } from "#platform/slices"
import { knownCategories } from "./categoryTree"
import { noteChanges } from "./changes"
import { startEdition } from "./editions"

/** Those of the categories that all shops share which have others below them. */
export const WIDE_CATEGORIES = [...new Set(knownCategories.flatMap(({ parent }) => parent ?? []))]

// Told of thousands of ids, the planner would scan whole tables for each slice of a first import.
const GIVEN = "ANY ((SELECT $1::integer[])::integer[])"

const ON_SALE = `
  colourways c
  JOIN products p ON p.id = c.product_id AND p.active AND c.id = ${GIVEN}
  JOIN brands b ON b.id = p.brand_id`

// Rows go in by category and department, so that a list finds its rows on few pages.
const INSERT_LEVELS = `
  INSERT INTO listings (colourway_id, price_level, only_level, guest_pays, member_pays, reference_price, sizes,
                        variant_numbers, department, first_department, wide_category, kind, category_path, category,
                        product_id, brand_key, brand, fit, name, name_en, colour_family, colour, image)
  SELECT c.id, level.*, department, department = p.departments[1],
         CASE WHEN p.category_path[1] = ANY ($2) THEN p.category_path[1] END,
         p.category_path[CASE WHEN p.category_path[1] = ANY ($2) THEN 2 ELSE 1 END],
         p.category_path, p.category_path[cardinality(p.category_path)] COLLATE "C" AS category,
         p.id, b.key, b.name, p.fit, p.name, p.name_en, c.colour_family, c.colour, c.images[1]
  FROM ${ON_SALE}
  CROSS JOIN LATERAL (
    SELECT row_number() OVER (ORDER BY guest_pays, member_pays, reference_price), count(*) OVER () = 1,
           guest_pays, member_pays, reference_price, array_agg(size_key), array_agg(number)
    FROM variants
    WHERE colourway_id = c.id AND online_stock > 0
    GROUP BY guest_pays, member_pays, reference_price) level
  CROSS JOIN unnest(p.departments) department
  ORDER BY category, department COLLATE "C", c.id`

const CHANGED_TEXTS = `
  SELECT to_json(array_remove(ARRAY[p.name, p.name_en], NULL)) AS names, b.name AS brand,
         to_json(array_remove(ARRAY[p.description, p.description_en], NULL)) AS descriptions,
         to_json(p.departments) AS departments, concat_ws(' ', p.material, p.fit) AS traits,
         to_json(ARRAY(SELECT to_json(array_remove(ARRAY[name, name_en], NULL)) FROM categories
                       WHERE slug = ANY (p.category_path) ORDER BY array_position(p.category_path, slug))) AS categories,
         json_agg(json_build_object('id', c.id, 'colour', c.colour, 'family', c.colour_family,
                                    'fingerprint', texts.fingerprint)) AS colourways
  FROM ${ON_SALE}
  CROSS JOIN LATERAL (
    SELECT md5(concat_ws('|', p.name, p.name_en, b.name, p.description, p.description_en, p.departments, p.material,
                         p.fit, p.category_path, c.colour, c.colour_family))::uuid AS fingerprint) texts
  WHERE texts.fingerprint IS DISTINCT FROM (SELECT fingerprint FROM search_documents WHERE colourway_id = c.id)
  GROUP BY p.id, b.id
  ORDER BY p.category_path`

const SLICE = 5000

const deleteLevels = (tx: Transaction, ids: number[]) =>
  tx.run(`DELETE FROM listings WHERE colourway_id = ${GIVEN}`, [ids])

async function insertLevels(tx: Transaction, ids: number[]) {
  await tx.run(INSERT_LEVELS, [ids, WIDE_CATEGORIES])
  await noteChanges(tx, ids)
}

/**
 * Brings what lists and search know of these colourways up to date. Whatever changes a product, its brand's name, a
 * price or the stock calls this in the same transaction, and has locked the colourways before, in the order of their ids.
 */
export async function refreshListings(tx: Transaction, colourwayIds: number[]) {
  for (const slice of slicesOf(colourwayIds, SLICE)) {
    const changed = await tx.all<SearchableProduct>(CHANGED_TEXTS, [slice])
    await deleteLevels(tx, slice)
    // The words are worked out here while the database writes.
    const [, entries] = await Promise.all([insertLevels(tx, slice), Promise.resolve(changed).then(buildIndexEntries)])
    await saveIndexEntries(tx, entries)
    await startEdition(tx)
  }
}

/** Like `refreshListings`, and quicker, where nothing has changed but prices or stock. */
export async function refreshOffers(tx: Transaction, colourwayIds: number[]) {
  for (const slice of slicesOf(colourwayIds, SLICE)) {
    await deleteLevels(tx, slice)
    await insertLevels(tx, slice)
  }
}
