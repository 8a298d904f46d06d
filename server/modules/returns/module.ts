import { returnRoutes } from "@zwirn/contract/returns/routes"
import { refundThroughProvider } from "#modules/orders/cancelling"
import { showOrder } from "#modules/orders/showOrder"
import type { PaymentMethod } from "#modules/payments/paymentMethod"
import { handle } from "#platform/http/endpoint"
import { work } from "#platform/jobs/worker"
import type { ServerModule } from "#platform/module"
import { payOutThroughProvider } from "./refunding"
import { requestReturn, withdraw } from "./requesting"

export const returnsModule = (methods: PaymentMethod[]): ServerModule => ({
  endpoints: [
    handle(returnRoutes.request, (context, { viewer, input }) => requestReturn(context, viewer.id, input)),
    handle(returnRoutes.withdraw, async (context, call) => {
      await withdraw(context, call.viewer.id, call.input.orderId)
      return showOrder(context, methods, call, call.input.orderId)
    }),
  ],
  workers: [work(refundThroughProvider, (context, { orderId }) => payOutThroughProvider(context, methods, orderId))],
})
