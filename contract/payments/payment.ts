import { z } from "zod"
import { saying } from "../fieldMessages"
import { cents, id, line } from "../fields"
import { debitableIban } from "./iban"

const namedMethod = z.object({ method: z.string(), name: z.string(), description: z.string() })

export const mandate = z.object({
  id,
  reference: z.string(),
  holder: z.string(),
  maskedIban: z.string(),
  signedOn: z.iso.date(),
})
export type Mandate = z.infer<typeof mandate>

/** What the customer has to enter for a method. */
const paymentForm = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("none") }),
  // Answered with `mandateId` for a saved mandate, or with `mandate` once the customer has accepted `wording`.
  z.object({ kind: z.literal("mandate"), wording: z.string(), saved: z.array(mandate) }),
  // Answered with `token`.
  z.object({ kind: z.literal("choice"), choices: z.array(z.object({ token: z.string(), label: z.string() })) }),
])
export type PaymentForm = z.infer<typeof paymentForm>

export const paymentOption = namedMethod.extend({ form: paymentForm })
export type PaymentOption = z.infer<typeof paymentOption>

export const newMandate = z.object({
  holder: line(70).refine(
    (name) => /\p{L}/u.test(name),
    saying({ de: "Bitte geben Sie den Namen zum Konto an.", en: "Please give the name on the account." }),
  ),
  iban: debitableIban,
  accepted: z
    .boolean()
    .refine(Boolean, saying({ de: "Bitte erteilen Sie das Mandat.", en: "Please accept the mandate." })),
})
export type NewMandate = z.infer<typeof newMandate>

export const paymentChoice = z.object({
  method: line(40),
  mandateId: id.optional(),
  mandate: newMandate.optional(),
  token: line(500).optional(),
})
export type PaymentChoice = z.infer<typeof paymentChoice>

/** Follows the money. `returned` is a debit that came back, and `void` means that nothing was paid or is owed. */
export const paymentStates = ["open", "settled", "returned", "partly_refunded", "refunded", "void"] as const
export type PaymentState = (typeof paymentStates)[number]

/** `dueOn` is a Berlin day, and null until the order has shipped. */
const howToPay = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("transfer"),
    dueOn: z.iso.date().nullable(),
    overdue: z.boolean(),
    recipient: z.string(),
    iban: z.string(),
    bic: z.string(),
    reference: z.string(),
    /** The content of the EPC QR code ("GiroCode") that banking apps read. Draw it at error correction level M. */
    qrCode: z.string(),
  }),
  z.object({
    kind: z.literal("debit"),
    /** The earliest day of the debit. */
    dueOn: z.iso.date().nullable(),
    maskedIban: z.string(),
    mandateReference: z.string(),
    creditorId: z.string(),
  }),
])
export type HowToPay = z.infer<typeof howToPay>

export const orderPayment = namedMethod.extend({
  state: z.enum(paymentStates),
  /** What a cancellation or returns have taken off the order's total. */
  credited: cents,
  received: cents,
  /** What the customer still has to pay. */
  open: cents,
  /** What the shop still has to pay back. */
  refundDue: cents,
  refunded: cents,
  /** Null if nothing is open, or if the method needs nothing from the customer. */
  howToPay: howToPay.nullable(),
  /** Why the payment failed, if it did. */
  failure: z.string().nullable(),
})
export type OrderPayment = z.infer<typeof orderPayment>
