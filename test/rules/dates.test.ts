import { calendarDay, parseDate, parseRecentDate, readDate } from "@zwirn/contract/typedDate"
import * as fc from "fast-check"
import { expect, test } from "vitest"

const TODAY = "2027-01-08"

test.each([
  ...["3.1.2027", "03.01.2027", "3.1.27", " 3. 1. 2027 ", "3,1,2027", "3 1 2027", "03012027", "3/1/2027", "03-01-27"],
  ...["2027-01-03", "2027/1/3", "20270103", "2027-01-03T00:00:00", "03.01.2027 14:32", "3.1.2027, 9:05 Uhr"],
  ...["3. Januar 2027", "3.\u00a0Jan. 27", "03-JAN-27", "3rd January 2027", "January 3, 2027"],
])("%j is 3 January 2027", (text) => expect(parseDate(text, TODAY)).toBe("2027-01-03"))

test.each([
  ...["", "gestern", "3.1.", "3.1.202", "31.4.2026", "29.2.2027", "0.1.2027", "3.0.2027", "3.13.2026", "13/13/2026"],
  ...["3.1.1899", "0000-00-00", "3 Foo 2027", "32245", "3012027", "1988", "2027-01-02T23:00:00Z", "1".repeat(100_000)],
])("%#: is not taken for a date", (text) => expect(parseDate(text, TODAY)).toBeUndefined())

test("a year of two digits is not in the future", () => {
  expect(["12.4.88", "12.4.05", "29.2.00"].map((text) => parseDate(text, TODAY))).toEqual([
    "1988-04-12",
    "2005-04-12",
    "2000-02-29",
  ])
})

test("a recent date needs no year, and a written year stands", () => {
  expect(["8.1.", "9.1", "24.12.", "24 Dez", "24/12", "9.1.27"].map((text) => parseRecentDate(text, TODAY))).toEqual([
    "2027-01-08",
    "2026-01-09",
    "2026-12-24",
    "2026-12-24",
    "2026-12-24",
    "2027-01-09",
  ])
})

test("slashes may have the month first, and dots never do", () => {
  expect(readDate("4/12/1988", TODAY)).toEqual({ dayFirst: "1988-12-04", monthFirst: "1988-04-12" })
  expect(readDate("4/30/1988", TODAY)).toEqual({ monthFirst: "1988-04-30" })
  expect(readDate("4.12.1988", TODAY)).toEqual({ dayFirst: "1988-12-04", monthFirst: "1988-12-04" })
})

test("reads back whatever German and British formats write", async () => {
  const dates = fc.date({ min: new Date("1930-01-01"), max: new Date(TODAY), noInvalidDate: true })
  const spellings = [fc.constantFrom("de-DE", "en-GB"), fc.constantFrom("short", "medium", "long")]
  await fc.assert(
    fc.property(dates, ...spellings, (date, locale, dateStyle) => {
      const written = date.toLocaleDateString(locale, { dateStyle, timeZone: "UTC" })
      expect(parseDate(written, TODAY)).toBe(date.toISOString().slice(0, 10))
    }),
  )
})

test("whatever is read is a day that routes accept", async () => {
  await fc.assert(
    fc.property(fc.stringMatching(/^\d{1,4}[./-]?\d{1,2}[./-]?\d{0,4}$/), (text) => {
      expect(calendarDay.optional().safeParse(parseRecentDate(text, TODAY)).success).toBe(true)
    }),
    { numRuns: 2000 },
  )
})
