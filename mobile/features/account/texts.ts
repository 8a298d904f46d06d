import { defineTexts } from "@/lib/i18n/defineTexts"

export const useAccountTexts = defineTexts("account", {
  title: { de: "Mein Konto", en: "My account" },
  welcome: { de: "Willkommen bei Zwirn", en: "Welcome to Zwirn" },
  card: { de: "Kundenkarte", en: "Customer card" },
  cardHint: { de: "Vorteile und Kassenbons", en: "Benefits and receipts" },
  orders: { de: "Bestellungen", en: "Orders" },
  ordersHint: { de: "Lieferungen, Rechnungen und Retouren", en: "Deliveries, invoices and returns" },
  addresses: { de: "Adressen", en: "Addresses" },
  addressesHint: { de: "Wohin wir liefern", en: "Where we deliver" },
  language: { de: "Sprache", en: "Language" },
  signOut: { de: "Abmelden", en: "Sign out" },
  signedOut: { de: "Sie sind abgemeldet.", en: "You are signed out." },
})
