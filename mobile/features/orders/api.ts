import type { Order } from "@zwirn/contract/orders/order"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import type { returnRoutes } from "@zwirn/contract/returns/routes"
import { useEffect } from "react"
import { outdate, useAnswerWriter, useRouteMutation, useRouteQuery } from "@/lib/api/queries"
import { leaveSteps } from "@/lib/navigation/root"
import { noteReturns } from "@/store/openReturns"

const PAYMENT_POLL_MILLISECONDS = 3_000

export function useOrder(orderId: string) {
  const query = useRouteQuery(
    orderRoutes.order,
    { orderId },
    {
      staleTime: 0,
      refetchInterval: ({ state }) => state.data?.status === "pending_payment" && PAYMENT_POLL_MILLISECONDS,
    },
  )
  const returns = query.data?.returns
  useEffect(() => returns && noteReturns(returns), [returns])
  return query
}

/** Cancels or withdraws, and shows the order as it is afterwards. */
export function useOrderChange(route: typeof orderRoutes.cancel | typeof returnRoutes.withdraw) {
  const write = useAnswerWriter(orderRoutes.order)
  return useRouteMutation(route, {
    onSuccess: (order: Order) => write({ orderId: order.id }, order),
    // A refusal means that the order has moved on meanwhile.
    onError: () => void outdate(orderRoutes.order),
    onSettled: () => void outdate(orderRoutes.list),
  })
}

/** Opens an order in place of the screens that lead on from it. */
export const backToOrder = (orderId: string) =>
  leaveSteps(["OrderConfirmation", "Withdrawal", "NewReturn", "Return"], { name: "Order", params: { orderId } })
