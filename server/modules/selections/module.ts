import { inspirationRoutes } from "@zwirn/contract/inspiration/routes"
import { staffCampaignRoutes, staffTrendRoutes } from "@zwirn/contract/inspiration/staffRoutes"
import { readRecord, saveRecord } from "#modules/audit/editedRecords"
import { brandRenamed } from "#modules/catalogue/editing/brands"
import { handle } from "#platform/http/endpoint"
import { work } from "#platform/jobs/worker"
import type { ServerModule } from "#platform/module"
import { readCampaign } from "./campaigns"
import { campaignCancellations, campaignRecords, listCampaigns, listTrends, trendRecords } from "./editing"
import { followRenamedBrand } from "./renamedBrands"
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

    handle(staffCampaignRoutes.list, ({ db }, { input }) => listCampaigns(db, input)),
    handle(staffCampaignRoutes.read, ({ db }, { input }) => readRecord(db, campaignRecords, input.recordId)),
    handle(staffCampaignRoutes.save, (context, call) => saveRecord(context, campaignRecords, call)),
    handle(staffCampaignRoutes.cancel, (context, call) => saveRecord(context, campaignCancellations, call)),

    handle(staffTrendRoutes.list, ({ db }, { input }) => listTrends(db, input)),
    handle(staffTrendRoutes.read, ({ db }, { input }) => readRecord(db, trendRecords, input.recordId)),
    handle(staffTrendRoutes.save, (context, call) => saveRecord(context, trendRecords, call)),
  ],
  workers: [work(brandRenamed, followRenamedBrand)],
}
