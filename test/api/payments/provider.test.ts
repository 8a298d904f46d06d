import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { cancelOrder, refundThroughProvider } from "@zwirn/server/modules/orders/cancelling"
import { lockOrder } from "@zwirn/server/modules/orders/reading"
import { payOutThroughProvider, requeueProviderRefunds } from "@zwirn/server/modules/returns/refunding"
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"
import { orderFor, sync } from "../../support/carts"
import { addVariant } from "../../support/goods"
import { addCode, byCard, fillCart, followPayments, placeOrder, readOrder } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile({ environment: { LOG_LEVEL: "silent" } })
let mara, dress
beforeEach(async () => void ([mara, dress] = [await addCustomer(shop), await addVariant(shop, { stock: 1 })]))
afterEach(() => vi.restoreAllMocks())

const stock = async () => (await shop.call(catalogueRoutes.variantByEan, { ean: dress.ean })).onlineStock
const order = (token, more = {}) => placeOrder(shop, mara, { items: [dress], payment: byCard(token), ...more })
const untilRefunded = (placed) =>
  expect.poll(async () => (await readOrder(shop, mara, placed)).payment.state, { timeout: 20_000 }).toBe("refunded")

/** The provider does its work, but its answer never arrives. */
function loseNextAnswer(call) {
  const real = shop.card[call]
  return vi.spyOn(shop.card, call).mockImplementationOnce(async (request) => {
    await real(request)
    throw new Error("The connection broke")
  })
}

describe("a card", () => {
  it("is charged once for a double tap and a later retry", async () => {
    const charge = vi.spyOn(shop.card, "charge")
    const input = orderFor(await fillCart(shop, mara), { payment: byCard() })
    const send = () => shop.call(orderRoutes.place, input, mara)
    const answers = [...(await Promise.all([send(), send()])), await send()]

    const [{ id }] = answers
    expect(answers).toMatchObject(Array(3).fill({ id, status: "paid", payment: { state: "settled", received: 5495 } }))
    expect([...new Set(charge.mock.calls.map(([{ orderId }]) => orderId))]).toEqual([id])
    expect(shop.card.charged(id)).toBe(5495)
  })

  it("is charged while others can buy the same piece", async () => {
    const [coat, other] = [await addVariant(shop), await addCustomer(shop)]
    const real = shop.card.charge
    vi.spyOn(shop.card, "charge").mockImplementationOnce(async (request) => {
      await placeOrder(shop, other, { items: [coat] })
      return real(request)
    })
    expect((await order("succeed", { items: [coat] })).status).toBe("paid")
  })

  it("that is declined gives the reason, keeps the cart, and leaves no order behind", async () => {
    const cart = await fillCart(shop, mara, { items: [dress, { quantity: 2 }] })
    const input = orderFor(cart, { payment: byCard("decline") })
    const { status, body } = await shop.send(orderRoutes.place, input, { ...mara, language: "en" })

    expect([status, body.message]).toEqual([422, "Your bank has declined the payment."])
    expect(await sync(shop, mara)).toEqual(cart)
    expect((await shop.call(orderRoutes.list, {}, mara)).items).toEqual([])
    const { number } = await shop.call(orderRoutes.place, { ...input, payment: byCard() }, mara)
    expect((await shop.mailbox.take(mara.email)).subject).toContain(number)
  })

  it("is not asked for an order that costs nothing", async () => {
    const [member, code] = [await addCustomer(shop, { card: "active" }), await addCode(shop, { value: 100 })]
    const free = await placeOrder(shop, member, { code, payment: byCard("decline") })
    expect(free).toMatchObject({ status: "paid", total: 0, payment: { state: "void" } })
  })
})

describe("a payment that takes its time", () => {
  it("holds the stock, and makes the order paid when it succeeds", async () => {
    const pending = await order("late")
    expect([pending.status, pending.payment.howToPay, await stock()]).toEqual(["pending_payment", null, 0])
    shop.clock.advance({ minutes: 29 })
    await followPayments(shop)
    shop.card.answer(pending.id, "succeed")
    expect((await readOrder(shop, mara, pending)).status).toBe("paid")
  })

  it("expires after 30 minutes and frees stock and code; if it succeeds after that, it is refunded once", async () => {
    const code = await addCode(shop, { maxUses: 1 })
    const pending = await order("late", { code })
    shop.clock.advance({ minutes: 30 })
    await followPayments(shop)
    expect(await sync(shop, mara)).toMatchObject({ lines: [{ onlineStock: 1 }], discount: 500 })
    expect((await shop.mailbox.take(mara.email)).text).toContain("nicht innerhalb von 30 Minuten")

    shop.card.answer(pending.id, "succeed")
    await Promise.all([followPayments(shop), followPayments(shop)])
    await untilRefunded(pending)
    expect([shop.card.refunded(pending.id), await stock()]).toEqual([[4995], 1])
    expect((await readOrder(shop, mara, pending)).status).toBe("cancelled")
  })

  it("and is then declined stays in the list with its reason", async () => {
    const pending = await order("late")
    shop.card.answer(pending.id, "decline")
    await followPayments(shop)
    expect((await shop.call(orderRoutes.list, {}, mara)).items).toMatchObject([{ status: "cancelled", open: 0 }])
    expect((await readOrder(shop, mara, pending)).payment.failure).toContain("abgelehnt")
  })
})

describe("when the provider can't be heard", () => {
  it("a charge that went through is found later", async () => {
    loseNextAnswer("charge")
    const pending = await order("succeed")
    expect(pending.status).toBe("pending_payment")
    await followPayments(shop)
    expect((await shop.call(orderRoutes.list, {}, mara)).items).toMatchObject([{ status: "paid" }])
  })

  it("a charge that never reached it is not made after the order has expired", async () => {
    vi.spyOn(shop.card, "charge").mockRejectedValue(new Error("No route to the provider"))
    const pending = await order("succeed")
    shop.clock.advance({ minutes: 61 })
    vi.restoreAllMocks()
    await followPayments(shop)
    expect([shop.card.charged(pending.id), await stock()]).toEqual([0, 1])
    expect(await shop.db.all("TABLE open_charges")).toEqual([])
  })

  it("a refund is tried again and paid once", async () => {
    const paid = await order("succeed")
    const refund = loseNextAnswer("refund")
    await shop.call(orderRoutes.cancel, { orderId: paid.id }, mara)
    await untilRefunded(paid)
    await payOutThroughProvider(shop.context, [shop.card], paid.id)
    expect([refund.mock.calls.length, shop.card.refunded(paid.id)]).toEqual([2, [5495]])
  })

  it("a refund whose job has run out of tries is taken up again", async () => {
    const paid = await order("succeed")
    await shop.db.transaction(async (tx) => {
      await cancelOrder(shop.context, tx, await lockOrder(tx, paid.id))
      await shop.context.jobs.discard(tx, refundThroughProvider, { orderId: paid.id })
    })
    await requeueProviderRefunds(shop.context)
    await untilRefunded(paid)
    expect(shop.card.refunded(paid.id)).toEqual([5495])
  })
})
