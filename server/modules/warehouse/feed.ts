import type { AnnouncedReturn, OrderToShip } from "@zwirn/contract/warehouse/routes"
import type { Queryable } from "#platform/database/database"
import { asInstant } from "#platform/database/instants"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { notFound } from "#platform/http/refusal"

const ARTICLE = "v.ean, v.sku, i.brand, i.name, i.colour, i.size"

export async function listOrdersToShip(db: Queryable, cursor = 0) {
  const rows = await db.all<OrderToShip & { cursor: number }>(
    `SELECT o.serial AS cursor, o.number AS "orderNumber", ${asInstant("o.placed_at")} AS "placedAt", o.address,
            (SELECT json_agg(item) FROM (
               SELECT ${ARTICLE}, i.quantity FROM order_items i JOIN variants v ON v.id = i.variant_id
               WHERE i.order_id = o.id ORDER BY i.position) item) AS items
     FROM orders o WHERE o.status = 'paid' AND o.serial > $1 ORDER BY o.serial LIMIT $2`,
    [cursor, PAGE_ROWS],
  )
  return toPage(rows)
}

export async function getAnnouncedReturn(db: Queryable, reference: string) {
  const found = await db.first<AnnouncedReturn>(
    `SELECT r.code AS "returnCode", o.number AS "orderNumber", r.status,
            (SELECT json_agg(item) FROM (
               SELECT ${ARTICLE}, count(*) AS quantity, p.reason
               FROM return_pieces p JOIN order_items i ON i.id = p.order_item_id JOIN variants v ON v.id = i.variant_id
               WHERE p.return_id = r.id GROUP BY i.id, v.id, p.reason ORDER BY i.position) item) AS items
     FROM returns r JOIN orders o ON o.id = r.order_id WHERE $1 IN (r.code, r.parcel_number)`,
    [reference],
  )
  if (!found) throw notFound()
  return found
}
