import { quoted, type Cause } from "#modules/feeds/causes"

export const notACardNumber = (cell: string): Cause => ({
  code: "not_a_card_number",
  de: `${quoted(cell)} ist keine Kartennummer aus 13 Ziffern.`,
  en: `${quoted(cell)} is not a card number of 13 digits.`,
})

export const notABirthDate = (cell: string): Cause => ({
  code: "not_a_birth_date",
  de: `${quoted(cell)} ist kein vergangenes Datum wie 12.04.1988 oder 1988-04-12. In einer Tabellenkalkulation braucht die Spalte ein Datumsformat.`,
  en: `${quoted(cell)} is not a past date such as 12.04.1988 or 1988-04-12. In a spreadsheet, the column needs a date format.`,
})

export const ambiguousDate = (cell: string): Cause => ({
  code: "ambiguous_date",
  de: `Bei ${quoted(cell)} ist unklar, ob der Tag oder der Monat zuerst steht. Bitte schreiben Sie TT.MM.JJJJ oder JJJJ-MM-TT.`,
  en: `${quoted(cell)} may have the day or the month first. Write it as DD.MM.YYYY or YYYY-MM-DD.`,
})

export const unknownStatus = (cell: string): Cause => ({
  code: "unknown_status",
  de: `Der Status ${quoted(cell)} ist unbekannt. Möglich sind "aktiv" und "gesperrt".`,
  en: `The status ${quoted(cell)} is not known. Use "active" or "blocked".`,
})

export const noBirthDate: Cause = {
  code: "no_birth_date",
  de: "Ohne Geburtsdatum lässt sich diese Karte in der App nicht verknüpfen.",
  en: "Without a date of birth, this card can't be linked in the app.",
}

export const staysClosed: Cause = {
  code: "card_closed",
  de: "Diese Karte wurde mit dem Löschen des Kontos geschlossen und bleibt es.",
  en: "This card was closed when its holder's account was deleted, and stays closed.",
}

export const staysBlocked: Cause = {
  code: "blocked_by_agent",
  de: "Der Kundenservice hat diese Karte gesperrt. Nur er kann sie wieder freigeben.",
  en: "An agent has blocked this card, and only an agent can unblock it.",
}
