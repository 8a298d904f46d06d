import type { CardRecord } from "@zwirn/contract/cards/card"
import type { cardRoutes } from "@zwirn/contract/cards/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import { recordAudit } from "#modules/audit/auditTrail"
import { changedMeanwhile } from "#modules/audit/editedRecords"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { detachCard, issueCard, retireCard } from "./cards"
import { getCardRecord } from "./records"
import { cardClosed, ownCard } from "./refusals"
import { tellTill } from "./tillFeed"

type CardVersion = CheckedInput<typeof cardRoutes.unlink>
type CardChange = CheckedInput<typeof cardRoutes.change>

interface Deed {
  action: string
  details?: object
  /** The card to answer with, if it is another. */
  resultId?: string
}

/** Runs an agent's change on the version of the card that they saw, and leaves its audit row. */
const actOnCard = (
  { db, clock }: Context,
  agentId: string,
  { cardId, version }: CardVersion,
  act: (tx: Transaction, card: CardRecord) => Promise<Deed>,
) =>
  db.transaction(async (tx) => {
    await tx.run("SELECT FROM loyalty_cards WHERE id = $1 FOR NO KEY UPDATE", [cardId])
    const card = await getCardRecord(tx, cardId)
    if (card.version !== version) throw changedMeanwhile(card)
    if (card.status === "closed") throw cardClosed()
    if (card.holder?.id === agentId) throw ownCard()

    const { resultId = cardId, ...deed } = await act(tx, card)
    await recordAudit(tx, { ...deed, actorId: agentId, subject: { kind: "card", id: cardId }, at: clock.now() })
    return getCardRecord(tx, resultId)
  })

async function updateCard(tx: Transaction, { cardId, tier, status, birthDate }: CardChange, now: Date) {
  await tx.run(
    `UPDATE loyalty_cards
     SET tier = coalesce($2, tier), status = coalesce($3, status), birth_date = coalesce($4, birth_date),
         blocked_by_agent = coalesce($3 = 'blocked', blocked_by_agent), version = version + 1
     WHERE id = $1`,
    [cardId, tier, status, birthDate],
  )
  await tellTill(tx, cardId, "changed", now)
}

export const changeCard = (context: Context, agentId: string, change: CardChange) =>
  actOnCard(context, agentId, change, async (tx, before) => {
    await updateCard(tx, change, context.clock.now())
    const { tier, status, birthDate = before.birthDate } = change
    const details = {
      tier: tier === before.tier ? undefined : tier,
      status: status === before.status ? undefined : status,
      newBirthDate: birthDate !== before.birthDate,
    }
    return { action: "change", details }
  })

export const unlinkCard = (context: Context, agentId: string, seen: CardVersion) =>
  actOnCard(context, agentId, seen, async (tx, card) => {
    // Who applied for a card gave their own date of birth. A card of the registry may have been someone else's.
    const wasAppliedFor = await tx.run(
      "SELECT FROM loyalty_cards WHERE id = $1 AND issued_at IS NOT NULL AND replaces IS NULL",
      [card.id],
    )
    await (wasAppliedFor ? retireCard : detachCard)(tx, card.id)
    return { action: "unlink" }
  })

export const replaceCard = (context: Context, agentId: string, seen: CardVersion) =>
  actOnCard(context, agentId, seen, async (tx, { id, holder, birthDate, tier, cardNumber }) => {
    await retireCard(tx, id)
    await updateCard(tx, { ...seen, status: "blocked" }, context.clock.now())
    const resultId = await issueCard(context, tx, { holderId: holder?.id, birthDate, tier, replaces: cardNumber })
    return { action: "replace", details: { newCardId: resultId }, resultId }
  })
