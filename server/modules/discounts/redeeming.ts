import type { CodeInCart, CodeProblem, DiscountTerms } from "@zwirn/contract/discounts/discount"
import type { Text } from "@zwirn/contract/language"
import { formatMoney } from "@zwirn/contract/money"
import { prepared, type Queryable, type Transaction } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"
import type { Audience } from "#platform/http/viewer"

const explanations = (minSubtotal: number): Record<CodeProblem, Text> => ({
  unknown: { de: "Diesen Code kennen wir nicht.", en: "We don't know this code." },
  expired: { de: "Dieser Code gilt nicht mehr.", en: "This code is no longer valid." },
  used_up: { de: "Dieser Code ist bereits aufgebraucht.", en: "This code has been used up." },
  already_used: { de: "Sie haben diesen Code bereits eingelöst.", en: "You have already used this code." },
  members_only: { de: "Dieser Code gilt nur mit der Kundenkarte.", en: "This code is for card holders only." },
  below_minimum: {
    de: `Dieser Code gilt ab einem Warenwert von ${formatMoney(minSubtotal, "de")}.`,
    en: `This code needs goods worth ${formatMoney(minSubtotal, "en")} or more.`,
  },
})

export const codeRefused = (problem: CodeProblem, minSubtotal = 0) =>
  new Refusal(422, `code_${problem}`, explanations(minSubtotal)[problem], { field: "code" })

// Before its start a code counts as unknown, so that guessing gives no campaign away.
const JUDGE = prepared(`
  SELECT kind, value, min_subtotal AS "minSubtotal",
         CASE WHEN starts_at > $2 THEN 'unknown'
              WHEN NOT active OR ends_at <= $2 THEN 'expired'
              WHEN members_only AND NOT $3 THEN 'members_only'
              WHEN max_uses_per_customer <= (SELECT count(*) FROM discount_uses WHERE user_id = $4 AND code_id = c.id)
                THEN 'already_used'
              WHEN max_uses <= uses THEN 'used_up'
              WHEN min_subtotal > $5::bigint THEN 'below_minimum' END AS problem
  FROM discount_codes c WHERE code = $1`)

interface Purchase {
  customerId: string | null
  audience: Audience
  subtotal: number
  at: Date
}

/** Tells what a code does for this purchase. */
export async function judgeCode(db: Queryable, code: string, purchase: Purchase): Promise<CodeInCart | null> {
  const { customerId, audience, subtotal, at } = purchase
  const values = [code, at, audience.isMember, customerId, subtotal]
  const found = await db.first<DiscountTerms & { problem: CodeProblem | null }>(JUDGE, values)
  if (!found) return null
  const { problem: kind, minSubtotal } = found
  return { ...found, code, problem: kind && { kind, message: explanations(minSubtotal)[kind][audience.language] } }
}

const LOCK = prepared("SELECT FROM discount_codes WHERE code = $1 FOR NO KEY UPDATE")

/** Holds a code's terms and uses still. Whoever also locks variants does that first. */
export const lockCode = (tx: Transaction, code: string) => tx.run(LOCK, [code])

const RESERVE = prepared(`
  WITH used AS (UPDATE discount_codes SET uses = uses + 1 WHERE code = $1 RETURNING id)
  INSERT INTO discount_uses (order_id, code_id, user_id) SELECT $2, id, $3 FROM used`)

/** The caller has locked the code, and then judged it. */
export const reserveCode = (tx: Transaction, code: string, orderId: string, customerId: string) =>
  tx.run(RESERVE, [code, orderId, customerId])

export const releaseCode = (tx: Transaction, orderId: string) =>
  tx.run(
    `WITH freed AS (DELETE FROM discount_uses WHERE order_id = $1 RETURNING code_id)
     UPDATE discount_codes SET uses = uses - 1 WHERE id = (SELECT code_id FROM freed)`,
    [orderId],
  )
