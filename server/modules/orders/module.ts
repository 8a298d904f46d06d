import { orderRoutes } from "@zwirn/contract/orders/routes"
import { asOption, type PaymentMethod } from "#modules/payments/paymentMethod"
import { handle } from "#platform/http/endpoint"
import { notFound } from "#platform/http/refusal"
import type { ServerModule } from "#platform/module"
import { placeOrder } from "./placeOrder"
import { presentOrder } from "./present"
import { findOrder, findOrderOfAttempt } from "./queries"

export const ordersModule = (methods: PaymentMethod[]): ServerModule => ({
  endpoints: [
    handle(orderRoutes.checkoutTerms, ({ settings }, { audience }) => ({
      paymentOptions: methods.map((method) => asOption(method, audience.language)),
      deliveryDays: settings.DELIVERY_DAYS,
    })),
    handle(orderRoutes.place, (context, call) => placeOrder(context, methods, call)),
    handle(orderRoutes.order, async (context, { viewer, input, audience }) => {
      const order = await findOrder(context.db, viewer.id, input.orderId)
      if (!order) throw notFound()
      return presentOrder(context, methods, order, audience.language)
    }),
    handle(orderRoutes.orderOfAttempt, async (context, { viewer, input, audience }) => {
      const order = await findOrderOfAttempt(context.db, viewer.id, input.idempotencyKey)
      return { order: order ? presentOrder(context, methods, order, audience.language) : null }
    }),
  ],
})
