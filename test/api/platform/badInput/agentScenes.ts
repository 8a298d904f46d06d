import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { staffSupportRoutes } from "@zwirn/contract/support/staffRoutes"
import { warehouseRoutes } from "@zwirn/contract/warehouse/routes"
import { randomUUID } from "node:crypto"
import { receipt } from "../../../support/cards"
import { deliveredOrder, IBAN, placeOrder, requestReturn } from "../../../support/orders"
import { addCustomer } from "../../../support/people"
import { bankClerk, statementOf } from "../../banking/bank"
import { openTicket, twoPieces } from "./customerScenes"

const addHolder = (world) => addCustomer(world, { card: "active" })
const addOrder = async (world) => placeOrder(world, await addCustomer(world), twoPieces(world))

const heldCard = async (world) =>
  world.db.one(`SELECT id AS "cardId", version FROM loyalty_cards WHERE user_id = $1`, [(await addHolder(world)).id])

async function waitingTicket(world) {
  return { ticketId: (await openTicket(world, await addCustomer(world))).id, version: 1 }
}

async function waitingClaim(world) {
  return { claimId: (await world.call(receiptRoutes.submit, await receipt(world), await addHolder(world))).id }
}

async function returnCode(world) {
  const customer = await addCustomer(world)
  return (await requestReturn(world, customer, await deliveredOrder(world, customer, twoPieces(world)))).code
}

const warehouseEvents = Object.entries({
  "order.shipped": async (world) => ({
    orderNumber: (await addOrder(world)).number,
    carrier: "DHL",
    trackingNumber: "00340434161094042557",
    trackingUrl: "https://paket.example/1",
  }),
  "order.delivered": async (world) => ({ orderNumber: (await addOrder(world)).number }),
  "return.received": async (world) => ({
    returnCode: await returnCode(world),
    items: [{ ean: world.variant.ean, quantity: 1 }],
    restock: true,
    note: "Ein Knopf fehlt",
  }),
  "return.rejected": async (world) => ({ returnCode: await returnCode(world), note: "Getragen" }),
}).map(([type, data]) => async (world) => ({ type, data: await data(world) }))

async function statement(world) {
  return {
    file: [randomUUID().slice(4), (await addOrder(world)).number, "Mara Vogel", IBAN, "EUR", "12.34", "2027-03-01"],
    writeFile: ([reference, text, name, iban, currency, euros, day]) =>
      statementOf([{ amount: 1234, reference, text, name, iban, currency }])
        .replaceAll(">12.34<", () => `>${euros}<`)
        .replaceAll(">2027-03-01<", () => `>${day}<`),
    dryRun: false,
  }
}

async function unmatchedEntry(world) {
  const { unmatched } = await (await bankClerk(world)).book({ amount: 100, text: "Danke" })
  return { entryId: unmatched[0].id }
}

async function bankFile(world) {
  const [clerk, order] = [await bankClerk(world), await addOrder(world)]
  await clerk.book({ amount: order.total + 100, text: order.number })
  return { fileId: (await clerk.exportFile("refunds")).id }
}

export const agentScenes = [
  [cardRoutes.change, heldCard],
  [cardRoutes.unlink, heldCard],
  [cardRoutes.replace, heldCard],
  [receiptRoutes.decide, waitingClaim],
  [staffSupportRoutes.answer, waitingTicket],
  [staffSupportRoutes.setStatus, async (world) => ({ ...(await waitingTicket(world)), status: "closed" })],
  [staffOrderRoutes.cancel, async (world) => ({ orderId: (await addOrder(world)).id })],
  ...warehouseEvents.map((scene) => [warehouseRoutes.event, scene]),
  ...warehouseEvents.map((scene) => [warehouseRoutes.eventByHand, scene]),

  [bankingRoutes.importStatement, statement],
  [bankingRoutes.entry, unmatchedEntry],
  [bankingRoutes.assign, async (world) => ({ ...(await unmatchedEntry(world)), orderId: (await addOrder(world)).id })],
  [bankingRoutes.file, bankFile],
  [bankingRoutes.fileSummary, bankFile],
]
