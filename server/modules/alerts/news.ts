import { MAX_DUE, type AlertNews } from "@zwirn/contract/alerts/routes"
import type { Context } from "#platform/context"
import { prepared } from "#platform/database/database"
import type { Audience, Viewer } from "#platform/http/viewer"
import { upcomingAlerts } from "./campaigns"
import { WITH_OWN } from "./inbox"
import { ALERT_COLUMNS, presentAlerts, type AlertRow } from "./present"

const OVERVIEW = prepared(`
  SELECT (SELECT count(*) FROM alerts WHERE user_id = $1 AND unread) AS "unreadCount",
         sales_since IS NOT NULL AS "wantsSales",
         num_nonnulls(sales_since, orders_since, price_drops_since) > 0
           OR EXISTS (SELECT FROM stock_watches WHERE user_id = $1) AS "awaitsAny"
  FROM (SELECT) AS one_row LEFT JOIN notification_prefs ON user_id = $1`)

interface Overview {
  unreadCount: number
  wantsSales: boolean
  awaitsAny: boolean
}

// Each needs its toggle to have been on ever since it was written. A flood of price drops crowds nothing else out.
const DUE = prepared(`
  ${WITH_OWN} SELECT ${ALERT_COLUMNS} FROM own LEFT JOIN notification_prefs p ON p.user_id = $1
  WHERE unread AND at > $2::timestamptz - interval '48 hours'
    AND at >= CASE topic WHEN 'sales' THEN sales_since WHEN 'orders' THEN orders_since
                         WHEN 'priceDrops' THEN price_drops_since ELSE at END
  ORDER BY topic = 'priceDrops', at DESC, id DESC LIMIT ${MAX_DUE}`)

/** What a phone collects. It changes nothing, so a lost answer loses no alert. */
export async function readNews({ db, clock }: Context, viewer: Viewer, audience: Audience): Promise<AlertNews> {
  const now = clock.now()
  const { unreadCount, wantsSales, awaitsAny } = await db.one<Overview>(OVERVIEW, [viewer.id])
  // In this order, a campaign that is announced meanwhile is in both lists, and not in neither.
  const planned = wantsSales ? await upcomingAlerts(db, viewer, now) : []
  const written = wantsSales || unreadCount > 0 ? await db.all<AlertRow>(DUE, [viewer.id, now]) : []

  const upcoming = (await presentAlerts(db, planned, audience, now)).map(({ alert }) => alert)
  const due = (await presentAlerts(db, written, audience, now)).flatMap(({ alert, stillHolds }) =>
    stillHolds ? alert : [],
  )
  return { now: now.toISOString(), wanted: awaitsAny || due.length > 0, unreadCount, due, upcoming }
}
