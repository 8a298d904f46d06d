import type { addressRoutes, PostalAddress, SavedAddress } from "@zwirn/contract/addresses/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import { lockUser } from "#modules/accounts/users"
import type { Database, Queryable, Transaction } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"

const MAX_ADDRESSES = 20

const addressBookFull = () =>
  new Refusal(422, "address_book_full", {
    de: `Sie können bis zu ${MAX_ADDRESSES} Adressen speichern. Bitte löschen Sie zuerst eine.`,
    en: `You can keep up to ${MAX_ADDRESSES} addresses. Please delete one first.`,
  })

export const listAddresses = (db: Queryable, userId: string) =>
  db.all<SavedAddress>(
    `SELECT id, name, street, postcode, city, is_default AS "isDefault"
     FROM addresses WHERE user_id = $1 ORDER BY is_default DESC, position`,
    [userId],
  )

export const findAddress = (db: Queryable, userId: string, addressId: string) =>
  db.first<PostalAddress>("SELECT name, street, postcode, city FROM addresses WHERE user_id = $1 AND id = $2", [
    userId,
    addressId,
  ])

/** Whatever the edit, a book that has addresses has a default afterwards. */
const editBook = (db: Database, userId: string, edit: (tx: Transaction) => Promise<unknown>) =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId)
    await edit(tx)
    await tx.run(
      `UPDATE addresses SET is_default = true
       WHERE user_id = $1 AND NOT is_default
         AND id = (SELECT id FROM addresses WHERE user_id = $1 ORDER BY is_default DESC, position LIMIT 1)`,
      [userId],
    )
    const addresses = await listAddresses(tx, userId)
    if (addresses.length > MAX_ADDRESSES) throw addressBookFull()
    return addresses
  })

export const saveAddress = (db: Database, userId: string, address: CheckedInput<typeof addressRoutes.save>) =>
  editBook(db, userId, async (tx) => {
    const { addressId, name, street, postcode, city, isDefault = false } = address
    if (isDefault) await tx.run("UPDATE addresses SET is_default = false WHERE user_id = $1 AND is_default", [userId])
    await tx.run(
      `INSERT INTO addresses (user_id, id, name, street, postcode, city, is_default) VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (user_id, id) DO UPDATE
       SET name = $3, street = $4, postcode = $5, city = $6, is_default = addresses.is_default OR $7`,
      [userId, addressId, name, street, postcode, city, isDefault],
    )
  })

export const removeAddress = (db: Database, userId: string, addressId: string) =>
  editBook(db, userId, (tx) => tx.run("DELETE FROM addresses WHERE user_id = $1 AND id = $2", [userId, addressId]))
