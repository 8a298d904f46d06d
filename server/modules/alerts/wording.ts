import { describeVariant } from "@zwirn/contract/catalogue/describeVariant"
import type { Article } from "@zwirn/contract/catalogue/product"
import type { Language, Text } from "@zwirn/contract/language"
import { formatMoney } from "@zwirn/contract/money"
import type { OrderNews } from "#modules/orders/news"

export interface Words {
  title: Text
  body: Text
}

export const campaignWords = ({ title, membersOnly }: { title: string; membersOnly: boolean }): Words => ({
  title: { de: title, en: title },
  body: membersOnly
    ? { de: "Ab jetzt, und nur mit Ihrer Kundenkarte.", en: "On now, and only with your customer card." }
    : { de: "Die Aktion hat begonnen. Jetzt entdecken.", en: "It has just begun. Take a look." },
})

// No former price is named: PAngV §11 allows only the lowest of the last 30 days, which the product's page shows.
export const priceDropWords = ({ brand, name }: Article, price: number): Words => ({
  title: { de: "Ihr Favorit ist günstiger", en: "Your favourite costs less" },
  body: {
    de: `${name} von ${brand} kostet jetzt ${formatMoney(price, "de")}.`,
    en: `${name} by ${brand} is now ${formatMoney(price, "en")}.`,
  },
})

export function restockWords(article: Article): Words {
  const { brand, name } = article
  const withVariant = (piece: string, language: Language) =>
    [piece, describeVariant(article, language)].filter(Boolean).join(", ")
  return {
    title: { de: "Wieder da", en: "Back in stock" },
    body: { de: withVariant(`${name} von ${brand}`, "de"), en: withVariant(`${name} by ${brand}`, "en") },
  }
}

// These show on a locked phone, so they name no amounts.
const ORDER_TITLES: Record<OrderNews["kind"], Text> = {
  payment_declined: { de: "Ihre Zahlung wurde abgelehnt", en: "Your payment was declined" },
  expired: { de: "Storniert, da die Zahlung ausblieb", en: "Cancelled, as no payment arrived" },
  cancelled: { de: "Ihre Bestellung ist storniert", en: "Your order is cancelled" },
  shipped: { de: "Ihr Paket ist unterwegs", en: "Your parcel is on its way" },
  delivered: { de: "Ihr Paket ist angekommen", en: "Your parcel has arrived" },
  return_received: { de: "Ihre Rücksendung ist bei uns", en: "We have received your return" },
  return_rejected: { de: "Wir konnten Ihre Rücksendung nicht annehmen", en: "We couldn't accept your return" },
  payment_received: { de: "Ihre Zahlung ist eingegangen", en: "We have received your payment" },
  debit_returned: { de: "Bitte prüfen Sie Ihre Zahlung", en: "Please check your payment" },
  refunded: { de: "Ihre Erstattung ist unterwegs", en: "Your refund is on its way" },
}

export const orderWords = (kind: OrderNews["kind"], number: string): Words => ({
  title: ORDER_TITLES[kind],
  body: { de: `Bestellung ${number}`, en: `Order ${number}` },
})
