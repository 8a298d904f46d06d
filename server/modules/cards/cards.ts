import { randomInt } from "node:crypto"
import type { CustomerCard, Membership } from "@zwirn/contract/cards/card"
import { withCheckDigit } from "@zwirn/contract/ean"
import type { Context } from "#platform/context"
import { prepared, type Queryable, type Transaction } from "#platform/database/database"
import { sumSavings } from "./savings"
import { tellTill } from "./tillFeed"

const CARD_OF = prepared(`SELECT id, card_number AS "cardNumber", tier, status FROM loyalty_cards WHERE user_id = $1`)

export const findCardOf = (db: Queryable, userId: string) => db.first<CustomerCard & { id: string }>(CARD_OF, [userId])

export async function getMembership(db: Queryable, userId: string): Promise<Membership> {
  const held = await findCardOf(db, userId)
  if (!held) return { card: null, savings: { prices: 0, shipping: 0 } }
  const { id, ...card } = held
  return { card, savings: await sumSavings(db, userId) }
}

/** Takes a card that gives way to another off its account, and remembers whose it was. */
export const retireCard = (tx: Transaction, cardId: string) =>
  tx.run(
    `UPDATE loyalty_cards SET owner_id = user_id, user_id = NULL, linked_at = NULL, version = version + 1
     WHERE id = $1 AND user_id IS NOT NULL`,
    [cardId],
  )

function drawNumber(prefix: string) {
  const digits = 12 - prefix.length
  return withCheckDigit(prefix + String(randomInt(10 ** digits)).padStart(digits, "0"))
}

interface NewCard {
  holderId: string | undefined
  ownerId: string | null
  birthDate: string | null
  tier: CustomerCard["tier"]
  /** The number of the card whose place it takes. */
  replaces?: string
}

const MAX_DRAWS = 50

/** Makes a card with a random number, which can't be guessed from another. Gives its id. */
export async function issueCard({ settings, clock }: Context, tx: Transaction, card: NewCard) {
  const now = clock.now()
  for (let draw = 0; draw < MAX_DRAWS; draw++) {
    const issued = await tx.first<{ id: string }>(
      `INSERT INTO loyalty_cards (card_number, birth_date, tier, replaces, owner_id, user_id, linked_at, issued_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT (card_number) DO NOTHING RETURNING id`,
      [
        drawNumber(settings.CARD_PREFIX),
        card.birthDate,
        card.tier,
        card.replaces,
        card.ownerId,
        card.holderId,
        card.holderId && now,
        now,
      ],
    )
    if (!issued) continue
    await tellTill(tx, issued.id, "issued", now)
    return issued.id
  }
  throw new Error("The card numbers that start with CARD_PREFIX are used up")
}
