import { departments, type Department } from "@zwirn/contract/catalogue/department"
import type { Text } from "@zwirn/contract/language"
import { prepared, type Queryable } from "#platform/database/database"

interface Shelf {
  department: Department
  slug: string
  names: Text
  /** Where the products that lie directly in this category say that it is. Null if there are none. */
  path: string[] | null
  /** Of its newest pieces. */
  images: string[] | null
}

const SHELVES = prepared(`
  SELECT asked AS department, c.slug, shelf.*,
         json_build_object('de', c.name, 'en', in_language('en', c.name, c.name_en)) AS names
  FROM categories c, unnest($1::text[]) WITH ORDINALITY asked, LATERAL (
    SELECT to_json(min(category_path)) AS path, json_agg(image) FILTER (WHERE image IS NOT NULL) AS images
    FROM (SELECT category_path, image FROM listings WHERE category = c.slug AND department = asked
          ORDER BY image IS NOT NULL DESC, colourway_id DESC LIMIT 6) newest) shelf
  ORDER BY c.position, c.slug, ordinality`)

/**
 * In menu order, a category comes once for each department in which it has something to buy, with the picture of one of
 * its newest pieces.
 */
export async function readCategories(db: Queryable) {
  const shelves = await db.all<Shelf>(SHELVES, [departments])
  const stocked = shelves.filter(({ path }) => path)
  const shown = new Set(stocked.map(({ department, images }) => `${department} ${images?.[0]}`))

  return shelves.flatMap(({ department, slug, names, images }) => {
    const within = stocked.filter((shelf) => shelf.department === department && shelf.path?.includes(slug))
    const path = within[0]?.path
    if (!path) return []

    // Neighbours are often one product in several colours, so a child's last picture differs most from its first.
    const borrowed = within.flatMap((shelf) => shelf.images?.toReversed() ?? [])
    const image = images?.[0] ?? borrowed.find((one) => !shown.has(`${department} ${one}`)) ?? borrowed[0]
    shown.add(`${department} ${image}`)
    return { department, slug, names, parent: path[path.indexOf(slug) - 1] ?? null, image: image ?? null }
  })
}

export type StockedCategory = Awaited<ReturnType<typeof readCategories>>[number]
