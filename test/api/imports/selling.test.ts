import { listingRoutes } from "@zwirn/contract/listing/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { refreshStaleListings } from "@zwirn/server/modules/catalogue/import/staleListings"
import { expect, test } from "vitest"
import { orderFor } from "../../support/carts"
import { WAITING } from "../../support/locks"
import { fillCart, placeOrder } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { importingShop } from "./importing"

const shop = importingShop({ environment: { LOG_LEVEL: "silent", DATABASE_POOL_SIZE: "4" } })

/** Sends orders for the dress while an import has it locked, which it does for as long as `work` runs. */
async function orderDuringImport(count, work) {
  await shop.catalogue("sku,title,gender,price,quantity\nK,Kleid,female,100,20\nR,Rock,female,50,20")
  const [dress, skirt] = (await shop.variants("v.id")).map((id) => ({ id }))
  const buyers = await Promise.all(Array.from({ length: count }, () => addCustomer(shop)))
  const inputs = await Promise.all(buyers.map(async (one) => orderFor(await fillCart(shop, one, { items: [dress] }))))
  const order = () => Promise.all(buyers.map((buyer, index) => shop.send(orderRoutes.place, inputs[index], buyer)))

  let answers
  await shop.stock("sku,quantity\nK,30", { beforeCommit: () => work({ answers: (answers = order()), skirt }) })
  return { answers: await answers, orderAgain: order }
}

test("more waiting orders than there are connections hold up no other order, and all go through", async () => {
  const { answers } = await orderDuringImport(8, async ({ skirt }) => {
    await placeOrder(shop, await addCustomer(shop), { items: [skirt] })
    expect(await shop.db.run(`SELECT ${WAITING}`)).toBe(0)
  })
  expect(answers.map(({ status }) => status)).toEqual(Array(8).fill(201))
  expect(await shop.variants("v.online_stock")).toEqual([22, 19])
})

test("an order that would wait too long is told to try again, and has lost nothing", async () => {
  const { answers, orderAgain } = await orderDuringImport(1, ({ answers }) => answers)
  expect(answers).toMatchObject([{ status: 409, body: { code: "goods_being_updated" } }])
  expect(await orderAgain()).toMatchObject([{ status: 201 }])
  expect(await shop.variants("v.online_stock")).toEqual([29, 20])
})

test("tiles have a large import's prices at once, and its texts even if it is cut off after its commit", async () => {
  const range = (brand, price) =>
    `sku,title,brand,gender,price,quantity\n${Array.from({ length: 520 }, (_, n) => `S${n},Kleid ${n},${brand},female,${price},1`).join("\n")}`
  const listed = () => shop.db.all("SELECT guest_pays, count(*) FROM listings GROUP BY 1")
  const found = async (q) => (await shop.call(listingRoutes.facets, { q })).total
  await shop.catalogue(range("Auer", 10))
  await shop.catalogue(range("Brenner", 20))
  expect([await listed(), await found("Brenner")]).toEqual([[{ guest_pays: 2000, count: 520 }], 520])

  await shop.db.transaction(async (tx) => {
    await tx.run("LOCK search_documents IN SHARE MODE")
    const cutOff = expect(shop.catalogue(range("Castell", 30))).rejects.toThrow()
    await shop.untilWaiting(1)
    await shop.db.run(`SELECT pg_terminate_backend(pid) ${WAITING}`)
    await cutOff
  })
  expect(await listed()).toEqual([{ guest_pays: 3000, count: 520 }])
  await refreshStaleListings(shop.db)
  expect(await found("Castell")).toBe(520)
})
