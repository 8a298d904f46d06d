import { setTimeout as pause } from "node:timers/promises"
import type { Context } from "#platform/context"
import type { Queryable, Transaction } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"
import { providerFor, type ChargeOutcome, type PaymentMethod } from "./paymentMethod"

// The app gives up after 15 seconds, and should hear "pending" before that.
const PATIENCE_MILLISECONDS = 10_000
const PENDING: ChargeOutcome = { state: "pending" }

export interface OpenCharge {
  orderId: string
  method: string
  amount: number
  sealedToken: string
}

const tokenNeeded = () =>
  new Refusal(
    422,
    "token_needed",
    { de: "Bitte vervollständigen Sie Ihre Zahlungsangaben.", en: "Please complete your payment details." },
    { field: "payment.token" },
  )

/** Notes a charge before it is made, so that it is followed up whatever happens to this process. */
export async function openCharge(
  { secrets }: Context,
  tx: Transaction,
  charge: Omit<OpenCharge, "sealedToken">,
  token?: string,
) {
  if (!token) throw tokenNeeded()
  await tx.run("INSERT INTO open_charges VALUES ($1, $2, $3, $4)", [
    charge.orderId,
    charge.method,
    charge.amount,
    secrets.seal(token),
  ])
}

const OPEN_CHARGES = `SELECT order_id AS "orderId", method, amount, sealed_token AS "sealedToken" FROM open_charges`

export const listOpenCharges = (db: Queryable) => db.all<OpenCharge>(OPEN_CHARGES)

export const findOpenCharge = (db: Queryable, orderId: string) =>
  db.first<OpenCharge>(`${OPEN_CHARGES} WHERE order_id = $1`, [orderId])

/** Tells whether the charge was still open, which it is for only one of those who bring its outcome. */
export const closeCharge = async (db: Queryable, orderId: string) =>
  (await db.run("DELETE FROM open_charges WHERE order_id = $1", [orderId])) > 0

/** A provider that fails or is slow may have charged all the same, so either counts as pending. */
export function askProvider(
  { secrets, log }: Context,
  methods: PaymentMethod[],
  charge: OpenCharge,
  question: "charge" | "inquire",
) {
  const { orderId, amount } = charge
  async function ask() {
    try {
      const provider = providerFor(methods, charge.method)
      if (question === "inquire") return await provider.inquire(orderId)
      return await provider.charge({ orderId, amount, token: secrets.unseal(charge.sealedToken) })
    } catch (error) {
      log.error({ err: error, orderId }, "A payment provider failed")
      return PENDING
    }
  }
  return Promise.race([ask(), pause(PATIENCE_MILLISECONDS, PENDING, { ref: false })])
}
