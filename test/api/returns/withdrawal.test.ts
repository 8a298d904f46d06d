import { returnRoutes } from "@zwirn/contract/returns/routes"
import { expect, test } from "vitest"
import { deliveredOrder, placeOrder, readOrder, requestReturn, tellWarehouse } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()
const withdraw = (customer, order) => shop.call(returnRoutes.withdraw, { orderId: order.id }, customer)

test("before shipping it cancels the order, and the mail confirms it with Berlin's date and time", async () => {
  shop.clock.set("2027-06-30T22:15:00Z")
  const mara = await addCustomer(shop)
  const order = await placeOrder(shop, mara)
  await shop.mailbox.take(mara.email)

  expect(await withdraw(mara, order)).toMatchObject({ status: "cancelled", canWithdraw: false, payment: { open: 0 } })
  expect((await shop.mailbox.take(mara.email)).text).toMatch(
    new RegExp(`1\\. Juli 2027 um 00:15 Uhr.*${order.number} widerrufen`),
  )
})

test("while the parcel is under way it opens one return, which may arrive without a delivery", async () => {
  const mara = await addCustomer(shop)
  const order = await placeOrder(shop, mara)
  await tellWarehouse(shop, "order.shipped", order)
  const [, { returns }] = await Promise.all([withdraw(mara, order), withdraw(mara, order)])
  expect(returns).toMatchObject([{ status: "label_issued", refund: { total: 5495 } }])

  await tellWarehouse(shop, "return.received", returns[0])
  expect((await readOrder(shop, mara, order)).payment).toMatchObject({ state: "void", credited: 5495 })
})

test("after delivery it takes the pieces that are in no return yet, until the window closes", async () => {
  const mara = await addCustomer(shop)
  const order = await deliveredOrder(shop, mara, { items: [{ quantity: 3 }] })
  await requestReturn(shop, mara, order)
  expect((await withdraw(mara, order)).returns).toMatchObject([{ items: [{ qty: 1 }] }, { items: [{ qty: 2 }] }])

  await expect(withdraw(mara, await deliveredOrder(shop, mara, { daysAgo: 31 }))).rejects.toThrow(
    "return_window_closed",
  )
  await expect(withdraw(await addCustomer(shop), order)).rejects.toThrow("not_found")
})
