import type { EmptyList } from "@/features/consoleKit/list/useListFilter"
import { defineTexts } from "@/lib/i18n/defineTexts"

export const emptyQueue: EmptyList = {
  icon: "check",
  title: { de: "Alles erledigt", en: "All done" },
  hint: { de: "Neues erscheint hier automatisch.", en: "Anything new appears here automatically." },
}

export const useAgentTexts = defineTexts("agent", {
  recentOrders: { de: "Letzte Bestellungen", en: "Recent orders" },
  next: { de: "Nächster Vorgang", en: "Next in the queue" },
  erased: { de: "Gelöschtes Konto", en: "Deleted account" },
  card: { de: "Kundenkarte", en: "Customer card" },
  now: { de: "gerade eben", en: "just now" },
  minutes: { de: "seit {{count}} Min.", en: "{{count}} min ago" },
  hours: { de: "seit {{count}} Std.", en: "{{count}} h ago" },
  days_one: { de: "seit gestern", en: "yesterday" },
  days_other: { de: "seit {{count}} Tagen", en: "{{count}} days ago" },
})
