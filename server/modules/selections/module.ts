import { inspirationRoutes } from "@zwirn/contract/inspiration/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { readCampaign } from "./campaigns"
import { readTrend } from "./trends"

export const selectionsModule: ServerModule = {
  endpoints: [
    handle(inspirationRoutes.campaign, async (context, { input, audience }) => {
      const { campaign } = await readCampaign(context, input.campaignId, audience)
      return campaign
    }),
    handle(inspirationRoutes.trend, async (context, { input, audience }) => {
      const { trend } = await readTrend(context, input.trendId, audience)
      return trend
    }),
  ],
}
