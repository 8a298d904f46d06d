import { legalRoutes } from "@zwirn/contract/legal/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { legalPage } from "./pages"

export const legalModule: ServerModule = {
  endpoints: [
    handle(legalRoutes.page, ({ settings }, { input, audience }) => legalPage(input.page, settings, audience.language)),
  ],
}
