import { z } from "zod"
import { department } from "../catalogue/department"
import { endsTooEarly, recordRoutes, saving, searchedList, versioned } from "../editing"
import { saying } from "../fieldMessages"
import { id, instant, line, lineOrEmpty } from "../fields"
import { filter } from "../listing/filter"
import { chosenPicture, picture } from "../media/pictures"
import { defineRoute } from "../route"

export const MAX_PIECES = 12

const poster = z.object({ title: line(80), titleEn: lineOrEmpty(80), image: chosenPicture })

/** Shoppers see it from then on. Null for a draft. */
const publishedAt = instant.nullable()

export const campaignFacts = poster.extend({ filter, startsAt: instant, endsAt: instant, membersOnly: z.boolean() })
export type CampaignDraft = z.output<typeof campaignFacts>

const campaignRow = campaignFacts.extend({ id, cancelled: z.boolean() })
export type CampaignRow = z.output<typeof campaignRow>
const staffCampaign = campaignRow.extend(versioned)

export const staffCampaignRoutes = {
  ...recordRoutes("/staff/campaigns", {
    search: searchedList,
    row: campaignRow,
    save: campaignFacts
      .extend(saving)
      .refine(({ startsAt, endsAt }) => Date.parse(endsAt) > Date.parse(startsAt), endsTooEarly),
    record: staffCampaign,
  }),
  // Ends it at once and for good.
  cancel: defineRoute({
    method: "POST",
    path: "/staff/campaigns/:recordId/cancellation",
    access: "merchandiser",
    input: z.object(saving),
    output: staffCampaign,
  }),
}

export const trendDraft = poster.extend({ filter, publishedAt })
export type TrendDraft = z.output<typeof trendDraft>

export const staffTrendRoutes = recordRoutes("/staff/trends", {
  search: searchedList,
  row: trendDraft.extend({ id }),
  save: trendDraft.extend(saving),
  record: trendDraft.extend(versioned),
})

const outfitFacts = poster.extend({ department, publishedAt })

export const outfitDraft = outfitFacts.extend({
  /** In the order in which they are shown. */
  pieces: z
    .array(z.object({ colourwayId: z.int32() }))
    .max(MAX_PIECES)
    .refine(
      (pieces) => pieces.length > 0,
      saying({ de: "Bitte fügen Sie mindestens ein Teil hinzu.", en: "Please add at least one piece." }),
    ),
})
export type OutfitDraft = z.output<typeof outfitDraft>

const outfitRow = outfitFacts.extend({ id })
export type OutfitRow = z.infer<typeof outfitRow>

const staffPiece = z.object({
  colourwayId: z.int(),
  name: z.string(),
  brand: z.string(),
  colour: z.string(),
  image: picture.nullable(),
  available: z.boolean(),
})
export type StaffPiece = z.infer<typeof staffPiece>

export const staffOutfitRoutes = recordRoutes("/staff/outfits", {
  search: searchedList,
  row: outfitRow,
  save: outfitDraft.extend(saving),
  record: outfitFacts.extend({ ...versioned, pieces: z.array(staffPiece) }),
})
