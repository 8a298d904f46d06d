import type { Request, RequestHandler } from "express"
import ipaddr from "ipaddr.js"
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible"
import type { Context } from "../context"
import { workOnSchedule } from "../jobs/worker"
import { tooManyAttempts } from "./refusal"

const THIS_MACHINE = "loopback"

/** One IPv6 customer has a whole /64 to choose from, so that counts as one address. */
export function networkOf({ ip = "" }: Request) {
  if (!ipaddr.isValid(ip)) return "unknown"
  const address = ipaddr.process(ip)
  if (address.range() === "loopback") return THIS_MACHINE
  return address.toByteArray().slice(0, 8).join(".")
}

function refuse(verdict: unknown): never {
  throw verdict instanceof RateLimiterRes ? tooManyAttempts(verdict.msBeforeNext) : verdict
}

/** A coarse limit on all calls, counted in each process. The machine's own checks and benchmarks are exempt. */
export function limitCalls(perMinute: number): RequestHandler {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 })
  return async (request, _response, next) => {
    const network = networkOf(request)
    if (network !== THIS_MACHINE) await limiter.consume(network).catch(refuse)
    next()
  }
}

/** A limit on guesses or mails. It is counted in PostgreSQL, so that it holds across processes. */
export interface AttemptLimit {
  name: string
  attempts: number
  seconds: number
}

const counterFor = ({ db }: Context, limit: AttemptLimit) =>
  new RateLimiterPostgres({
    storeClient: db.pool,
    storeType: "pool",
    tableName: "attempt_counters",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.attempts,
    duration: limit.seconds,
  })

/** Counts an attempt, or refuses it with 429. Call it before the transaction, so that a failed attempt counts too. */
export async function countAttempt(context: Context, limit: AttemptLimit, subject: string) {
  await counterFor(context, limit).consume(context.secrets.fingerprint(subject)).catch(refuse)
}

export async function forgetAttempts(context: Context, limit: AttemptLimit, subject: string) {
  await counterFor(context, limit).delete(context.secrets.fingerprint(subject))
}

// The counters run on the system's time, which their library reads.
export const counterSweeper = workOnSchedule("sweep-attempt-counters", "10 * * * *", ({ db }) =>
  db.run("DELETE FROM attempt_counters WHERE expire < $1", [Date.now()]),
)
