import type { PersonalData } from "#modules/accounts/personalData"
import { lockOrdersOf } from "#modules/orders/reading"

export const returnData: PersonalData = {
  // Each order lists its returns.
  export: () => Promise.resolve({}),
  // The warehouse's note is free text.
  async erase(_context, tx, userId) {
    const orderIds = (await lockOrdersOf(tx, userId)).map(({ id }) => id)
    await tx.run("UPDATE returns SET note = NULL WHERE note IS NOT NULL AND order_id = ANY ($1)", [orderIds])
  },
}
