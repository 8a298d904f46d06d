import type { PersonalData } from "#modules/accounts/personalData"

export const discountData: PersonalData = {
  // The orders name the codes that were used.
  export: () => Promise.resolve({}),
  erase: (_context, tx, userId) => tx.run("UPDATE discount_uses SET user_id = NULL WHERE user_id = $1", [userId]),
}
