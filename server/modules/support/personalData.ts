import type { PersonalData } from "#modules/accounts/personalData"
import { MESSAGES, SUMMARY } from "./columns"

export const ticketData: PersonalData = {
  export: async ({ db }, userId) => ({
    tickets: await db.all(`SELECT ${SUMMARY}, ${MESSAGES} FROM tickets t WHERE t.user_id = $1 ORDER BY t.serial`, [
      userId,
    ]),
  }),
  erase: (_context, tx, userId) => tx.run("DELETE FROM tickets WHERE user_id = $1", [userId]),
}
