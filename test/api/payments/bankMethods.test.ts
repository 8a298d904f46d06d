import { orderRoutes } from "@zwirn/contract/orders/routes"
import { paymentRoutes } from "@zwirn/contract/payments/routes"
import { describe, expect, it } from "vitest"
import { orderFor } from "../../support/carts"
import {
  byDebit,
  deliveredOrder,
  fillCart,
  IBAN,
  placeOrder,
  readOrder,
  sendBack,
  tellWarehouse,
} from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { bankClerk } from "../banking/bank"

const shop = shopPerFile({ environment: { INVOICE_LIMIT: "100" } })

const mandateForm = async (customer) =>
  (await shop.call(orderRoutes.checkoutTerms, {}, customer)).paymentOptions.find(
    ({ method }) => method === "sepa_debit",
  ).form

describe("an invoice", () => {
  it("is due 14 Berlin days after shipping", async () => {
    shop.clock.set("2027-03-01T00:30:00+01:00")
    const mara = await addCustomer(shop)
    const order = await deliveredOrder(shop, mara)
    shop.clock.set("2027-03-15T23:59:00+01:00")
    const howToPay = async () => (await readOrder(shop, mara, order)).payment.howToPay
    expect(await howToPay()).toMatchObject({
      kind: "transfer",
      dueOn: "2027-03-15",
      overdue: false,
      reference: order.number,
    })
    shop.clock.advance({ minutes: 1 })
    expect((await howToPay()).overdue).toBe(true)
  })

  it("makes room under the limit when it is cancelled, returned or paid", async () => {
    const mara = await addCustomer(shop)
    await shop.call(orderRoutes.cancel, { orderId: (await placeOrder(shop, mara)).id }, mara)
    await sendBack(shop, mara, await deliveredOrder(shop, mara))
    const unpaid = await placeOrder(shop, mara)
    await expect(placeOrder(shop, mara)).rejects.toThrow("payment_declined")

    await (await bankClerk(shop)).book({ amount: 990, text: unpaid.number })
    expect((await placeOrder(shop, mara, { items: [] })).status).toBe("paid")
  })
})

describe("a mandate", () => {
  it("is stored once however the IBAN is typed, and serves only its customer until it is removed", async () => {
    const mara = await addCustomer(shop)
    for (const typed of [IBAN, " iban: de89 3704 0044 0532 0130 00"])
      await placeOrder(shop, mara, { payment: byDebit("Mara Vogel", typed) })
    const { saved, wording } = await mandateForm(mara)
    expect(saved).toMatchObject([{ holder: "Mara Vogel", maskedIban: "DE•• •••• 3000" }])
    expect(wording).toContain("DE98ZZZ09999999999")

    const payment = { method: "sepa_debit", mandateId: saved[0].id }
    expect((await placeOrder(shop, mara, { payment })).payment.howToPay.mandateReference).toBe(saved[0].reference)
    await expect(placeOrder(shop, await addCustomer(shop), { payment })).rejects.toThrow("mandate_needed")
    expect(await shop.call(paymentRoutes.removeMandate, { mandateId: saved[0].id }, mara)).toEqual({ mandates: [] })
    await expect(placeOrder(shop, mara, { payment })).rejects.toThrow("mandate_needed")
  })

  it.each([
    ["payment.mandate.iban", "Tippfehler", byDebit("Mara Vogel", "DE89370400440532013001")],
    ["payment.mandate.iban", "EWR", byDebit("Mara Vogel", "CH9300762011623852957")],
    [
      "payment.mandate.accepted",
      "Mandat",
      { method: "sepa_debit", mandate: { ...byDebit().mandate, accepted: false } },
    ],
    ["payment.mandate", "Bankverbindung", { method: "sepa_debit" }],
  ])("is refused at %s (%s)", async (field, word, payment) => {
    const mara = await addCustomer(shop)
    const { body } = await shop.send(orderRoutes.place, orderFor(await fillCart(shop, mara), { payment }), mara)
    expect(body.fields).toEqual({ [field]: expect.stringContaining(word) })
  })

  it("leaves its IBAN readable in no table", async () => {
    const bank = await bankClerk(shop)
    await deliveredOrder(shop, await addCustomer(shop), { payment: byDebit() })
    await bank.book(...(await bank.exportFile("debits")).items, { amount: 100, text: IBAN })
    const { everything } = await shop.db.one("SELECT schema_to_xml('public', false, false, '')::text AS everything")
    expect([everything.includes("DE•• •••• 3000"), everything.includes(IBAN.slice(4))]).toEqual([true, false])
  })
})

describe("a debit", () => {
  it("is announced two days ahead, however late the warehouse reports the shipping", async () => {
    shop.clock.set("2027-04-01T10:00:00+02:00")
    const mara = await addCustomer(shop)
    const order = await placeOrder(shop, mara, { payment: byDebit() })
    shop.clock.advance({ days: 5 })
    await tellWarehouse(shop, "order.shipped", order, { timestamp: order.placedAt })
    expect((await readOrder(shop, mara, order)).payment.howToPay).toMatchObject({ kind: "debit", dueOn: "2027-04-08" })
  })

  it("is not promised again for what is open after it has been collected", async () => {
    const [mara, bank] = [await addCustomer(shop), await bankClerk(shop)]
    const order = await deliveredOrder(shop, mara, { payment: byDebit() })
    await bank.book({ amount: 1000, text: order.number })
    await bank.book(...(await bank.exportFor("debits", order)), { amount: -1000, text: order.number, isReturn: true })
    expect((await readOrder(shop, mara, order)).payment).toMatchObject({ open: 1000, howToPay: { kind: "transfer" } })
  })
})
