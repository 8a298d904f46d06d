import type { accountRoutes } from "@zwirn/contract/accounts/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import type { Context } from "#platform/context"
import { countAttempt, forgetAttempts } from "#platform/http/rateLimits"
import { passwordsPerAddress } from "./limits"
import { passwordMatches } from "./passwords"
import { wrongCredentials } from "./refusals"
import { startSession } from "./sessions"
import { findPasswordHash, holdUserWithPassword } from "./users"

export async function signIn(context: Context, { email, password }: CheckedInput<typeof accountRoutes.login>) {
  await countAttempt(context, passwordsPerAddress, email)
  const passwordHash = await findPasswordHash(context.db, email)
  if (!(await passwordMatches(passwordHash, password)) || !passwordHash) throw wrongCredentials()
  await forgetAttempts(context, passwordsPerAddress, email)

  return context.db.transaction(async (tx) => {
    const user = await holdUserWithPassword(tx, email, passwordHash)
    if (!user) throw wrongCredentials()
    return startSession(tx, user, context.clock.now())
  })
}
