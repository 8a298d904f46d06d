import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { beforeAll, describe, expect, it } from "vitest"
import { byDebit, deliveredOrder, IBAN, readOrder, sendBack } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { bankClerk, statementOf } from "./bank"

const OTHER_IBAN = "DE02120300000000202051"

const shop = shopPerFile({ environment: { SHIPPING_FEE: "0", INVOICE_LIMIT: "100000" } })
let bank, mara
beforeAll(async () => void ([bank, mara] = [await bankClerk(shop), await addCustomer(shop)]))

const hundredEuros = () => deliveredOrder(shop, mara, { items: [{ price: 6000 }, { price: 4000 }] })
const paymentOf = async (order) => (await readOrder(shop, mara, order)).payment

describe("a transfer", () => {
  it("of 1.00 on 100.00 leaves 99.00 open", async () => {
    const order = await hundredEuros()
    await bank.book({ amount: 100, text: order.number })
    const payment = await paymentOf(order)
    expect(payment).toMatchObject({ state: "open", open: 9900, received: 100 })
    expect(payment.howToPay.qrCode).toContain("\nEUR99.00\n")
  })

  it("of 110.00 leaves 10.00 to refund, which goes once to the account it came from", async () => {
    const order = await hundredEuros()
    await bank.book({ amount: 11_000, text: order.number, name: "Oma &amp; Opa M&#252;ller", iban: OTHER_IBAN })
    expect(await paymentOf(order)).toMatchObject({ state: "settled", open: 0, refundDue: 1000, howToPay: null })

    const exports = await Promise.all([bank.exportFor("refunds", order), bank.exportFor("refunds", order)])
    expect(exports.flat()).toMatchObject([{ amount: 1000, name: "Oma & Opa Müller", iban: OTHER_IBAN }])
    expect(await paymentOf(order)).toMatchObject({ state: "settled", refundDue: 0, refunded: 1000 })
  })

  it("finds its order however the reference was typed", async () => {
    const order = await hundredEuros()
    const digits = order.number.slice(2)
    const texts = [
      `z${digits}`,
      `Bestellung Z ${digits} 1.3.2027 danke`,
      `Z–${digits}`,
      `Z-${digits.slice(0, 3)} ${digits.slice(3)}`,
      `Rechnung ${order.documents[0].number.toLowerCase()}`,
      `${order.number} ${order.documents[0].number}`,
    ]
    expect(await bank.book(...texts.map((text) => ({ amount: 100, text })))).toMatchObject({ booked: 6 })
    expect((await paymentOf(order)).received).toBe(600)
  })

  it("for two orders is split only if it pays both exactly", async () => {
    const orders = [await hundredEuros(), await hundredEuros()]
    const text = orders.map(({ number }) => number).join(" und ")
    expect((await bank.book({ amount: 15_000, text })).unmatched).toMatchObject([{ cause: "several_orders" }])
    await bank.book({ amount: 20_000, text })
    for (const order of orders) expect(await paymentOf(order)).toMatchObject({ state: "settled", received: 10_000 })
  })
})

