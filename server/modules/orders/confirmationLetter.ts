import type { User } from "@zwirn/contract/accounts/user"
import { describeVariant } from "@zwirn/contract/catalogue/describeVariant"
import { formatMoney } from "@zwirn/contract/money"
import { RETURN_DAYS, type Order } from "@zwirn/contract/orders/order"
import type { Letter } from "#platform/mail/letter"

const wording = ({ number, deliveryDays: { min, max } }: Order, name: string) => ({
  de: {
    subject: `Ihre Bestellung ${number} bei Zwirn`,
    title: "Vielen Dank für Ihre Bestellung",
    opening: `Guten Tag ${name},\nwir haben Ihre Bestellung ${number} erhalten. Sie ist in ${min} bis ${max} Werktagen bei Ihnen.`,
    shipping: "Versand",
    total: "Gesamt inkl. MwSt.",
    address: "Lieferadresse",
    payment: "Zahlungsart",
    returns: `Probieren Sie in Ruhe an: Die Rückgabe ist ${RETURN_DAYS} Tage lang ab der Zustellung kostenlos.`,
  },
  en: {
    subject: `Your Zwirn order ${number}`,
    title: "Thank you for your order",
    opening: `Hello ${name},\nwe have received your order ${number}. It will reach you in ${min} to ${max} working days.`,
    shipping: "Shipping",
    total: "Total incl. VAT",
    address: "Delivery address",
    payment: "Payment method",
    returns: `Take your time trying things on: returns are free for ${RETURN_DAYS} days from delivery.`,
  },
})

export function confirmationLetter(order: Order, { firstName, lastName, language }: User): Letter {
  const words = wording(order, `${firstName} ${lastName}`)[language]
  const { address, payment } = order
  const items = order.items.map((item) => ({
    label: `${item.quantity} × ${item.brand} ${item.name}`,
    detail: describeVariant(item, language),
    amount: formatMoney(item.unitPrice * item.quantity, language),
  }))

  return {
    subject: words.subject,
    title: words.title,
    blocks: [
      { paragraph: words.opening },
      {
        table: [
          ...items,
          { label: words.shipping, amount: formatMoney(order.shipping, language) },
          { label: words.total, amount: formatMoney(order.total, language), strong: true },
        ],
      },
      { heading: words.address, lines: [address.name, address.street, `${address.postcode} ${address.city}`] },
      { heading: words.payment, lines: [payment.name, payment.description] },
      { paragraph: words.returns },
    ],
  }
}
