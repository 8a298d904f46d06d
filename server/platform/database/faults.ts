import pg from "pg"

export const NO_SUCH_DATABASE = "3D000"
export const NOT_PERMITTED = "42501"
export const LOCK_NOT_AVAILABLE = "55P03"
const UNIQUE_VIOLATION = "23505"

export const hasSqlState = (error: unknown, state: string) => error instanceof pg.DatabaseError && error.code === state

/** For a write whose unique value another transaction can take after it was seen to be free. */
export const refuseIfTaken = (refusal: () => Error) => (error: unknown) => {
  throw hasSqlState(error, UNIQUE_VIOLATION) ? refusal() : error
}

// Connection exceptions, insufficient resources, operator intervention, and the socket's own faults.
const OUTAGE_CODE = /^(08|53|57P|E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN))/
// pg raises these without a code.
const OUTAGE_MESSAGE = /^(timeout exceeded when trying to connect|Connection terminated|Client has encountered a conn)/

/** Whether the database is away or overloaded, so that the same call may succeed later. */
export const isOutage = (error: unknown) =>
  error instanceof Error &&
  (OUTAGE_MESSAGE.test(error.message) || ("code" in error && OUTAGE_CODE.test(String(error.code))))
