import { storeRoutes } from "@zwirn/contract/stores/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { listStores } from "./stores"
import { stockInAllStores, stockInOneStore } from "./storeStock"

export const storesModule: ServerModule = {
  endpoints: [
    handle(storeRoutes.list, async ({ db }) => ({ stores: await listStores(db) })),
    handle(storeRoutes.ofVariant, async ({ db, clock }, { input }) => ({
      stores: await stockInAllStores(db, input.variantId, clock.now()),
    })),
    handle(storeRoutes.stock, async ({ db, clock }, { input }) => ({
      variants: await stockInOneStore(db, input, clock.now()),
    })),
  ],
}
