import { DateTime, type DurationLike } from "luxon"

/** The shop's days are Berlin days, whatever zone the machine is in. */
export const inBerlin = (instant: Date) => DateTime.fromJSDate(instant, { zone: "Europe/Berlin" })

export const berlinDay = (instant: Date) => inBerlin(instant).toFormat("yyyy-MM-dd")

export const later = (instant: Date, duration: DurationLike) => inBerlin(instant).plus(duration).toJSDate()
