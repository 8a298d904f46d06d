import { Refusal } from "#platform/http/refusal"

export const misfitPart = () =>
  new Refusal(422, "misfit_part", {
    de: "Dieser Teil passt nicht zur angekündigten Größe der Datei. Bitte wählen Sie die Datei noch einmal aus.",
    en: "This part doesn't fit the size that was given for the file. Please choose the file again.",
  })

export const incompleteUpload = () =>
  new Refusal(409, "incomplete_upload", {
    de: "Die Datei ist noch nicht vollständig hochgeladen.",
    en: "The file has not been uploaded in full yet.",
  })

export const movedOn = () =>
  new Refusal(409, "import_moved_on", {
    de: "Dieser Import ist inzwischen in einem anderen Stand. Bitte prüfen Sie ihn noch einmal.",
    en: "This import has moved on in the meantime. Please look at it again.",
  })

export const interrupted = () =>
  new Refusal(500, "interrupted", {
    de: "Der Import wurde unterbrochen und hat nichts geändert. Bitte prüfen Sie die Datei erneut.",
    en: "The import was interrupted and has changed nothing. Please check the file again.",
  })
