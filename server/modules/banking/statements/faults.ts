import { MAX_STATEMENT_BYTES } from "@zwirn/contract/banking/banking"
import { maskIban } from "@zwirn/contract/payments/iban"
import { Refusal } from "#platform/http/refusal"

const unreadable = (de: string, en: string) => new Refusal(422, "unreadable_statement", { de, en }, { field: "file" })

const MEGABYTES = MAX_STATEMENT_BYTES / 2 ** 20

export const statementTooLarge = () =>
  unreadable(
    `Die Datei ist größer als ${MEGABYTES} MB. Bitte rufen Sie den Auszug in Teilen ab.`,
    `The file is larger than ${MEGABYTES} MB. Please fetch the statement in parts.`,
  )

export const stillZipped = () =>
  unreadable(
    "Das ist ein ZIP-Archiv. Bitte entpacken Sie es und importieren Sie die XML-Dateien darin.",
    "This is a ZIP archive. Please unpack it and import the XML files inside.",
  )

export const wronglyEncoded = () =>
  unreadable(
    "Die Datei ist nicht so kodiert, wie sie angibt. Bitte nehmen Sie die unveränderte Datei der Bank.",
    "The file is not in the encoding that it declares. Please use the bank's file as it came.",
  )

export const notXml = () =>
  unreadable(
    "Die Datei ist kein vollständiges XML. Bitte laden Sie den Kontoauszug im Format camt.053 herunter.",
    "The file is not complete XML. Please download the statement as camt.053.",
  )

export const notAStatement = () =>
  unreadable(
    "Die Datei ist kein Kontoauszug im Format camt.053. Umsatzlisten (camt.052) und Avise (camt.054) buchen wir nicht.",
    "The file is not a camt.053 statement. Reports (camt.052) and notifications (camt.054) are not booked.",
  )

export const brokenEntry = (position: number) =>
  unreadable(
    `Buchung ${position} hat keinen lesbaren Betrag, kein Datum oder kein Soll/Haben-Kennzeichen.`,
    `Entry ${position} has no readable amount, no date, or no mark for credit or debit.`,
  )

export const otherAccount = (account: string) =>
  unreadable(
    `Der Auszug gehört zum Konto ${maskIban(account)}, nicht zu dem des Shops.`,
    `The statement is for the account ${maskIban(account)}, which is not the shop's.`,
  )
