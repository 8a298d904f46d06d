import type { Queryable, Transaction } from "#platform/database/database"

/** Tells whether the account had no request yet. */
export const noteDeletionRequest = async (tx: Transaction, userId: string, now: Date) =>
  (await tx.run("UPDATE users SET deletion_requested_at = $2 WHERE id = $1 AND deletion_requested_at IS NULL", [
    userId,
    now,
  ])) > 0

/** Tells whether there was a request that could still be withdrawn. */
export const dropDeletionRequest = async (tx: Transaction, userId: string) =>
  (await tx.run(
    `UPDATE users SET deletion_requested_at = NULL
     WHERE id = $1 AND deletion_requested_at IS NOT NULL AND erased_at IS NULL`,
    [userId],
  )) > 0

const WAITING = "SELECT id FROM users WHERE deletion_requested_at <= $1 AND erased_at IS NULL"

export const usersWaitingSince = (db: Queryable, instant: Date) => db.all<{ id: string }>(WAITING, [instant])

/** Once this holds the account, its request can't be withdrawn any more. */
export const lockIfWaitingSince = async (tx: Transaction, userId: string, instant: Date) =>
  (await tx.run(`${WAITING} AND id = $2 FOR UPDATE`, [instant, userId])) > 0
