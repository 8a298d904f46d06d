import pMap from "p-map"
import type { PersonalData } from "#modules/accounts/personalData"
import { cancelOrder } from "./cancelling"
import { allows } from "./history"
import { getOrder, lockOrdersOf } from "./reading"

export const orderData: PersonalData = {
  async export({ db }, userId) {
    const rows = await db.all<{ id: string }>("SELECT id FROM orders WHERE user_id = $1 ORDER BY serial", [userId])
    const orders = await pMap(rows, ({ id }) => getOrder(db, id), { concurrency: 2 })
    return { orders: orders.map(({ customerId, isListed, ...order }) => order) }
  },
  async erase(context, tx, userId) {
    for (const { id, status } of await lockOrdersOf(tx, userId)) {
      // Without its address, an order could never be sent.
      if (allows(status, "cancelled")) await cancelOrder(context, tx, await getOrder(tx, id))
    }
    await tx.run(
      `UPDATE orders SET user_id = NULL, idempotency_key = NULL, address = NULL, name_words = NULL, tracking = NULL
       WHERE user_id = $1`,
      [userId],
    )
  },
}
