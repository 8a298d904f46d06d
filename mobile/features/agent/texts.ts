import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTitles = {
  tickets: { de: "Anfragen", en: "Tickets" },
  claims: { de: "Kassenbons", en: "Receipts" },
  orders: { de: "Bestellungen", en: "Orders" },
  cards: { de: "Kundenkarten", en: "Cards" },
  payments: { de: "Zahlungen", en: "Payments" },
  bankFiles: { de: "Bankdateien", en: "Bank files" },
}

export const useAgentTexts = defineTexts("agent", {
  ...sectionTitles,
  status: { de: "Status", en: "Status" },
  allDone: { de: "Alles erledigt", en: "All done" },
  next: { de: "Nächster Vorgang", en: "Next in the queue" },
  erased: { de: "Gelöschtes Konto", en: "Deleted account" },
  card: { de: "Kundenkarte", en: "Customer card" },
  now: { de: "gerade eben", en: "just now" },
  minutes: { de: "seit {{count}} Min.", en: "for {{count}} min" },
  hours: { de: "seit {{count}} Std.", en: "for {{count}} h" },
  days_one: { de: "seit gestern", en: "since yesterday" },
  days_other: { de: "seit {{count}} Tagen", en: "for {{count}} days" },
})
