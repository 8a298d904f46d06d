import { codeRefused } from "#modules/discounts/redeeming"
import { berlinDay } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import type { Audience } from "#platform/http/viewer"
import { lockCart, storeCode, type CartOwner } from "./queries"
import { settleCart } from "./settle"

/** A refused code leaves the cart with the one it had. */
export const setCode = (context: Context, owner: CartOwner, audience: Audience, code: string | null) =>
  context.db.transaction(async (tx) => {
    const stored = await lockCart(tx, owner, berlinDay(context.clock.now()))
    const cart = await settleCart(context, tx, { ...stored, discountCode: code }, audience)
    const judged = cart.discountCode
    if (code && !judged) throw codeRefused("unknown")
    if (judged?.problem) throw codeRefused(judged.problem.kind, judged.minSubtotal)
    await storeCode(tx, stored.id, code)
    return cart
  })
