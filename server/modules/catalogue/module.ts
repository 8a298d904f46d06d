import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { handle } from "#platform/http/endpoint"
import { workOnSchedule } from "#platform/jobs/worker"
import type { ServerModule } from "#platform/module"
import { editingEndpoints } from "./editing/endpoints"
import { readProduct, readVariantByEan } from "./products"
import { renewSearchTerms } from "./renewSearch"

export const catalogueModule: ServerModule = {
  endpoints: [
    handle(catalogueRoutes.product, ({ db }, { input, audience }) => readProduct(db, input.productId, audience)),
    handle(catalogueRoutes.variantByEan, ({ db }, { input, audience }) => readVariantByEan(db, input.ean, audience)),
    ...editingEndpoints,
  ],
  workers: [workOnSchedule("renew-search-terms", "*/5 * * * *", ({ db }) => renewSearchTerms(db))],
}
