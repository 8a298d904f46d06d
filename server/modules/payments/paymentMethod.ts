import type { Language, Text } from "@zwirn/contract/language"
import type { PaymentOption } from "@zwirn/contract/orders/order"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"

export interface Charge {
  orderId: string
  customerId: string
  amount: number
}

/** A way to pay. Entry points hand these to the server, and the app shows the ones that it lists. */
export interface PaymentMethod {
  id: string
  name: Text
  description: Text
  /** Runs once for an order, in its transaction. To decline, it throws a refusal with the reason. */
  charge(context: Context, tx: Transaction, charge: Charge): Promise<{ reference: string }>
}

export const asOption = (method: PaymentMethod, language: Language): PaymentOption => ({
  method: method.id,
  name: method.name[language],
  description: method.description[language],
})
