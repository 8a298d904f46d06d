import type { ColourDraft, ColourRow, StaffColour } from "@zwirn/contract/catalogue/staffRoutes"
import { factsNamed, type RecordKind } from "#modules/audit/editedRecords"
import type { Queryable } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { notFound } from "#platform/http/refusal"
import { refreshListings } from "../listings"
import { lockColourwaysWhere, takeCatalogueTurn } from "./turn"

const SAMPLES = 8

export const UNKNOWN_NAMES = `
  SELECT colour_id(colour) AS id, min(colour COLLATE "C") AS name, colour_family AS family
  FROM colourways WHERE colour_family = 'other' AND colour <> '' GROUP BY colour_family, colour_id(colour)`

const NAMES = `(${UNKNOWN_NAMES} UNION ALL SELECT id, name, family FROM assigned_colours) named`
const IS_SO_NAMED = "colour_family = named.family AND colour_id(colour) = named.id"
const COLUMNS = `named.*, (SELECT count(*) FROM colourways WHERE ${IS_SO_NAMED}) AS "productCount"`

export const listColourNames = async (db: Queryable, q = "", cursor = "") =>
  toPage(
    await db.all<ColourRow & { cursor: string }>(
      `SELECT cursor, ${COLUMNS} FROM ${NAMES}, concat(family <> 'other', left(loose(name), 100), ' ', id) cursor
       WHERE mentions(name, $1) AND cursor COLLATE "C" > $2 ORDER BY cursor COLLATE "C" LIMIT $3`,
      [q, cursor, PAGE_ROWS],
    ),
  )

const WITH_SAMPLES = `
  SELECT ${COLUMNS}, to_json(ARRAY(
    SELECT json_build_object('productId', p.id, 'name', p.name, 'image', images[1])
    FROM colourways c JOIN products p ON p.id = c.product_id WHERE ${IS_SO_NAMED}
    ORDER BY images = '{}', c.id DESC LIMIT ${SAMPLES})) AS samples
  FROM ${NAMES} WHERE id = $1`

export const colourRecords: RecordKind<Omit<StaffColour, "version">, ColourDraft> = {
  kind: "colour",
  find: (db, id) => db.first(WITH_SAMPLES, [id]),
  factsOf: factsNamed("family"),
  lock: takeCatalogueTurn,

  async write({ tx, id, draft: { family }, before }) {
    if (!before) throw notFound()
    const ids = await lockColourwaysWhere(tx, "colour_family = $1 AND colour_id(colour) = $2", [before.family, id])
    await tx.run("DELETE FROM assigned_colours WHERE id = $1", [id])
    if (family !== "other") await tx.run("INSERT INTO assigned_colours VALUES ($1, $2, $3)", [id, before.name, family])
    await tx.run("UPDATE colourways SET colour_family = $2 WHERE id = ANY ($1)", [ids, family])
    await refreshListings(tx, ids)
  },
}
