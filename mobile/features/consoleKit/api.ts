import type { Query } from "@tanstack/react-query"
import type { Text } from "@zwirn/contract/language"
import type { Route, RouteInput } from "@zwirn/contract/route"
import { api } from "@/lib/api/client"
import { endsSession, isFinalRefusal, Refused } from "@/lib/api/errors"
import { isLongList } from "@/lib/api/longLists"
import { fleeting, isStaffKey } from "@/lib/api/queries"
import { queryClient } from "@/lib/api/queryClient"
import { currentLanguage } from "@/lib/i18n/language"

const POLL_MILLISECONDS = 30_000

/** Query options for the console. Customers, colleagues and feeds change what it shows while someone is looking. */
export const live = {
  ...fleeting,
  staleTime: 0,
  refetchInterval: ({ state }: { state: { data: unknown } }) => !isLongList(state.data) && POLL_MILLISECONDS,
}

/** Reads again all that the console shows. The shop on this device follows at the next look. */
export async function refreshConsole() {
  const isShown = ({ queryKey }: Query) => isStaffKey(queryKey)
  // A read that set out before a change would bring the old state back.
  await queryClient.cancelQueries({ predicate: isShown })
  await queryClient.invalidateQueries({ refetchType: "none" })

  const refetch = (long: boolean) =>
    queryClient.refetchQueries({
      type: "active",
      predicate: (query) => isShown(query) && isLongList(query.state.data) === long,
    })
  void refetch(true)
  await refetch(false)
}

/** A refusal in the app's own words. */
export const objection = (status: number, text: Text) =>
  new Refused(status, { code: "objection", message: text[currentLanguage()] })

/** Makes a change and waits until the console shows it. A refusal refreshes too, since a colleague may have been first. */
export async function change<R extends Route>(route: R, input: RouteInput<R>) {
  const answer = await api(route, input).catch(async (error: unknown) => {
    if (isFinalRefusal(error) && !endsSession(error)) await refreshConsole()
    throw error
  })
  await refreshConsole()
  return answer
}
