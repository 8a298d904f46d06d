import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Kundenkarten", en: "Cards" },
  search: { de: "Kartennummer oder E-Mail", en: "Card number or e-mail" },
  searchHint: {
    de: "Suchen Sie nach dem Anfang einer Kartennummer oder E-Mail-Adresse.",
    en: "Search by the start of a card number or an e-mail address.",
  },
  empty: {
    title: { de: "Noch keine Karten", en: "No cards yet" },
    hint: { de: "Das Kartenregister lesen Sie unter „Importe“ ein.", en: "Load the card registry under “Imports”." },
  },
  choose: { de: "Wählen Sie eine Karte", en: "Choose a card" },
  hint: {
    de: "Hier sperren, ersetzen und berichtigen Sie Kundenkarten.",
    en: "This is where you block, replace and correct customer cards.",
  },
}

export const viewTexts = {
  blocked: {
    label: { de: "Gesperrt", en: "Blocked" },
    empty: { title: { de: "Keine Karte ist gesperrt", en: "No card is blocked" } },
  },
}

export const useStaffCardTexts = defineTexts("agent-cards", {
  active: { de: "Aktiv", en: "Active" },
  blocked: viewTexts.blocked.label,
  closed: { de: "Geschlossen", en: "Closed" },
  notLinked: { de: "Mit keinem Konto verknüpft", en: "Not linked to an account" },
  linkedAt: { de: "Verknüpft seit {{day}}", en: "Linked since {{day}}" },
  closedHint: {
    de: "Diese Karte wurde geschlossen, als das Konto gelöscht wurde. Sie lässt sich nicht mehr ändern.",
    en: "This card was closed when its account was deleted. It can no longer be changed.",
  },
  details: { de: "Kartendaten", en: "Card details" },
  tier: { de: "Stufe", en: "Tier" },

  block: { de: "Karte sperren", en: "Block the card" },
  blockHint: {
    de: "Kartenpreise und kostenloser Versand gelten ab sofort nicht mehr. Sie können die Sperre wieder aufheben.",
    en: "Card prices and free shipping stop at once. You can lift the block again.",
  },
  unblock: { de: "Sperre aufheben", en: "Lift the block" },
  replace: { de: "Ersatzkarte ausstellen", en: "Issue a replacement" },
  replaceHint: {
    de: "Für eine verlorene Karte: Diese Nummer wird gesperrt, und eine neue Karte derselben Stufe tritt an ihre Stelle.",
    en: "For a lost card: this number is blocked, and a new card of the same tier takes its place.",
  },
  unlink: { de: "Vom Konto lösen", en: "Unlink from the account" },
  unlinkHint: {
    de: "Das Konto hat danach keine Kundenkarte mehr und kann eine andere verknüpfen.",
    en: "The account then has no customer card, and can link another one.",
  },

  unblocked: { de: "Sperre aufgehoben", en: "Block lifted" },
  replaced: { de: "Durch eine neue Karte ersetzt", en: "Replaced by a new card" },
  unlinked: { de: "Vom Konto gelöst", en: "Unlinked from the account" },
  tierChanged: { de: "Stufe: {{tier}}", en: "Tier: {{tier}}" },
  birthDateChanged: { de: "Geburtsdatum berichtigt", en: "Date of birth corrected" },
})
