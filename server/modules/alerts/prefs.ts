import type { AlertPrefs } from "@zwirn/contract/alerts/alert"
import type { alertRoutes } from "@zwirn/contract/alerts/routes"
import type { CheckedInput } from "@zwirn/contract/route"
import type { Context } from "#platform/context"
import type { Queryable } from "#platform/database/database"
import { alertDropsOfCustomer } from "./priceDrops"

const TOGGLES = `
  sales_since IS NOT NULL AS sales, orders_since IS NOT NULL AS orders, price_drops_since IS NOT NULL AS "priceDrops"`

const ALL_OFF: AlertPrefs = { sales: false, orders: false, priceDrops: false }

export const readPrefs = async (db: Queryable, userId: string) =>
  (await db.first<AlertPrefs>(`SELECT ${TOGGLES} FROM notification_prefs WHERE user_id = $1`, [userId])) ?? ALL_OFF

/** A toggle that isn't named stays as it is, and one that was on already keeps its time of consent. */
const turn = (column: string, wanted: string) =>
  `${column} = CASE ${wanted}::boolean WHEN true THEN coalesce(${column}, $2) WHEN false THEN NULL ELSE ${column} END`

const CHANGE = `
  UPDATE notification_prefs
  SET ${turn("sales_since", "$3")}, ${turn("orders_since", "$4")}, ${turn("price_drops_since", "$5")},
      push_token = coalesce($6, push_token)
  WHERE user_id = $1 RETURNING ${TOGGLES}`

export const changePrefs = (
  { db, clock }: Context,
  userId: string,
  { sales, orders, priceDrops, pushToken }: CheckedInput<typeof alertRoutes.changePrefs>,
) =>
  db.transaction(async (tx) => {
    const now = clock.now()
    await tx.run("INSERT INTO notification_prefs (user_id) VALUES ($1) ON CONFLICT DO NOTHING", [userId])
    const prefs = await tx.one<AlertPrefs>(CHANGE, [userId, now, sales, orders, priceDrops, pushToken])
    if (priceDrops) await alertDropsOfCustomer(tx, userId, now)
    return prefs
  })
