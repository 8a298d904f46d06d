import type { Language } from "@zwirn/contract/language"
import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { recordAudit } from "#modules/audit/auditTrail"
import type { PaymentMethod } from "#modules/payments/paymentMethod"
import type { Context } from "#platform/context"
import { handle } from "#platform/http/endpoint"
import { cancelOrder } from "./cancelling"
import { documentOf } from "./documents"
import { eansOf, findCustomer, lookUpOrders } from "./lists"
import { presentOrder } from "./present"
import { getOrder, lockOrder } from "./reading"

export function staffEndpoints(methods: PaymentMethod[]) {
  async function show(context: Context, orderId: string, language: Language) {
    const order = await getOrder(context.db, orderId)
    const customer = await findCustomer(context.db, order.customerId)
    const { items, ...shown } = presentOrder(context, methods, order, language)
    const eans = await eansOf(context.db, items)
    return { ...shown, customer, items: items.map((item) => ({ ...item, ean: eans.get(item.variantId) ?? "" })) }
  }

  return [
    handle(staffOrderRoutes.lookup, ({ db }, { input }) => lookUpOrders(db, input)),
    handle(staffOrderRoutes.order, (context, { input, audience }) => show(context, input.orderId, audience.language)),
    handle(staffOrderRoutes.cancel, async (context, { viewer, input: { orderId }, audience }) => {
      await context.db.transaction(async (tx) => {
        if (!(await cancelOrder(context, tx, await lockOrder(tx, orderId)))) return
        const subject = { kind: "order", id: orderId }
        await recordAudit(tx, { actorId: viewer.id, subject, action: "cancelled", at: context.clock.now() })
      })
      return show(context, orderId, audience.language)
    }),
    handle(staffOrderRoutes.document, async ({ db }, { input }) =>
      documentOf(db, await getOrder(db, input.orderId), input.number),
    ),
  ]
}
