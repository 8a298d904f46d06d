import { storeRoutes } from "@zwirn/contract/stores/routes"
import { randomUUID } from "node:crypto"
import { beforeEach, expect, test } from "vitest"
import { importingShop } from "../imports/importing"

const shop = importingShop()

const MONDAY = "2027-03-01T06:00:00.123Z"
const TUESDAY = "2027-03-02T06:00:00.000Z"
let stores, variants, productId

beforeEach(async () => {
  await shop.catalogue(
    "sku,title,color,size,price\nS,Kleid,Rot,S,9\nM,Kleid,Rot,M,9\nL,Kleid,Rot,L,9\nXL,Kleid,Rot,XL,9\nB,Kleid,Blau,XS,9",
  )
  await shop.stores(
    "code,name,city,lat,lng\nZ,Markt,Zwickau,50,12\nU,See,Überlingen,47,9\nB,Mitte,Berlin,52,13\nK,Dom,Köln,50,6",
  )
  await shop.stock("store,sku,quantity\nB,M,3\nB,L,1\nB,S,9\nB,XL,0\nB,B,4\nK,M,2", { now: new Date(MONDAY) })
  await shop.stock("store,sku,quantity\nK,M,2\nU,S,1\nB,S,9", { now: new Date(TUESDAY) })
  shop.clock.set("2027-03-02T06:01Z")

  stores = (await shop.call(storeRoutes.list)).stores
  variants = Object.fromEntries(await shop.variants("v.sku, v.id"))
  productId = (await shop.variants("p.id"))[0]
})

test("stores are listed as the German alphabet has them", () => {
  expect(stores.map(({ city }) => city)).toEqual(["Berlin", "Köln", "Überlingen", "Zwickau"])
})

test("every store has a status for a variant, with its age and the other sizes of that colour", async () => {
  const answer = await shop.call(storeRoutes.ofVariant, { variantId: variants.M })
  expect(stores.map(({ id }) => answer.stores.find(({ storeId }) => storeId === id))).toMatchObject([
    { status: "in_stock", updatedAt: MONDAY, outdated: true, otherSizes: ["S", "L"] },
    { status: "few", updatedAt: TUESDAY, outdated: false, otherSizes: [] },
    { status: "none", updatedAt: TUESDAY, outdated: false, otherSizes: ["S"] },
    { status: "none", updatedAt: null, outdated: true, otherSizes: [] },
  ])
})

test("one store tells its stock of a variant, or of a whole product", async () => {
  const storeId = stores[0].id
  expect(await shop.call(storeRoutes.stock, { storeId, variantId: variants.L })).toEqual({
    variants: [{ variantId: variants.L, status: "few", updatedAt: MONDAY, outdated: true }],
  })
  const { ean } = await shop.db.one("SELECT ean FROM variants WHERE id = $1", [variants.L])
  expect(await shop.call(storeRoutes.stock, { storeId, ean })).toMatchObject({ variants: [{ variantId: variants.L }] })
  const all = (await shop.call(storeRoutes.stock, { storeId, productId })).variants
  const statusOf = (sku) => all.find(({ variantId }) => variantId === variants[sku]).status
  expect(["S", "M", "L", "XL", "B"].map(statusOf)).toEqual(["in_stock", "in_stock", "few", "none", "in_stock"])
})

test("what is unknown is not found, and a question needs a variant or a product", async () => {
  const storeId = stores[0].id
  const answers = await Promise.all([
    shop.send(storeRoutes.ofVariant, { variantId: randomUUID() }),
    shop.send(storeRoutes.stock, { storeId: randomUUID(), productId }),
    shop.send(storeRoutes.stock, { storeId }),
    shop.send(storeRoutes.stock, { storeId, productId, variantId: variants.M }),
  ])
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 422, 422])
})
