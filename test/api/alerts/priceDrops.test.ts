import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { favouriteRoutes } from "@zwirn/contract/favourites/routes"
import { followCatalogueChanges } from "@zwirn/server/modules/alerts/catalogueChanges"
import { importCatalogue } from "@zwirn/server/modules/catalogue/import/importCatalogue"
import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { expect, it, onTestFinished } from "vitest"
import { addRegistryCard, BIRTH_DATE } from "../../support/cards"
import { addProduct, addVariant, changeVariant } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { addSubscriber, inboxOf, newsOf } from "./alerting"

const shop = shopPerFile()

const heart = (customer, { colourwayId, id }, route = favouriteRoutes.save) =>
  shop.call(route, { deviceId: customer.deviceId, colourwayId, variantId: id }, customer)

async function fanOf(variant, person = {}) {
  const customer = await addSubscriber(shop, { priceDrops: true }, { language: "en", ...person })
  await heart(customer, variant)
  return customer
}

/** The prices that the customer has been told, oldest first, once two workers have run. */
async function toldPrices(customer) {
  await Promise.all([followCatalogueChanges(shop.context), followCatalogueChanges(shop.context)])
  return (await inboxOf(shop, customer)).map(({ body }) => /€(\d+\.\d\d)/.exec(body)[1]).reverse()
}

it("saved at 100.00: 90.01 nothing, 90.00 one alert, 85.00 nothing, 81.00 one alert", async () => {
  const variant = await addVariant(shop, { price: 10000 })
  const customer = await fanOf(variant)
  const steps = [
    [9001, []],
    [9000, ["90.00"]],
    [8500, ["90.00"]],
    [8100, ["90.00", "81.00"]],
    [null, ["90.00", "81.00"]],
    [8100, ["90.00", "81.00"]],
  ]
  for (const [salePrice, told] of steps) {
    await changeVariant(shop, variant, { salePrice })
    expect(await toldPrices(customer), `at ${salePrice}`).toEqual(told)
  }
})

it("opens the saved size, and is no longer due once the price is up again", async () => {
  const variant = await addVariant(shop)
  const customer = await fanOf(variant)
  await changeVariant(shop, variant, { salePrice: 4000 })
  await followCatalogueChanges(shop.context)
  const target = { name: "Product", params: { productId: variant.productId, variantId: variant.id } }
  expect((await newsOf(shop, customer)).due).toMatchObject([{ target }])
  await changeVariant(shop, variant, { salePrice: null })
  expect((await newsOf(shop, customer)).due).toEqual([])
})

it("goes by the price that each person pays", async () => {
  const variant = await addVariant(shop, { price: 10000 })
  const people = [await fanOf(variant, { card: "active" }), await fanOf(variant, { card: "blocked" })]
  await changeVariant(shop, variant, { memberPrice: 8000 })
  expect([await toldPrices(people[0]), await toldPrices(people[1])]).toEqual([["80.00"], []])
})

it.each([
  ["linking a card", cardRoutes.link, () => addRegistryCard(shop)],
  ["a new card", cardRoutes.apply, () => ({ birthDate: BIRTH_DATE })],
])("follows from %s", async (_name, route, input) => {
  const customer = await fanOf(await addVariant(shop, { price: 10000, memberPrice: 9000 }))
  expect(await toldPrices(customer)).toEqual([])
  await shop.call(route, await input(), customer)
  await expect.poll(() => toldPrices(customer), { timeout: 20_000 }).toEqual(["90.00"])
})

it.each([
  ["unblocking", cardRoutes.change, { status: "active", tier: "standard" }],
  ["replacing", cardRoutes.replace, {}],
])("follows from %s a blocked card", async (_name, route, input) => {
  const customer = await fanOf(await addVariant(shop, { price: 10000, memberPrice: 9000 }), { card: "blocked" })
  const agent = await addCustomer(shop, { role: "agent" })
  const [{ id: cardId, version }] = (await shop.call(cardRoutes.search, { q: customer.email }, agent)).items
  expect(await toldPrices(customer)).toEqual([])
  await shop.call(route, { cardId, version, ...input }, agent)
  await expect.poll(() => toldPrices(customer), { timeout: 20_000 }).toEqual(["90.00"])
})

it("waits for consent", async () => {
  const variant = await addVariant(shop)
  const customer = await addCustomer(shop, { language: "en" })
  await heart(customer, variant)
  await changeVariant(shop, variant, { salePrice: 4000 })
  expect(await toldPrices(customer)).toEqual([])
  await shop.call(alertRoutes.changePrefs, { priceDrops: true }, customer)
  expect(await toldPrices(customer)).toEqual(["40.00"])
})

it("waits until the chosen size can be had, while a heart without a size takes any at that price", async () => {
  const { id: productId, variants } = await addProduct(shop, { variants: [{ size: "S" }, { size: "M" }] })
  const [small, medium] = variants
  const [sure, undecided] = [await fanOf(small), await fanOf({ colourwayId: small.colourwayId })]
  await changeVariant(shop, small, { salePrice: 4000, stock: 0 })
  expect([await toldPrices(sure), await toldPrices(undecided)]).toEqual([[], []])
  await changeVariant(shop, medium, { salePrice: 4000 })
  expect([await toldPrices(sure), await toldPrices(undecided)]).toEqual([[], ["40.00"]])
  expect((await inboxOf(shop, undecided))[0].target.params).toEqual({ productId, colour: "Rot" })
  await changeVariant(shop, small, { stock: 1 })
  expect([await toldPrices(sure), await toldPrices(undecided)]).toEqual([["40.00"], ["40.00"]])
})

it("starts anew for a favourite that is saved again", async () => {
  const variant = await addVariant(shop)
  const customer = await fanOf(variant)
  await changeVariant(shop, variant, { salePrice: 2500 })
  await followCatalogueChanges(shop.context)
  await changeVariant(shop, variant, { salePrice: null })
  await heart(customer, variant, favouriteRoutes.remove)
  await heart(customer, variant)
  await changeVariant(shop, variant, { salePrice: 4500 })
  expect(await toldPrices(customer)).toEqual(["25.00", "45.00"])
})

it("follows from an import, which has no job queue, but not from its dry run", async () => {
  const folder = await mkdtemp(join(tmpdir(), "zwirn-alerts-"))
  onTestFinished(() => rm(folder, { recursive: true }))
  async function feed(price, options = {}) {
    const path = join(folder, "feed.csv")
    await writeFile(path, `id,gtin,title,brand,gender,quantity,price\nK1,4006381333931,Kleid,Alma,female,3,${price}\n`)
    await importCatalogue(shop.db, { path, now: shop.clock.now(), ...options })
  }

  await feed("100.00 EUR")
  const customer = await fanOf(await shop.db.one(`SELECT colourway_id AS "colourwayId" FROM variants WHERE sku = 'K1'`))
  await feed("70.00 EUR", { dryRun: true })
  expect(await toldPrices(customer)).toEqual([])
  await feed("80.00 EUR")
  expect(await toldPrices(customer)).toEqual(["80.00"])
})
