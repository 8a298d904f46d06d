import { alertRoutes, MAX_STOCK_WATCHES } from "@zwirn/contract/alerts/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { followCatalogueChanges } from "@zwirn/server/modules/alerts/catalogueChanges"
import { randomUUID } from "node:crypto"
import { expect, it } from "vitest"
import { addProduct, addVariant, changeProduct, changeVariant } from "../../support/goods"
import { placeOrder } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { inboxOf, newsOf } from "./alerting"

const shop = shopPerFile()

const watch = (customer, { id }) => shop.send(alertRoutes.watch, { variantId: id }, customer)

async function alertsOf(customer) {
  await Promise.all([followCatalogueChanges(shop.context), followCatalogueChanges(shop.context)])
  return inboxOf(shop, customer)
}

it("tells of the size that was asked for, once, and needs no toggle", async () => {
  const { variants } = await addProduct(shop, { variants: ["S", "M"].map((size) => ({ size, stock: 0 })) })
  const [small, medium] = variants
  const customer = await addCustomer(shop)
  await watch(customer, medium)
  expect((await watch(customer, medium)).body.articles).toMatchObject([{ size: "M" }])
  await changeVariant(shop, small, { stock: 4 })
  expect(await alertsOf(customer)).toEqual([])
  expect((await newsOf(shop, customer)).wanted).toBe(true)

  await changeVariant(shop, medium, { stock: 1 })
  const alerts = await alertsOf(customer)
  expect(alerts).toMatchObject([{ title: "Wieder da", body: "Wickelkleid von Alma Roth, Rot · M" }])
  expect(await newsOf(shop, customer)).toMatchObject({ wanted: true, due: alerts })
  expect(await shop.call(alertRoutes.watches, {}, customer)).toEqual({ articles: [] })

  await changeVariant(shop, medium, { stock: 0 })
  expect((await newsOf(shop, customer)).due).toEqual([])
  await changeVariant(shop, medium, { stock: 1 })
  expect(await alertsOf(customer)).toEqual(alerts)
})

it("notices the piece that a cancelled order frees", async () => {
  const variant = await addVariant(shop, { stock: 1 })
  const [buyer, customer] = [await addCustomer(shop), await addCustomer(shop)]
  const order = await placeOrder(shop, buyer, { items: [variant] })
  await watch(customer, variant)
  expect(await alertsOf(customer)).toEqual([])
  await shop.call(orderRoutes.cancel, { orderId: order.id }, buyer)
  expect(await alertsOf(customer)).toHaveLength(1)
})

it("says nothing once the wish is taken back, nor while the product is off sale", async () => {
  const variant = await addVariant(shop, { stock: 0 })
  const [fickle, patient] = [await addCustomer(shop), await addCustomer(shop)]
  await Promise.all([watch(fickle, variant), watch(patient, variant)])
  await shop.call(alertRoutes.unwatch, { variantId: variant.id }, fickle)
  await changeProduct(shop, variant.productId, { withdrawn: true })
  await changeVariant(shop, variant, { stock: 2 })
  expect(await alertsOf(patient)).toEqual([])
  await changeProduct(shop, variant.productId, { withdrawn: false })
  expect([await alertsOf(fickle), await alertsOf(patient)]).toMatchObject([[], [{ topic: "backInStock" }]])
})

it("refuses what is in stock, what doesn't exist, and more than the limit", async () => {
  const customer = await addCustomer(shop)
  expect(await watch(customer, await addVariant(shop))).toMatchObject({ status: 409, body: { code: "in_stock" } })
  expect((await watch(customer, { id: randomUUID() })).status).toBe(404)

  const sizes = Array.from({ length: MAX_STOCK_WATCHES + 2 }, (_, size) => ({ size: String(size), stock: 0 }))
  const { variants } = await addProduct(shop, { variants: sizes })
  const answers = await Promise.all(variants.map((variant) => watch(customer, variant)))
  expect(answers.filter(({ body }) => body.code === "too_many_stock_watches")).toHaveLength(2)
})
