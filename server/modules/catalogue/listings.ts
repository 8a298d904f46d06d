import type { Transaction } from "#platform/database/database"

// Rows go in by category and department, so that a list finds its rows on few pages.
const INSERT_LEVELS = `
  INSERT INTO listings (colourway_id, price_level, only_level, guest_pays, member_pays, reference_price, sizes,
                        variant_numbers, department, first_department, top_category, category_path, category,
                        product_id, brand_key, fit, name, name_en, colour_family, colour, image)
  SELECT c.id, level.*, department, department = p.departments[1],
         p.category_path[1], p.category_path, p.category_path[cardinality(p.category_path)] COLLATE "C" AS category,
         p.id, b.key, p.fit, p.name, p.name_en, c.colour_family, c.colour, c.images[1]
  FROM colourways c
  JOIN products p ON p.id = c.product_id AND p.active
  JOIN brands b ON b.id = p.brand_id
  CROSS JOIN LATERAL (
    SELECT row_number() OVER (ORDER BY guest_pays, member_pays, reference_price), count(*) OVER () = 1,
           guest_pays, member_pays, reference_price, array_agg(size_key), array_agg(number)
    FROM variants
    WHERE colourway_id = c.id AND online_stock > 0
    GROUP BY guest_pays, member_pays, reference_price) level
  CROSS JOIN unnest(p.departments) department
  WHERE c.id = ANY ($1)
  ORDER BY category, department COLLATE "C", c.id`

/**
 * Brings what lists and search know of these colourways up to date. Whatever changes a product, its brand's name, a
 * price or the stock calls this in the same transaction, and has locked the colourways before, in the order of their ids.
 */
export async function refreshListings(tx: Transaction, colourwayIds: number[]) {
  if (colourwayIds.length === 0) return
  await tx.run("DELETE FROM listings WHERE colourway_id = ANY ($1)", [colourwayIds])
  await tx.run(INSERT_LEVELS, [colourwayIds])
}
