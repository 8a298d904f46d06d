import type { Context } from "#platform/context"
import { prepared, type Queryable, type Transaction } from "#platform/database/database"
import type { Viewer } from "#platform/http/viewer"
import type { AlertRow } from "./present"
import { isMember, isStaying } from "./recipients"

// The job and the look ahead share these, so that a phone schedules the very alert that will be written. $1 is now.

export const UNANNOUNCED = `
  c.ends_at > $1 AND c.starts_at > $1::timestamptz - interval '24 hours'
  AND NOT EXISTS (SELECT FROM announced_campaigns WHERE campaign_id = c.id)`

/** The first of a day wins it. Of two that start together, card holders hear of the one that only they can see. */
export const PRECEDENCE = "c.starts_at, c.members_only DESC, c.id"

/** The day of its start. One that is told late counts for the day on which it is told. */
export const DAY = "(greatest(c.starts_at, $1::timestamptz - interval '5 minutes') AT TIME ZONE 'Europe/Berlin')::date"

const NEXT_STARTED = `
  SELECT c.id, c.members_only AS "membersOnly", ${DAY} AS day
  FROM campaigns c WHERE ${UNANNOUNCED} AND c.starts_at <= $1 ORDER BY ${PRECEDENCE} LIMIT 1`

const ALERT_SUBSCRIBERS = `
  INSERT INTO alerts (user_id, id, topic, at, campaign_day)
  SELECT p.user_id, $2, 'sales', $1, $3 FROM notification_prefs p
  WHERE p.sales_since IS NOT NULL AND ${isStaying("p.user_id")} AND (NOT $4 OR ${isMember("p.user_id")})
  ORDER BY p.user_id
  ON CONFLICT DO NOTHING`

/** Gives whether there was one. */
async function announceNext(tx: Transaction, now: Date) {
  // Workers take turns, or a later campaign could take the day from an earlier one.
  await tx.run("LOCK announced_campaigns IN SHARE UPDATE EXCLUSIVE MODE")
  const campaign = await tx.first<{ id: string; membersOnly: boolean; day: string }>(NEXT_STARTED, [now])
  if (!campaign) return false
  await tx.run("INSERT INTO announced_campaigns (campaign_id, notified_at) VALUES ($1, $2)", [campaign.id, now])
  await tx.run(ALERT_SUBSCRIBERS, [now, campaign.id, campaign.day, campaign.membersOnly])
  return true
}

export async function announceCampaigns({ db, clock }: Pick<Context, "db" | "clock">) {
  while (await db.transaction((tx) => announceNext(tx, clock.now()))) continue
}

const UPCOMING = prepared(`
  SELECT DISTINCT ON ("campaignDay")
         c.id, 'sales' AS topic, c.starts_at AS at, true AS unread, ${DAY} AS "campaignDay", NULL AS facts
  FROM campaigns c
  WHERE ${UNANNOUNCED} AND c.starts_at <= $1::timestamptz + interval '48 hours' AND ($3 OR NOT c.members_only)
    AND NOT EXISTS (SELECT FROM alerts WHERE user_id = $2 AND campaign_day = ${DAY})
  ORDER BY "campaignDay", ${PRECEDENCE}`)

/** The alerts that the job is going to write for this subscriber, if nothing changes. */
export const upcomingAlerts = (db: Queryable, viewer: Viewer, now: Date) =>
  db.all<AlertRow>(UPCOMING, [now, viewer.id, viewer.isMember])
