import type { Filter } from "@zwirn/contract/listing/filter"
import { prepared, type Queryable } from "#platform/database/database"
import { correctTypos, dispensable } from "./correcting"
import { queryUpTo, stemsToLookUp, TIER, waysToMatch, type TypedWord } from "./matching"
import { lexeme, type Term } from "./terms"
import { takeFilters, typedWords } from "./typedWords"

export interface Search {
  /** A tsquery for each degree of relevance, best first. Each includes those before it. None if `filter` says all. */
  tiers: string[]
  /** What words such as `sale` or `XL` ask for. */
  filter: Filter
  correctedQuery: string | null
}

// The subquery hides the stems from the planner, which would otherwise plan anew for each search.
const VOCABULARY = prepared("SELECT stem, mark FROM search_words WHERE stem = ANY ((SELECT $1::text[])::text[])")

async function readWords(db: Queryable, text: string) {
  const words = typedWords(text)
  const terms = await db.all<Term>(VOCABULARY, [stemsToLookUp(words)])
  return waysToMatch(words, new Set(terms.map(lexeme)))
}

// MATERIALIZED keeps the planner from reading document after document in the hope of an early match.
const ANY_MATCH = `
  WITH found AS MATERIALIZED (SELECT FROM search_documents WHERE terms @@ $1::tsquery) SELECT FROM found LIMIT 1`

async function tiersOf(db: Queryable, words: TypedWord[]) {
  const queries = [TIER.exact, TIER.part, TIER.kind, TIER.mention].flatMap((tier) => queryUpTo(tier, words) ?? [])
  // Descriptions say much that is not about the piece, so they count only when nothing else is found.
  const [named, described] = [queries.at(-1), queryUpTo(TIER.description, words)]
  const needsDescriptions = described && described !== named && !(named && (await db.first(ANY_MATCH, [named])))
  return needsDescriptions ? [described] : [...new Set(queries)]
}

/** Works out what a shopper's text asks for, in the words of this catalogue. Gives nothing if no piece can match. */
export async function interpret(db: Queryable, text: string): Promise<Search | undefined> {
  const typed = await readWords(db, text)
  const corrected = await correctTypos(db, text, takeFilters(typed).sought)
  const words = corrected ? await readWords(db, corrected) : typed

  const dropped = dispensable(takeFilters(words).sought)
  const kept = words.filter((word) => !dropped.includes(word))
  const correctedQuery = dropped.length > 0 ? kept.map(({ word }) => word).join(" ") : corrected

  const { filter, sought } = takeFilters(kept)
  const tiers = await tiersOf(db, sought)
  const canMatch = sought.length > 0 ? tiers.length > 0 : kept.length > 0
  return canMatch ? { tiers, filter, correctedQuery } : undefined
}
