import type { Transaction } from "#platform/database/database"

/**
 * Brings the listing rows of these colourways up to date. Whatever changes a product, a price or the stock calls this
 * in the same transaction, and has locked the colourways before, in the order of their ids.
 */
export async function refreshListings(tx: Transaction, colourwayIds: number[]) {
  if (colourwayIds.length === 0) return
  await tx.run("DELETE FROM listings WHERE colourway_id = ANY ($1)", [colourwayIds])
  await tx.run(
    `INSERT INTO listings (colourway_id, price_level, only_level, guest_pays, member_pays, reference_price, sizes,
                           product_id, brand_id, departments, category_path, colour_family, fit)
     SELECT c.id, row_number() OVER colourway, count(*) OVER colourway = 1,
            v.guest_pays, v.member_pays, v.reference_price, v.sizes,
            p.id, p.brand_id, p.departments, p.category_path, c.colour_family, p.fit
     FROM (SELECT colourway_id, guest_pays, member_pays, reference_price, array_agg(DISTINCT size_key) AS sizes
           FROM variants
           WHERE colourway_id = ANY ($1) AND online_stock > 0
           GROUP BY 1, 2, 3, 4) v
     JOIN colourways c ON c.id = v.colourway_id
     JOIN products p ON p.id = c.product_id AND p.active
     WINDOW colourway AS (PARTITION BY c.id)`,
    [colourwayIds],
  )
}
