import { randomUUID } from "node:crypto"
import type { Cart } from "@zwirn/contract/cart/cart"
import type { orderRoutes } from "@zwirn/contract/orders/routes"
import { getUser } from "#modules/accounts/users"
import { findAddress } from "#modules/addresses/addressBook"
import { lockCart, replaceItems } from "#modules/cart/queries"
import { settleCart } from "#modules/cart/settle"
import { lockVariants, reserveStock } from "#modules/catalogue/stock"
import type { PaymentMethod } from "#modules/payments/paymentMethod"
import { berlinDay } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import type { Call } from "#platform/http/endpoint"
import { queueMail } from "#platform/mail/outbox"
import { confirmationLetter } from "./confirmationLetter"
import { presentOrder } from "./present"
import { findOrderOfAttempt, insertOrder } from "./queries"
import { cartChanged, unknownAddress, unknownPaymentMethod } from "./refusals"

/** A new price that the caller already reckons with is no surprise. A changed quantity always is. */
const isAsExpected = (cart: Cart, expectedTotal: number) =>
  cart.lines.length > 0 && cart.total === expectedTotal && cart.notices.every(({ kind }) => kind === "price_changed")

/** Turns the customer's cart into an order: stock, charge, order and mail happen together or not at all. */
export async function placeOrder(
  context: Context,
  methods: PaymentMethod[],
  { input, viewer, audience }: Call<typeof orderRoutes.place>,
) {
  const { idempotencyKey } = input
  const customerId = viewer.id
  const placedAt = context.clock.now()

  const outcome = await context.db.transaction(async (tx) => {
    // A second sending of the same order waits at this lock, and then finds the first.
    const stored = await lockCart(tx, { userId: customerId }, berlinDay(placedAt))
    const earlier = await findOrderOfAttempt(tx, customerId, idempotencyKey)
    if (earlier) return { order: earlier }

    const method = methods.find(({ id }) => id === input.payment.method)
    if (!method) throw unknownPaymentMethod()
    const address = input.addressId ? await findAddress(tx, customerId, input.addressId) : input.address
    if (!address) throw unknownAddress()
    const customer = await getUser(tx, customerId)

    const variantIds = stored.items.map(({ variantId }) => variantId)
    await lockVariants(tx, variantIds)
    const cart = await settleCart(context, tx, stored, audience)
    if (!isAsExpected(cart, input.expectedTotal)) return { changedCart: cart }

    await reserveStock(tx, cart.lines)
    const id = randomUUID()
    const charged = await method.charge(context, tx, { orderId: id, customerId, amount: cart.total })
    const payment = { paymentMethod: method.id, paymentReference: charged.reference }
    const order = await insertOrder(tx, { id, customerId, idempotencyKey, cart, address, placedAt, ...payment })
    await replaceItems(tx, stored.id, [])

    const letter = confirmationLetter(presentOrder(context, methods, order, customer.language), customer)
    await queueMail(context, tx, customer, letter)
    return { order }
  })

  // Thrown after the commit, so that the reduced cart is kept.
  if (outcome.changedCart) throw cartChanged(outcome.changedCart)
  return presentOrder(context, methods, outcome.order, audience.language)
}
