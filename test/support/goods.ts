import { colourFamily } from "@zwirn/contract/catalogue/colours"
import { sizeKey } from "@zwirn/contract/catalogue/sizes"
import { withCheckDigit } from "@zwirn/contract/ean"
import { brandKey } from "@zwirn/server/modules/catalogue/brandKey"
import { resolveCategoryPath, saveCategories } from "@zwirn/server/modules/catalogue/categories"
import { refreshListings } from "@zwirn/server/modules/catalogue/listings"
import { randomInt, randomUUID } from "node:crypto"

async function insertProduct(tx, product, now) {
  const { name = "Wickelkleid", brand = "Alma Roth", department = "women", category = "dresses" } = product
  const { nameEn, description, fit, material, exclusive = false } = product
  const { categories } = resolveCategoryPath(category)
  await saveCategories(tx, categories)
  const { id: brandId } = await tx.one(
    `INSERT INTO brands (key, name, exclusive) VALUES ($1, $2, $3)
     ON CONFLICT (key) DO UPDATE SET exclusive = brands.exclusive OR $3 RETURNING id`,
    [brandKey(brand), brand, exclusive],
  )
  const path = categories.map(({ slug }) => slug)
  return tx.one(
    `INSERT INTO products (group_key, brand_id, name, name_en, description, departments, category_path, fit, material,
                           created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING id, group_key AS "groupId"`,
    [randomUUID(), brandId, name, nameEn, description, [department].flat(), path, fit, material, now],
  )
}

async function insertVariant(tx, productId, given, now) {
  const defaults = {
    colour: "Rot",
    size: "M",
    price: 5000,
    stock: 10,
    ean: withCheckDigit(`40${randomInt(1e9, 1e10)}`),
  }
  const variant = { ...defaults, ...given }
  const { colour, image, ean, size, price, salePrice, memberPrice, stock } = variant
  const { id: colourwayId } = await tx.one(
    `INSERT INTO colourways (product_id, colour, colour_family, images) VALUES ($1, $2, $3, $4)
     ON CONFLICT (product_id, colour) DO UPDATE SET images = colourways.images || $4 RETURNING id`,
    [productId, colour, colourFamily(colour), image ? [image] : []],
  )
  const { id } = await tx.one(
    `INSERT INTO variants (colourway_id, ean, size, size_key, price, sale_price, member_price, shelf_stock, priced_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id`,
    [colourwayId, ean, size, sizeKey(size), price, salePrice, memberPrice, stock, now],
  )
  return { ...variant, id, colourwayId }
}

/**
 * Puts a product on sale. `category` is a feed's path, and `department` may be a list. Each variant is
 * `{ colour?, size?, price?, salePrice?, memberPrice?, stock?, image? }`, in cents.
 * Gives `{ id, groupId, variants: [{ id, ean, colourwayId, … }] }`.
 */
export const addProduct = ({ context: { db, clock } }, product = {}) =>
  db.transaction(async (tx) => {
    const { id, groupId } = await insertProduct(tx, product, clock.now())
    const variants = []
    for (const given of product.variants ?? [{}]) variants.push(await insertVariant(tx, id, given, clock.now()))
    await refreshListings(tx, [...new Set(variants.map(({ colourwayId }) => colourwayId))])
    return { id, groupId, variants }
  })

/** Changes a product's `name` or `withdrawn`. */
export const changeProduct = ({ context: { db } }, productId, { name = undefined, withdrawn = undefined }) =>
  db.transaction(async (tx) => {
    const { ids } = await tx.one(
      `UPDATE products SET name = coalesce($2, name), withdrawn = coalesce($3, withdrawn) WHERE id = $1
       RETURNING ARRAY(SELECT id FROM colourways WHERE product_id = $1) AS ids`,
      [productId, name, withdrawn],
    )
    await refreshListings(tx, ids)
  })

/** A product with a single variant. Gives that variant. */
export async function addVariant(shop, variant = {}) {
  const product = await addProduct(shop, { variants: [variant] })
  return { ...product.variants[0], productId: product.id }
}

/** Changes `price`, `salePrice`, `memberPrice` or `stock` as a feed would, at the shop's time. */
export const changeVariant = ({ context: { db, clock } }, variant, changes) =>
  db.transaction(async (tx) => {
    const { id, price, salePrice, memberPrice, stock, colourwayId } = Object.assign(variant, changes)
    await tx.run(
      "UPDATE variants SET price = $2, sale_price = $3, member_price = $4, shelf_stock = $5, priced_at = $6 WHERE id = $1",
      [id, price, salePrice, memberPrice, stock, clock.now()],
    )
    await refreshListings(tx, [colourwayId])
  })
