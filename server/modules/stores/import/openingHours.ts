import { fold } from "@zwirn/contract/fold"
import type { Span, WeeklyHours } from "@zwirn/contract/stores/hours"

const DAY_NAMES = [
  "mo|mon|montags?|monday",
  "di|tu|tue|tues|dienstags?|tuesday",
  "mi|we|wed|mittwochs?|wednesday",
  "do|th|thu|thurs|donnerstags?|thursday",
  "fr|fri|freitags?|friday",
  "sa|sat|samstags?|sonnabends?|saturday",
  "so|su|sun|sonntags?|sunday",
  // Holidays are closed anyway, so what is said of them is read and dropped.
  "ph|feiertag[es]?|holidays?",
]
const WEEK = [0, 1, 2, 3, 4, 5, 6]

const DAY = `(${DAY_NAMES.join("|")})(?![a-z])\\.?`
const TIME = "(\\d\\d?(?:[:.]\\d\\d){0,2}(?: ?[ap]m)?)"
const TOKEN = new RegExp(`[ ,;:|/&+]*(?:${DAY}(?:-${DAY})?|${TIME}-${TIME}|(?:off|closed|geschlossen|ruhetag))`, "gy")

const dayNumber = (name: string) => DAY_NAMES.findIndex((names) => new RegExp(`^(?:${names})$`).test(name))

function daysBetween(first: number, last: number) {
  return WEEK.filter((day) => (first <= last ? first <= day && day <= last : first <= day || day <= last))
}

function clockTime(text: string) {
  const [hour = 0, minute = 0] = text.match(/\d+/g)?.map(Number) ?? []
  const ofDay = text.endsWith("m") ? (hour % 12) + (text.endsWith("pm") ? 12 : 0) : hour
  return [ofDay, minute].map((part) => String(part).padStart(2, "0")).join(":")
}

const isSound = ({ opens, closes }: Span) =>
  opens < closes && closes <= "24:00" && [opens, closes].every((time) => time.slice(3) < "60")

/**
 * Reads `Mo-Fr 10:00-19:00; Sa 10:00-18:00` as OpenStreetMap writes it, and `Mo.–Fr. 9.30 bis 19 Uhr` as a shop door
 * does. A later rule replaces an earlier one for its days. Gives nothing unless all of the text is understood.
 */
export function parseOpeningHours(source: string): WeeklyHours | undefined {
  const text = fold(source)
    .replace(/uhr|(?<=\d ?)h\b|\b[ua]nd\b|\bvon\b/g, " ")
    .replace(/\s+/g, " ")
    .replace(/ ?(?:[-–—]|\bbis\b|\bto\b) ?/g, "-")
    .replace(/taglich|daily/g, "mo-so")
    .replace(/werktags/g, "mo-sa")

  const week: WeeklyHours = WEEK.map(() => [])
  let days = WEEK
  let awaitsHours = false
  let understood = 0

  for (const [token, firstDay, lastDay, opens, closes] of text.matchAll(TOKEN)) {
    understood += token.length
    if (firstDay) {
      days = [...(awaitsHours ? days : []), ...daysBetween(dayNumber(firstDay), dayNumber(lastDay ?? firstDay))]
      for (const day of days) week[day] = []
    } else if (opens && closes) {
      const span = { opens: clockTime(opens), closes: clockTime(closes).replace("00:00", "24:00") }
      if (!isSound(span)) return undefined
      for (const day of new Set(days)) week[day]?.push(span)
    }
    awaitsHours = firstDay !== undefined
  }
  return understood > 0 && !awaitsHours && /^[ ;,.]*$/.test(text.slice(understood)) ? week : undefined
}
