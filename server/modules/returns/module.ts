import { returnRoutes } from "@zwirn/contract/returns/routes"
import { refundThroughProvider } from "#modules/orders/cancelling"
import { showOrder } from "#modules/orders/showOrder"
import type { PaymentMethod } from "#modules/payments/paymentMethod"
import { handle } from "#platform/http/endpoint"
import { work, workOnSchedule } from "#platform/jobs/worker"
import type { ServerModule } from "#platform/module"
import { issueWaitingLabels, labelFile } from "./labels"
import { getOwnReturn } from "./ownReturn"
import { payOutThroughProvider, requeueProviderRefunds } from "./refunding"
import { requestReturn, withdraw } from "./requesting"

export const returnsModule = (methods: PaymentMethod[]): ServerModule => ({
  endpoints: [
    handle(returnRoutes.request, async (context, { viewer, input }) =>
      getOwnReturn(context, viewer.id, await requestReturn(context, viewer.id, input)),
    ),
    handle(returnRoutes.label, async (context, { viewer, input, audience }) =>
      labelFile(context, await getOwnReturn(context, viewer.id, input.returnId), audience.language),
    ),
    handle(returnRoutes.withdraw, async (context, call) => {
      await withdraw(context, call.viewer.id, call.input.orderId)
      return showOrder(context, methods, call, call.input.orderId)
    }),
  ],
  workers: [
    work(refundThroughProvider, (context, { orderId }) => payOutThroughProvider(context, methods, orderId)),
    workOnSchedule("requeue-provider-refunds", "45 3 * * *", requeueProviderRefunds),
    workOnSchedule("issue-waiting-labels", "*/5 * * * *", issueWaitingLabels),
  ],
})
