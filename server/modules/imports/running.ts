import { PART_BYTES, trailOf, type ImportRecord } from "@zwirn/contract/imports/import"
import type { ImportReport, Progress } from "@zwirn/contract/imports/report"
import type { Language } from "@zwirn/contract/language"
import { z } from "zod"
import { recordAudit } from "#modules/audit/auditTrail"
import { atIntervals } from "#modules/feeds/progress"
import type { Context } from "#platform/context"
import { withDatabase, type Transaction } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"
import { defineJob } from "#platform/jobs/queue"
import { importers } from "./importers"
import { failed, reported } from "./outcomes"
import { updateImport, type ImportChange } from "./records"
import { interrupted, movedOn } from "./refusals"
import { keepRefusedRows } from "./refusedRows"
import { readParts } from "./storedFiles"
import { closeImport, keptUntil } from "./sweeping"
import { withTemporaryFile } from "./temporaryFile"

export const runJob = defineJob("run-import", z.object({ importId: z.string() }))

const MAX_ATTEMPTS = 3
const PROGRESS_MILLISECONDS = 500

interface Run extends Pick<ImportRecord, "id" | "kind" | "status" | "size" | "version" | "choices"> {
  attempts: number
  actorId: string
  language: Language
}

export const auditImport = (
  tx: Transaction,
  { id, kind, actorId }: Pick<Run, "id" | "kind" | "actorId">,
  action: string,
  at: Date,
  details?: object,
) => recordAudit(tx, { actorId, subject: { kind: trailOf(kind), id }, action, details, at })

/** Locks the import, and tells whether it is still waiting for this very run. */
const isAwaited = async (tx: Transaction, { id, status, version }: Run) =>
  (await tx.run("SELECT FROM imports WHERE id = $1 AND status = $2 AND version = $3 FOR NO KEY UPDATE", [
    id,
    status,
    version,
  ])) > 0

const note = ({ db }: Context, run: Run, change: ImportChange) =>
  db.transaction(async (tx) => {
    if (await isAwaited(tx, run)) await updateImport(tx, run.id, change)
  })

/** In the import's own transaction: of two workers with the same job, the second finds it done and rolls back. */
async function finish(tx: Transaction, run: Run, report: ImportReport, now: Date) {
  if (!(await isAwaited(tx, run))) throw movedOn()
  const outcome = { ...reported(report), updated_at: now, file_kept_until: keptUntil(run.kind, now) }
  if (report.dryRun) return void (await updateImport(tx, run.id, outcome))

  await closeImport(tx, run, outcome)
  const { accepted, refusedCount, changes } = report
  await auditImport(tx, run, "applied", now, {
    kind: run.kind,
    full: run.choices.full,
    accepted,
    refusedCount,
    changes,
  })
}

function importFile(context: Context, run: Run, path: string) {
  const { settings, clock, log } = context
  let noted = Promise.resolve()
  const noteProgress = (progress: Progress) => {
    noted = noted
      .then(() => note(context, run, { progress }))
      .catch((error: unknown) => log.warn({ err: error }, "An import's progress was lost"))
  }

  // On a connection of its own, which has no time limit and leaves the pool to calls and other jobs.
  return withDatabase(settings.DATABASE_URL, (db) =>
    importers[run.kind](db, {
      ...run.choices,
      path,
      isUpload: true,
      dryRun: run.status === "checking",
      now: clock.now(),
      language: run.language,
      onProgress: atIntervals(PROGRESS_MILLISECONDS, noteProgress),
      onColumns: (columns) => note(context, run, { columns }),
      onPlanned: (feed, { refused }) => keepRefusedRows(run.id, feed, refused),
      beforeCommit: (tx, report) => finish(tx, run, report, clock.now()),
    }),
  ).finally(() => noted)
}

/** Does the dry run or the import that is waiting. When a worker dies, the queue hands its job to another. */
export async function carryOut(context: Context, { importId }: { importId: string }) {
  const run = await context.db.first<Run>(
    `UPDATE imports SET attempts = attempts + 1 WHERE id = $1 AND status IN ('checking', 'applying')
     RETURNING id, kind, status, size, version, choices, attempts, actor_id AS "actorId", language`,
    [importId],
  )
  if (!run) return

  try {
    if (run.attempts > MAX_ATTEMPTS) throw interrupted()
    const parts = readParts(context.db, { importId, file: "upload" }, Math.ceil(run.size / PART_BYTES))
    await withTemporaryFile(parts, (path) => importFile(context, run, path))
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    await note(context, run, { ...failed(error), file_kept_until: keptUntil(run.kind, context.clock.now()) })
  }
}
