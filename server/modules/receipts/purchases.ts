import type { Purchase } from "@zwirn/contract/receipts/claim"
import type { Queryable } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"

const PURCHASES = `
  SELECT *, to_char(day, 'YYYY-MM-DD_') || id AS cursor
  FROM (SELECT r.id, 'store' AS channel, s.name AS label, r.purchase_date AS day, r.amount
        FROM receipt_claims r JOIN stores s ON s.id = r.store_id
        WHERE r.user_id = $1 AND r.status = 'approved'
        UNION ALL
        SELECT id, 'online', number, (placed_at AT TIME ZONE 'Europe/Berlin')::date, total
        FROM orders
        WHERE id IN (SELECT order_id FROM card_savings WHERE user_id = $1 GROUP BY 1 HAVING sum(pieces) > 0)) purchase
  WHERE $2::date IS NULL OR (day, id) < ($2, $3)
  ORDER BY day DESC, id DESC LIMIT ${PAGE_ROWS}`

export const listPurchases = async (db: Queryable, userId: string, before?: [day: string, id: string]) =>
  toPage(await db.all<Purchase & { cursor: string }>(PURCHASES, [userId, before?.[0], before?.[1]]))