describe("a transfer that the bank reverses", () => {
  const reversal = (amount, text, more = {}) => ({ amount: -amount, text, isReturn: true, ...more })

  it("leaves its order open again, is told to the customer, and is never refunded", async () => {
    const order = await hundredEuros()
    await bank.book({ amount: 10_000, text: order.number })
    expect(await bank.book(reversal(10_000, order.number))).toMatchObject({ booked: 1 })
    expect(await paymentOf(order)).toMatchObject({ state: "open", open: 10_000, received: 0 })
    const subjects = () => shop.mailbox.unread.map(({ subject }) => subject)
    await expect
      .poll(subjects, { timeout: 20_000 })
      .toContain(`Ihre Überweisung zur Bestellung ${order.number} wurde zurückgebucht`)

    expect((await sendBack(shop, mara, order)).payment).toMatchObject({ open: 4000, refundDue: 0 })
    expect(await bank.exportFor("refunds", order)).toEqual([])
    expect(await bank.book(reversal(10_000, order.number))).toMatchObject({ booked: 0 })
  })

  it("is told from an equal one by its account, so that a refund goes to the other", async () => {
    const order = await hundredEuros()
    await bank.book({ amount: 10_000, text: order.number }, { amount: 10_000, text: order.number, iban: OTHER_IBAN })
    await bank.book(reversal(10_000, order.number))
    await sendBack(shop, mara, order)
    expect(await bank.exportFor("refunds", order)).toMatchObject([{ amount: 6000, iban: OTHER_IBAN }])
  })

  it("is found in its own statement, and what follows there sees the order open again", async () => {
    const [order, other] = [await hundredEuros(), await hundredEuros()]
    const report = await bank.book(
      { amount: 10_000, text: order.number },
      reversal(10_000, order.number),
      reversal(10_000, order.number),
      { amount: 20_000, text: `${order.number} ${other.number}`, iban: OTHER_IBAN },
    )
    expect(report).toMatchObject({ booked: 3, unmatched: [{ amount: -10_000 }] })
    expect((await sendBack(shop, mara, order)).payment).toMatchObject({ received: 10_000, refundDue: 6000 })
    expect(await bank.exportFor("refunds", order)).toMatchObject([{ amount: 6000, iban: OTHER_IBAN }])
  })

  it("without a reference is taken off by an agent", async () => {
    const order = await hundredEuros()
    await bank.book({ amount: 10_000, text: order.number })
    const { unmatched } = await bank.book(reversal(10_000, "Storno"))
    await shop.call(bankingRoutes.assign, { entryId: unmatched[0].id, orderId: order.id }, bank.agent)
    expect(await paymentOf(order)).toMatchObject({ open: 10_000, received: 0 })
  })
})

describe("a return", () => {
  it("on an unpaid invoice lowers what is owed, and pays nothing out", async () => {
    const order = await sendBack(shop, mara, await hundredEuros(), [0, 1])
    expect(order).toMatchObject({ payment: { open: 6000, refundDue: 0 }, returns: [{ status: "refunded" }] })
    expect(await bank.exportFor("refunds", order)).toEqual([])
  })

  it("gives each payer back no more than they sent", async () => {
    const order = await hundredEuros()
    await bank.book({ amount: 3000, text: order.number }, { amount: 5000, text: order.number, iban: OTHER_IBAN })
    expect((await sendBack(shop, mara, order, [1, 1])).returns[0].status).toBe("received")

    const refunds = (await bank.exportFor("refunds", order)).map(({ iban, amount }) => [iban, amount])
    expect(Object.fromEntries(refunds)).toEqual({ [IBAN]: 3000, [OTHER_IBAN]: 5000 })
    expect(await readOrder(shop, mara, order)).toMatchObject({
      payment: { state: "refunded" },
      returns: [{ status: "refunded" }],
    })
  })

  it("of goods that were paid without an IBAN is listed, and holds up no other refund", async () => {
    const [cash, other] = [await hundredEuros(), await hundredEuros()]
    await bank.book({ amount: 10_000, text: cash.number, iban: null }, { amount: 10_000, text: other.number })
    for (const order of [cash, other]) await sendBack(shop, mara, order)
    expect((await bank.exportFile("refunds")).items).toMatchObject([{ number: other.number, amount: 6000 }])
    expect((await shop.call(bankingRoutes.waiting, {}, bank.agent)).refundsWithoutAccount).toEqual([
      { id: cash.id, number: cash.number },
    ])
  })
})

