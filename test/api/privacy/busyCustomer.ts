import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { addressRoutes } from "@zwirn/contract/addresses/routes"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { favouriteRoutes } from "@zwirn/contract/favourites/routes"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { supportRoutes } from "@zwirn/contract/support/routes"
import { staffSupportRoutes } from "@zwirn/contract/support/staffRoutes"
import { randomUUID } from "node:crypto"
import { vi } from "vitest"
import { photoOfReceipt, receipt } from "../../support/cards"
import { addVariant, changeVariant } from "../../support/goods"
import {
  addCode,
  byCard,
  byDebit,
  deliveredOrder,
  fillCart,
  placeOrder,
  requestReturn,
  sendBack,
  tellWarehouse,
} from "../../support/orders"
import { addCustomer, PASSWORD } from "../../support/people"
import { codeIn } from "../../support/shop"

/** Details that occur nowhere but in her data. */
export const ottilie = {
  firstName: "Ottilie",
  lastName: "Quastenberg",
  formerEmail: "frueher@ihre-post.example",
  email: "heute@ihre-post.example",
  wantedEmail: "bald@ihre-post.example",
  street: "Fingerhutstieg 17",
  iban: "DE02120300000000202051",
  birthDate: "1961-11-23",
}

export const kasimir = {
  firstName: "Kasimir",
  lastName: "Zwickelhuber",
  formerEmail: "frueher@seine-post.example",
  email: "heute@seine-post.example",
  wantedEmail: "bald@seine-post.example",
  street: "Knopflochgasse 4",
  iban: "DE02500105170137075030",
  birthDate: "1974-05-09",
}

export const jobsDone = ({ db }) =>
  vi.waitUntil(
    async () => (await db.run("SELECT FROM pgboss.job WHERE state <= 'active' AND start_after <= now()")) === 0,
    60_000,
  )

async function keepProfile(shop, customer, { email, birthDate }) {
  await shop.call(accountRoutes.updateMe, { birthDate }, customer)
  await shop.call(accountRoutes.changeEmail, { email, currentPassword: PASSWORD }, customer)
  await shop.call(accountRoutes.confirmEmail, { email, code: codeIn(await shop.mailbox.take(email)) }, customer)
}

async function holdCard(shop, customer, agent, { email, birthDate }, note) {
  await shop.call(cardRoutes.apply, { birthDate }, customer)
  const [{ id: cardId, version }] = (await shop.call(cardRoutes.search, { q: email }, agent)).items
  await shop.call(cardRoutes.replace, { cardId, version }, agent)
  const claim = await shop.call(receiptRoutes.submit, await receipt(shop, { photo: await photoOfReceipt() }), customer)
  await shop.call(receiptRoutes.decide, { claimId: claim.id, status: "approved", note }, agent)
}

async function followPieces(shop, customer) {
  const favourite = await addVariant(shop)
  await shop.call(favouriteRoutes.save, { deviceId: customer.deviceId, colourwayId: favourite.colourwayId }, customer)
  await changeVariant(shop, favourite, { salePrice: 1000 })
  await shop.call(alertRoutes.changePrefs, { priceDrops: true, pushToken: randomUUID() }, customer)
  await shop.call(alertRoutes.watch, { variantId: (await addVariant(shop, { stock: 0 })).id }, customer)
}

/** Gives a return that is still on its way. */
async function goShopping(shop, customer, { firstName, lastName, street, iban }, note) {
  const address = { name: `${firstName} ${lastName}`, street, postcode: "24103", city: "Kiel" }
  await shop.call(addressRoutes.save, { ...address, addressId: randomUUID() }, customer)

  const code = await addCode(shop)
  await placeOrder(shop, customer, { address, code })
  const debited = await deliveredOrder(shop, customer, { address, payment: byDebit(address.name, iban) })
  await tellWarehouse(shop, "return.rejected", await requestReturn(shop, customer, debited), { note })
  const paid = await deliveredOrder(shop, customer, { address, payment: byCard(), items: [{ quantity: 3 }] })
  await sendBack(shop, customer, paid)
  await fillCart(shop, customer, { code })
  return { ...(await requestReturn(shop, customer, paid)), orderId: paid.id }
}

async function askForHelp(shop, customer, agent, orderId, text) {
  const { id: ticketId } = await shop.call(
    supportRoutes.openTicket,
    { subject: customer.lastName, orderId, text },
    customer,
  )
  await shop.call(staffSupportRoutes.answer, { ticketId, version: 1, text }, agent)
}

async function leaveCodesOpen(shop, customer, { email, wantedEmail, firstName, lastName }) {
  await shop.call(accountRoutes.changeEmail, { email: wantedEmail, currentPassword: PASSWORD }, customer)
  await shop.call(accountRoutes.forgotPassword, { email })
  await shop.call(accountRoutes.register, { email, password: PASSWORD, firstName, lastName })
}

/** A customer who has used every feature. A feature that stores something about a person adds its step here. */
export async function addBusyCustomer(shop, details) {
  const { firstName, lastName, formerEmail, email } = details
  const customer = await addCustomer(shop, { firstName, lastName, email: formerEmail })
  const agent = await addCustomer(shop, { role: "agent" })
  // Free text can hold anything.
  const freeText = Object.values(details).join(", ")

  await keepProfile(shop, customer, details)
  await holdCard(shop, customer, agent, details, freeText)
  await followPieces(shop, customer)
  const openReturn = await goShopping(shop, customer, details, freeText)
  await askForHelp(shop, customer, agent, openReturn.orderId, freeText)
  await leaveCodesOpen(shop, customer, details)
  await jobsDone(shop)
  return { ...customer, email, openReturn }
}
