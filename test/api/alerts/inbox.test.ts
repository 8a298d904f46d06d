import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { deleteOldAlerts } from "@zwirn/server/modules/alerts/inbox"
import { alertOrderUpdate } from "@zwirn/server/modules/alerts/orderUpdates"
import { later } from "@zwirn/server/platform/berlinTime"
import { randomUUID } from "node:crypto"
import { expect, it } from "vitest"
import { orderFor } from "../../support/carts"
import { byCard, deliveredOrder, fillCart, placeOrder, sendBack } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { addSubscriber, idsOf, inboxOf, newsOf } from "./alerting"

const shop = shopPerFile()

const runJob = (order, { id = randomUUID(), kind = "shipped", at = shop.clock.now() } = {}) =>
  alertOrderUpdate(shop.context, { id, orderId: order.id, kind, amount: null, returnId: null, at: at.toISOString() })

it("follows an order and its return, and leads to each", async () => {
  const customer = await addSubscriber(shop, { orders: true }, { language: "en" })
  const order = await sendBack(shop, customer, await deliveredOrder(shop, customer, { payment: byCard() }))
  const toOrder = { name: "Order", params: { orderId: order.id } }
  const toReturn = { name: "Return", params: { orderId: order.id, returnId: order.returns[0].id } }
  await expect
    .poll(async () => (await newsOf(shop, customer)).due, { timeout: 30_000 })
    .toMatchObject([
      { title: "Your refund is on its way", target: toOrder },
      { title: "We have received your return", target: toReturn },
      { title: "Your parcel has arrived", target: toOrder },
      { title: "Your parcel is on its way", body: `Order ${order.number}`, target: toOrder },
    ])
})

it("holds an update once however often its job runs, and keeps it off the phone without the toggle", async () => {
  const customer = await addCustomer(shop)
  const [order, id] = [await placeOrder(shop, customer), randomUUID()]
  await Promise.all([runJob(order, { id }), runJob(order, { id })])
  expect(await newsOf(shop, customer)).toMatchObject({ unreadCount: 1, due: [] })
  await shop.call(alertRoutes.changePrefs, { orders: true }, customer)
  expect(await newsOf(shop, customer)).toMatchObject({ unreadCount: 1, due: [] })
})

it("holds nothing about a payment that was declined at the checkout", async () => {
  const customer = await addCustomer(shop)
  await shop.send(orderRoutes.place, orderFor(await fillCart(shop, customer), { payment: byCard("decline") }), customer)
  const order = await shop.db.one("SELECT id FROM orders WHERE user_id = $1", [customer.id])
  await runJob(order, { kind: "payment_declined" })
  expect(await inboxOf(shop, customer)).toEqual([])
})

it("pages through alerts of one instant, and marks one as read or all from one on, for its owner only", async () => {
  const customer = await addSubscriber(shop, { orders: true })
  const [order, at] = [await placeOrder(shop, customer), shop.clock.now()]
  for (let count = 0; count < 35; count++) await runJob(order, { at })
  const first = await shop.call(alertRoutes.inbox, {}, customer)
  const second = await shop.call(alertRoutes.inbox, { cursor: first.nextCursor }, customer)
  const ids = idsOf([...first.items, ...second.items])
  expect([ids.length, new Set(ids).size, second.nextCursor]).toEqual([35, 35, null])

  await shop.call(alertRoutes.markRead, { alertId: ids[0], andOlder: true }, await addCustomer(shop))
  await shop.call(alertRoutes.markRead, { alertId: ids[1] }, customer)
  await shop.call(alertRoutes.markRead, { alertId: ids[3], andOlder: true }, customer)
  expect(await newsOf(shop, customer)).toMatchObject({ unreadCount: 2, due: [{ id: ids[0] }, { id: ids[2] }] })
})

it("hands an alert to phones for two days, and keeps it for 90", async () => {
  const customer = await addSubscriber(shop, { orders: true })
  const order = await placeOrder(shop, customer)
  for (const days of [0, -87, -89]) await runJob(order, { at: later(shop.clock.now(), { days }) })
  shop.clock.advance({ hours: 47 })
  expect((await newsOf(shop, customer)).due).toHaveLength(1)
  shop.clock.advance({ hours: 1 })
  await deleteOldAlerts(shop.context)
  expect(await newsOf(shop, customer)).toMatchObject({ unreadCount: 2, due: [] })
})
