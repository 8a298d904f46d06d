import type { Role, User } from "@zwirn/contract/accounts/user"
import { prepared, type Queryable, type Transaction } from "#platform/database/database"

const USER = `
  id, email, first_name AS "firstName", last_name AS "lastName", birth_date AS "birthDate", language, role,
  to_json(deletion_requested_at) AS "deletionRequestedAt"`

export interface NewUser extends Pick<User, "email" | "firstName" | "lastName" | "language"> {
  passwordHash: string
  role?: Role
}

/** Gives nothing if the address already has an account. */
export const insertUser = (db: Queryable, user: NewUser, now: Date) =>
  db.first<User>(
    `INSERT INTO users (email, password_hash, first_name, last_name, language, role, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${USER}`,
    [user.email, user.passwordHash, user.firstName, user.lastName, user.language, user.role ?? "customer", now],
  )

const USER_BY_ID = prepared(`SELECT ${USER} FROM users WHERE id = $1`)
export const getUser = (db: Queryable, userId: string) => db.one<User>(USER_BY_ID, [userId])

export const findUserByEmail = (db: Queryable, email: string) =>
  db.first<User>(`SELECT ${USER} FROM users WHERE email = $1 AND erased_at IS NULL`, [email])

export async function findPasswordHash(db: Queryable, email: string) {
  const row = await db.first<{ hash: string }>("SELECT password_hash AS hash FROM users WHERE email = $1", [email])
  return row?.hash
}

/** Holds the password still until the transaction ends, so that no session begins on one that was just replaced. */
export const holdUserWithPassword = (tx: Transaction, email: string, passwordHash: string) =>
  tx.first<User>(`SELECT ${USER} FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE`, [email, passwordHash])

/** Makes changes to one person's data take turns. */
export const lockUser = (tx: Transaction, userId: string) =>
  tx.run("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [userId])

export const setPasswordHash = (tx: Transaction, user: Pick<User, "id" | "email">, passwordHash: string) =>
  tx.first<User>(`UPDATE users SET password_hash = $3 WHERE id = $1 AND email = $2 RETURNING ${USER}`, [
    user.id,
    user.email,
    passwordHash,
  ])

/** Gives nothing if the password is no longer the one that was checked. */
export const replacePasswordHash = (tx: Transaction, userId: string, hashes: { oldHash: string; newHash: string }) =>
  tx.first<User>(`UPDATE users SET password_hash = $3 WHERE id = $1 AND password_hash = $2 RETURNING ${USER}`, [
    userId,
    hashes.oldHash,
    hashes.newHash,
  ])

/** Gives nothing if the address already has an account. */
export const setEmail = (tx: Transaction, userId: string, email: string) =>
  tx.first<User>(
    `UPDATE users SET email = $2 WHERE id = $1 AND NOT EXISTS (SELECT FROM users WHERE email = $2) RETURNING ${USER}`,
    [userId, email],
  )

export const updateProfile = (
  db: Queryable,
  userId: string,
  changes: Partial<Pick<User, "firstName" | "lastName" | "birthDate" | "language">>,
) =>
  db.one<User>(
    `UPDATE users
     SET first_name = coalesce($2, first_name), last_name = coalesce($3, last_name), language = coalesce($4, language),
         birth_date = CASE WHEN $5 THEN $6 ELSE birth_date END
     WHERE id = $1
     RETURNING ${USER}`,
    [userId, changes.firstName, changes.lastName, changes.language, changes.birthDate !== undefined, changes.birthDate],
  )
