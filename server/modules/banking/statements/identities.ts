import { hash } from "node:crypto"
import type { Movement } from "./camt"

export type Unidentified = Omit<Movement, "identity" | "place"> & { bankReference?: string }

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

/** Gives a function that hashes marks, and numbers equal ones. */
function createMarker() {
  const seen = new Map<string, number>()
  return (...parts: unknown[]) => {
    const marks = JSON.stringify(parts)
    const twins = seen.get(marks) ?? 0
    seen.set(marks, twins + 1)
    return hash("sha256", `${marks}${twins}`, "base64url")
  }
}

/**
 * Gives a statement's movements their identities. A statement's id can change with each download, so an entry without
 * the bank's reference is told by its text and by the balance with which the statement begins its day. That is the same
 * in any order of the day's entries, and another in a statement that continues the day. Its place holds the balance
 * just before it instead.
 */
export function identify(movements: Unidentified[], opening: number | undefined, page: number): Movement[] {
  const sumBeforeDay = sumsBeforeDays(movements)
  const runningSums = new Map(sumBeforeDay)
  const balanceAfter = (sum = 0) => (opening === undefined ? `page ${page}` : opening + sum)
  const [identityOf, placeOf] = [createMarker(), createMarker()]

  return movements.map(({ bankReference, ...movement }) => {
    const { bookedOn, amount, iban, endToEndId, text } = movement
    const facts = [bookedOn, amount, iban, endToEndId]
    const sumBefore = runningSums.get(bookedOn) ?? 0
    runningSums.set(bookedOn, sumBefore + amount)
    if (bankReference) return { ...movement, identity: identityOf(bankReference, facts) }

    const words = text.replace(/\s/g, "")
    const identity = identityOf(balanceAfter(sumBeforeDay.get(bookedOn)), words, facts)
    return { ...movement, identity, place: placeOf(balanceAfter(sumBefore), words, facts) }
  })
}
