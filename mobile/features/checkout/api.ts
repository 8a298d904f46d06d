import { useIsMutating, useMutation } from "@tanstack/react-query"
import { cartRoutes } from "@zwirn/contract/cart/routes"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import type { Order } from "@zwirn/contract/orders/order"
import { cartChangedRefusal, orderRoutes } from "@zwirn/contract/orders/routes"
import type { RouteInput } from "@zwirn/contract/route"
import { useEffect, useEffectEvent } from "react"
import { api } from "@/lib/api/client"
import { isFinalRefusal } from "@/lib/api/errors"
import { fleeting, outdate, useAnswerWriter, useRouteQuery } from "@/lib/api/queries"
import { leaveSteps } from "@/lib/navigation/root"
import { acceptServerCart, emptyOrderedCart } from "@/store/cart"
import { closeOrderAttempt, openOrderAttempt, useOrderAttempt } from "@/store/orderAttempt"
import { useUser } from "@/store/session"
import { feelSuccess } from "@/ui/feedback/haptics"

const SENDING = [orderRoutes.place.path]
const CHANGED_BY_AN_ORDER = [cartRoutes.sync, catalogueRoutes.product, orderRoutes.list, orderRoutes.checkoutTerms]

export const useCheckoutTerms = () => useRouteQuery(orderRoutes.checkoutTerms, {})

function useShowPlacedOrder() {
  const writeOrder = useAnswerWriter(orderRoutes.order)
  return async (order: Order) => {
    await writeOrder({ orderId: order.id }, order)
    leaveSteps(["Cart", "Checkout"], { name: "OrderConfirmation", params: { orderId: order.id } })
    closeOrderAttempt()
    emptyOrderedCart()
    feelSuccess()
    for (const route of CHANGED_BY_AN_ORDER) void outdate(route)
  }
}

/** Every try sends the same key until the outcome is known, so that they all end in one order. */
export function usePlaceOrder() {
  return useMutation({
    mutationKey: SENDING,
    mutationFn: async (order: Omit<RouteInput<typeof orderRoutes.place>, "idempotencyKey">) =>
      api(orderRoutes.place, { ...order, idempotencyKey: await openOrderAttempt() }),
    onSuccess: useShowPlacedOrder(),
    onError(error) {
      // A 401 comes before the server looks for the key, so it tells nothing about an earlier try.
      if (!isFinalRefusal(error) || error.status === 401) return
      closeOrderAttempt()
      const changed = cartChangedRefusal.safeParse(error.body).data
      if (changed) acceptServerCart(changed.cart)
    },
  })
}

/** After a lost answer or a restart, finds out whether the order exists, and shows it if so. */
export function useLostOrderRecovery() {
  const { idempotencyKey } = useOrderAttempt()
  const isSending = useIsMutating({ mutationKey: SENDING }) > 0
  const enabled = useUser() !== null && idempotencyKey !== null && !isSending
  const attempt = useRouteQuery(
    orderRoutes.orderOfAttempt,
    { idempotencyKey: idempotencyKey ?? "" },
    { ...fleeting, enabled, staleTime: 0 },
  )

  const found = attempt.data?.order
  const show = useEffectEvent(useShowPlacedOrder())
  useEffect(() => {
    if (found) void show(found)
  }, [found])
}
