import { erasureTime } from "@zwirn/contract/privacy/routes"
import { dropDeletionRequest, noteDeletionRequest } from "#modules/accounts/deletionRequests"
import { endAllSessions } from "#modules/accounts/sessions"
import { getUser } from "#modules/accounts/users"
import type { Context } from "#platform/context"
import { Refusal, sessionEnded } from "#platform/http/refusal"
import type { Viewer } from "#platform/http/viewer"
import { queueMail } from "#platform/mail/outbox"
import { deletionRequestedLetter, deletionWithdrawnLetter } from "./letters"

const staffAccount = () =>
  new Refusal(403, "staff_account", {
    de: "Ein Mitarbeiterkonto lässt sich erst löschen, wenn ihm seine Rolle entzogen wurde.",
    en: "A staff account can be deleted only after its role has been revoked.",
  })

export async function requestDeletion(context: Context, viewer: Viewer) {
  if (viewer.role !== "customer") throw staffAccount()
  const now = context.clock.now()
  const erasureAt = erasureTime(now.toISOString())

  await context.db.transaction(async (tx) => {
    // A request from another device came first, and has ended this session.
    if (!(await noteDeletionRequest(tx, viewer.id, now))) throw sessionEnded()
    await endAllSessions(tx, viewer.id)
    const user = await getUser(tx, viewer.id)
    await queueMail(context, tx, user, deletionRequestedLetter(new Date(erasureAt), user.language))
  })
  return { erasureAt }
}

export const withdrawDeletion = (context: Context, userId: string) =>
  context.db.transaction(async (tx) => {
    const wasPending = await dropDeletionRequest(tx, userId)
    const user = await getUser(tx, userId)
    // The erasure came first.
    if (user.deletionRequestedAt) throw sessionEnded()
    if (wasPending) await queueMail(context, tx, user, deletionWithdrawnLetter(user.language))
    return user
  })
