import type { PersonalData } from "#modules/accounts/personalData"

export const favouriteData: PersonalData = {
  export: async ({ db }, userId) => ({
    favourites: await db.all(
      `SELECT in_language('de', p.name, p.name_en) AS name, c.colour, CASE WHEN f.size_chosen THEN v.size END AS size,
              v.ean, f.price_at_save AS "priceAtSave", f.created_at AS "savedAt"
       FROM favourite_lists l
       JOIN favourites f ON f.list_id = l.id
       JOIN variants v ON v.id = f.variant_id
       JOIN colourways c ON c.id = v.colourway_id
       JOIN products p ON p.id = c.product_id
       WHERE l.user_id = $1 ORDER BY f.created_at`,
      [userId],
    ),
  }),
  erase: (_context, tx, userId) => tx.run("DELETE FROM favourite_lists WHERE user_id = $1", [userId]),
}
