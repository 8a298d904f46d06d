import { randomUUID } from "node:crypto"
import { FIRST_DAY } from "../../support/shopPerFile"

// A field gets the first of these that its schema accepts.
const samples = () => [
  "probe",
  "a longer probe",
  randomUUID(),
  "probe@kunden.example",
  "01067",
  "123456",
  "4006381333931",
  "DE89370400440532013000",
  "https://zwirn.example/probe",
  "0a".repeat(32),
  "10:00",
  FIRST_DAY,
  "2027-01-04T10:00:00.000Z",
  1,
  0,
  100,
  true,
]

function candidatesFor(schema, name, given) {
  const { shape, element, items, options, entries, values, innerType, in: piped } = schema.def
  const sample = (inner, field = name) => sampleInput(inner, given, field)

  if (shape) {
    const full = Object.fromEntries(Object.entries(shape).map(([field, inner]) => [field, sample(inner, field)]))
    // A rule across fields may allow only one of two.
    return [
      full,
      ...Object.keys(full)
        .reverse()
        .map((field) => ({ ...full, [field]: undefined })),
    ]
  }
  if (element) return [[sample(element)], []]
  if (items) return [items.map((item) => sample(item))]
  if (options) return options.map((option) => sample(option))
  if (entries || values) return values ?? Object.values(entries)
  if (innerType || piped) return [sample(innerType ?? piped), undefined, null, ...samples()]
  return [given(name), ...samples(), {}]
}

/** A value that a zod schema accepts, or else the nearest guess. A field takes `given(name)` if it can. */
export function sampleInput(schema, given = () => undefined, name = "") {
  const candidates = candidatesFor(schema, name, given)
  const accepted = candidates.findIndex((candidate) => schema.safeParse(candidate).success)
  return candidates[Math.max(accepted, 0)]
}
