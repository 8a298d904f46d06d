import { listingRoutes } from "@zwirn/contract/listing/routes"
import { handleOnReplica } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import type { Settings } from "#platform/settings"
import { createCounter } from "./counter"
import type { Menus } from "./menus/menus"
import { listProducts } from "./pages"

export const listingModule = (settings: Settings, menus: Menus): ServerModule => ({
  endpoints: [
    handleOnReplica(listingRoutes.products, listProducts),
    handleOnReplica(listingRoutes.facets, createCounter(settings)),
    handleOnReplica(listingRoutes.categories, async ({ db }, { input, audience }) => ({
      categories: (await menus.current(db)).categoriesIn(input.department, audience.language),
    })),
    handleOnReplica(listingRoutes.brands, async ({ db }, { input }) => ({
      brands: (await menus.current(db)).brandsIn(input.department),
    })),
    handleOnReplica(listingRoutes.suggestions, async ({ db }, { input, audience }) =>
      (await menus.current(db)).suggest(input.q, audience.language),
    ),
  ],
})
