import { addressRoutes } from "@zwirn/contract/addresses/routes"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { invoice } from "@zwirn/server/modules/payments/invoice"
import { randomUUID } from "node:crypto"
import { describe, expect, it, vi } from "vitest"
import { change, orderFor, sync } from "../../support/carts"
import { addProduct, addVariant, changeProduct, changeVariant } from "../../support/goods"
import { addCustomer, ADDRESS } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const accept = vi.fn(invoice.accept)
const shop = shopPerFile({ paymentMethods: [{ ...invoice, accept }] })

const stockOf = async ({ ean }) => (await shop.call(catalogueRoutes.variantByEan, { ean })).onlineStock
const chargesOf = (customer) => accept.mock.calls.filter((call) => call.at(-1).customerId === customer.id).length
const place = (customer, input) => shop.send(orderRoutes.place, input, customer)

async function shopper(variant, quantity = 1, person = {}) {
  const customer = await addCustomer(shop, person)
  return { customer, cart: await sync(shop, customer, change(variant, quantity)) }
}

describe("an order", () => {
  it("takes the stock, empties the cart and is confirmed by mail", async () => {
    const variant = await addVariant(shop, { price: 1999, stock: 5 })
    const { customer, cart } = await shopper(variant, 3)
    const { status, body: order } = await place(customer, orderFor(cart))

    expect([status, order]).toMatchObject([201, { status: "paid", total: 6492, address: { postcode: "01067" } }])
    expect(await stockOf(variant)).toBe(2)
    expect((await sync(shop, customer)).lines).toEqual([])
    const mail = await shop.mailbox.take(customer.email)
    expect(mail.subject).toContain(order.number)
    expect(mail.text).toMatch(/3 × Alma Roth Wickelkleid.*59,97.€[^]*64,92.€[^]*01067 Dresden/)
  })

  it("keeps what people typed as text in its mail", async () => {
    const { customer, cart } = await shopper(await addVariant(shop), 1, { firstName: "<img src=x>", language: "en" })
    await place(customer, orderFor(cart, { address: { ...ADDRESS, street: `"><b>O'Neill & Co</b>` } }))
    const { html } = await shop.mailbox.take(customer.email)
    expect(html).toContain("Hello &lt;img src=x&gt; Vogel")
    expect(html).toContain("&quot;&gt;&lt;b&gt;O&#39;Neill &amp; Co")
  })

  it("doesn't change when its product or its address does", async () => {
    const variant = await addVariant(shop)
    const { customer, cart } = await shopper(variant)
    const addressId = randomUUID()
    await shop.call(addressRoutes.save, { ...ADDRESS, addressId }, customer)
    const { body: order } = await place(customer, orderFor(cart, { address: undefined, addressId }))

    await shop.call(addressRoutes.save, { ...ADDRESS, addressId, city: "Kiel" }, customer)
    await changeVariant(shop, variant, { price: 9900 })
    await changeProduct(shop, variant.productId, { name: "Another name" })
    expect(await shop.call(orderRoutes.order, { orderId: order.id }, customer)).toEqual(order)
    expect(order.address).toMatchObject({ postcode: "01067", city: "Dresden" })
  })

  it("keeps its pieces when a feed counts the shelf again", async () => {
    const variant = await addVariant(shop, { stock: 5 })
    const { customer, cart } = await shopper(variant, 2)
    await place(customer, orderFor(cart))
    await changeVariant(shop, variant, { stock: 5 })
    expect(await stockOf(variant)).toBe(3)
  })

  it("is nobody else's to see, and goes to nobody else's saved address", async () => {
    const variant = await addVariant(shop)
    const [owner, stranger] = [await shopper(variant), await shopper(variant)]
    const addressId = randomUUID()
    await shop.call(addressRoutes.save, { ...ADDRESS, addressId }, owner.customer)
    const input = orderFor(owner.cart, { address: undefined, addressId })
    const { body: order } = await place(owner.customer, input)

    expect((await shop.send(orderRoutes.order, { orderId: order.id }, stranger.customer)).status).toBe(404)
    expect((await place(stranger.customer, input)).body.code).toBe("unknown_address")
  })
})

