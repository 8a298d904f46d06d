import { defineTexts } from "@/lib/i18n/defineTexts"

export const useSearchTexts = defineTexts("search", {
  field: { de: "Marke oder Artikel", en: "Brand or item" },
  recent: { de: "Zuletzt gesucht", en: "Recent searches" },
  forget: { de: "Verlauf löschen", en: "Clear history" },
  prompt: { de: "Wonach suchen Sie?", en: "What are you looking for?" },
  promptHint: {
    de: "Zum Beispiel „blaues Hemd Herren“, eine Marke oder die Nummer vom Etikett.",
    en: "For example “blue shirt men”, a brand, or the number on a label.",
  },
  allResults: { de: "Alle Ergebnisse für „{{query}}“", en: "All results for “{{query}}”" },
  brands: { de: "Marken", en: "Brands" },
  categories: { de: "Kategorien", en: "Categories" },
  items: { de: "Artikel", en: "Items" },
})
