import { fold } from "@zwirn/contract/fold"

const LONGEST_WORD = 40

/** The words of a text as it writes them. `Levi's` is one word, `T-Shirt` two. */
export const wordsOf = (text: string) =>
  (
    text
      .normalize("NFC")
      .replace(/\u00ad|['’‘`´](?=s(?!\p{L}))/giu, "")
      .match(/[\p{L}\p{N}]+/gu) ?? []
  ).map((word) => (word.length > LONGEST_WORD ? [...word].slice(0, LONGEST_WORD).join("") : word))

const UNFOLDED: Record<string, string> = { ø: "o", æ: "a", œ: "o", ł: "l", đ: "d", ı: "i" }

/** One spelling for `Mütze`, `muetze` and `MUTZE`. The e of `blaue` and `bequem` is no umlaut's. */
export const plain = (word: string) =>
  fold(word)
    .replace(/[øæœłđı]/g, (letter) => UNFOLDED[letter] ?? letter)
    .replace(/(a|o|(?<![aeq])u)e/g, "$1")

/** A proper name loses no ending but a possessive s: Oliver is not oliv. */
export const properName = (word: string) => plain(word).replace(/(?<=...)s$/, "")

export const plainSet = (words: string) => new Set(wordsOf(words).map(plain))

/** Every run of two to four neighbours, as one word, with the places that it covers. */
export const runsOf = (words: string[]) =>
  words.flatMap((_, from) =>
    [from + 2, from + 3, from + 4]
      .filter((to) => to <= words.length)
      .map((to) => ({ from, to, joined: words.slice(from, to).join("") })),
  )
