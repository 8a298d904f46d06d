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

/**
 * Refuses work at once while `capacity` pieces of it are under way, since it would only wait until its caller has left.
 * Reading a body and sending an answer stay outside, so that slow callers use up no places.
 */
export function createGate(capacity: number) {
  let underWay = 0
  return {
    underWay: () => underWay,

    async pass<Result>(work: () => Promise<Result> | Result) {
      if (underWay >= capacity) throw overloaded()
      underWay++
      try {
        return await work()
      } finally {
        underWay--
      }
    },
  }
}

export type Gate = ReturnType<typeof createGate>
