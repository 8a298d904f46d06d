import type { Writable } from "node:stream"
import { pipeline } from "node:stream/promises"
import { stringify } from "csv-stringify"
import { escapeText } from "entities"
import { inBatches } from "#modules/feeds/staging"
import type { Database, Transaction } from "#platform/database/database"
import { plainText } from "./html"

const BATCH = 2000

const euros = (cents: string) => `(${cents} / 100.0)::numeric(12, 2) || ' EUR'`
// A spreadsheet would round a long number and drop zeros. Shopify guards its codes in the same way.
const guarded = (code: string) => `regexp_replace(${code}, '^(?=[0-9][0-9.,/eE+-]*$|'')', '''')`

// The newest product first, as an import expects it. OFFSET has a category path made once for each product.
const ROWS = `
  SELECT ${guarded("v.sku")} AS id, ${guarded("p.group_key")} AS item_group_id, ${guarded("v.ean")} AS gtin,
         p.name AS title, p.name_en AS title_en, p.description, p.description_en,
         b.name AS brand, b.exclusive::text, p.maker_contact, array_to_string(p.departments, ', ') AS department,
         product_type, p.material, p.fit, (NOT p.withdrawn)::text AS active, c.colour AS color,
         regexp_replace(v.size, '^(?=[0-9]+[.,/-][0-9]+$)', '''') AS size,
         ${euros("v.price")} AS price, ${euros("v.sale_price")} AS sale_price, ${euros("v.member_price")} AS member_price,
         v.shelf_stock AS quantity, c.images[1] AS image_link, array_to_string(c.images[2:], ',') AS additional_image_link
  FROM (SELECT *, max(id) OVER (PARTITION BY product_id) AS newest FROM colourways) c
  JOIN variants v ON v.colourway_id = c.id
  JOIN (SELECT *, (SELECT string_agg(name, ' > ' ORDER BY array_position(category_path, slug))
                   FROM categories WHERE slug = ANY (category_path)) AS product_type
        FROM products OFFSET 0) p ON p.id = c.product_id
  JOIN brands b ON b.id = p.brand_id
  ORDER BY c.newest DESC, c.id, v.number`

const TEXTS = ["title", "title_en", "description", "description_en", "brand"] as const
type Texts = Record<(typeof TEXTS)[number], string | null>

/** A text that an import would take for HTML is written as HTML. */
const unmistakable = (text: string | null) =>
  text === null || plainText(text) === text ? text : `<p>${escapeText(text).replaceAll("\n", "<br>")}</p>`

/** Writes all variants as a CSV file whose import changes nothing, and gives their number. */
export async function exportCatalogue(db: Database, output: Writable) {
  let count = 0
  async function* rows(tx: Transaction) {
    for await (const batch of inBatches<Texts>(tx, ROWS, BATCH)) {
      count += batch.length
      for (const row of batch) {
        for (const text of TEXTS) row[text] = unmistakable(row[text])
        yield row
      }
    }
  }
  const csv = stringify({ header: true, bom: true, escape_formulas: true, quoted_match: /[;\t]/ })
  await db.transaction((tx) => pipeline(rows(tx), csv, output))
  return count
}
