import { Busy } from "#platform/database/busy"
import { prepared, type Transaction } from "#platform/database/database"
import { hasSqlState, LOCK_NOT_AVAILABLE } from "#platform/database/faults"
import { refreshOffers } from "./listings"

export interface Pieces {
  variantId: string
  quantity: number
}

const LONG_LOCK = "hashtext('long lock of colourways')"

/** Until the transaction ends, nobody who calls `lockVariants` waits for a row. It waits for those who are past that. */
export const announceLongLock = (tx: Transaction) => tx.run(`SELECT pg_advisory_xact_lock(${LONG_LOCK})`)

const OF_VARIANTS = "id IN (SELECT colourway_id FROM variants WHERE id = ANY ($1)) ORDER BY id FOR NO KEY UPDATE"

const LOCK_IF_CALM = prepared(`
  WITH calm AS (SELECT pg_try_advisory_xact_lock_shared(${LONG_LOCK}))
  SELECT (TABLE calm) AS "isLocked", count(*) FROM (SELECT FROM colourways WHERE (TABLE calm) AND ${OF_VARIANTS}) locked`)

const LOCK_IF_FREE = prepared(`SELECT FROM colourways WHERE ${OF_VARIANTS} NOWAIT`)

const beingUpdated = () =>
  new Busy("goods_being_updated", {
    de: "Preise und Bestand werden gerade aktualisiert, deshalb wurde nichts gebucht. Bitte versuchen Sie es in wenigen Sekunden noch einmal.",
    en: "Prices and stock are being updated, so nothing has been booked. Please try again in a few seconds.",
  })

const idsOf = (pieces: Pieces[]) => pieces.map(({ variantId }) => variantId)

/**
 * Holds the prices and the stock of these variants still. Everyone locks in one order, so nobody deadlocks. If an import
 * holds one of them, the transaction is rolled back and tried again.
 */
export async function lockVariants(tx: Transaction, variantIds: string[]) {
  const { isLocked } = await tx.one<{ isLocked: boolean }>(LOCK_IF_CALM, [variantIds])
  if (isLocked) return
  await tx.run(LOCK_IF_FREE, [variantIds]).catch((error: unknown) => {
    throw hasSqlState(error, LOCK_NOT_AVAILABLE) ? beingUpdated() : error
  })
}

// A feed may have counted the shelf after the pieces were picked, so they can be gone from it already.
const MOVE = prepared(`
  UPDATE variants v
  SET reserved = v.reserved + $3 * moved.quantity, shelf_stock = greatest(v.shelf_stock + $4 * moved.quantity, 0)
  FROM unnest($1::uuid[], $2::integer[]) AS moved (variant_id, quantity)
  JOIN variants earlier ON earlier.id = moved.variant_id
  WHERE v.id = moved.variant_id
  RETURNING v.colourway_id AS "colourwayId", (v.online_stock = 0) <> (earlier.online_stock = 0) AS "changesLists"`)

async function move(tx: Transaction, pieces: Pieces[], { reserved = 0, shelf = 0 }) {
  const quantities = pieces.map(({ quantity }) => quantity)
  const moved = await tx.all<{ colourwayId: number; changesLists: boolean }>(MOVE, [
    idsOf(pieces),
    quantities,
    reserved,
    shelf,
  ])
  const colourwayIds = moved.filter(({ changesLists }) => changesLists).map(({ colourwayId }) => colourwayId)
  await refreshOffers(tx, colourwayIds)
}

/** Sets pieces aside for an order. The caller has locked the variants and seen that there are enough. */
export const reserveStock = (tx: Transaction, pieces: Pieces[]) => move(tx, pieces, { reserved: 1 })

const lockAndMove = (direction: Parameters<typeof move>[2]) => async (tx: Transaction, pieces: Pieces[]) => {
  await lockVariants(tx, idsOf(pieces))
  await move(tx, pieces, direction)
}

export const releaseStock = lockAndMove({ reserved: -1 })
export const shipStock = lockAndMove({ reserved: -1, shelf: -1 })
export const restock = lockAndMove({ shelf: 1 })
