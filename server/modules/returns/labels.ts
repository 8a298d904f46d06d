import type { Language } from "@zwirn/contract/language"
import type { OrderReturn } from "@zwirn/contract/returns/return"
import { writeOrderMail } from "#modules/orders/history"
import { lockOrder, returnIn } from "#modules/orders/reading"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { nextParcelNumber } from "./parcelNumbers"
import { noLabel } from "./refusals"

/** For a requested return of a locked order. Tells whether the carrier's range had a number left for it. */
export async function issueLabel(context: Context, tx: Transaction, returnId: string) {
  const parcel = await nextParcelNumber(context, tx)
  if (!parcel) return false
  await tx.run(
    "UPDATE returns SET status = 'label_issued', carrier = $2, parcel_serial = $3, parcel_number = $4 WHERE id = $1",
    [returnId, context.settings.RETURN_CARRIER, parcel.serial, parcel.number],
  )
  return true
}

/** Once the settings name a new range, the returns that have waited for it get their labels by mail, oldest first. */
export async function issueWaitingLabels(context: Context) {
  const waiting = await context.db.all<{ orderId: string; returnId: string }>(
    `SELECT order_id AS "orderId", id AS "returnId" FROM returns WHERE status = 'requested' ORDER BY created_at`,
  )
  for (const { orderId, returnId } of waiting) {
    const isServed = await context.db.transaction(async (tx) => {
      if (returnIn(await lockOrder(tx, orderId), returnId).status !== "requested") return true
      if (!(await issueLabel(context, tx, returnId))) return false
      await context.jobs.enqueue(tx, writeOrderMail, { orderId, returnId, kind: "return_requested", amount: null })
      return true
    })
    if (!isServed) return
  }
}

export async function labelFile({ settings }: Context, { label, ...shown }: OrderReturn, language: Language) {
  if (!label) throw noLabel(shown.status)
  // Loaded on first use, since most processes never draw one and the library takes much memory.
  const { drawLabel } = await import("./drawLabel")
  return drawLabel({ ...shown, label }, settings.RETAILER_NAME, language)
}
