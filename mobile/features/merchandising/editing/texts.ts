import { defineTexts } from "@/lib/i18n/defineTexts"

export const notAPhoto = { de: "Dieses Bild lässt sich nicht lesen.", en: "This picture can't be read." }

export const useEditingTexts = defineTexts("editing", {
  viewInShop: { de: "Im Shop ansehen", en: "View in the shop" },
  choose: { de: "Bitte wählen", en: "Please choose" },
  none: { de: "Keine", en: "None" },
  products_one: { de: "1 Produkt", en: "1 product" },
  products_other: { de: "{{count, number}} Produkte", en: "{{count, number}} products" },

  choosePicture: { de: "Bitte wählen Sie ein Bild.", en: "Please choose a picture." },
  fromPhotos: { de: "Aus Fotos", en: "From photos" },
  fromFile: { de: "Aus Datei", en: "From a file" },
  appearance: { de: "Darstellung", en: "Appearance" },
  preview: { de: "Vorschau", en: "Preview" },
  sampleTitle: { de: "Ihr Titel", en: "Your title" },
  englishHint: { de: "Bleibt er leer, erscheint der deutsche.", en: "If left empty, the German one is shown." },

  time: { de: "Uhrzeit", en: "Time" },
  timeOf: { de: "{{label}}: Uhrzeit", en: "{{label}}: time" },
  inBerlin: { de: "{{weekday}}, {{time}} Berliner Zeit", en: "{{weekday}}, {{time}} Berlin time" },
  publication: { de: "Veröffentlichung", en: "Publication" },
  publish: { de: "Im Shop zeigen", en: "Show in the shop" },
  publishHint: { de: "Ohne Haken bleibt es ein Entwurf.", en: "If unticked, it stays a draft." },
  draft: { de: "Entwurf", en: "Draft" },
  scheduled: { de: "Geplant", en: "Scheduled" },
  published: { de: "Im Shop", en: "Live" },

  selection: { de: "Artikel", en: "Items" },
  words: { de: "Suchbegriff (optional)", en: "Search words (optional)" },
  matches_one: { de: "1 Artikel passt gerade.", en: "1 item matches right now." },
  matches_other: {
    de: "{{count, number}} Artikel passen gerade.",
    en: "{{count, number}} items match right now.",
  },
  nothingMatches: {
    de: "Gerade passt kein Artikel. Die Liste im Shop wäre leer.",
    en: "No item matches right now. The list in the shop would be empty.",
  },

  yes: { de: "ja", en: "yes" },
  no: { de: "nein", en: "no" },
  fieldChanged: { de: "{{field}} geändert", en: "{{field}} changed" },
  added: { de: "Hinzugefügt: {{parts}}", en: "Added: {{parts}}" },
  variants: { de: "{{count}} Varianten", en: "{{count}} variants" },
})
