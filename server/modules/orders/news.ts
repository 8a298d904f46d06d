import { randomUUID } from "node:crypto"
import { orderEvent } from "@zwirn/contract/orders/order"
import { z } from "zod"
import type { Transaction } from "#platform/database/database"
import { defineJob, type JobQueue } from "#platform/jobs/queue"

/** The events that can happen while the customer isn't looking. A reversal comes from their own bank. */
const orderNews = orderEvent.extend({
  id: z.string(),
  orderId: z.string(),
  kind: orderEvent.shape.kind.exclude(["placed", "paid", "withdrawn", "return_requested", "transfer_reversed"]),
})
export type OrderNews = z.infer<typeof orderNews>

export const writeOrderAlert = defineJob("write-order-alert", orderNews)

export function queueAlertsOfNews(jobs: JobQueue, tx: Transaction, events: { orderId: string; at: string }[]) {
  const news = events.flatMap((event) => orderNews.safeParse({ ...event, id: randomUUID() }).data ?? [])
  return jobs.enqueue(tx, writeOrderAlert, news)
}
