import { savedWithCard } from "@zwirn/contract/cards/card"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { recordSavings, reverseAllSavings, reverseSavings } from "@zwirn/server/modules/cards/savings"
import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { addRegistryCard } from "../../support/cards"
import { change, orderFor, sync } from "../../support/carts"
import { addVariant } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const savingsOf = async (person) => (await shop.call(cardRoutes.mine, {}, person)).savings

/** A card saves 8.00 on each coat, 1.00 on the reduced scarf, and nothing on the belt. */
async function fillCart(person) {
  const coat = await addVariant(shop, { price: 8000, memberPrice: 7200 })
  const scarf = await addVariant(shop, { price: 3000, salePrice: 2000, memberPrice: 1900 })
  const belt = await addVariant(shop, { price: 3000, salePrice: 1500, memberPrice: 2700 })
  return { coat, cart: await sync(shop, person, change(coat, 3), change(scarf, 1), change(belt, 1)) }
}

test("an order saves what the cart promised, and cancelling takes it back", async () => {
  const mara = await addCustomer(shop)
  const { cart } = await fillCart(mara)
  await shop.call(cardRoutes.link, await addRegistryCard(shop), mara)
  const order = await shop.call(orderRoutes.place, orderFor(await sync(shop, mara)), mara)

  expect(savedWithCard(cart.lines, cart.shipping)).toEqual({ prices: 2500, shipping: 495 })
  expect(await savingsOf(mara)).toEqual({ prices: 2500, shipping: 495 })
  expect((await shop.call(receiptRoutes.purchases, {}, mara)).items).toMatchObject([
    { id: order.id, channel: "online", label: order.number, amount: order.total },
  ])

  await shop.call(orderRoutes.cancel, { orderId: order.id }, mara)
  expect(await savingsOf(mara)).toEqual({ prices: 0, shipping: 0 })
  expect((await shop.call(receiptRoutes.purchases, {}, mara)).items).toEqual([])
})

test("each entry counts once, and no more is reversed than was saved", async () => {
  const mara = await addCustomer(shop, { card: "active" })
  const { coat, cart } = await fillCart(mara)
  const order = { orderId: randomUUID(), customerId: mara.id, cart, at: shop.clock.now() }
  const twiceAtOnce = (work) => Promise.all([shop.db.transaction(work), shop.db.transaction(work)])
  const coats = (quantity) => ({ ...order, returnId: randomUUID(), items: [{ variantId: coat.id, quantity }] })

  await twiceAtOnce((tx) => recordSavings(tx, order))
  const oneCoat = coats(1)
  await twiceAtOnce((tx) => reverseSavings(tx, oneCoat))
  expect(await savingsOf(mara)).toEqual({ prices: 1700, shipping: 495 })

  await twiceAtOnce((tx) => reverseSavings(tx, coats(2)))
  expect(await savingsOf(mara)).toEqual({ prices: 100, shipping: 495 })

  await twiceAtOnce((tx) => reverseAllSavings(tx, order.orderId, order.at))
  expect(await savingsOf(mara)).toEqual({ prices: 0, shipping: 0 })
})
