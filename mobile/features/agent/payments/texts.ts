import { MAX_STATEMENT_BYTES } from "@zwirn/contract/banking/banking"
import { defineTexts } from "@/lib/i18n/defineTexts"
import { emptyQueue } from "../texts"

const MAX_MEGABYTES = MAX_STATEMENT_BYTES / 2 ** 20

export const statementTooLarge = {
  de: `Die Datei ist größer als ${MAX_MEGABYTES} MB. Bitte laden Sie einen kürzeren Zeitraum herunter.`,
  en: `The file is larger than ${MAX_MEGABYTES} MB. Please download a shorter period.`,
}

export const sectionTexts = {
  title: { de: "Zahlungen", en: "Payments" },
  add: { de: "Kontoauszug einlesen", en: "Import a statement" },
  empty: { ...emptyQueue, hint: { de: "Jede Buchung ist zugeordnet.", en: "Every entry has been assigned." } },
  choose: { de: "Zahlungen buchen", en: "Book payments" },
  hint: {
    de: "Die Liste zeigt Buchungen, die zu keiner Bestellung passen. Ordnen Sie eine zu, oder lesen Sie einen Kontoauszug ein.",
    en: "The list shows the bank entries that match no order. Assign one, or import a statement.",
  },
}

export const useStatementTexts = defineTexts("agent-payments", {
  add: sectionTexts.add,
  importHint: {
    de: "Laden Sie den Auszug im Online-Banking als camt.053 (XML) herunter.",
    en: "Download the statement from your bank as camt.053 (XML).",
  },
  safeHint: {
    de: "Sie sehen zuerst, was gebucht würde. Derselbe Auszug bucht nichts doppelt.",
    en: "You first see what would be booked. The same statement books nothing twice.",
  },
  dryRun: { de: "Vorschau", en: "Preview" },
  imported: { de: "Gebucht", en: "Booked" },
  booked: { de: "Zugeordnet", en: "Matched" },
  repeated: { de: "Schon gebucht", en: "Already booked" },
  nothingNew: { de: "Dieser Auszug enthält nichts Neues.", en: "This statement contains nothing new." },
  book: { de: "Auszug buchen", en: "Book the statement" },
  didImport: {
    de: "Auszug {{name}}: {{booked}} zugeordnet, {{unmatched}} zu klären",
    en: "Statement {{name}}: {{booked}} matched, {{unmatched}} unmatched",
  },

  unknownPayer: { de: "Ohne Namen", en: "No name" },
  quotedText: { de: "„{{text}}“", en: "“{{text}}”" },
  noText: { de: "Ohne Verwendungszweck", en: "No payment reference" },
  bookedOn: { de: "Buchungstag {{day}}", en: "Booked on {{day}}" },
  waiting: { de: "Zu klären", en: "Unmatched" },
  dealtWith: { de: "Erledigt", en: "Resolved" },
  order: { de: "Bestellung {{number}}", en: "Order {{number}}" },
  placed: { de: "{{total}} am {{day}}", en: "{{total}} on {{day}}" },
  findOrder: { de: "Zu welcher Bestellung gehört das?", en: "Which order is this for?" },
  nothingOpen: { de: "nichts offen", en: "nothing to pay" },
  assign: { de: "{{number}} zuordnen", en: "Assign to {{number}}" },
  settles: { de: "Damit ist die Bestellung bezahlt.", en: "This settles the order." },
  leavesOpen: { de: "Danach sind noch {{amount}} offen.", en: "This leaves {{amount}} to pay." },
  leavesRefund: {
    de: "{{amount}} sind zu viel und werden erstattet.",
    en: "{{amount}} is too much, and will be refunded.",
  },
  reopens: {
    de: "Die Zahlung gilt dann als zurückgebucht, und ihr Betrag ist wieder offen.",
    en: "The payment then counts as reversed, and its amount is open again.",
  },
  assigned: { de: "{{number}} zugeordnet", en: "Assigned to {{number}}" },
  setAside: { de: "Ohne Zuordnung ablegen", en: "Set aside" },
  setAsideHint: {
    de: "Die Buchung verlässt die Liste und wird keiner Bestellung gutgeschrieben. Das lässt sich nicht zurücknehmen.",
    en: "The entry leaves the list and is booked to no order. This can't be undone.",
  },
  wasSetAside: { de: "Ohne Zuordnung abgelegt", en: "Set aside" },

  no_order: { de: "Der Verwendungszweck nennt keine bekannte Bestellung.", en: "The reference names no known order." },
  several_orders: {
    de: "Es sind mehrere Bestellungen genannt, und der Betrag ist nicht deren offene Summe.",
    en: "Several orders are named, and the amount is not what is open on them.",
  },
  unexpected_amount: { de: "Der Betrag ist nicht der erwartete.", en: "The amount is not the expected one." },
  other_currency: {
    de: "Die Buchung lautet nicht auf Euro. Bitte klären Sie sie mit der Buchhaltung.",
    en: "The entry is not in euros. Please take it up with the accounts department.",
  },
  returned_debit: {
    de: "Eine Lastschrift kam zurück, aber die Bank nennt nicht, welche.",
    en: "A debit came back, but the bank doesn't say which.",
  },
  returned_refund: {
    de: "Eine Erstattung kam zurück. Bitte fragen Sie nach einem gültigen Konto.",
    en: "A refund came back. Please ask the customer for a valid account.",
  },
  outgoing: {
    de: "Eine Abbuchung, die nicht vom Shop stammt, etwa eine Gebühr.",
    en: "Money that left the account but not through the shop, such as a fee.",
  },
})
