import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Rabattcodes", en: "Codes" },
  add: { de: "Neuer Rabattcode", en: "New discount code" },
  search: { de: "Anfang des Codes", en: "Start of the code" },
  empty: { title: { de: "Noch keine Rabattcodes", en: "No discount codes yet" } },
  choose: { de: "Wählen Sie einen Rabattcode", en: "Choose a discount code" },
  hint: { de: "Ein Code wird im Warenkorb eingelöst.", en: "A code is redeemed in the cart." },
}

export const useCodeTexts = defineTexts("codeEditor", {
  add: sectionTexts.add,
  discount: { de: "Rabatt", en: "Discount" },
  code: { de: "Code", en: "Code" },
  codeHint: {
    de: "Groß- und Kleinschreibung spielt keine Rolle. Der Code lässt sich später nicht umbenennen.",
    en: "Letter case doesn't matter. The code can't be renamed later.",
  },
  kind: { de: "Art des Rabatts", en: "Kind of discount" },
  percent: { de: "Prozent", en: "Percentage" },
  amount: { de: "Betrag", en: "Amount" },
  from: { de: "{{discount}} ab {{minimum}}", en: "{{discount}} from {{minimum}}" },
  validity: { de: "Gültigkeit", en: "Validity" },
  noEnd: { de: "Ohne Ende gilt der Code unbefristet.", en: "Without an end, the code doesn't expire." },
  activeHint: { de: "Ohne Haken ist der Code pausiert.", en: "If unticked, the code is paused." },
  limits: { de: "Einlösungen", en: "Uses" },
  unlimited: { de: "Unbegrenzt", en: "Unlimited" },
  used: { de: "{{count, number}}× eingelöst", en: "Used {{count, number}}×" },

  valid: { de: "Gültig", en: "Valid" },
  paused: { de: "Pausiert", en: "Paused" },
  coming: { de: "Geplant", en: "Scheduled" },
  expired: { de: "Abgelaufen", en: "Expired" },
  usedUp: { de: "Aufgebraucht", en: "Used up" },
})
