import type { alertRoutes } from "@zwirn/contract/alerts/routes"
import type { CheckedInput, RouteOutput } from "@zwirn/contract/route"
import type { Context } from "#platform/context"
import { asInstant } from "#platform/database/instants"
import { DAY, PRECEDENCE, UNANNOUNCED } from "./campaigns"
import { isMember, isStaying } from "./recipients"

const REACH = `
  WITH due AS (
    SELECT c.*, ${DAY} AS day
    FROM (SELECT id, starts_at, ends_at, members_only FROM campaigns WHERE id <> $2
          UNION ALL SELECT $2, $3::timestamptz, 'infinity', $4::boolean) c
    WHERE ${UNANNOUNCED}),
  own AS (SELECT day FROM due WHERE id = $2),
  subscribers AS (
    SELECT count(*), ${isMember("p.user_id")} AS is_member,
           EXISTS (SELECT FROM alerts WHERE user_id = p.user_id AND campaign_day = (TABLE own)) AS is_alerted
    FROM notification_prefs p WHERE p.sales_since IS NOT NULL AND ${isStaying("p.user_id")} GROUP BY 2, 3)
  SELECT coalesce(sum(count), 0)::integer AS subscribers,
         coalesce(sum(count) FILTER (WHERE NOT is_alerted AND $2 = (
           SELECT c.id FROM due c WHERE day = (TABLE own) AND (is_member OR NOT members_only)
           ORDER BY ${PRECEDENCE} LIMIT 1)), 0)::integer AS reached,
         (SELECT ${asInstant("notified_at")} FROM announced_campaigns WHERE campaign_id = $2) AS "notifiedAt"
  FROM subscribers WHERE is_member OR NOT $4`

/** Counts who would get a campaign's alert if it were saved like this and nothing else changed. */
export const countReach = ({ db, clock }: Context, campaign: CheckedInput<typeof alertRoutes.reach>) =>
  db.one<RouteOutput<typeof alertRoutes.reach>>(REACH, [
    clock.now(),
    campaign.campaignId,
    new Date(campaign.startsAt),
    campaign.membersOnly,
  ])
