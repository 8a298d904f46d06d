import type { BrandDraft, BrandRow } from "@zwirn/contract/catalogue/staffRoutes"
import { z } from "zod"
import { factsNamed, type RecordKind } from "#modules/audit/editedRecords"
import type { Queryable } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { defineJob } from "#platform/jobs/queue"
import { brandKey } from "../brandKey"
import { startEdition } from "../editions"
import { refreshListings } from "../listings"
import { brandExists } from "./refusals"
import { lockColourwaysWhere, takeCatalogueTurn } from "./turn"

export const brandRenamed = defineJob("brand-renamed", z.object({ brandId: z.string(), formerKey: z.string() }))

const COLUMNS = `id, name, exclusive, (SELECT count(*) FROM products WHERE brand_id = brands.id) AS "productCount"`

export const listBrands = async (db: Queryable, q = "", cursor = "") =>
  toPage(
    await db.all<BrandRow & { cursor: string }>(
      `SELECT cursor, ${COLUMNS} FROM brands, concat(loose(name), ' ', id) cursor
       WHERE mentions(name, $1) AND cursor COLLATE "C" > $2 ORDER BY cursor COLLATE "C" LIMIT $3`,
      [q, cursor, PAGE_ROWS],
    ),
  )

const findNamed = (db: Queryable, name: string) =>
  db.first<{ id: string }>("SELECT id FROM brands WHERE key = $1", [brandKey(name)])

/** Gives the id of the brand of this name, which is added if it is new. */
export async function settleBrand(db: Queryable, name: string) {
  const { id } =
    (await findNamed(db, name)) ??
    (await db.one<{ id: string }>("INSERT INTO brands (key, name) VALUES ($1, $2) RETURNING id", [
      brandKey(name),
      name,
    ]))
  return id
}

export const brandRecords: RecordKind<BrandRow, BrandDraft> = {
  kind: "brand",
  find: (db, id) => db.first(`SELECT ${COLUMNS} FROM brands WHERE id = $1`, [id]),
  factsOf: factsNamed("name", "exclusive"),
  lock: takeCatalogueTurn,

  async write({ tx, id, draft: { name, exclusive }, before, jobs }) {
    const namesake = await findNamed(tx, name)
    if (namesake && namesake.id !== id) throw brandExists("name")
    await tx.run(
      `INSERT INTO brands (id, key, name, exclusive) VALUES ($1, $2, $3, $4)
       ON CONFLICT (id) DO UPDATE SET key = $2, name = $3, exclusive = $4`,
      [id, brandKey(name), name, exclusive],
    )
    await startEdition(tx)
    if (!before || before.name === name) return

    const ofBrand = "product_id IN (SELECT id FROM products WHERE brand_id = $1)"
    await refreshListings(tx, await lockColourwaysWhere(tx, ofBrand, [id]))
    await jobs.enqueue(tx, brandRenamed, { brandId: id, formerKey: brandKey(before.name) })
  },
}
