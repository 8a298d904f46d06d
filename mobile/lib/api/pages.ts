import { useInfiniteQuery } from "@tanstack/react-query"
import type { Route, RouteInput, RouteOutput } from "@zwirn/contract/route"
import type { z } from "zod"
import { api } from "./client"
import { shortenList } from "./longLists"
import { useQueryKey, useRefreshOnReturn } from "./queries"
import { queryClient } from "./queryClient"

type PagedRoute = Route & { output: z.ZodType<{ nextCursor: string | null }> }

/** A list that the server hands out page by page, each with the `cursor` of the next. */
export function useRoutePages<R extends PagedRoute>(route: R, input: RouteInput<R>, options?: { staleTime: number }) {
  const queryKey = useQueryKey(route, { ...input, paged: true })
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }): Promise<RouteOutput<R>> => api(route, { ...input, cursor: pageParam || undefined }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  })

  // Whoever pulls to refresh is at the top.
  function refetch() {
    shortenList(queryClient.getQueryCache().find({ queryKey }))
    return query.refetch()
  }
  return { ...query, refetch }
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

interface OwnListRoute<Page> extends Route {
  input: z.ZodType<object, { cursor?: unknown }>
  output: z.ZodType<Page>
}

/** A person's own list. Others change it too, so it is read again whenever its screen opens. */
export function usePages<Page extends { nextCursor: string | null }>(route: OwnListRoute<Page>) {
  useRefreshOnReturn(route)
  return useRoutePages(route, {}, { staleTime: 0 })
}
