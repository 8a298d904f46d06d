import { colourSwatch } from "@zwirn/contract/catalogue/colours"
import { guessedCuts, knownCut } from "./compounds"
import { shadeTerms } from "./documents"
import { WIDER_IN_ENGLISH } from "./lexicon"
import { colourOf, departmentOf, lookUp, meaningOf, stemOf } from "./meanings"
import { plain, properName, runsOf, wordsOf } from "./spelling"
import { lexeme, MARK, type Mark, type Term } from "./terms"

/** The lexemes that the catalogue has, of those with the stems of `stemsToLookUp`. */
export type Vocabulary = Set<string>

/** How well a piece matches, from best to worst. */
export const TIER = { exact: 0, part: 1, kind: 2, mention: 3, description: 4 } as const

/** One way to match a typed word, as a tsquery. */
interface Way {
  tier: number
  query: string
}

export interface TypedWord {
  word: string
  ways: Way[]
  /** Neither the catalogue nor the lexicon has it, so it may be mistyped. */
  isUnknown: boolean
}

const widerMeanings = new Map(
  Object.entries(WIDER_IN_ENGLISH).map(([word, german]) => [word, wordsOf(`${word} ${german}`).map(meaningOf)]),
)
const meaningsOf = (word: string) => widerMeanings.get(stemOf(word)) ?? [meaningOf(word)]

function likelyCuts(word: string) {
  const cut = knownCut(word)
  return cut ? [cut] : guessedCuts(word)
}

export function stemsToLookUp(words: string[]) {
  const parts = words.flatMap(likelyCuts).flatMap(({ front, head }) => [front, head])
  const all = [...words, ...parts, ...runsOf(words).map(({ joined }) => joined)]
  return [...new Set(all.flatMap((word) => [plain(word), properName(word), stemOf(word), ...meaningsOf(word)]))]
}

const way = (tier: number, term: Term): Way => ({ tier, query: lexeme(term) })

function waysByText(word: string, vocabulary: Vocabulary) {
  const byMeaning = (tier: number, mark: Mark) => meaningsOf(word).map((stem) => way(tier, { mark, stem }))
  return [
    way(TIER.exact, { mark: MARK.brand, stem: plain(word) }),
    way(TIER.exact, { mark: MARK.word, stem: stemOf(word) }),
    way(TIER.exact, { mark: MARK.colourName, stem: properName(word) }),
    way(TIER.part, { mark: MARK.brandWord, stem: properName(word) }),
    ...byMeaning(TIER.part, MARK.part),
    ...byMeaning(TIER.kind, MARK.kind),
    way(TIER.mention, { mark: MARK.mention, stem: stemOf(word) }),
    ...byMeaning(TIER.description, MARK.text),
  ].filter(({ query }) => vocabulary.has(query))
}

function waysAsOneWord(word: string, vocabulary: Vocabulary): Way[] {
  const byText = waysByText(word, vocabulary)
  const marked = (...marks: Mark[]) => byText.filter(({ query }) => marks.some((mark) => query.startsWith(mark)))
  const department = departmentOf(word)
  if (department) return [way(TIER.exact, { mark: MARK.department, stem: department }), ...marked(MARK.brand)]

  const colour = colourOf(word)
  if (!colour) return byText
  const family = { mark: MARK.family, stem: colour.family }
  if (colour.basic) return [way(TIER.exact, family), ...marked(MARK.brand)]

  const shade = (tier: number) => shadeTerms(colour.swatch).map((term) => way(tier, term))
  const isInName = marked(MARK.brand, MARK.brandWord, MARK.word, MARK.part).length > 0
  if (!isInName) return [...byText, ...shade(TIER.part), way(TIER.mention, family)]
  // As a name too, Jade doesn't stand for all that is plain green, nor Oliver for all that is olive.
  const isTelling = colour.swatch !== colourSwatch(colour.family) && colour.name === word
  return isTelling ? [...byText, ...shade(TIER.kind)] : byText
}

function anyUpTo(tier: number, ways: Way[]) {
  const queries = new Set(ways.filter((one) => one.tier <= tier).map(({ query }) => query))
  return queries.size > 0 ? `(${[...queries].join(" | ")})` : undefined
}

/** Lederjacke finds a Jacke aus Leder, and Herrenhemd the men's Hemden. */
const waysInParts = (word: string, vocabulary: Vocabulary): Way[] =>
  likelyCuts(word).flatMap((cut) => {
    const [fronts, head] = [waysAsOneWord(cut.front, vocabulary), anyUpTo(TIER.kind, waysByText(cut.head, vocabulary))]
    return [TIER.mention, TIER.description].flatMap((tier) => {
      const front = anyUpTo(tier, fronts)
      return front && head ? { tier: tier === TIER.mention ? TIER.kind : tier, query: `${front} & ${head}` } : []
    })
  })

function isInLexicon(word: string): boolean {
  const cut = knownCut(word)
  return widerMeanings.has(stemOf(word)) || lookUp(word) !== undefined || (cut !== undefined && isInLexicon(cut.front))
}

/** For each word, the ways in which a piece can match it: by itself, in parts, or as one with its neighbours. */
export function waysToMatch(words: string[], vocabulary: Vocabulary): TypedWord[] {
  const runs = runsOf(words).map((run) => ({ ...run, ways: waysByText(run.joined, vocabulary) }))
  return words.map((word, place) => {
    const covering = runs.filter(({ from, to }) => from <= place && place < to)
    const literal = way(TIER.mention, { mark: MARK.literal, stem: plain(word) })
    const ways = [
      ...waysAsOneWord(word, vocabulary),
      ...waysInParts(word, vocabulary),
      ...covering.flatMap((run) => run.ways),
      ...(words.length === 1 && vocabulary.has(literal.query) ? [literal] : []),
    ]
    const isRealWord = isInLexicon(word) || covering.some(({ joined }) => lookUp(joined))
    return { word, ways, isUnknown: ways.length === 0 && !isRealWord }
  })
}

/** The tsquery for the pieces that match every word at least as well as the tier says, unless none can. */
export function queryUpTo(tier: number, words: TypedWord[]) {
  const each = words.map(({ ways }) => anyUpTo(tier, ways))
  return each.includes(undefined) ? undefined : each.join(" & ") || undefined
}
