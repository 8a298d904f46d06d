import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Produkte", en: "Products" },
  add: { de: "Neues Produkt", en: "New product" },
  search: { de: "Name, Marke oder EAN", en: "Name, brand or EAN" },
  empty: { title: { de: "Noch keine Produkte", en: "No products yet" } },
  choose: { de: "Wählen Sie ein Produkt", en: "Choose a product" },
  hint: {
    de: "Hier pflegen Sie Preise, Bestand, Bilder und Texte. Für viele Produkte auf einmal nutzen Sie einen Import.",
    en: "This is where you edit prices, stock, pictures and texts. An import changes many products at once.",
  },
}

export const viewTexts = {
  without_department: {
    label: { de: "Ohne Abteilung", en: "No department" },
    empty: { title: { de: "Jedes Produkt hat eine Abteilung", en: "Every product has a department" } },
  },
  withdrawn: {
    label: { de: "Ausgelistet", en: "Withdrawn" },
    empty: { title: { de: "Nichts ist ausgelistet", en: "Nothing is withdrawn" } },
  },
}

export const useProductEditorTexts = defineTexts("productEditor", {
  add: sectionTexts.add,
  without_department: viewTexts.without_department.label,
  withdrawn: viewTexts.withdrawn.label,
  soldOut: { de: "Ausverkauft", en: "Sold out" },
  supply_one: { de: "1 Farbe · {{stock, number}} Stück", en: "1 colour · {{stock, number}} in stock" },
  supply_other: {
    de: "{{count}} Farben · {{stock, number}} Stück",
    en: "{{count}} colours · {{stock, number}} in stock",
  },

  noDepartment: {
    de: "Ohne Abteilung erscheint das Produkt nicht im Shop.",
    en: "Without a department, the product doesn't show in the shop.",
  },
  withdrawnHint: {
    de: "Das Produkt ist nicht mehr zu finden und zu kaufen. Bestellungen bleiben, wie sie sind.",
    en: "The product can no longer be found or bought. Orders stay as they are.",
  },
  details: { de: "Texte und Angaben", en: "Texts and details" },

  colourways: { de: "Farben, Größen und Preise", en: "Colours, sizes and prices" },
  colours: { de: "Farben", en: "Colours" },
  unnamed: { de: "Ohne Namen", en: "Unnamed" },
  hasErrors: { de: "{{name}}, bitte prüfen", en: "{{name}}, please check" },
  addColour: { de: "Farbe hinzufügen", en: "Add a colour" },
  removeColour: { de: "Farbe entfernen", en: "Remove the colour" },
  inFamily: { de: "Im Farbfilter unter „{{family}}“.", en: "Under “{{family}}” in the colour filter." },
  unknownColour: { de: "Der Farbfilter kennt diesen Namen nicht.", en: "The colour filter doesn't know this name." },
  assign: { de: "Einer Farbfamilie zuordnen", en: "Assign it to a family" },

  picture: { de: "Bild {{number}}", en: "Picture {{number}}" },
  moveForward: { de: "{{name}} nach vorn", en: "Move {{name}} forward" },
  picturesHint: {
    de: "Hochformat 3:4. Listen zeigen das erste Bild.",
    en: "Portrait, 3:4. Lists show the first picture.",
  },

  cell: { de: "{{field}}, Größe {{size}}", en: "{{field}}, size {{size}}" },
  numbersOf: { de: "Größe {{size}}, {{ean}}: bearbeiten", en: "Size {{size}}, {{ean}}: edit" },
  newEan: { de: "Eigene EAN folgt", en: "In-house EAN follows" },
  eanHint: { de: "Ohne EAN vergibt der Shop eine eigene.", en: "Without one, the shop gives it an in-house EAN." },
  reserved: { de: "{{count}} davon bestellt", en: "{{count}} of them ordered" },
  struck: { de: "Streichpreis im Shop: {{price}}", en: "Struck through in the shop: {{price}}" },
  notStruck: {
    de: "Kein Streichpreis: In den 30 Tagen davor war der Preis schon so niedrig",
    en: "Nothing struck through: the price was already as low in the 30 days before",
  },
  removeSize: { de: "Größe entfernen", en: "Remove the size" },
  newSizes: { de: "Neue Größen", en: "New sizes" },
  newSizesHint: { de: "Trennen Sie mehrere mit Kommas.", en: "Separate several with commas." },
  addSizes: { de: "Größen hinzufügen", en: "Add sizes" },
  addCounted_one: { de: "1 Größe hinzufügen", en: "Add 1 size" },
  addCounted_other: { de: "{{count}} Größen hinzufügen", en: "Add {{count}} sizes" },
  copyPrices: { de: "Preise von Größe {{size}} übernehmen für", en: "Copy the prices of size {{size}} to" },
  thisColour: { de: "Alle Größen", en: "All sizes" },
  allColours: { de: "Alle Größen und Farben", en: "All sizes and colours" },
})
