import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { privacyRoutes } from "@zwirn/contract/privacy/routes"
import { warehouseRoutes } from "@zwirn/contract/warehouse/routes"
import { eraseDueAccounts } from "@zwirn/server/modules/privacy/erasure"
import { expect, test } from "vitest"
import { addVariant } from "../../support/goods"
import {
  byCard,
  byDebit,
  deliveredOrder,
  IBAN,
  placeOrder,
  requestReturn,
  tellWarehouse,
  warehouse,
} from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { bankClerk } from "../banking/bank"

const shop = shopPerFile()

async function erase(customer) {
  const { erasureAt } = await shop.call(privacyRoutes.requestDeletion, {}, customer)
  shop.clock.set(erasureAt)
  await eraseDueAccounts(shop.context)
}

test("an erased customer's orders are still collected and refunded, and show agents nobody", async () => {
  const mara = await addCustomer(shop)
  const [transferred, charged] = [
    await deliveredOrder(shop, mara),
    await deliveredOrder(shop, mara, { payment: byCard() }),
  ]
  const debited = await placeOrder(shop, mara, { payment: byDebit() })
  await tellWarehouse(shop, "order.shipped", debited)
  await (await bankClerk(shop)).book({ amount: 5495, text: transferred.number })
  const parcels = [await requestReturn(shop, mara, transferred), await requestReturn(shop, mara, charged)]
  await erase(mara)
  const bank = await bankClerk(shop)

  await tellWarehouse(shop, "order.shipped", debited, { trackingNumber: "00340434" })
  for (const parcel of parcels) await tellWarehouse(shop, "return.received", parcel, { note: "Gruß von Frau Vogel" })
  expect(await bank.exportFor("debits", debited)).toMatchObject([{ amount: 5495, iban: IBAN }])
  expect(await bank.exportFor("refunds", transferred)).toMatchObject([{ amount: 5495, iban: IBAN, name: "Mara Vogel" }])
  await expect.poll(() => shop.card.refunded(charged.id), { timeout: 20_000 }).toEqual([5495])

  for (const { id } of [transferred, charged, debited]) {
    const shown = await shop.call(staffOrderRoutes.order, { orderId: id }, bank.agent)
    expect(JSON.stringify(shown)).not.toMatch(/Vogel|Dresden|00340434|••|@/)
  }
  const invoice = { orderId: transferred.id, number: transferred.documents[0].number }
  expect((await shop.send(staffOrderRoutes.document, invoice, bank.agent)).status).toBe(404)
  expect((await shop.call(staffOrderRoutes.lookup, { q: "Vogel" }, bank.agent)).items).toEqual([])
})

test("an order that has not shipped when its address is erased is cancelled, refunded and put back on sale", async () => {
  const [mara, variant] = [await addCustomer(shop), await addVariant(shop)]
  const stock = () => shop.db.one("SELECT online_stock FROM variants WHERE id = $1", [variant.id])
  const before = await stock()
  const order = await placeOrder(shop, mara, { items: [variant], payment: byCard() })
  await erase(mara)

  expect((await shop.call(warehouseRoutes.orders, {}, warehouse)).items).toEqual([])
  expect(await stock()).toEqual(before)
  await expect.poll(() => shop.card.refunded(order.id), { timeout: 20_000 }).toEqual([order.total])
})
