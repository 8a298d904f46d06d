import { homeRoutes } from "@zwirn/contract/home/routes"
import type { Menus } from "#modules/listing/menus/menus"
import { handleOnReplica } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { readHome } from "./sections"

export const homeModule = (menus: Menus): ServerModule => ({
  endpoints: [handleOnReplica(homeRoutes.home, (context, call) => readHome(context, call, menus))],
})
