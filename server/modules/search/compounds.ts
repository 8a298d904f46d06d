import { remembering } from "#modules/feeds/cells"
import { NEVER_ENDINGS, UNDIVIDED } from "./lexicon"
import { isGarment, lookUp, stemOf } from "./meanings"
import { plain, plainSet, wordsOf } from "./spelling"

/** A compound is what its `head` says: a Lederjacke is a Jacke. */
export interface Cut {
  front: string
  head: string
}

const SHORTEST_PART = 3
const SHORTEST_GUESS = 4
// Long enough to be believed after a front that ends oddly: Dirndl-schürze.
const TELLING_HEAD = 6

const undivided = new Set(wordsOf(UNDIVIDED).map(stemOf))
const neverEndings = plainSet(NEVER_ENDINGS)

const LATIN_WORD = /^[\da-zß-ž]+$/i
const ENGLISH_GERUND = /[aeiou]ring$/i
const STARTS_LIKE_A_WORD =
  /^(sch[lmnrw]?|s[pt][lr]?|s[chklmnw]|[cptw]h|pf[lr]?|[bcfgkp][lr]|[dtw]r|kn|[tz]w|qu|.)?[aeiouy]/
const ENDS_LIKE_A_WORD = /[aeiouy][hw]?[lmnr]{0,2}(t?s?ch|ck|pf|tz|[pst]h|([bdfgkpstvxz])\2?)?t?s?$/

export function cutsOf(word: string, shortest: number): Cut[] {
  if (!LATIN_WORD.test(word) || undivided.has(stemOf(word))) return []
  const places = Array.from({ length: word.length - 2 * shortest + 1 }, (_, index) => shortest + index)
  return places.map((place) => ({ front: word.slice(0, place), head: word.slice(place) }))
}

const isKnownHead = (head: string) =>
  undivided.has(stemOf(head)) || (lookUp(head) !== undefined && !neverEndings.has(stemOf(head)))

/** Cuts a word before the longest ending that the lexicon knows. */
export const knownCut = (word: string) =>
  ENGLISH_GERUND.test(word) ? undefined : cutsOf(word, SHORTEST_PART).find(({ head }) => isKnownHead(head))

export const namesGarment = remembering((word) => isGarment(word) || isGarment(knownCut(word)?.head ?? ""))

/** Cuts a word after the longest beginning that the lexicon knows. */
export const cutAfterKnownFront = (word: string) =>
  cutsOf(word, SHORTEST_GUESS).findLast(({ front }) => lookUp(front)?.stem === plain(front))

/** For a word whose head the lexicon lacks: every cut that leaves two parts that could be words. */
export const guessedCuts = (word: string) =>
  lookUp(word)
    ? []
    : cutsOf(word, SHORTEST_GUESS).filter(
        ({ front, head }) =>
          !lookUp(head) &&
          (head.length >= TELLING_HEAD || ENDS_LIKE_A_WORD.test(plain(front))) &&
          STARTS_LIKE_A_WORD.test(plain(head)),
      )
