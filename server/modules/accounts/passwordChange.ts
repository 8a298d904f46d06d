import type { accountRoutes } from "@zwirn/contract/accounts/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import type { Context } from "#platform/context"
import { queueMail } from "#platform/mail/outbox"
import { checkPassword } from "./checkPassword"
import { passwordChangedLetter } from "./letters"
import { deleteCodesOf } from "./mailedCodes"
import { hashPassword } from "./passwords"
import { wrongPassword } from "./refusals"
import { endAllSessions, startSession } from "./sessions"
import { getUser, replacePasswordHash } from "./users"

/** Ends every session, the caller's too, and gives the caller a new one. */
export async function changePassword(
  context: Context,
  userId: string,
  { currentPassword, newPassword }: CheckedInput<typeof accountRoutes.changePassword>,
) {
  const { email } = await getUser(context.db, userId)
  const oldHash = await checkPassword(context, email, currentPassword)
  if (!oldHash) throw wrongPassword()
  const newHash = await hashPassword(newPassword)

  return context.db.transaction(async (tx) => {
    const user = await replacePasswordHash(tx, userId, { oldHash, newHash })
    if (!user) throw wrongPassword()
    await endAllSessions(tx, userId)
    await deleteCodesOf(tx, user)
    await queueMail(context, tx, user, passwordChangedLetter(user.language))
    return startSession(tx, user, context.clock.now())
  })
}
