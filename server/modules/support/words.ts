import { nameWords } from "#modules/orders/lookup"

const MAX_WORD_LENGTH = 40

/** The words by which agents find a ticket. `Z200417` has the same as `Z-200417`. */
export const wordsOf = (text: string) =>
  nameWords(text.replace(/(?<=\p{L})(?=\d)/gu, " ")).map((word) => word.slice(0, MAX_WORD_LENGTH))

// The start of a number, or a single letter, would stand for most of the index.
const term = (word: string) => (/^\p{L}{3}/u.test(word) ? `'${word}':*` : `'${word}'`)

/** A tsquery for tickets that have each word, or one that starts with it. Words hold no quote. */
export const havingAll = (words: string[]) => words.map(term).join(" & ")
