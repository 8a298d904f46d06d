import { MAX_FAVOURITES, type Favourite } from "@zwirn/contract/favourites/routes"
import { findArticles } from "#modules/catalogue/articles"
import { notInRange } from "#modules/catalogue/products"
import { prepared, type Transaction } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"
import type { Audience } from "#platform/http/viewer"
import { dropSuperseded } from "./lists"

/** A list that the transaction has locked. */
export interface OpenList {
  tx: Transaction
  listId: number
  audience: Audience
  now: Date
}

interface Choice {
  colourwayId: number
  variantId?: string
}

const listIsFull = () =>
  new Refusal(409, "too_many_favourites", {
    de: `Sie können bis zu ${MAX_FAVOURITES} Favoriten speichern. Bitte entfernen Sie zuerst einen anderen.`,
    en: `You can keep up to ${MAX_FAVOURITES} favourites. Please remove another one first.`,
  })

const SAVED = prepared(`
  SELECT variant_id AS "variantId", v.colourway_id AS "colourwayId", size_chosen AS "sizeChosen",
         price_at_save AS "priceAtSave"
  FROM favourites JOIN variants v ON v.id = variant_id
  WHERE list_id = $1 ORDER BY created_at DESC, variant_id`)

const readSaved = ({ tx, listId }: OpenList) =>
  tx.all<Pick<Favourite, "variantId" | "colourwayId" | "sizeChosen" | "priceAtSave">>(SAVED, [listId])

export async function readFavourites(list: OpenList): Promise<Favourite[]> {
  const saved = await readSaved(list)
  const articles = await findArticles(
    list.tx,
    saved.map(({ variantId }) => variantId),
    list.audience,
  )
  return saved.flatMap((favourite) => {
    const article = articles.get(favourite.variantId)
    return article ? { ...article, ...favourite } : []
  })
}

const VARIANT_TO_SAVE = prepared(`
  SELECT v.id, CASE WHEN $3 THEN v.member_pays ELSE v.guest_pays END AS pays
  FROM variants v JOIN colourways c ON c.id = v.colourway_id JOIN products p ON p.id = c.product_id
  WHERE c.id = $1 AND v.id = coalesce($2, v.id) AND p.active
  ORDER BY v.online_stock = 0, pays, v.number LIMIT 1`)

const SAVE = prepared(`
  INSERT INTO favourites (list_id, variant_id, size_chosen, price_at_save, created_at) VALUES ($1, $2, $3, $4, $5)
  ON CONFLICT (list_id, variant_id) DO UPDATE SET size_chosen = true`)

/** Saving what is saved already keeps its price and its place. */
export async function saveFavourite(list: OpenList, { colourwayId, variantId }: Choice) {
  const { tx, listId, audience, now } = list
  const saved = await readSaved(list)
  const ofColour = saved.filter((favourite) => favourite.colourwayId === colourwayId)
  if (!variantId && ofColour.length > 0) return

  const variant = await tx.first<{ id: string; pays: number }>(VARIANT_TO_SAVE, [
    colourwayId,
    variantId,
    audience.isMember,
  ])
  if (!variant) throw notInRange()
  const takesAPlace = !ofColour.some((favourite) => !favourite.sizeChosen || favourite.variantId === variantId)
  if (takesAPlace && saved.length >= MAX_FAVOURITES) throw listIsFull()

  await tx.run(SAVE, [listId, variant.id, variantId !== undefined, variant.pays, now])
  await dropSuperseded(tx, listId)
}

const REMOVE = prepared(`
  DELETE FROM favourites
  WHERE list_id = $1 AND variant_id IN (SELECT id FROM variants WHERE colourway_id = $2 AND id = coalesce($3, id))`)

export const removeFavourite = ({ tx, listId }: OpenList, { colourwayId, variantId }: Choice) =>
  tx.run(REMOVE, [listId, colourwayId, variantId])
