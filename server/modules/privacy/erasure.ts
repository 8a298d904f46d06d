import { ERASURE_DELAY_MILLISECONDS } from "@zwirn/contract/privacy/routes"
import { lockIfWaitingSince, usersWaitingSince } from "#modules/accounts/deletionRequests"
import type { Context } from "#platform/context"
import { holdings } from "./holdings"

const erase = (context: Context, userId: string, requestedBy: Date) =>
  context.db.transaction(async (tx) => {
    if (!(await lockIfWaitingSince(tx, userId, requestedBy))) return
    // From high to low, so that each module still finds what it refers to.
    for (const holding of holdings.toReversed()) await holding.erase(context, tx, userId)
  })

/** Each account goes whole or not at all. One that fails holds up no other, and has its next try at the next run. */
export async function eraseDueAccounts(context: Context) {
  const requestedBy = new Date(context.clock.now().getTime() - ERASURE_DELAY_MILLISECONDS)
  for (const { id } of await usersWaitingSince(context.db, requestedBy)) {
    await erase(context, id, requestedBy).catch((error: unknown) =>
      context.log.error({ err: error, userId: id }, "An account could not be erased"),
    )
  }
}
