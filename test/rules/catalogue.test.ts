import { colourFamilies, colourFamilyTable } from "@zwirn/contract/catalogue/colourFamilies"
import { colourFamily } from "@zwirn/contract/catalogue/colours"
import { fitKey } from "@zwirn/contract/catalogue/fits"
import { lowestPricing, percentOff } from "@zwirn/contract/catalogue/prices"
import { compareSizes, sizeKey } from "@zwirn/contract/catalogue/sizes"
import * as fc from "fast-check"
import { describe, expect, it } from "vitest"

describe("sizes", () => {
  it.each([
    "XXS XS S S/M M L XL XXL 3XL",
    "2 4 10 34 36",
    "38 38.5 39",
    "56 62 92 98/104 110/116",
    "W30/L32 W30/L34 W31/L30",
  ])("sort as %s", async (run) => {
    const sizes = run.split(" ")
    await fc.assert(
      fc.property(fc.shuffledSubarray(sizes, { minLength: sizes.length }), (shuffled) => {
        expect(shuffled.toSorted(compareSizes)).toEqual(sizes)
      }),
    )
  })

  it.each([
    ["2xl", "XXL"],
    ["XXXL", "3XL"],
    ["X-Large", "XL"],
    ["38,5", "38.5"],
    ["w30 l32", "W30/L32"],
    ["98 / 104", "98/104"],
    ["Einheitsgröße", "One Size"],
  ])("%s and %s are one", (left, right) => expect(sizeKey(left)).toBe(sizeKey(right)))
})

describe("colours", () => {
  it.each([
    ["navy", "blue"],
    ["Marine", "blue"],
    ["dunkelblau", "blue"],
    ["Taubenblau", "blue"],
    ["blaugrün", "green"],
    ["Graumeliert", "grey"],
    ["Sand Blue", "blue"],
    ["Weiß/Rot", "white"],
    ["Textured", "other"],
    ["Nebelwald", "other"],
  ])("%s is %s", (name, family) => expect(colourFamily(name)).toBe(family))

  it("each family is found by its key and by its names", () => {
    for (const family of colourFamilies) {
      for (const name of [family, ...Object.values(colourFamilyTable[family].name)])
        expect(colourFamily(name)).toBe(family)
    }
  })
})

it("a fit has one key in all its spellings", () => {
  expect(["Slim Fit", "slim-fit", "SCHMAL"].map(fitKey)).toEqual(["slim", "slim", "slim"])
})

describe("prices", () => {
  it("70 after 80 is 12 % off", () => expect(percentOff(7000, 8000)).toBe(12))

  it("a percentage never promises more than the reduction, and misses it by less than one", async () => {
    await fc.assert(
      fc.property(fc.nat(1e6), fc.integer({ min: 1, max: 1e6 }), (price, reduction) => {
        const reference = price + reduction
        const percent = percentOff(price, reference)
        return percent * reference <= reduction * 100 && reduction * 100 < (percent + 1) * reference
      }),
    )
  })

  it("a colour's price is that of its cheapest size in stock", () => {
    const sizes = [3000, 4000, 5000].map((price, onlineStock) => ({ price, onlineStock }))
    expect(lowestPricing(sizes)).toMatchObject({ price: 4000, priceVaries: true })
    expect(lowestPricing(sizes.slice(0, 2))).toMatchObject({ price: 4000, priceVaries: false })
  })
})
