import type { accountRoutes } from "@zwirn/contract/accounts/routes"
import { user } from "@zwirn/contract/accounts/user"
import type { CheckedInput } from "@zwirn/contract/route"
import { z } from "zod"
import type { Context } from "#platform/context"
import { countAttempt } from "#platform/http/rateLimits"
import { queueMail } from "#platform/mail/outbox"
import { alreadyRegisteredLetter, registrationLetter } from "./letters"
import { codesPerAddress } from "./limits"
import { issueCode, redeemCode } from "./mailedCodes"
import { hashPassword, passwordMatches } from "./passwords"
import { startSession } from "./sessions"
import { findUserByEmail, insertUser } from "./users"

const registration = {
  name: "registration",
  request: user.pick({ firstName: true, lastName: true, language: true }).extend({ passwordHash: z.string() }),
}

/** No account exists until the code comes back. Only the mail tells whether the address already has one. */
export async function register(
  context: Context,
  { email, password, ...person }: Required<CheckedInput<typeof accountRoutes.register>>,
) {
  await countAttempt(context, codesPerAddress, `${registration.name} ${email}`)
  const passwordHash = await hashPassword(password)

  await context.db.transaction(async (tx) => {
    const owner = await findUserByEmail(tx, email)
    if (owner) return queueMail(context, tx, owner, alreadyRegisteredLetter(owner.language))

    const code = await issueCode(context, tx, registration, email, { ...person, passwordHash })
    await queueMail(context, tx, { email, language: person.language }, registrationLetter(code, person.language))
  })
}

export const confirmRegistration = (context: Context, input: CheckedInput<typeof accountRoutes.verify>) =>
  redeemCode(context, registration, input, async (tx, request) => {
    if (input.password && !(await passwordMatches(request.passwordHash, input.password))) return undefined
    const now = context.clock.now()
    const created = await insertUser(tx, { ...request, email: input.email }, now)
    return created && startSession(tx, created, now)
  })
