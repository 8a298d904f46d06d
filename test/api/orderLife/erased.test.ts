import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { privacyRoutes } from "@zwirn/contract/privacy/routes"
import { warehouseRoutes } from "@zwirn/contract/warehouse/routes"
import { lockAccounts } from "@zwirn/server/modules/finance/accounts"
import { recordEvent } from "@zwirn/server/modules/orders/history"
import { lockOrder } from "@zwirn/server/modules/orders/reading"
import { eraseDueAccounts } from "@zwirn/server/modules/privacy/erasure"
import { rejectReturn } from "@zwirn/server/modules/returns/receiving"
import { expect, test } from "vitest"
import { addVariant } from "../../support/goods"
import { WAITING } from "../../support/locks"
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

/** Starts the erasure while a transaction holds what `lock` takes, and goes on with `work` once the erasure waits. */
async function eraseDuring(customer, lock, work) {
  let erasure
  await shop.db.transaction(async (tx) => {
    const locked = await lock(tx)
    erasure = erase(customer)
    await expect.poll(() => shop.db.run(`SELECT ${WAITING}`), { timeout: 20_000 }).toBeGreaterThan(0)
    await work(tx, locked)
  })
  await erasure
}

const asAgentSees = async ({ id }) =>
  shop.call(staffOrderRoutes.order, { orderId: id }, await addCustomer(shop, { role: "agent" }))

test("an erasure waits for a bank statement that is being booked, and neither fails", async () => {
  const mara = await addCustomer(shop)
  const order = await deliveredOrder(shop, mara)
  await eraseDuring(
    mara,
    (tx) => lockAccounts(tx, [order.id]),
    (tx) => recordEvent(shop.context, tx, order.id, { kind: "payment_received" }),
  )
  expect((await asAgentSees(order)).customer).toBeNull()
})

test("a note that the warehouse is writing just then is erased too", async () => {
  const mara = await addCustomer(shop)
  const order = await deliveredOrder(shop, mara)
  const parcel = await requestReturn(shop, mara, order)
  await eraseDuring(
    mara,
    (tx) => lockOrder(tx, order.id),
    (tx, locked) => rejectReturn(shop.context, tx, locked, parcel.id, "Gruß von Frau Vogel"),
  )
  expect(await asAgentSees(order)).toMatchObject({ customer: null, returns: [{ status: "rejected", note: null }] })
})
