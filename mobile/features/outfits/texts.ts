import { defineTexts } from "@/lib/i18n/defineTexts"

export const useOutfitTexts = defineTexts("outfits", {
  pieces_one: { de: "1 Teil", en: "1 piece" },
  pieces_other: { de: "{{count}} Teile", en: "{{count}} pieces" },
  add: { de: "Hinzufügen", en: "Add" },
  addNamed: { de: "Hinzufügen: {{name}}", en: "Add: {{name}}" },
  soldOut: { de: "Ausverkauft", en: "Sold out" },
  withdrawn: { de: "Nicht mehr im Sortiment", en: "No longer in our range" },
})
