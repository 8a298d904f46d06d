import type { Language, Text } from "@zwirn/contract/language"
import type { PaymentChoice, PaymentForm } from "@zwirn/contract/payments/payment"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"

export interface Payer {
  customerId: string
  language: Language
}

interface Offer {
  id: string
  name: Text
  description: Text
  /** What the customer has to enter, if anything. */
  form?(context: Context, payer: Payer): Promise<PaymentForm> | PaymentForm
}

/** A method whose money moves through the retailer's bank account, after the order has shipped. */
export interface BankMethod extends Offer {
  kind: "bank"
  /** Runs in the order's transaction, so it calls nobody. To decline, it throws `paymentDeclined`. */
  accept(
    context: Context,
    tx: Transaction,
    payment: Payer & { amount: number; choice: PaymentChoice },
  ): Promise<{ mandateId?: string }>
}

export type ChargeOutcome =
  { state: "succeeded"; reference: string } | { state: "declined"; reason: Text } | { state: "pending" }

/** A method that calls a payment provider. It is never called inside a transaction, and any call may be repeated. */
export interface ProviderMethod extends Offer {
  kind: "provider"
  /** Charges once for each `orderId`. A further call gives the present outcome of that same charge. */
  charge(charge: { orderId: string; amount: number; token: string }): Promise<ChargeOutcome>
  /** Never charges. Gives nothing if the provider has no charge for the order. */
  inquire(orderId: string): Promise<ChargeOutcome | undefined>
  /** Pays back once for each `key`, from the charge with this reference. If it throws, it is tried again. */
  refund(refund: { key: string; reference: string; amount: number }): Promise<void>
}

/** A way to pay. Entry points hand these to the server, and the app shows the ones that it lists. */
export type PaymentMethod = BankMethod | ProviderMethod

export const paymentDeclined = (reason: Text) => new Refusal(422, "payment_declined", reason)

export function nameMethod(methods: PaymentMethod[], id: string, language: Language) {
  // An order outlives a method that the shop no longer offers.
  const method = methods.find((offered) => offered.id === id)
  return { method: id, name: method?.name[language] ?? id, description: method?.description[language] ?? "" }
}

export const paymentOptions = (context: Context, methods: PaymentMethod[], payer: Payer) =>
  Promise.all(
    methods.map(async (method) => ({
      ...nameMethod(methods, method.id, payer.language),
      form: (await method.form?.(context, payer)) ?? { kind: "none" as const },
    })),
  )

export function providerFor(methods: PaymentMethod[], id: string) {
  const method = methods.find((offered) => offered.id === id)
  if (method?.kind !== "provider") throw new Error(`The payment method ${id} is gone, but still has work to do`)
  return method
}
