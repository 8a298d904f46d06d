import type { Membership } from "@zwirn/contract/cards/card"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { allRoutes } from "@zwirn/contract/routes"
import { useEffect } from "react"
import { api } from "@/lib/api/client"
import { fleeting, outdate, useRouteQuery } from "@/lib/api/queries"
import { queryClient } from "@/lib/api/queryClient"
import { leaveSteps } from "@/lib/navigation/root"
import { useCardState } from "@/store/card"
import { useCartState } from "@/store/cart"
import { currentUser, useUser } from "@/store/session"
import { feelSuccess } from "@/ui/feedback/haptics"
import { showToast } from "@/ui/feedback/Toast"

const isKnownAsMember = () => useCardState.getState().known?.card?.status === "active"

/** Prices and offers come from the routes that answer for whoever asks. What is not on screen is dropped. */
function renewPrices() {
  for (const route of allRoutes.filter(({ access }) => access === "guest")) {
    queryClient.removeQueries({ queryKey: [route.path], predicate: (query) => query.getObserversCount() === 0 })
    void outdate(route)
  }
}

function learn(ownerId: string | undefined, membership: Membership) {
  // A late answer must not put a card back on the phone after its holder has signed out.
  if (!ownerId || ownerId !== currentUser()?.id) return
  const wasMember = isKnownAsMember()
  void useCardState.setState({ known: { ...membership, ownerId } })
  if (isKnownAsMember() !== wasMember) renewPrices()
}

/** Asks for the card whenever the connection, the app or another person comes back. The answer goes to the store. */
export function useCardSync() {
  const userId = useUser()?.id
  return useRouteQuery(
    cardRoutes.mine,
    {},
    {
      ...fleeting,
      staleTime: 0,
      enabled: userId !== undefined,
      async queryFn({ signal }) {
        const membership = await api(cardRoutes.mine, {})
        if (!signal.aborted) learn(userId, membership)
        return membership
      },
    },
  )
}

export function useCardUpkeep() {
  const userId = useUser()?.id
  const isPricedAsMember = useCartState((cart) => cart.confirmed?.shippingTerms.waivedByCard)
  useCardSync()

  // A rejected session keeps the cart, but not the card.
  useEffect(() => {
    if (useCardState.getState().known?.ownerId !== userId) void useCardState.setState({ known: null })
  }, [userId])

  // The cart may be the first to show that the card was blocked, or linked on another device.
  useEffect(() => {
    if (isPricedAsMember === !isKnownAsMember()) void outdate(cardRoutes.mine)
  }, [isPricedAsMember])
}

/** Takes in a new card, and leads back to where the wish for it came up. */
export function useWelcome() {
  const userId = useUser()?.id
  return (membership: Membership, message: string) => {
    learn(userId, membership)
    // A read that set out before would take the card away again.
    void outdate(cardRoutes.mine)
    leaveSteps(["CustomerCard", "LinkCard", "ApplyForCard"])
    feelSuccess()
    showToast(message)
  }
}
