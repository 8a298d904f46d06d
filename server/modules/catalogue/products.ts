import type { Product } from "@zwirn/contract/catalogue/product"
import type { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import type { RouteOutput } from "@zwirn/contract/route"
import { prepared, type Queryable } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"
import type { Audience } from "#platform/http/viewer"
import { COLOURWAY_JSON, presentColourway, type StoredColourway } from "./colourways"

export const notInRange = () =>
  new Refusal(404, "not_in_range", {
    de: "Artikel nicht im Online-Sortiment gefunden.",
    en: "Item not found in the online range.",
  })

const PRODUCT = prepared(`
  SELECT p.id, in_language($2, p.name, p.name_en) AS name, b.name AS brand, b.exclusive, p.departments[1] AS department,
         coalesce(in_language($2, p.description, p.description_en), '') AS description,
         p.material, p.fit, p.maker_contact AS "makerContact",
         (SELECT coalesce(json_agg(json_build_object('slug', slug, 'name', in_language($2, name, name_en))
                                   ORDER BY array_position(p.category_path, slug)), '[]')
          FROM categories WHERE slug = ANY (p.category_path)) AS categories,
         to_json(ARRAY(SELECT ${COLOURWAY_JSON} FROM colourways c WHERE c.product_id = p.id ORDER BY c.id)) AS colourways
  FROM products p JOIN brands b ON b.id = p.brand_id
  WHERE p.id = $1 AND p.active`)

export async function readProduct(db: Queryable, productId: string, audience: Audience): Promise<Product> {
  type Stored = Omit<Product, "colourways"> & { colourways: StoredColourway[] }
  const product = await db.first<Stored>(PRODUCT, [productId, audience.language])
  // A feed that renames a colour leaves the old colourway behind, without variants.
  const colourways = product?.colourways.filter(({ variants }) => variants.length > 0) ?? []
  if (!product || colourways.length === 0) throw notInRange()
  return { ...product, colourways: colourways.map((colourway) => presentColourway(audience, colourway)) }
}

const VARIANT_BY_EAN = prepared(`
  SELECT v.id, p.id AS "productId", v.ean, v.size, c.colour, v.online_stock AS "onlineStock",
         CASE WHEN $2 THEN v.member_pays ELSE v.guest_pays END AS price
  FROM variants v
  JOIN colourways c ON c.id = v.colourway_id
  JOIN products p ON p.id = c.product_id
  WHERE v.ean = $1 AND p.active`)

export async function readVariantByEan(db: Queryable, ean: string, { isMember }: Audience) {
  const variant = await db.first<RouteOutput<typeof catalogueRoutes.variantByEan>>(VARIANT_BY_EAN, [ean, isMember])
  if (!variant) throw notInRange()
  return variant
}
