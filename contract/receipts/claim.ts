import { z } from "zod"
import { holder, registryStatus } from "../cards/card"
import { saying } from "../fieldMessages"
import { cents, id, instant, line } from "../fields"
import { calendarDay } from "../typedDate"

export const CLAIM_DAYS = 90
export const MAX_PHOTO_MEGABYTES = 5
/** The longer side of a stored photo. A long receipt is still legible at this size. */
export const PHOTO_PIXELS = 2000

/** The same for `ab-0012 34` and `AB001234`. */
export const receiptKey = (number: string) =>
  number
    .normalize("NFKC")
    .replace(/[\s\p{Pd}\p{Cf}−]/gu, "")
    .toUpperCase()

export const receiptNumber = line(40).refine(
  (number) => /[\p{L}\p{N}]/u.test(number),
  saying({
    de: "Bitte geben Sie die Nummer so ein, wie sie auf dem Bon steht.",
    en: "Please enter the number as it is printed on the receipt.",
  }),
)

export const receiptAmount = cents.refine(
  (amount) => amount > 0,
  saying({ de: "Der Betrag muss größer als 0 sein.", en: "The amount must be greater than 0." }),
)

export const verdict = z.enum(["approved", "rejected"])
export const claimStatus = z.enum(["submitted", ...verdict.options])
export type ClaimStatus = z.infer<typeof claimStatus>

export const claim = z.object({
  id,
  storeName: z.string(),
  purchaseDate: calendarDay,
  receiptNumber: z.string(),
  amount: cents,
  hasPhoto: z.boolean(),
  status: claimStatus,
  agentNote: z.string().nullable(),
  createdAt: instant,
})
export type Claim = z.infer<typeof claim>

export const claimRecord = claim.extend({
  customer: holder,
  cardNumber: z.string(),
  cardStatus: registryStatus,
  decidedAt: instant.nullable(),
  /** The agent's name. */
  decidedBy: z.string().nullable(),
})
export type ClaimRecord = z.infer<typeof claimRecord>

/** An approved claim, or an online order on which the card saved something. */
export const purchase = z.object({
  id,
  channel: z.enum(["store", "online"]),
  /** The store's name, or the order's number. */
  label: z.string(),
  day: calendarDay,
  amount: cents,
})
export type Purchase = z.infer<typeof purchase>
