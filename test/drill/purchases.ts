import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { returnRoutes } from "@zwirn/contract/returns/routes"
import { warehouseRoutes } from "@zwirn/contract/warehouse/routes"
import { randomUUID } from "node:crypto"
import { pretendParcel } from "../../dev/server/pretendWarehouse"
import { statementOf } from "../api/banking/bank"
import { change, orderFor, sync } from "../support/carts"
import { returnOf, signed } from "../support/orders"

const FATES = ["waiting", "cancelled", "shipped", "shipped", "returned", "returned"]

/** The scarce goods sell out on the way, so every cart also holds something plentiful. */
export const planPurchase = (random, { plentiful, scarce }) => ({
  wanted: [plentiful, scarce]
    .slice(0, random.integer(1, 2))
    .map((goods) => change(random.pick(goods), random.integer(1, 2))),
  fate: random.pick(FATES),
  paysInvoice: random.chance(0.5),
})

async function checkOut(fleet, customer, wanted) {
  const idempotencyKey = randomUUID()
  let answer = { cart: await sync(fleet, customer, ...wanted) }
  while (answer.cart?.lines.length > 0) {
    answer = await fleet.call(orderRoutes.place, orderFor(answer.cart, { idempotencyKey }), customer, "cart_changed")
  }
  if (answer.cart) throw new Error("A cart was emptied without an order")
  return answer
}

function report(fleet, type, data) {
  const event = { type, timestamp: new Date().toISOString(), data }
  return fleet.call(warehouseRoutes.event, event, signed(event))
}

/** Takes one order through its life. Gives what the customer, the warehouse and the bank were told has happened. */
export async function makePurchase(fleet, { customer, agent }, { wanted, fate, paysInvoice }) {
  const order = await checkOut(fleet, customer, wanted)
  const orderNumber = order.number
  const isShipped = fate === "shipped" || fate === "returned"
  const isPaid = isShipped && paysInvoice

  if (fate === "cancelled") await fleet.call(orderRoutes.cancel, { orderId: order.id }, customer)
  if (isShipped) await report(fleet, "order.shipped", { orderNumber, ...pretendParcel() })
  if (isPaid) {
    const file = Buffer.from(statementOf([{ amount: order.total, text: orderNumber }]))
    await fleet.call(bankingRoutes.importStatement, { file }, agent)
  }
  if (fate === "returned") {
    await report(fleet, "order.delivered", { orderNumber })
    const { code } = await fleet.call(returnRoutes.request, { ...returnOf(order), returnId: randomUUID() }, customer)
    await report(fleet, "return.received", { returnCode: code })
    if (isPaid) await fleet.call(bankingRoutes.createFile, { kind: "refunds" }, agent)
  }
  return { order, email: customer.email, fate, isShipped, isPaid }
}
