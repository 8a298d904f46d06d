import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { addressRoutes } from "@zwirn/contract/addresses/routes"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { cartRoutes } from "@zwirn/contract/cart/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { privacyRoutes } from "@zwirn/contract/privacy/routes"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { returnRoutes } from "@zwirn/contract/returns/routes"
import { storeRoutes } from "@zwirn/contract/stores/routes"
import { supportRoutes } from "@zwirn/contract/support/routes"
import { addRegistryCard, BIRTH_DATE, receipt } from "../../../support/cards"
import { change, newGuest, orderFor } from "../../../support/carts"
import { addVariant } from "../../../support/goods"
import { addCode, byCard, byDebit, deliveredOrder, fillCart, placeOrder, returnOf } from "../../../support/orders"
import { addCustomer, newEmail, PASSWORD } from "../../../support/people"
import { codeIn } from "../../../support/shop"

/** A scene with a customer of its own, who makes the call. */
const asNewcomer =
  (stage = () => ({})) =>
  async (world) => {
    const customer = await addCustomer(world)
    return { as: customer, ...(await stage(world, customer)) }
  }

export const twoPieces = ({ variant }) => ({ items: [{ ...variant, quantity: 2 }] })

export const openTicket = (world, customer) =>
  world.call(supportRoutes.openTicket, { subject: "Frage", text: "Wo ist mein Paket?" }, customer)

async function mailedCode(world, route, email, as = {}) {
  await world.call(route, { ...world.sample(route), email, password: PASSWORD }, as)
  return { email, code: codeIn(await world.mailbox.take(email)) }
}

const checkout = (payment) =>
  asNewcomer(async (world, customer) => ({
    ...orderFor(await fillCart(world, customer, twoPieces(world)), { payment }),
    addressId: undefined,
  }))

const withOrder = (place) =>
  asNewcomer(async (world, customer) => ({ orderId: (await place(world, customer, twoPieces(world))).id }))

export const customerScenes = [
  [accountRoutes.register, () => ({ email: newEmail() })],
  [
    accountRoutes.verify,
    async (world) => ({ ...(await mailedCode(world, accountRoutes.register, newEmail())), password: PASSWORD }),
  ],
  [accountRoutes.login, ({ customer }) => ({ email: customer.email, password: PASSWORD })],
  [accountRoutes.logout, asNewcomer()],
  [
    accountRoutes.resetPassword,
    asNewcomer((world, { email }) => mailedCode(world, accountRoutes.forgotPassword, email)),
  ],
  [accountRoutes.changePassword, asNewcomer()],
  [accountRoutes.confirmEmail, asNewcomer((world, as) => mailedCode(world, accountRoutes.changeEmail, newEmail(), as))],
  [privacyRoutes.requestDeletion, asNewcomer()],
  [addressRoutes.save, asNewcomer()],
  [alertRoutes.watch, asNewcomer(async (world) => ({ variantId: (await addVariant(world, { stock: 0 })).id }))],
  [storeRoutes.stock, ({ variant }) => ({ variantId: undefined, productId: undefined, ean: variant.ean })],

  [cardRoutes.link, asNewcomer(async (world) => cardRoutes.link.input.parse(await addRegistryCard(world)))],
  [cardRoutes.apply, asNewcomer(() => ({ birthDate: BIRTH_DATE }))],
  [receiptRoutes.submit, (world) => receipt(world, { photo: world.known.content })],

  [cartRoutes.sync, ({ variant }) => ({ ...newGuest(), changes: [change(variant, 1, { asGuest: true })] })],
  [cartRoutes.setCode, async (world) => ({ code: await addCode(world) })],
  [orderRoutes.place, checkout(byDebit())],
  [orderRoutes.place, checkout(byCard())],
  [orderRoutes.cancel, withOrder(placeOrder)],
  [returnRoutes.withdraw, withOrder(deliveredOrder)],
  [returnRoutes.request, asNewcomer(async (world, as) => returnOf(await deliveredOrder(world, as, twoPieces(world))))],

  [supportRoutes.openTicket, ({ customer }) => ({ orderId: customer.openReturn.orderId })],
  [supportRoutes.reply, asNewcomer(async (world, as) => ({ ticketId: (await openTicket(world, as)).id }))],
]
