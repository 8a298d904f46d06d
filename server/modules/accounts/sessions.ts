import { createHash, randomBytes } from "node:crypto"
import type { Session, User } from "@zwirn/contract/accounts/user"
import { later } from "#platform/berlinTime"
import { prepared, type Queryable } from "#platform/database/database"
import type { FindViewer, Viewer } from "#platform/http/viewer"

const SESSION_DAYS = 90

const hashOf = (token: string) => createHash("sha256").update(token).digest()

export async function startSession(db: Queryable, user: User, now: Date): Promise<Session> {
  const token = randomBytes(32).toString("base64url")
  await db.run("INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)", [
    hashOf(token),
    user.id,
    later(now, { days: SESSION_DAYS }),
  ])
  return { token, user }
}

const VIEWER = prepared(`
  SELECT u.id, u.role, EXISTS (SELECT FROM members m WHERE m.user_id = u.id) AS "isMember",
         u.deletion_requested_at IS NOT NULL AS "awaitsDeletion"
  FROM sessions s JOIN users u ON u.id = s.user_id
  WHERE s.token_hash = $1 AND s.expires_at > $2`)

export const findViewer: FindViewer = async ({ db, clock }, token) => {
  const tokenHash = hashOf(token)
  const viewer = await db.first<Omit<Viewer, "tokenHash">>(VIEWER, [tokenHash, clock.now()])
  return viewer && { ...viewer, tokenHash }
}

export const endSession = (db: Queryable, viewer: Viewer) =>
  db.run("DELETE FROM sessions WHERE token_hash = $1", [viewer.tokenHash])

export const endAllSessions = (db: Queryable, userId: string) =>
  db.run("DELETE FROM sessions WHERE user_id = $1", [userId])

export const deleteExpiredSessions = (db: Queryable, now: Date) =>
  db.run("DELETE FROM sessions WHERE expires_at <= $1", [now])
