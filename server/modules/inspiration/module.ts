import { inspirationRoutes } from "@zwirn/contract/inspiration/routes"
import { staffOutfitRoutes } from "@zwirn/contract/inspiration/staffRoutes"
import { readRecord, saveRecord } from "#modules/audit/editedRecords"
import { listSimilar } from "#modules/listing/rails"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { listOutfits, outfitRecords } from "./editing"
import { listOutfitsWithProduct, readOutfit } from "./outfits"

export const inspirationModule: ServerModule = {
  endpoints: [
    handle(inspirationRoutes.outfit, (context, { input, audience }) => readOutfit(context, input.outfitId, audience)),
    handle(inspirationRoutes.related, async (context, { input: { productId }, audience }) => ({
      similar: await listSimilar(context.db, productId, audience),
      outfits: await listOutfitsWithProduct(context, productId, audience),
    })),

    handle(staffOutfitRoutes.list, ({ db }, { input }) => listOutfits(db, input)),
    handle(staffOutfitRoutes.read, ({ db }, { input }) => readRecord(db, outfitRecords, input.recordId)),
    handle(staffOutfitRoutes.save, (context, call) => saveRecord(context, outfitRecords, call)),
  ],
}
