/** Lower case without accents or ß, for comparing words as people type them: `Größe` becomes `grosse`. */
export const fold = (text: string) =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("ß", "ss")

/** The folded words of a text, without the punctuation between them. */
export const foldedWords = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? []

/** One spelling for the folded `mueller` and `muller`, as both of which "Müller" is typed. */
export const withoutUmlautE = (folded: string) => folded.replace(/([aou])e/g, "$1")

const letters = (text: string) => withoutUmlautE(foldedWords(text).join(""))

/** Whether a name holds what was typed, whatever their accents, punctuation and spaces. */
export const includesLoosely = (name: string, typed: string) => letters(name).includes(letters(typed))
