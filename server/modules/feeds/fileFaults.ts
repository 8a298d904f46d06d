import { locales, type Language, type Text } from "@zwirn/contract/language"
import { Refusal } from "#platform/http/refusal"
import { MAX_GIGABYTES, MAX_ROWS } from "./limits"

// Each of these refuses a file as a whole.
const fault = (code: string, text: Text, body?: object) => new Refusal(422, code, text, { body })

const LISTED_NAMES = 60

const listed = (names: string[]) =>
  names
    .slice(0, LISTED_NAMES)
    .map((name) => JSON.stringify(name.slice(0, 80)))
    .join(", ")

export const unreadableFile = (path: string) =>
  fault("unreadable_file", {
    de: `Die Datei ${path} gibt es nicht, oder sie lässt sich nicht öffnen.`,
    en: `The file ${path} doesn't exist or can't be opened.`,
  })

export const notUtf8 = () =>
  fault("not_utf8", {
    de: 'Die Datei ist kein Text in UTF-8. Bitte speichern Sie sie als "CSV UTF-8" oder .xlsx.',
    en: 'The file is not text in UTF-8. Save it as "CSV UTF-8" or .xlsx.',
  })

export const notAWorkbook = () =>
  fault("not_a_workbook", {
    de: 'Die Datei ist beschädigt oder keine Excel-Arbeitsmappe. Bitte speichern Sie sie als "CSV UTF-8" oder .xlsx.',
    en: 'The file is damaged or not an Excel workbook. Save it as "CSV UTF-8" or .xlsx.',
  })

export const emptyFile = () => fault("empty_file", { de: "Die Datei ist leer.", en: "The file is empty." })

export function fileTooLarge() {
  const rows = (language: Language) => MAX_ROWS.toLocaleString(locales[language])
  return new Refusal(413, "file_too_large", {
    de: `Die Datei überschreitet die Grenze von ${rows("de")} Zeilen oder ${MAX_GIGABYTES} GB. Bitte teilen Sie sie auf.`,
    en: `The file is past the limit of ${rows("en")} rows or ${MAX_GIGABYTES} GB. Split it into several.`,
  })
}

export const unclosedQuote = (row: number) =>
  fault("unclosed_quote", {
    de: `In Zeile ${row} wird ein Anführungszeichen (") nicht geschlossen. Bitte schließen oder entfernen Sie es.`,
    en: `A quotation mark (") in row ${row} is never closed. Close or remove it.`,
  })

export const rowTooLong = (row: number) =>
  fault("row_too_long", {
    de: `Zeile ${row} ist länger als 1 MB. Vielleicht wird dort ein Anführungszeichen (") nicht geschlossen.`,
    en: `Row ${row} is longer than 1 MB. Perhaps a quotation mark (") in it is never closed.`,
  })

/** Each entry of `needs` lists fields, one of which would do. */
export function missingColumns(needs: string[][], headers: string[]) {
  const needed = (or: string) => needs.map((fields) => fields.join(or)).join("; ")
  const text = {
    de: `Es fehlt eine Spalte für: ${needed(" oder ")}. Bitte ergänzen Sie sie oder ordnen Sie sie von Hand zu. Die Datei hat: ${listed(headers)}.`,
    en: `A column is missing for: ${needed(" or ")}. Add it, or map it by hand. The file has: ${listed(headers)}.`,
  }
  return fault("missing_column", text, { needs })
}

export const repeatedColumn = (header: string, rival: string) =>
  fault(
    "repeated_column",
    header !== rival
      ? {
          de: `Die Spalten "${header}" und "${rival}" stehen für dasselbe Feld. Bitte verwenden Sie nur eine.`,
          en: `The columns "${header}" and "${rival}" stand for the same field. Use only one of them.`,
        }
      : {
          de: `Die Spalte "${header}" kommt zweimal vor. Bitte entfernen Sie eine oder benennen Sie sie um.`,
          en: `The column "${header}" appears twice. Remove or rename one of them.`,
        },
  )

export const noSuchColumn = (header: string, headers: string[]) =>
  fault("no_such_column", {
    de: `Die Datei hat keine Spalte "${header}". Sie hat: ${listed(headers)}.`,
    en: `The file has no column "${header}". It has: ${listed(headers)}.`,
  })

export const noSuchField = (field: string, fields: string[]) =>
  fault("no_such_field", {
    de: `Ein Feld "${field}" gibt es nicht. Es gibt: ${fields.join(", ")}.`,
    en: `There is no field "${field}". There are: ${fields.join(", ")}.`,
  })

export const doubtfulFullFeed = (accepted: number, refused: number) =>
  fault("doubtful_full_feed", {
    de: `Ein Vollabgleich, der leer ist oder überwiegend abgelehnt wird, wird nicht übernommen (${accepted} Zeilen angenommen, ${refused} abgelehnt). Ein Probelauf ohne Vollabgleich zeigt die Gründe.`,
    en: `A full feed that is empty or mostly refused is not applied (${accepted} rows accepted, ${refused} refused). A dry run that is not marked as full shows the causes.`,
  })

export const cutOffFullFeed = (row: number) =>
  fault("cut_off_full_feed", {
    de: `Die Datei endet mitten in Zeile ${row} und wird deshalb nicht als Vollabgleich übernommen. Bitte senden Sie sie vollständig, oder entfernen Sie die Zeile, wenn sie nur eine Fußzeile ist.`,
    en: `The file ends in the middle of row ${row}, so it is not applied as a full feed. Send all of it, or remove that row if it is only a footer.`,
  })
