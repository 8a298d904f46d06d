import type { FieldOf } from "@zwirn/contract/imports/fieldNames"
import { assignments } from "#modules/feeds/assignments"
import { emptyCell } from "#modules/feeds/causes"
import { code, line } from "#modules/feeds/cells"
import type { Layout } from "#modules/feeds/columns"
import { refuseRepeats } from "#modules/feeds/repeats"
import { RowFault, type Row } from "#modules/feeds/row"
import { runImport, type Feed, type ImportOptions, type Plan } from "#modules/feeds/runImport"
import { countRows, stage } from "#modules/feeds/staging"
import { requireColumns } from "#modules/feeds/table"
import type { Database } from "#platform/database/database"
import { notACoordinate, notAPostcode, notHours } from "./causes"
import { parseOpeningHours } from "./openingHours"
import { STORE_CODE_HEADERS, storeCode } from "./storeCode"

const fields: Record<Field, string> = {
  store_code: `${STORE_CODE_HEADERS}, code, kürzel, id, nummer, nr`,
  name: "filialname, store name, business name, bezeichnung, filiale, store, branch",
  street: "straße, straße und hausnummer, straße nr, adresse, anschrift, address, address line 1, street address",
  postcode: "plz, postleitzahl, postal code, zip, zip code",
  city: "stadt, ort, town, locality",
  lat: "latitude, breitengrad, breite",
  lng: "lon, long, longitude, längengrad, länge",
  opening_hours: "öffnungszeiten, hours, opening times",
}
type Field = FieldOf<"stores">

const layout: Layout<Field> = { fields, needs: [["store_code"]] }
const NEW_STORE_NEEDS = ["name", "city", "lat", "lng"] as const

const DETAILS = {
  name: "text",
  street: "text",
  postcode: "text",
  city: "text",
  lat: "double precision",
  lng: "double precision",
  opening_hours: "jsonb",
}

const degrees = (limit: number) => (cell: string) => {
  const value = /^-?\d+([.,]\d+)?°?$/.test(cell) ? parseFloat(cell.replace(",", ".")) : Infinity
  if (Math.abs(value) > limit) throw new RowFault(notACoordinate(cell))
  return value
}

/** A spreadsheet takes the zero off 01067. */
function postcode(cell: string) {
  const digits = /^(?:DE?-)?(\d{4,5})$/.exec(code(cell) ?? "")?.[1]
  if (!digits) throw new RowFault(notAPostcode(cell))
  return digits.padStart(5, "0")
}

function openingHours(cell: string) {
  const hours = parseOpeningHours(cell)
  if (!hours) throw new RowFault(notHours(cell))
  return JSON.stringify(hours)
}

const read = (row: Row<Field>) => ({
  refused: false,
  store_code: row.require("store_code", storeCode),
  name: row.read("name", line(200)),
  street: row.read("street", line(200)),
  postcode: row.read("postcode", postcode),
  city: row.read("city", line(100)),
  lat: row.read("lat", degrees(90)),
  lng: row.read("lng", degrees(180)),
  opening_hours: row.read("opening_hours", openingHours),
})

const readRefused = (row: Row<Field>) => ({ refused: true, store_code: row.readIfSound("store_code", storeCode) })

const INCOMPLETE = `
  UPDATE staged SET refused = true
  WHERE NOT refused AND num_nulls(${NEW_STORE_NEEDS.join(", ")}) > 0 AND store_code NOT IN (SELECT code FROM stores)
  RETURNING row, CASE ${NEW_STORE_NEEDS.map((field) => `WHEN ${field} IS NULL THEN '${field}'`).join(" ")} END, NULL`

const details = Object.keys(DETAILS)
const values = assignments("s", {
  ...Object.fromEntries(details.map((column) => [column, `coalesce(r.${column}, s.${column})`])),
  closed: "s.closed AND NOT s.left_out_of_feed",
})

const NEW = "staged WHERE NOT refused AND store_code NOT IN (SELECT code FROM stores)"
const IS_CHANGED = `r.store_code = s.code AND NOT refused AND ${values.differ}`
const IS_LEFT_OUT = "NOT closed AND NOT EXISTS (SELECT FROM staged WHERE store_code = code)"

async function planStores(feed: Feed<Field>): Promise<Plan> {
  const { tx, table, remarks, full } = feed
  await stage(feed, { store_code: "text", refused: "boolean", ...DETAILS }, { read, readRefused })
  const known = await countRows(tx, "staged JOIN stores ON code = store_code")
  const needs = NEW_STORE_NEEDS.map((field) => [field])
  if (known === 0) requireColumns(table, needs)
  await remarks.refuseAll(INCOMPLETE, () => emptyCell)
  await refuseRepeats(feed, "store_code")

  const changed = `staged r, stores s WHERE ${IS_CHANGED}`
  return {
    accepted: await countRows(tx, "staged WHERE NOT refused"),
    changes: {
      stores: {
        added: await countRows(tx, NEW),
        changed: await countRows(tx, changed),
        removed: full ? await countRows(tx, `stores WHERE ${IS_LEFT_OUT}`) : 0,
      },
    },
    differences: await values.list(tx, changed, "s.code"),

    async apply() {
      await tx.run(`UPDATE stores s SET ${values.set}, left_out_of_feed = false FROM staged r WHERE ${IS_CHANGED}`)
      await tx.run(
        `INSERT INTO stores (code, ${details.join(", ")}) SELECT store_code, ${details.join(", ")} FROM ${NEW} ORDER BY row`,
      )
      if (full) await tx.run(`UPDATE stores SET closed = true, left_out_of_feed = true WHERE ${IS_LEFT_OUT}`)
    },
  }
}

export const importStores = (db: Database, options: ImportOptions) =>
  runImport(db, { layout, plan: planStores }, options)
