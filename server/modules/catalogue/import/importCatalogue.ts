import type { Department } from "@zwirn/contract/catalogue/department"
import { runImport, type ImportOptions, type Plan } from "#modules/feeds/runImport"
import { allowNestedLoops, countRows, keep } from "#modules/feeds/staging"
import { requireColumns } from "#modules/feeds/table"
import type { Database } from "#platform/database/database"
import { saveCategories } from "../categories"
import { takeCatalogueTurn } from "../editing/turn"
import { refreshOffers } from "../listings"
import { lockColourways, refreshInSlices } from "./colourwayBatches"
import { catalogueLayout, type CatalogueFeed } from "./layout"
import { match } from "./match"
import { planColourways } from "./planColourways"
import { planProducts } from "./planProducts"
import { planRemovals } from "./planRemovals"
import { placeVariants, planVariants } from "./planVariants"
import { sift } from "./sift"
import { stageCatalogue } from "./stageCatalogue"
import { deferIfMany, refreshStaleListings } from "./staleListings"

export interface CatalogueImportOptions extends ImportOptions {
  /** For the products that name none. */
  department?: Department
}

const LARGE_FILE = 3000

// The colourways that shoppers can see already, and whose own rows or variants the import changes.
const TOUCHED = `
  SELECT id FROM changed_colourways
  UNION SELECT origin FROM changed_variants
  UNION SELECT colourway_id FROM left_out_variants WHERE has_stock
  UNION SELECT id FROM planned_colourways
        WHERE NOT is_new AND (product_id, colour_key) IN (
          SELECT product_id, colour_key FROM changed_variants
          UNION ALL SELECT product_id, colour_key FROM planned_variants WHERE variant_id IS NULL)`

const NEW = "SELECT id FROM planned_colourways WHERE is_new"
const WHOLLY_NEW = `${NEW} AND origin IS NULL AND product_id IN (SELECT id FROM planned_products WHERE is_new)`

// However many these are, their tiles change with the commit, so that none shows a price that is no longer asked.
const REPRICED = "SELECT colourway_id FROM new_prices"

const RELISTED = `
  (TABLE touched_colourways EXCEPT ${REPRICED})
  UNION SELECT id FROM changed_colourways
  UNION SELECT id FROM colourways WHERE product_id IN (SELECT id FROM changed_products UNION ALL TABLE deserted_products)
  UNION (${NEW} EXCEPT ${WHOLLY_NEW})`

async function planCatalogue(feed: CatalogueFeed, department: Department | undefined): Promise<Plan> {
  const { tx, table, full, dryRun } = feed
  // A price list of which only the EAN was understood would be accepted whole and change nothing.
  if (Object.keys(table.placement).length === 1 && !full) requireColumns(table, [["price"]])

  const categories = await stageCatalogue(feed)
  if (full || (await countRows(tx, "staged")) >= LARGE_FILE) await allowNestedLoops(tx, false)
  await sift(feed)
  if (!dryRun) await takeCatalogueTurn(tx)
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
      await refreshInSlices(tx, WHOLLY_NEW)

      // No order locks a product or the history of a price.
      await products.changeKnown()
      await removals.withdrawProducts()
      await variants.retirePrices()
      const relisted = await deferIfMany(tx, RELISTED)

      await lockColourways(tx, `TABLE touched_colourways UNION ${relisted}`)
      await colourways.changeKnown()
      await removals.emptyShelves()
      await variants.changeLockedColourways()
      await refreshInSlices(tx, relisted)
      await refreshInSlices(tx, `${REPRICED} EXCEPT ${relisted}`, refreshOffers)
    },
    afterCommit: refreshStaleListings,
  }
}

/** Makes products and variants of a file's rows. docs/imports.md describes the columns. */
export const importCatalogue = (db: Database, { department, ...options }: CatalogueImportOptions) =>
  runImport(db, { layout: catalogueLayout, plan: (feed) => planCatalogue(feed, department) }, options)
