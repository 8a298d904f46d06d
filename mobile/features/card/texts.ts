import { MAX_LINK_FAILURES, MIN_AGE } from "@zwirn/contract/cards/card"
import { CLAIM_DAYS } from "@zwirn/contract/receipts/claim"
import { defineTexts } from "@/lib/i18n/defineTexts"

export const useCardTexts = defineTexts("card", {
  title: { de: "Kundenkarte", en: "Customer card" },
  standard: { de: "Standard", en: "Standard" },
  premium: { de: "Premium", en: "Premium" },
  barcode: { de: "Barcode der Kartennummer {{digits}}", en: "Barcode of card number {{digits}}" },
  showAtTill: { de: "An der Kasse vorzeigen, auch ohne Netz", en: "Show it at the till, even without a connection" },
  blocked: { de: "Gesperrt", en: "Blocked" },
  blockedHint: {
    de: "Diese Karte ist gesperrt. Kartenpreise und kostenloser Versand gelten zurzeit nicht.",
    en: "This card is blocked, so card prices and free shipping don't apply for now.",
  },
  contactService: { de: "Kundenservice kontaktieren", en: "Contact customer service" },
  linkReplacement: { de: "Ersatzkarte verknüpfen", en: "Link a replacement card" },

  saved: { de: "Bisher gespart", en: "Saved so far" },
  prices: { de: "Kartenpreise", en: "Card prices" },
  shipping: { de: "Versand", en: "Shipping" },

  wouldSave: { de: "Mit Kundenkarte {{amount}} sparen", en: "Save {{amount}} with a customer card" },
  wouldSaveUpTo: { de: "Mit Kundenkarte bis zu {{amount}} sparen", en: "Save up to {{amount}} with a customer card" },
  onBoth: {
    de: "Artikel {{prices}} · Versand {{shipping}}",
    en: "Items {{prices}} · shipping {{shipping}}",
  },
  joinNow: { de: "Kostenlos und sofort gültig", en: "Free, and valid right away" },

  promise: { de: "Eine Karte.\nViele Vorteile.", en: "One card.\nSave on every order." },
  freeShipping: { de: "Immer kostenloser Versand", en: "Always free shipping" },
  freeShippingHint: { de: "Ohne Mindestbestellwert", en: "No minimum order" },
  offers: { de: "Kartenpreise und Aktionen", en: "Card prices and offers" },
  offersHint: { de: "Regelmäßig neu, nur für Sie", en: "New ones regularly, just for you" },
  receipts: { de: "Karte vergessen?", en: "Forgot your card?" },
  receiptsHint: {
    de: `Kassenbons ${CLAIM_DAYS} Tage lang nachtragen`,
    en: `Enter a receipt up to ${CLAIM_DAYS} days later`,
  },

  link: { de: "Karte verknüpfen", en: "Link card" },
  linkIntro: {
    de: "Sie haben schon eine Karte aus der Filiale? Dann ist sie ab jetzt immer dabei.",
    en: "Already have a card from one of our stores? From now on it's always with you.",
  },
  number: { de: "Kartennummer", en: "Card number" },
  numberHint: { de: "Die 13 Ziffern unter dem Barcode", en: "The 13 digits below the barcode" },
  birthDate: { de: "Geburtsdatum", en: "Date of birth" },
  birthDateProof: { de: "Wie in Ihrem Kartenantrag", en: "As on your card application" },
  lockNote: {
    de: `Nach ${MAX_LINK_FAILURES} Fehlversuchen ist das Verknüpfen eine Stunde lang gesperrt.`,
    en: `After ${MAX_LINK_FAILURES} failed attempts, linking is locked for an hour.`,
  },
  linked: { de: "Ihre Karte ist verknüpft.", en: "Your card is linked." },

  apply: { de: "Karte beantragen", en: "Apply for card" },
  applyIntro: {
    de: "Die Karte ist kostenlos und gilt sofort, online und in unseren Filialen. Uns fehlt nur Ihr Geburtsdatum.",
    en: "The card is free and valid right away, online and in our stores. All we need is your date of birth.",
  },
  minimumAge: { de: `Die Karte gibt es ab ${MIN_AGE} Jahren.`, en: `You must be ${MIN_AGE} or older.` },
  privacy: { de: "So gehen wir mit Ihren Daten um", en: "How we handle your data" },
  applyNow: { de: "Kostenlos beantragen", en: "Apply for free" },
  issued: { de: "Ihre Karte gilt ab sofort.", en: "Your card is ready." },
})
