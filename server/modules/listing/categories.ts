import type { Department } from "@zwirn/contract/catalogue/department"
import type { Language } from "@zwirn/contract/language"
import type { Category } from "@zwirn/contract/listing/routes"
import type { Visit } from "#modules/selections/visit"
import { prepared, type Queryable } from "#platform/database/database"

interface Shelf {
  slug: string
  name: string
  /** Where the products that lie directly in this category say that it is. Null if there are none. */
  path: string[] | null
  images: string[] | null
}

/** The newest pieces that lie directly in the category `c`, those with a picture first. */
const newestPieces = (department: string, count: number) => `
  SELECT category_path, image FROM listings WHERE category = c.slug AND department = ${department}
  ORDER BY image IS NOT NULL DESC, colourway_id DESC LIMIT ${count}`

const SHELVES = prepared(`
  SELECT c.slug, in_language($2, c.name, c.name_en) AS name, shelf.*
  FROM categories c, LATERAL (
    SELECT to_json(min(category_path)) AS path, json_agg(image) FILTER (WHERE image IS NOT NULL) AS images
    FROM (${newestPieces("$1", 6)}) newest) shelf
  ORDER BY c.position, c.slug`)

/** The categories with something to buy, each with the picture of one of its newest pieces. */
export async function listCategories(db: Queryable, department: Department, language: Language): Promise<Category[]> {
  const shelves = await db.all<Shelf>(SHELVES, [department, language])
  const shown = new Set(shelves.map(({ images }) => images?.[0]))

  return shelves.flatMap(({ slug, name, images }) => {
    const within = shelves.filter(({ path }) => path?.includes(slug))
    const path = within[0]?.path
    if (!path) return []

    // Neighbours are often one product in several colours, so a child's last picture differs most from its first.
    const borrowed = within.flatMap((shelf) => shelf.images?.toReversed() ?? [])
    const image = images?.[0] ?? borrowed.find((one) => !shown.has(one)) ?? borrowed[0]
    shown.add(image)
    return { slug, name, parent: path[path.indexOf(slug) - 1] ?? null, image: image ?? null }
  })
}

export const topCategories = ({ language, department }: Visit) => `
  SELECT slug, in_language(${language}, name, name_en) AS name, NULL AS parent, image
  FROM (SELECT DISTINCT ON (1) newest.category_path[1] AS slug, newest.image
        FROM categories c, LATERAL (${newestPieces(department, 1)}) newest
        ORDER BY 1, newest.image IS NULL, c.position) stocked
  JOIN categories USING (slug)
  ORDER BY position, slug`

const IN_EACH_DEPARTMENT = prepared(`
  SELECT slug, in_language($2, name, name_en) AS name, asked AS department
  FROM (SELECT DISTINCT asked, unnest(newest.category_path) AS slug
        FROM categories c, unnest($1::text[]) asked, LATERAL (${newestPieces("asked", 1)}) newest) stocked
  JOIN categories USING (slug)
  ORDER BY position, slug, array_position($1, asked)`)

/** A category comes once for each of the departments in which it has something to buy. */
export const listCategoriesAcross = (db: Queryable, departments: readonly Department[], language: Language) =>
  db.all<{ slug: string; name: string; department: Department }>(IN_EACH_DEPARTMENT, [departments, language])
