import { z } from "zod"
import { colourway } from "../catalogue/product"
import { count, id, instant } from "../fields"
import { tile } from "../listing/tile"
import { picture } from "../media/pictures"
import { defineRoute } from "../route"

/** So long before its start, Home announces a campaign. */
export const TEASER_DAYS = 14

export const campaign = z.object({
  id,
  title: z.string(),
  image: picture,
  startsAt: instant,
  endsAt: instant,
  membersOnly: z.boolean(),
  /** By the server's clock. A campaign that is coming has a teaser, but no listing yet. */
  phase: z.enum(["coming", "running"]),
})
export type Campaign = z.infer<typeof campaign>

export const trend = z.object({ id, title: z.string(), image: picture })
export type Trend = z.infer<typeof trend>

export const outfitCard = z.object({ id, title: z.string(), image: picture, pieceCount: count })
export type OutfitCard = z.infer<typeof outfitCard>

/** A sold-out piece keeps its variants, without stock. A withdrawn piece has none. */
export const outfitPiece = z.object({
  productId: id,
  name: z.string(),
  brand: z.string(),
  material: z.string().nullable(),
  colourway,
})
export type OutfitPiece = z.infer<typeof outfitPiece>

export const inspirationRoutes = {
  campaign: defineRoute({
    method: "GET",
    path: "/campaigns/:campaignId",
    access: "guest",
    input: z.object({ campaignId: id }),
    output: campaign,
  }),
  trend: defineRoute({
    method: "GET",
    path: "/trends/:trendId",
    access: "public",
    input: z.object({ trendId: id }),
    output: trend,
  }),
  outfit: defineRoute({
    method: "GET",
    path: "/outfits/:outfitId",
    access: "guest",
    input: z.object({ outfitId: id }),
    output: z.object({ id, title: z.string(), image: picture, pieces: z.array(outfitPiece) }),
  }),
  related: defineRoute({
    method: "GET",
    path: "/products/:productId/related",
    access: "guest",
    input: z.object({ productId: id }),
    output: z.object({ similar: z.array(tile), outfits: z.array(outfitCard) }),
  }),
}
