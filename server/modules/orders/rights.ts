import { RETURN_DAYS } from "@zwirn/contract/orders/order"
import { berlinDay, later } from "#platform/berlinTime"
import { allows } from "./history"
import { timeOf, type StoredOrder } from "./reading"

const DAY = 86_400_000

/** Counted in Berlin days, of which the day of the delivery is not one. */
function returnWindow(deliveredAt: Date, now: Date) {
  const lastDay = berlinDay(later(deliveredAt, { days: RETURN_DAYS }))
  const daysLeft = (Date.parse(lastDay) - Date.parse(berlinDay(now))) / DAY
  return { lastDay, daysLeft: daysLeft >= 0 ? daysLeft : null }
}

/** What the customer may do with the order now. */
export function rightsOn(order: StoredOrder, now: Date) {
  const { status, items } = order
  const deliveredAt = timeOf(order, "delivered")
  const window = deliveredAt ? returnWindow(new Date(deliveredAt), now) : null
  const isOver = window?.daysLeft === null
  return {
    returnWindow: window,
    canCancel: allows(status, "cancelled"),
    canReturn: window !== null && !isOver && items.some(({ returnable }) => returnable.length > 0),
    canWithdraw:
      status !== "cancelled" &&
      !isOver &&
      !timeOf(order, "withdrawn") &&
      items.some(({ quantity, returnedQty }) => returnedQty < quantity),
  }
}
