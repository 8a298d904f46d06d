import { cart, cartNotice, totalsOf, type Cart, type CartLine, type CartNotice } from "@zwirn/contract/cart/cart"
import { cartChange } from "@zwirn/contract/cart/routes"
import { article } from "@zwirn/contract/catalogue/product"
import { randomUUID } from "expo-crypto"
import { useMemo } from "react"
import { z } from "zod"
import { surprisesIn } from "./cartSurprises"
import { defineStoredState } from "./storedState"

const pendingChange = cartChange.omit({ variantId: true }).extend({ article })
type PendingChange = z.infer<typeof pendingChange>

const cartState = z.object({
  /** The account whose cart this is. It stays when the session is rejected, and so does the cart. */
  ownerId: z.string().nullable(),
  /** The server's last word. If its shape is out of date, the next sync brings it again. */
  confirmed: cart.nullable().catch(null),
  /** What the server has not confirmed yet, oldest first. */
  pending: z.array(pendingChange),
  /** Kept until the customer has dismissed them. One of a kind that this app doesn't know must not cost the changes. */
  notices: z.array(cartNotice).catch([]),
})
type CartState = z.infer<typeof cartState>

export const useCartState = defineStoredState({
  name: "cart",
  schema: cartState,
  initial: { ownerId: null, confirmed: null, pending: [], notices: [] },
  personal: true,
})

/** The cart as the customer has made it, whether or not the server knows yet. */
export function linesOf({ confirmed, pending }: Pick<CartState, "confirmed" | "pending">): CartLine[] {
  const lines = new Map(confirmed?.lines.map((line) => [line.variantId, line]))
  for (const change of pending) {
    const { variantId } = change.article
    if (change.quantity === 0) lines.delete(variantId)
    else lines.set(variantId, { ...(lines.get(variantId) ?? change.article), quantity: change.quantity })
  }
  return [...lines.values()]
}

export function useCart() {
  const { confirmed, pending, notices } = useCartState()
  return useMemo(() => {
    const lines = linesOf({ confirmed, pending })
    const isConfirmed = confirmed !== null && pending.length === 0
    // Until the server has been reached once, the shipping fee is unknown.
    const { shippingTerms, discountCode } = confirmed ?? {}
    const totals = isConfirmed
      ? confirmed
      : totalsOf(lines, shippingTerms ?? { standardFee: 0, waivedByCard: false }, discountCode)
    return { lines, totals, shippingTerms, notices, isConfirmed }
  }, [confirmed, pending, notices])
}

export const useIsCartEmpty = () => useCartState((state) => linesOf(state).length === 0)

export const usePieceCount = () => useCartState((state) => linesOf(state).reduce((sum, line) => sum + line.quantity, 0))

export const hasUnsentChanges = () => useCartState.getState().pending.length > 0

export type CartEdit = Omit<PendingChange, "id" | "asGuest">

const changeOf = (edit: CartEdit, asGuest: boolean): PendingChange => ({ ...edit, id: randomUUID(), asGuest })

export const queueChange = (edit: CartEdit) =>
  void useCartState.setState(({ pending, ownerId }) => ({
    pending: [...pending, changeOf(edit, ownerId === null)],
  }))

/** Gives the cart to whoever signed in. What another account left on this phone joins theirs as a guest's cart would. */
export const handCartTo = (ownerId: string) =>
  void useCartState.setState((state) =>
    state.ownerId === null || state.ownerId === ownerId
      ? { ownerId }
      : {
          ownerId,
          confirmed: null,
          pending: linesOf(state).map((line) => changeOf({ article: line, quantity: line.quantity }, true)),
        },
  )

export const acceptServerCart = (confirmed: Cart, appliedIds: string[] = []) =>
  void useCartState.setState((state) => {
    const isApplied = ({ id }: PendingChange) => appliedIds.includes(id)
    const pending = state.pending.filter((change) => !isApplied(change))
    const seen = linesOf({ ...state, pending: state.pending.filter(isApplied) })
    const news = [...confirmed.notices, ...surprisesIn(confirmed, seen)]

    const stillHolds = (old: CartNotice) =>
      !news.some(({ variantId, kind }) => variantId === old.variantId && kind === old.kind) &&
      confirmed.lines.some(({ variantId }) => variantId === old.variantId) === old.quantity > 0
    return { confirmed, pending, notices: [...state.notices.filter(stillHolds), ...news] }
  })

export const dismissNotices = () => void useCartState.setState({ notices: [] })

export const emptyOrderedCart = () => void useCartState.setState({ confirmed: null, notices: [] })
