import { z } from "zod"
import { count, instant } from "../fields"

/** Banks write 1 to 3 KB for an entry. */
export const MAX_STATEMENT_BYTES = 64 * 2 ** 20

/** All imported statements share one audit trail. */
export const STATEMENT_TRAIL = { kind: "bank_statement", id: "all" } as const

export const bankFileKinds = ["debits", "refunds"] as const
export type BankFileKind = (typeof bankFileKinds)[number]

/** A number of orders or payments, and their sum in cents. */
const tally = z.object({ count, total: count })

const orderMention = z.object({ id: z.string(), number: z.string() })
export type OrderMention = z.infer<typeof orderMention>

export const bankFile = tally.extend({
  id: z.int(),
  kind: z.enum(bankFileKinds),
  /** What the bank knows the file by. With `.xml`, it is the file's name. */
  messageId: z.string(),
  createdAt: instant,
})
export type BankFile = z.infer<typeof bankFile>

export const waitingBankWork = z.object({
  debits: tally,
  refunds: tally,
  unmatched: count,
  /** Orders with a refund due for money that came from no SEPA account, such as a cash deposit. */
  refundsWithoutAccount: z.array(orderMention),
})
export type WaitingBankWork = z.infer<typeof waitingBankWork>

const unmatchedCauses = [
  "no_order",
  "several_orders",
  "unexpected_amount",
  "other_currency",
  "returned_debit",
  "returned_refund",
  "outgoing",
] as const
export type UnmatchedCause = (typeof unmatchedCauses)[number]

export const unmatchedEntry = z.object({
  id: z.int(),
  bookedOn: z.iso.date(),
  /** In cents, and below 0 for money that left the account. */
  amount: z.int(),
  currency: z.string(),
  name: z.string().nullable(),
  maskedIban: z.string().nullable(),
  text: z.string(),
  cause: z.enum(unmatchedCauses),
})
export type UnmatchedEntry = z.infer<typeof unmatchedEntry>

/** It has no cause once it has been dealt with, and an order if it was assigned to one. */
export const bankEntry = unmatchedEntry.extend({
  cause: unmatchedEntry.shape.cause.nullable(),
  order: orderMention.nullable(),
})
export type BankEntry = z.infer<typeof bankEntry>

export const statementReport = z.object({
  booked: count,
  /** Entries that an earlier import had. */
  repeated: count,
  unmatched: z.array(unmatchedEntry),
})
export type StatementReport = z.infer<typeof statementReport>
