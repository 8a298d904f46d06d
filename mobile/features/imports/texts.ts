import { MAX_UPLOAD_MEGABYTES } from "@zwirn/contract/imports/import"
import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Importe", en: "Imports" },
  add: { de: "Neuer Import", en: "New import" },
  empty: { title: { de: "Noch keine Importe", en: "No imports yet" } },
  choose: { de: "Wählen Sie einen Import", en: "Choose an import" },
  hint: {
    de: "Ein Import ändert viele Einträge auf einmal, aus einer CSV- oder Excel-Datei.",
    en: "An import changes many records at once, from a CSV or Excel file.",
  },
}

export const viewTexts = {
  console: { label: { de: "Von Hand", en: "By hand" } },
  systems: {
    label: { de: "Automatisch", en: "Automatic" },
    empty: {
      title: { de: "Keine Meldungen", en: "No feeds" },
      hint: {
        de: "Hier stehen die Bestände, die Lager und Filialen in den letzten 7 Tagen gesendet haben.",
        en: "The counts that warehouse and stores have sent in the last 7 days appear here.",
      },
    },
  },
}

export const useImportTexts = defineTexts("imports", {
  add: sectionTexts.add,
  safeHint: {
    de: "Sie sehen zuerst einen Probelauf. Geändert wird erst, wenn Sie ihn übernehmen.",
    en: "You see a dry run first. Nothing changes until you apply it.",
  },
  warehouse: { de: "Lagersystem", en: "Warehouse system" },
  till: { de: "Filialsystem", en: "Store system" },

  kindQuestion: { de: "Was enthält die Datei?", en: "What does the file contain?" },
  catalogue: { de: "Katalog", en: "Catalogue" },
  catalogueHint: {
    de: "Produkte, Varianten und Preise, etwa aus Google Merchant, Shopify oder einer eigenen Tabelle",
    en: "Products, variants and prices, from Google Merchant, Shopify or a table of your own",
  },
  stock: { de: "Bestände", en: "Stock" },
  stockHint: {
    de: "EAN oder Artikelnummer und Menge. Mit einer Filialspalte für die Filialen, sonst für das Lager",
    en: "EAN or SKU, and quantity. With a store column it counts the stores, otherwise the warehouse",
  },
  stores: { de: "Filialen", en: "Stores" },
  storesHint: {
    de: "Kürzel, Name, Anschrift, Koordinaten und Öffnungszeiten",
    en: "Code, name, address, coordinates and opening hours",
  },
  cards: { de: "Kundenkarten", en: "Customer cards" },
  cardsHint: {
    de: "Das Kartenregister mit Kartennummer, Geburtsdatum, Stufe und Status",
    en: "The card registry, with card number, date of birth, tier and status",
  },
  formats: {
    de: `CSV, TSV oder Excel (.xlsx), bis ${MAX_UPLOAD_MEGABYTES} MB`,
    en: `CSV, TSV or Excel (.xlsx), up to ${MAX_UPLOAD_MEGABYTES} MB`,
  },
  sending: { de: "{{name}} wird hochgeladen", en: "Uploading {{name}}" },
  exportTitle: { de: "Den Katalog in einer Tabelle bearbeiten", en: "Edit the catalogue in a spreadsheet" },
  exportHint: {
    de: "Der Export enthält alle Varianten mit dem jetzigen Lagerbestand. Löschen Sie die Spalte „quantity“, wenn ein späterer Import den Bestand nicht zurücksetzen soll.",
    en: "The export contains all variants with their present stock. Delete the column “quantity” so that a later import leaves the stock alone.",
  },
  export: { de: "Katalog exportieren", en: "Export the catalogue" },
  exportFile: { de: "zwirn-katalog-{{day}}.csv", en: "zwirn-catalogue-{{day}}.csv" },

  uploading: { de: "Unvollständig", en: "Incomplete" },
  checking: { de: "Wird geprüft", en: "Checking" },
  checked: { de: "Probelauf", en: "Dry run" },
  applying: { de: "Läuft", en: "Applying" },
  applied: { de: "Übernommen", en: "Applied" },
  failed: { de: "Fehler", en: "Failed" },
  discarded: { de: "Verworfen", en: "Discarded" },
  uploaded: { de: "Hochgeladen", en: "Uploaded" },
  goneHint: {
    de: "Diese Datei wurde nicht übernommen. Laden Sie sie neu hoch, wenn Sie sie noch brauchen.",
    en: "This file was not applied. Upload it again if you still need it.",
  },
  dryRunHint: {
    de: "Das ist ein Probelauf. Noch wurde nichts geändert.",
    en: "This is a dry run. Nothing has changed yet.",
  },
  noChangeHint: {
    de: "Die Datei enthält nichts, was der Shop nicht schon so führt.",
    en: "The file contains nothing that the shop doesn't have already.",
  },
  nothingAccepted: { de: "Keine Zeile der Datei lässt sich übernehmen.", en: "No row of the file can be applied." },
  appliedHint: { de: "Der Import wurde übernommen.", en: "The import has been applied." },
  personalHint: {
    de: "Die Datei enthält Geburtsdaten. Sie wird samt abgelehnten Zeilen beim Übernehmen gelöscht, sonst nach 30 Minuten.",
    en: "The file contains dates of birth. It is deleted with its refused rows when you apply it, or else after 30 minutes.",
  },
  missingColumn: {
    de: "Es fehlt eine Spalte für: {{fields}}.",
    en: "A column is missing for: {{fields}}.",
  },
  mapHint: { de: "Ordnen Sie sie zu und prüfen Sie erneut.", en: "Assign it and check again." },
  or: { de: " oder ", en: " or " },

  waiting: { de: "Wartet auf einen anderen Import", en: "Waiting for another import" },
  reading: { de: "Zeilen lesen", en: "Reading rows" },
  comparing: { de: "Mit dem Shop vergleichen", en: "Comparing with the shop" },
  saving: { de: "Speichern", en: "Saving" },
  rowsRead: { de: "{{rows, number}} Zeilen gelesen", en: "{{rows, number}} rows read" },
  keepsRunning: {
    de: "Sie können diese Seite verlassen. Der Import läuft weiter.",
    en: "You can leave this page. The import goes on.",
  },

  accepted: { de: "Angenommen", en: "Accepted" },
  refused: { de: "Abgelehnt", en: "Refused" },
  warnings: { de: "Hinweise", en: "Warnings" },
  acceptedCount: { de: "{{value, number}} angenommen", en: "{{value, number}} accepted" },
  refusedCount: { de: "{{value, number}} abgelehnt", en: "{{value, number}} refused" },
  products: { de: "Produkte", en: "Products" },
  colourways: { de: "Farben", en: "Colours" },
  variants: { de: "Varianten", en: "Variants" },
  brands: { de: "Marken", en: "Brands" },
  added: { de: "{{value, number}} neu", en: "{{value, number}} new" },
  changed: { de: "{{value, number}} geändert", en: "{{value, number}} changed" },
  removed: { de: "{{value, number}} entfallen", en: "{{value, number}} dropped" },
  unchanged: { de: "unverändert", en: "unchanged" },
  refusedRows: { de: "Abgelehnte Zeilen", en: "Refused rows" },
  download: { de: "Abgelehnte Zeilen herunterladen", en: "Download the refused rows" },
  refusedFile: { de: "abgelehnte-zeilen-{{day}}.csv", en: "refused-rows-{{day}}.csv" },
  place: { de: "Zeile {{row}} · {{within}}", en: "Row {{row}} · {{within}}" },
  likewise: { de: "und {{value, number}} weitere", en: "and {{value, number}} more" },
  differences: { de: "Geänderte Werte", en: "Changed values" },
  excerpt: { de: "Hier stehen nur die ersten Einträge.", en: "Only the first entries are shown here." },
  blank: { de: "leer", en: "empty" },

  columns: { de: "Spalten", en: "Columns" },
  ofSheet: { de: "Aus dem Blatt „{{sheet}}“", en: "From the sheet “{{sheet}}”" },
  columnsHint: {
    de: "Tippen Sie eine Spalte an, um sie anders zuzuordnen.",
    en: "Tap a column to assign it differently.",
  },
  column: { de: "Spalte „{{header}}“", en: "Column “{{header}}”" },
  sample: { de: "Erster Wert: {{sample}}", en: "First value: {{sample}}" },
  unused: { de: "Nicht verwendet", en: "Not used" },
  emptyColumns: { de: "Leere Spalten anzeigen ({{value}})", en: "Show empty columns ({{value}})" },
  options: { de: "Optionen", en: "Options" },
  department: { de: "Abteilung für Produkte ohne Angabe", en: "Department for products that name none" },
  noDepartment: { de: "Keine", en: "None" },
  full: { de: "Vollabgleich", en: "Full feed" },
  catalogueFull: {
    de: "Was die Datei nicht nennt, geht aus dem Verkauf.",
    en: "What the file leaves out goes off sale.",
  },
  stockFull: { de: "Was die Datei nicht nennt, hat keinen Bestand.", en: "What the file leaves out has no stock." },
  storesFull: { de: "Nicht genannte Filialen werden ausgeblendet.", en: "Stores that the file leaves out are hidden." },
  cardsFull: { de: "Nicht genannte Karten werden gesperrt.", en: "Cards that the file leaves out are blocked." },

  discardTitle: { de: "Import verwerfen?", en: "Discard the import?" },
  discardHint: {
    de: "Die hochgeladene Datei wird gelöscht. Im Shop ändert sich nichts.",
    en: "The uploaded file is deleted. Nothing changes in the shop.",
  },
  checkAgain: { de: "Erneut prüfen", en: "Check again" },
  outdated: {
    de: "Ihre Änderungen gelten erst nach einer neuen Prüfung.",
    en: "Your changes count only after a new check.",
  },
  apply: { de: "Übernehmen", en: "Apply" },
  applyFull: { de: "Vollabgleich übernehmen", en: "Apply the full feed" },
  fullQuestion: { de: "Ist die Datei vollständig?", en: "Is the file complete?" },
})
