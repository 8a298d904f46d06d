import {
  campaignFacts,
  trendDraft,
  type CampaignDraft,
  type CampaignRow,
  type TrendDraft,
} from "@zwirn/contract/inspiration/staffRoutes"
import { factsNamed, type RecordKind } from "#modules/audit/editedRecords"
import { requirePictures } from "#modules/media/pictures"
import { asInstant } from "#platform/database/instants"
import { notFound } from "#platform/http/refusal"
import { saveCampaign } from "./campaigns"
import { POSTER_COLUMNS, posterList } from "./posters"
import { campaignCancelled, campaignEnded, endsInThePast } from "./refusals"
import { saveTrend } from "./trends"

const CAMPAIGNS = `
  ${POSTER_COLUMNS}, filter, ${asInstant("starts_at")} AS "startsAt", ${asInstant("ends_at")} AS "endsAt",
  members_only AS "membersOnly", cancelled FROM campaigns`

export const listCampaigns = posterList<CampaignRow>(CAMPAIGNS)

export const campaignRecords: RecordKind<CampaignRow, CampaignDraft> = {
  kind: "campaign",
  find: (db, id) => db.first(`SELECT ${CAMPAIGNS} WHERE id = $1`, [id]),
  factsOf: factsNamed("cancelled", ...campaignFacts.keyof().options),

  async write({ tx, id, draft, before, now }) {
    const [startsAt, endsAt] = [new Date(draft.startsAt), new Date(draft.endsAt)]
    if (before?.cancelled) throw campaignCancelled()
    if (endsAt <= now && endsAt.toISOString() !== before?.endsAt) throw endsInThePast()
    await requirePictures(tx, [draft.image])
    await saveCampaign(tx, { ...draft, startsAt, endsAt }, id)
  },
}

/** A cancelled campaign ends at that moment, so that Home, its listing and its alert need to know nothing else. */
export const campaignCancellations: RecordKind<CampaignRow, object> = {
  ...campaignRecords,

  async write({ tx, id, before, now }) {
    if (!before) throw notFound()
    if (new Date(before.endsAt) <= now) throw campaignEnded()
    await tx.run("UPDATE campaigns SET cancelled = true, ends_at = $2 WHERE id = $1", [id, now])
  },
}

type TrendRow = TrendDraft & { id: string }

const TRENDS = `${POSTER_COLUMNS}, filter, ${asInstant("published_at")} AS "publishedAt" FROM trends`

export const listTrends = posterList<TrendRow>(TRENDS)

export const trendRecords: RecordKind<TrendRow, TrendDraft> = {
  kind: "trend",
  find: (db, id) => db.first(`SELECT ${TRENDS} WHERE id = $1`, [id]),
  factsOf: factsNamed(...trendDraft.keyof().options),

  async write({ tx, id, draft }) {
    await requirePictures(tx, [draft.image])
    await saveTrend(tx, { ...draft, publishedAt: draft.publishedAt ? new Date(draft.publishedAt) : null }, id)
  },
}
