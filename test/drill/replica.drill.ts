import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { healthRoute } from "@zwirn/contract/health"
import { homeRoutes } from "@zwirn/contract/home/routes"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { systemClock } from "@zwirn/server/platform/clock"
import { openDatabase, withDatabase } from "@zwirn/server/platform/database/database"
import { createDatabaseIfMissing } from "@zwirn/server/platform/database/setup"
import { afterAll, beforeAll, beforeEach, expect, it } from "vitest"
import { startProductionProcess } from "../../dev/server/productionProcess"
import { clientFor } from "../support/client"
import { addProduct, addVariant } from "../support/goods"
import { placeOrder, readOrder } from "../support/orders"
import { addCustomer } from "../support/people"
import { startSmtpListener } from "../support/smtpListener"
import { startScratchCluster } from "./scratchCluster"

let primary, replica, db, smtp, processes, shops

beforeAll(async () => {
  primary = await startScratchCluster()
  await createDatabaseIfMissing(primary.url)
  replica = await startScratchCluster(primary)
  db = openDatabase(primary.url)
  smtp = await startSmtpListener()

  // The processes start while the replica is away.
  await replica.crash()
  const environment = {
    DATABASE_URL: primary.url,
    DATABASE_REPLICA_URL: replica.url,
    SMTP_URL: smtp.url,
    METRICS_PORT: "0",
  }
  processes = await Promise.all([1, 2].map(() => startProductionProcess(environment)))
  shops = processes.map(({ url }) => ({ ...clientFor(url), context: { db, clock: systemClock } }))
  await addProduct(shops[0], { name: "Sommerkleid" })
  await replica.start()
})

afterAll(async () => {
  await Promise.all([...(processes ?? []).map(({ stop }) => stop("SIGKILL")), db?.close(), smtp?.stop()])
  await Promise.allSettled([primary?.remove(), replica?.remove()])
})

const eventually = (read) => expect.poll(read, { timeout: 60_000 })

async function untilReplicaInUse(flag) {
  for (const { metricsUrl } of processes) {
    await eventually(async () => (await fetch(`${metricsUrl}/metrics`)).text()).toContain(
      `\nzwirn_replica_in_use ${flag}`,
    )
  }
}

const onReplica = (statement) => withDatabase(replica.url, (standby) => standby.run(statement))
const search = async (shop, q) => (await shop.call(listingRoutes.products, { q })).items.map(({ name }) => name)

beforeEach(() => untilReplicaInUse(1))

it("lists, search and Home are answered while the primary can't read them", () =>
  db.transaction(async (tx) => {
    // An exclusive lock would reach the replica too. One that is only waited for holds up the primary's readers alone.
    await tx.run("LOCK listings IN ACCESS SHARE MODE")
    const barrier = db.run("DO 'BEGIN LOCK listings; END'").catch(() => "cancelled")
    const WAITING = "FROM pg_locks WHERE relation = 'listings'::regclass AND mode = 'AccessExclusiveLock'"
    await eventually(() => db.run(`SELECT ${WAITING}`)).toBe(1)

    for (const shop of shops) {
      expect(await search(shop, "kleid")).toEqual(["Sommerkleid"])
      expect((await shop.call(listingRoutes.facets, { department: "women" })).total).toBe(1)
      expect(JSON.stringify(await shop.call(homeRoutes.home, { department: "women" }))).toContain("Sommerkleid")
    }
    await db.run(`SELECT pg_cancel_backend(pid) ${WAITING}`)
    expect(await barrier).toBe("cancelled")
  }))

it("sessions, carts, stock and orders don't wait for a replica that is behind, and lists soon leave it", async () => {
  await onReplica("SELECT pg_wal_replay_pause()")
  const [customer, variant] = [await addCustomer(shops[0]), await addVariant(shops[0], { stock: 3 })]
  const order = await placeOrder(shops[0], customer, { items: [variant] })

  expect((await readOrder(shops[1], customer, order)).number).toBe(order.number)
  expect((await shops[1].call(catalogueRoutes.variantByEan, { ean: variant.ean })).onlineStock).toBe(2)
  await shops[0].call(accountRoutes.logout, {}, customer)
  expect((await shops[1].send(listingRoutes.products, {}, customer)).status).toBe(401)
  expect(await onReplica("SELECT FROM orders")).toBe(0)

  await untilReplicaInUse(0)
  expect(await search(shops[1], "wickelkleid")).toEqual(["Wickelkleid"])
  await onReplica("SELECT pg_wal_replay_resume()")
})

it("no call fails when the replica crashes", async () => {
  let isNoticed = false
  const browsing = shops.map(async (shop) => {
    while (!isNoticed) expect(await search(shop, "sommerkleid")).toEqual(["Sommerkleid"])
  })
  const crashing = replica.crash().then(() => untilReplicaInUse(0))
  await Promise.all([...browsing, crashing.finally(() => (isNoticed = true))])
  await replica.start()
})

it("the shop says 503 while the primary is down, and then takes orders again", async () => {
  await primary.crash()
  const { status, headers } = await shops[0].send(healthRoute)
  expect([status, headers.get("Retry-After")]).toEqual([503, "5"])

  await primary.start()
  for (const shop of shops) {
    await eventually(async () => (await shop.send(healthRoute)).status).toBe(200)
    const customer = await addCustomer(shop)
    await placeOrder(shop, customer)
    await eventually(() => smtp.mailsTo(customer.email).length).toBe(1)
  }
})
