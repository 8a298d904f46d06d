import { fitKey } from "@zwirn/contract/catalogue/fits"
import { compareSizes } from "@zwirn/contract/catalogue/sizes"
import { productFacts, type ProductDraft, type StaffProduct } from "@zwirn/contract/catalogue/staffProduct"
import { changedMeanwhile, factsNamed, type RecordKind, type Write } from "#modules/audit/editedRecords"
import type { Queryable, Transaction } from "#platform/database/database"
import { notFound } from "#platform/http/refusal"
import { refreshListings } from "../listings"
import { settleBrand } from "./brands"
import { settleCategory } from "./categoryChoice"
import { writeColourway } from "./colourways"
import { noColours } from "./refusals"
import { lockColourwaysWhere, takeCatalogueTurn } from "./turn"
import { isRecounted, VARIANT_FIELDS } from "./variants"

type Saved = Omit<StaffProduct, "version">

const PRODUCT = `
  SELECT p.id, p.name, coalesce(name_en, '') AS "nameEn", b.name AS brand, departments, withdrawn,
         coalesce(category_path[cardinality(category_path)], '') AS category, coalesce(fit, '') AS fit,
         coalesce(material, '') AS material, coalesce(maker_contact, '') AS "makerContact",
         coalesce(description, '') AS description, coalesce(description_en, '') AS "descriptionEn",
         to_json(ARRAY(
           SELECT json_build_object(
             'id', c.id, 'colour', colour, 'family', colour_family, 'colourId', colour_id(colour), 'images', images,
             'variants', ARRAY(
               SELECT json_build_object('id', v.id, 'size', size, 'ean', ean, 'sku', coalesce(sku, ''), 'price', price,
                                        'salePrice', sale_price, 'memberPrice', member_price, 'stock', shelf_stock,
                                        'reserved', reserved, 'referencePrice', reference_price)
               FROM variants v WHERE v.colourway_id = c.id ORDER BY v.number))
           FROM colourways c WHERE c.product_id = p.id ORDER BY c.id)) AS colourways
  FROM products p JOIN brands b ON b.id = p.brand_id WHERE p.id = $1`

async function find(db: Queryable, id: string) {
  const product = await db.first<Saved>(PRODUCT, [id])
  for (const { variants } of product?.colourways ?? []) variants.sort((a, b) => compareSizes(a.size, b.size))
  return product
}

const ownFactsOf = factsNamed<Saved>(...productFacts.keyof().options)

function factsOf(product: Saved) {
  const facts = ownFactsOf(product)
  for (const { id, colour, images, variants } of product.colourways) {
    facts[`${id}.colour`] = { field: "colour", value: colour }
    facts[`${id}.images`] = { field: "images", part: colour, value: images }
    for (const variant of variants) {
      const part = [colour, variant.size].filter(Boolean).join(" · ")
      for (const field of [...VARIANT_FIELDS, "stock"] as const) {
        facts[`${variant.id}.${field}`] = { field, part, value: variant[field], isRestless: field === "stock" }
      }
    }
  }
  return facts
}

/** The variants of a draft that the product has already, each beside what is saved of it. */
function editedVariants(before: Saved, draft: ProductDraft) {
  const drafts = new Map(Object.values(draft.colourways).flatMap(({ variants }) => Object.entries(variants)))
  return before.colourways
    .flatMap(({ variants }) => variants)
    .flatMap((saved) => {
      const typed = drafts.get(saved.id)
      return typed ? [{ saved, typed }] : []
    })
}

/** Whether a count that was typed would replace another than the one that the editor was shown. */
const recountsMovedStock = (before: Saved, draft: ProductDraft) =>
  editedVariants(before, draft).some(({ saved, typed }) => isRecounted(typed) && saved.stock !== typed.seenStock)

/** Frees the EANs and colour names that the draft gives up, so that two can change places in one save. */
async function freeFormerNames(tx: Transaction, before: Saved, draft: ProductDraft) {
  for (const { saved, typed } of editedVariants(before, draft)) {
    if (!typed.ean || typed.ean === saved.ean) continue
    await tx.run("UPDATE variants SET ean = lpad(number::text, 13, '-') WHERE id = $1", [saved.id])
  }
  for (const { id, colour } of Object.values(draft.colourways)) {
    if (!before.colourways.some((saved) => saved.id === id && saved.colour !== colour)) continue
    await tx.run("UPDATE colourways SET colour = gen_random_uuid() WHERE id = $1", [id])
  }
}

// A product that was withdrawn by hand stays so, whatever a later feed lists.
const UPSERT = `
  INSERT INTO products AS p (id, group_key, brand_id, name, name_en, description, description_en, fit, material,
                             maker_contact, departments, withdrawn, category_path, created_at)
  VALUES ($1, $1::uuid::text, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, coalesce($12::text[], '{}'), $13)
  ON CONFLICT (id) DO UPDATE
  SET brand_id = $2, name = $3, name_en = $4, description = $5, description_en = $6, fit = $7, material = $8,
      maker_contact = $9, departments = $10, withdrawn = $11, left_out_of_feed = p.left_out_of_feed AND $11,
      category_path = coalesce($12, p.category_path)`

const lockColourwaysOf = (tx: Transaction, productId: string) => lockColourwaysWhere(tx, "product_id = $1", [productId])

async function write({ tx, id, draft, before, now }: Write<Saved, ProductDraft>) {
  if (before && recountsMovedStock(before, draft)) throw changedMeanwhile(before)
  if (!before && Object.keys(draft.colourways).length === 0) throw noColours("colourways")

  const { nameEn, description, descriptionEn, material, makerContact } = draft
  await tx.run(UPSERT, [
    id,
    await settleBrand(tx, draft.brand),
    draft.name,
    ...[nameEn, description, descriptionEn, fitKey(draft.fit), material, makerContact].map((text) => text || null),
    [...new Set(draft.departments)],
    draft.withdrawn,
    draft.category === before?.category ? null : await settleCategory(tx, draft.category),
    now,
  ])

  if (before) await freeFormerNames(tx, before, draft)
  for (const [key, colourway] of Object.entries(draft.colourways)) {
    const known = before?.colourways.find((one) => one.id === colourway.id)
    if (colourway.id !== null && !known) throw notFound()
    await writeColourway(tx, { productId: id, draft: colourway, before: known, field: `colourways.${key}` }, now)
  }
  await refreshListings(tx, await lockColourwaysOf(tx, id))
}

export const productRecords: RecordKind<Saved, ProductDraft> = {
  kind: "product",
  find,
  factsOf,
  write,
  async lock(tx, id) {
    await takeCatalogueTurn(tx)
    await lockColourwaysOf(tx, id)
  },
}
