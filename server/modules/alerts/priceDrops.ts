import type { Queryable } from "#platform/database/database"
import { isMember, isStaying } from "./recipients"

const DROP_PERCENT = 10

const hasDropped = (price: string, before: string) =>
  `${price} < ${before} AND ${price}::bigint * 100 <= ${before}::bigint * ${100 - DROP_PERCENT}`

// A drop is told only while the piece can be had for it: in the saved size or, if none was chosen, in any.
// Only a price that gets into alerted_prices is told, which holds for two workers at once too.
const alertDropsWhere = (condition: string) => `
  WITH dropped AS (
    SELECT f.list_id, f.variant_id, pays.price
    FROM favourites f
    JOIN variants v ON v.id = f.variant_id
    JOIN favourite_lists l ON l.id = f.list_id
    JOIN notification_prefs p ON p.user_id = l.user_id AND p.price_drops_since IS NOT NULL
    CROSS JOIN LATERAL (
      SELECT CASE WHEN ${isMember("l.user_id")} THEN v.member_pays ELSE v.guest_pays END AS price) pays
    WHERE ${condition} AND ${hasDropped("pays.price", "f.price_at_save")} AND ${isStaying("l.user_id")}
      AND EXISTS (
        SELECT FROM listings offer
        WHERE offer.colourway_id = v.colourway_id AND offer.guest_pays <= v.guest_pays
          AND offer.member_pays <= v.member_pays AND (NOT f.size_chosen OR v.number = ANY (offer.variant_numbers)))
    ORDER BY f.list_id, f.variant_id
    FOR KEY SHARE OF f),
  untold AS (
    INSERT INTO alerted_prices AS told SELECT * FROM dropped
    ON CONFLICT (list_id, variant_id) DO UPDATE SET price = excluded.price
    WHERE ${hasDropped("excluded.price", "told.price")}
    RETURNING *)
  INSERT INTO alerts (user_id, topic, at, facts)
  SELECT (SELECT user_id FROM favourite_lists WHERE id = list_id), 'priceDrops', $2,
         jsonb_build_object('variantId', variant_id, 'price', price, 'anySize', NOT size_chosen)
  FROM untold JOIN favourites USING (list_id, variant_id)`

const OF_COLOURWAYS = alertDropsWhere("v.colourway_id = ANY ($1)")
const OF_CUSTOMER = alertDropsWhere("l.user_id = $1")

export const alertDropsOfColourways = (db: Queryable, colourwayIds: number[], now: Date) =>
  db.run(OF_COLOURWAYS, [colourwayIds, now])

/** For when the customer has changed and not the price: they have opted in, or now pay member prices. */
export const alertDropsOfCustomer = (db: Queryable, userId: string, now: Date) => db.run(OF_CUSTOMER, [userId, now])
