import type { Department } from "@zwirn/contract/catalogue/department"
import type { Language } from "@zwirn/contract/language"
import type { Category } from "@zwirn/contract/listing/routes"
import { prepared, type Queryable } from "#platform/database/database"

interface Shelf {
  slug: string
  name: string
  /** Where the products that lie directly in this category say that it is. Null if there are none. */
  path: string[] | null
  images: string[] | null
}

const SHELVES = prepared(`
  SELECT c.slug, in_language($2, c.name, c.name_en) AS name, shelf.*
  FROM categories c, LATERAL (
    SELECT to_json(min(category_path)) AS path, json_agg(image) FILTER (WHERE image IS NOT NULL) AS images
    FROM (SELECT category_path, image FROM listings WHERE category = c.slug AND department = $1
          ORDER BY image IS NOT NULL DESC, colourway_id DESC LIMIT 4) newest) shelf
  ORDER BY c.position, c.slug`)

/** The categories with something to buy, each with the picture of one of its newest pieces. */
export async function listCategories(db: Queryable, department: Department, language: Language): Promise<Category[]> {
  const shelves = await db.all<Shelf>(SHELVES, [department, language])
  const shown = new Set(shelves.map(({ images }) => images?.[0]))

  return shelves.flatMap(({ slug, name, images }) => {
    const within = shelves.filter(({ path }) => path?.includes(slug))
    const path = within[0]?.path
    if (!path) return []

    const borrowed = within.flatMap((shelf) => shelf.images ?? [])
    // Neighbours are often one product in several colours, so the last picture differs most from those shown.
    const image =
      images?.[0] ??
      within[0]?.images?.findLast((one) => !shown.has(one)) ??
      borrowed.find((one) => !shown.has(one)) ??
      borrowed[0]
    shown.add(image)
    return { slug, name, parent: path[path.indexOf(slug) - 1] ?? null, image: image ?? null }
  })
}
