import type { receiptRoutes } from "@zwirn/contract/receipts/routes"
import type { CheckedInput, RouteOutput } from "@zwirn/contract/route"
import { getUser } from "#modules/accounts/users"
import { recordAudit } from "#modules/audit/auditTrail"
import { findCardOf } from "#modules/cards/cards"
import { nextPosition, readFeed } from "#modules/cards/tillFeed"
import type { Context } from "#platform/context"
import type { Queryable } from "#platform/database/database"
import { queueMail } from "#platform/mail/outbox"
import { decisionLetter } from "./decisionLetter"
import { getClaimRecord } from "./records"
import { alreadyDecided, ownClaim } from "./refusals"

/** Of two decisions at once, the second waits for the first and is then told of it. */
export const decideClaim = (
  context: Context,
  agentId: string,
  { claimId, status, note }: CheckedInput<typeof receiptRoutes.decide>,
) =>
  context.db.transaction(async (tx) => {
    await tx.run("SELECT FROM receipt_claims WHERE id = $1 FOR UPDATE", [claimId])
    const claim = await getClaimRecord(tx, claimId)
    if (claim.customer.id === agentId) throw ownClaim()
    if (claim.status !== "submitted") throw alreadyDecided(claim)

    const customer = await getUser(tx, claim.customer.id)
    // If the card was replaced meanwhile, the purchase goes to the new one.
    const card = await findCardOf(tx, customer.id)
    const position = status === "approved" ? await nextPosition(tx, "receipt_feed_positions") : null
    const at = context.clock.now()
    await tx.run(
      `UPDATE receipt_claims
       SET status = $2, agent_note = $3, decided_by = $4, decided_at = $5, till_position = $6,
           card_id = coalesce($7, card_id)
       WHERE id = $1`,
      [claimId, status, note, agentId, at, position, card?.id],
    )
    await recordAudit(tx, {
      actorId: agentId,
      subject: { kind: "claim", id: claimId },
      action: "decide",
      details: { status },
      at,
    })

    const decided = await getClaimRecord(tx, claimId)
    await queueMail(context, tx, customer, decisionLetter(decided, customer.language))
    return decided
  })

const APPROVED = `
  SELECT r.till_position AS position, r.id AS "claimId", c.card_number AS "cardNumber", s.code AS "storeCode",
         r.purchase_date AS "purchaseDate", r.receipt_number AS "receiptNumber", r.amount, r.decided_at AS "approvedAt"
  FROM receipt_claims r JOIN loyalty_cards c ON c.id = r.card_id JOIN stores s ON s.id = r.store_id`

export const readClaimFeed = (db: Queryable, after: number) =>
  readFeed<RouteOutput<typeof receiptRoutes.tillFeed>>(db, APPROVED, after)
