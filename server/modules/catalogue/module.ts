import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { readProduct, readVariantByEan } from "./products"

export const catalogueModule: ServerModule = {
  endpoints: [
    handle(catalogueRoutes.product, ({ db }, { input, audience }) => readProduct(db, input.productId, audience)),
    handle(catalogueRoutes.variantByEan, ({ db }, { input, audience }) => readVariantByEan(db, input.ean, audience)),
  ],
}
