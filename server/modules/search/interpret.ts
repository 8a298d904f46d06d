import { colourFamilyTable } from "@zwirn/contract/catalogue/colourFamilies"
import { departments } from "@zwirn/contract/catalogue/department"
import { sizeKey, sizeKind } from "@zwirn/contract/catalogue/sizes"
import type { Filter } from "@zwirn/contract/listing/filter"
import { prepared, type Queryable } from "#platform/database/database"
import { queryUpTo, stemsToLookUp, TIER, waysToMatch } from "./matching"
import { colourOf, isFiller } from "./meanings"
import { plain, wordsOf } from "./spelling"
import { lexeme, MARK, type Term } from "./terms"
import { keysToTry, likeliestWord, type Candidate } from "./typos"

export interface Search {
  /** A tsquery for each degree of relevance, best first. Each includes those before it. Empty if nothing matches. */
  tiers: string[]
  /** What words such as `sale` or `XL` ask for. */
  filter: Filter
  correctedQuery: string | null
}

const MAX_WORDS = 12
const MAX_CORRECTIONS = 4

const EVERYTHING = departments.map((stem) => lexeme({ mark: MARK.department, stem })).join(" | ")
const SALE = /^(sale|reduziert(e[mnrs]?)?|angebote?)$/i
const TONE_AND_COLOUR = /\b(?:(hell|light)|dunkel|dark)[\s-]+(\p{L}+)/giu

/** `dunkel blau` and `dark blue` are `dunkelblau`. */
const joinTones = (text: string) =>
  text.replace(TONE_AND_COLOUR, (both, light: string | undefined, word: string) => {
    const colour = colourOf(word)
    return colour?.basic ? (light ? "hell" : "dunkel") + colourFamilyTable[colour.family].name.de : both
  })

const VOCABULARY = prepared("SELECT stem, mark FROM search_words WHERE stem = ANY ($1)")

async function readWords(db: Queryable, text: string) {
  const all = wordsOf(joinTones(text))
  const telling = all.filter((word) => !isFiller(word))
  const words = (telling.length > 0 ? telling : all).slice(0, MAX_WORDS)
  const terms = await db.all<Term>(VOCABULARY, [stemsToLookUp(words)])
  return waysToMatch(words, new Set(terms.map(lexeme))).map((read) => {
    const isOnlyDescribed = read.ways.every(({ tier }) => tier === TIER.description)
    const isSize = isOnlyDescribed && sizeKind(read.word) !== "other"
    return { ...read, isSize, isSale: isOnlyDescribed && SALE.test(read.word) }
  })
}

const CANDIDATES = prepared(`
  SELECT spelling, mark FROM search_words WHERE typo_keys && $1 AND length(stem) - length($2) BETWEEN -4 AND 2
  UNION
  (SELECT spelling, mark FROM search_words WHERE stem >= $2 AND stem < $2 || '~' AND spelling IS NOT NULL
   ORDER BY stem LIMIT 30)`)

const ANY_MATCH = "SELECT FROM search_documents WHERE terms @@ $1::tsquery LIMIT 1"

/** The text with its unknown words replaced by those that were likely meant, or null if there are none. */
async function correct(db: Queryable, text: string, unknown: string[]) {
  const meant = new Map<string, string>()
  for (const typed of unknown.slice(0, MAX_CORRECTIONS)) {
    const keys = keysToTry(typed)
    const word = keys.length > 0 && likeliestWord(typed, await db.all<Candidate>(CANDIDATES, [keys, plain(typed)]))
    if (word) meant.set(typed, word)
  }
  const words = wordsOf(text).map((word) => meant.get(word) ?? word)
  return meant.size > 0 ? words.join(" ") : null
}

/** Works out what a shopper's text asks for, in the words of this catalogue. */
export async function interpret(db: Queryable, text: string): Promise<Search> {
  const typed = await readWords(db, text)
  const unknown = typed.filter(({ isUnknown, isSize, isSale }) => isUnknown && !isSize && !isSale)
  const correctedQuery = await correct(
    db,
    text,
    unknown.map(({ word }) => word),
  )
  const words = correctedQuery ? await readWords(db, correctedQuery) : typed

  const filter = {
    size: words.filter(({ isSize }) => isSize).map(({ word }) => sizeKey(word)),
    sale: words.some(({ isSale }) => isSale),
  }
  const sought = words.filter(({ isSize, isSale }) => !isSize && !isSale)
  if (sought.length === 0) return { tiers: words.length > 0 ? [EVERYTHING] : [], filter, correctedQuery }

  const tiers = [
    ...new Set([TIER.exact, TIER.part, TIER.kind, TIER.mention].flatMap((tier) => queryUpTo(tier, sought) ?? [])),
  ]
  // Descriptions say much that is not about the piece, so they count only when nothing else is found.
  const [named, described] = [tiers.at(-1), queryUpTo(TIER.description, sought)]
  const needsDescriptions = described && described !== named && !(named && (await db.first(ANY_MATCH, [named])))
  return { tiers: needsDescriptions ? [described] : tiers, filter, correctedQuery: described ? correctedQuery : null }
}
