import type { accountRoutes } from "@zwirn/contract/accounts/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import type { Context } from "#platform/context"
import { checkPassword } from "./checkPassword"
import { wrongCredentials } from "./refusals"
import { startSession } from "./sessions"
import { holdUserWithPassword } from "./users"

export async function signIn(context: Context, { email, password }: CheckedInput<typeof accountRoutes.login>) {
  const passwordHash = await checkPassword(context, email, password)
  if (!passwordHash) throw wrongCredentials()

  return context.db.transaction(async (tx) => {
    const user = await holdUserWithPassword(tx, email, passwordHash)
    if (!user) throw wrongCredentials()
    return startSession(tx, user, context.clock.now())
  })
}
