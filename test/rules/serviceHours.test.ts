import { berlinClock } from "@zwirn/contract/stores/berlinCalendar"
import { serviceStateAt } from "@zwirn/contract/support/serviceHours"
import { expect, it } from "vitest"

it.each([
  ["before a Monday's start", "2027-01-11T07:59:59+01:00", "opens 2027-01-11 08:00, in 0 days"],
  ["at a Monday's start", "2027-01-11T08:00:00+01:00", "open until 20:00"],
  ["in a Friday's last minute", "2027-01-15T19:59:59+01:00", "open until 20:00"],
  ["at a Friday's end", "2027-01-15T20:00:00+01:00", "opens 2027-01-16 08:00, in 1 days"],
  ["in a Saturday's last minute", "2027-01-16T17:59:00+01:00", "open until 18:00"],
  ["at a Saturday's end", "2027-01-16T18:00:00+01:00", "opens 2027-01-18 08:00, in 2 days"],
  ["on a Sunday", "2027-01-17T12:00:00+01:00", "opens 2027-01-18 08:00, in 1 days"],
  ["when it is Monday only in Berlin", "2027-01-17T23:30:00Z", "opens 2027-01-18 08:00, in 0 days"],
  ["in summer time", "2027-07-05T06:00:00Z", "open until 20:00"],
  ["on Good Friday", "2027-03-26T10:00:00+01:00", "opens 2027-03-27 08:00, in 1 days"],
  ["before Easter and the change of clocks", "2027-03-27T23:30:00+01:00", "opens 2027-03-30 08:00, in 3 days"],
])("customer service %s", (_when, instant, expected) => {
  const state = serviceStateAt(new Date(instant))
  const told = state.isOpen
    ? `open until ${state.closes}`
    : `opens ${berlinClock(new Date(state.on)).day} ${state.opens}, in ${state.daysAhead} days`
  expect(told).toBe(expected)
})
