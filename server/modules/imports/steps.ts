import { buffer } from "node:stream/consumers"
import {
  isRunning,
  MAX_UPLOAD_BYTES,
  PART_BYTES,
  type Choices,
  type ImportRecord,
} from "@zwirn/contract/imports/import"
import { later } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { pastUploadLimit } from "#platform/http/files"
import { NO_OUTCOME } from "./outcomes"
import { insertImport, readImport, updateImport, type ImportChange, type Visit } from "./records"
import { incompleteUpload, misfitPart, movedOn } from "./refusals"
import { auditImport, runJob } from "./running"
import { countParts, savePart } from "./storedFiles"
import { closeImport, DISCARDED, keptUntil } from "./sweeping"

// After that, the sweeper gives up on a run that no worker has ended.
const LONGEST_RUN = { hours: 24 }

export function beginImport({ db, clock }: Context, visit: Visit, file: Pick<ImportRecord, "kind" | "size">) {
  if (file.size > MAX_UPLOAD_BYTES) throw pastUploadLimit(MAX_UPLOAD_BYTES)
  const now = clock.now()
  const upload = { ...file, ...visit, id: visit.importId, fileKeptUntil: keptUntil(file.kind, now) }
  return db.transaction(async (tx) => {
    if (await insertImport(tx, { ...upload, source: "console" }, now)) await auditImport(tx, upload, "created", now)
    return readImport(tx, visit)
  })
}

/** Takes a step with an import while it holds still, and gives its new state. */
const step = ({ db }: Context, visit: Visit, take: (tx: Transaction, record: ImportRecord) => Promise<unknown>) =>
  db.transaction(async (tx) => {
    await tx.run("SELECT FROM imports WHERE id = $1 FOR NO KEY UPDATE", [visit.importId])
    await take(tx, await readImport(tx, visit))
    return readImport(tx, visit)
  })

export async function receivePart(context: Context, visit: Visit, number: number, part: AsyncIterable<Uint8Array>) {
  const bytes = await buffer(part)
  await step(context, visit, async (tx, { id, status, size }) => {
    if (status !== "uploading") throw movedOn()
    if (bytes.length === 0 || bytes.length !== Math.min(PART_BYTES, size - number * PART_BYTES)) throw misfitPart()
    await savePart(tx, { importId: id, file: "upload" }, number, bytes)
  })
  return {}
}

async function queueRun(
  { clock, jobs }: Context,
  tx: Transaction,
  visit: Visit,
  record: ImportRecord,
  change: ImportChange,
) {
  const now = clock.now()
  const run = { attempts: 0, actor_id: visit.actorId, language: visit.language, updated_at: now }
  await updateImport(tx, record.id, { ...change, ...run, file_kept_until: later(now, LONGEST_RUN) })
  await jobs.enqueue(tx, runJob, { importId: record.id })
}

export const checkImport = (context: Context, visit: Visit, choices: Choices) =>
  step(context, visit, async (tx, record) => {
    if (isRunning(record) || !record.hasFile) throw movedOn()
    const parts = await countParts(tx, { importId: record.id, file: "upload" })
    if (parts * PART_BYTES < record.size) throw incompleteUpload()
    await queueRun(context, tx, visit, record, {
      ...NO_OUTCOME,
      status: "checking",
      version: record.version + 1,
      choices,
    })
  })

/** Applies the dry run of that `version`. Asking again changes nothing. */
export const applyImport = (context: Context, visit: Visit, version: number) =>
  step(context, visit, async (tx, record) => {
    if (version !== record.version || !["checked", "applying", "applied"].includes(record.status)) throw movedOn()
    if (record.status === "checked") await queueRun(context, tx, visit, record, { status: "applying" })
  })

export const discardImport = (context: Context, visit: Visit) =>
  step(context, visit, async (tx, record) => {
    if (record.status === "discarded") return
    if (isRunning(record) || !record.hasFile) throw movedOn()
    await closeImport(tx, record, DISCARDED)
    await auditImport(tx, { ...record, ...visit }, "discarded", context.clock.now())
  })
