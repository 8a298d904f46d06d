import type { Query } from "@tanstack/react-query"
import { deskRoutes } from "@zwirn/contract/desk/routes"
import type { Route, RouteInput, RouteOutput } from "@zwirn/contract/route"
import { live, refreshConsole } from "@/features/console/kit/staffData"
import { api } from "@/lib/api/client"
import { isFinalRefusal } from "@/lib/api/errors"
import { isLongList } from "@/lib/api/longLists"
import { useRouteQuery } from "@/lib/api/queries"

const POLL_MILLISECONDS = 30_000

/** For what customers add to while the agent is looking. */
export const polled = {
  ...live,
  refetchInterval: ({ state }: Pick<Query, "state">) => !isLongList(state.data) && POLL_MILLISECONDS,
}

export const useWaiting = (section: keyof RouteOutput<typeof deskRoutes.waiting>) =>
  useRouteQuery(deskRoutes.waiting, {}, polled).data?.[section]

/** Makes a change and waits until the console shows it. A refusal refreshes too, since a colleague may have been first. */
export async function change<R extends Route>(route: R, input: RouteInput<R>) {
  const answer = await api(route, input).catch(async (error: unknown) => {
    if (isFinalRefusal(error)) await refreshConsole()
    throw error
  })
  await refreshConsole()
  return answer
}
