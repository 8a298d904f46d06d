import { foldedWords, withoutUmlautE } from "@zwirn/contract/fold"

const MAX_WORD_LENGTH = 40

/** The words by which agents find a ticket. */
export const wordsOf = (text: string) => [
  ...new Set(foldedWords(text).map((word) => [...withoutUmlautE(word)].slice(0, MAX_WORD_LENGTH).join(""))),
]

// The start of a number, or a single letter, would stand for most of the index.
const term = (word: string) => (/^\p{L}{3}/u.test(word) ? `'${word}':*` : `'${word}'`)

/** A tsquery for tickets that have each word, or one that starts with it. Words hold no quote. */
export const havingAll = (words: string[]) => words.map(term).join(" & ")
