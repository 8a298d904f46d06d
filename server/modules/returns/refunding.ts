import { lockAccount } from "#modules/finance/accounts"
import { markSent, planPayouts, type Payout } from "#modules/finance/refunds"
import { standingOf } from "#modules/finance/standing"
import { recordEvent } from "#modules/orders/history"
import { providerFor, type PaymentMethod } from "#modules/payments/paymentMethod"
import type { Context } from "#platform/context"
import { prepared, type Transaction } from "#platform/database/database"

const CLOSE = prepared(
  "UPDATE returns SET status = 'refunded', refunded_at = $2 WHERE order_id = $1 AND status = 'received'",
)

/** A received return counts as refunded once the shop owes nothing: it was paid out, or taken off an open amount. */
export async function closeRefundedReturns({ clock }: Context, tx: Transaction, orderId: string) {
  if (standingOf(await lockAccount(tx, orderId)).refundDue === 0) await tx.run(CLOSE, [orderId, clock.now()])
}

/** Books money that has gone back to the customer, once. */
export async function bookPayout(context: Context, tx: Transaction, payout: Payout, fileId?: number) {
  if (!(await markSent(tx, payout, context.clock.now(), fileId))) return
  await recordEvent(context, tx, payout.orderId, { kind: "refunded", amount: payout.amount })
  await closeRefundedReturns(context, tx, payout.orderId)
}

/** A payout has its key before the provider hears of it, so a second try after a crash pays nothing twice. */
export async function payOutThroughProvider(context: Context, methods: PaymentMethod[], orderId: string) {
  const { db } = context
  for (const payout of await db.transaction((tx) => planPayouts(tx, [orderId], "provider"))) {
    const { id, amount, method, providerReference: reference } = payout
    await providerFor(methods, method).refund({ key: `${orderId}/${id}`, reference, amount })
    await db.transaction((tx) => bookPayout(context, tx, payout))
  }
}
