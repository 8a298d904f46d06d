import { listingRoutes } from "@zwirn/contract/listing/routes"
import { handleOnReplica } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { listBrands } from "./brands"
import { listCategories } from "./categories"
import { countFacets } from "./facets"
import { listProducts } from "./pages"
import { suggest } from "./suggestions"

export const listingModule: ServerModule = {
  endpoints: [
    handleOnReplica(listingRoutes.products, listProducts),
    handleOnReplica(listingRoutes.facets, countFacets),
    handleOnReplica(listingRoutes.categories, async ({ db }, { input, audience }) => ({
      categories: await listCategories(db, input.department, audience.language),
    })),
    handleOnReplica(listingRoutes.brands, async ({ db }, { input }) => ({
      brands: await listBrands(db, input.department),
    })),
    handleOnReplica(listingRoutes.suggestions, ({ db }, { input, audience }) =>
      suggest(db, input.q, audience.language),
    ),
  ],
}
