import type { Language } from "@zwirn/contract/language"
import type { Order } from "@zwirn/contract/orders/order"
import { asOption, type PaymentMethod } from "#modules/payments/paymentMethod"
import type { Context } from "#platform/context"
import type { StoredOrder } from "./queries"

export function presentOrder(
  { settings }: Context,
  methods: PaymentMethod[],
  { paymentMethod, placedAt, ...order }: StoredOrder,
  language: Language,
): Order {
  const method = methods.find(({ id }) => id === paymentMethod)
  return {
    ...order,
    placedAt: placedAt.toISOString(),
    // An order outlives a method that the shop no longer offers.
    payment: method ? asOption(method, language) : { method: paymentMethod, name: paymentMethod, description: "" },
    deliveryDays: settings.DELIVERY_DAYS,
  }
}
