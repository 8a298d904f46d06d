import { later } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import { prepared, type Queryable } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import type { Audience } from "#platform/http/viewer"
import { ALERT_COLUMNS, presentAlerts, type AlertRow } from "./present"

const KEEP_DAYS = 90

/** A person has few alerts. Picking them first keeps the planner from walking everyone's by time. $1 is their id. */
export const WITH_OWN = "WITH own AS MATERIALIZED (SELECT * FROM alerts WHERE user_id = $1)"

const OLDER_THAN_GIVEN = "(at, id) < (SELECT at, id FROM own WHERE id = $2)"

const PAGE = prepared(`
  ${WITH_OWN} SELECT ${ALERT_COLUMNS} FROM own WHERE $2::uuid IS NULL OR ${OLDER_THAN_GIVEN}
  ORDER BY at DESC, id DESC LIMIT ${PAGE_ROWS}`)

export async function readInbox({ db, clock }: Context, userId: string, audience: Audience, cursor?: string) {
  const rows = await db.all<AlertRow>(PAGE, [userId, cursor])
  const { items, nextCursor } = toPage(rows.map((row) => ({ row, cursor: row.id })))
  const onPage = items.map(({ row }) => row)
  const presented = await presentAlerts(db, onPage, audience, clock.now())
  return { items: presented.map(({ alert }) => alert), nextCursor }
}

export const markRead = (db: Queryable, userId: string, alertId: string, andOlder: boolean) =>
  db.run(
    `${WITH_OWN} UPDATE alerts SET unread = false
     WHERE user_id = $1 AND id IN (SELECT id FROM own WHERE unread AND (id = $2 OR $3 AND ${OLDER_THAN_GIVEN}))`,
    [userId, alertId, andOlder],
  )

export const deleteOldAlerts = ({ db, clock }: Context) =>
  db.run("DELETE FROM alerts WHERE at < $1", [later(clock.now(), { days: -KEEP_DAYS })])
