import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { discardMail, NOBODY } from "#platform/mail/outbox"
import { deleteCodesOf } from "./mailedCodes"
import { discardResetRequests } from "./passwordReset"
import { endAllSessions } from "./sessions"
import { getUser } from "./users"

/** What a module keeps about a person. The privacy module lists every one of these. */
export interface PersonalData {
  /** Gives top-level members of the file that the person gets. A list that can be large is a `Readable`. */
  export(context: Context, userId: string): Promise<Record<string, unknown>>
  /** The row in `users` stays, so nothing goes by cascade. */
  erase(context: Context, tx: Transaction, userId: string): Promise<unknown>
}

export const accountData: PersonalData = {
  export: async ({ db }, userId) => ({
    account: await db.one(
      `SELECT email, first_name AS "firstName", last_name AS "lastName", birth_date AS "birthDate", language,
              created_at AS "createdAt"
       FROM users WHERE id = $1`,
      [userId],
    ),
  }),

  async erase(context, tx, userId) {
    const user = await getUser(tx, userId)
    await discardMail(context, tx, user)
    await discardResetRequests(context, tx, user.email)
    await deleteCodesOf(tx, user)
    await endAllSessions(tx, userId)
    await tx.run(
      `UPDATE users
       SET email = id || $2, password_hash = '', first_name = '', last_name = '', birth_date = NULL, erased_at = $3
       WHERE id = $1`,
      [userId, NOBODY, context.clock.now()],
    )
  },
}
