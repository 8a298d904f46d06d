import { storeRoutes } from "@zwirn/contract/stores/routes"
import { stockStatus } from "@zwirn/contract/stores/store"
import * as fc from "fast-check"
import { expect, test } from "vitest"
import { ean, importingShop } from "./importing"

const shop = importingShop()

// Enough for a feed to move its store's shared time of count while it passes over other entries.
const SIZES = 1300
const CODES = ["B1", "DD1"]

const span = fc.oneof(
  fc.tuple(fc.nat(150), fc.integer({ min: 1100, max: SIZES })),
  fc.nat(SIZES - 5).map((from) => [from, from + 5]),
  fc.constantFrom([0, 1200], [0, 5]),
)
const sometimes = fc.nat(4).map((number) => number === 4)
const feed = fc.record({ spans: fc.array(span, { minLength: 1, maxLength: 2 }), full: sometimes, dryRun: sometimes })

test("after any run of feeds, each entry is as if every row had been written with its time", async () => {
  const sizes = Array.from({ length: SIZES }, (_, size) => `Hose,${ean(size)},male,${size},50`)
  await shop.catalogue(`title,gtin,gender,size,price\n${sizes.join("\n")}`)
  await shop.stores("store_code,name,city,lat,lng\nB1,Mitte,Berlin,52,13\nDD1,Altmarkt,Dresden,51,13")
  const sizeOf = new Map(await shop.variants("v.id, v.size::integer"))
  const [productId] = await shop.variants("p.id")
  const stores = (await shop.call(storeRoutes.list)).stores.map(({ id }) => ({ id, entries: new Map(), fedAt: null }))

  for (const [minute, { spans, full, dryRun }] of fc.sample(feed, 20).entries()) {
    const now = new Date(Date.UTC(2027, 0, 4, 0, minute))
    const rows = spans.flatMap(([faulty, until], index) => {
      const named = Array.from({ length: until - faulty - 1 }, (_, n) => faulty + 1 + n)
      const quantityOf = (size) => (size % 9 === 0 ? minute % 4 : 1)
      const store = dryRun ? { entries: new Map(), fedAt: null } : stores[index]
      if (full) for (const size of store.entries.keys()) if (size !== faulty) store.entries.delete(size)
      store.fedAt = now.toISOString()
      for (const size of named) store.entries.set(size, `${stockStatus(quantityOf(size))} ${store.fedAt}`)
      return [`${ean(faulty)},viele`, ...named.map((size) => `${ean(size)},${quantityOf(size)}`)].map(
        (row) => `${CODES[index]},${row}`,
      )
    })
    await shop.stock(`store,ean,quantity\n${rows.join("\n")}`, { now, full, dryRun })

    for (const { id: storeId, entries, fedAt } of stores) {
      const { variants } = await shop.call(storeRoutes.stock, { storeId, productId })
      const expected = variants.map(({ variantId }) => entries.get(sizeOf.get(variantId)) ?? `none ${fedAt}`)
      expect(variants.map(({ status, updatedAt }) => `${status} ${updatedAt}`)).toEqual(expected)
    }
  }
})
