import { randomUUID } from "node:crypto"
import { TEASER_DAYS, type Campaign } from "@zwirn/contract/inspiration/routes"
import { filter, type Filter } from "@zwirn/contract/listing/filter"
import type { Context } from "#platform/context"
import { prepared, type Queryable } from "#platform/database/database"
import { asInstant } from "#platform/database/instants"
import { notFound } from "#platform/http/refusal"
import type { Audience } from "#platform/http/viewer"
import { campaignEnded, campaignNotStarted, membersOnly } from "./refusals"
import { showsIn, type Visit } from "./visit"

const MAX_ON_HOME = 8

export interface NewCampaign {
  title: string
  titleEn?: string
  image: string
  filter: Filter
  startsAt: Date
  endsAt: Date
  membersOnly?: boolean
}

/** Adds a campaign or replaces it, and gives its id. */
export async function saveCampaign(db: Queryable, campaign: NewCampaign, id: string = randomUUID()) {
  const { title, titleEn, image, startsAt, endsAt } = campaign
  await db.run(
    `INSERT INTO campaigns (id, title, title_en, image, filter, starts_at, ends_at, members_only)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE
     SET title = $2, title_en = $3, image = $4, filter = $5, starts_at = $6, ends_at = $7, members_only = $8`,
    [id, title, titleEn || null, image, filter.parse(campaign.filter), startsAt, endsAt, campaign.membersOnly ?? false],
  )
  return id
}

const columns = (language: string, now: string) => `
  id, in_language(${language}, title, title_en) AS title, image, members_only AS "membersOnly",
  ${asInstant("starts_at")} AS "startsAt", ${asInstant("ends_at")} AS "endsAt",
  CASE WHEN starts_at <= ${now} THEN 'running' ELSE 'coming' END AS phase`

const BY_ID = prepared(`SELECT ${columns("$1", "$2")}, filter FROM campaigns WHERE id = $3`)

/** A campaign that is running or coming, if this audience may see it. */
export async function readCampaign({ db, clock }: Context, campaignId: string, audience: Audience) {
  const now = clock.now()
  const row = await db.first<Campaign & { filter: Filter }>(BY_ID, [audience.language, now, campaignId])
  if (!row) throw notFound()
  if (new Date(row.endsAt) <= now) throw campaignEnded()
  if (row.membersOnly && !audience.isMember) throw membersOnly()
  const { filter, ...campaign } = row
  return { campaign, filter }
}

/** What a campaign's listing holds. It opens at the campaign's start. */
export async function readCampaignFilter(context: Context, campaignId: string, audience: Audience) {
  const { campaign, filter } = await readCampaign(context, campaignId, audience)
  if (campaign.phase === "coming") throw campaignNotStarted(new Date(campaign.startsAt))
  return filter
}

/** Selects the running campaigns, latest first, and then the coming ones, next first. */
export const currentCampaigns = ({ language, now, department, isMember }: Visit) => `
  SELECT ${columns(language, now)} FROM campaigns
  WHERE ends_at > ${now} AND starts_at < ${now} + interval '${TEASER_DAYS} days'
    AND ${showsIn(department)} AND (${isMember} OR NOT members_only)
  ORDER BY greatest(starts_at, ${now}), starts_at DESC, id LIMIT ${MAX_ON_HOME}`
