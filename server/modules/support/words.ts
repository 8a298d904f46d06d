import { foldedWords } from "@zwirn/contract/fold"

const MAX_WORD_LENGTH = 40

/** The words by which agents find a ticket. "Müller" is typed as "mueller" and as "muller". */
export const wordsOf = (text: string) => [
  ...new Set(foldedWords(text).map((word) => [...word.replace(/([aou])e/g, "$1")].slice(0, MAX_WORD_LENGTH).join(""))),
]

/** A tsquery for tickets that have, for each typed word, one that starts with it. Words hold no quote. */
export const startingWith = (words: string[]) => words.map((word) => `'${word}':*`).join(" & ")
