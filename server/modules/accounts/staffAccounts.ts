import { randomBytes } from "node:crypto"
import type { Role } from "@zwirn/contract/accounts/user"
import type { Queryable, Transaction } from "#platform/database/database"
import { hashPassword } from "./passwords"
import { endAllSessions } from "./sessions"
import { insertUser, type NewUser } from "./users"

/** Nobody knows its password. The owner of the mailbox chooses one, as if they had forgotten it. */
export const insertUserWithoutPassword = async (tx: Transaction, person: Omit<NewUser, "passwordHash">, now: Date) =>
  insertUser(tx, { ...person, passwordHash: await hashPassword(randomBytes(32).toString("hex")) }, now)

/** Signs the person out, so that no older token gains or keeps the role. */
export async function changeRole(tx: Transaction, userId: string, role: Role) {
  await tx.run("UPDATE users SET role = $2 WHERE id = $1", [userId, role])
  await endAllSessions(tx, userId)
}

export const listStaff = (db: Queryable) =>
  db.all<{ email: string; role: Role; name: string }>(
    "SELECT email, role, first_name || ' ' || last_name AS name FROM users WHERE role <> 'customer' ORDER BY email",
  )
