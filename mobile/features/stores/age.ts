import { berlinClock } from "@zwirn/contract/stores/berlinCalendar"

const MINUTE = 60_000
const HOUR = 60 * MINUTE
const DAY = 24 * HOUR

const berlinDayNumber = (instant: Date) => Date.parse(berlinClock(instant).day) / DAY

/** How long ago something was, as people say it. What a phone's slow clock puts in the future was just now. */
export function ageOf(then: Date, now: Date) {
  const elapsed = now.getTime() - then.getTime()
  const days = berlinDayNumber(now) - berlinDayNumber(then)
  if (elapsed < MINUTE) return { unit: "now", count: 0 } as const
  if (elapsed < HOUR) return { unit: "minutes", count: Math.floor(elapsed / MINUTE) } as const
  if (elapsed < DAY || days === 0) return { unit: "hours", count: Math.floor(elapsed / HOUR) } as const
  return { unit: "days", count: days } as const
}
