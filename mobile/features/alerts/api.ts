import { CommonActions } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"
import type { AlertTarget } from "@zwirn/contract/alerts/alert"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { favouriteRoutes } from "@zwirn/contract/favourites/routes"
import { homeRoutes } from "@zwirn/contract/home/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import type { RouteInput } from "@zwirn/contract/route"
import { useEffect } from "react"
import { api } from "@/lib/api/client"
import { fleeting, outdate, useQueryKey } from "@/lib/api/queries"
import { parts } from "@/lib/device/device"
import { rootNavigation } from "@/lib/navigation/root"
import { collectAlerts } from "./collecting"

const POLL_MILLISECONDS = 60_000

/** As a query, the collection runs again by itself when the connection, the app or another person comes back. */
export const useAlertNews = () =>
  useQuery({
    ...fleeting,
    queryKey: useQueryKey(alertRoutes.news),
    queryFn: collectAlerts,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.error !== null || state.data?.wanted === true) && POLL_MILLISECONDS,
  })

/** If this fails, the alerts just stay unread. */
export async function markRead(input: RouteInput<typeof alertRoutes.markRead>) {
  const [marking] = await Promise.allSettled([api(alertRoutes.markRead, input)])
  if (marking.status === "fulfilled") await outdate(alertRoutes.news)
}

const ORDERS = [orderRoutes.order, orderRoutes.list]
const OVERTAKEN_BY_ALERT = {
  Listing: [homeRoutes.home],
  Order: ORDERS,
  Return: ORDERS,
  Product: [catalogueRoutes.product, favouriteRoutes.list, alertRoutes.watches],
  Alerts: [],
}

function refreshAround({ target }: { target: AlertTarget }) {
  for (const route of [alertRoutes.inbox, ...OVERTAKEN_BY_ALERT[target.name]]) void outdate(route)
}

export const openTarget = (target: AlertTarget) =>
  rootNavigation.dispatch({
    ...CommonActions.navigate(target.name, "params" in target ? target.params : undefined),
    target: rootNavigation.getRootState()?.key,
  })

/** Collects alerts while the app is open, and follows a tap on one. */
export function useAlertUpkeep() {
  useAlertNews()
  useEffect(() => parts().pushChannel.onReceive(refreshAround), [])
  useEffect(
    () =>
      parts().pushChannel.onOpen(({ id, target }) => {
        refreshAround({ target })
        openTarget(target)
        if (target.name !== "Alerts") void markRead({ alertId: id })
      }),
    [],
  )
}
