import type { PersonalData } from "#modules/accounts/personalData"
import { memberJoined } from "#modules/cards/joining"
import { ALERT_COLUMNS, presentAlerts, type AlertRow } from "./present"

export const alertData: PersonalData = {
  async export({ db, clock }, userId) {
    const rows = await db.all<AlertRow>(`SELECT ${ALERT_COLUMNS} FROM alerts WHERE user_id = $1 ORDER BY at`, [userId])
    const presented = await presentAlerts(db, rows, { language: "de", isMember: false }, clock.now())
    const settings = await db.first(
      `SELECT sales_since AS "salesSince", orders_since AS "ordersSince", price_drops_since AS "priceDropsSince",
              push_token AS "pushToken"
       FROM notification_prefs WHERE user_id = $1`,
      [userId],
    )
    return {
      notificationSettings: settings ?? null,
      alerts: presented.map(({ alert: { at, title, body, unread } }) => ({ at, title, body, unread })),
      stockWatches: await db.all(
        `SELECT v.ean, v.size, w.asked_at AS "askedAt"
         FROM stock_watches w JOIN variants v ON v.id = w.variant_id WHERE w.user_id = $1 ORDER BY w.asked_at`,
        [userId],
      ),
    }
  },

  // The alerted prices go with the favourites.
  async erase({ jobs }, tx, userId) {
    await jobs.discard(tx, memberJoined, { userId })
    for (const table of ["alerts", "stock_watches", "notification_prefs"]) {
      await tx.run(`DELETE FROM ${table} WHERE user_id = $1`, [userId])
    }
  },
}
