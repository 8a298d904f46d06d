import { keepPreviousData } from "@tanstack/react-query"
import type { Department } from "@zwirn/contract/catalogue/department"
import type { Sort } from "@zwirn/contract/listing/filter"
import { listingRoutes, type Selection } from "@zwirn/contract/listing/routes"
import { useRoutePages } from "@/lib/api/pages"
import { fleeting, useRouteQuery } from "@/lib/api/queries"

export const useTiles = (selection: Selection, sort: Sort) =>
  useRoutePages(listingRoutes.products, { ...selection, sort })

/** Nothing for a list that spans all departments. */
export function useCategories(department: Department | undefined) {
  const enabled = department !== undefined
  const { data } = useRouteQuery(listingRoutes.categories, { department: department ?? "women" }, { enabled })
  return department && data?.categories
}

/** The last counts stay while the next are on their way, so that the filter sheet doesn't jump. */
export const useFacets = (selection: Selection) =>
  useRouteQuery(listingRoutes.facets, selection, { ...fleeting, placeholderData: keepPreviousData })
