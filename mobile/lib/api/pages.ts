import { useInfiniteQuery } from "@tanstack/react-query"
import type { Route } from "@zwirn/contract/route"
import type { z } from "zod"
import { api } from "./client"
import { useQueryKey, useRefreshOnReturn } from "./queries"

interface PagedRoute<Page> extends Route {
  input: z.ZodType<object, { cursor?: unknown }>
  output: z.ZodType<Page>
}

/** A person's own list, page by page. Others change it too, so it is read again whenever its screen opens. */
export function usePages<Page extends { nextCursor: string | null }>(route: PagedRoute<Page>) {
  useRefreshOnReturn(route)
  return useInfiniteQuery({
    queryKey: useQueryKey(route),
    queryFn: ({ pageParam }) => api(route, { cursor: pageParam || undefined }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  })
}
