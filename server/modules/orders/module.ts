import { orderRoutes } from "@zwirn/contract/orders/routes"
import { paymentOptions, type PaymentMethod } from "#modules/payments/paymentMethod"
import { handle } from "#platform/http/endpoint"
import { workOnSchedule } from "#platform/jobs/worker"
import type { ServerModule } from "#platform/module"
import { cancelOrder } from "./cancelling"
import { documentOf } from "./documents"
import { listOrders } from "./lists"
import { followOpenCharges } from "./pendingPayment"
import { placeOrder } from "./placeOrder"
import { presentOrder } from "./present"
import { findOrderIdOfAttempt, getOrder, lockOrder, ownedBy } from "./reading"
import { showOrder } from "./showOrder"
import { staffEndpoints } from "./staffEndpoints"

export const ordersModule = (methods: PaymentMethod[]): ServerModule => ({
  endpoints: [
    handle(orderRoutes.checkoutTerms, async (context, { viewer, audience: { language } }) => ({
      paymentOptions: await paymentOptions(context, methods, { customerId: viewer.id, language }),
      deliveryDays: context.settings.DELIVERY_DAYS,
    })),
    handle(orderRoutes.place, async (context, { viewer, audience, input }) => {
      const order = await placeOrder(context, methods, { customerId: viewer.id, audience, input })
      return presentOrder(context, methods, order, audience.language)
    }),
    handle(orderRoutes.list, ({ db }, { viewer, input }) => listOrders(db, viewer.id, input.cursor)),
    handle(orderRoutes.order, (context, call) => showOrder(context, methods, call, call.input.orderId)),
    handle(orderRoutes.cancel, async (context, call) => {
      const { orderId } = call.input
      await context.db.transaction(async (tx) =>
        cancelOrder(context, tx, ownedBy(call.viewer.id, await lockOrder(tx, orderId))),
      )
      return showOrder(context, methods, call, orderId)
    }),
    handle(orderRoutes.document, async ({ db }, { viewer, input }) =>
      documentOf(db, ownedBy(viewer.id, await getOrder(db, input.orderId)), input.number),
    ),
    handle(orderRoutes.orderOfAttempt, async (context, call) => {
      const orderId = await findOrderIdOfAttempt(context.db, call.viewer.id, call.input.idempotencyKey)
      return { order: orderId ? await showOrder(context, methods, call, orderId) : null }
    }),
    ...staffEndpoints(methods),
  ],
  workers: [workOnSchedule("follow-open-charges", "* * * * *", (context) => followOpenCharges(context, methods))],
})
