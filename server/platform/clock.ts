/** All of the server's time comes from here, and none from SQL's now(), so that tests can move it. */
export interface Clock {
  now(): Date
}

export const systemClock: Clock = { now: () => new Date() }
