import { randomUUID } from "node:crypto"
import type { User } from "@zwirn/contract/accounts/user"
import type { PaymentChoice } from "@zwirn/contract/payments/payment"
import { Ledger, type OpenAccount } from "@zwirn/server/modules/banking/statements/ledger"
import { setCode } from "@zwirn/server/modules/cart/setCode"
import { syncCart } from "@zwirn/server/modules/cart/sync"
import { cancelOrder } from "@zwirn/server/modules/orders/cancelling"
import { writeOrderAlert } from "@zwirn/server/modules/orders/news"
import { placeOrder } from "@zwirn/server/modules/orders/placeOrder"
import { lockOrder } from "@zwirn/server/modules/orders/reading"
import { bankMethods } from "@zwirn/server/modules/payments/bankMethods"
import { getOwnReturn } from "@zwirn/server/modules/returns/ownReturn"
import { payOutThroughProvider } from "@zwirn/server/modules/returns/refunding"
import { requestReturn } from "@zwirn/server/modules/returns/requesting"
import { applyWarehouseEvent } from "@zwirn/server/modules/warehouse/events"
import { later } from "@zwirn/server/platform/berlinTime"
import type { Context } from "@zwirn/server/platform/context"
import { pretendParcel } from "../server/pretendWarehouse"
import { createTestCard } from "../server/testCard"

export const DEMO_IBAN = "DE02120300000000202051"

const methods = [...bankMethods, createTestCard()]

/** The shop as it was some days ago. The past fills the inbox, but sends no mail. */
export const daysEarlier = (context: Context, days: number): Context => ({
  ...context,
  clock: { now: () => later(context.clock.now(), { days: -days }) },
  jobs: {
    ...context.jobs,
    enqueue: async (tx, job, data) => {
      if (job.name === writeOrderAlert.name) await context.jobs.enqueue(tx, job, data)
    },
  },
})

export interface Purchase {
  daysAgo: number
  variantIds: string[]
  payment?: PaymentChoice
  code?: string
}

async function checkOut(
  context: Context,
  customer: User,
  { variantIds, payment = { method: "invoice" }, code }: Purchase,
) {
  const isMember = Boolean(await context.db.first("SELECT FROM members WHERE user_id = $1", [customer.id]))
  const audience = { language: customer.language, isMember }
  const changes = variantIds.map((variantId) => ({ id: randomUUID(), variantId, quantity: 1 }))
  await syncCart(context, customer.id, audience, { deviceId: randomUUID(), changes })
  const { total } = await setCode(context, { userId: customer.id }, audience, code ?? null)

  const address = await context.db.one<{ id: string }>("SELECT id FROM addresses WHERE user_id = $1", [customer.id])
  const input = { idempotencyKey: randomUUID(), addressId: address.id, payment, expectedTotal: total }
  return placeOrder(context, methods, { customerId: customer.id, audience, input })
}

/** Places an order in the past. Gives the steps that may follow, each of which is told how many days ago it was. */
export async function pastOrder(context: Context, customer: User, purchase: Purchase) {
  const { db } = context
  const ago = (days: number) => daysEarlier(context, days)
  const stamp = (days: number) => ({ timestamp: ago(days).clock.now().toISOString() })
  const order = await checkOut(ago(purchase.daysAgo), customer, purchase)
  const { id: orderId, number: orderNumber, total: amount } = order

  const ship = (days: number) =>
    applyWarehouseEvent(ago(days), { type: "order.shipped", ...stamp(days), data: { orderNumber, ...pretendParcel() } })

  const booking = (book: (ledger: Ledger, account: OpenAccount) => boolean) => (days: number) =>
    db.transaction(async (tx) => {
      const ledger = await Ledger.open(ago(days), tx, [orderId])
      for (const account of ledger.accountsOf([orderId])) book(ledger, account)
      await ledger.save()
    })

  return {
    ...order,
    ship,
    async shipAndDeliver(days: number) {
      await ship(days + 2)
      await applyWarehouseEvent(ago(days), { type: "order.delivered", ...stamp(days), data: { orderNumber } })
    },
    cancel: (days: number) => db.transaction(async (tx) => cancelOrder(ago(days), tx, await lockOrder(tx, orderId))),
    transfer: booking((ledger, account) =>
      ledger.bookTransfer(account, { amount, name: order.address.name, iban: DEMO_IBAN }),
    ),
    collectDebit: booking((ledger, account) => ledger.bookCollectedDebit(account, amount)),
    returnDebit: booking((ledger, account) => ledger.bookReturnedDebit(account, amount)),

    async sendBack(days: number) {
      const items = order.items.slice(0, 1).map(({ id }) => ({ orderItemId: id, qty: 1, reason: "size" as const }))
      const returnId = await requestReturn(ago(days), customer.id, { orderId, items })
      const { code: returnCode } = await getOwnReturn(context, customer.id, returnId)
      return {
        async receive(days: number) {
          await applyWarehouseEvent(ago(days), { type: "return.received", ...stamp(days), data: { returnCode } })
          await payOutThroughProvider(ago(days), methods, orderId)
        },
        reject: (days: number, note: string) =>
          applyWarehouseEvent(ago(days), { type: "return.rejected", ...stamp(days), data: { returnCode, note } }),
      }
    },
  }
}
