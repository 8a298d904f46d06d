import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { privacyRoutes } from "@zwirn/contract/privacy/routes"
import { eraseDueAccounts } from "@zwirn/server/modules/privacy/erasure"
import { expect, test } from "vitest"
import { byCard, byDebit, deliveredOrder, IBAN, placeOrder, requestReturn, tellWarehouse } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { bankClerk } from "../banking/bank"

const shop = shopPerFile()

test("an erased customer's orders are still shipped, collected and refunded, and show agents nobody", async () => {
  const mara = await addCustomer(shop)
  const [transferred, charged] = [
    await deliveredOrder(shop, mara),
    await deliveredOrder(shop, mara, { payment: byCard() }),
  ]
  const unshipped = await placeOrder(shop, mara, { payment: byDebit() })
  await (await bankClerk(shop)).book({ amount: 5495, text: transferred.number })
  const parcels = [await requestReturn(shop, mara, transferred), await requestReturn(shop, mara, charged)]
  const { erasureAt } = await shop.call(privacyRoutes.requestDeletion, {}, mara)
  shop.clock.set(erasureAt)
  await eraseDueAccounts(shop.context)
  const bank = await bankClerk(shop)

  await tellWarehouse(shop, "order.shipped", unshipped, { trackingNumber: "00340434" })
  for (const parcel of parcels) await tellWarehouse(shop, "return.received", parcel, { note: "Gruß von Frau Vogel" })
  expect(await bank.exportFor("debits", unshipped)).toMatchObject([{ amount: 5495, iban: IBAN }])
  expect(await bank.exportFor("refunds", transferred)).toMatchObject([{ amount: 5495, iban: IBAN, name: "Mara Vogel" }])
  await expect.poll(() => shop.card.refunded(charged.id), { timeout: 20_000 }).toEqual([5495])

  for (const { id } of [transferred, charged, unshipped]) {
    const shown = await shop.call(staffOrderRoutes.order, { orderId: id }, bank.agent)
    expect(JSON.stringify(shown)).not.toMatch(/Vogel|Dresden|00340434|••|@/)
  }
  const invoice = { orderId: transferred.id, number: transferred.documents[0].number }
  expect((await shop.send(staffOrderRoutes.document, invoice, bank.agent)).status).toBe(404)
  expect((await shop.call(staffOrderRoutes.lookup, { q: "Vogel" }, bank.agent)).items).toEqual([])
})