describe("a statement", () => {
  it("changes nothing in a dry run or the second time, but two equal payments count twice", async () => {
    const order = await hundredEuros()
    const payment = { amount: 1000, text: order.number, reference: "NONREF" }
    const file = statementOf([payment, payment])
    expect((await bank.upload(file, { dryRun: true })).body.booked).toBe(2)
    expect((await paymentOf(order)).received).toBe(0)

    const reports = await Promise.all([bank.upload(file), bank.upload(file)])
    expect(reports.map(({ body }) => body.repeated).sort()).toEqual([0, 2])
    expect((await paymentOf(order)).received).toBe(2000)
  })

  it("without the bank's references books nothing again under another id, in any order or period", async () => {
    const [order, other] = [await hundredEuros(), await hundredEuros()]
    const payment = { amount: 1000, text: order.number, reference: null, day: "2027-03-02" }
    const book = async (opening, ...entries) => (await bank.upload(statementOf(entries, { opening }))).body
    expect(await book(500, payment)).toMatchObject({ booked: 1 })
    expect(await book(500, { ...payment, text: other.number }, payment, payment)).toMatchObject({ booked: 2 })
    const dayBefore = { ...payment, amount: 300, day: "2027-03-01" }
    expect(await book(200, payment, payment, dayBefore)).toMatchObject({ booked: 1, repeated: 2 })
    expect([(await paymentOf(order)).received, (await paymentOf(other)).received]).toEqual([2300, 1000])
  })

  it("that continues a day books a payment that equals one of the statement before", async () => {
    const order = await hundredEuros()
    const payment = { amount: 1000, text: order.number, reference: null }
    for (const opening of [0, 1000, 1000]) await bank.upload(statementOf([payment], { opening }))
    expect((await paymentOf(order)).received).toBe(2000)
  })

  const [whole, paged] = [[[0, 1, 2]], [[0], [1, 2]]]
  it.each([
    ["whole and then in pages", [...whole, ...paged]],
    ["in pages and then whole", [...paged, ...whole]],
  ])("without the bank's references books a day once that comes %s", async (_how, pages) => {
    const order = await hundredEuros()
    const payment = { amount: 1000, text: order.number, reference: null }
    for (const page of pages)
      await bank.upload(
        statementOf(
          page.map(() => payment),
          { opening: page[0] * 1000 },
        ),
      )
    expect((await paymentOf(order)).received).toBe(3000)
  })

  it("without the bank's references books a new payment that stands where an equal one stood before", async () => {
    const order = await hundredEuros()
    const payment = { amount: 1000, text: order.number, reference: null }
    const other = { ...payment, text: (await hundredEuros()).number }
    await bank.upload(statementOf([other, payment]))
    await bank.upload(statementOf([payment, payment, other]))
    expect((await paymentOf(order)).received).toBe(2000)
  })

  const asSum = ({ total, batchId }) => [{ amount: -total, batchId }]
  const singly = ({ items }) => items.map((item) => ({ ...item, amount: -item.amount }))
  it.each([
    ["as one sum", asSum, asSum],
    ["singly", singly, singly],
    ["as one sum and then singly", asSum, singly],
    ["singly and then as one sum", singly, asSum],
  ])("lists the refunds of a file that the bank pays twice, %s", async (_how, first, second) => {
    for (const inOneStatement of [true, false]) {
      await bank.book({ amount: 11_000, text: (await hundredEuros()).number })
      const file = await bank.exportFile("refunds")
      if (!inOneStatement) expect((await bank.book(...first(file))).unmatched).toEqual([])
      const { unmatched } = await bank.book(...(inOneStatement ? first(file) : []), ...second(file))
      expect(unmatched).toMatchObject(second(file).map(({ amount }) => ({ amount, cause: "unexpected_amount" })))
    }
  })

  it("of thousands of entries books each once, and none if its last is broken", async () => {
    const order = await hundredEuros()
    const entries = Array.from({ length: 2100 }, (_, n) => ({ amount: 2, text: order.number, reference: `R${n}` }))
    expect((await bank.upload(statementOf([...entries, { amount: NaN }]))).body.message).toContain("2101")
    expect(await bank.book(...entries.slice(900, 1100))).toMatchObject({ booked: 200 })
    expect(await bank.book(...entries)).toEqual({ booked: 1900, repeated: 200, unmatched: [] })
    expect((await paymentOf(order)).received).toBe(4200)
  })

  it("that overlaps another books only what is new, and nothing that is still pending", async () => {
    const order = await hundredEuros()
    const first = { amount: 1000, text: order.number, reference: "2027030100001" }
    await bank.book(first)
    await bank.book(first, { amount: 500, text: order.number }, { amount: 70, text: order.number, status: "PDNG" })
    expect((await paymentOf(order)).received).toBe(1500)
  })

  it("lists the money of a debit whose return the bank has reversed, for an agent to assign", async () => {
    const order = await deliveredOrder(shop, mara, { payment: byDebit() })
    const [{ amount, endToEndId }] = await bank.exportFor("debits", order)
    await bank.book({ amount, endToEndId }, { amount: -amount, endToEndId, isReturn: true })
    const { unmatched } = await bank.book({ amount, endToEndId, isReturn: true })
    expect(unmatched).toMatchObject([{ amount }])
    await shop.call(bankingRoutes.assign, { entryId: unmatched[0].id, orderId: order.id }, bank.agent)
    expect(await paymentOf(order)).toMatchObject({ state: "settled", received: amount })
  })

  it("has no entry that an agent could assign to an order of their own", async () => {
    const order = await deliveredOrder(shop, bank.agent, { payment: { method: "invoice" } })
    const { unmatched } = await bank.book({ amount: 1000, text: "Danke" })
    const input = { entryId: unmatched[0].id, orderId: order.id }
    expect((await shop.send(bankingRoutes.assign, input, bank.agent)).body.code).toBe("own_order")
    await shop.call(bankingRoutes.assign, input, await addCustomer(shop, { role: "agent" }))
  })

  it("lists a refund whose return the bank has reversed, so that nobody pays it a second time", async () => {
    const endToEndId = `RF-${(await hundredEuros()).number}-1`
    const { unmatched } = await bank.book({ amount: -1000, endToEndId, isReturn: true })
    expect(unmatched).toMatchObject([{ amount: -1000, cause: "unexpected_amount" }])
  })

  it("of another account is refused", async () => {
    const { status, body } = await bank.upload(statementOf([], { account: OTHER_IBAN }))
    expect([status, body.message]).toEqual([422, expect.stringContaining("2051")])
  })

  it("lists what doesn't match, and an agent assigns it once", async () => {
    const order = await hundredEuros()
    const { unmatched } = await bank.book(
      { amount: 10_000, text: "Kleid" },
      { amount: 10_000, text: order.number, currency: "CHF" },
      { amount: -990, text: `Entgelt ${order.number}` },
      { amount: 1000, text: order.number, endToEndId: `RF-${order.number}-1`, isReturn: true },
    )
    expect(unmatched.map(({ cause }) => cause)).toEqual(["no_order", "other_currency", "outgoing", "returned_refund"])
    expect(unmatched[0]).toMatchObject({ name: "Mara Vogel", maskedIban: "DE•• •••• 3000", text: "Kleid" })

    const assign = async (entry, orderId) =>
      (await shop.send(bankingRoutes.assign, { entryId: entry.id, orderId }, bank.agent)).status
    const [payment, francs, fee, bounced] = unmatched
    expect((await Promise.all([assign(payment, order.id), assign(payment, order.id)])).sort()).toEqual([200, 409])
    expect([await assign(francs, order.id), await assign(fee, order.id), await assign(fee, null)]).toEqual([
      422, 422, 200,
    ])

    expect(await paymentOf(order)).toMatchObject({ state: "settled", received: 10_000 })
    expect((await shop.call(bankingRoutes.unmatched, { cursor: payment.id - 1 }, bank.agent)).items).toEqual([
      francs,
      bounced,
    ])
    const orderOf = async ({ id }) => (await shop.call(bankingRoutes.entry, { entryId: id }, bank.agent)).order
    expect([await orderOf(payment), await orderOf(fee)]).toEqual([{ id: order.id, number: order.number }, null])
    const audit = await shop.db.all("SELECT action, actor_id FROM audit_trail WHERE subject_id = $1", [order.id])
    expect(audit).toEqual([{ action: "bank_entry_assigned", actor_id: bank.agent.id }])
  })
})
