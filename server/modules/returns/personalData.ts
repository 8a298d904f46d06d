import type { PersonalData } from "#modules/accounts/personalData"

export const returnData: PersonalData = {
  // Each order lists its returns.
  export: () => Promise.resolve({}),
  // The warehouse's note is free text.
  erase: (_context, tx, userId) =>
    tx.run(
      "UPDATE returns SET note = NULL WHERE note IS NOT NULL AND order_id IN (SELECT id FROM orders WHERE user_id = $1)",
      [userId],
    ),
}
