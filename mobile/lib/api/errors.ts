import type { RefusalBody } from "@zwirn/contract/refusal"

/** The server said no, and why. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(body.message)
  }
}

/** Nothing answered, or something other than our server did. */
export class Unreachable extends Error {}

export class TimedOut extends Error {}

/** Whether asking again would get the same answer. */
export const isFinalRefusal = (error: unknown): error is Refused =>
  error instanceof Refused && error.status < 500 && error.status !== 429

export const endsSession = (error: unknown) => error instanceof Refused && error.body.code === "session_ended"
