import { RETURN_DAYS } from "@zwirn/contract/orders/order"
import { defineTexts } from "./defineTexts"

export const useCommonTexts = defineTexts("common", {
  back: { de: "Zurück", en: "Back" },
  nextField: { de: "Weiter", en: "Next" },
  done: { de: "Fertig", en: "Done" },
  close: { de: "Schließen", en: "Close" },
  cancel: { de: "Abbrechen", en: "Cancel" },
  save: { de: "Speichern", en: "Save" },
  retry: { de: "Erneut versuchen", en: "Try again" },
  openSettings: { de: "Einstellungen öffnen", en: "Open settings" },
  loading: { de: "Wird geladen", en: "Loading" },
  all: { de: "Alle", en: "All" },
  allOf: { de: "Alle: {{title}}", en: "All: {{title}}" },
  removeNamed: { de: "{{name}} entfernen", en: "Remove {{name}}" },
  keepShopping: { de: "Weiter einkaufen", en: "Continue shopping" },
  items_one: { de: "1 Artikel", en: "1 item" },
  items_other: { de: "{{count, number}} Artikel", en: "{{count, number}} items" },
  slide: { de: "Seite {{number}} von {{total}}", en: "Page {{number}} of {{total}}" },
  nextSlide: { de: "weiterblättern", en: "show the next" },

  offline: { de: "Sie sind offline", en: "You're offline" },
  offlineBar: { de: "Offline · nur gespeicherte Inhalte", en: "Offline · saved content only" },
  offlineHint: {
    de: "Sobald Sie wieder Empfang haben, geht es hier weiter.",
    en: "You can carry on as soon as you have a connection again.",
  },
  timedOut: { de: "Das dauert zu lange", en: "This is taking too long" },
  timedOutHint: {
    de: "Wir haben keine Antwort bekommen. Bitte versuchen Sie es noch einmal.",
    en: "We didn't get an answer. Please try again.",
  },
  failed: { de: "Das hat nicht geklappt", en: "That didn't work" },
  failedHint: { de: "Bitte versuchen Sie es noch einmal.", en: "Please try again." },
  sessionHadEnded: {
    de: "Das ging nicht, weil Ihre Anmeldung abgelaufen war",
    en: "That didn't work because your session had ended",
  },
  deadEnd: { de: "Diese Seite gibt es nicht", en: "This page doesn't exist" },
  deadEndHint: { de: "Der Link ist veraltet oder unvollständig.", en: "The link is out of date or incomplete." },
  unavailable: { de: "Nicht verfügbar", en: "Not available" },

  showPassword: { de: "Passwort anzeigen", en: "Show password" },
  hidePassword: { de: "Passwort verbergen", en: "Hide password" },
  datePattern: { de: "TT.MM.JJJJ", en: "DD.MM.YYYY" },
  clearField: { de: "Eingabe löschen", en: "Clear the field" },
  discardTitle: { de: "Eingaben verwerfen?", en: "Discard your entries?" },
  discardHint: {
    de: "Was Sie eingegeben haben, ist noch nicht gespeichert.",
    en: "What you typed has not been saved.",
  },
  discard: { de: "Verwerfen", en: "Discard" },

  fewer: { de: "Menge verringern", en: "Decrease quantity" },
  more: { de: "Menge erhöhen", en: "Increase quantity" },
  quantityOf: { de: "Menge: {{name}}", en: "Quantity: {{name}}" },
  size: { de: "Größe", en: "Size" },
  sizeNamed: { de: "Größe {{size}}", en: "Size {{size}}" },
  sizeSoldOut: { de: "Größe {{size}}, online nicht verfügbar", en: "Size {{size}}, not available online" },
  notOnline: { de: "Online nicht verfügbar", en: "Not available online" },
  fromPrice: { de: "ab {{price}}", en: "from {{price}}" },
  referencePrice: {
    de: "Niedrigster Preis der 30 Tage zuvor: {{price}}",
    en: "Lowest price of the 30 days before: {{price}}",
  },
  withCard: { de: "Mit Karte {{price}}", en: "With card {{price}}" },
  yourCardPrice: { de: "Ihr Kartenpreis", en: "Your card price" },
  priceNote: { de: "inkl. MwSt., zzgl. Versand", en: "incl. VAT, plus shipping" },
  pricesNote: {
    de: "Alle Preise inkl. MwSt., zzgl. Versand. Durchgestrichen: der niedrigste Preis der 30 Tage vor der Reduzierung.",
    en: "All prices incl. VAT, plus shipping. Struck through: the lowest price of the 30 days before the reduction.",
  },
  exclusive: { de: "Nur bei uns", en: "Only at Zwirn" },
  freeReturns: {
    de: `Kostenlose Rückgabe innerhalb von ${RETURN_DAYS} Tagen`,
    en: `Free returns within ${RETURN_DAYS} days`,
  },
})
