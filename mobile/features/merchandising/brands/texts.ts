import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Marken", en: "Brands" },
  add: { de: "Neue Marke", en: "New brand" },
  search: { de: "Marke suchen", en: "Search brands" },
  empty: { title: { de: "Noch keine Marken", en: "No brands yet" } },
  choose: { de: "Wählen Sie eine Marke", en: "Choose a brand" },
  hint: {
    de: "Der Shop zeigt eine Marke, sobald es von ihr etwas zu kaufen gibt.",
    en: "The shop shows a brand as soon as one of its items can be bought.",
  },
}

export const useBrandTexts = defineTexts("brandEditor", {
  add: sectionTexts.add,
  nameHint: {
    de: "Tragen Sie einen neuen Namen auch in Ihre Feeds ein, sonst legt der nächste Import die alte Marke wieder an.",
    en: "If you rename it, do so in your feeds too, or the next import adds the old brand again.",
  },
  exclusiveHint: {
    de: "Alle Artikel der Marke tragen dieses Etikett.",
    en: "All of the brand's items carry this label.",
  },
})
