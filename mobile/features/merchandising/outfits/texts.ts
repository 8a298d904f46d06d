import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Outfits", en: "Outfits" },
  add: { de: "Neues Outfit", en: "New outfit" },
  search: { de: "Titel suchen", en: "Search titles" },
  empty: { title: { de: "Noch keine Outfits", en: "No outfits yet" } },
  choose: { de: "Wählen Sie ein Outfit", en: "Choose an outfit" },
  hint: {
    de: "Outfits erscheinen auf der Startseite und bei jedem ihrer Teile.",
    en: "Outfits show on Home and with each of their pieces.",
  },
}

export const useOutfitEditorTexts = defineTexts("outfitEditor", {
  add: sectionTexts.add,
  pictureHint: { de: "Querformat, am besten 1600 × 1200.", en: "Landscape, ideally 1600 × 1200." },
  addPieces: { de: "Teile hinzufügen", en: "Add pieces" },
  searchPieces: { de: "Name, Marke, Farbe, EAN", en: "Name, brand, colour, EAN" },
  noPieces: {
    de: "In dieser Abteilung ist nichts Passendes lieferbar.",
    en: "Nothing of the kind is in stock in this department.",
  },
  done: { de: "Fertig · {{pieces}}", en: "Done · {{pieces}}" },
  moveUp: { de: "{{name}} nach oben", en: "Move {{name}} up" },
})
