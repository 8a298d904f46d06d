import { randomUUID } from "node:crypto"

const NUMBERS = [-1, 0, 1.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 99_999_999, Number.MAX_SAFE_INTEGER, 1e308, 5e-324]
const DAYS = ["0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30"]
const INSTANTS = ["0000-01-01T00:00:00Z", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59.9999999999-23:59"]
const TEXTS = [
  "",
  " ",
  "\0",
  "a\0b",
  "a\ud800",
  "'\"; --",
  "%_\\",
  "!(a | :* &",
  "{a,}",
  "$1 $&",
  "🧵",
  "\u0301",
  "\u200b",
]
const NAMES_IN_JAVASCRIPT = ["__proto__", "constructor"]
const LONG_TEXTS = [13, 30, 100, 1000, 4000].flatMap((length) => ["9", "ﷺ"].map((letter) => letter.repeat(length)))
const LINKS = ["https://zwirn.example/\0", "https://zwirn.example/\ud800", "https://["]
const CURSORS = [
  "1.1.a",
  "99999999999.99999999999.a",
  ...[13, 15, 16, 20].map((digits) => `${"9".repeat(digits)}-${"9".repeat(digits)}`),
  ...INSTANTS.map((instant) => `${instant}_${randomUUID()}`),
]
const NESTED = JSON.parse(`${'{"a":['.repeat(500)}${"]}".repeat(500)}`)
const WRONG_TYPES = [undefined, null, true, [], {}, [[]], [null], { toString: 1, length: 1e9 }, NESTED]

const ODD_VALUES = [NUMBERS, DAYS, INSTANTS, TEXTS, NAMES_IN_JAVASCRIPT, LONG_TEXTS, LINKS, CURSORS, WRONG_TYPES].flat()

/** What may come in place of a sound value: an odd one, an unknown id, itself twice, or itself with one such inside. */
export function oddValuesFor(sound) {
  const parts = Array.isArray(sound) || sound?.constructor === Object ? Object.entries(sound) : []
  const replacing = (key, odd) => (Array.isArray(sound) ? sound.with(Number(key), odd) : { ...sound, [key]: odd })
  return [
    ...ODD_VALUES,
    randomUUID(),
    [sound, sound].flat(),
    ...parts.flatMap(([key, part]) => oddValuesFor(part).map((odd) => replacing(key, odd))),
  ]
}
