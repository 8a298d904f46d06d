import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { refundFor } from "@zwirn/contract/returns/return"
import { payOutThroughProvider } from "@zwirn/server/modules/returns/refunding"
import { beforeAll, expect, test } from "vitest"
import { addVariant, changeVariant } from "../../support/goods"
import {
  addCode,
  byCard,
  deliveredOrder,
  readOrder,
  requestReturn,
  returnOf,
  sendBack,
  tellWarehouse,
} from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()
let mara, member
beforeAll(async () => void ([mara, member] = [await addCustomer(shop), await addCustomer(shop, { card: "active" })]))

const TWO_ITEMS = [{ price: 6000 }, { price: 4000 }]
const bought = (customer, items, code = undefined) => deliveredOrder(shop, customer, { items, code, payment: byCard() })
const stockOf = async ({ ean }) => (await shop.call(catalogueRoutes.variantByEan, { ean })).onlineStock

/** Runs beside the worker, which must not make any refund count twice. */
async function refundsAtCard(order) {
  await payOutThroughProvider(shop.context, [shop.card], order.id)
  return shop.card.refunded(order.id)
}

/** Makes these returns one after another, and holds each refund to the one that was shown beforehand. */
async function refundsFor(customer, order, ...returns) {
  const shown = []
  for (const quantities of returns) {
    shown.push(refundFor(await readOrder(shop, customer, order), returnOf(order, quantities).items).total)
    await sendBack(shop, customer, order, quantities)
    expect(await refundsAtCard(order)).toEqual(shown)
  }
  return shown
}

test("60.00 + 40.00 with 10 % off: the second item brings 36.00, whatever it costs today", async () => {
  const shirt = await addVariant(shop, { price: 4000 })
  const order = await bought(mara, [{ price: 6000 }, shirt], await addCode(shop))
  await changeVariant(shop, shirt, { price: 999 })
  expect(await refundsFor(mara, order, [0, 1])).toEqual([3600])
  expect(await readOrder(shop, mara, order)).toMatchObject({
    payment: { state: "partly_refunded" },
    items: [{ returnedQty: 0 }, { returnedQty: 1 }],
    returns: [{ status: "refunded", refundedAt: expect.any(String) }],
  })
})

test("3 × 19.99 with 10.00 off: one at a time brings 16.65, 16.66 and 16.66, and all of the 7.98 in tax", async () => {
  const order = await bought(
    member,
    [{ price: 1999, quantity: 3 }],
    await addCode(shop, { kind: "amount", value: 1000 }),
  )
  expect([order.total, await refundsFor(member, order, [1], [1], [1])]).toEqual([4997, [1665, 1666, 1666]])

  const taxes = await shop.db.all(
    "SELECT sum((content->>'vat')::integer) AS vat FROM finance_documents WHERE order_id = $1 GROUP BY return_id IS NULL",
    [order.id],
  )
  expect(taxes).toEqual([{ vat: 798 }, { vat: 798 }])
})

test("the shipping fee comes back with the last piece", async () => {
  const order = await bought(mara, TWO_ITEMS)
  expect(await refundsFor(mara, order, [1], [0, 1])).toEqual([6000, 4495])
  expect((await readOrder(shop, mara, order)).payment.state).toBe("refunded")
})

test("also when the parcels overtake each other, and not when one is rejected", async () => {
  for (const [verdict, refunds] of [
    ["return.received", [4000, 6495]],
    ["return.rejected", [4000]],
  ]) {
    const order = await bought(mara, TWO_ITEMS)
    const [first, second] = [await requestReturn(shop, mara, order), await requestReturn(shop, mara, order, [0, 1])]
    await tellWarehouse(shop, "return.received", second)
    await refundsAtCard(order)
    await tellWarehouse(shop, verdict, first)
    expect(await refundsAtCard(order)).toEqual(refunds)
  }
})

test("received twice refunds and restocks once, and can't be rejected afterwards", async () => {
  const dress = await addVariant(shop, { stock: 1 })
  const order = await bought(mara, [dress])
  const parcel = await requestReturn(shop, mara, order)
  expect(await refundsAtCard(order)).toEqual([])

  const answers = await Promise.all([1, 2].map(() => tellWarehouse(shop, "return.received", parcel)))
  expect(answers.map(({ body }) => body.outcome).sort()).toEqual(["applied", "repeated"])
  expect((await tellWarehouse(shop, "return.rejected", parcel)).status).toBe(409)
  await expect.poll(() => shop.card.refunded(order.id), { timeout: 20_000 }).toEqual([5495])
  expect([await refundsAtCard(order), await stockOf(dress)]).toEqual([[5495], 1])
})

test("of a parcel that lacks a piece, only what came is refunded, and the rest can still be returned", async () => {
  const dress = await addVariant(shop, { stock: 3 })
  const order = await bought(mara, [{ ...dress, quantity: 3 }])
  const parcel = await requestReturn(shop, mara, order, [3])
  const receive = (quantity) =>
    tellWarehouse(shop, "return.received", parcel, { items: [{ ean: dress.ean, quantity }], restock: false })

  expect([(await receive(4)).status, (await receive(0)).status, (await receive(2)).status]).toEqual([422, 422, 200])
  expect([await refundsAtCard(order), await stockOf(dress)]).toEqual([[10_000], 0])
  expect(await readOrder(shop, mara, order)).toMatchObject({
    items: [{ returnedQty: 2, returnable: [5000] }],
    returns: [{ items: [{ qty: 3, acceptedQty: 2 }] }],
  })
})

test("the warehouse may name a piece by its UPC-A or its GTIN-14", async () => {
  const jeans = await addVariant(shop, { ean: "0036000291452" })
  const order = await bought(mara, [{ ...jeans, quantity: 3 }])
  const items = ["036000291452", "00036000291452"].map((ean) => ({ ean, quantity: 1 }))
  await tellWarehouse(shop, "return.received", await requestReturn(shop, mara, order, [3]), { items })
  expect(await refundsAtCard(order)).toEqual([10_000])
})
