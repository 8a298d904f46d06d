import { formatMoney } from "@zwirn/contract/money"
import { debtsOf } from "#modules/finance/accounts"
import { INVOICE_DAYS } from "#modules/finance/howToPay"
import { paymentDeclined, type BankMethod } from "./paymentMethod"

const overLimit = (limit: number) =>
  paymentDeclined({
    de: `Auf Rechnung können insgesamt höchstens ${formatMoney(limit, "de")} offen sein. Mit dieser Bestellung wäre es mehr.`,
    en: `At most ${formatMoney(limit, "en")} can be open on invoice in all. This order would take you over that.`,
  })

export const invoice: BankMethod = {
  kind: "bank",
  id: "invoice",
  name: { de: "Rechnung", en: "Invoice" },
  description: {
    de: `Erst anprobieren, dann zahlen: per Überweisung innerhalb von ${INVOICE_DAYS} Tagen nach dem Versand.`,
    en: `Try on first, pay later: by bank transfer within ${INVOICE_DAYS} days of shipping.`,
  },

  // One customer's orders take turns at the lock on their cart, so two can't both slip under the limit.
  async accept({ settings }, tx, { customerId, amount }) {
    const { withMethod, fromReturnedDebits } = await debtsOf(tx, customerId, invoice.id)
    if (withMethod + fromReturnedDebits + amount > settings.INVOICE_LIMIT) throw overLimit(settings.INVOICE_LIMIT)
    return {}
  },
}
