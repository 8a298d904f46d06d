import type { Text } from "@zwirn/contract/language"
import pMap from "p-map"
import { lockCart, refillCart } from "#modules/cart/queries"
import { bookPayments } from "#modules/finance/accounts"
import { askProvider, closeCharge, findOpenCharge, listOpenCharges, type OpenCharge } from "#modules/payments/charges"
import type { PaymentMethod } from "#modules/payments/paymentMethod"
import { berlinDay, later } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import { refundThroughProvider, undoOrder } from "./cancelling"
import { allows, moveOrder, recordEvent } from "./history"
import { getOrder, hasCustomer, lockOrder, type StoredOrder } from "./reading"

const PAYMENT_MINUTES = 30

const tookTooLong: Text = {
  de: `Die Zahlung wurde nicht innerhalb von ${PAYMENT_MINUTES} Minuten bestätigt.`,
  en: `The payment was not confirmed within ${PAYMENT_MINUTES} minutes.`,
}

interface Occasion {
  /** The customer is waiting for the answer, so a declined attempt needs neither a mail nor a place in their list. */
  atCheckout?: boolean
}

interface Failure extends Occasion {
  kind: "payment_declined" | "expired"
  reason: Text
}

/** Cancels an order that is still waiting for its payment, and gives the customer their cart back. */
const failOrder = (context: Context, { id, customerId }: StoredOrder, { kind, reason, atCheckout }: Failure) =>
  context.db.transaction(async (tx) => {
    const cart = customerId && (await lockCart(tx, { userId: customerId }, berlinDay(context.clock.now())))
    const order = await lockOrder(tx, id)
    if (kind === "payment_declined") await closeCharge(tx, id)
    if (!allows(order.status, kind)) return

    await undoOrder(context, tx, order, kind)
    await tx.run(
      "UPDATE orders SET payment_failure = $2, idempotency_key = CASE WHEN $3 THEN NULL ELSE idempotency_key END WHERE id = $1",
      [id, reason, atCheckout],
    )
    const items = order.items.map(({ variantId, quantity, unitPrice }) => ({
      variantId,
      quantity,
      toldPrice: unitPrice,
    }))
    if (cart && hasCustomer(order)) await refillCart(tx, cart, items, order.discountCode)
  })

/** Money that comes for a cancelled order goes straight back. */
const bookCharge = (context: Context, { orderId, amount }: OpenCharge, providerReference: string) =>
  context.db.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId)
    if (!(await closeCharge(tx, orderId))) return
    await bookPayments(tx, [{ orderId, kind: "provider", amount, providerReference }], context.clock.now())

    if (allows(order.status, "paid")) await moveOrder(context, tx, order, { kind: "paid", amount })
    else await recordEvent(context, tx, orderId, { kind: "payment_received", amount })
    if (amount > order.account.balance) await context.jobs.enqueue(tx, refundThroughProvider, { orderId })
  })

/** Takes a charge one step on. Any number of processes may do so at once, or stop half-way. */
async function followCharge(context: Context, methods: PaymentMethod[], charge: OpenCharge, occasion?: Occasion) {
  const order = await getOrder(context.db, charge.orderId)
  const isOlderThan = (minutes: number) => later(new Date(order.placedAt), { minutes }) <= context.clock.now()
  const isPending = order.status === "pending_payment"
  const isLate = isOlderThan(PAYMENT_MINUTES)
  if (isPending && isLate) await failOrder(context, order, { kind: "expired", reason: tookTooLong })

  const outcome = await askProvider(context, methods, charge, isPending && !isLate ? "charge" : "inquire")
  if (outcome?.state === "succeeded") await bookCharge(context, charge, outcome.reference)
  if (outcome?.state === "declined") {
    await failOrder(context, order, { ...occasion, kind: "payment_declined", reason: outcome.reason })
  }
  // A charge that the provider doesn't know may still be on its way there, but not for this long.
  if (!outcome && isOlderThan(2 * PAYMENT_MINUTES)) await closeCharge(context.db, order.id)
}

export async function followOpenCharges(context: Context, methods: PaymentMethod[]) {
  const charges = await listOpenCharges(context.db)
  await pMap(charges, (charge) => followCharge(context, methods, charge), { concurrency: 4, stopOnError: false })
}

/** Gives an order as it stands after asking its payment provider, if it is waiting for one. */
export async function withPaymentNews(
  context: Context,
  methods: PaymentMethod[],
  order: StoredOrder,
  occasion?: Occasion,
) {
  if (order.status !== "pending_payment") return order
  const charge = await findOpenCharge(context.db, order.id)
  if (charge) await followCharge(context, methods, charge, occasion)
  return getOrder(context.db, order.id)
}
