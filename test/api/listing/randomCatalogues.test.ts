import { listingRoutes, PAGE_SIZE } from "@zwirn/contract/listing/routes"
import { saveTrend } from "@zwirn/server/modules/selections/trends"
import * as fc from "fast-check"
import { expect, it } from "vitest"
import { addProduct, changeProduct, changeVariant } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { addStoreWith, allTiles } from "./browsing"
import { plainCounts, plainTiles } from "./plainAnswer"

const shop = shopPerFile()

const BRANDS = ["Alma Roth", "Nordkai", "Émile & Fils"]
const SIZES = ["S", "M", "L", "38"]
const FITS = ["slim", "regular"]
const KINDS = [
  { name: "Sommerkleid", path: ["dresses"], foundBy: ["kleid"] },
  { name: "Lederjacke", path: ["outerwear", "jackets"], foundBy: ["jacke", "leder"] },
  { name: "Ledermantel", path: ["outerwear", "coats"], foundBy: ["leder"] },
]

const seldom = (arbitrary, weight = 3) => fc.oneof({ arbitrary: fc.constant(undefined), weight }, arbitrary)
const some = (values) => fc.subarray(values, { minLength: 1 })
const listOf = (entry, minLength, maxLength) => fc.array(entry, { minLength, maxLength, size: "max" })

// Few prices, so that many tiles share one.
const price = fc.constantFrom(2000, 3000, 4000, 5000)
const offer = { price, salePrice: seldom(price, 1), memberPrice: seldom(price, 1), stock: fc.nat(4) }

const product = fc.record({
  kind: fc.constantFrom(...KINDS),
  brand: fc.constantFrom(...BRANDS),
  department: fc.constantFrom(["women"], ["men"], ["women", "men"], ["kids"]),
  fit: seldom(fc.constantFrom(...FITS), 1),
  withdrawn: seldom(fc.constant(true), 9),
  variants: fc.uniqueArray(
    fc.record({
      colour: fc.constantFrom("Rot", "Marine", "Hellblau"),
      size: fc.constantFrom(...SIZES),
      inStore: fc.constantFrom(true, false, undefined),
      ...offer,
    }),
    { minLength: 1, maxLength: 8, selector: ({ colour, size }) => colour + size },
  ),
})

const filter = (rarity) =>
  fc.record({
    department: seldom(fc.constantFrom("women", "men"), rarity),
    category: seldom(fc.constantFrom("dresses", "outerwear", "jackets"), rarity),
    q: seldom(fc.constantFrom("kleid", "jacke", "leder"), rarity),
    brand: seldom(some(BRANDS), rarity),
    size: seldom(some(SIZES), rarity - 2),
    colour: seldom(some(["red", "blue"]), rarity),
    fit: seldom(some(FITS), rarity),
    minPrice: seldom(price, rarity),
    maxPrice: seldom(price, rarity),
    sale: seldom(fc.boolean(), rarity - 2),
    store: seldom(fc.constant(true), rarity),
  })

const visit = fc.record({
  chosen: filter(4),
  trendFilter: seldom(filter(7)),
  sort: fc.constantFrom("newest", "price_asc", "price_desc"),
  isMember: fc.boolean(),
})

async function stockShop(products, changes) {
  await shop.db.run("DELETE FROM listings")
  const variants = []
  for (const given of products) {
    const added = await addProduct(shop, { ...given, name: given.kind.name, category: given.kind.path.at(-1) })
    if (given.withdrawn) await changeProduct(shop, added.id, { withdrawn: true })
    variants.push(...added.variants.map((variant) => ({ ...given, ...variant })))
  }
  for (const [index, change] of changes) await changeVariant(shop, variants[index % variants.length], change)

  // Whether a price counts as reduced follows from its history, which prices.test.ts covers.
  const reduced = await shop.db.all("SELECT id FROM variants WHERE reference_price IS NOT NULL")
  return variants.map((variant) => ({ ...variant, reduced: reduced.some(({ id }) => id === variant.id) }))
}

const byValue = (counts) => Object.fromEntries(counts.map(({ value, count }) => [value, count]))

it("lists and counts as a plain reading of the rules does, after changes of price and stock", async () => {
  const holder = await addCustomer(shop, { card: "active" })
  let longestList = 0

  async function compare(products, changes, visits) {
    const variants = await stockShop(products, changes)
    const counted = (inStore) => variants.filter((variant) => variant.inStore === inStore)
    const store = await addStoreWith(shop, counted(true), counted(false))

    for (const { chosen, trendFilter, sort, isMember } of visits) {
      const filters = [chosen, trendFilter].filter(Boolean).map((one) => ({ ...one, store: one.store && store }))
      const trend =
        filters[1] &&
        (await saveTrend(shop.db, { title: "Trend", image: "/t", filter: filters[1], publishedAt: new Date(0) }))
      const [selection, as] = [{ ...filters[0], trend }, isMember ? holder : {}]

      const tiles = await allTiles(shop, { ...selection, sort }, as)
      expect(tiles).toMatchObject(plainTiles(variants, filters, sort, isMember))
      longestList = Math.max(longestList, tiles.length)

      const { category, ...facets } = await shop.call(listingRoutes.facets, selection, as)
      const counts = Object.entries(facets).map(([name, value]) => [
        name,
        Array.isArray(value) ? byValue(value) : value,
      ])
      expect(Object.fromEntries(counts)).toEqual(plainCounts(variants, filters, isMember))
    }
  }

  const changes = listOf(fc.tuple(fc.nat(), fc.record(offer)), 0, 40)
  await fc.assert(fc.asyncProperty(listOf(product, 15, 35), changes, listOf(visit, 30, 30), compare), {
    numRuns: 6,
    endOnFailure: true,
  })
  expect(longestList).toBeGreaterThan(PAGE_SIZE)
})
