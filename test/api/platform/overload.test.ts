import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { healthRoute } from "@zwirn/contract/health"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import pMap from "p-map"
import { expect, it } from "vitest"
import { change, orderFor, sync } from "../../support/carts"
import { addVariant } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile({ environment: { METRICS_PORT: "0" } })

const metrics = async () => (await fetch(`${shop.server.metricsUrl}/metrics`)).text()

it("calls beyond the limit are refused while the others still wait, and then all is as before", async () => {
  const placesOfOneRoute = shop.context.settings.CALLS_AT_ONCE * 0.75
  const { ean } = await addVariant(shop)
  const customer = await addCustomer(shop)
  let waiting
  await shop.db.transaction(async (tx) => {
    await tx.run("LOCK variants")
    waiting = Array.from({ length: placesOfOneRoute }, () => shop.send(catalogueRoutes.variantByEan, { ean }))
    await expect.poll(metrics, { timeout: 30_000 }).toContain(`zwirn_calls_under_way ${placesOfOneRoute}\n`)

    for (const caller of [{}, customer]) {
      const { status, headers, body } = await shop.send(catalogueRoutes.variantByEan, { ean }, caller)
      expect([status, headers.get("Retry-After"), body.code]).toEqual([503, "2", "overloaded"])
    }
  })
  expect(new Set((await Promise.all(waiting)).map(({ status }) => status))).toEqual(new Set([200]))
  expect((await shop.send(healthRoute)).status).toBe(200)
  expect(await metrics()).toContain("zwirn_calls_under_way 0\n")
})

it("metrics name routes and queues but no records, and are not on the public port", async () => {
  const { productId } = await addVariant(shop)
  await shop.call(catalogueRoutes.product, { productId })
  const text = await metrics()
  expect(text).toContain('zwirn_call_seconds_count{method="GET",route="/products/:productId",status="200"} 1\n')
  expect(text).toContain('zwirn_jobs{queue="send-mail",state="waiting"}')
  expect(text).not.toContain(productId)
  expect((await fetch(`${shop.url}/metrics`)).status).toBe(404)
})

it("200 buyers at once for 20 pieces are all answered", async () => {
  const variant = await addVariant(shop, { stock: 20 })
  const fillCart = async () => {
    const customer = await addCustomer(shop)
    return { customer, order: orderFor(await sync(shop, customer, change(variant, 1))) }
  }
  const buyers = await pMap(Array(200), fillCart, { concurrency: 4 })
  const answers = await Promise.all(buyers.map(({ customer, order }) => shop.send(orderRoutes.place, order, customer)))
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(20).fill(201), ...Array(180).fill(409)])
})
