import { spreadDiscount } from "@zwirn/server/modules/discounts/spread"
import * as fc from "fast-check"
import { expect, test } from "vitest"

const line = fc.record({ price: fc.nat(2_000_000), quantity: fc.integer({ min: 1, max: 5 }) })

test("a discount is spread to the cent, each piece within a cent of its exact share", () =>
  fc.assert(
    fc.asyncProperty(fc.array(line, { minLength: 1, maxLength: 100 }), fc.nat(), async (lines, wish) => {
      const subtotal = lines.reduce((sum, { price, quantity }) => sum + price * quantity, 0)
      const discount = wish % (subtotal + 1)
      const shares = spreadDiscount(discount, lines)

      expect(shares.flat().reduce((sum, share) => sum + share)).toBe(discount)
      lines.forEach(({ price, quantity }, at) => {
        expect(shares[at]).toHaveLength(quantity)
        for (const share of shares[at]) expect(Math.abs(share - (discount * price) / (subtotal || 1))).toBeLessThan(1)
      })
    }),
  ))

test("the odd cent goes to the largest remainder", () => {
  expect(
    spreadDiscount(10, [
      { price: 14, quantity: 1 },
      { price: 86, quantity: 1 },
    ]),
  ).toEqual([[1], [9]])
})
