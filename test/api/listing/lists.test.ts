import { listingRoutes } from "@zwirn/contract/listing/routes"
import { randomUUID } from "node:crypto"
import { describe, expect, it } from "vitest"
import { addProduct, changeVariant } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { addStoreWith, allTiles } from "./browsing"

const shop = shopPerFile()

/** Each test has a brand of its own, and sees only that. */
function ownBrand() {
  const brand = randomUUID()
  return {
    brand,
    add: (variants, product = {}) => addProduct(shop, { brand, variants, ...product }),
    list: (input = {}, as = {}) => allTiles(shop, { brand, ...input }, as),
  }
}

describe("a list", () => {
  it("sorts and filters by what the viewer pays", async () => {
    const { add, list } = ownBrand()
    await add([{ price: 5000, memberPrice: 3000 }], { name: "A" })
    await add([{ price: 4000 }], { name: "B" })
    const holder = await addCustomer(shop, { card: "active" })

    expect(await list({ sort: "price_asc" })).toMatchObject([{ name: "B" }, { name: "A" }])
    expect(await list({ sort: "price_asc" }, holder)).toMatchObject([{ name: "A" }, { name: "B" }])
    expect(await list({ maxPrice: 3500 })).toEqual([])
    expect(await list({ maxPrice: 3500 }, holder)).toMatchObject([{ name: "A", price: 3000 }])
  })

  it("needs one variant to have both the colour and the size", async () => {
    const { add, list } = ownBrand()
    await add([
      { colour: "Rot", size: "S" },
      { colour: "Blau", size: "M" },
    ])
    expect(await list({ colour: "red", size: "M" })).toEqual([])
    expect(await list({ colour: ["red", "blue"], size: "m" })).toMatchObject([{ colour: "Blau" }])
    expect(await list({ colour: "red,blue", size: "38,5,S,M" })).toHaveLength(2)
  })

  it("needs one variant to have both the size and the price, and shows the lowest that matches", async () => {
    const { add, list } = ownBrand()
    const { variants } = await add([
      { size: "M", price: 15900, salePrice: 11900 },
      { size: "2XL", price: 15900 },
    ])
    expect(await list({ size: "2XL", sale: true })).toEqual([])
    expect(await list({ size: "2XL", maxPrice: 12000 })).toEqual([])
    expect(await list({ size: "XXL" })).toMatchObject([{ price: 15900, referencePrice: null, priceVaries: false }])
    expect(await list()).toMatchObject([{ price: 11900, referencePrice: 15900, priceVaries: true }])

    await changeVariant(shop, variants[0], { stock: 0 })
    expect(await list()).toMatchObject([{ price: 15900, priceVaries: false }])
  })

  it("filters colours by family and keeps their names", async () => {
    const { add, list } = ownBrand()
    await add(["navy", "Marine", "dunkelblau", "Rain"].map((colour) => ({ colour })))
    expect((await list({ colour: "blue" })).map(({ colour }) => colour)).toEqual(["dunkelblau", "Marine", "navy"])
    expect(await list({ colour: "other" })).toMatchObject([{ colour: "Rain" }])
  })

  it("takes a category by slug or by either name, with all that lies below it", async () => {
    const { add, list } = ownBrand()
    await add([{}], { category: "Dresses > Maxi Dresses" })
    await add([{}], { category: "Kleider" })
    await add([{}], { category: "Sneaker" })
    const counts = { dresses: 2, Kleider: 2, "maxi-dresses": 1, Schuhe: 1, trainers: 1, boots: 0, zelte: 0, "%": 0 }
    for (const [category, count] of Object.entries(counts))
      expect(await list({ category }), category).toHaveLength(count)
  })

  it("shows a unisex piece in both departments, and once in none", async () => {
    const { add, list } = ownBrand()
    await add([{}], { department: ["women", "men"] })
    const lists = await Promise.all(["women", "men", "kids", undefined].map((department) => list({ department })))
    expect(lists.map(({ length }) => length)).toEqual([1, 1, 0, 1])
  })

  it("needs the chosen size itself to be in the chosen store", async () => {
    const { add, list } = ownBrand()
    const { variants } = await add([{ size: "S", price: 4000 }, { size: "M" }, { size: "L" }])
    const store = await addStoreWith(shop, [variants[1]], [variants[2]])
    expect(await list({ store })).toMatchObject([{ price: 5000, priceVaries: false }])
    expect(await list({ store, size: ["S", "L"] })).toEqual([])
    expect(await list({ store: randomUUID() })).toEqual([])
  })
})

describe("paging", () => {
  const colours = (count) => Array.from({ length: count }, (_, index) => ({ colour: `Ton ${index}` }))

  it.each(["relevance", "newest", "price_asc", "price_desc"])(
    "by %s neither repeats nor skips when prices are equal and products arrive",
    async (sort) => {
      const { add, brand } = ownBrand()
      const before = [await add(colours(30), { name: "Kleid" }), await add(colours(30), { name: "Sommerkleid" })]
      const seen = []
      let cursor
      do {
        const page = await shop.call(listingRoutes.products, { brand, q: "kleid", sort, cursor })
        seen.push(...page.items.map(({ colourwayId }) => colourwayId))
        cursor = page.nextCursor
        await add(colours(2), { name: "Kleid" })
      } while (cursor)

      expect(new Set(seen).size).toBe(seen.length)
      expect(seen).toEqual(
        expect.arrayContaining(before.flatMap(({ variants }) => variants.map((one) => one.colourwayId))),
      )
    },
  )

  it("refuses a cursor that is broken or belongs to another list", async () => {
    const { add, brand } = ownBrand()
    await add(colours(25))
    const list = { brand, sort: "price_asc" }
    const { nextCursor: cursor } = await shop.call(listingRoutes.products, list)
    expect(await shop.call(listingRoutes.products, { ...list, cursor })).toMatchObject({
      items: [{}],
      nextCursor: null,
    })

    const wrong = [
      { sort: "newest" },
      { size: "M" },
      { cursor: `1${cursor}` },
      { cursor: "99999999999.1.x" },
      { cursor: "'" },
    ]
    for (const change of wrong) {
      const answer = await shop.send(listingRoutes.products, { ...list, cursor, ...change })
      expect([answer.status, answer.body.code]).toEqual([422, "invalid_cursor"])
    }
  })
})
