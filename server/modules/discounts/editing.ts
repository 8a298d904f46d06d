import type { DiscountCode, staffDiscountRoutes } from "@zwirn/contract/discounts/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import { recordAudit } from "#modules/audit/auditTrail"
import { changedMeanwhile } from "#modules/audit/editedRecords"
import type { Context } from "#platform/context"
import type { Queryable, Transaction } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { notFound, Refusal } from "#platform/http/refusal"

const COLUMNS = `
  id, code, kind, value, min_subtotal AS "minSubtotal", starts_at AS "startsAt", ends_at AS "endsAt",
  max_uses AS "maxUses", max_uses_per_customer AS "maxUsesPerCustomer", members_only AS "membersOnly", active, uses,
  version`

type CodeRow = Omit<DiscountCode, "startsAt" | "endsAt"> & { startsAt: Date; endsAt: Date | null }
type EditedCode = CheckedInput<typeof staffDiscountRoutes.save>

const present = <Row extends CodeRow>({ startsAt, endsAt, ...row }: Row) => ({
  ...row,
  startsAt: startsAt.toISOString(),
  endsAt: endsAt?.toISOString() ?? null,
})

export async function listCodes(db: Queryable, start = "", cursor = Number.MAX_SAFE_INTEGER) {
  const rows = await db.all<CodeRow & { cursor: number }>(
    `SELECT serial AS cursor, ${COLUMNS} FROM discount_codes WHERE code ^@ $1 AND serial < $2 ORDER BY serial DESC LIMIT $3`,
    [start, cursor, PAGE_ROWS],
  )
  return toPage(rows.map(present))
}

export async function findCode(db: Queryable, codeId: string) {
  const row = await db.first<CodeRow>(`SELECT ${COLUMNS} FROM discount_codes WHERE id = $1`, [codeId])
  return row && present(row)
}

const INSERT = `
  INSERT INTO discount_codes (id, code, kind, value, min_subtotal, starts_at, ends_at, max_uses, max_uses_per_customer,
                              members_only, active, version)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12 + 1)
  ON CONFLICT DO NOTHING RETURNING ${COLUMNS}`

const UPDATE = `
  UPDATE discount_codes
  SET kind = $3, value = $4, min_subtotal = $5, starts_at = $6, ends_at = $7, max_uses = $8,
      max_uses_per_customer = $9, members_only = $10, active = $11, version = version + 1
  WHERE id = $1 AND code = $2 AND version = $12 RETURNING ${COLUMNS}`

async function whyNotSaved(tx: Transaction, edited: EditedCode) {
  const current = await findCode(tx, edited.codeId)
  if (!current && edited.version > 0) return notFound()
  if (current && current.version !== edited.version) return changedMeanwhile(current)
  const text = current
    ? {
        de: "Ein Code lässt sich nicht umbenennen. Bitte legen Sie einen neuen an.",
        en: "A code can't be renamed. Please make a new one.",
      }
    : { de: "Diesen Code gibt es schon.", en: "This code exists already." }
  return new Refusal(422, current ? "code_is_fixed" : "code_exists", text, { field: "code" })
}

export const saveCode = ({ db, clock }: Context, actorId: string | null, edited: EditedCode) =>
  db.transaction(async (tx) => {
    const { codeId, version, ...code } = edited
    const saved = await tx.first<CodeRow>(version === 0 ? INSERT : UPDATE, [
      codeId,
      code.code,
      code.kind,
      code.value,
      code.minSubtotal,
      new Date(code.startsAt),
      code.endsAt && new Date(code.endsAt),
      code.maxUses,
      code.maxUsesPerCustomer,
      code.membersOnly,
      code.active,
      version,
    ])
    if (!saved) throw await whyNotSaved(tx, edited)

    const subject = { kind: "discount_code", id: codeId }
    const action = version === 0 ? "created" : "changed"
    await recordAudit(tx, { actorId, subject, action, details: code, at: clock.now() })
    return present(saved)
  })
