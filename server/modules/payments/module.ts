import { paymentRoutes } from "@zwirn/contract/payments/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { listMandates, removeMandate } from "./mandates"

export const paymentsModule: ServerModule = {
  endpoints: [
    handle(paymentRoutes.removeMandate, async (context, { viewer, input }) => {
      await removeMandate(context.db, viewer.id, input.mandateId)
      return { mandates: await listMandates(context, viewer.id) }
    }),
  ],
}
