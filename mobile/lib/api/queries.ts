import { useFocusEffect } from "@react-navigation/native"
import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query"
import type { Route, RouteInput, RouteOutput } from "@zwirn/contract/route"
import { createContext, use, useCallback } from "react"
import { api } from "./client"
import { queryClient } from "./queryClient"

export const GUEST = "guest"

/** Whose answers the cache is asked for: a user's id, or `GUEST`. */
export const CacheOwner = createContext(GUEST)

/** Every key names its owner, so that nobody is shown another's prices or data. */
const keyOf = (route: Route, owner: string, input: object) => [route.path, owner, input, route.access] as const

export const useQueryKey = (route: Route, input: object = {}) => keyOf(route, use(CacheOwner), input)

export const ownerOfKey = (queryKey: readonly unknown[]) => queryKey[1]

/** What staff read is about other people, and is never stored on the device. */
export const isStaffKey = (queryKey: readonly unknown[]) => queryKey[3] === "agent" || queryKey[3] === "merchandiser"

/** For answers that are of no use later or offline. They stay out of the stored cache. */
export const fleeting = { gcTime: 5 * 60_000, meta: { fleeting: true } }

type QueryOptions<R extends Route, Selected> = Partial<UseQueryOptions<RouteOutput<R>, Error, Selected>>

export function useRouteQuery<R extends Route, Selected = RouteOutput<R>>(
  route: R,
  input: RouteInput<R>,
  options?: QueryOptions<R, Selected>,
): UseQueryResult<NoInfer<Selected>> {
  return useQuery({ queryKey: useQueryKey(route, input), queryFn: () => api(route, input), ...options })
}

export function useRouteMutation<R extends Route>(
  route: R,
  options?: UseMutationOptions<RouteOutput<R>, Error, RouteInput<R>>,
) {
  return useMutation({ mutationFn: (input: RouteInput<R>) => api(route, input), ...options })
}

/** For a change whose answer is the new state of what another route reads. */
export function useAnswerWriter<R extends Route>(route: R) {
  const owner = use(CacheOwner)
  return async (input: RouteInput<R>, answer: RouteOutput<R>) => {
    const queryKey = keyOf(route, owner, input)
    // A read that set out before the change would put the old state back.
    await queryClient.cancelQueries({ queryKey })
    queryClient.setQueryData<unknown>(queryKey, answer)
  }
}

/** Marks a route's answers as out of date. Those on screen are fetched again, unless that can wait for `later`. */
export async function outdate(route: Route, when: "now" | "later" = "now") {
  const queryKey = [route.path]
  // A first read that is still under way would otherwise be taken for the new one.
  if (when === "now") await queryClient.cancelQueries({ queryKey })
  await queryClient.invalidateQueries({ queryKey, refetchType: when === "now" ? "active" : "none" })
}

/** A screen stays mounted under others, so coming back to it is what fetches its stale answers again. */
export function useRefreshOnReturn(route: Route) {
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey: [route.path], type: "active", stale: true }, { cancelRefetch: false })
    }, [route]),
  )
}
