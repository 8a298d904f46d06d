import { berlinClock, isHoliday } from "@zwirn/contract/stores/berlinCalendar"
import { hoursOn, isOpenAt } from "@zwirn/contract/stores/hours"
import { parseOpeningHours } from "@zwirn/server/modules/stores/import/openingHours"
import { inBerlin } from "@zwirn/server/platform/berlinTime"
import { expect, test } from "vitest"

const brief = (week) => week?.map((day) => day.map(({ opens, closes }) => `${opens}-${closes}`).join(","))

test.each([
  "Mo-Fr 09:30-19:00; Sa 10:00-18:00",
  "Mo-Sa 09:30-19:00; Sa 10:00-18:00; Su,PH off",
  "Mo.–Fr. 9.30 – 19 Uhr, Sa. 10–18 Uhr",
  "Montag bis Freitag: 9:30 bis 19:00 Uhr\nSamstag: 10 bis 18 Uhr\nSonntag und Feiertage geschlossen",
  "Mon-Wed, Thu & Fri 9:30am-7pm; Sat 10 am to 6 pm",
])("reads %j", (text) =>
  expect(brief(parseOpeningHours(text))).toEqual([...Array(5).fill("09:30-19:00"), "10:00-18:00", ""]),
)

test.each(["nach Vereinbarung", "Mo-Fr", "Mo 19-10", "Mo 10-25", "Mo 10:75-18", "Mo-Fr 10-19 außer im August"])(
  "doesn't guess at %j",
  (text) => expect(parseOpeningHours(text)).toBeUndefined(),
)

test("a store is closed at lunch, on Sundays and on holidays, by Berlin's clock", () => {
  const week = parseOpeningHours("Mo-So 10:00-13:00,14:00-19:00")
  const isOpen = (instant) => isOpenAt(week, new Date(instant))
  expect(["07:59", "08:00", "11:30", "16:59", "17:00"].map((time) => isOpen(`2027-07-05T${time}Z`))).toEqual([
    false,
    true,
    false,
    true,
    false,
  ])
  expect(hoursOn(week, new Date("2027-07-03T21:59Z"))).toHaveLength(2)
  expect(hoursOn(week, new Date("2027-07-03T22:00Z"))).toEqual([])
  expect(hoursOn(week, new Date("2027-05-06T10:00Z"))).toEqual([])
})

test("Berlin's clock agrees with the time zone database around every change", () => {
  for (let year = 2026; year < 2034; year++) {
    for (const month of [2, 9]) {
      const instants = Array.from({ length: 8 * 24 }, (_, hour) => new Date(Date.UTC(year, month, 24, hour)))
      expect(instants.map(berlinClock).map(({ day, time, weekday }) => `${day} ${time} ${weekday + 1}`)).toEqual(
        instants.map((instant) => inBerlin(instant).toFormat("yyyy-MM-dd HH:mm c")),
      )
    }
  }
})

test.each([
  [2027, "01-01 03-26 03-29 05-01 05-06 05-17 10-03 12-25 12-26"],
  [2038, "01-01 04-23 04-26 05-01 06-03 06-14 10-03 12-25 12-26"],
])("the holidays of %i", (year, expected) => {
  const days = Array.from({ length: 365 }, (_, index) =>
    new Date(Date.UTC(year, 0, index + 1)).toISOString().slice(0, 10),
  )
  expect(
    days
      .filter(isHoliday)
      .map((day) => day.slice(5))
      .join(" "),
  ).toBe(expected)
})
