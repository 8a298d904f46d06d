import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Trends", en: "Trends" },
  add: { de: "Neuer Trend", en: "New trend" },
  search: { de: "Titel suchen", en: "Search titles" },
  empty: { title: { de: "Noch keine Trends", en: "No trends yet" } },
  choose: { de: "Wählen Sie einen Trend", en: "Choose a trend" },
  hint: {
    de: "Ein Trend ist eine Auswahl von Artikeln ohne Enddatum. Die Startseite zeigt die neuesten.",
    en: "A trend is a choice of items without an end date. Home shows the latest ones.",
  },
}

export const useTrendTexts = defineTexts("trendEditor", {
  add: sectionTexts.add,
  pictureHint: { de: "Hochformat, am besten 900 × 1200.", en: "Portrait, ideally 900 × 1200." },
})
