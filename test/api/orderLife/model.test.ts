import { orderEventKinds } from "@zwirn/contract/orders/order"
import * as fc from "fast-check"
import { expect, test } from "vitest"
import { shopPerFile } from "../../support/shopPerFile"
import { CODE_USES, createWorld, STOCK, sum } from "./world"

const shop = shopPerFile()

const WEIGHTS = {
  buy: 5,
  answerCard: 3,
  wait: 1,
  cancel: 1,
  withdraw: 1,
  ship: 2,
  deliver: 4,
  requestReturn: 6,
  receive: 4,
  reject: 1,
  transfer: 2,
  reverseTransfer: 1,
  collect: 2,
  creditDebit: 2,
  returnDebit: 1,
  repeatStatement: 1,
  payRefunds: 2,
}
const action = fc.oneof(...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })))
const dice = fc.array(fc.nat(419), { minLength: 4, maxLength: 4 })
const story = fc.noBias(fc.array(fc.tuple(action, dice), { minLength: 50, maxLength: 60 }))

// Reaches the rarer events whatever the seed.
const MISHAPS = [
  ["buy", [0, 1, 0, 0]],
  ["deliver", [0]],
  ["collect"],
  ["creditDebit", [0]],
  ["requestReturn", [0, 1, 0]],
  ["reject", [0]],
  ["returnDebit", [0]],
  ["transfer", [0, 1]],
  ["reverseTransfer", [0]],
  ["buy", [1, 4, 0, 1]],
  ["answerCard", [1, 2]],
  ["buy", [1, 4, 0, 1]],
  ["wait"],
  ["answerCard", [2, 0]],
]

async function checkStock({ variants, deals }) {
  for (const variant of variants) {
    const expected = { shelf: STOCK, reserved: 0 }
    for (const { order, hasLeft, back } of deals) {
      const at = order.items.findIndex(({ variantId }) => variantId === variant.id)
      if (at < 0) continue
      if (hasLeft) expected.shelf += back[at] - order.items[at].quantity
      else if (order.status !== "cancelled") expected.reserved += order.items[at].quantity
    }
    expect(
      await shop.db.one("SELECT shelf_stock AS shelf, reserved FROM variants WHERE id = $1", [variant.id]),
    ).toEqual(expected)
    expect(expected.reserved).toBeLessThanOrEqual(expected.shelf)
  }
}

async function checkCodes({ codes, deals }) {
  for (const code of codes) {
    const uses = deals.filter(({ order }) => order.discountCode === code && order.status !== "cancelled").length
    expect(await shop.db.one("SELECT uses FROM discount_codes WHERE code = $1", [code])).toEqual({ uses })
    expect(uses).toBeLessThanOrEqual(CODE_USES)
  }
}

/** What the customer is out of pocket, by the books of bank and card. */
const netPaid = ({ order, paidAtBank, refundedAtBank }) =>
  paidAtBank + shop.card.charged(order.id) - refundedAtBank - sum(shop.card.refunded(order.id))

function checkOrder(deal) {
  const { id, status, total, payment, items, documents } = deal.order
  expect(sum(shop.card.refunded(id))).toBeLessThanOrEqual(shop.card.charged(id))
  expect(payment.received - payment.refunded).toBe(netPaid(deal))
  expect(netPaid(deal) + payment.open - payment.refundDue).toBe(total - payment.credited)
  expect(items.map(({ returnedQty }) => returnedQty)).toEqual(deal.back)
  expect(["shipped", "delivered"].includes(status)).toBe(Boolean(deal.hasLeft))

  const invoiced = sum(documents.map((document) => (document.kind === "invoice" ? 1 : -1) * document.total))
  expect(invoiced).toBe(deal.hasLeft ? total - payment.credited : 0)
  const kept = items.map(({ quantity, returnedQty }) => quantity - returnedQty)
  expect(Math.min(...kept)).toBeGreaterThanOrEqual(0)
  if (status === "cancelled" || sum(kept) === 0) expect(payment.credited).toBe(total)
}

test("whatever happens, stock and money add up, and an order that is wholly undone nets to 0", async () => {
  const seen = new Set()
  const property = fc.asyncProperty(story, async (steps) => {
    const world = await createWorld(shop)
    async function play(name, thrown = undefined) {
      await world.step(name, thrown)
      world.deals.forEach(checkOrder)
      await Promise.all([checkStock(world), checkCodes(world)])
    }
    for (const [name, thrown] of steps) await play(name, thrown)

    for (const at of world.deals.keys()) await play("withdraw", [at])
    for (const at of world.parcels.keys()) await play("receive", [at])
    for (const at of world.debits.keys()) await play("creditDebit", [at])
    await play("payRefunds")

    for (const deal of world.deals) {
      const { total, payment, returns, timeline } = deal.order
      expect([payment.refundDue, returns.filter(({ status }) => status === "received")]).toEqual([0, []])
      // Whoever takes a debit back after its refund has been paid twice, and owes that.
      if (payment.credited === total && payment.state !== "returned") expect(netPaid(deal)).toBe(0)
      for (const { kind } of timeline) seen.add(kind)
    }
  })
  await fc.assert(property, { numRuns: Number(process.env.MODEL_RUNS ?? 6), examples: [[MISHAPS]], endOnFailure: true })

  expect([...seen].sort()).toEqual([...orderEventKinds].sort())
  const series = await shop.db.all(
    "SELECT count(*), max(right(number, 6)::integer) AS last FROM finance_documents GROUP BY left(number, 7)",
  )
  expect(series.map(({ count }) => count)).toEqual(series.map(({ last }) => last))
})
