import { cartRoutes } from "@zwirn/contract/cart/routes"
import { randomUUID } from "node:crypto"
import { ADDRESS } from "./people"

export const newGuest = () => ({ deviceId: randomUUID() })

export const change = (variant, quantity, more = {}) => ({ id: randomUUID(), variantId: variant.id, quantity, ...more })

export const sync = (client, person, ...changes) =>
  client.call(cartRoutes.sync, { deviceId: person.deviceId, changes }, person)

/** The input that orders a cart on invoice. */
export const orderFor = (cart, more = {}) => ({
  idempotencyKey: randomUUID(),
  address: ADDRESS,
  payment: { method: "invoice" },
  expectedTotal: cart.total,
  ...more,
})
