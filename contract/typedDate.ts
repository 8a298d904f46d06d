import { z } from "zod"
import { saying } from "./fieldMessages"
import { fold } from "./fold"
import { berlinClock } from "./stores/berlinCalendar"

const DAY = 86_400_000
const EARLIEST_YEAR = 1900
const MAX_LENGTH = 60

export const addDays = (day: string, days: number) => new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10)

const MONTH_NAMES = [
  "january januar janner",
  "february februar",
  "march marz maerz mrz",
  "april",
  "may mai",
  "june juni",
  "july juli",
  "august",
  "september",
  "october oktober",
  "november",
  "december dezember",
].map((names) => names.split(" "))

const monthNumber = (month: string) =>
  Number(month) || MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(month))) + 1

const TIME_OF_DAY = /(?:,? |t)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m| uhr)?$/
const PLAIN_SPELLINGS = [
  /^(?<day>\d\d?)[., ] ?(?<month>\d\d?)(?:[., ] ?(?<year>\d\d|\d{4})?)?$/,
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>(?:19|20)\d\d)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[-. ]*(?<month>[a-z]{3,})[-., ]*(?<year>\d\d|\d{4})?$/,
  /^(?<month>[a-z]{3,})[. ]+(?<day>\d\d?)(?:st|nd|rd|th)?(?:,? (?<year>\d{4}))?$/,
]
const EITHER_WAY = /^(\d\d?)[-/](\d\d?)(?:[-/](\d\d|\d{4}))?$/

/** A year of two digits is the last such year up to `latest`'s. */
function dayOf({ day = "", month = "", year = "" }: Partial<Record<string, string>>, latest: string) {
  const latestYear = Number(latest.slice(0, 4))
  const fullYear = year.length === 2 ? latestYear - ((latestYear - Number(year)) % 100) : Number(year)
  const monthIndex = monthNumber(month) - 1
  const exists = new Date(Date.UTC(fullYear, monthIndex, Number(day))).getUTCMonth() === monthIndex
  if (!exists || fullYear < EARLIEST_YEAR) return undefined
  return `${fullYear}-${String(monthIndex + 1).padStart(2, "0")}-${day.padStart(2, "0")}`
}

/** The day that a text means if it has the day first, and if it has the month first. They differ for `3/1/2027`. */
export interface DateReadings {
  dayFirst?: string
  monthFirst?: string
}

/** Reads a date as people and spreadsheets write it: `3.1.2027`, `03012027`, `2027-01-03`, `3. Jan 27`, `3/1/27`. */
export function readDate(text: string, latest: string, unwrittenYear?: string): DateReadings {
  if (text.length > MAX_LENGTH) return {}
  const plain = fold(text).trim().replace(/\s+/g, " ").replace(TIME_OF_DAY, "")

  const [isEitherWay, first, second, year = unwrittenYear] = EITHER_WAY.exec(plain) ?? []
  if (isEitherWay) {
    return {
      dayFirst: dayOf({ day: first, month: second, year }, latest),
      monthFirst: dayOf({ day: second, month: first, year }, latest),
    }
  }
  const parts = PLAIN_SPELLINGS.find((spelling) => spelling.test(plain))?.exec(plain)?.groups
  const day = parts && dayOf({ ...parts, year: parts.year ?? unwrittenYear }, latest)
  return { dayFirst: day, monthFirst: day }
}

// Both of the shop's languages put the day first, and a form shows how it has read a date.
export const typedDay = ({ dayFirst, monthFirst }: DateReadings) => dayFirst ?? monthFirst

export const berlinToday = () => berlinClock(new Date()).day

export const parseDate = (text: string, today = berlinToday()) => typedDay(readDate(text, today))

/** The year may be left out: `24.12.` is the last Christmas Eve. */
export function parseRecentDate(text: string, today = berlinToday()) {
  const thisYear = Number(today.slice(0, 4))
  const [day, yearBefore] = [thisYear, thisYear - 1].map((year) => typedDay(readDate(text, today, String(year))))
  return day && day <= today ? day : (yearBefore ?? day)
}

/** A day for a form's field. With dots, it can be read in one way only. */
export const writeDate = (day: string) => day.split("-").reverse().join(".")

const notADate = saying({
  de: "Bitte geben Sie ein gültiges Datum ein: Tag, Monat und Jahr.",
  en: "Please enter a valid date: day, month and year.",
})

/** A day as routes carry it: `2027-01-03`. */
export const calendarDay = z.iso.date({ abort: true }).refine((day) => day >= String(EARLIEST_YEAR), notADate)

/** A form's field that takes a date as it is typed, and gives the day. */
export const typedDate = (parse: (text: string) => string | undefined) =>
  z
    .string()
    .refine((text) => parse(text) !== undefined, notADate)
    .overwrite((text) => parse(text) ?? text)
