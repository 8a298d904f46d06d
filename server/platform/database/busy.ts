import { setTimeout as pause } from "node:timers/promises"
import type { Text } from "@zwirn/contract/language"
import { Refusal } from "../http/refusal"

const PATIENCE_MILLISECONDS = 6_000
const FIRST_PAUSE = 100
const LONGEST_PAUSE = 800
// Their tries must leave most of the pool to others, and they themselves most of CALLS_AT_ONCE.
const MAX_WAITING = 100

/** Thrown in place of waiting for a lock that may be held for long, since a waiting transaction holds a connection. */
export class Busy extends Refusal {
  constructor(code: string, text: Text) {
    super(409, code, text, { retryAfterSeconds: 5 })
  }
}

/** Makes a function that tries again for a few seconds while an attempt is `Busy`. Then the caller gets the refusal. */
export function createPatience() {
  let waiting = 0
  return async <Result>(attempt: () => Promise<Result>) => {
    const deadline = performance.now() + PATIENCE_MILLISECONDS
    for (let longest = FIRST_PAUSE; ; longest = Math.min(longest * 2, LONGEST_PAUSE)) {
      try {
        return await attempt()
      } catch (error) {
        if (!(error instanceof Busy) || performance.now() > deadline || waiting >= MAX_WAITING) throw error
      }
      waiting++
      await pause((longest * (1 + Math.random())) / 2)
      waiting--
    }
  }
}
