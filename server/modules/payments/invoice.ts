import { formatMoney } from "@zwirn/contract/money"
import { prepared } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"
import type { PaymentMethod } from "./paymentMethod"

const overLimit = (limit: number) =>
  new Refusal(422, "payment_declined", {
    de: `Auf Rechnung können insgesamt höchstens ${formatMoney(limit, "de")} offen sein. Mit dieser Bestellung wäre es mehr.`,
    en: `At most ${formatMoney(limit, "en")} can be open on invoice in all. This order would take you over that.`,
  })

const OPEN_AMOUNT = prepared(`
  SELECT coalesce(sum(total), 0) AS open FROM orders
  WHERE user_id = $1 AND payment_method = 'invoice' AND status <> 'cancelled'`)

export const invoice: PaymentMethod = {
  id: "invoice",
  name: { de: "Rechnung", en: "Invoice" },
  description: {
    de: "Erst anprobieren, dann zahlen: per Überweisung innerhalb von 14 Tagen nach dem Versand.",
    en: "Try on first, pay later: by bank transfer within 14 days of shipping.",
  },

  // One customer's orders take turns at the lock on their cart, so two can't both slip under the limit.
  async charge({ settings }, tx, { orderId, customerId, amount }) {
    const { open } = await tx.one<{ open: number }>(OPEN_AMOUNT, [customerId])
    if (open + amount > settings.INVOICE_LIMIT) throw overLimit(settings.INVOICE_LIMIT)
    return { reference: orderId }
  },
}
