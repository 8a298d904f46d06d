import { cartRoutes } from "@zwirn/contract/cart/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { toHttpRequest } from "@zwirn/contract/request"
import { returnRoutes } from "@zwirn/contract/returns/routes"
import { warehouseRoutes } from "@zwirn/contract/warehouse/routes"
import { writeCode } from "@zwirn/server/modules/discounts/editing"
import { followOpenCharges } from "@zwirn/server/modules/orders/pendingPayment"
import { randomUUID } from "node:crypto"
import { Webhook } from "standardwebhooks"
import { devEnvironment } from "../../dev/server/devSettings"
import { change, orderFor, sync } from "./carts"
import { addVariant } from "./goods"

export const IBAN = "DE89370400440532013000"

/** To pass as a call's `as`. */
export const warehouse = { token: devEnvironment.WAREHOUSE_TOKEN }

export const byCard = (token = "succeed") => ({ method: "test_card", token })
export const byDebit = (holder = "Mara Vogel", iban = IBAN) => ({
  method: "sepa_debit",
  mandate: { holder, iban, accepted: true },
})

/** The input that saves a new code, by default for 10 % and without limits. */
export const newCode = (terms = {}) => ({
  recordId: randomUUID(),
  version: 0,
  code: randomUUID().toUpperCase(),
  kind: "percent",
  value: 10,
  minSubtotal: 0,
  startsAt: "2020-01-01T00:00:00.000Z",
  endsAt: null,
  maxUses: null,
  maxUsesPerCustomer: null,
  membersOnly: false,
  active: true,
  ...terms,
})

/** Gives the code's text. */
export async function addCode({ context: { db } }, terms = {}) {
  const draft = newCode(terms)
  await writeCode(db, draft.recordId, draft)
  return draft.code
}

export const enterCode = (shop, person, code) =>
  shop.send(cartRoutes.setCode, { deviceId: person.deviceId, code }, person)

/** Each of `items` is a variant or what `addVariant` takes, with a `quantity` unless that is 1. */
export async function fillCart(shop, person, { items = [{}], code = undefined } = {}) {
  const changes = []
  for (const { quantity = 1, ...variant } of items)
    changes.push(change(variant.id ? variant : await addVariant(shop, variant), quantity))
  const cart = await sync(shop, person, ...changes)
  return code ? shop.call(cartRoutes.setCode, { deviceId: person.deviceId, code }, person) : cart
}

/** Takes `items` and `code` as `fillCart` does, and `payment` or `address`. By default: 50.00 on invoice. */
export async function placeOrder(shop, customer, { items = undefined, code = undefined, ...more } = {}) {
  return shop.call(orderRoutes.place, orderFor(await fillCart(shop, customer, { items, code }), more), customer)
}

export const readOrder = (shop, customer, order) => shop.call(orderRoutes.order, { orderId: order.id }, customer)

/** What the worker does every minute: asks the test card about late payments, and lets unpaid orders expire. */
export const followPayments = (shop) => followOpenCharges(shop.context, [shop.card])

export function signed(event, { secret = devEnvironment.WAREHOUSE_WEBHOOK_SECRET, sentAt = new Date() } = {}) {
  const id = randomUUID()
  const signature = new Webhook(secret).sign(id, sentAt, toHttpRequest(warehouseRoutes.event, event).body)
  const timestamp = String(Math.floor(sentAt.getTime() / 1000))
  return { headers: { "webhook-id": id, "webhook-timestamp": timestamp, "webhook-signature": signature } }
}

/** Sends a signed event about an order or a return, and gives the whole answer. */
export function tellWarehouse(shop, type, subject, { timestamp = shop.clock.now().toISOString(), ...data } = {}) {
  const reference = type.startsWith("order") ? { orderNumber: subject.number } : { returnCode: subject.code }
  const event = { type, timestamp, data: { ...reference, ...data } }
  return shop.send(warehouseRoutes.event, event, signed(event))
}

/** Takes what `placeOrder` does. */
export async function deliveredOrder(shop, customer, { daysAgo = 0, ...purchase } = {}) {
  const now = shop.clock.now()
  const began = Date.now()
  if (daysAgo) shop.clock.advance({ days: -daysAgo })
  const order = await placeOrder(shop, customer, purchase)
  await tellWarehouse(shop, "order.shipped", order, { carrier: "DHL", trackingNumber: "00340434161094042557" })
  await tellWarehouse(shop, "order.delivered", order)
  if (daysAgo) shop.clock.set(now.getTime() + Date.now() - began)
  return readOrder(shop, customer, order)
}

/** The input that returns pieces of an order. `quantities` has one for each of its items, from the first. */
export const returnOf = (order, quantities = [1]) => ({
  orderId: order.id,
  items: quantities
    .map((qty, index) => ({ orderItemId: order.items[index].id, qty, reason: "size" }))
    .filter(({ qty }) => qty > 0),
})

export const requestReturn = (shop, customer, order, quantities = [1]) =>
  shop.call(returnRoutes.request, returnOf(order, quantities), customer)

/** Returns pieces and has the warehouse receive them. Gives the order as it then is. */
export async function sendBack(shop, customer, order, quantities = [1]) {
  await tellWarehouse(shop, "return.received", await requestReturn(shop, customer, order, quantities))
  return readOrder(shop, customer, order)
}
