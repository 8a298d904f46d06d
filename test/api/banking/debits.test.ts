import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { beforeEach, describe, expect, it, vi } from "vitest"
import { byDebit, deliveredOrder, IBAN, placeOrder, readOrder, sendBack, tellWarehouse } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { bankClerk } from "./bank"

const shop = shopPerFile({ environment: { SHIPPING_FEE: "0" } })
let bank, mara
beforeEach(async () => void ([bank, mara] = [await bankClerk(shop), await addCustomer(shop)]))

const purchase = { items: [{ price: 6000 }, { price: 4000 }], payment: byDebit() }
const paymentOf = async (order) => (await readOrder(shop, mara, order)).payment
const returned = (debit) => ({ ...debit, amount: -debit.amount - 300, instructed: debit.amount, isReturn: true })

async function exportedDebit() {
  const order = await deliveredOrder(shop, mara, purchase)
  const [debit] = await bank.exportFor("debits", order)
  return { order, debit }
}

describe("a debit", () => {
  it("is collected only after shipping, once, and never for a cancelled order", async () => {
    const [kept, cancelled] = [await placeOrder(shop, mara, purchase), await placeOrder(shop, mara, purchase)]
    await shop.call(orderRoutes.cancel, { orderId: cancelled.id }, mara)
    expect((await bank.exportFile("debits")).items).toEqual([])

    await tellWarehouse(shop, "order.shipped", kept)
    const files = await Promise.all([bank.exportFile("debits"), bank.exportFile("debits")])
    expect(files.flatMap(({ items }) => items)).toMatchObject([{ number: kept.number, amount: 10_000, iban: IBAN }])

    const file = files.find(({ id }) => id)
    expect(file.xml).toContain('xmlns="urn:iso:std:iso:20022:tech:xsd:pain.008.001.08"')
    expect(String(await shop.call(bankingRoutes.file, { fileId: file.id }, bank.agent))).toBe(file.xml)
    expect((await shop.call(bankingRoutes.files, {}, bank.agent)).items).toMatchObject([{ count: 1, total: 10_000 }])
  })

  it("is net of returns, and left out if all came back", async () => {
    const partly = await sendBack(shop, mara, await deliveredOrder(shop, mara, purchase), [0, 1])
    await sendBack(shop, mara, await deliveredOrder(shop, mara, purchase), [1, 1])
    expect((await bank.exportFile("debits")).items).toMatchObject([{ number: partly.number, amount: 6000 }])
  })

  it("is dated for a day on which banks work, with the name in their letters", async () => {
    shop.clock.set("2027-03-24T23:30:00+01:00")
    const [clerk, customer] = [await bankClerk(shop), await addCustomer(shop)]
    await deliveredOrder(shop, customer, { payment: byDebit("Şahin Łukasiewicz-Groß <Jr>") })
    expect(await clerk.exportFile("debits")).toMatchObject({
      day: "2027-03-30",
      items: [{ name: "Sahin Lukasiewicz-Groß Jr" }],
    })
  })

  it.each([
    ["as one sum", ({ total, batchId }) => ({ amount: total, batchId })],
    ["as one entry with its parts", ({ total, items }) => ({ amount: total, parts: items })],
  ])("is settled when its file is booked %s, and listed if that money comes again", async (_how, entryFor) => {
    const orders = [await deliveredOrder(shop, mara, purchase), await deliveredOrder(shop, mara, purchase)]
    const entry = entryFor(await bank.exportFile("debits"))
    expect((await bank.book(entry)).unmatched).toEqual([])
    expect(await bank.book(entry)).toMatchObject({ booked: 0, repeated: 0 })
    for (const order of orders) expect(await paymentOf(order)).toMatchObject({ state: "settled", received: 10_000 })
  })

  it("that is with the bank when a return arrives is refunded only once its money is in", async () => {
    const { order, debit } = await exportedDebit()
    expect(await sendBack(shop, mara, order, [0, 1])).toMatchObject({
      payment: { open: 10_000, refundDue: 4000 },
      returns: [{ status: "received" }],
    })
    expect(await bank.exportFor("refunds", order)).toEqual([])

    await bank.book(debit)
    const [refund] = await bank.exportFor("refunds", order)
    expect(refund).toMatchObject({ amount: 4000, iban: IBAN })
    expect(await bank.book({ ...refund, amount: -4000 })).toMatchObject({ booked: 1 })
    expect(await paymentOf(order)).toMatchObject({ state: "partly_refunded", refunded: 4000, refundDue: 0 })
  })
})

describe("a returned debit", () => {
  it.each([
    ["after its credit", (debit) => [debit, returned(debit)]],
    ["before its credit", (debit) => [returned(debit), debit]],
    ["with only its mandate named", (debit) => [debit, { ...returned(debit), endToEndId: undefined }]],
  ])("that is booked %s opens the order again, for a transfer", async (_when, entriesFor) => {
    const { order, debit } = await exportedDebit()
    for (const entry of entriesFor(debit)) expect(await bank.book(entry)).toMatchObject({ booked: 1 })
    expect(await paymentOf(order)).toMatchObject({
      state: "returned",
      received: 0,
      open: 10_000,
      howToPay: { kind: "transfer" },
    })
    expect(await bank.exportFor("debits", order)).toEqual([])
  })

  it.each([
    ["one statement", (debit) => [[debit, returned(debit), debit]]],
    ["several statements", (debit) => [[debit], [returned(debit)], [debit]]],
    ["statements out of order", (debit) => [[returned(debit)], [debit], [debit]]],
  ])("whose money comes a second time in %s has that listed", async (_where, statementsFor) => {
    const { order, debit } = await exportedDebit()
    const unmatched = []
    for (const entries of statementsFor(debit)) unmatched.push(...(await bank.book(...entries)).unmatched)
    expect(unmatched).toMatchObject([{ amount: 10_000, cause: "unexpected_amount" }])

    await shop.call(bankingRoutes.assign, { entryId: unmatched[0].id, orderId: order.id }, bank.agent)
    expect(await paymentOf(order)).toMatchObject({ state: "settled", received: 10_000 })
  })

  it("is told by mail, and bars further debits until it is paid", async () => {
    const { order, debit } = await exportedDebit()
    await bank.book(debit, returned(debit))
    const notice = { to: mara.email, text: expect.stringMatching(/zurückgegeben[^]*überweisen Sie 100,00.€/) }
    await vi.waitFor(() => expect(shop.mailbox.unread).toContainEqual(expect.objectContaining(notice)), 20_000)

    await expect(placeOrder(shop, mara, purchase)).rejects.toThrow("payment_declined")
    await bank.book({ amount: 10_000, text: order.number })
    expect((await placeOrder(shop, mara, purchase)).status).toBe("paid")
  })

  it("takes a waiting refund with it", async () => {
    const { order, debit } = await exportedDebit()
    await bank.book(debit)
    await sendBack(shop, mara, order, [0, 1])
    await bank.book(returned(debit))
    expect(await bank.exportFor("refunds", order)).toEqual([])
    expect(await readOrder(shop, mara, order)).toMatchObject({
      payment: { open: 6000 },
      returns: [{ status: "refunded" }],
    })
  })
})
