import type { OrderNews } from "#modules/orders/news"
import type { Context } from "#platform/context"
import { prepared } from "#platform/database/database"
import { isStaying } from "./recipients"

// An order without a key was declined at the checkout, and is not among the customer's.
const WRITE = prepared(`
  INSERT INTO alerts (user_id, id, topic, at, facts)
  SELECT o.user_id, $2, 'orders', $3, $4::jsonb || jsonb_build_object(
           'number', o.number, 'image', (SELECT image FROM order_items WHERE order_id = o.id ORDER BY position LIMIT 1))
  FROM orders o WHERE o.id = $1 AND o.idempotency_key IS NOT NULL AND ${isStaying("o.user_id")}
  ON CONFLICT DO NOTHING`)

/** Every customer finds these in their inbox. The toggle decides only whether the phone shows them. */
export const alertOrderUpdate = ({ db }: Context, { id, at, ...facts }: OrderNews) =>
  db.run(WRITE, [facts.orderId, id, at, facts])
