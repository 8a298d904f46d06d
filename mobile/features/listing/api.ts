import { keepPreviousData } from "@tanstack/react-query"
import type { Sort } from "@zwirn/contract/listing/filter"
import { listingRoutes, type Selection } from "@zwirn/contract/listing/routes"
import { useRoutePages } from "@/lib/api/pages"
import { fleeting, useRouteQuery } from "@/lib/api/queries"

export const useTiles = (selection: Selection, sort: Sort) =>
  useRoutePages(listingRoutes.products, { ...selection, sort })

/** The last counts stay while the next are on their way, so that the filter sheet doesn't jump. */
export const useFacets = (selection: Selection) =>
  useRouteQuery(listingRoutes.facets, selection, { ...fleeting, placeholderData: keepPreviousData })
