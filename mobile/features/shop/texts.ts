import { defineTexts } from "@/lib/i18n/defineTexts"

export const useShopTexts = defineTexts("shop", {
  categories: { de: "Kategorien", en: "Categories" },
  brands: { de: "Marken A–Z", en: "Brands A–Z" },
  exclusiveOnly: { de: "Exklusive Marken", en: "Exclusive brands" },
  noBrand: { de: "Keine Marke gefunden", en: "No brand found" },
  allBrands: { de: "Alle Marken zeigen", en: "Show all brands" },
  jumpTo: { de: "Zu {{letter}} springen", en: "Jump to {{letter}}" },
  comingSoon: { de: "Hier ist gerade nichts zu haben", en: "Nothing is on offer here right now" },
  comingSoonHint: {
    de: "Schauen Sie bald wieder vorbei, oder stöbern Sie im übrigen Sortiment.",
    en: "Do come back soon, or browse the rest of our range.",
  },
})
