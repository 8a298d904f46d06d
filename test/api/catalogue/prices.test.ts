import { percentOff } from "@zwirn/contract/catalogue/prices"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { describe, expect, it } from "vitest"
import { addVariant, changeVariant } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

/** The prices on the product's page, which its tile must show too. */
async function shown({ productId }, as = {}) {
  const product = await shop.call(catalogueRoutes.product, { productId }, as)
  const { price, referencePrice, memberPrice } = product.colourways[0].variants[0]
  const { items } = await shop.call(listingRoutes.products, {}, as)
  expect(items.find((tile) => tile.productId === productId)).toMatchObject({ price, referencePrice, memberPrice })
  return { price, referencePrice, memberPrice }
}

/** Starts at 100 €, and makes each change so many days after the one before. */
async function after(...steps) {
  const variant = await addVariant(shop, { price: 10000 })
  for (const [days, change] of steps) {
    shop.clock.advance({ days })
    await changeVariant(shop, variant, change)
  }
  return shown(variant)
}

describe("the struck-through price", () => {
  it("is 80 for 100 → 80 → 100 → 70 within 30 days, which is 12 % off", async () => {
    const { price, referencePrice } = await after(
      [1, { salePrice: 8000 }],
      [5, { salePrice: null }],
      [5, { salePrice: 7000 }],
    )
    expect([price, referencePrice, percentOff(price, referencePrice)]).toEqual([7000, 8000, 12])
  })

  it.each([
    [29, 8000],
    [31, 10000],
  ])("after a low that ended %i days before is %i", async (days, referencePrice) => {
    const prices = await after([1, { salePrice: 8000 }], [5, { salePrice: null }], [days, { salePrice: 7000 }])
    expect(prices.referencePrice).toBe(referencePrice)
  })

  it("is the regular price of a variant that arrives reduced", async () => {
    const variant = await addVariant(shop, { price: 15900, salePrice: 11900 })
    expect(await shown(variant)).toMatchObject({ price: 11900, referencePrice: 15900 })
  })

  it("can't be raised by raising the regular price first", async () => {
    const prices = await after([1, { price: 15000 }], [1, { salePrice: 9000 }])
    expect(prices).toMatchObject({ price: 9000, referencePrice: 10000 })
  })

  it("is left out when the piece was cheaper within the 30 days", async () => {
    const prices = await after([1, { salePrice: 6000 }], [1, { salePrice: 8000 }])
    expect(prices).toMatchObject({ price: 8000, referencePrice: null })
  })

  it("stays while a reduction lasts, whatever else changes", async () => {
    const prices = await after([1, { salePrice: 8000 }], [60, { memberPrice: 7500, stock: 3 }])
    expect(prices).toEqual({ price: 8000, referencePrice: 10000, memberPrice: 7500 })
  })
})

describe("the member price", () => {
  it("is paid by holders of an active card alone, in whatever order viewers ask", async () => {
    const variant = await addVariant(shop, { price: 5000, memberPrice: 3000 })
    const holder = await addCustomer(shop, { card: "active" })
    const viewers = [{}, holder, await addCustomer(shop), holder, await addCustomer(shop, { card: "blocked" }), {}]
    const paid = []
    for (const viewer of viewers) paid.push((await shown(variant, viewer)).price)
    expect(paid).toEqual([5000, 3000, 5000, 3000, 5000, 5000])
    expect((await shop.send(listingRoutes.products, {}, holder)).headers.get("Cache-Control")).toBe("no-store")
  })

  it("gives way to a lower sale price", async () => {
    const variant = await addVariant(shop, { price: 5000, memberPrice: 4500, salePrice: 4000 })
    const holder = await addCustomer(shop, { card: "active" })
    expect(await shown(variant, holder)).toEqual({ price: 4000, referencePrice: 5000, memberPrice: null })
  })
})
