import { orderRoutes } from "@zwirn/contract/orders/routes"
import { warehouseRoutes } from "@zwirn/contract/warehouse/routes"
import { expect, onTestFinished, test } from "vitest"
import { devEnvironment } from "../../../dev/server/devSettings"
import { addVariant } from "../../support/goods"
import { byCard, deliveredOrder, placeOrder, requestReturn, tellWarehouse, warehouse } from "../../support/orders"
import { addCustomer, ADDRESS } from "../../support/people"
import { startShop } from "../../support/shop"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

test("the feed holds what is to be shipped, and skips nothing when orders ship between its pages", async () => {
  const [mara, dress] = [await addCustomer(shop), await addVariant(shop, { stock: 50 })]
  const buy = (more = {}) => placeOrder(shop, mara, { items: [dress], ...more })
  await buy({ payment: byCard("late") })
  await shop.call(orderRoutes.cancel, { orderId: (await buy()).id }, mara)
  const orders = []
  while (orders.length < 32) orders.push(await buy())

  const first = await shop.call(warehouseRoutes.orders, {}, warehouse)
  await tellWarehouse(shop, "order.shipped", orders[0])
  const second = await shop.call(warehouseRoutes.orders, { cursor: first.nextCursor }, warehouse)

  expect([...first.items, ...second.items].map(({ orderNumber }) => orderNumber)).toEqual(
    orders.map(({ number }) => number),
  )
  expect(first.items[0]).toMatchObject({ address: ADDRESS, items: [{ ean: dress.ean, size: "M", quantity: 1 }] })
  expect((await shop.call(warehouseRoutes.orders, {}, warehouse)).items[0].orderNumber).toBe(orders[1].number)
})

test("a scanned label tells what the parcel should hold", async () => {
  const mara = await addCustomer(shop)
  const parcel = await requestReturn(shop, mara, await deliveredOrder(shop, mara, { items: [{ quantity: 3 }] }), [2])
  for (const reference of [parcel.label.parcelNumber, parcel.code.toLowerCase()]) {
    expect(await shop.call(warehouseRoutes.announcedReturn, { reference }, warehouse)).toMatchObject({
      returnCode: parcel.code,
      items: [{ quantity: 2, reason: "size" }],
    })
  }
})

test("only the warehouse's own token opens the feed", async () => {
  const strangers = [{}, { token: devEnvironment.TILL_TOKEN }, await addCustomer(shop, { role: "agent" })]
  for (const as of strangers) expect((await shop.send(warehouseRoutes.orders, {}, as)).status).toBe(401)
})

test("without token and secret in the settings, no warehouse is let in", async () => {
  const closed = await startShop({ environment: { WAREHOUSE_TOKEN: "", WAREHOUSE_WEBHOOK_SECRET: "" } })
  onTestFinished(() => closed.stop())
  for (const as of [{}, warehouse]) expect((await closed.send(warehouseRoutes.orders, {}, as)).status).toBe(401)
  expect((await tellWarehouse(closed, "order.shipped", { number: "Z-100001" })).status).toBe(401)
})
