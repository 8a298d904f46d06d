import { defineTexts } from "@/lib/i18n/defineTexts"

export const useConsoleTexts = defineTexts("console", {
  title: { de: "Konsole", en: "Staff console" },
  agent: { de: "Kundenservice", en: "Customer service" },
  merchandiser: { de: "Merchandising", en: "Merchandising" },
  sections: { de: "Bereiche", en: "Sections" },
  toShop: { de: "Zum Shop", en: "To the shop" },
  account: { de: "Konto von {{name}}", en: "Account of {{name}}" },
  waiting: { de: "{{count, number}} offen", en: "{{count, number}} waiting" },
  staffOnly: { de: "Nur für Mitarbeitende", en: "For staff only" },
  staffOnlyHint: {
    de: "Ihr Konto hat keinen Zugang zur Konsole.",
    en: "Your account has no access to the staff console.",
  },
  noSuchSection: { de: "Diesen Bereich haben Sie nicht", en: "You don't have this section" },
  noSuchSectionHint: {
    de: "Der Link ist veraltet oder für eine andere Rolle bestimmt.",
    en: "The link is out of date, or meant for another role.",
  },
  toOverview: { de: "Zur Übersicht", en: "Back to the overview" },
  backTo: { de: "Zurück zu {{section}}", en: "Back to {{section}}" },
  noMatches: { de: "Keine Treffer", en: "No matches" },
  clearSearch: { de: "Suche löschen", en: "Clear the search" },
  gone: { de: "Diesen Eintrag gibt es nicht", en: "This record doesn't exist" },

  saved: { de: "Gespeichert", en: "Saved" },
  unsaved: { de: "Nicht gespeicherte Änderungen", en: "Unsaved changes" },
  checkFields: { de: "Bitte prüfen Sie die markierten Felder.", en: "Please check the marked fields." },
  overtaken: {
    de: "Nicht gespeichert: Jemand war schneller. Sie sehen jetzt den neuen Stand mit Ihren Änderungen. Bitte prüfen Sie ihn und speichern Sie erneut.",
    en: "Not saved: someone else was quicker. You now see the newer version with your changes. Please check it and save again.",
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
