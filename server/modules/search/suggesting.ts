import { remembering } from "#modules/feeds/cells"
import { initialsOf, joinInitials } from "./initials"
import { isFiller, meaningOf } from "./meanings"
import { plain, wordsOf } from "./spelling"
import { keysToTry, likeliestWord, SHORTEST_TYPO, typoKeys } from "./typos"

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
    spellings: [name, ...words].map((spelling) => ({
      spelling,
      initial: plain(spelling)[0],
      keys: typoKeys(spelling),
    })),
  }
}
const knownName = remembering(readName)

interface Named<Entry> {
  entry: Entry
  names: ReturnType<typeof readName>[]
}

function bestFirst<Entry>(text: string, entries: Named<Entry>[]) {
  const { whole } = readName(text)
  const meaning = meaningOf(wordsOf(text).join(""))
  const isBegun = (form: string) => whole.some((typed) => form.startsWith(typed))
  const having = (fits: (name: ReturnType<typeof readName>) => boolean) =>
    entries.filter(({ names }) => names.some(fits)).map(({ entry }) => entry)

  return [
    ...new Set([
      ...having((name) => name.whole.some(isBegun)),
      ...having((name) => name.fromLaterWords.some(isBegun) || name.meanings.includes(meaning)),
      ...having((name) => whole.some((typed) => typed === name.initials)),
    ]),
  ]
}

/**
 * Makes the function that gives the entries which someone who has typed this much may mean, best first. If none fits,
 * it may be a typing error.
 */
export function suggesterOf<Entry>(entries: Entry[], namesOf: (entry: Entry) => string[]) {
  const named = entries.map((entry) => ({ entry, names: namesOf(entry).map(knownName) }))
  const spellings = named.flatMap(({ names }) => names).flatMap((name) => name.spellings)

  return (text: string) => {
    const typed = wordsOf(text).join("")
    const fitting = bestFirst(joinInitials(text), named)
    if (fitting.length > 0 || typed.length < SHORTEST_TYPO) return fitting

    const [[initial], keys] = [plain(typed), new Set(keysToTry(typed))]
    const alike = spellings.filter((one) => one.initial === initial && one.keys.some((key) => keys.has(key)))
    const meant = likeliestWord(typed, alike)
    return meant ? bestFirst(meant, named) : []
  }
}
