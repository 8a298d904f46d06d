import { languages } from "@zwirn/contract/language"
import { formatAmount, formatMoney, MAX_CENTS, parseMoney } from "@zwirn/contract/money"
import * as fc from "fast-check"
import { expect, it } from "vitest"

it("shows 3361 cents as each language writes them", () => {
  expect(formatMoney(3361, "de")).toBe("33,61\u00a0€")
  expect(formatMoney(3361, "en")).toBe("€33.61")
})

it.each([
  ["33,61", 3361],
  ["33.61", 3361],
  [" 49,9 ", 4990],
  ["49,-", 4900],
  ["5 €", 500],
  ["1.299,00 €", 129_900],
  ["1,299.00", 129_900],
  ["1 299,00", 129_900],
  ["1299.00 EUR", 129_900],
  ["29.9900", 2999],
])("reads %s", (text, cents) => expect(parseMoney(text)).toEqual({ cents }))

it.each([
  ["149.00 USD", "currency"],
  ["$5", "currency"],
  ["1.299", "ambiguous"],
  ["29.9951", "shape"],
  ["12 5", "shape"],
  ["-5", "shape"],
  ["1e3", "shape"],
  ["", "shape"],
  ["99999999999", "too_large"],
])("refuses %j as %s", (text, fault) => expect(parseMoney(text)).toEqual({ fault }))

it("reads back every amount that it shows, on a screen or in a form", async () => {
  await fc.assert(
    fc.property(fc.nat(MAX_CENTS), fc.constantFrom(...languages), (cents, language) => {
      expect(parseMoney(formatMoney(cents, language))).toEqual({ cents })
      expect(parseMoney(formatAmount(cents, language))).toEqual({ cents })
    }),
    { numRuns: 2_000 },
  )
})

it("gives whole cents or a fault for any text", async () => {
  await fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,'- €E") }), (text) => {
      const { cents, fault } = parseMoney(text)
      expect(Number.isSafeInteger(cents) && cents >= 0).toBe(fault === undefined)
    }),
    { numRuns: 2_000 },
  )
})
