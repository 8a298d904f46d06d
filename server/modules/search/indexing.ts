import type { Transaction } from "#platform/database/database"
import { colourTerms, productTerms, type ProductTexts } from "./documents"
import { lexeme, TERMS_VERSION, type Term } from "./terms"
import { typoKeys } from "./typos"

export interface SearchableProduct extends ProductTexts {
  colourways: { id: number; colour: string; family: string; fingerprint: string }[]
}

const SAVE_DOCUMENTS = `
  INSERT INTO search_documents (version, colourway_id, fingerprint, terms)
  SELECT ${TERMS_VERSION}, * FROM json_to_recordset($1) AS given (id integer, fingerprint uuid, terms tsvector)
  ON CONFLICT (colourway_id) DO UPDATE
  SET version = excluded.version, fingerprint = excluded.fingerprint, terms = excluded.terms`

const ADD_WORDS = `
  INSERT INTO search_words (stem, mark, spelling, typo_keys)
  SELECT given.* FROM json_to_recordset($1) AS given (stem text, mark text, spelling text, keys text[])
  LEFT JOIN LATERAL (
    SELECT true AS found FROM search_words
    WHERE stem = given.stem AND mark = given.mark AND (spelling IS NOT NULL OR given.spelling IS NULL) LIMIT 1
  ) known ON true
  WHERE found IS NULL`

// New entries wait in a list that every search must read through, until a vacuum or this sorts them in.
const SORT_IN =
  "SELECT gin_clean_pending_list('search_documents_terms'), gin_clean_pending_list('search_words_typo_keys')"

export function buildIndexEntries(products: SearchableProduct[]) {
  const words = new Map<string, Term>()
  const noted = (terms: Term[]) =>
    terms.map((term) => {
      const key = lexeme(term)
      if (!words.get(key)?.spelling) words.set(key, term)
      return key
    })

  const documents = products.flatMap((product) => {
    const shared = [...new Set(noted(productTerms(product)))].join(" ")
    return product.colourways.map(({ id, fingerprint, colour, family }) => ({
      id,
      fingerprint,
      terms: [shared, ...noted(colourTerms(colour, family))].join(" "),
    }))
  })
  const vocabulary = [...words.values()].map((term) => ({ ...term, keys: term.spelling && typoKeys(term.spelling) }))
  return { documents, vocabulary }
}

/** Makes the colourways findable by their present texts. */
export async function saveIndexEntries(
  tx: Transaction,
  { documents, vocabulary }: ReturnType<typeof buildIndexEntries>,
) {
  if (documents.length === 0) return
  await tx.run(SAVE_DOCUMENTS, [JSON.stringify(documents)])
  await tx.run(ADD_WORDS, [JSON.stringify(vocabulary)])
  await tx.run(SORT_IN)
}

export async function outdatedColourways(tx: Transaction, limit: number) {
  const rows = await tx.all<{ id: number }>(
    "SELECT colourway_id AS id FROM search_documents WHERE version < $1 ORDER BY version LIMIT $2",
    [TERMS_VERSION, limit],
  )
  return rows.map(({ id }) => id)
}

export const forgetColourways = (tx: Transaction, ids: number[]) =>
  tx.run("DELETE FROM search_documents WHERE colourway_id = ANY ($1)", [ids])
