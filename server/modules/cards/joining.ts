import { MIN_AGE } from "@zwirn/contract/cards/card"
import type { cardRoutes } from "@zwirn/contract/cards/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import { z } from "zod"
import { lockUser } from "#modules/accounts/users"
import { berlinDay, later } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import { refuseIfTaken } from "#platform/database/faults"
import { defineJob } from "#platform/jobs/queue"
import { findCardOf, issueCard, retireCard } from "./cards"
import { admitGuess } from "./linkLock"
import { alreadyHasCard, cardBlocked, cardMismatch, cardTaken, tooYoung } from "./refusals"

/** From now on this person pays member prices. */
export const memberJoined = defineJob("member-joined", z.object({ userId: z.string() }))

const LINK = `
  UPDATE loyalty_cards
  SET user_id = $2, owner_id = CASE WHEN owner_id IS NOT NULL THEN $2::uuid END, linked_at = $3, version = version + 1
  WHERE id = $1`

/** Links a card of the registry. A blocked card that the account holds gives way to it. Safe to repeat. */
export async function linkCard(context: Context, userId: string, guess: CheckedInput<typeof cardRoutes.link>) {
  const isRight = await context.db.transaction(async (tx) => {
    await lockUser(tx, userId)
    const held = await findCardOf(tx, userId)
    if (held?.status === "active") {
      if (held.cardNumber === guess.cardNumber) return true
      throw alreadyHasCard()
    }

    const countAsWrong = await admitGuess(context, tx, userId, guess.cardNumber)
    const card = await tx.first<{ id: string; isBlocked: boolean; isTaken: boolean }>(
      `SELECT id, status <> 'active' AS "isBlocked", user_id IS NOT NULL AS "isTaken"
       FROM loyalty_cards WHERE card_number = $1 AND birth_date = $2 FOR NO KEY UPDATE`,
      [guess.cardNumber, guess.birthDate],
    )
    if (!card) return countAsWrong().then(() => false)
    if (card.isBlocked) throw cardBlocked()
    if (card.isTaken) throw cardTaken()

    if (held) await retireCard(tx, held.id)
    // An agent may just have replaced the blocked card.
    await tx.run(LINK, [card.id, userId, context.clock.now()]).catch(refuseIfTaken(alreadyHasCard))
    await context.jobs.enqueue(tx, memberJoined, { userId })
    return true
  })
  // Thrown after the commit, so that the failure stays counted.
  if (!isRight) throw cardMismatch()
}

/** Issues a new card, unless the account has one: a second tap makes no second card, and a block can't be dodged. */
export async function applyForCard(context: Context, userId: string, birthDate: string) {
  if (birthDate > berlinDay(later(context.clock.now(), { years: -MIN_AGE }))) throw tooYoung()
  await context.db.transaction(async (tx) => {
    await lockUser(tx, userId)
    const held = await findCardOf(tx, userId)
    if (held?.status === "blocked") throw cardBlocked()
    if (held) return
    await issueCard(context, tx, { holderId: userId, ownerId: userId, birthDate, tier: "standard" })
    await context.jobs.enqueue(tx, memberJoined, { userId })
  })
}
