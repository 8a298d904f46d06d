import type { Transaction } from "#platform/database/database"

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
