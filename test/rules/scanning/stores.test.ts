import { expect, it } from "vitest"
import { ageOf } from "../../../mobile/features/stores/age"
import { arrange } from "../../../mobile/features/stores/arrange"

it.each([
  ["2027-01-08T12:05+01:00", "2027-01-08T12:00+01:00", "now", 0],
  ["2027-01-08T11:00:01+01:00", "2027-01-08T12:00+01:00", "minutes", 59],
  ["2027-01-07T23:00+01:00", "2027-01-08T00:00+01:00", "hours", 1],
  ["2027-01-07T12:00+01:00", "2027-01-08T12:00+01:00", "days", 1],
  ["2027-01-06T23:30+01:00", "2027-01-08T00:30+01:00", "days", 2],
  // The day on which the clocks go back has 25 hours.
  ["2027-10-31T00:10+02:00", "2027-10-31T23:50+01:00", "hours", 24],
])("a count of %s is, at %s, told in %s: %i", (then, now, unit, count) => {
  expect(ageOf(new Date(then), new Date(now))).toEqual({ unit, count })
})

const entries = [
  { store: { id: "Berlin", lat: 52.52, lng: 13.405 } },
  { store: { id: "Hamburg", lat: 53.551, lng: 9.994 } },
  { store: { id: "München", lat: 48.137, lng: 11.575 } },
]

it("orders stores by their distance over the globe, the shopper's own included", () => {
  const arranged = arrange(entries, entries[1].store, "München")
  expect(arranged.map(({ store, kilometres }) => `${store.id} ${Math.round(kilometres)}`)).toEqual([
    "Hamburg 0",
    "Berlin 255",
    "München 612",
  ])
})

it("keeps the alphabet below the shopper's own store when there is no position", () => {
  expect(arrange(entries, undefined, "München").map(({ store }) => store.id)).toEqual(["München", "Berlin", "Hamburg"])
})
