import type { accountRoutes } from "@zwirn/contract/accounts/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import { z } from "zod"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { countAttempt, forgetAttempts } from "#platform/http/rateLimits"
import { defineJob } from "#platform/jobs/queue"
import { work } from "#platform/jobs/worker"
import { queueMail } from "#platform/mail/outbox"
import { passwordResetLetter } from "./letters"
import { codesPerAddress, passwordsPerAddress } from "./limits"
import { issueCode, redeemCode } from "./mailedCodes"
import { hashPassword } from "./passwords"
import { endAllSessions, startSession } from "./sessions"
import { findUserByEmail, setPasswordHash } from "./users"

const passwordReset = { name: "password-reset", request: z.object({ userId: z.string() }) }

const sendResetCode = defineJob("send-reset-code", z.object({ recipient: z.string(), sealedEmail: z.string() }))

/** A job looks the address up, so that the answer takes the same time with and without an account. */
export async function requestPasswordReset(context: Context, email: string) {
  await countAttempt(context, codesPerAddress, `${passwordReset.name} ${email}`)
  const request = { recipient: context.secrets.fingerprint(email), sealedEmail: context.secrets.seal(email) }
  await context.db.transaction((tx) => context.jobs.enqueue(tx, sendResetCode, request))
}

export const discardResetRequests = ({ jobs, secrets }: Context, tx: Transaction, email: string) =>
  jobs.discard(tx, sendResetCode, { recipient: secrets.fingerprint(email) })

export const resetCodeSender = work(sendResetCode, (context, { sealedEmail }) =>
  context.db.transaction(async (tx) => {
    const user = await findUserByEmail(tx, context.secrets.unseal(sealedEmail))
    if (!user) return
    const code = await issueCode(context, tx, passwordReset, user.email, { userId: user.id })
    await queueMail(context, tx, user, passwordResetLetter(code, user.language))
  }),
)

/** Signs every other device out, and this one in. */
export async function resetPassword(context: Context, input: CheckedInput<typeof accountRoutes.resetPassword>) {
  const passwordHash = await hashPassword(input.password)
  const session = await redeemCode(context, passwordReset, input, async (tx, { userId }) => {
    const user = await setPasswordHash(tx, { id: userId, email: input.email }, passwordHash)
    if (!user) return undefined
    await endAllSessions(tx, user.id)
    return startSession(tx, user, context.clock.now())
  })
  await forgetAttempts(context, passwordsPerAddress, input.email)
  return session
}
