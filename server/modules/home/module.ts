import { homeRoutes } from "@zwirn/contract/home/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { readHome } from "./sections"

export const homeModule: ServerModule = { endpoints: [handle(homeRoutes.home, readHome)] }
