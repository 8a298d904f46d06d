import { withParcelCheckDigit } from "@zwirn/server/modules/returns/parcelNumbers"
import { toSVG } from "bwip-js/node"
import * as fc from "fast-check"
import { expect, test } from "vitest"

// bwip-js refuses a number whose check digit is wrong.
test.each([
  ["identcode", "identcode", 11],
  ["gs1", "itf14", 13],
])("the %s check digit is the one that a barcode writer expects", async (scheme, bcid, length) => {
  for (const digits of await fc.sample(fc.stringMatching(new RegExp(`^\\d{${length}}$`)), 30)) {
    const number = withParcelCheckDigit(digits, scheme)
    expect(number).toHaveLength(length + 1)
    expect(() => toSVG({ bcid, text: number })).not.toThrow()
  }
})
