import type { CartChange, cartRoutes } from "@zwirn/contract/cart/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import { berlinDay } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import type { Audience } from "#platform/http/viewer"
import { claimChanges, lockCart, storeCode, takeGuestCart } from "./queries"
import { settleCart, type Wish } from "./settle"

type Combine = (held: number, named: number) => number
const replace: Combine = (_held, named) => named

/** Gives `wishes` itself if there is nothing to apply. */
function apply(wishes: Wish[], changes: Omit<CartChange, "id">[], combine: Combine) {
  if (changes.length === 0) return wishes
  const byVariant = new Map(wishes.map((wish) => [wish.variantId, wish]))
  for (const { variantId, quantity, onlyIfHeld } of changes) {
    const held = byVariant.get(variantId)
    if (onlyIfHeld && !held?.quantity) continue
    byVariant.set(variantId, { ...held, variantId, quantity: combine(held?.quantity ?? 0, quantity) })
  }
  return [...byVariant.values()].filter(({ quantity }) => quantity > 0)
}

/** Applies the changes that are new. With a session, the device's guest cart joins the account's on the way. */
export function syncCart(
  context: Context,
  userId: string | undefined,
  audience: Audience,
  input: CheckedInput<typeof cartRoutes.sync>,
) {
  const { deviceId } = input
  const today = berlinDay(context.clock.now())

  return context.db.transaction(async (tx) => {
    // Before any cart is locked, since the same changes can come from the guest and, after sign-in, for the account.
    const changeIds = input.changes.map(({ id }) => id)
    const unapplied = await claimChanges(tx, changeIds, today)
    const changes = input.changes.filter(({ id }) => unapplied.delete(id))
    const cart = await lockCart(tx, userId ? { userId } : { deviceId }, today)
    if (!userId) return settleCart(context, tx, cart, audience, apply(cart.items, changes, replace))

    const guestCart = await takeGuestCart(tx, deviceId)
    const discountCode = guestCart?.discountCode ?? cart.discountCode
    if (discountCode !== cart.discountCode) await storeCode(tx, cart.id, discountCode)

    const madeAsGuest = changes.filter(({ asGuest }) => asGuest)
    const madeSignedIn = changes.filter(({ asGuest }) => !asGuest)
    const onDevice = apply(guestCart?.items ?? [], madeAsGuest, replace)
    const merged = apply(cart.items, onDevice, Math.max)
    return settleCart(context, tx, { ...cart, discountCode }, audience, apply(merged, madeSignedIn, replace))
  })
}
