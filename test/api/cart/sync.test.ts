import { cartRoutes } from "@zwirn/contract/cart/routes"
import * as fc from "fast-check"
import { randomUUID } from "node:crypto"
import { describe, expect, it } from "vitest"
import { change, newGuest, sync } from "../../support/carts"
import { addVariant, changeVariant } from "../../support/goods"
import { untilWaiting } from "../../support/locks"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const quantities = (cart) => cart.lines.map(({ quantity }) => quantity)

describe("a cart's prices", () => {
  it.each([
    ["no card", undefined, { price: 8000, memberPrice: 7200 }, 8000, 495],
    ["an active card", "active", { price: 8000, memberPrice: 7200 }, 7200, 0],
    ["a blocked card", "blocked", { price: 8000, memberPrice: 7200 }, 8000, 495],
    ["an active card and a lower sale price", "active", { price: 8000, memberPrice: 7200, salePrice: 6000 }, 6000, 0],
  ])("with %s", async (_name, card, prices, subtotal, shipping) => {
    const cart = await sync(shop, await addCustomer(shop, { card }), change(await addVariant(shop, prices), 1))
    expect(cart).toMatchObject({ subtotal, shipping, discount: 0, total: subtotal + shipping })
  })

  it("are nothing for an empty cart", async () => {
    expect(await sync(shop, newGuest())).toMatchObject({ lines: [], shipping: 0, total: 0 })
  })

  it("tell of a changed price once", async () => {
    const [guest, variant] = [newGuest(), await addVariant(shop, { price: 5000 })]
    await sync(shop, guest, change(variant, 2))
    await changeVariant(shop, variant, { price: 5500 })
    expect(await sync(shop, guest)).toMatchObject({ subtotal: 11_000, notices: [{ kind: "price_raised" }] })
    expect((await sync(shop, guest)).notices).toEqual([])
  })
})

describe("a line", () => {
  it.each([
    [9, 20, 5, "höchstens 5 Stück"],
    [4, 2, 2, "nur noch 2 Stück"],
  ])("of %i with %i in stock holds %i, and says so", async (wished, stock, quantity, words) => {
    const cart = await sync(shop, newGuest(), change(await addVariant(shop, { stock }), wished))
    expect(quantities(cart)).toEqual([quantity])
    expect(cart.notices).toMatchObject([{ kind: "reduced", quantity, message: expect.stringContaining(words) }])
  })

  it("goes when it is sold out or unknown, and takes no other line with it", async () => {
    const changes = [{ id: randomUUID() }, await addVariant(shop, { stock: 0 }), await addVariant(shop)].map(
      (variant) => change(variant, 1),
    )
    const cart = await sync(shop, newGuest(), ...changes)
    expect(cart).toMatchObject({
      lines: [{ quantity: 1 }],
      notices: [{ kind: "unavailable" }, { kind: "unavailable" }],
    })
  })

  it("stays removed when an earlier change arrives again", async () => {
    const [guest, variant] = [newGuest(), await addVariant(shop)]
    const adding = change(variant, 2)
    await sync(shop, guest, adding, change(variant, 0))
    expect((await sync(shop, guest, adding)).lines).toEqual([])
  })

  it.each([-1, 1.5, "2"])("is refused with the quantity %j", async (quantity) => {
    const { status, body } = await shop.send(cartRoutes.sync, {
      ...newGuest(),
      changes: [change({ id: randomUUID() }, quantity)],
    })
    expect([status, Object.keys(body.fields)]).toEqual([422, ["changes.0.quantity"]])
  })
})

describe("at sign-in", () => {
  it.each([
    [3, 4, 4],
    [4, 3, 4],
    [2, 0, 2],
  ])("%i on the phone and %i in the account make %i", async (onPhone, inAccount, merged) => {
    const [customer, phone, variant] = [await addCustomer(shop), newGuest(), await addVariant(shop)]
    await sync(shop, customer, change(variant, inAccount))
    await sync(shop, phone, change(variant, onPhone))

    expect(quantities(await sync(shop, { ...customer, ...phone }))).toEqual([merged])
    expect((await sync(shop, phone)).lines).toEqual([])
  })

  it("a guest's change that was not yet sent merges in the same way", async () => {
    const [customer, variant] = [await addCustomer(shop), await addVariant(shop)]
    await sync(shop, customer, change(variant, 4))
    expect(quantities(await sync(shop, customer, change(variant, 3, { asGuest: true })))).toEqual([4])
  })

  it("a change that is sent again while the guest's call is still running counts once, and neither call fails", async () => {
    const [customer, phone, adding] = [await addCustomer(shop), newGuest(), change(await addVariant(shop), 2)]
    const calls = []
    await sync(shop, phone)
    await shop.db.transaction(async (tx) => {
      await tx.run("SELECT FROM carts WHERE device_id = $1 FOR UPDATE", [phone.deviceId])
      for (const caller of [phone, { ...customer, ...phone }]) {
        calls.push(sync(shop, caller, { ...adding, asGuest: true }))
        await untilWaiting(shop, calls.length)
      }
    })
    expect((await Promise.all(calls)).map(quantities)).toEqual([[2], [2]])
  })

  it("the account's cart stays out of a guest's reach", async () => {
    const customer = await addCustomer(shop)
    await sync(shop, customer, change(await addVariant(shop), 1))
    for (const deviceId of [customer.deviceId, customer.id]) expect((await sync(shop, { deviceId })).lines).toEqual([])
  })
})

it("changes give the same cart however they are batched and repeated", async () => {
  const variants = [await addVariant(shop, { stock: 2 }), await addVariant(shop), await addVariant(shop)]
  const step = fc.record({ variant: fc.constantFrom(...variants), quantity: fc.nat(7), resent: fc.nat(5) })

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      const guest = newGuest()
      const changes = steps.map(({ variant, quantity }) => change(variant, quantity))
      for (const [index, { resent }] of steps.entries()) {
        const batch = changes.slice(Math.max(index - resent, 0), index + 1)
        await Promise.all([sync(shop, guest, ...batch), sync(shop, guest, ...batch)])
      }

      const last = new Map(steps.map(({ variant, quantity }) => [variant.id, Math.min(quantity, variant.stock, 5)]))
      const { lines } = await sync(shop, guest, ...changes.toReversed())
      expect(new Map(lines.map((line) => [line.variantId, line.quantity]))).toEqual(
        new Map([...last].filter(([, quantity]) => quantity)),
      )
    }),
    { numRuns: 20 },
  )
})
