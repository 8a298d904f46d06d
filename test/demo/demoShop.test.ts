import { colourFamily } from "@zwirn/contract/catalogue/colours"
import { departments } from "@zwirn/contract/catalogue/department"
import { readEan } from "@zwirn/contract/ean"
import { describe, expect, test } from "vitest"
import { feedRows } from "../../dev/demo/catalogue/feed"
import { stockRows, storeRows } from "../../dev/demo/catalogue/stores"
import { piecesOf, planShop } from "../../dev/demo/inspiration/shop"

const distinct = (values: unknown[]) => new Set(values).size

describe.each(["small", "full"] as const)("the %s shop", (size) => {
  const { products, outfits, campaigns, trends } = planShop(size)
  const rows = products.flatMap(feedRows)

  test("is the same on every run", () => {
    expect(planShop(size).products).toEqual(products)
  })

  test("gives each variant its own SKU and its own valid EAN", () => {
    expect(distinct(rows.map(({ id }) => id))).toBe(rows.length)
    expect(distinct(rows.map(({ gtin }) => gtin))).toBe(rows.length)
    expect(rows.filter(({ gtin }) => readEan(gtin).ean !== gtin)).toEqual([])
  })

  test("shows no picture on two tiles", () => {
    expect(distinct(rows.map((row) => row.image_link))).toBe(products.flatMap(({ tiles }) => tiles).length)
  })

  test("names only colours that the colour filter knows", () => {
    expect(rows.filter(({ color }) => colourFamily(color) === "other")).toEqual([])
  })

  test("sells every piece that an outfit, campaign or trend shows, at the promised reduction", () => {
    for (const plan of [...outfits, ...campaigns, ...trends])
      for (const [index, { product, fabric }] of piecesOf(plan, products).entries()) {
        expect(feedRows(product).some((row) => row.color === fabric.colour && row.quantity > 0)).toBe(true)
        const { regular, sale = regular } = product.prices
        const promised = plan.looks[index]?.percentOff
        if (promised) expect(Math.floor((100 * (regular - sale)) / regular)).toBe(promised)
      }
  })

  test("fills Home in every department", () => {
    const running = campaigns.filter(({ days: [start], membersOnly }) => start <= 0 && !membersOnly)
    for (const plans of [outfits, running, trends])
      expect(new Set(plans.map(({ department }) => department))).toEqual(new Set(departments))
  })
})

test("the full shop has the range of a large retailer", () => {
  const { products } = planShop("full")
  expect(products.length).toBeGreaterThanOrEqual(2000)
  expect(distinct(products.map(({ brand }) => brand.name))).toBeGreaterThan(500)
  expect(distinct(products.map(({ garment }) => garment))).toBeGreaterThanOrEqual(24)
  expect(products.filter(({ prices }) => prices.sale).length / products.length).toBeCloseTo(0.2, 1)
  expect(storeRows.length).toBeGreaterThanOrEqual(20)
  expect(stockRows(products).length).toBeLessThan(200_000)
})

test("the small shop has more than a page of women's dresses in size M", () => {
  const dresses = planShop("small")
    .products.flatMap(feedRows)
    .filter((row) => row.product_type === "Kleider" && row.size === "M" && row.quantity > 0)
  expect(dresses.length).toBeGreaterThanOrEqual(30)
})
