import { homeRoutes } from "@zwirn/contract/home/routes"
import { handleOnReplica } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { readHome } from "./sections"

export const homeModule: ServerModule = { endpoints: [handleOnReplica(homeRoutes.home, readHome)] }
