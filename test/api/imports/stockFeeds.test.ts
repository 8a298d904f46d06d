import { stockFeedRoutes } from "@zwirn/contract/imports/routes"
import { once } from "node:events"
import { request } from "node:http"
import { beforeEach, expect, test } from "vitest"
import { till } from "../../support/cards"
import { warehouse } from "../../support/orders"
import { brief, importingShop } from "./importing"
import { staffAtConsole } from "./uploading"

const shop = importingShop({ environment: { LOG_LEVEL: "silent", DATABASE_POOL_SIZE: "3" } })

beforeEach(async () => {
  await shop.catalogue("sku,title,gender,price,quantity\nK,Kleid,female,100,5")
  await shop.stores("store_code,name,city,lat,lng\nDD,Dresden,Dresden,51,13\nHH,Hamburg,Hamburg,53,10")
})

const send = async (partner, text, query = {}) => {
  // What curl calls any body.
  const as = { ...{ till, warehouse }[partner], headers: { "Content-Type": "application/x-www-form-urlencoded" } }
  return (await shop.send(stockFeedRoutes[partner], { file: Buffer.from(text), ...query }, as)).body
}
const inStores = () =>
  shop.db.all("SELECT code, quantity FROM store_stock JOIN stores ON number = store_number ORDER BY code")

test("the warehouse counts the shelf, and gets the report", async () => {
  expect(await send("warehouse", "sku,Zahl\nK,9\n", { dryRun: true, map: "Zahl=quantity" })).toMatchObject({
    differences: [{ before: "5", after: "9" }],
  })
  expect((await send("warehouse", "sku,quantity\nK,9\n", { dryrun: true })).code).toBe("invalid_input")
  expect(await shop.variants("v.shelf_stock")).toEqual([5])

  expect(brief((await send("warehouse", "sku,quantity\nK,9\nX,1\n")).refused)).toEqual(["3 sku unknown_variant"])
  expect(await shop.variants("v.shelf_stock")).toEqual([9])
})

test("a till never counts the warehouse, nor the warehouse a store, and merchandisers see what came", async () => {
  expect((await send("till", "sku,quantity\nK,1\n")).code).toBe("missing_column")
  expect((await send("warehouse", "store,sku,quantity\nDD,K,1\n")).code).toBe("names_stores")
  expect((await send("till", "sku,quantity\nK,1\n", { store: "1e+308" })).code).toBe("unknown_store")
  await send("till", "sku,quantity\nK,2\n", { store: "dd" })
  const { refused } = await send("till", "store,sku,quantity\nHH,K,3\nDD,K,4\n", { store: "HH" })

  expect([brief(refused), await shop.variants("v.shelf_stock")]).toEqual([["3 store another_store"], [5]])
  expect(await inStores()).toEqual([
    { code: "DD", quantity: 2 },
    { code: "HH", quantity: 3 },
  ])
  const staff = await staffAtConsole(shop)
  const feeds = await staff.list({ fromSystems: true })
  expect(feeds.map(({ status }) => status)).toEqual(["applied", "applied", "failed", "failed", "failed"])
  expect(String(await staff.call("refusedRows", feeds[0]))).toContain("DD;K;4")
})

test("more feeds at once than there are connections all go in", async () => {
  const reports = await Promise.all(Array.from({ length: 12 }, () => send("till", "store,sku,quantity\nDD,K,7\n")))
  expect(reports.map(({ accepted }) => accepted)).toEqual(Array(12).fill(1))
})

function announce(bytes) {
  const headers = { Authorization: `Bearer ${warehouse.token}`, "Content-Length": bytes }
  return request(`${shop.url}/warehouse/stock`, { method: "POST", headers }).on("error", () => undefined)
}

test("a feed past the limit is refused before it is sent, and one that breaks off changes nothing", async () => {
  const large = announce(stockFeedRoutes.warehouse.maxBodyBytes + 1)
  large.flushHeaders()
  expect((await once(large, "response"))[0].statusCode).toBe(413)
  large.destroy()

  const broken = announce(1000)
  await new Promise((sent) => broken.write("sku,quantity\nK,0\n", sent))
  broken.destroy()
  expect((await send("warehouse", "sku,quantity\nK,6\n")).differences).toMatchObject([{ before: "5" }])
})
