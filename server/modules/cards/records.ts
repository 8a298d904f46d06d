import type { CardRecord } from "@zwirn/contract/cards/card"
import type { cardRoutes } from "@zwirn/contract/cards/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import type { Queryable } from "#platform/database/database"
import { notFound } from "#platform/http/refusal"
import { PAGE_ROWS, toPage } from "#platform/database/paging"

/** The contract's `holder`, from `users` under that alias. */
export const holderJson = (alias: string) =>
  `json_build_object('id', ${alias}.id, 'firstName', ${alias}.first_name, 'lastName', ${alias}.last_name,
                     'email', ${alias}.email)`

/** What an agent typed, as the start of a card's number and of an e-mail address. */
export const searchPrefixes = (typed: string) => [typed.replace(/(?<=\d)[\s-]+/g, ""), typed.toLowerCase()]

const RECORDS = `
  SELECT c.id, c.card_number AS "cardNumber", c.birth_date AS "birthDate", c.tier, c.status, c.version,
         to_json(c.linked_at) AS "linkedAt", (SELECT ${holderJson("u")} FROM users u WHERE u.id = c.user_id) AS holder
  FROM loyalty_cards c`

export async function getCardRecord(db: Queryable, cardId: string) {
  const record = await db.first<CardRecord>(`${RECORDS} WHERE c.id = $1`, [cardId])
  if (!record) throw notFound()
  return record
}

const NEXT_PAGE = `c.card_number > $1 AND ($2::text IS NULL OR c.status = $2) ORDER BY c.card_number LIMIT ${PAGE_ROWS}`

const FOUND = `
  (SELECT c.id FROM loyalty_cards c WHERE starts_with(c.card_number, $3) AND ${NEXT_PAGE})
  UNION
  (SELECT c.id FROM loyalty_cards c JOIN users u ON u.id = c.user_id WHERE starts_with(u.email, $4) AND ${NEXT_PAGE})`

export async function searchCards(db: Queryable, { q, status, cursor = "" }: CheckedInput<typeof cardRoutes.search>) {
  const records = await db.all<CardRecord>(`${RECORDS} WHERE ${q ? `c.id IN (${FOUND}) AND` : ""} ${NEXT_PAGE}`, [
    cursor,
    status,
    ...(q ? searchPrefixes(q) : []),
  ])
  return toPage(records.map((record) => ({ ...record, cursor: record.cardNumber })))
}
