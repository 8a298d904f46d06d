import { favouriteRoutes } from "@zwirn/contract/favourites/routes"
import { later } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import { handle, type Call } from "#platform/http/endpoint"
import { workOnSchedule } from "#platform/jobs/worker"
import type { ServerModule } from "#platform/module"
import { readFavourites, removeFavourite, saveFavourite, type OpenList } from "./favourites"
import { deleteGuestListsUnusedSince, lockList } from "./lists"

const KEEP_GUEST_LIST_DAYS = 365

/** Every call answers with the whole list, as it is after the change. */
const answerWithList = (
  { db, clock }: Context,
  { input, viewer, audience }: Pick<Call<typeof favouriteRoutes.list>, "input" | "viewer" | "audience">,
  change?: (list: OpenList) => Promise<unknown>,
) =>
  db.transaction(async (tx) => {
    const now = clock.now()
    const list = {
      tx,
      audience,
      now,
      listId: await lockList(tx, { userId: viewer?.id, deviceId: input.deviceId }, now),
    }
    await change?.(list)
    return { favourites: await readFavourites(list) }
  })

export const favouritesModule: ServerModule = {
  endpoints: [
    handle(favouriteRoutes.list, answerWithList),
    handle(favouriteRoutes.save, (context, call) =>
      answerWithList(context, call, (list) => saveFavourite(list, call.input)),
    ),
    handle(favouriteRoutes.remove, (context, call) =>
      answerWithList(context, call, (list) => removeFavourite(list, call.input)),
    ),
  ],
  workers: [
    workOnSchedule("sweep-guest-favourites", "40 3 * * *", ({ db, clock }) =>
      deleteGuestListsUnusedSince(db, later(clock.now(), { days: -KEEP_GUEST_LIST_DAYS })),
    ),
  ],
}
