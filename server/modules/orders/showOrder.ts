import type { Order } from "@zwirn/contract/orders/order"
import type { PaymentMethod } from "#modules/payments/paymentMethod"
import type { Context } from "#platform/context"
import type { Audience, Viewer } from "#platform/http/viewer"
import { withPaymentNews } from "./pendingPayment"
import { presentOrder } from "./present"
import { getOrder, ownedBy } from "./reading"

/** The viewer's own order, as it stands. */
export async function showOrder(
  context: Context,
  methods: PaymentMethod[],
  { viewer, audience }: { viewer: Viewer; audience: Audience },
  orderId: string,
): Promise<Order> {
  const stored = ownedBy(viewer.id, await getOrder(context.db, orderId))
  const current = ownedBy(viewer.id, await withPaymentNews(context, methods, stored))
  return presentOrder(context, methods, current, audience.language)
}
