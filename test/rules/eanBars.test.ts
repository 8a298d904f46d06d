import { barsOf } from "@zwirn/contract/eanBars"
import { withCheckDigit } from "@zwirn/contract/ean"
import bwip from "bwip-js"
import * as fc from "fast-check"
import { expect, test } from "vitest"

test("a card's bars are those that another encoder draws", async () => {
  await fc.assert(
    fc.property(fc.stringMatching(/^\d{12}$/).map(withCheckDigit), (ean) => {
      const stripes = barsOf(ean).flatMap(({ start, width }, index, bars) =>
        bars[index + 1] ? [width, bars[index + 1].start - start - width] : [width],
      )
      expect(stripes).toEqual(bwip.raw({ bcid: "ean13", text: ean })[0].sbs)
    }),
  )
})
