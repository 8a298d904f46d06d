import type { ImportKind } from "@zwirn/contract/imports/fieldNames"
import { kindsOf, type ImportingRole, type ImportRecord, type ImportSummary } from "@zwirn/contract/imports/import"
import type { Language, Text } from "@zwirn/contract/language"
import type { Queryable } from "#platform/database/database"
import { asInstant } from "#platform/database/instants"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { notFound } from "#platform/http/refusal"

const SUMMARY = `
  id, kind, status, source, file_name AS "fileName", ${asInstant("updated_at")} AS "updatedAt", accepted,
  refused_count AS "refusedCount", (SELECT trim(first_name || ' ' || last_name) FROM users WHERE id = actor_id) AS actor`

export async function listImports(
  db: Queryable,
  role: ImportingRole,
  { fromSystems, cursor = Number.MAX_SAFE_INTEGER }: { fromSystems: boolean; cursor?: number },
) {
  const rows = await db.all<ImportSummary & { cursor: number }>(
    `SELECT ${SUMMARY}, serial AS cursor FROM imports
     WHERE (kind = 'cards') = $1 AND (source = 'console') = $2 AND serial < $3 AND status NOT IN ('uploading', 'discarded')
     ORDER BY serial DESC LIMIT $4`,
    [role === "agent", !fromSystems, cursor, PAGE_ROWS],
  )
  return toPage(rows)
}

/** A staff member's call about one import. */
export interface Visit {
  importId: string
  role: ImportingRole
  actorId: string
  language: Language
}

interface StoredImport extends Omit<ImportRecord, "fault"> {
  fault: { code: string; message: Text; needs?: string[][] } | null
}

export async function readImport(db: Queryable, { importId, role, language }: Visit): Promise<ImportRecord> {
  const stored = await db.first<StoredImport>(
    `SELECT ${SUMMARY}, size, version, file_kept_until IS NOT NULL AS "hasFile", choices, columns, progress, report, fault
     FROM imports WHERE id = $1 AND kind = ANY ($2)`,
    [importId, kindsOf[role]],
  )
  if (!stored) throw notFound()
  return { ...stored, fault: stored.fault && { ...stored.fault, message: stored.fault.message[language] } }
}

interface NewImport extends Pick<ImportRecord, "id" | "source" | "size"> {
  kind: ImportKind
  language: Language
  fileName?: string
  actorId?: string
  fileKeptUntil?: Date
}

/** Tells whether the id was still free. */
export const insertImport = async (db: Queryable, one: NewImport, now: Date) =>
  (await db.run(
    `INSERT INTO imports (id, kind, source, size, language, file_name, actor_id, file_kept_until, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING`,
    [one.id, one.kind, one.source, one.size, one.language, one.fileName, one.actorId, one.fileKeptUntil, now],
  )) > 0

export interface ImportChange extends Partial<Pick<StoredImport, "status" | "version" | "accepted" | JsonColumn>> {
  refused_count?: number | null
  attempts?: number
  actor_id?: string
  language?: Language
  file_kept_until?: Date | null
  updated_at?: Date
}

const JSON_COLUMNS = ["choices", "columns", "progress", "report", "fault"] as const
type JsonColumn = (typeof JSON_COLUMNS)[number]

/** Sets the columns that `change` names. */
export function updateImport(db: Queryable, id: string, change: ImportChange) {
  const entries: [string, unknown][] = Object.entries(change)
  const isJson = (column: string) => JSON_COLUMNS.some((one) => one === column)
  return db.run(
    `UPDATE imports SET ${entries.map(([column], index) => `${column} = $${index + 2}`).join(", ")} WHERE id = $1`,
    [id, ...entries.map(([column, value]) => (isJson(column) && value ? JSON.stringify(value) : value))],
  )
}
