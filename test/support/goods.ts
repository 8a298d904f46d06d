import { colourFamily } from "@zwirn/contract/catalogue/colours"
import { sizeKey } from "@zwirn/contract/catalogue/sizes"
import { withCheckDigit } from "@zwirn/contract/ean"
import { brandKey } from "@zwirn/server/modules/catalogue/brandKey"
import { refreshListings } from "@zwirn/server/modules/catalogue/listings"
import { randomInt, randomUUID } from "node:crypto"

/**
 * Puts a product on sale. Each variant is `{ colour?, size?, price?, salePrice?, memberPrice?, stock?, image? }`, in
 * cents. Gives `{ id, groupId, variants: [{ id, ean, colourwayId, … }] }`.
 */
export const addProduct = ({ context: { db, clock } }, product = {}) =>
  db.transaction(async (tx) => {
    const { name = "Wickelkleid", brand = "Alma Roth", department = "women", category = "dresses" } = product
    const groupId = randomUUID()
    const { id } = await tx.one(
      `WITH brand AS (INSERT INTO brands (key, name) VALUES ($1, $2) ON CONFLICT (key) DO UPDATE SET key = $1 RETURNING id)
       INSERT INTO products (group_key, brand_id, name, name_en, departments, category_path, fit, material, created_at)
       SELECT $3, id, $4, $5, $6, $7, $8, $9, $10 FROM brand RETURNING id`,
      [
        brandKey(brand),
        brand,
        groupId,
        name,
        product.nameEn,
        [department],
        [category],
        product.fit,
        product.material,
        clock.now(),
      ],
    )
    const variants = []
    for (const given of product.variants ?? [{}]) {
      const variant = {
        colour: "Rot",
        size: "M",
        price: 5000,
        stock: 10,
        ean: withCheckDigit(`40${randomInt(1e9, 1e10)}`),
        ...given,
      }
      const row = await tx.one(
        `WITH colourway AS (INSERT INTO colourways (product_id, colour, colour_family) VALUES ($1, $2, $3)
                            ON CONFLICT (product_id, colour) DO UPDATE SET colour = $2 RETURNING id)
         INSERT INTO variants (colourway_id, ean, size, size_key, price, sale_price, member_price, shelf_stock, priced_at)
         SELECT id, $4, $5, $6, $7, $8, $9, $10, $11 FROM colourway RETURNING id, colourway_id AS "colourwayId"`,
        [
          id,
          variant.colour,
          colourFamily(variant.colour),
          variant.ean,
          variant.size,
          sizeKey(variant.size),
          variant.price,
          variant.salePrice,
          variant.memberPrice,
          variant.stock,
          clock.now(),
        ],
      )
      variants.push({ ...variant, ...row })
    }
    await refreshListings(tx, [...new Set(variants.map(({ colourwayId }) => colourwayId))])
    return { id, groupId, variants }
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
