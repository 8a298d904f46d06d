import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query"
import type { Sort } from "@zwirn/contract/listing/filter"
import { listingRoutes, type Selection } from "@zwirn/contract/listing/routes"
import { api } from "@/lib/api/client"
import { fleeting, useQueryKey, useRouteQuery } from "@/lib/api/queries"

export function useTiles(selection: Selection, sort: Sort) {
  return useInfiniteQuery({
    queryKey: useQueryKey(listingRoutes.products, { ...selection, sort }),
    queryFn: ({ pageParam }) => api(listingRoutes.products, { ...selection, sort, cursor: pageParam || undefined }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  })
}

/** The last counts stay while the next are on their way, so that the filter sheet doesn't jump. */
export const useFacets = (selection: Selection) =>
  useRouteQuery(listingRoutes.facets, selection, { ...fleeting, placeholderData: keepPreviousData })
