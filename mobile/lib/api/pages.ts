import { useInfiniteQuery } from "@tanstack/react-query"
import type { Route, RouteInput, RouteOutput } from "@zwirn/contract/route"
import type { z } from "zod"
import { api } from "./client"
import { useQueryKey } from "./queries"

type PagedRoute = Route & { output: z.ZodType<{ nextCursor: string | null }> }

/** A list that the server hands out page by page, each with the `cursor` of the next. */
export function useRoutePages<R extends PagedRoute>(route: R, input: RouteInput<R>) {
  return useInfiniteQuery({
    queryKey: useQueryKey(route, { ...input, paged: true }),
    queryFn: ({ pageParam }): Promise<RouteOutput<R>> => api(route, { ...input, cursor: pageParam || undefined }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  })
}

export interface Pages {
  hasNextPage: boolean
  isFetchingNextPage: boolean
  isFetchNextPageError: boolean
  error: unknown
  fetchNextPage: () => Promise<unknown>
}

export function loadMore(pages: Pages) {
  if (pages.hasNextPage && !pages.isFetchingNextPage) void pages.fetchNextPage()
}
