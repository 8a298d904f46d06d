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

export const ODD_VALUES = [
  NUMBERS,
  DAYS,
  INSTANTS,
  TEXTS,
  NAMES_IN_JAVASCRIPT,
  LONG_TEXTS,
  LINKS,
  CURSORS,
  WRONG_TYPES,
].flat()

const partsOf = (value) => (Array.isArray(value) || value?.constructor === Object ? Object.entries(value) : [])

// A text that keeps its form, such as a cursor with other numbers, gets further than any of the above.
const NEAR_MISSES = [
  ...["0", "-1", "9".repeat(10), "9".repeat(20)].map((number) => (text) => text.replace(/\d+/g, number)),
  (text) => text.slice(0, -1),
  (text) => text.slice(0, text.length / 2),
  (text) => ` ${text.toUpperCase()} `,
]

/** Each puts something odd in place of a sound value: one of the above, an unknown id, or the value twice. */
const REPLACEMENTS = [
  ...ODD_VALUES.map((odd) => () => odd),
  ...NEAR_MISSES.map((distort) => (sound) => (typeof sound === "string" ? distort(sound) : NaN)),
  () => randomUUID(),
  (sound) => [sound, sound].flat(),
]

/** Outside a JSON body, everything travels as text. */
export const asText = (value) =>
  typeof value === "string" ? value.toWellFormed() : JSON.stringify(value)?.slice(0, 100)

/** Functions that each spoil one part, at any depth, of a value like `sample`. They find it by place, as keys may differ. */
export const spoilersFor = (sample) =>
  partsOf(sample).flatMap(([, part], place) =>
    [...REPLACEMENTS, ...spoilersFor(part)].map((spoil) => (sound) => {
      const [key, value] = partsOf(sound)[place]
      return Array.isArray(sound) ? sound.with(place, spoil(value)) : { ...sound, [key]: spoil(value) }
    }),
  )
