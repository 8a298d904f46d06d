import { inspirationRoutes } from "@zwirn/contract/inspiration/routes"
import { listSimilar } from "#modules/listing/rails"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { listOutfitsWithProduct, readOutfit } from "./outfits"

export const inspirationModule: ServerModule = {
  endpoints: [
    handle(inspirationRoutes.outfit, (context, { input, audience }) => readOutfit(context, input.outfitId, audience)),
    handle(inspirationRoutes.related, async (context, { input: { productId }, audience }) => ({
      similar: await listSimilar(context.db, productId, audience),
      outfits: await listOutfitsWithProduct(context, productId, audience),
    })),
  ],
}
