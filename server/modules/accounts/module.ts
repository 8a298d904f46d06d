import { accountRoutes } from "@zwirn/contract/accounts/routes"
import type { Route } from "@zwirn/contract/route"
import { handle, type Endpoint } from "#platform/http/endpoint"
import { countAttempt } from "#platform/http/rateLimits"
import { workOnSchedule } from "#platform/jobs/worker"
import type { ServerModule } from "#platform/module"
import { confirmEmailChange, requestEmailChange } from "./emailChange"
import { callsPerNetwork } from "./limits"
import { deleteExpiredCodes } from "./mailedCodes"
import { changePassword } from "./passwordChange"
import { requestPasswordReset, resetCodeSender, resetPassword } from "./passwordReset"
import { confirmRegistration, register } from "./registration"
import { deleteExpiredSessions, endSession } from "./sessions"
import { signIn } from "./signIn"
import { getUser, updateProfile } from "./users"

const handleLimited = <R extends Route>(route: R, answer: Endpoint<R>["answer"]) =>
  handle(route, async (context, call) => {
    await countAttempt(context, callsPerNetwork, `${route.path} ${call.network}`)
    return answer(context, call)
  })

export const accountsModule: ServerModule = {
  endpoints: [
    handleLimited(accountRoutes.register, async (context, { input, audience }) => {
      await register(context, { ...input, language: input.language ?? audience.language })
      return {}
    }),
    handleLimited(accountRoutes.verify, (context, { input }) => confirmRegistration(context, input)),
    handleLimited(accountRoutes.login, (context, { input }) => signIn(context, input)),
    handleLimited(accountRoutes.forgotPassword, async (context, { input }) => {
      await requestPasswordReset(context, input.email)
      return {}
    }),
    handleLimited(accountRoutes.resetPassword, (context, { input }) => resetPassword(context, input)),
    handle(accountRoutes.logout, async ({ db }, { viewer }) => {
      await endSession(db, viewer)
      return {}
    }),
    handle(accountRoutes.me, ({ db }, { viewer }) => getUser(db, viewer.id)),
    handle(accountRoutes.updateMe, ({ db }, { viewer, input }) => updateProfile(db, viewer.id, input)),
    handleLimited(accountRoutes.changePassword, (context, { viewer, input }) =>
      changePassword(context, viewer.id, input),
    ),
    handleLimited(accountRoutes.changeEmail, async (context, { viewer, input }) => {
      await requestEmailChange(context, viewer.id, input)
      return {}
    }),
    handleLimited(accountRoutes.confirmEmail, (context, { viewer, input }) =>
      confirmEmailChange(context, viewer.id, input),
    ),
  ],
  workers: [
    resetCodeSender,
    workOnSchedule("sweep-sign-ins", "20 * * * *", async ({ db, clock }) => {
      await deleteExpiredCodes(db, clock.now())
      await deleteExpiredSessions(db, clock.now())
    }),
  ],
}
