import { totalsOf } from "@zwirn/contract/cart/cart"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { describe, expect, it } from "vitest"
import { change, newGuest, orderFor, sync } from "../../support/carts"
import { addVariant } from "../../support/goods"
import { addCode, byCard, enterCode, fillCart, placeOrder } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

describe("a code in the cart", () => {
  it("counts whatever its case and the spaces around it, and can be removed", async () => {
    await addCode(shop, { code: "FRÜHLING" })
    const guest = newGuest()
    expect(await fillCart(shop, guest, { code: " fru\u0308hLing\u00a0" })).toMatchObject({ discount: 500, total: 4995 })
    expect((await sync(shop, guest)).discountCode).toMatchObject({ code: "FRÜHLING", problem: null })
    expect((await enterCode(shop, guest, null)).body).toMatchObject({ discount: 0, discountCode: null })
  })

  it("never takes the goods below 0", async () => {
    const code = await addCode(shop, { kind: "amount", value: 9000 })
    expect(await fillCart(shop, newGuest(), { code })).toMatchObject({ discount: 5000, total: 495 })
  })

  it.each([
    ["unknown", { startsAt: "2099-01-01T00:00:00Z" }],
    ["expired", { endsAt: "2021-01-01T00:00:00Z" }],
    ["expired", { active: false }],
    ["members_only", { membersOnly: true }],
    ["below_minimum", { minSubtotal: 5001 }],
  ])("is refused as %s with %o, and the cart keeps the one it had", async (problem, terms) => {
    const guest = newGuest()
    const code = await addCode(shop, { minSubtotal: 5000 })
    await fillCart(shop, guest, { code })
    const { status, body } = await enterCode(shop, guest, await addCode(shop, terms))
    expect([status, body.code, body.fields.code]).toEqual([422, `code_${problem}`, body.message])
    expect((await sync(shop, guest)).discountCode.code).toBe(code)
  })

  it("for members takes an active card", async () => {
    const code = await addCode(shop, { membersOnly: true })
    expect((await fillCart(shop, await addCustomer(shop, { card: "active" }), { code })).discount).toBe(500)
    await expect(fillCart(shop, await addCustomer(shop, { card: "blocked" }), { code })).rejects.toThrow("members_only")
  })

  it("rests below its minimum, and counts again above it, offline too", async () => {
    const [guest, variant] = [newGuest(), await addVariant(shop)]
    const code = await addCode(shop, { minSubtotal: 8000 })
    await fillCart(shop, guest, { items: [{ ...variant, quantity: 2 }], code })
    const below = await sync(shop, guest, change(variant, 1))
    expect(below).toMatchObject({ discount: 0, discountCode: { problem: { kind: "below_minimum" } } })

    const offline = totalsOf([{ price: 5000, quantity: 3 }], below.shippingTerms, below.discountCode)
    expect(await sync(shop, guest, change(variant, 3))).toMatchObject({ ...offline, discount: 1500 })
  })

  it("comes along at sign-in, and leaves with the order", async () => {
    const [customer, code] = [await addCustomer(shop), await addCode(shop)]
    await fillCart(shop, { deviceId: customer.deviceId }, { code })
    const order = await shop.call(orderRoutes.place, orderFor(await sync(shop, customer)), customer)
    expect(order).toMatchObject({ discountCode: code, discount: 500, total: 4995 })
    expect((await sync(shop, customer)).discountCode).toBeNull()
  })
})

describe("a code's use", () => {
  it("goes to one of ten orders at once, and the others are shown the full price", async () => {
    const code = await addCode(shop, { maxUses: 1 })
    const buyers = await Promise.all(Array.from({ length: 10 }, () => addCustomer(shop)))
    const carts = await Promise.all(buyers.map((buyer) => fillCart(shop, buyer, { code })))
    const answers = await Promise.all(
      buyers.map((buyer, at) => shop.send(orderRoutes.place, orderFor(carts[at]), buyer)),
    )

    expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)])
    const { cart } = answers.find(({ status }) => status === 409).body
    expect(cart).toMatchObject({ total: 5495, discountCode: { problem: { kind: "used_up" } } })
  })

  it("is limited for each customer, and freed by a cancelled or a declined order", async () => {
    const [customer, code] = [await addCustomer(shop), await addCode(shop, { maxUsesPerCustomer: 1 })]
    await expect(placeOrder(shop, customer, { code, payment: byCard("decline") })).rejects.toThrow("payment_declined")
    const order = await placeOrder(shop, customer, { items: [] })
    expect(order.discountCode).toBe(code)

    expect((await enterCode(shop, customer, code)).body.code).toBe("code_already_used")
    expect((await placeOrder(shop, await addCustomer(shop), { code })).discount).toBe(500)
    await shop.call(orderRoutes.cancel, { orderId: order.id }, customer)
    expect((await enterCode(shop, customer, code)).status).toBe(200)
  })
})
