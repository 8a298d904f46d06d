import { importers } from "@zwirn/server/modules/imports/importers"
import { beforeEach, vi } from "vitest"
import { fileWith } from "../../rules/feeds/files"
import { untilWaiting } from "../../support/locks"
import { shopPerFile } from "../../support/shopPerFile"

export { ean, fileWith, workbookOf } from "../../rules/feeds/files"

const TABLES = [
  "listings",
  "price_history",
  "store_stock",
  "variants",
  "colourways",
  "products",
  "brands",
  "categories",
  "stores",
  "pictures",
]

/** A file of the lines of a template, without their indentation. */
export const feedOf = (text, name) => fileWith(`${text.trim().replace(/^ +/gm, "")}\n`, name)

/** A shop whose catalogue is empty before each test, with `shop.catalogue(text, options)` and the like. */
export function importingShop(options = {}) {
  const shop = shopPerFile(options)
  // Tried again, since it can deadlock with a scheduled job that is reading these tables.
  beforeEach(() => vi.waitFor(() => shop.db.run(`TRUNCATE ${TABLES}, search_documents, imports CASCADE`), 60_000))

  for (const [kind, importer] of Object.entries(importers)) {
    shop[kind] = (text, options) => importer(shop.db, { path: feedOf(text), now: shop.clock.now(), ...options })
  }

  /** Values of each variant `v` with its colourway `c`, product `p` and brand `b`, by name, colour and size. */
  shop.variants = async (columns) =>
    (
      await shop.db.all(`
        SELECT json_build_array(${columns}) AS values
        FROM variants v JOIN colourways c ON c.id = v.colourway_id JOIN products p ON p.id = c.product_id
        JOIN brands b ON b.id = p.brand_id ORDER BY p.name, c.colour, v.size, v.number`)
    ).map(({ values }) => (values.length === 1 ? values[0] : values))

  /** Changes with any write to the catalogue, even one of the same values. */
  shop.snapshot = () =>
    shop.db.all(TABLES.map((table) => `SELECT xmin::text, t::text FROM ${table} t`).join(" UNION ALL ") + " ORDER BY 2")

  shop.untilWaiting = (count) => untilWaiting(shop, count)

  return shop
}

export const brief = (remarks) => remarks.map(({ row, column, code }) => `${row} ${column} ${code}`)
