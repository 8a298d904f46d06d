import type { PersonalData } from "#modules/accounts/personalData"
import { MANDATE } from "./mandates"

export const mandateData: PersonalData = {
  export: async ({ db }, userId) => ({
    mandates: await db.all(
      `SELECT ${MANDATE}, wording, removed FROM finance_mandates WHERE user_id = $1 ORDER BY serial`,
      [userId],
    ),
  }),
  // A mandate is the proof for its debits, so it stays in the archive.
  erase: (_context, tx, userId) => tx.run("UPDATE finance_mandates SET user_id = NULL WHERE user_id = $1", [userId]),
}
