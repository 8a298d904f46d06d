import type { cardEvents, cardRoutes } from "@zwirn/contract/cards/routes"
import { FEED_PAGE_SIZE } from "@zwirn/contract/cards/tillFeed"
import type { RouteOutput } from "@zwirn/contract/route"
import type { Queryable, Transaction } from "#platform/database/database"

/**
 * Holds a feed until the transaction ends, so that positions become visible in their order: a reader that has seen one
 * can never miss a lower one. It belongs after the transaction's other locks.
 */
export async function nextPosition(tx: Transaction, sequence: string) {
  await tx.run("SELECT pg_advisory_xact_lock(hashtext($1))", [sequence])
  return (await tx.one<{ position: number }>("SELECT nextval($1) AS position", [sequence])).position
}

export async function tellTill(tx: Transaction, cardId: string, event: (typeof cardEvents)[number], at: Date) {
  const entry = [await nextPosition(tx, "card_feed_positions"), cardId, event, at]
  await tx.run("INSERT INTO card_events (position, card_id, event, at) VALUES ($1, $2, $3, $4)", entry)
}

/** The page that follows a position. `entries` is a query with a column `position`. */
export const readFeed = <Feed extends object>(db: Queryable, entries: string, after: number) =>
  db.one<Feed>(
    `SELECT coalesce(json_agg(page ORDER BY position), '[]') AS entries
     FROM (SELECT * FROM (${entries}) entry WHERE position > $1 ORDER BY position LIMIT ${FEED_PAGE_SIZE}) page`,
    [after],
  )

const CARD_EVENTS = `
  SELECT e.position, e.event, e.at, c.card_number AS "cardNumber", c.birth_date AS "birthDate", c.tier, c.status,
         c.replaces
  FROM card_events e JOIN loyalty_cards c ON c.id = e.card_id`

export const readCardFeed = (db: Queryable, after: number) =>
  readFeed<RouteOutput<typeof cardRoutes.tillFeed>>(db, CARD_EVENTS, after)
