import { defineTexts } from "@/lib/i18n/defineTexts"

export const useKitTexts = defineTexts("consoleKit", {
  add: { de: "Neu", en: "New" },
  show: { de: "Anzeigen", en: "Show" },
  search: { de: "Suchen", en: "Search" },
  noMatches: { de: "Keine Treffer", en: "No matches" },
  clearSearch: { de: "Suche löschen", en: "Clear the search" },
  narrowDown: { de: "Weitere finden Sie über die Suche.", en: "Search to find more." },
  addNamed: { de: "„{{name}}“ neu anlegen", en: "Add “{{name}}”" },
  pickFile: { de: "Datei wählen", en: "Choose a file" },
  pickAnotherFile: { de: "Andere Datei wählen", en: "Choose another file" },
  showMore: { de: "Weitere anzeigen", en: "Show more" },
  number: { de: "{{value, number}}", en: "{{value, number}}" },

  gone: { de: "Diesen Eintrag gibt es nicht", en: "This record doesn't exist" },
  toOverview: { de: "Zur Übersicht", en: "Back to the overview" },
  backTo: { de: "Zurück zu {{section}}", en: "Back to {{section}}" },

  saved: { de: "Gespeichert", en: "Saved" },
  unsaved: { de: "Nicht gespeicherte Änderungen", en: "Unsaved changes" },
  checkFields: { de: "Bitte prüfen Sie die markierten Felder.", en: "Please check the marked fields." },
  overtaken: {
    de: "Nicht gespeichert: Jemand war schneller. Prüfen Sie den neuen Stand mit Ihren Änderungen und speichern Sie erneut.",
    en: "Not saved: someone else was quicker. Check the newer version with your changes, and save again.",
  },
  changedMeanwhile: { de: "Auch das wurde inzwischen geändert.", en: "This was changed in the meantime too." },
  changedMeanwhileTo: { de: "Inzwischen geändert zu „{{value}}“.", en: "Changed in the meantime to “{{value}}”." },

  trail: { de: "Protokoll", en: "Audit trail" },
  noTrail: { de: "Noch keine Bearbeitung durch Mitarbeitende.", en: "No member of staff has changed this yet." },
  earlier: { de: "Frühere Einträge", en: "Earlier entries" },
  operator: { de: "Systembetrieb", en: "Operator" },
  formerStaff: { de: "Gelöschtes Konto", en: "Deleted account" },
  created: { de: "Angelegt", en: "Created" },
  changed: { de: "Geändert", en: "Changed" },
})
