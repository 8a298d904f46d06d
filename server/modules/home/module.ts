import { homeRoutes, type HomeSection } from "@zwirn/contract/home/routes"
import { listOutfits } from "#modules/inspiration/outfits"
import { listExclusiveBrands } from "#modules/listing/brands"
import { listCategories } from "#modules/listing/categories"
import { newestTiles, reducedTiles, tilesOf } from "#modules/listing/rails"
import { listCampaigns } from "#modules/selections/campaigns"
import { listTrends } from "#modules/selections/trends"
import type { Context } from "#platform/context"
import { handle, type Call } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"

async function readHome(context: Context, { input: { department, viewed }, audience }: Call<typeof homeRoutes.home>) {
  const { db } = context
  const [campaigns, outfits, categories, trends, newIn, sale, exclusiveBrands, recentlyViewed] = await Promise.all([
    listCampaigns(context, department, audience),
    listOutfits(context, department, audience),
    listCategories(db, department, audience.language),
    listTrends(context, department, audience),
    newestTiles(db, audience, department),
    reducedTiles(db, audience, department),
    listExclusiveBrands(db, department),
    viewed ? tilesOf(db, audience, viewed) : [],
  ])
  const opensWithCampaign = campaigns.some(({ phase }) => phase === "running")

  const sections: HomeSection[] = [
    { kind: "welcome", items: opensWithCampaign ? [] : newIn.filter(({ image }) => image).slice(0, 1) },
    { kind: "campaigns", items: campaigns },
    { kind: "outfits", items: outfits },
    { kind: "categories", items: categories.filter(({ parent }) => !parent) },
    { kind: "trends", items: trends },
    { kind: "newIn", items: newIn },
    { kind: "sale", items: sale },
    { kind: "exclusiveBrands", items: exclusiveBrands },
    { kind: "recentlyViewed", items: recentlyViewed },
  ]
  return { sections: sections.filter(({ items }) => items.length > 0) }
}

export const homeModule: ServerModule = { endpoints: [handle(homeRoutes.home, readHome)] }
