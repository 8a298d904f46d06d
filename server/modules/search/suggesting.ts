import { remembering } from "#modules/feeds/cells"
import { initialsOf } from "./initials"
import { isFiller, meaningOf } from "./meanings"
import { plain, wordsOf } from "./spelling"
import { likeliestWord, SHORTEST_TYPO } from "./typos"

function readName(name: string) {
  const words = wordsOf(name.replace(/[&+]/g, " und "))
  // Without punctuation, and both with and without words such as "und".
  const from = (place: number) =>
    [words.slice(place), words.slice(place).filter((word) => !isFiller(word))]
      .map((rest) => plain(rest.join("")))
      .filter(Boolean)
  return {
    whole: from(0),
    fromLaterWords: words.slice(1).flatMap((_, place) => from(place + 1)),
    initials: initialsOf(name),
    meanings: words.map(meaningOf),
    spellings: [name, ...words].map((spelling) => ({ spelling, initial: plain(spelling)[0] })),
  }
}
const knownName = remembering(readName)

function bestFirst<Entry>(text: string, entries: Entry[], namesOf: (entry: Entry) => string[]) {
  const { whole } = readName(text)
  const meaning = meaningOf(wordsOf(text).join(""))
  const isBegun = (form: string) => whole.some((typed) => form.startsWith(typed))
  const having = (fits: (name: ReturnType<typeof readName>) => boolean) =>
    entries.filter((entry) => namesOf(entry).map(knownName).some(fits))

  return [
    ...new Set([
      ...having((name) => name.whole.some(isBegun)),
      ...having((name) => name.fromLaterWords.some(isBegun) || name.meanings.includes(meaning)),
      ...having((name) => whole.some((typed) => typed === name.initials)),
    ]),
  ]
}

/** The entries that someone who has typed this much may mean, best first. If none fits, it may be a typing error. */
export function suggestAmong<Entry>(text: string, entries: Entry[], namesOf: (entry: Entry) => string[]) {
  const typed = wordsOf(text).join("")
  const fitting = bestFirst(text, entries, namesOf)
  if (fitting.length > 0 || typed.length < SHORTEST_TYPO) return fitting

  const [initial] = plain(typed)
  const spellings = entries.flatMap(namesOf).flatMap((name) => knownName(name).spellings)
  const meant = likeliestWord(
    typed,
    spellings.filter((spelling) => spelling.initial === initial),
  )
  return meant ? bestFirst(meant, entries, namesOf) : []
}
