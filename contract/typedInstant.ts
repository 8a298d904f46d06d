import { z } from "zod"
import { saying } from "./fieldMessages"
import { berlinClock } from "./stores/berlinCalendar"
import { addDays, berlinToday, readDate, typedDay, writeDate } from "./typedDate"

const YEARS_AHEAD = 50
const RECENT_DAYS = 60

/** The year may be left out: `24.12.` is the next Christmas Eve, unless the last one was only weeks ago. */
function parseComingDate(text: string, today = berlinToday()) {
  const earliest = addDays(today, -RECENT_DAYS)
  const year = Number(earliest.slice(0, 4))
  const [day, yearAfter] = [year, year + 1].map((one) =>
    typedDay(readDate(text, String(year + YEARS_AHEAD), String(one))),
  )
  return day && day >= earliest ? day : (yearAfter ?? day)
}

const entries = z.object({
  day: z.string(),
  time: z.string(),
  /** What the fields were filled from. It keeps its seconds as long as they are left alone. */
  exact: z.string(),
})
export type TypedInstant = z.infer<typeof entries>

export function writeInstant(instant: string | null | undefined): TypedInstant {
  if (!instant) return { day: "", time: "", exact: "" }
  const { day, time } = berlinClock(new Date(instant))
  return { day: writeDate(day), time, exact: instant }
}

/** Reads a Berlin day and a time such as `9`, `9.30`, `0930` or `24:00`. Of an hour that comes twice, the first counts. */
export function parseInstant(typed: TypedInstant, today = berlinToday()) {
  const day = parseComingDate(typed.day, today)
  const [, hour, minute = "00"] = /^(\d\d?)(?:[:.,]?(\d\d))? ?(?:uhr|h)?$/i.exec(typed.time.trim()) ?? []
  if (!day || !hour) return undefined

  const time = `${hour.padStart(2, "0")}:${minute}`
  const wanted = time === "24:00" ? `${addDays(day, 1)}T00:00` : `${day}T${time}`
  const showsWanted = (moment: Date) => {
    const clock = berlinClock(moment)
    return `${clock.day}T${clock.time}` === wanted
  }
  return [typed.exact, `${wanted}:00+02:00`, `${wanted}:00+01:00`]
    .map((text) => new Date(text))
    .find((moment) => !Number.isNaN(moment.getTime()) && showsWanted(moment))
    ?.toISOString()
}

const notAnInstant = saying({
  de: "Bitte geben Sie Tag und Uhrzeit an, die es in Berlin gibt, etwa 24.12.2027 und 9:30.",
  en: "Please enter a day and a time that exist in Berlin, such as 24.12.2027 and 9:30.",
})

/** A form's pair of fields for a Berlin day and time, which gives the instant. */
export const typedInstant = entries
  .refine((typed) => parseInstant(typed) !== undefined, notAnInstant)
  .transform((typed) => parseInstant(typed) ?? "")

/** The same, but null while both are empty. */
export const typedInstantOrNone = entries
  .refine((typed) => (typed.day + typed.time).trim() === "" || parseInstant(typed) !== undefined, notAnInstant)
  .transform((typed) => parseInstant(typed) ?? null)
