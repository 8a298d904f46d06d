import { hash } from "node:crypto"
import { isDeepStrictEqual } from "node:util"
import type { AuditKind } from "@zwirn/contract/audit/routes"
import type { Change } from "@zwirn/contract/editing"
import type { Context } from "#platform/context"
import type { Queryable, Transaction } from "#platform/database/database"
import { hasSqlState, LOCK_NOT_AVAILABLE } from "#platform/database/faults"
import { notFound, Refusal } from "#platform/http/refusal"
import { recordAudit } from "./auditTrail"

interface Fact extends Pick<Change, "field" | "part"> {
  value: unknown
  /** It changes all day, as stock does, so it doesn't count for the version. */
  isRestless?: boolean
}

/** All that can be edited in a record, each under a key that lasts. */
export type Facts = Record<string, Fact>

export const factsNamed =
  <Saved>(...fields: (keyof Saved & string)[]) =>
  (saved: Saved): Facts =>
    Object.fromEntries(fields.map((field) => [field, { field, value: saved[field] }]))

export interface Write<Saved, Draft> extends Pick<Context, "jobs"> {
  tx: Transaction
  id: string
  draft: Draft
  /** Missing for a new record. */
  before: (Saved & { version: number }) | undefined
  now: Date
}

export interface RecordKind<Saved, Draft> {
  kind: AuditKind
  find: (db: Queryable, id: string) => Promise<Saved | undefined>
  factsOf: (saved: Saved) => Facts
  /** Holds the record still against writers other than editors, such as orders and imports. */
  lock?: (tx: Transaction, id: string) => Promise<unknown>
  write: (write: Write<Saved, Draft>) => Promise<unknown>
}

export const changedMeanwhile = (current: object) =>
  new Refusal(
    409,
    "changed_meanwhile",
    {
      de: "Dieser Eintrag wurde inzwischen geändert. Bitte prüfen Sie den neuen Stand.",
      en: "This record has been changed in the meantime. Please check the newer version.",
    },
    { body: { current } },
  )

const heldByImport = () =>
  new Refusal(409, "held_by_import", {
    de: "Gerade wird ein Import gespeichert. Bitte speichern Sie gleich noch einmal.",
    en: "An import is being saved right now. Please save again in a moment.",
  })

async function findVersioned<Saved, Draft>(db: Queryable, { find, factsOf }: RecordKind<Saved, Draft>, id: string) {
  const saved = await find(db, id)
  if (!saved) return undefined
  const lasting = Object.entries(factsOf(saved)).filter(([, { isRestless }]) => !isRestless)
  return { ...saved, version: 1 + parseInt(hash("sha256", JSON.stringify(lasting)).slice(0, 12), 16) }
}

export async function readRecord<Saved, Draft>(db: Queryable, records: RecordKind<Saved, Draft>, id: string) {
  const record = await findVersioned(db, records, id)
  if (!record) throw notFound()
  return record
}

const changesBetween = (before: Facts, after: Facts): Change[] =>
  Object.entries(after)
    .map(([key, { field, part, value }]) => ({ field, part, before: before[key]?.value, after: value }))
    .filter((change) => !isDeepStrictEqual(change.before, change.after))

interface Save<Draft> {
  viewer: { id: string }
  input: Draft & { recordId: string; version: number }
}

/** Saves a draft unless the record has changed since it was read, and leaves what it changed in the audit trail. */
export async function saveRecord<Saved, Draft>(
  { db, clock, jobs }: Context,
  records: RecordKind<Saved, Draft>,
  { viewer, input }: Save<NoInfer<Draft>>,
) {
  const { recordId: id, version } = input

  async function save(tx: Transaction) {
    // An import holds its rows until it ends, which can be later than the app waits.
    await tx.run("SET LOCAL lock_timeout = '4s'")
    await tx.run("SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))", [records.kind, id])
    await records.lock?.(tx, id)

    const before = await findVersioned(tx, records, id)
    if (version !== (before?.version ?? 0)) throw before ? changedMeanwhile(before) : notFound()
    const now = clock.now()
    await records.write({ tx, id, draft: input, before, now, jobs })

    const saved = await readRecord(tx, records, id)
    const changes = before && changesBetween(records.factsOf(before), records.factsOf(saved))
    const entry = { actorId: viewer.id, subject: { kind: records.kind, id }, details: { changes }, at: now }
    if (changes?.length !== 0) await recordAudit(tx, { ...entry, action: before ? "changed" : "created" })
    return saved
  }

  try {
    return await db.transaction(save)
  } catch (error) {
    throw hasSqlState(error, LOCK_NOT_AVAILABLE) ? heldByImport() : error
  }
}
