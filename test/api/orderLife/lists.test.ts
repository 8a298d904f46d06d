import { listingRoutes } from "@zwirn/contract/listing/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { expect, test } from "vitest"
import { addProduct, addVariant } from "../../support/goods"
import { deliveredOrder, placeOrder, requestReturn } from "../../support/orders"
import { addCustomer, ADDRESS } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

test("a customer pages through their own orders, newest first", async () => {
  const [mara, socks] = [await addCustomer(shop), await addVariant(shop, { price: 900, stock: 70 })]
  await placeOrder(shop, await addCustomer(shop))
  const ids = []
  while (ids.length < 31) ids.unshift((await placeOrder(shop, mara, { items: [{ ...socks, quantity: 2 }] })).id)

  const first = await shop.call(orderRoutes.list, {}, mara)
  const second = await shop.call(orderRoutes.list, { cursor: first.nextCursor }, mara)
  expect([[...first.items, ...second.items].map(({ id }) => id), second.nextCursor]).toEqual([ids, null])
  expect(first.items[0]).toMatchObject({ status: "paid", pieces: 2, paymentState: "open", open: 2295 })
})

test("an agent finds an order by whatever the caller has at hand", async () => {
  const agent = await addCustomer(shop, { role: "agent" })
  const customer = await addCustomer(shop, { firstName: "Şahin", lastName: "Łukasiewicz-Groß" })
  const order = await deliveredOrder(shop, customer, { address: { ...ADDRESS, name: "Jörg Müller" } })
  const { code, label } = await requestReturn(shop, customer, order)
  const found = async (q) => (await shop.call(staffOrderRoutes.lookup, { q }, agent)).items.map(({ id }) => id)

  const numbers = [order.number, order.number.slice(2), `z ${order.number.slice(2)}`, order.documents[0].number]
  const names = [customer.email.toUpperCase(), "lukasiewicz", "Gross, Sahin", "joerg mueller"]
  for (const q of [...numbers, ...names, code, label.parcelNumber, label.dropOffCode])
    expect([q, await found(q)]).toEqual([q, [order.id]])
  for (const q of ["Sahin Meier", "%", "'", "{}", "🧵", "Z-999999", "9".repeat(40)]) expect(await found(q)).toEqual([])

  expect((await found(undefined))[0]).toBe(order.id)
  expect(await shop.call(staffOrderRoutes.order, { orderId: order.id }, agent)).toMatchObject({
    customer: { email: customer.email },
    returns: [{ code }],
  })
})

test("an order that an agent cancels twice puts its sold-out piece back into the lists, with one audit row", async () => {
  const [agent, mara] = [await addCustomer(shop, { role: "agent" }), await addCustomer(shop)]
  const { variants } = await addProduct(shop, { brand: "Unikat", variants: [{ stock: 1 }] })
  const { id: orderId } = await placeOrder(shop, mara, { items: variants })
  const listed = async () => (await shop.call(listingRoutes.products, { brand: "Unikat" })).items.length
  expect((await shop.send(orderRoutes.cancel, { orderId }, agent)).status).toBe(404)
  expect(await listed()).toBe(0)

  await Promise.all([1, 2].map(() => shop.call(staffOrderRoutes.cancel, { orderId }, agent)))
  expect(await listed()).toBe(1)
  expect(await shop.db.all("SELECT action FROM audit_trail WHERE subject_id = $1", [orderId])).toEqual([
    { action: "cancelled" },
  ])
})
