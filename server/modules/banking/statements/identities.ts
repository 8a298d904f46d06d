import { hash } from "node:crypto"
import type { Movement } from "./camt"

export type Unidentified = Omit<Movement, "identity"> & { bankReference?: string }

/** What had been booked in a statement before each of its days. */
function sumsBeforeDays(movements: Unidentified[]) {
  const sums = new Map<string, number>()
  let sum = 0
  for (const { bookedOn, amount } of movements.toSorted((a, b) => a.bookedOn.localeCompare(b.bookedOn))) {
    if (!sums.has(bookedOn)) sums.set(bookedOn, sum)
    sum += amount
  }
  return sums
}

/**
 * Gives a statement's movements their identities. A statement's id can change with each download, so an entry without
 * the bank's reference is told by its text and by the balance with which the statement begins its day. That is the same
 * in every download, and another in a statement that continues the day. Equal entries are numbered.
 */
export function identify(movements: Unidentified[], opening: number | undefined, page: number): Movement[] {
  const sumBefore = sumsBeforeDays(movements)
  const startOf = (day: string) => (opening === undefined ? `page ${page}` : opening + (sumBefore.get(day) ?? 0))
  const seen = new Map<string, number>()

  return movements.map(({ bankReference, ...movement }) => {
    const { bookedOn, amount, iban, endToEndId, text } = movement
    const origin = bankReference ?? [startOf(bookedOn), text.replace(/\s/g, "")]
    const marks = JSON.stringify([origin, bookedOn, amount, iban, endToEndId])
    const twins = seen.get(marks) ?? 0
    seen.set(marks, twins + 1)
    return { ...movement, identity: hash("sha256", `${marks}${twins}`, "base64url") }
  })
}
