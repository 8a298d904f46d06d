/** Lower case without accents or ß, for comparing words as people type them: `Größe` becomes `grosse`. */
export const fold = (text: string) =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("ß", "ss")

/** The folded words of a text, without the punctuation between them. */
export const foldedWords = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? []

// "Müller" is typed as "mueller" and as "muller".
const letters = (text: string) =>
  foldedWords(text)
    .join("")
    .replace(/([aou])e/g, "$1")

/** Whether a name holds what was typed, whatever their accents, punctuation and spaces. */
export const includesLoosely = (name: string, typed: string) => letters(name).includes(letters(typed))
