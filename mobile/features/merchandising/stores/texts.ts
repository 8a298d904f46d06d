import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Filialen", en: "Stores" },
  add: { de: "Neue Filiale", en: "New store" },
  search: { de: "Name, Stadt oder Kürzel", en: "Name, city or code" },
  empty: { title: { de: "Noch keine Filialen", en: "No stores yet" } },
  choose: { de: "Wählen Sie eine Filiale", en: "Choose a store" },
  hint: {
    de: "Die Liste zeigt, wann jede Filiale zuletzt ihren Bestand gemeldet hat.",
    en: "The list shows when each store last reported its stock.",
  },
}

export const useStoreEditorTexts = defineTexts("storeEditor", {
  add: sectionTexts.add,
  address: { de: "Anschrift", en: "Address" },
  codeHint: { de: "Daran erkennen Bestands-Feeds die Filiale.", en: "Stock feeds identify the store by this code." },
  closedHint: { de: "Der Shop zeigt die Filiale nicht mehr.", en: "The shop no longer shows the store." },
  hoursHint: {
    de: "Etwa 10–19 oder 9:30–13, 14–18:30. An Sonntagen und bundesweiten Feiertagen gilt jede Filiale als geschlossen.",
    en: "Such as 10–19 or 9:30–13, 14–18:30. On Sundays and nationwide holidays every store counts as closed.",
  },
  dayClosed: { de: "geschlossen", en: "closed" },
  dayUnknown: { de: "nicht bekannt", en: "not known" },
  likeMonday: { de: "Alle Tage wie Montag", en: "Copy Monday to all days" },
  feed: { de: "Letzter Bestands-Feed", en: "Last stock feed" },
  feedOutdated: {
    de: "Der Shop kennzeichnet den Bestand dieser Filiale als möglicherweise veraltet.",
    en: "The shop marks this store's stock as possibly outdated.",
  },
  closed: { de: "Geschlossen", en: "Closed" },
  outdated: { de: "Veraltet", en: "Outdated" },
  noFeed: { de: "Kein Feed", en: "No feed" },
})
