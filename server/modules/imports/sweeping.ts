import type { ImportKind } from "@zwirn/contract/imports/fieldNames"
import { isRunning, type ImportRecord } from "@zwirn/contract/imports/import"
import { later } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { failed, NO_OUTCOME } from "./outcomes"
import { updateImport, type ImportChange } from "./records"
import { interrupted } from "./refusals"
import { removeFile } from "./storedFiles"
import { sweepTemporaryFiles } from "./temporaryFile"

/** Until when a file that is not applied is kept after its upload or its last run. */
export const keptUntil = (kind: ImportKind, now: Date) => later(now, kind === "cards" ? { minutes: 30 } : { hours: 24 })

const HISTORY_DAYS = { console: 365, systems: 7 }

export const DISCARDED: ImportChange = { ...NO_OUTCOME, status: "discarded" }

/** Ends an import for good. A card registry holds dates of birth, so of that only the counts stay. */
export async function closeImport(
  tx: Transaction,
  { id: importId, kind, choices }: Pick<ImportRecord, "id" | "kind" | "choices">,
  { report, ...outcome }: ImportChange,
) {
  const isPersonal = kind === "cards"
  await removeFile(tx, { importId, file: "upload" })
  if (isPersonal || !report) await removeFile(tx, { importId, file: "refused" })

  const counts = report && { ...report, refused: [], warnings: [], differences: [], sheet: null }
  const kept = isPersonal ? { report: counts, columns: [], choices: { ...choices, map: {} } } : { report }
  await updateImport(tx, importId, { ...outcome, ...kept, file_kept_until: null })
}

export async function sweepImports({ db, clock }: Context) {
  const now = clock.now()
  await db.transaction(async (tx) => {
    const overdue = await tx.all<Pick<ImportRecord, "id" | "kind" | "choices" | "status">>(
      "SELECT id, kind, choices, status FROM imports WHERE file_kept_until < $1 FOR NO KEY UPDATE SKIP LOCKED",
      [now],
    )
    for (const one of overdue) await closeImport(tx, one, isRunning(one) ? failed(interrupted()) : DISCARDED)
  })

  const forget = "DELETE FROM imports WHERE (source = 'console') = $1 AND updated_at < $2"
  await db.run(forget, [true, later(now, { days: -HISTORY_DAYS.console })])
  await db.run(forget, [false, later(now, { days: -HISTORY_DAYS.systems })])
  await sweepTemporaryFiles()
}
