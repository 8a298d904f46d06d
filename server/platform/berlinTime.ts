import { berlinClock } from "@zwirn/contract/stores/berlinCalendar"
import { DateTime, type DurationLike } from "luxon"

/** The shop's days are Berlin days, whatever zone the machine is in. */
export const inBerlin = (instant: Date) => DateTime.fromJSDate(instant, { zone: "Europe/Berlin" })

export const berlinDay = (instant: Date) => berlinClock(instant).day

export const later = (instant: Date, duration: DurationLike) => inBerlin(instant).plus(duration).toJSDate()
