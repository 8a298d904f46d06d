import type { PersonalData } from "#modules/accounts/personalData"

export const cartData: PersonalData = {
  export: async ({ db }, userId) => ({
    cart: await db.all(
      `SELECT p.name, c.colour, v.size, v.ean, i.quantity
       FROM carts
       JOIN cart_items i ON i.cart_id = carts.id
       JOIN variants v ON v.id = i.variant_id
       JOIN colourways c ON c.id = v.colourway_id
       JOIN products p ON p.id = c.product_id
       WHERE carts.user_id = $1 ORDER BY i.position`,
      [userId],
    ),
  }),
  erase: (_context, tx, userId) => tx.run("DELETE FROM carts WHERE user_id = $1", [userId]),
}
