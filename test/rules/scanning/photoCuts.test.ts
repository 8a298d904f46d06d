import * as fc from "fast-check"
import { expect, it } from "vitest"
import { aimIn, cutsOf, MAX_PIXELS, scalingSteps } from "../../../mobile/lib/photoCuts"

const sizes = (min, max) => fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) })
const aims = fc.option(sizes(280, 1400).map(aimIn), { nil: undefined })

const aim = { preview: { width: 400, height: 800 }, frame: { width: 300, height: 150 } }

it.each([
  ["cropped to the preview, as on iOS", [2000, 4000], [100, 1550, 1800, 900]],
  ["wider than the preview, as on Android", [3000, 4000], [600, 1550, 1800, 900]],
  ["turned, as on an Android phone that is held flat", [4000, 3000], [1550, 600, 900, 1800]],
])("finds the guide frame and its margin in a photo that is %s", (_, photo, [originX, originY, width, height]) => {
  const [first] = cutsOf({ width: photo[0], height: photo[1] }, aim)
  expect(first.area).toEqual({ originX, originY, width, height })
})

it("widens to the frame's surroundings, but not to what the shopper could not see", () => {
  const [, second] = cutsOf({ width: 3000, height: 4000 }, aim)
  expect(second.area).toEqual({ originX: 500, originY: 667, width: 2000, height: 2666 })
})

it("searches a small picture from the gallery once, as it is", () => {
  const size = { width: 400, height: 300 }
  expect(cutsOf(size)).toEqual([{ area: { originX: 0, originY: 0, ...size }, size }])
})

it("cuts whole pixels from inside any photo, within the budget and without enlarging", async () => {
  await fc.assert(
    fc.property(sizes(1, 4096), aims, (photo, anyAim) => {
      for (const { area, size } of cutsOf(photo, anyAim)) {
        expect([...Object.values(area), ...Object.values(size)].every((n) => Number.isInteger(n) && n >= 0)).toBe(true)
        expect(area.originX + area.width).toBeLessThanOrEqual(photo.width)
        expect(area.originY + area.height).toBeLessThanOrEqual(photo.height)
        expect(size.width * size.height).toBeGreaterThan(0)
        expect(size.width * size.height).toBeLessThanOrEqual(Math.min(MAX_PIXELS.second, area.width * area.height))
      }
    }),
  )
})

it("reaches a cut's size in steps that at most halve it", async () => {
  await fc.assert(
    fc.property(sizes(16, 4096), aims, (photo, anyAim) => {
      for (const cut of cutsOf(photo, anyAim)) {
        const widths = [cut.area, ...scalingSteps(cut)].map(({ width }) => width)
        expect(widths.at(-1)).toBe(cut.size.width)
        widths.slice(1).forEach((width, index) => expect(widths[index] / width).toBeLessThanOrEqual(2))
      }
    }),
  )
})
