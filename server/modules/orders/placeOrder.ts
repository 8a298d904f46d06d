import type { Cart } from "@zwirn/contract/cart/cart"
import type { orderRoutes } from "@zwirn/contract/orders/routes"
import type { PaymentChoice } from "@zwirn/contract/payments/payment"
import type { CheckedInput } from "@zwirn/contract/route"
import { getUser } from "#modules/accounts/users"
import { findAddress } from "#modules/addresses/addressBook"
import { recordSavings } from "#modules/cards/savings"
import { emptyCart, lockCart } from "#modules/cart/queries"
import { settleCart } from "#modules/cart/settle"
import { lockVariants, reserveStock } from "#modules/catalogue/stock"
import { lockCode, reserveCode } from "#modules/discounts/redeeming"
import { openAccount } from "#modules/finance/accounts"
import { openCharge } from "#modules/payments/charges"
import { paymentDeclined, type PaymentMethod } from "#modules/payments/paymentMethod"
import { berlinDay } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import type { Audience } from "#platform/http/viewer"
import { recordEvent } from "./history"
import { insertOrder, type NewOrder } from "./insertOrder"
import { withPaymentNews } from "./pendingPayment"
import { findOrderIdOfAttempt, getOrder, ownedBy } from "./reading"
import { cartChanged, unknownAddress, unknownPaymentMethod } from "./refusals"

interface Checkout {
  customerId: string
  audience: Audience
  input: CheckedInput<typeof orderRoutes.place>
}

/** A new price that the caller already reckons with is no surprise. A changed quantity always is. */
const isAsExpected = (cart: Cart, expectedTotal: number) =>
  cart.lines.length > 0 &&
  cart.total === expectedTotal &&
  cart.notices.every(({ kind }) => kind === "price_raised" || kind === "price_lowered")

interface ChosenPayment extends Pick<Audience, "language"> {
  method: PaymentMethod
  choice: PaymentChoice
}

async function writeOrder(
  context: Context,
  tx: Transaction,
  draft: NewOrder,
  { method, choice, language }: ChosenPayment,
) {
  const { customer, cart, address: addressee } = draft
  const [customerId, amount] = [customer.id, cart.total]
  const terms = method.kind === "bank" ? await method.accept(context, tx, { customerId, language, amount, choice }) : {}
  const needsCharge = method.kind === "provider" && amount > 0

  const order = await insertOrder(tx, draft, needsCharge ? "pending_payment" : "paid")
  const orderId = order.id
  await reserveStock(tx, cart.lines)
  if (order.discountCode) await reserveCode(tx, order.discountCode, orderId, customerId)
  await openAccount(tx, { order, customer, addressee, method: method.id, ...terms })
  await recordSavings(tx, { orderId, customerId, cart, at: draft.placedAt })

  if (needsCharge) await openCharge(context, tx, { orderId, method: method.id, amount }, choice.token)
  else await recordEvent(context, tx, orderId, { kind: "paid", at: draft.placedAt })
  return orderId
}

async function orderCart(context: Context, tx: Transaction, methods: PaymentMethod[], checkout: Checkout) {
  const { customerId, audience, input } = checkout
  const { idempotencyKey, payment: choice } = input
  const placedAt = context.clock.now()

  // A second sending of the same order waits at this lock, and then finds the first.
  const stored = await lockCart(tx, { userId: customerId }, berlinDay(placedAt))
  const earlier = await findOrderIdOfAttempt(tx, customerId, idempotencyKey)
  if (earlier) return { orderId: earlier }

  const method = methods.find(({ id }) => id === choice.method)
  if (!method) throw unknownPaymentMethod()
  const address = input.addressId ? await findAddress(tx, customerId, input.addressId) : input.address
  if (!address) throw unknownAddress()
  const customer = await getUser(tx, customerId)

  const variantIds = stored.items.map(({ variantId }) => variantId)
  await lockVariants(tx, variantIds)
  if (stored.discountCode) await lockCode(tx, stored.discountCode)
  const cart = await settleCart(context, tx, stored, audience)
  if (!isAsExpected(cart, input.expectedTotal)) return { changedCart: cart }

  await emptyCart(tx, stored)
  const draft = { customer, idempotencyKey, cart, address, placedAt }
  return { orderId: await writeOrder(context, tx, draft, { method, choice, language: audience.language }) }
}

/**
 * Turns the customer's cart into an order. Stock, code, order and mail happen together or not at all. A payment
 * provider is called only afterwards, when no lock is held.
 */
export async function placeOrder(context: Context, methods: PaymentMethod[], checkout: Checkout) {
  const outcome = await context.db.transaction((tx) => orderCart(context, tx, methods, checkout))
  // Thrown after the commit, so that the reduced cart is kept.
  if (outcome.changedCart) throw cartChanged(outcome.changedCart)

  const placed = await getOrder(context.db, outcome.orderId)
  const order = await withPaymentNews(context, methods, placed, { atCheckout: true })
  if (order.paymentFailure) throw paymentDeclined(order.paymentFailure)
  return ownedBy(checkout.customerId, order)
}
