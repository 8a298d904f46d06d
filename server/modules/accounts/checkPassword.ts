import type { Context } from "#platform/context"
import { countAttempt, forgetAttempts } from "#platform/http/rateLimits"
import { passwordsPerAddress } from "./limits"
import { passwordMatches } from "./passwords"
import { findPasswordHash } from "./users"

/** Gives the stored hash if the password is that of the address. All guesses count against one limit. */
export async function checkPassword(context: Context, email: string, password: string) {
  await countAttempt(context, passwordsPerAddress, email)
  const passwordHash = await findPasswordHash(context.db, email)
  if (!(await passwordMatches(passwordHash, password))) return undefined
  await forgetAttempts(context, passwordsPerAddress, email)
  return passwordHash
}
