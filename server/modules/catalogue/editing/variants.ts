import { sizeKey } from "@zwirn/contract/catalogue/sizes"
import type { StaffVariant, VariantDraft } from "@zwirn/contract/catalogue/staffProduct"
import type { Transaction } from "#platform/database/database"
import { notFound } from "#platform/http/refusal"
import { inHouseEan } from "../import/inHouseEans"
import { eanTaken, memberPriceTooHigh } from "./refusals"

export const VARIANT_FIELDS = ["size", "ean", "sku", "price", "salePrice", "memberPrice"] as const

export const isRecounted = ({ stock, seenStock }: VariantDraft) => stock !== seenStock

const findHolder = (tx: Transaction, ean: string) =>
  tx.first<{ name: string }>(
    `SELECT p.name FROM variants v JOIN colourways c ON c.id = v.colourway_id JOIN products p ON p.id = c.product_id
     WHERE v.ean = $1`,
    [ean],
  )

async function freeInHouseEan(tx: Transaction, seed: string): Promise<string> {
  const ean = inHouseEan(seed)
  return (await findHolder(tx, ean)) ? freeInHouseEan(tx, ean) : ean
}

const INSERT = `
  INSERT INTO variants (id, sku, size, size_key, price, sale_price, member_price, priced_at, shelf_stock, ean,
                        ean_is_in_house, colourway_id)
  VALUES ($1, nullif($2, ''), $3, $4, $5, $6, $7, $8, $9, $10, $11, $12) ON CONFLICT (id) DO NOTHING`

const UPDATE = `
  UPDATE variants
  SET sku = nullif($2, ''), size = $3, size_key = $4,
      price = $5::integer, sale_price = $6::integer, member_price = $7::integer,
      priced_at = CASE WHEN (price, sale_price, member_price) IS DISTINCT FROM ($5, $6, $7)
                       THEN greatest($8, priced_at) ELSE priced_at END,
      shelf_stock = $9, ean = $10, ean_is_in_house = ean_is_in_house AND ean = $10
  WHERE id = $1`

interface VariantWrite {
  id: string
  colourwayId: number
  draft: VariantDraft
  before: StaffVariant | undefined
  /** Where the variant is in the form. */
  field: string
}

export async function writeVariant(
  tx: Transaction,
  { id, colourwayId, draft, before, field }: VariantWrite,
  now: Date,
) {
  if (before && !isRecounted(draft) && VARIANT_FIELDS.every((name) => draft[name] === before[name])) return
  const { ean, sku, size, price, salePrice, memberPrice, stock } = draft

  const holder = ean && ean !== before?.ean && (await findHolder(tx, ean))
  if (holder) throw eanTaken(holder.name, `${field}.ean`)
  // A feed may have brought such a price, which does no harm and shall not stand in the way of another change.
  if (memberPrice && memberPrice >= price && memberPrice !== before?.memberPrice) {
    throw memberPriceTooHigh(`${field}.memberPrice`)
  }

  const values = [id, sku, size, sizeKey(size), price, salePrice, memberPrice, now]
  const written = before
    ? await tx.run(UPDATE, [...values, isRecounted(draft) ? stock : before.stock, ean ?? before.ean])
    : await tx.run(INSERT, [...values, stock, ean ?? (await freeInHouseEan(tx, id)), !ean, colourwayId])
  // The id is that of another colour's variant.
  if (written === 0) throw notFound()
}
