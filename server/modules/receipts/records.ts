import { receiptKey, type ClaimRecord } from "@zwirn/contract/receipts/claim"
import type { receiptRoutes } from "@zwirn/contract/receipts/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import { holderJson, searchPrefixes } from "#modules/cards/records"
import type { Queryable } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { notFound } from "#platform/http/refusal"
import { CLAIM } from "./claims"

const RECORD = `
  ${CLAIM}, c.card_number AS "cardNumber", c.status AS "cardStatus", to_json(r.decided_at) AS "decidedAt",
  (SELECT ${holderJson("u")} FROM users u WHERE u.id = r.user_id) AS customer,
  (SELECT first_name || ' ' || last_name FROM users WHERE id = r.decided_by) AS "decidedBy"
  FROM receipt_claims r JOIN loyalty_cards c ON c.id = r.card_id`

export async function getClaimRecord(db: Queryable, claimId: string) {
  const record = await db.first<ClaimRecord>(`SELECT ${RECORD} WHERE r.id = $1`, [claimId])
  if (!record) throw notFound()
  return record
}

const WAYS_TO_FIND = [
  "starts_with(r.receipt_key, nullif($3, ''))",
  "r.card_id IN (SELECT id FROM loyalty_cards WHERE starts_with(card_number, $4))",
  "r.user_id IN (SELECT id FROM users WHERE starts_with(email, $5))",
]

export async function searchClaims(db: Queryable, { q, status, cursor }: CheckedInput<typeof receiptRoutes.search>) {
  const [beyond, direction] = status === "submitted" ? [">", "ASC"] : ["<", "DESC"]
  const nextPage = `
    ($1::bigint IS NULL OR r.serial ${beyond} $1) AND ($2::text IS NULL OR r.status = $2)
    ORDER BY r.serial ${direction} LIMIT ${PAGE_ROWS}`
  // Each way stops after a page, since the first digits of a card match nearly every claim.
  const found = WAYS_TO_FIND.map((way) => `(SELECT r.serial FROM receipt_claims r WHERE ${way} AND ${nextPage})`)

  const records = await db.all<ClaimRecord & { cursor: number }>(
    `SELECT r.serial AS cursor, ${RECORD} WHERE ${q ? `r.serial IN (${found.join(" UNION ")}) AND` : ""} ${nextPage}`,
    [cursor, status, ...(q ? [receiptKey(q), ...searchPrefixes(q)] : [])],
  )
  return toPage(records)
}