describe("nothing is charged", () => {
  it("if the total is not the one that was shown", async () => {
    const variant = await addVariant(shop, { price: 5000 })
    const { customer, cart } = await shopper(variant)
    await changeVariant(shop, variant, { price: 5001 })

    const { status, body } = await place(customer, orderFor(cart))
    expect([status, body]).toMatchObject([409, { code: "cart_changed", cart: { total: 5496 } }])
    expect([chargesOf(customer), await stockOf(variant)]).toEqual([0, 10])
  })

  it("if a line has to be reduced", async () => {
    const variant = await addVariant(shop)
    const { customer, cart } = await shopper(variant, 3)
    await changeVariant(shop, variant, { stock: 1 })

    const { body } = await place(customer, orderFor(cart))
    expect(body.cart).toMatchObject({ lines: [{ quantity: 1 }], notices: [{ kind: "reduced" }] })
    expect(chargesOf(customer)).toBe(0)
    expect((await place(customer, orderFor(body.cart))).status).toBe(201)
  })

  it("for another country than Germany", async () => {
    const { customer, cart } = await shopper(await addVariant(shop))
    const sendTo = (country) => place(customer, orderFor(cart, { addressId: null, address: { ...ADDRESS, country } }))
    expect(Object.keys((await sendTo("FR")).body.fields)).toEqual(["address.country"])
    expect((await sendTo("DE")).body.address).toEqual(ADDRESS)
  })

  it("for an empty cart", async () => {
    expect((await place(await addCustomer(shop), orderFor({ total: 0 }))).status).toBe(409)
  })

  it("above the limit of open invoices, and the cart and the stock stay", async () => {
    const variant = await addVariant(shop, { price: 120_000 })
    const { customer, cart } = await shopper(variant)
    await place(customer, orderFor(cart))
    const { body } = await place(customer, orderFor(await sync(shop, customer, change(variant, 1))))

    expect(body).toMatchObject({ code: "payment_declined", message: expect.stringMatching(/2\.000,00.€/) })
    expect([(await sync(shop, customer)).lines.length, await stockOf(variant)]).toEqual([1, 9])
  })
})

describe("at once", () => {
  it("one order sent twice gives one order and one charge", async () => {
    const variant = await addVariant(shop)
    const { customer, cart } = await shopper(variant)
    const input = orderFor(cart)
    const [first, second] = await Promise.all([place(customer, input), place(customer, input)])

    expect([second.status, second.body]).toEqual([201, first.body])
    expect(
      (await shop.call(orderRoutes.orderOfAttempt, { idempotencyKey: input.idempotencyKey }, customer)).order.id,
    ).toBe(first.body.id)
    expect([chargesOf(customer), await stockOf(variant)]).toEqual([1, 9])
  })

  it("one cart ordered from two devices gives one order", async () => {
    const { customer, cart } = await shopper(await addVariant(shop))
    const answers = await Promise.all([place(customer, orderFor(cart)), place(customer, orderFor(cart))])
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409])
  })

  it("carts that hold the same pieces in opposite order don't deadlock, and what sells out leaves the list", async () => {
    const brand = randomUUID()
    const { variants } = await addProduct(shop, {
      brand,
      variants: ["Rot", "Blau"].flatMap((colour) => ["S", "M"].map((size) => ({ colour, size, stock: 8 }))),
    })
    const buyers = []
    for (let count = 0; count < 8; count++) {
      const customer = await addCustomer(shop)
      buyers.push({
        customer,
        cart: await sync(shop, customer, ...variants.reverse().map((variant) => change(variant, 1))),
      })
    }

    const answers = await Promise.all(buyers.map(({ customer, cart }) => place(customer, orderFor(cart))))
    expect(answers.map(({ status }) => status)).toEqual(Array(8).fill(201))
    expect((await shop.call(listingRoutes.products, { brand })).items).toEqual([])
  })
})
