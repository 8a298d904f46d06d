import type { PersonalData } from "#modules/accounts/personalData"
import { listAddresses } from "./addressBook"

export const addressData: PersonalData = {
  export: async ({ db }, userId) => ({ addresses: await listAddresses(db, userId) }),
  erase: (_context, tx, userId) => tx.run("DELETE FROM addresses WHERE user_id = $1", [userId]),
}
