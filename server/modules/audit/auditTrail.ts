import type { TrailEntry } from "@zwirn/contract/audit/routes"
import type { Queryable, Transaction } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"

export interface AuditEntry {
  /** The staff member, or null for an operator's command. */
  actorId: string | null
  /** The record that was written to, such as `{ kind: "ticket", id }`. */
  subject: { kind: string; id: string }
  action: string
  /** What changed. It holds no customer's personal data, so that erasure can leave the trail whole. */
  details?: object
  at: Date
}

/** Every staff write calls this in its own transaction. */
export const recordAudit = (tx: Transaction, { actorId, subject, action, details = {}, at }: AuditEntry) =>
  tx.run(
    "INSERT INTO audit_trail (actor_id, subject_kind, subject_id, action, details, at) VALUES ($1, $2, $3, $4, $5, $6)",
    [actorId, subject.kind, subject.id, action, details, at],
  )

export async function readTrail(db: Queryable, subject: AuditEntry["subject"], cursor = Number.MAX_SAFE_INTEGER) {
  const rows = await db.all<Omit<TrailEntry, "at"> & { at: Date }>(
    `SELECT entry.id, action, details, at, trim(first_name || ' ' || last_name) AS actor
     FROM audit_trail entry LEFT JOIN users ON users.id = actor_id
     WHERE subject_id = $1 AND subject_kind = $2 AND entry.id < $3 ORDER BY entry.id DESC LIMIT $4`,
    [subject.id, subject.kind, cursor, PAGE_ROWS],
  )
  return toPage(rows.map((row) => ({ ...row, cursor: row.id, at: row.at.toISOString() })))
}
