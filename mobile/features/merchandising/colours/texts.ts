import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Farben", en: "Colours" },
  search: { de: "Farbnamen suchen", en: "Search colour names" },
  empty: { title: { de: "Der Shop kennt alle Farbnamen", en: "The shop knows all colour names" } },
  choose: { de: "Unbekannte Farbnamen", en: "Unknown colour names" },
  hint: {
    de: "Hier erscheinen Namen, die der Shop nicht kennt. Ordnen Sie sie einer Familie zu, damit der Farbfilter sie findet.",
    en: "Names that the shop doesn't know appear here. Assign each to a family, so that the colour filter finds it.",
  },
}

export const useColourTexts = defineTexts("colourEditor", {
  open: { de: "Offen", en: "Open" },
  familyHint: {
    de: "Gilt für alle Produkte mit diesem Farbnamen, auch aus späteren Importen. Der Name selbst bleibt.",
    en: "Applies to all products with this colour name, in later imports too. The name itself stays.",
  },
  samples: { de: "So sieht die Farbe aus", en: "What the colour looks like" },
})
