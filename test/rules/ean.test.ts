import { formatEan, readEan, withCheckDigit } from "@zwirn/contract/ean"
import * as fc from "fast-check"
import { expect, it } from "vitest"

const anyEan = fc.stringMatching(/^\d{12}$/).map(withCheckDigit)

it("reads a UPC-A and a GTIN-14 that starts with 0 as the same EAN-13", () => {
  for (const code of ["036000291452", "0036000291452", "00036000291452"]) {
    expect(readEan(code)).toEqual({ ean: "0036000291452" })
  }
})

it.each(["10036000291459", "96385074", "4,00638E+12", ""])("finds no EAN-13 in %j", (text) => {
  expect(readEan(text)).toEqual({ fault: "shape" })
})

it("reads a code as the label prints it", async () => {
  await fc.assert(fc.property(anyEan, (ean) => readEan(formatEan(ean)).ean === ean))
})

it("catches any one wrong digit", async () => {
  await fc.assert(
    fc.property(anyEan, fc.nat(12), fc.integer({ min: 1, max: 9 }), (ean, place, error) => {
      const mistyped = [...ean].with(place, String((Number(ean[place]) + error) % 10)).join("")
      expect(readEan(mistyped)).toEqual({ fault: "check_digit" })
    }),
  )
})
