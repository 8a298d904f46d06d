import type { Department } from "@zwirn/contract/catalogue/department"
import type { Campaign } from "@zwirn/contract/inspiration/routes"
import { filter, type Filter } from "@zwirn/contract/listing/filter"
import type { Context } from "#platform/context"
import { prepared, type Queryable } from "#platform/database/database"
import { notFound } from "#platform/http/refusal"
import type { Audience } from "#platform/http/viewer"
import { campaignEnded, campaignNotStarted, membersOnly } from "./refusals"

const TEASER_DAYS = 14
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

/** Gives the new campaign's id. */
export async function insertCampaign(db: Queryable, campaign: NewCampaign) {
  const { title, titleEn, image, startsAt, endsAt } = campaign
  const { id } = await db.one<{ id: string }>(
    `INSERT INTO campaigns (title, title_en, image, filter, starts_at, ends_at, members_only)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [title, titleEn, image, filter.parse(campaign.filter), startsAt, endsAt, campaign.membersOnly ?? false],
  )
  return id
}

type Stored = Omit<Campaign, "startsAt" | "endsAt" | "phase"> & { startsAt: Date; endsAt: Date }

const COLUMNS = `
  id, in_language($1, title, title_en) AS title, image,
  starts_at AS "startsAt", ends_at AS "endsAt", members_only AS "membersOnly"`

const present = (stored: Stored, now: Date): Campaign => ({
  ...stored,
  startsAt: stored.startsAt.toISOString(),
  endsAt: stored.endsAt.toISOString(),
  phase: stored.startsAt <= now ? "running" : "coming",
})

const BY_ID = prepared(`SELECT ${COLUMNS}, filter FROM campaigns WHERE id = $2`)

/** A campaign that is running or coming, if this audience may see it. */
export async function readCampaign({ db, clock }: Context, campaignId: string, audience: Audience) {
  const row = await db.first<Stored & { filter: Filter }>(BY_ID, [audience.language, campaignId])
  const now = clock.now()
  if (!row) throw notFound()
  if (row.endsAt <= now) throw campaignEnded()
  if (row.membersOnly && !audience.isMember) throw membersOnly()
  const { filter, ...stored } = row
  return { campaign: present(stored, now), filter }
}

/** What a campaign's listing holds. It opens at the campaign's start. */
export async function readCampaignFilter(context: Context, campaignId: string, audience: Audience) {
  const { campaign, filter } = await readCampaign(context, campaignId, audience)
  if (campaign.phase === "coming") throw campaignNotStarted(new Date(campaign.startsAt))
  return filter
}

const ON_HOME = prepared(`
  SELECT ${COLUMNS} FROM campaigns
  WHERE ends_at > $2 AND starts_at < $2 + interval '${TEASER_DAYS} days'
    AND coalesce(filter ->> 'department', $3) = $3 AND ($4 OR NOT members_only)
  ORDER BY greatest(starts_at, $2), starts_at DESC, id LIMIT ${MAX_ON_HOME}`)

/** The running campaigns, latest first, and then the coming ones, next first. */
export async function listCampaigns({ db, clock }: Context, department: Department, audience: Audience) {
  const now = clock.now()
  const rows = await db.all<Stored>(ON_HOME, [audience.language, now, department, audience.isMember])
  return rows.map((row) => present(row, now))
}
