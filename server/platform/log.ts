import { pino, type DestinationStream, type Logger } from "pino"
import type { Settings } from "./settings"

export type Log = Logger

const MAIL_ADDRESS = /[^\s<>"'(/]+@[^\s<>"')/]+/g

/**
 * Keeps only what tells where and why. The other fields of errors hold people's data: PostgreSQL's has the failing
 * row, the body parser's the whole body, and a mail server repeats the recipient.
 */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error }
  return {
    type: error.name,
    code: "code" in error ? error.code : undefined,
    stack: error.stack?.replace(MAIL_ADDRESS, "[address]"),
  }
}

export const createLog = (level: Settings["LOG_LEVEL"], destination?: DestinationStream): Log =>
  pino({ level, serializers: { err: describeError } }, destination)
