import type { Article, Pricing } from "@zwirn/contract/catalogue/product"
import { prepared, type Queryable } from "#platform/database/database"
import type { Audience } from "#platform/http/viewer"
import { priceColumns, priceFor, type PriceColumns } from "./pricing"

const ARTICLES = prepared(`
  SELECT v.id AS "variantId", p.id AS "productId", in_language($2, p.name, p.name_en) AS name, b.name AS brand,
         c.colour, v.size, p.material, c.images[1] AS image, ${priceColumns("v")},
         CASE WHEN p.active THEN v.online_stock ELSE 0 END AS "onlineStock"
  FROM variants v
  JOIN colourways c ON c.id = v.colourway_id
  JOIN products p ON p.id = c.product_id
  JOIN brands b ON b.id = p.brand_id
  WHERE v.id = ANY ($1)`)

/** The variants that exist, by id. One of a product that is not on sale has no stock. */
export async function findArticles(db: Queryable, variantIds: string[], audience: Audience) {
  const rows = await db.all<Omit<Article, keyof Pricing> & PriceColumns>(ARTICLES, [variantIds, audience.language])
  return new Map<string, Article>(rows.map((row) => [row.variantId, priceFor(audience, row)]))
}
