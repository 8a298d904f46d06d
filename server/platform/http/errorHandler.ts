import type { ErrorRequestHandler } from "express"
import { z } from "zod"
import { isOutage } from "../database/faults"
import type { Log } from "../log"
import { languageOf } from "./input"
import { OVERLOADED } from "./overload"
import { Refusal, serverFault, tooLarge, unavailable, unreadableRequest } from "./refusal"

// Express and its body parser mark what the caller did wrong with a status.
const callersFault = z.object({ status: z.int().min(400).max(499) })

function asRefusal(error: unknown) {
  if (error instanceof Refusal) return error
  const status = callersFault.safeParse(error).data?.status
  if (status) return status === 413 ? tooLarge() : unreadableRequest(status)
  return isOutage(error) ? unavailable() : serverFault()
}

export const errorHandler =
  (log: Log): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    if (response.headersSent || response.destroyed) {
      log.warn({ err: error, method: request.method, path: request.path }, "A call broke off")
      return void response.destroy()
    }

    const { status, code, text, details } = asRefusal(error)
    // The query stays out of the log: it holds what people search for.
    if (status >= 500 && code !== OVERLOADED)
      log.error({ err: error, method: request.method, path: request.path }, "A call failed")

    const message = text[languageOf(request)]
    if (details.retryAfterSeconds) response.set("Retry-After", String(details.retryAfterSeconds))
    response
      .status(status)
      .set("Cache-Control", "no-store")
      .json({ code, message, fields: details.field ? { [details.field]: message } : undefined, ...details.body })
  }
