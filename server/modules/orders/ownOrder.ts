import type { Queryable } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"

/** An agent who booked goods or money to an order of their own could give themselves a refund. */
export async function refuseOwnOrder(db: Queryable, agentId: string, orderId: string) {
  if (!(await db.run("SELECT FROM orders WHERE id = $1 AND user_id = $2", [orderId, agentId]))) return
  throw new Refusal(403, "own_order", {
    de: "Ihre eigene Bestellung muss jemand anderes bearbeiten.",
    en: "Someone else has to work on your own order.",
  })
}
