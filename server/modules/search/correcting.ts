import { prepared, type Queryable } from "#platform/database/database"
import { cutAfterKnownFront, cutsOf, knownCut, namesGarment } from "./compounds"
import type { TypedWord } from "./matching"
import { stemOf } from "./meanings"
import { plain, properName, wordsOf } from "./spelling"
import { MARK } from "./terms"
import { keysToTry, likeliestWord, type Candidate } from "./typos"

const MAX_CORRECTIONS = 4

const ALIKE_OR_BEGUN = prepared(`
  SELECT spelling, mark FROM search_words WHERE typo_keys && $1 AND length(stem) - length($2) BETWEEN -4 AND 2
  UNION
  (SELECT spelling, mark FROM search_words WHERE stem >= $2 AND stem < $2 || '~' AND spelling IS NOT NULL
   ORDER BY stem LIMIT 30)`)

async function correctWhole(db: Queryable, typed: string) {
  const keys = keysToTry(typed)
  return keys.length > 0
    ? likeliestWord(typed, await db.all<Candidate>(ALIKE_OR_BEGUN, [keys, plain(typed)]))
    : undefined
}

const WHOLE_WORDS = prepared(
  `SELECT stem FROM search_words WHERE stem = ANY ($1) AND mark IN ('${MARK.word}', '${MARK.brandWord}')`,
)

/** `highwaist`, where the catalogue writes High Waist. */
async function addSpace(db: Queryable, typed: string) {
  const pairs = cutsOf(typed, 2).map(({ front, head }) => [front, head])
  const stemsOf = (part: string) => [stemOf(part), properName(part)]
  const rows = await db.all<{ stem: string }>(WHOLE_WORDS, [pairs.flat().flatMap(stemsOf)])
  const isWord = (part: string) => rows.some(({ stem }) => stemsOf(part).includes(stem))
  return pairs.find((pair) => pair.every(isWord))?.join(" ")
}

/** `leinenklied`, where the catalogue has only a Kleid aus Leinen. */
async function correctOnePart(db: Queryable, typed: string) {
  const cut = knownCut(typed) ?? cutAfterKnownFront(typed)
  const [front, head] = cut ? [await correctWhole(db, cut.front), await correctWhole(db, cut.head)] : []
  return front && head && front + head.toLowerCase()
}

/** The text with its unknown words replaced by those that were likely meant, or null if there are none. */
export async function correctTypos(db: Queryable, text: string, words: TypedWord[]) {
  const meant = new Map<string, string>()
  for (const { word } of words.filter(({ isUnknown }) => isUnknown).slice(0, MAX_CORRECTIONS)) {
    const correction = (await correctWhole(db, word)) ?? (await addSpace(db, word)) ?? (await correctOnePart(db, word))
    if (correction) meant.set(word, correction)
  }
  const corrected = wordsOf(text).map((word) => meant.get(word) ?? word)
  return meant.size > 0 ? corrected.join(" ") : null
}

/** Words that nothing matches, if a garment is left without them: `Kleid für Hochzeit` still shows dresses. */
export function dispensable(words: TypedWord[]) {
  const unmatched = words.filter(({ ways }) => ways.length === 0)
  const garments = words.filter(({ word }) => namesGarment(word))
  return garments.length > 0 && !garments.some((garment) => unmatched.includes(garment)) ? unmatched : []
}
