import { z } from "zod"
import { berlinClock, isHoliday } from "./berlinCalendar"

const timeOfDay = z.string().regex(/^\d\d:\d\d$/)
const span = z.object({ opens: timeOfDay, closes: timeOfDay })
export type Span = z.infer<typeof span>

/** Seven days from Monday. A day has no span if it is closed, and two if there is a lunch break. */
export const weeklyHours = z.array(z.array(span)).length(7)
export type WeeklyHours = z.infer<typeof weeklyHours>

const SUNDAY = 6

/** The hours of the Berlin day on which `instant` falls. Sundays and nationwide holidays are closed. */
export function hoursOn(hours: WeeklyHours, instant: Date): Span[] {
  const { weekday, day } = berlinClock(instant)
  return weekday === SUNDAY || isHoliday(day) ? [] : (hours[weekday] ?? [])
}

export function isOpenAt(hours: WeeklyHours, instant: Date) {
  const { time } = berlinClock(instant)
  return hoursOn(hours, instant).some(({ opens, closes }) => opens <= time && time < closes)
}
