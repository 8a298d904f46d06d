import { defineTexts } from "@/lib/i18n/defineTexts"

export const useConsoleTexts = defineTexts("console", {
  title: { de: "Konsole", en: "Staff console" },
  agent: { de: "Kundenservice", en: "Customer service" },
  merchandiser: { de: "Merchandising", en: "Merchandising" },
  sections: { de: "Bereiche", en: "Sections" },
  toShop: { de: "Zum Shop", en: "To the shop" },
  account: { de: "Konto von {{name}}", en: "Account of {{name}}" },
  waiting: { de: "{{count, number}} offen", en: "{{count, number}} waiting" },
  offline: { de: "Offline · Die Konsole braucht eine Verbindung", en: "Offline · the console needs a connection" },
  guest: { de: "Konsole für Mitarbeitende", en: "Staff console" },
  guestHint: {
    de: "Bitte melden Sie sich mit Ihrem dienstlichen Konto an.",
    en: "Please sign in with your staff account.",
  },
  lapsed: { de: "Ihre Anmeldung ist abgelaufen", en: "Your session has ended" },
  lapsedHint: {
    de: "Melden Sie sich wieder an, um weiterzuarbeiten. Ihre Eingaben bleiben erhalten, bis Sie diese Seite verlassen.",
    en: "Sign in again to carry on. What you typed is kept until you leave this page.",
  },
  staffOnly: { de: "Nur für Mitarbeitende", en: "For staff only" },
  staffOnlyHint: {
    de: "Ihr Konto hat keinen Zugang zur Konsole.",
    en: "Your account has no access to the staff console.",
  },
  noSuchSection: { de: "Dieser Bereich ist nicht verfügbar", en: "This section isn't available" },
  noSuchSectionHint: {
    de: "Der Link ist veraltet oder für eine andere Rolle bestimmt.",
    en: "The link is out of date, or meant for another role.",
  },
})
