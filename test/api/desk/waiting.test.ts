import { auditRoutes } from "@zwirn/contract/audit/routes"
import { STATEMENT_TRAIL } from "@zwirn/contract/banking/banking"
import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { deskRoutes } from "@zwirn/contract/desk/routes"
import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { supportRoutes } from "@zwirn/contract/support/routes"
import { staffSupportRoutes } from "@zwirn/contract/support/staffRoutes"
import { beforeAll, expect, test } from "vitest"
import { receipt } from "../../support/cards"
import { byDebit, deliveredOrder, placeOrder, requestReturn, sendBack } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { bankClerk } from "../banking/bank"

const shop = shopPerFile()
let bank, mara

beforeAll(async () => {
  bank = await bankClerk(shop)
  mara = await addCustomer(shop, { card: "active" })
})

const asAgent = (route, input = {}) => shop.call(route, input, bank.agent)
const trailOf = async ({ kind, id }) => (await asAgent(auditRoutes.agent, { kind, recordId: String(id) })).items
const ask = (subject) => shop.call(supportRoutes.openTicket, { subject, text: "Eine Frage" }, mara)

test("each kind of work is counted until it is done, and bank work leaves its trails", async () => {
  const ticket = await ask("Größe")
  const claim = await shop.call(receiptRoutes.submit, await receipt(shop), mara)
  await deliveredOrder(shop, mara, { payment: byDebit() })
  const order = await deliveredOrder(shop, mara)
  const [entry] = (await bank.book({ amount: order.total, text: "Danke" })).unmatched
  expect(await asAgent(deskRoutes.waiting)).toEqual({ tickets: 1, claims: 1, payments: 1, bankFiles: 1 })

  await asAgent(staffSupportRoutes.answer, { ticketId: ticket.id, version: 1, text: "M passt." })
  await asAgent(receiptRoutes.decide, { claimId: claim.id, status: "approved" })
  await asAgent(bankingRoutes.assign, { entryId: entry.id, orderId: order.id })
  const file = await bank.exportFile("debits")

  expect(await asAgent(deskRoutes.waiting)).toEqual({ tickets: 0, claims: 0, payments: 0, bankFiles: 0 })
  expect(await asAgent(bankingRoutes.entry, { entryId: entry.id })).toEqual({
    ...entry,
    cause: null,
    order: { id: order.id, number: order.number },
  })
  expect(await trailOf({ kind: "bank_entry", id: entry.id })).toMatchObject([{ details: { number: order.number } }])
  expect(await trailOf({ kind: "bank_file", id: file.id })).toMatchObject([
    { action: "fetched" },
    { action: "created" },
  ])
  expect(await trailOf(STATEMENT_TRAIL)).toMatchObject([{ details: { booked: 0, unmatched: 1 } }])
})

test("orders can be narrowed to those that await their shipment or a return", async () => {
  const unshipped = await placeOrder(shop, mara)
  const beingReturned = await deliveredOrder(shop, mara, { items: [{ quantity: 2 }] })
  await requestReturn(shop, mara, beingReturned)
  await requestReturn(shop, mara, beingReturned)
  await sendBack(shop, mara, await deliveredOrder(shop, mara))

  expect((await asAgent(staffOrderRoutes.lookup, { awaiting: "shipment" })).items).toMatchObject([{ id: unshipped.id }])
  expect((await asAgent(staffOrderRoutes.lookup, { awaiting: "return" })).items).toMatchObject([
    { id: beingReturned.id },
  ])
  expect((await asAgent(staffOrderRoutes.lookup, { awaiting: "return", q: unshipped.number })).items).toEqual([])
})

test("tickets that no longer wait come newest first", async () => {
  for (const subject of ["Erste", "Zweite"]) {
    await asAgent(staffSupportRoutes.setStatus, { ticketId: (await ask(subject)).id, version: 1, status: "closed" })
  }
  const { items } = await asAgent(staffSupportRoutes.queue, { status: "closed" })
  expect(items).toMatchObject([{ subject: "Zweite" }, { subject: "Erste" }])
})
