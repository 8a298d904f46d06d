import { useIsFocused } from "@react-navigation/native"
import type { Route, RouteInput } from "@zwirn/contract/route"
import { storeRoutes } from "@zwirn/contract/stores/routes"
import { useOnline } from "@/lib/api/connectivity"
import { Unreachable } from "@/lib/api/errors"
import { fleeting, useRouteQuery } from "@/lib/api/queries"

const REFRESH_MILLISECONDS = 5 * 60_000

export const useStores = () => useRouteQuery(storeRoutes.list, {}, { select: ({ stores }) => stores })

/** People travel on a stock figure, so one that the server can't confirm is not shown. */
function useStockQuery<R extends Route>(route: R, input: RouteInput<R>) {
  const isOnline = useOnline()
  const { data, error, refetch } = useRouteQuery(route, input, {
    ...fleeting,
    gcTime: 0,
    staleTime: 0,
    refetchInterval: REFRESH_MILLISECONDS,
    // Screens below the open one stay mounted. They ask again when they are returned to.
    enabled: useIsFocused(),
  })
  const failure = error ?? (isOnline ? null : new Unreachable())
  return { data: failure ? undefined : data, error: failure, refetch }
}

export const useStockInStore = (storeId: string, productId: string) =>
  useStockQuery(storeRoutes.stock, { storeId, productId })

/** Every store from A to Z, with what it has of a variant. */
export function useStockInAllStores(variantId: string) {
  const stores = useStores()
  const counts = useStockQuery(storeRoutes.ofVariant, { variantId })
  const byStore = counts.data && new Map(counts.data.stores.map((stock) => [stock.storeId, stock]))

  return {
    data:
      byStore &&
      stores.data?.flatMap((store) => {
        const stock = byStore.get(store.id)
        return stock ? [{ store, stock }] : []
      }),
    error: counts.error ?? (stores.data ? null : stores.error),
    refetch: () => Promise.all([stores.refetch(), counts.refetch()]),
  }
}
