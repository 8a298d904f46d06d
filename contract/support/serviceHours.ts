import { berlinClock } from "../stores/berlinCalendar"
import { hoursOn, type WeeklyHours } from "../stores/hours"

export const WEEKDAY_HOURS = { opens: "08:00", closes: "20:00" }
export const SATURDAY_HOURS = { opens: "08:00", closes: "18:00" }

const SERVICE_HOURS: WeeklyHours = [...Array.from({ length: 5 }, () => [WEEKDAY_HOURS]), [SATURDAY_HOURS], []]

const DAY = 24 * 3_600_000

/** Times are Berlin's. `on` is an instant within the day on which the service opens again. */
export type ServiceState =
  { isOpen: true; closes: string } | { isOpen: false; opens: string; daysAhead: number; on: number }

export function serviceStateAt(instant: Date): ServiceState {
  const { day, time } = berlinClock(instant)
  // Steps from noon stay within their days when the clocks change.
  const noon = Date.parse(`${day}T12:00:00Z`)

  for (let daysAhead = 0; ; daysAhead++) {
    const on = noon + daysAhead * DAY
    const span = hoursOn(SERVICE_HOURS, new Date(on)).find(({ closes }) => daysAhead > 0 || time < closes)
    if (!span) continue
    if (daysAhead === 0 && span.opens <= time) return { isOpen: true, closes: span.closes }
    return { isOpen: false, opens: span.opens, daysAhead, on }
  }
}
