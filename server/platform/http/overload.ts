import { Refusal } from "./refusal"

export const OVERLOADED = "overloaded"

const overloaded = () =>
  new Refusal(
    503,
    OVERLOADED,
    {
      de: "Im Shop ist gerade sehr viel los. Bitte versuchen Sie es gleich noch einmal.",
      en: "The shop is very busy right now. Please try again in a moment.",
    },
    { retryAfterSeconds: 2 },
  )

// Alone, a lane can then fill three quarters of the gate.
const HELD_PER_FREE_PLACE = 3

/**
 * Refuses work at once while too much of it is under way, since it would only wait until its caller has left. Reading a
 * body and sending an answer stay outside, so that slow callers use up no places.
 */
export function createGate(capacity: number) {
  let underWay = 0
  return {
    underWay: () => underWay,

    /** For one kind of work. However much of it piles up, such as pictures to scale, places are left for orders. */
    openLane() {
      let held = 0
      return async <Result>(work: () => Promise<Result> | Result) => {
        if (held >= HELD_PER_FREE_PLACE * (capacity - underWay)) throw overloaded()
        held++
        underWay++
        try {
          return await work()
        } finally {
          held--
          underWay--
        }
      }
    },
  }
}

export type Gate = ReturnType<typeof createGate>
