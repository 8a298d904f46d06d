import type { accountRoutes } from "@zwirn/contract/accounts/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import { z } from "zod"
import type { Context } from "#platform/context"
import { refuseIfTaken } from "#platform/database/faults"
import { countAttempt } from "#platform/http/rateLimits"
import { queueMail } from "#platform/mail/outbox"
import { checkPassword } from "./checkPassword"
import { emailChangedLetter, emailChangeLetter, emailTakenLetter } from "./letters"
import { codesPerAddress, emailChangesPerAccount } from "./limits"
import { deleteCodesOf, issueCode, redeemCode } from "./mailedCodes"
import { sameEmail, wrongCode, wrongPassword } from "./refusals"
import { findUserByEmail, getUser, lockUser, setEmail } from "./users"

const emailChange = { name: "email-change", request: z.object({ userId: z.string() }) }

/** Nothing changes until the code comes back. Only the mail tells whether the new address already has an account. */
export async function requestEmailChange(
  context: Context,
  userId: string,
  { email, currentPassword }: CheckedInput<typeof accountRoutes.changeEmail>,
) {
  const user = await getUser(context.db, userId)
  if (email === user.email) throw sameEmail()
  if (!(await checkPassword(context, user.email, currentPassword))) throw wrongPassword()
  await countAttempt(context, emailChangesPerAccount, userId)
  await countAttempt(context, codesPerAddress, `${emailChange.name} ${email}`)

  await context.db.transaction(async (tx) => {
    const owner = await findUserByEmail(tx, email)
    if (owner) return queueMail(context, tx, owner, emailTakenLetter(owner.language))

    const code = await issueCode(context, tx, emailChange, email, { userId })
    await queueMail(context, tx, { ...user, email }, emailChangeLetter(code, user.language))
  })
}

export async function confirmEmailChange(
  context: Context,
  userId: string,
  input: CheckedInput<typeof accountRoutes.confirmEmail>,
) {
  // The answer to an earlier try may have been lost.
  const user = await getUser(context.db, userId)
  if (user.email === input.email) return user

  return redeemCode(context, emailChange, input, async (tx, request) => {
    if (request.userId !== userId) return undefined
    await lockUser(tx, userId)
    const before = await getUser(tx, userId)
    const changed = await setEmail(tx, userId, input.email).catch(refuseIfTaken(wrongCode))
    if (!changed) return undefined
    await deleteCodesOf(tx, before)
    await queueMail(context, tx, before, emailChangedLetter(before.language))
    return changed
  })
}
