import type { PersonalData } from "#modules/accounts/personalData"
import { tellTill } from "./tillFeed"

const IS_THEIRS = "$1 IN (user_id, owner_id)"

export const cardData: PersonalData = {
  export: async ({ db }, userId) => ({
    customerCards: await db.all(
      `SELECT card_number AS "cardNumber", birth_date AS "birthDate", tier, status, linked_at AS "linkedAt"
       FROM loyalty_cards WHERE ${IS_THEIRS} ORDER BY linked_at`,
      [userId],
    ),
    cardSavings: await db.all(
      `SELECT order_id AS "orderId", CASE WHEN variant_id IS NULL THEN 'shipping' ELSE 'prices' END AS "savedOn",
              pieces * saved_each AS amount, at
       FROM card_savings WHERE user_id = $1 ORDER BY at`,
      [userId],
    ),
  }),

  /** A card's number stays, closed, so that no registry file can bring its date of birth back. */
  async erase({ clock }, tx, userId) {
    const closed = await tx.all<{ id: string }>(
      `UPDATE loyalty_cards
       SET status = 'closed', birth_date = NULL, user_id = NULL, owner_id = NULL, linked_at = NULL, version = version + 1
       WHERE ${IS_THEIRS} RETURNING id`,
      [userId],
    )
    await tx.run("DELETE FROM card_savings WHERE user_id = $1", [userId])
    for (const { id } of closed) await tellTill(tx, id, "closed", clock.now())
  },
}
