import { parseInstant, writeInstant } from "@zwirn/contract/typedInstant"
import * as fc from "fast-check"
import { expect, it } from "vitest"

it.each([
  ["24.12.2027", "9", "2027-12-24T08:00:00.000Z"],
  ["1.7.", "9.30 Uhr", "2027-07-01T07:30:00.000Z"],
  ["1.7.28", "0930", "2028-07-01T07:30:00.000Z"],
  ["30.12.", "930", "2026-12-30T08:30:00.000Z"],
  ["31.1.2027", "24:00", "2027-01-31T23:00:00.000Z"],
  // The clocks skip this hour in spring, and repeat it in autumn.
  ["28.3.2027", "2:30", undefined],
  ["31.10.2027", "2:30", "2027-10-31T00:30:00.000Z"],
  ["30.2.2027", "10", undefined],
  ["1.3.2027", "24:01", undefined],
  ["1.3.2027", "9:60", undefined],
  ["1.3.2027", "", undefined],
])("%s at %s in Berlin is %s", (day, time, instant) => {
  expect(parseInstant({ day, time, exact: "" }, "2027-01-08")).toBe(instant)
})

it("an instant that is left alone in its fields stays what it was", async () => {
  const moments = fc.date({ min: new Date("2020-01-01"), max: new Date("2060-01-01"), noInvalidDate: true })
  await fc.assert(
    fc.property(moments, (moment) => parseInstant(writeInstant(moment.toISOString())) === moment.toISOString()),
    { examples: [[new Date("2027-10-31T01:30:12Z")]] },
  )
})
