import { prepared, type Transaction } from "#platform/database/database"
import { refreshListings } from "./listings"

export interface Pieces {
  variantId: string
  quantity: number
}

const LOCK = prepared(`
  SELECT FROM colourways WHERE id IN (SELECT colourway_id FROM variants WHERE id = ANY ($1))
  ORDER BY id FOR NO KEY UPDATE`)

/** Holds the prices and the stock of these variants still. Everyone locks in one order, so nobody deadlocks. */
export const lockVariants = (tx: Transaction, variantIds: string[]) => tx.run(LOCK, [variantIds])

const RESERVE = prepared(`
  UPDATE variants v SET reserved = v.reserved + taken.quantity
  FROM unnest($1::uuid[], $2::integer[]) AS taken (variant_id, quantity)
  WHERE v.id = taken.variant_id AND v.online_stock >= taken.quantity
  RETURNING v.colourway_id AS "colourwayId", v.online_stock AS left`)

/** Sets pieces aside for an order. The caller has locked the variants and seen that there are enough. */
export async function reserveStock(tx: Transaction, pieces: Pieces[]) {
  const reserved = await tx.all<{ colourwayId: number; left: number }>(RESERVE, [
    pieces.map(({ variantId }) => variantId),
    pieces.map(({ quantity }) => quantity),
  ])
  if (reserved.length < pieces.length) throw new Error("The stock changed although it was locked")

  const soldOut = reserved.filter(({ left }) => left === 0).map(({ colourwayId }) => colourwayId)
  await refreshListings(tx, soldOut)
}
