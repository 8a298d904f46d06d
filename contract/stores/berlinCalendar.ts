// By arithmetic alone, so that the answer doesn't depend on what a phone's Intl knows of time zones.

const HOUR = 3_600_000
const DAY = 24 * HOUR
const [MARCH, OCTOBER] = [2, 9]

/** The EU changes its clocks at 01:00 UTC on the last Sunday of the month. */
function clockChange(year: number, month: number) {
  const lastDay = new Date(Date.UTC(year, month, 31, 1))
  return lastDay.getTime() - lastDay.getUTCDay() * DAY
}

/** What calendar and clock show in Berlin: `2027-03-01`, `23:30`, and the weekday from 0 for Monday. */
export function berlinClock(instant: Date) {
  const [moment, year] = [instant.getTime(), instant.getUTCFullYear()]
  const isSummer = moment >= clockChange(year, MARCH) && moment < clockChange(year, OCTOBER)
  const local = new Date(moment + (isSummer ? 2 : 1) * HOUR)
  const text = local.toISOString()
  return { day: text.slice(0, 10), time: text.slice(11, 16), weekday: (local.getUTCDay() + 6) % 7 }
}

/** Gauss's Easter formula in Lichtenberg's form. */
function easterSunday(year: number) {
  const century = Math.floor(year / 100)
  const skippedLeapDays = Math.floor((3 * century + 3) / 4)
  const lunarYear = year % 19
  const moon = (19 * lunarYear + 15 + skippedLeapDays - Math.floor((8 * century + 13) / 25)) % 30
  const fullMoon = 21 + moon - Math.floor((moon + Math.floor(lunarYear / 11)) / 29)
  const firstSunday = 7 - ((year + Math.floor(year / 4) + 2 - skippedLeapDays) % 7)
  return Date.UTC(year, MARCH, fullMoon + 7 - ((fullMoon - firstSunday) % 7))
}

const FIXED_HOLIDAYS = ["01-01", "05-01", "10-03", "12-25", "12-26"]
// Good Friday, Easter Monday, Ascension Day and Whit Monday.
const DAYS_FROM_EASTER = [-2, 1, 39, 50]

/** Whether a day, such as `2027-10-03`, is a public holiday in all of Germany. */
export const isHoliday = (day: string) =>
  FIXED_HOLIDAYS.includes(day.slice(5)) ||
  DAYS_FROM_EASTER.includes((Date.parse(day) - easterSunday(Number(day.slice(0, 4)))) / DAY)
