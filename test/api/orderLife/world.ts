import { orderRoutes } from "@zwirn/contract/orders/routes"
import { returnRoutes } from "@zwirn/contract/returns/routes"
import { payOutThroughProvider } from "@zwirn/server/modules/returns/refunding"
import { expect } from "vitest"
import { orderFor } from "../../support/carts"
import { addVariant } from "../../support/goods"
import {
  addCode,
  byCard,
  byDebit,
  enterCode,
  fillCart,
  followPayments,
  readOrder,
  returnOf,
  tellWarehouse,
} from "../../support/orders"
import { addCustomer } from "../../support/people"
import { bankClerk, statementOf } from "../banking/bank"

export const STOCK = 12
export const CODE_USES = 3
export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0)

const PAYMENTS = [
  { method: "invoice" },
  byDebit(),
  byDebit(),
  byCard(),
  byCard("late"),
  byCard("late"),
  byCard("decline"),
]
const pick = (list, die) => list[die % list.length]

/**
 * The people around a shop, each with their own books: what left the warehouse and came back, and what moved at the
 * bank. Each action takes a few dice, and may well be one that the shop has to refuse.
 */
export async function createWorld(shop) {
  const bank = await bankClerk(shop)
  const customers = [await addCustomer(shop), await addCustomer(shop, { card: "active" })]
  const variants = []
  for (const price of [1999, 3333, 7])
    variants.push(await addVariant(shop, { price, memberPrice: price - 2, stock: STOCK }))
  const codes = [
    await addCode(shop, { value: 17, maxUses: CODE_USES }),
    await addCode(shop, { kind: "amount", value: 1000, maxUses: CODE_USES }),
  ]
  const [deals, parcels, debits, transfers, statements] = [[], [], [], [], []]

  const dealOf = ({ number }) => deals.find(({ order }) => order.number === number)
  async function granted(sending) {
    const { status, body } = await sending
    expect([200, 201, 409, 422], JSON.stringify(body)).toContain(status)
    return status < 300 ? body : undefined
  }
  async function book(deal, entry) {
    deal.paidAtBank += entry.amount
    statements.push(statementOf([entry]))
    expect((await bank.upload(statements.at(-1))).body).toMatchObject({ booked: 1 })
  }
  const on =
    (list, act) =>
    (die, ...dice) =>
      list.length > 0 && act(pick(list, die), ...dice)
  const dispatch = (type) =>
    on(deals, async (deal) => {
      if (await granted(tellWarehouse(shop, type, deal.order))) deal.hasLeft = true
    })
  const ask = (route) => on(deals, ({ order, customer }) => granted(shop.send(route, { orderId: order.id }, customer)))

  const actions = {
    async buy(who, how, what, much) {
      const customer = pick(customers, who)
      const items = [0, 1].map((next) => ({ ...pick(variants, what + next), quantity: 1 + ((much >> next) % 3) }))
      await fillCart(shop, customer, { items })
      await enterCode(shop, customer, pick([...codes, null], much))
      const cart = await fillCart(shop, customer, { items: [] })
      const order = await granted(
        shop.send(orderRoutes.place, orderFor(cart, { payment: pick(PAYMENTS, how) }), customer),
      )
      if (order) deals.push({ order, customer, paidAtBank: 0, refundedAtBank: 0, back: order.items.map(() => 0) })
    },
    answerCard: on(deals, ({ order }, die) => shop.card.answer(order.id, pick(["succeed", "succeed", "decline"], die))),
    wait: () => shop.clock.advance({ minutes: 40 }),
    cancel: ask(orderRoutes.cancel),
    withdraw: ask(returnRoutes.withdraw),
    ship: dispatch("order.shipped"),
    deliver: dispatch("order.delivered"),
    requestReturn: on(deals, ({ order, customer }, ...dice) => {
      const quantities = order.items.map(({ quantity }, at) => dice[at] % (quantity + 1))
      return granted(shop.send(returnRoutes.request, returnOf(order, quantities), customer))
    }),
    receive: on(parcels, async (parcel) => {
      if (!(await granted(tellWarehouse(shop, "return.received", parcel))) || parcel.isIn) return
      parcel.isIn = true
      const { order, back } = dealOf({ number: parcel.orderNumber })
      for (const { orderItemId, qty } of parcel.items)
        back[order.items.findIndex(({ id }) => id === orderItemId)] += qty
    }),
    reject: on(parcels, (parcel) => granted(tellWarehouse(shop, "return.rejected", parcel))),
    transfer: on(deals, (deal, die) => {
      const { total, number } = deal.order
      transfers.push({ number, amount: pick([100, total || 1, total + 1000], die), text: number })
      return book(deal, transfers.at(-1))
    }),
    reverseTransfer: on(transfers, async (transfer) => {
      // Before any refund, so that an order that is wholly undone must still net to 0.
      if (transfer.isReturn || dealOf(transfer).order.payment.refunded > 0) return
      transfer.isReturn = true
      await book(dealOf(transfer), { ...transfer, amount: -transfer.amount })
    }),
    collect: async () => debits.push(...(await bank.exportFile("debits")).items.filter(dealOf)),
    creditDebit: on(debits, async (debit) => {
      if (debit.isCredited) return
      debit.isCredited = true
      await book(dealOf(debit), debit)
    }),
    returnDebit: on(debits, async (debit) => {
      if (!debit.isCredited || debit.isReturn) return
      debit.isReturn = true
      await book(dealOf(debit), { ...debit, amount: -debit.amount })
    }),
    repeatStatement: on(statements, (file) => bank.upload(file)),
    async payRefunds() {
      for (const refund of (await bank.exportFile("refunds")).items.filter(dealOf)) {
        const deal = dealOf(refund)
        deal.refundedAtBank += refund.amount
        expect(deal.refundedAtBank).toBeLessThanOrEqual(deal.paidAtBank)
      }
    },
  }

  /** Does an action and the work that it leaves to the worker, and then looks at every order. */
  async function step(action, dice = []) {
    await actions[action](...dice)
    await followPayments(shop)
    await Promise.all(
      deals.map(async (deal) => {
        if (shop.card.charged(deal.order.id)) await payOutThroughProvider(shop.context, [shop.card], deal.order.id)
        deal.order = await readOrder(shop, deal.customer, deal.order)
      }),
    )
    parcels.push(
      ...deals.flatMap(({ order }) => order.returns).filter(({ id }) => !parcels.some((known) => known.id === id)),
    )
  }

  return { step, deals, parcels, debits, variants, codes }
}
