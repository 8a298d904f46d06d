import type { homeRoutes, HomeSection } from "@zwirn/contract/home/routes"
import type { Campaign, OutfitCard, Trend } from "@zwirn/contract/inspiration/routes"
import { EDITION } from "#modules/catalogue/editions"
import { priceFor } from "#modules/catalogue/pricing"
import { latestOutfits } from "#modules/inspiration/outfits"
import type { Menus } from "#modules/listing/menus/menus"
import { newestTiles, reducedTiles, tilesOf } from "#modules/listing/rails"
import type { TileRow } from "#modules/listing/tiles"
import { currentCampaigns } from "#modules/selections/campaigns"
import { latestTrends } from "#modules/selections/trends"
import type { Context } from "#platform/context"
import { prepared } from "#platform/database/database"
import type { Call } from "#platform/http/endpoint"

const MAX_BRANDS = 20

interface Rows extends Record<"newIn" | "sale" | "recentlyViewed", TileRow[]> {
  campaigns: Campaign[]
  outfits: OutfitCard[]
  trends: Trend[]
}

/** One statement for all sections, since a round trip costs more than any of them. */
function homeStatement(isMember: boolean) {
  // In subqueries the values are hidden from the planner, which would otherwise plan all this anew for each visit.
  const visit = { language: "$1", department: "(SELECT $2)", now: "(SELECT $3::timestamptz)", isMember }
  const parts: Record<keyof Rows, string> = {
    campaigns: currentCampaigns(visit),
    outfits: latestOutfits(visit),
    trends: latestTrends(visit),
    newIn: newestTiles(visit),
    sale: reducedTiles(visit),
    recentlyViewed: tilesOf(visit, "(SELECT $4::integer[])::integer[]"),
  }
  const columns = Object.entries(parts).map(
    ([name, rows]) => `(SELECT coalesce(json_agg(item), '[]') FROM (${rows}) item) AS "${name}"`,
  )
  return prepared(`SELECT (${EDITION}), ${columns.join(", ")}`)
}

const HOME = { forMembers: homeStatement(true), forGuests: homeStatement(false) }

export async function readHome(
  { db, clock }: Context,
  { input, audience }: Call<typeof homeRoutes.home>,
  menus: Menus,
) {
  const values = [audience.language, input.department, clock.now(), input.viewed ?? []]
  const rows = await db.one<Rows & { edition: number }>(audience.isMember ? HOME.forMembers : HOME.forGuests, values)
  const { categoriesIn, brandsIn } = await menus.ofEdition(db, rows.edition)
  const topCategories = categoriesIn(input.department, audience.language).filter(({ parent }) => !parent)
  const exclusiveBrands = brandsIn(input.department).filter(({ exclusive }) => exclusive)
  const priced = (tiles: TileRow[]) => tiles.map((tile) => priceFor(audience, tile))
  const newIn = priced(rows.newIn)
  const opensWithCampaign = rows.campaigns.some(({ phase }) => phase === "running")
  // The dearest new piece is more often a coat than a scarf.
  const showpieces = newIn.filter(({ image }) => image).sort((a, b) => b.price - a.price)

  const sections: HomeSection[] = [
    { kind: "welcome", items: opensWithCampaign ? [] : showpieces.slice(0, 1) },
    { kind: "campaigns", items: rows.campaigns },
    { kind: "outfits", items: rows.outfits },
    { kind: "categories", items: topCategories },
    { kind: "trends", items: rows.trends },
    { kind: "newIn", items: newIn },
    { kind: "sale", items: priced(rows.sale) },
    { kind: "exclusiveBrands", items: exclusiveBrands.slice(0, MAX_BRANDS) },
    { kind: "recentlyViewed", items: priced(rows.recentlyViewed) },
  ]
  return { sections: sections.filter(({ items }) => items.length > 0) }
}
