import { includesLoosely } from "@zwirn/contract/fold"
import { storeDraft, type StoreDraft, type StoreRow } from "@zwirn/contract/stores/staffRoutes"
import { factsNamed, type RecordKind } from "#modules/audit/editedRecords"
import type { Queryable } from "#platform/database/database"
import { asInstant } from "#platform/database/instants"
import { toPage } from "#platform/database/paging"
import { Refusal } from "#platform/http/refusal"
import { parseOpeningHours } from "./import/openingHours"
import { byCityAndName, STORE_COLUMNS } from "./stores"

const STORES = `SELECT ${STORE_COLUMNS}, code, closed, ${asInstant("last_feed_at")} AS "lastFeedAt" FROM stores`

/** From A to Z, and the closed ones last. */
export async function listAllStores(db: Queryable, { q = "", cursor = 0 }) {
  const stores = (await db.all<StoreRow>(STORES))
    .filter(({ code, name, postcode, city }) =>
      [code, name, postcode ?? "", city].some((text) => includesLoosely(text, q)),
    )
    .sort((a, b) => Number(a.closed) - Number(b.closed) || byCityAndName(a, b))
  return toPage(stores.map((store, index) => ({ ...store, cursor: index + 1 })).slice(cursor))
}

function readDay(typed: string, weekday: number) {
  const [spans] = parseOpeningHours(`Mo ${typed || "closed"}`) ?? []
  if (spans) return spans
  const text = {
    de: "Bitte schreiben Sie Zeiten wie 10–19 oder 9:30–13, 14–18:30.",
    en: "Please write hours such as 10–19 or 9:30–13, 14–18:30.",
  }
  throw new Refusal(422, "not_hours", text, { field: `openingHours.${weekday}` })
}

const codeTaken = (name: string) =>
  new Refusal(
    422,
    "store_code_taken",
    { de: `Diese Nummer hat schon „${name}“.`, en: `“${name}” has this code already.` },
    { field: "code" },
  )

const UPSERT = `
  INSERT INTO stores (id, code, name, street, postcode, city, lat, lng, opening_hours, closed)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
  ON CONFLICT (id) DO UPDATE
  SET code = $2, name = $3, street = $4, postcode = $5, city = $6, lat = $7, lng = $8, opening_hours = $9, closed = $10,
      left_out_of_feed = stores.left_out_of_feed AND $10`

export const storeRecords: RecordKind<StoreRow, StoreDraft> = {
  kind: "store",
  find: (db, id) => db.first(`${STORES} WHERE id = $1`, [id]),
  factsOf: factsNamed(...storeDraft.keyof().options),
  // The whole table, so that a code that was found free stays free. Readers don't wait for it.
  lock: (tx) => tx.run("LOCK stores IN SHARE ROW EXCLUSIVE MODE"),

  async write({ tx, id, draft: { code, name, street, postcode, city, lat, lng, openingHours, closed } }) {
    const holder = await tx.first<{ name: string }>("SELECT name FROM stores WHERE code = $1 AND id <> $2", [code, id])
    if (holder) throw codeTaken(holder.name)
    const hours = openingHours.some(Boolean) ? JSON.stringify(openingHours.map(readDay)) : null
    await tx.run(UPSERT, [id, code, name, street || null, postcode || null, city, lat, lng, hours, closed])
  },
}
