import { useQuery } from "@tanstack/react-query"
import { cartRoutes, MAX_CHANGES } from "@zwirn/contract/cart/routes"
import type { Article } from "@zwirn/contract/catalogue/product"
import { api } from "@/lib/api/client"
import { fleeting, outdate, useQueryKey } from "@/lib/api/queries"
import { takingTurns } from "@/lib/takingTurns"
import { acceptServerCart, handCartTo, queueChange, useCartState, type CartEdit } from "@/store/cart"
import { usePreferences } from "@/store/preferences"
import { currentUser } from "@/store/session"

const RETRY_MILLISECONDS = 30_000

async function sendChanges(): Promise<void> {
  const userId = currentUser()?.id ?? null
  if (userId && userId !== useCartState.getState().ownerId) handCartTo(userId)
  const { ownerId, pending } = useCartState.getState()
  // After a rejected session, the account's cart waits on the phone for the next sign-in.
  if (ownerId !== userId) return

  const changes = pending
    .slice(0, MAX_CHANGES)
    .map(({ article, ...change }) => ({ ...change, variantId: article.variantId }))
  const cart = await api(cartRoutes.sync, { deviceId: usePreferences.getState().deviceId, changes })
  if (useCartState.getState().ownerId !== ownerId) return

  acceptServerCart(
    cart,
    changes.map(({ id }) => id),
  )
  if (pending.length > MAX_CHANGES) return sendChanges()
}

/** The cart's calls take turns, so that an older answer never overwrites a newer one. */
const inTurn = takingTurns()

export const syncCart = () => inTurn(sendChanges)

/** Null removes the code. */
export const setDiscountCode = (code: string | null) =>
  inTurn(async () => {
    // The server judges the code by the cart that it has.
    await sendChanges()
    const cart = await api(cartRoutes.setCode, { deviceId: usePreferences.getState().deviceId, code })
    if (useCartState.getState().ownerId === (currentUser()?.id ?? null)) acceptServerCart(cart)
  })

/** As a query, the sync runs again by itself when the connection, the app or another person comes back. */
export function useCartSync() {
  return useQuery({
    ...fleeting,
    queryKey: useQueryKey(cartRoutes.sync),
    queryFn: () => syncCart().then(() => null),
    staleTime: 0,
    refetchInterval: ({ state }) => state.error !== null && RETRY_MILLISECONDS,
  })
}

/** Changes the cart at once, and tells the server when it can. */
function changeCart(edit: CartEdit) {
  queueChange(edit)
  void outdate(cartRoutes.sync)
}

export const putInCart = (article: Article, quantity: number) => changeCart({ article, quantity })

/** For a line that the cart shows. 0 removes it. */
export const setQuantity = (article: Article, quantity: number) => changeCart({ article, quantity, onlyIfHeld: true })
