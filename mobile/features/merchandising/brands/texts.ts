import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Marken", en: "Brands" },
  add: { de: "Neue Marke", en: "New brand" },
  search: { de: "Marke suchen", en: "Search brands" },
  empty: { title: { de: "Noch keine Marken", en: "No brands yet" } },
  choose: { de: "Wählen Sie eine Marke", en: "Choose a brand" },
  hint: {
    de: "Der Shop zeigt eine Marke, sobald es von ihr etwas zu kaufen gibt.",
    en: "The shop shows a brand as soon as it has something to buy.",
  },
}

export const useBrandTexts = defineTexts("brandEditor", {
  add: sectionTexts.add,
  nameHint: {
    de: "Ändern Sie den Namen auch in Ihren Feeds, sonst legt der nächste Import die alte Marke wieder an.",
    en: "Change the name in your feeds too, or the next import adds the old brand again.",
  },
  exclusiveHint: {
    de: "Alle Artikel der Marke tragen dieses Etikett.",
    en: "All of the brand's items carry this label.",
  },
})
