import { listingRoutes } from "@zwirn/contract/listing/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { listBrands } from "./brands"
import { listCategories } from "./categories"
import { countFacets } from "./facets"
import { listProducts } from "./pages"
import { suggest } from "./suggestions"

export const listingModule: ServerModule = {
  endpoints: [
    handle(listingRoutes.products, listProducts),
    handle(listingRoutes.facets, countFacets),
    handle(listingRoutes.categories, async ({ db }, { input, audience }) => ({
      categories: await listCategories(db, input.department, audience.language),
    })),
    handle(listingRoutes.brands, async ({ db }, { input }) => ({ brands: await listBrands(db, input.department) })),
    handle(listingRoutes.suggestions, ({ db }, { input, audience }) => suggest(db, input.q, audience.language)),
  ],
}
