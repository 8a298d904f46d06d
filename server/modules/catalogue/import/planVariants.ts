import { ONE_SIZE } from "@zwirn/contract/catalogue/sizes"
import type { Difference } from "@zwirn/contract/imports/report"
import { formatMoney } from "@zwirn/contract/money"
import { assignments, firstRows } from "#modules/feeds/assignments"
import { countRows, keep } from "#modules/feeds/staging"
import { noQuantity, sameOptions } from "./causes"
import { settleInHouseEans } from "./inHouseEans"
import type { CatalogueFeed } from "./layout"
import { retirePrices } from "./repricing"
import { OFFERS } from "./sift"

// In a file without groups, a row speaks only for its variant. A product goes only if all of its variants do.
const SPARE_PRODUCTS = `
  UPDATE groups g SET withdrawn = NULL
  FROM homes h JOIN colourways c USING (product_id) JOIN variants v ON v.colourway_id = c.id
  WHERE g.withdrawn AND h.group_key = g.group_key
    AND NOT EXISTS (SELECT FROM matches m JOIN staged USING (row) JOIN groups own USING (group_key)
                    WHERE m.variant_id = v.id AND own.withdrawn)`

// A variant can't be withdrawn by itself, so an inactive row of an active product has no stock.
const PLANNED = `
  SELECT o.row, o.group_key, o.ean, o.spare_ean, o.sku, o.size, o.size_key, o.pictures,
         o.price, o.sale_price, o.names_sale, o.member_price, o.at_least,
         CASE WHEN o.withdrawn AND g.withdrawn IS NOT TRUE THEN 0 ELSE o.quantity END AS quantity,
         m.variant_id, m.colourway_id AS origin,
         coalesce(CASE WHEN NOT o.names_group THEN m.product_id END, h.product_id) AS product_id,
         coalesce(o.colour, c.colour, '') AS colour, colour_key(coalesce(o.colour, c.colour, '')) AS colour_key,
         coalesce(o.colour_family, c.colour_family, 'other') AS colour_family
  FROM ${OFFERS} o
  JOIN homes h USING (group_key)
  JOIN groups g USING (group_key)
  LEFT JOIN matches m USING (row)
  LEFT JOIN colourways c ON c.id = m.colourway_id`

const LOOKALIKES = `
  SELECT max(row), 'size', min(row) FROM planned_variants WHERE variant_id IS NULL
  GROUP BY product_id, colour_key, size_key HAVING count(*) > 1`

const UNCOUNTED = "SELECT row, 'quantity', NULL FROM planned_variants WHERE variant_id IS NULL AND quantity IS NULL"

/** Puts each accepted row in `planned_variants`, with its product and colour. Gives their number. */
export async function placeVariants({ tx, table, remarks }: CatalogueFeed) {
  if (table.placement.active && !table.placement.item_group_id) await tx.run(SPARE_PRODUCTS)
  const accepted = await keep(tx, "planned_variants", PLANNED)
  await settleInHouseEans(tx)
  await remarks.warnAll(LOOKALIKES, sameOptions)
  await remarks.warnAll(UNCOUNTED, () => noQuantity)
  return accepted
}

const WITH_COLOURWAY =
  "JOIN (SELECT id, is_new, product_id, colour_key FROM planned_colourways) pc USING (product_id, colour_key)"
const WITH_VARIANT = "r JOIN variants v ON v.id = r.variant_id"
const reduced = (salePrice: string, price: string) => `CASE WHEN ${salePrice} < ${price} THEN ${salePrice} END`

const INSERT = `
  INSERT INTO variants (colourway_id, ean, ean_is_in_house, sku, size, size_key, price, sale_price, member_price,
                        shelf_stock, priced_at)
  SELECT pc.id, coalesce(ean, spare_ean), ean IS NULL, sku, coalesce(size, ''), coalesce(size_key, '${ONE_SIZE}'),
         price, ${reduced("sale_price", "price")}, member_price, coalesce(quantity, at_least, 0), $1
  FROM planned_variants r ${WITH_COLOURWAY}
  WHERE variant_id IS NULL AND pc.is_new = $2
  ORDER BY pc.id, row`

/** Needs `planned_colourways`. */
export async function planVariants({ tx, table, now, language }: CatalogueFeed) {
  const price = "coalesce(r.price, v.price)"
  const shown = {
    sku: "coalesce(r.sku, v.sku)",
    size: "coalesce(r.size, v.size)",
    price,
    sale_price: reduced("CASE WHEN r.names_sale THEN r.sale_price ELSE v.sale_price END", price),
    member_price: table.placement.member_price ? "r.member_price" : "v.member_price",
    shelf_stock: "coalesce(r.quantity, greatest(v.shelf_stock, r.at_least))",
  }
  const compared = assignments("v", { ean: "coalesce(r.ean, v.ean)", ...shown })
  const prices = assignments("v", { price, sale_price: shown.sale_price, member_price: shown.member_price })

  const changed = await keep(
    tx,
    "changed_variants",
    `SELECT r.*, r.ean <> v.ean AS has_new_ean FROM planned_variants r ${WITH_COLOURWAY} JOIN variants v ON v.id = r.variant_id
     WHERE ${compared.differ} OR pc.id IS DISTINCT FROM r.origin`,
  )
  const inEuros = (cents: string | null) => cents && formatMoney(Number(cents), language)
  const readable = (one: Difference) =>
    one.field.endsWith("price") ? { ...one, before: inEuros(one.before), after: inEuros(one.after) } : one
  const differences = await compared.list(tx, `${firstRows("changed_variants")} ${WITH_VARIANT}`, "v.ean")

  return {
    added: await countRows(tx, "planned_variants WHERE variant_id IS NULL"),
    changed,
    differences: differences.map(readable),

    fillNewColourways: () => tx.run(INSERT, [now, true]),

    retirePrices: () =>
      retirePrices(
        tx,
        `SELECT v.id, r.origin AS colourway_id, v.priced_at, ${price} AS price, ${shown.sale_price} AS sale_price
         FROM changed_variants ${WITH_VARIANT} WHERE ${prices.differ}`,
        now,
      ),

    async changeLockedColourways() {
      await tx.run(
        `UPDATE variants v
         SET ${assignments("v", shown).set}, colourway_id = pc.id, size_key = coalesce(r.size_key, v.size_key),
             priced_at = coalesce(repriced.priced_at, v.priced_at),
             reference_price = CASE WHEN repriced.id IS NULL THEN v.reference_price ELSE repriced.reference_price END
         FROM changed_variants r ${WITH_COLOURWAY} LEFT JOIN repriced ON repriced.id = r.variant_id
         WHERE v.id = r.variant_id`,
      )
      // Apart and late, since a statement that sets the EAN makes carts wait, even where it stays the same.
      await tx.run(`UPDATE variants v SET ean = r.ean, ean_is_in_house = false
                    FROM changed_variants r WHERE v.id = r.variant_id AND has_new_ean`)
      await tx.run(INSERT, [now, false])
    },
  }
}
