import type { Department } from "@zwirn/contract/catalogue/department"
import type { Filter } from "@zwirn/contract/listing/filter"
import type { Facets } from "@zwirn/contract/listing/routes"

/** The filters that the shopper sets, as against what the list is about. */
export type Choice = Omit<Filter, "department" | "category" | "q">

export interface FilterProps {
  choice: Choice
  facets: Facets
  /** Whose sizes "my sizes" are. Without it, they are not offered. */
  department?: Department
  /** Whether the sheet shows no other filter. */
  isAlone: boolean
  onChange: (changes: Choice) => void
}

/** Adds or removes a value. An empty list becomes no filter. */
export function toggled<Value>(values: Value[] | undefined, value: Value) {
  const next = values?.includes(value) ? values.filter((other) => other !== value) : [...(values ?? []), value]
  return next.length > 0 ? next : undefined
}

/** A chosen value stays on offer when the other filters leave nothing of it, or it could not be switched off. */
export const withChosen = <Value>(counts: { value: Value; count: number }[], chosen: Value[] = []) => [
  ...counts,
  ...chosen.filter((value) => !counts.some((entry) => entry.value === value)).map((value) => ({ value, count: 0 })),
]

export const isSameSet = (left: string[] = [], right: string[] = []) =>
  left.length === right.length && left.every((value) => right.includes(value))
