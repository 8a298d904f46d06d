import { lockAccounts } from "#modules/finance/accounts"
import { markSent, ordersWithProviderRefund, planPayouts, type Payout } from "#modules/finance/refunds"
import { standingOf } from "#modules/finance/standing"
import { refundThroughProvider } from "#modules/orders/cancelling"
import { recordEvents } from "#modules/orders/history"
import { providerFor, type PaymentMethod } from "#modules/payments/paymentMethod"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"

const CLOSE =
  "UPDATE returns SET status = 'refunded', refunded_at = $2 WHERE order_id = ANY ($1) AND status = 'received'"

/** A received return counts as refunded once the shop owes nothing: it was paid out, or taken off an open amount. */
export async function closeRefundedReturns({ clock }: Context, tx: Transaction, orderIds: string[]) {
  const paidOff = (await lockAccounts(tx, orderIds)).filter((account) => standingOf(account).refundDue === 0)
  if (paidOff.length > 0) await tx.run(CLOSE, [paidOff.map(({ orderId }) => orderId), clock.now()])
}

/** Books money that has gone back to customers, once. */
export async function bookPayouts(context: Context, tx: Transaction, payouts: Payout[], fileId?: number) {
  const sent = await markSent(tx, payouts, context.clock.now(), fileId)
  const events = sent.map((payout) => ({ ...payout, kind: "refunded" as const }))
  const orderIds = sent.map(({ orderId }) => orderId)
  await recordEvents(context, tx, events)
  await closeRefundedReturns(context, tx, orderIds)
}

/** A payout has its key before the provider hears of it, so a second try after a crash pays nothing twice. */
export async function payOutThroughProvider(context: Context, methods: PaymentMethod[], orderId: string) {
  const { db } = context
  for (const payout of await db.transaction((tx) => planPayouts(tx, [orderId], "provider"))) {
    const { id, amount, method, providerReference: reference } = payout
    await providerFor(methods, method).refund({ key: `${orderId}/${id}`, reference, amount })
    await db.transaction((tx) => bookPayouts(context, tx, [payout]))
  }
}

/** A job is given up after some days, but the money is owed until it is paid. */
export const requeueProviderRefunds = ({ db, jobs }: Context) =>
  db.transaction(async (tx) => jobs.enqueue(tx, refundThroughProvider, await ordersWithProviderRefund(tx)))
