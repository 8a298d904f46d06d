import { MAX_STOCK_WATCHES } from "@zwirn/contract/alerts/routes"
import { lockUser } from "#modules/accounts/users"
import { findArticles } from "#modules/catalogue/articles"
import { noteChanges } from "#modules/catalogue/changes"
import { notInRange } from "#modules/catalogue/products"
import type { Context } from "#platform/context"
import type { Queryable } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"
import type { Audience } from "#platform/http/viewer"
import { isStaying } from "./recipients"

const inStock = () =>
  new Refusal(409, "in_stock", {
    de: "Diese Größe ist schon wieder verfügbar.",
    en: "This size is already back in stock.",
  })

const tooManyWatches = () =>
  new Refusal(409, "too_many_stock_watches", {
    de: `Sie warten schon auf ${MAX_STOCK_WATCHES} Artikel. Bitte entfernen Sie zuerst einen in den Einstellungen Ihrer Mitteilungen.`,
    en: `You are already waiting for ${MAX_STOCK_WATCHES} items. Please remove one in your notification settings first.`,
  })

async function watchedIds(db: Queryable, userId: string) {
  const rows = await db.all<{ id: string }>(
    "SELECT variant_id AS id FROM stock_watches WHERE user_id = $1 ORDER BY asked_at DESC",
    [userId],
  )
  return rows.map(({ id }) => id)
}

export async function readWatches(db: Queryable, userId: string, audience: Audience) {
  const ids = await watchedIds(db, userId)
  const articles = await findArticles(db, ids, audience)
  return { articles: ids.flatMap((id) => articles.get(id) ?? []) }
}

export const addWatch = ({ db, clock }: Context, userId: string, variantId: string) =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId)
    const watched = await watchedIds(tx, userId)
    if (watched.includes(variantId)) return
    if (watched.length >= MAX_STOCK_WATCHES) throw tooManyWatches()

    const variant = await tx.first<{ colourwayId: number; stock: number }>(
      `SELECT c.id AS "colourwayId", v.online_stock AS stock
       FROM variants v JOIN colourways c ON c.id = v.colourway_id JOIN products p ON p.id = c.product_id
       WHERE v.id = $1 AND p.active`,
      [variantId],
    )
    if (!variant) throw notInRange()
    if (variant.stock > 0) throw inStock()
    await tx.run("INSERT INTO stock_watches VALUES ($1, $2, $3)", [userId, variantId, clock.now()])
    // Stock that arrives at this very moment may be looked at before the watch can be seen.
    await noteChanges(tx, [variant.colourwayId])
  })

export const removeWatch = (db: Queryable, userId: string, variantId: string) =>
  db.run("DELETE FROM stock_watches WHERE user_id = $1 AND variant_id = $2", [userId, variantId])

/** A watch turns into its alert. */
export const alertRestocks = (db: Queryable, colourwayIds: number[], now: Date) =>
  db.run(
    `WITH fulfilled AS (
       DELETE FROM stock_watches w USING variants v
       WHERE v.id = w.variant_id AND v.colourway_id = ANY ($1) AND ${isStaying("w.user_id")}
         AND EXISTS (SELECT FROM listings WHERE colourway_id = v.colourway_id AND v.number = ANY (variant_numbers))
       RETURNING w.*)
     INSERT INTO alerts (user_id, topic, at, facts)
     SELECT user_id, 'backInStock', $2, jsonb_build_object('variantId', variant_id) FROM fulfilled`,
    [colourwayIds, now],
  )
