import { CLAIM_DAYS, receiptKey, type Claim } from "@zwirn/contract/receipts/claim"
import type { receiptRoutes } from "@zwirn/contract/receipts/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import { addDays } from "@zwirn/contract/typedDate"
import { findCardOf } from "#modules/cards/cards"
import { cardBlocked } from "#modules/cards/refusals"
import { berlinDay } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import type { Queryable } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { countAttempt, type AttemptLimit } from "#platform/http/rateLimits"
import { cleanPhoto } from "./photos"
import { cardRequired, duplicateReceipt, inTheFuture, tooLongAgo, unknownStore } from "./refusals"

/** Keeps one account from filling the database with photos, or from taking a store's receipt numbers. */
const claimsPerAccount: AttemptLimit = { name: "claims", attempts: 30, seconds: 60 * 60 }

/** Selects a `Claim` from `receipt_claims r`. */
export const CLAIM = `
  r.id, (SELECT name FROM stores WHERE id = r.store_id) AS "storeName", r.purchase_date AS "purchaseDate",
  r.receipt_number AS "receiptNumber", r.amount, r.photo IS NOT NULL AS "hasPhoto", r.status,
  r.agent_note AS "agentNote", to_json(r.created_at) AS "createdAt"`

export async function submitClaim(context: Context, userId: string, entry: CheckedInput<typeof receiptRoutes.submit>) {
  const { db, clock, secrets } = context
  const { storeId, purchaseDate, receiptNumber, amount } = entry
  const card = await findCardOf(db, userId)
  if (card?.status !== "active") throw card ? cardBlocked() : cardRequired()

  const today = berlinDay(clock.now())
  if (purchaseDate > today) throw inTheFuture()
  if (purchaseDate < addDays(today, -CLAIM_DAYS)) throw tooLongAgo()
  if (!(await db.run("SELECT FROM stores WHERE id = $1 AND NOT closed", [storeId]))) throw unknownStore()

  await countAttempt(context, claimsPerAccount, userId)
  const photo = typeof entry.photo === "string" ? await cleanPhoto(entry.photo) : null
  const key = receiptKey(receiptNumber)
  const fingerprint = secrets.fingerprint(`${storeId} ${key}`)
  const claim = await db.first<Claim>(
    `WITH entered AS (INSERT INTO entered_receipts VALUES ($10) ON CONFLICT DO NOTHING RETURNING fingerprint)
     INSERT INTO receipt_claims AS r (user_id, card_id, store_id, purchase_date, receipt_number, receipt_key, amount,
                                      photo, created_at)
     SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9 FROM entered
     ON CONFLICT (receipt_key, store_id) DO NOTHING RETURNING ${CLAIM}`,
    [userId, card.id, storeId, purchaseDate, receiptNumber, key, amount, photo, clock.now(), fingerprint],
  )
  if (!claim) throw duplicateReceipt()
  return claim
}

export async function listClaimsOf(db: Queryable, userId: string, cursor = Number.MAX_SAFE_INTEGER) {
  const claims = await db.all<Claim & { cursor: number }>(
    `SELECT ${CLAIM}, r.serial AS cursor FROM receipt_claims r
     WHERE r.user_id = $1 AND r.serial < $2 ORDER BY r.serial DESC LIMIT ${PAGE_ROWS}`,
    [userId, cursor],
  )
  const { waiting } = await db.one<{ waiting: number }>(
    "SELECT count(*) FILTER (WHERE status = 'submitted') AS waiting FROM receipt_claims WHERE user_id = $1",
    [userId],
  )
  return { ...toPage(claims), waiting }
}
