import type { OrderMention } from "@zwirn/contract/banking/banking"
import type { Queryable, Transaction } from "#platform/database/database"
import { lockAccounts } from "./accounts"

/** The way on which a payment came, and so the only one on which it goes back. */
export type Channel = "provider" | "bank"

const CHANNEL = "CASE WHEN p.kind = 'provider' THEN 'provider' WHEN p.sealed_iban IS NOT NULL THEN 'bank' END"

// Splits what the shop owes on the account `a`, less what is on its way, over the payments, newest first.
// Money that came without an IBAN has no channel, and is used last.
const SHARES = `
  SELECT * FROM (
    SELECT p.id AS payment_id, ${CHANNEL} AS channel,
           least(p.amount - p.refunded, owed.amount - coalesce(sum(p.amount - p.refunded) OVER newer, 0)) AS amount
    FROM finance_payments p,
         (SELECT -a.balance - coalesce(sum(r.amount), 0) AS amount
          FROM finance_refunds r JOIN finance_payments p ON p.id = r.payment_id
          WHERE p.order_id = a.order_id AND r.sent_at IS NULL) owed
    WHERE p.order_id = a.order_id AND NOT p.taken_back
    WINDOW newer AS (ORDER BY ${CHANNEL} IS NULL, p.id DESC ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)) share
  WHERE amount > 0`

const DUE_SHARES = `finance_accounts a, LATERAL (${SHARES}) share WHERE a.balance < 0`

export const tallyRefunds = (db: Queryable) =>
  db.one<{ count: number; total: number; withoutAccount: OrderMention[] }>(`
    SELECT count(*) FILTER (WHERE channel = 'bank'),
           coalesce(sum(share.amount) FILTER (WHERE channel = 'bank'), 0)::bigint AS total,
           coalesce(jsonb_agg(DISTINCT jsonb_build_object('id', a.order_id, 'number', a.order_number))
                    FILTER (WHERE channel IS NULL), '[]') AS "withoutAccount"
    FROM ${DUE_SHARES}`)

export const ordersWithBankRefund = (db: Queryable, limit: number) =>
  db.all<{ orderId: string }>(
    `SELECT DISTINCT ON (a.order_number) a.order_id AS "orderId"
     FROM ${DUE_SHARES} AND channel = 'bank' ORDER BY a.order_number LIMIT $1`,
    [limit],
  )

export const ordersWithProviderRefund = (db: Queryable) =>
  db.all<{ orderId: string }>(
    `SELECT order_id AS "orderId" FROM finance_accounts JOIN finance_payments USING (order_id)
     WHERE balance < 0 AND kind = 'provider'`,
  )

interface Destinations {
  provider: { method: string; providerReference: string }
  bank: { payer: string; sealedIban: string }
}

export type Payout<On extends Channel = Channel> = Destinations[On] & {
  id: number
  orderId: string
  orderNumber: string
  amount: number
}

const PLAN = `
  WITH planned AS (
    INSERT INTO finance_refunds (payment_id, amount)
    SELECT share.payment_id, share.amount FROM ${DUE_SHARES} AND a.order_id = ANY ($1) AND channel = $2
    RETURNING payment_id, amount)
  UPDATE finance_payments p SET refunded = p.refunded + planned.amount FROM planned WHERE p.id = planned.payment_id`

// OFFSET keeps the planner from starting with the refunds, of which it expects none to be unsent.
const UNSENT = `
  SELECT r.id, r.amount, a.order_id AS "orderId", a.order_number AS "orderNumber", a.method,
         p.provider_reference AS "providerReference", p.payer, p.sealed_iban AS "sealedIban"
  FROM finance_accounts a
  JOIN finance_payments p USING (order_id),
  LATERAL (SELECT id, amount FROM finance_refunds WHERE payment_id = p.id AND sent_at IS NULL OFFSET 0) r
  WHERE a.order_id = ANY ($1) AND ${CHANNEL} = $2 ORDER BY a.order_number, r.id`

/** Writes down what is to be paid back on this channel, and gives all of it that has not been sent. */
export async function planPayouts<On extends Channel>(tx: Transaction, orderIds: string[], channel: On) {
  await lockAccounts(tx, orderIds)
  await tx.run(PLAN, [orderIds, channel])
  return tx.all<Payout<On>>(UNSENT, [orderIds, channel])
}

const MARK_SENT = `
  WITH sent AS (
    UPDATE finance_refunds r SET sent_at = $2, file_id = $3 WHERE id = ANY ($1) AND sent_at IS NULL
    RETURNING id, (SELECT order_id FROM finance_payments WHERE id = r.payment_id), amount),
  booked AS (
    UPDATE finance_accounts a SET refunded = refunded + went.amount
    FROM (SELECT order_id, sum(amount) AS amount FROM sent GROUP BY order_id) went WHERE a.order_id = went.order_id)
  SELECT order_id AS "orderId", amount FROM sent ORDER BY id`

/** Gives those for which this was news. */
export async function markSent(tx: Transaction, payouts: Payout[], at: Date, fileId?: number) {
  const [ids, orderIds] = [payouts.map(({ id }) => id), payouts.map(({ orderId }) => orderId)]
  await lockAccounts(tx, orderIds)
  return tx.all<Pick<Payout, "orderId" | "amount">>(MARK_SENT, [ids, at, fileId])
}
