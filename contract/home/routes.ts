import { z } from "zod"
import { department } from "../catalogue/department"
import { colourwayId } from "../catalogue/product"
import { queryList } from "../fields"
import { campaign, outfitCard, trend } from "../inspiration/routes"
import { brand, category } from "../listing/routes"
import { tile } from "../listing/tile"
import { defineRoute } from "../route"

export const MAX_RECENTLY_VIEWED = 12

const sectionOf = <const Kind extends string, Item extends z.ZodType>(kind: Kind, item: Item) =>
  z.object({ kind: z.literal(kind), items: z.array(item).min(1) })

const homeSection = z.discriminatedUnion("kind", [
  sectionOf("campaigns", campaign),
  // Opens the page in place of the campaigns while none is running: the newest piece with a picture.
  sectionOf("welcome", tile),
  sectionOf("outfits", outfitCard),
  sectionOf("categories", category),
  sectionOf("trends", trend),
  sectionOf("newIn", tile),
  sectionOf("sale", tile),
  sectionOf("exclusiveBrands", brand),
  sectionOf("recentlyViewed", tile),
])
export type HomeSection = z.infer<typeof homeSection>

export const homeRoutes = {
  home: defineRoute({
    method: "GET",
    path: "/home",
    access: "guest",
    // What was viewed stays on the phone, which names it here, newest first, to get today's prices.
    input: z.object({ department, viewed: queryList(colourwayId, MAX_RECENTLY_VIEWED).optional() }),
    output: z.object({ sections: z.array(homeSection) }),
  }),
}
