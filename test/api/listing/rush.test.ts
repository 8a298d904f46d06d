import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { withDatabase } from "@zwirn/server/platform/database/database"
import { beforeAll, expect, it, onTestFinished, vi } from "vitest"
import { addProduct } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile({ environment: { CALLS_AT_ONCE: "40" } })
let variants

beforeAll(async () => {
  const colours = Array.from({ length: 1000 }, (_, shade) => ({ colour: `Rot ${shade}`, memberPrice: 3000 }))
  variants = (await addProduct(shop, { variants: colours })).variants
})

/** Keeps every count waiting in the database while `work` runs. */
const whileCountsHang = (work) =>
  withDatabase(shop.databaseUrl, (db) =>
    db.transaction(async (tx) => {
      await tx.run("LOCK TABLE listings")
      await work()
    }),
  )

it("shares a long list's counts, but not between guests and card holders", async () => {
  const holder = await addCustomer(shop, { card: "active" })
  const stoppedTime = vi.spyOn(performance, "now").mockReturnValue(performance.now())
  onTestFinished(() => stoppedTime.mockRestore())
  const ask = async (as) => (await shop.call(listingRoutes.facets, { department: "women" }, as)).price.max
  expect([await ask({}), await ask(holder)]).toEqual([5000, 3000])
  await whileCountsHang(async () => expect([await ask({}), await ask(holder)]).toEqual([5000, 3000]))
})

it("refuses counts past their share, and goes on answering other calls", async () => {
  const ask = (maxPrice) => fetch(`${shop.url}/facets?maxPrice=${maxPrice}`).then(({ status }) => status)
  let statuses
  await whileCountsHang(async () => {
    let refused = 0
    statuses = Array.from({ length: 40 }, (_, cents) => ask(cents).finally(() => refused++))
    await expect.poll(() => refused).toBe(10)
    expect(await shop.call(catalogueRoutes.variantByEan, { ean: variants[0].ean })).toMatchObject({ price: 5000 })
  })
  expect((await Promise.all(statuses)).sort()).toEqual([...Array(30).fill(200), ...Array(10).fill(503)])
})
