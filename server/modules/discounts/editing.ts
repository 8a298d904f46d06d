import { codeSettings, type CodeRow, type CodeSettings } from "@zwirn/contract/discounts/routes"
import { factsNamed, type RecordKind } from "#modules/audit/editedRecords"
import type { Queryable } from "#platform/database/database"
import { asInstant } from "#platform/database/instants"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { Refusal } from "#platform/http/refusal"

const COLUMNS = `
  id, code, kind, value, min_subtotal AS "minSubtotal", ${asInstant("starts_at")} AS "startsAt",
  ${asInstant("ends_at")} AS "endsAt", max_uses AS "maxUses", max_uses_per_customer AS "maxUsesPerCustomer",
  members_only AS "membersOnly", active, uses`

export async function listCodes(db: Queryable, start = "", cursor = Number.MAX_SAFE_INTEGER) {
  const rows = await db.all<CodeRow & { cursor: number }>(
    `SELECT serial AS cursor, ${COLUMNS} FROM discount_codes WHERE code ^@ $1 AND serial < $2 ORDER BY serial DESC LIMIT $3`,
    [start, cursor, PAGE_ROWS],
  )
  return toPage(rows)
}

const codeExists = () =>
  new Refusal(
    422,
    "code_exists",
    { de: "Diesen Code gibt es schon.", en: "This code exists already." },
    { field: "code" },
  )

const codeIsFixed = () =>
  new Refusal(
    422,
    "code_is_fixed",
    {
      de: "Ein Code lässt sich nicht umbenennen. Bitte legen Sie einen neuen an.",
      en: "A code can't be renamed. Please make a new one.",
    },
    { field: "code" },
  )

const UPSERT = `
  INSERT INTO discount_codes AS saved (id, code, kind, value, min_subtotal, starts_at, ends_at, max_uses,
                                       max_uses_per_customer, members_only, active)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
  ON CONFLICT (code) DO UPDATE
  SET kind = $3, value = $4, min_subtotal = $5, starts_at = $6, ends_at = $7, max_uses = $8,
      max_uses_per_customer = $9, members_only = $10, active = $11
  WHERE saved.id = $1`

export async function writeCode(db: Queryable, id: string, draft: CodeSettings) {
  const { code, kind, value, minSubtotal, startsAt, endsAt, maxUses, maxUsesPerCustomer, membersOnly, active } = draft
  const period = [new Date(startsAt), endsAt && new Date(endsAt)]
  const values = [id, code, kind, value, minSubtotal, ...period, maxUses, maxUsesPerCustomer, membersOnly, active]
  if (!(await db.run(UPSERT, values))) throw codeExists()
}

export const codeRecords: RecordKind<CodeRow, CodeSettings> = {
  kind: "discount_code",
  find: (db, id) => db.first(`SELECT ${COLUMNS} FROM discount_codes WHERE id = $1`, [id]),
  factsOf: (saved) => ({
    ...factsNamed<CodeRow>(...codeSettings.omit({ kind: true, value: true }).keyof().options)(saved),
    percent: { field: "percent", value: saved.kind === "percent" ? saved.value : null },
    amount: { field: "amount", value: saved.kind === "amount" ? saved.value : null },
  }),

  async write({ tx, id, draft, before }) {
    if (before && before.code !== draft.code) throw codeIsFixed()
    await writeCode(tx, id, draft)
  },
}
