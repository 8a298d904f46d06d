import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Bankdateien", en: "Bank files" },
  add: { de: "Neue Bankdatei", en: "New bank file" },
  empty: { title: { de: "Noch keine Bankdateien", en: "No bank files yet" } },
  choose: { de: "Einziehen und erstatten", en: "Collect and refund" },
  hint: {
    de: "Erstellen Sie eine Datei aus dem, was fällig ist, und reichen Sie sie im Online-Banking ein.",
    en: "Create a file of what is due, and submit it to your bank.",
  },
}

export const useBankFileTexts = defineTexts("agent-bank-files", {
  add: sectionTexts.add,
  debits: { de: "Lastschriften", en: "Direct debits" },
  refunds: { de: "Erstattungen", en: "Refunds" },
  debitsHint: {
    de: "Versendete Bestellungen, abzüglich ihrer Retouren. Jede kommt nur in eine Datei.",
    en: "Shipped orders, net of their returns. Each goes into one file only.",
  },
  refundsHint: {
    de: "Das Geld geht auf das Konto zurück, von dem es kam. Mit dem Erstellen der Datei gilt es als erstattet.",
    en: "The money goes back to the account that it came from. It counts as refunded once the file is created.",
  },
  count_one: { de: "1 Posten", en: "1 item" },
  count_other: { de: "{{count, number}} Posten", en: "{{count, number}} items" },
  nothingDue: { de: "Nichts fällig", en: "Nothing is due" },
  create: { de: "Datei erstellen", en: "Create the file" },
  createHint: {
    de: "Das lässt sich nicht zurücknehmen. Bitte reichen Sie die Datei noch heute bei der Bank ein.",
    en: "This can't be undone. Please submit the file to the bank today.",
  },
  withoutAccount: { de: "Erstattungen ohne Konto", en: "Refunds without an account" },
  withoutAccountHint: {
    de: "Das Geld kam ohne IBAN, deshalb stehen diese Erstattungen in keiner Datei. Bitte klären Sie sie mit der Buchhaltung.",
    en: "The money came without an IBAN, so these refunds go into no file. Please take them up with the accounts department.",
  },
  createdAt: { de: "Erstellt am {{time}}", en: "Created on {{time}}" },
  download: { de: "Datei speichern", en: "Save the file" },
  submitOnce: {
    de: "Reichen Sie die Datei genau einmal im Online-Banking ein. Das Protokoll zeigt, wer sie schon gespeichert hat.",
    en: "Submit the file to your bank exactly once. The audit trail shows who has saved it already.",
  },
  fetched: { de: "Gespeichert", en: "Saved" },
})
