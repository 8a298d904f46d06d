import type { Department } from "@zwirn/contract/catalogue/department"
import { runImport, type ImportOptions, type Plan } from "#modules/feeds/runImport"
import { keep } from "#modules/feeds/staging"
import type { Database } from "#platform/database/database"
import { saveCategories } from "../categories"
import { lockColourways, refreshInSlices } from "./colourwayBatches"
import { catalogueLayout, type CatalogueFeed } from "./layout"
import { match } from "./match"
import { planColourways } from "./planColourways"
import { planProducts } from "./planProducts"
import { planRemovals } from "./planRemovals"
import { placeVariants, planVariants } from "./planVariants"
import { sift } from "./sift"
import { stageCatalogue } from "./stageCatalogue"

export interface CatalogueImportOptions extends ImportOptions {
  /** For the products that name none. */
  department?: Department
}

// The colourways that shoppers can see already, and that the import changes in any way.
const TOUCHED = `
  SELECT id FROM changed_colourways
  UNION SELECT origin FROM changed_variants
  UNION SELECT colourway_id FROM left_out_variants WHERE has_stock
  UNION SELECT id FROM colourways WHERE product_id IN (SELECT id FROM changed_products UNION ALL TABLE deserted_products)
  UNION SELECT id FROM planned_colourways
        WHERE NOT is_new AND (product_id, colour_key) IN (
          SELECT product_id, colour_key FROM changed_variants
          UNION ALL SELECT product_id, colour_key FROM planned_variants WHERE variant_id IS NULL)`

async function planCatalogue(feed: CatalogueFeed, department: Department | undefined): Promise<Plan> {
  const { tx } = feed
  const categories = await stageCatalogue(feed)
  await sift(feed)
  await match(feed)

  const accepted = await placeVariants(feed)
  const products = await planProducts(feed, department)
  const colourways = await planColourways(feed)
  const variants = await planVariants(feed)
  const removals = await planRemovals(feed)

  return {
    accepted,
    changes: {
      brands: { ...products.brands, removed: 0 },
      products: { added: products.added, changed: products.changed, removed: removals.products },
      colourways: { added: colourways.added, changed: colourways.changed, removed: 0 },
      variants: { added: variants.added, changed: variants.changed, removed: removals.variants },
    },
    differences: [products, colourways, variants]
      .flatMap(({ differences }) => differences)
      .sort((a, b) => a.row - b.row),

    async apply() {
      await keep(tx, "touched_colourways", TOUCHED)

      // What is new comes first, since nobody can be waiting for it.
      await saveCategories(tx, accepted > 0 ? categories : [])
      await products.addNew()
      await colourways.addNew()
      await variants.fillNewColourways()
      await products.changeKnown()
      await refreshInSlices(tx, "SELECT id FROM planned_colourways WHERE is_new AND origin IS NULL")

      await lockColourways(tx, "TABLE touched_colourways")
      await colourways.changeKnown()
      await variants.changeLockedColourways()
      await removals.apply()
      await refreshInSlices(
        tx,
        "TABLE touched_colourways UNION SELECT id FROM planned_colourways WHERE is_new AND origin IS NOT NULL",
      )
    },
  }
}

/** Makes products and variants of a file's rows. docs/imports.md describes the columns. */
export const importCatalogue = (db: Database, { department, ...options }: CatalogueImportOptions) =>
  runImport(db, { layout: catalogueLayout, plan: (feed) => planCatalogue(feed, department) }, options)
