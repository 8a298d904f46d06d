import { returnRoutes } from "@zwirn/contract/returns/routes"
import { startSession } from "@zwirn/server/modules/accounts/sessions"
import { randomUUID } from "node:crypto"
import { describe, expect, it } from "vitest"
import { deliveredOrder, placeOrder, readOrder, requestReturn, returnOf, tellWarehouse } from "../../support/orders"
import { addCustomer, ADDRESS } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()
const ask = (customer, input) => shop.send(returnRoutes.request, input, customer)

describe("the return window", () => {
  it("is open 29 days after delivery, and the label is issued at once", async () => {
    const mara = await addCustomer(shop)
    const order = await deliveredOrder(shop, mara, { daysAgo: 29 })
    expect(order).toMatchObject({ canReturn: true, returnWindow: { daysLeft: 1 } })

    const { status, body } = await ask(mara, returnOf(order))
    expect([status, body]).toMatchObject([
      201,
      { status: "label_issued", label: { sender: ADDRESS, recipient: { name: "Zwirn Retouren" } } },
    ])
    expect(await readOrder(shop, mara, order)).toMatchObject({ canReturn: false, returns: [body] })
  })

  it("is closed after 31 days, and before the delivery", async () => {
    const mara = await addCustomer(shop)
    const [old, fresh] = [await deliveredOrder(shop, mara, { daysAgo: 31 }), await placeOrder(shop, mara)]
    expect([old, fresh]).toMatchObject([
      { canReturn: false, canWithdraw: false },
      { canReturn: false, returnWindow: null },
    ])
    expect((await ask(mara, returnOf(old))).body.code).toBe("return_window_closed")
    expect((await ask(mara, returnOf(fresh))).body.code).toBe("not_delivered")
  })

  it("of a delivery on 1 March at 23:30 ends with 31 March in Berlin, across the change of clocks", async () => {
    shop.clock.set("2027-03-01T23:30:00+01:00")
    const customer = await addCustomer(shop)
    const order = await deliveredOrder(shop, customer, { items: [{ quantity: 2 }] })

    shop.clock.set("2027-03-31T23:59:00+02:00")
    const mara = await startSession(shop.db, customer, shop.clock.now())
    expect((await readOrder(shop, mara, order)).returnWindow).toEqual({ lastDay: "2027-03-31", daysLeft: 0 })
    expect((await ask(mara, returnOf(order))).status).toBe(201)
    shop.clock.set("2027-04-01T00:00:00+02:00")
    expect((await ask(mara, returnOf(order))).body.code).toBe("return_window_closed")
  })
})

describe("a piece", () => {
  it("gets one label from two requests at once, and is free again after a rejection", async () => {
    const mara = await addCustomer(shop)
    const order = await deliveredOrder(shop, mara)
    const answers = await Promise.all([ask(mara, returnOf(order)), ask(mara, returnOf(order))])
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409])

    const { body: first } = answers.find(({ status }) => status === 201)
    await tellWarehouse(shop, "return.rejected", first, { note: "Das Paket war leer." })
    const second = await requestReturn(shop, mara, order)
    expect((await readOrder(shop, mara, order)).returns).toMatchObject([
      { status: "rejected", note: "Das Paket war leer.", refund: { total: 0 }, label: null },
      { id: second.id, refund: { total: 5495 } },
    ])
  })

  it("is returned once by a request that is sent twice", async () => {
    const mara = await addCustomer(shop)
    const input = {
      ...returnOf(await deliveredOrder(shop, mara, { items: [{ quantity: 2 }] })),
      returnId: randomUUID(),
    }
    const [first, second] = await Promise.all([ask(mara, input), ask(mara, input)])
    expect([second.status, second.body]).toEqual([201, first.body])
  })

  it("can't be returned more often than it was bought, with another order, or by another person", async () => {
    const mara = await addCustomer(shop)
    const [order, other] = [await deliveredOrder(shop, mara), await deliveredOrder(shop, mara)]
    const { items } = returnOf(order)
    expect((await ask(mara, returnOf(order, [2]))).body.code).toBe("not_returnable")
    expect((await ask(mara, { orderId: order.id, items: [...items, ...items] })).status).toBe(422)
    expect((await ask(mara, { orderId: other.id, items })).body.code).toBe("not_returnable")
    expect((await ask(await addCustomer(shop), returnOf(order))).status).toBe(404)
  })
})
