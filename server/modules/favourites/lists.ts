import { MAX_FAVOURITES } from "@zwirn/contract/favourites/routes"
import { berlinDay } from "#platform/berlinTime"
import { prepared, type Queryable, type Transaction } from "#platform/database/database"

export interface Owner {
  userId: string | undefined
  deviceId: string
}

// Room for a full guest list beside a full account, so that signing in loses nothing.
const MAX_AFTER_JOINING = 2 * MAX_FAVOURITES

const openBy = (owner: string) =>
  prepared(`
    INSERT INTO favourite_lists (${owner}, used_on) VALUES ($1, $2)
    ON CONFLICT (${owner}) DO UPDATE SET used_on = $2 RETURNING id`)
const OPEN = { ofUser: openBy("user_id"), ofDevice: openBy("device_id") }

const LOCK_GUEST_LIST = prepared("SELECT id FROM favourite_lists WHERE device_id = $1 FOR UPDATE")

// What the account has keeps its price and date. If both together are too many, the guest's oldest are left out.
const COPY_FAVOURITES = `
  INSERT INTO favourites AS own (list_id, variant_id, size_chosen, price_at_save, created_at)
  SELECT $1, variant_id, size_chosen, price_at_save, created_at FROM favourites WHERE list_id = $2
  ORDER BY created_at DESC LIMIT greatest($3 - (SELECT count(*) FROM favourites WHERE list_id = $1), 0)
  ON CONFLICT (list_id, variant_id) DO UPDATE SET size_chosen = own.size_chosen OR excluded.size_chosen`

const DROP_SUPERSEDED = prepared(`
  DELETE FROM favourites
  WHERE list_id = $1 AND NOT size_chosen AND variant_id IN (
    SELECT variant_id FROM (
      SELECT variant_id, row_number() OVER (PARTITION BY v.colourway_id ORDER BY size_chosen DESC, created_at) AS place
      FROM favourites JOIN variants v ON v.id = variant_id WHERE list_id = $1) saved
    WHERE place > 1)`)

/** A heart without a size gives way to any other favourite of its colour. */
export const dropSuperseded = (tx: Transaction, listId: number) => tx.run(DROP_SUPERSEDED, [listId])

async function takeOverGuestList(tx: Transaction, listId: number, deviceId: string) {
  const guestList = await tx.first<{ id: number }>(LOCK_GUEST_LIST, [deviceId])
  if (!guestList) return
  await tx.run(COPY_FAVOURITES, [listId, guestList.id, MAX_AFTER_JOINING])
  await tx.run("DELETE FROM favourite_lists WHERE id = $1", [guestList.id])
  await dropSuperseded(tx, listId)
}

/**
 * Gives the id of the owner's list, making it if need be. All that happens to one list takes turns at this lock.
 * The device's guest list joins an account's on the way.
 */
export async function lockList(tx: Transaction, { userId, deviceId }: Owner, now: Date) {
  const { id } = await tx.one<{ id: number }>(userId ? OPEN.ofUser : OPEN.ofDevice, [
    userId ?? deviceId,
    berlinDay(now),
  ])
  if (userId) await takeOverGuestList(tx, id, deviceId)
  return id
}

export const deleteGuestListsUnusedSince = (db: Queryable, instant: Date) =>
  db.run("DELETE FROM favourite_lists WHERE device_id IS NOT NULL AND used_on < $1", [berlinDay(instant)])
