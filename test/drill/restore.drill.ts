import { listingRoutes } from "@zwirn/contract/listing/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { createServer } from "@zwirn/server/createServer"
import { systemClock } from "@zwirn/server/platform/clock"
import { openDatabase, withDatabase } from "@zwirn/server/platform/database/database"
import { createDatabaseIfMissing, migrate } from "@zwirn/server/platform/database/setup"
import { createSmtpMailer } from "@zwirn/server/platform/mail/mailer"
import { bankMethods } from "@zwirn/server/modules/payments/bankMethods"
import { expect, it, onTestFinished } from "vitest"
import { fillDemoShop } from "../../dev/demo/fillDemoShop"
import { devSettings } from "../../dev/server/devSettings"
import { startProductionProcess } from "../../dev/server/productionProcess"
import { allRows } from "../api/privacy/database"
import { clientFor } from "../support/client"
import { deliveredOrder } from "../support/orders"
import { addCustomer } from "../support/people"
import { startSmtpListener } from "../support/smtpListener"
import { startScratchCluster } from "./scratchCluster"

const clock = systemClock

async function newCluster() {
  const cluster = await startScratchCluster()
  onTestFinished(cluster.remove)
  await createDatabaseIfMissing(cluster.url)
  return cluster
}

const search = (shop) => shop.call(listingRoutes.products, { q: "kelid" })
const invoiceOf = (shop, customer, { id, documents }) =>
  shop.call(orderRoutes.document, { orderId: id, number: documents[0].number }, customer)
const serialOf = (number) => Number(number.split("-").at(-1))

/** No worker runs, so the order's mails are still waiting in the backup. */
async function trade(databaseUrl, smtpUrl) {
  await migrate(databaseUrl)
  const settings = devSettings({ DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl })
  const server = await createServer({
    settings,
    clock,
    mailer: createSmtpMailer(settings),
    paymentMethods: bankMethods,
  })
  try {
    await fillDemoShop(server.context, "small")
    const shop = { ...clientFor(await server.serve()), context: server.context, clock }
    const customer = await addCustomer(shop)
    const order = await deliveredOrder(shop, customer)
    return { customer, order, invoice: await invoiceOf(shop, customer, order), found: await search(shop) }
  } finally {
    await server.stop()
  }
}

it("a shop that is restored on another server goes on where the backup ended", async () => {
  const [original, copy, smtp] = [await newCluster(), await newCluster(), await startSmtpListener()]
  onTestFinished(smtp.stop)
  const { customer, order, invoice, found } = await trade(original.url, smtp.url)

  const dump = `${copy.folder}/zwirn.dump`
  await original.run("pg_dump", "--format=custom", `--file=${dump}`, original.url)
  await copy.run("pg_restore", "--no-owner", "--single-transaction", `--dbname=${copy.url}`, dump)
  await copy.run("vacuumdb", "--analyze", copy.url)
  expect(await withDatabase(copy.url, allRows)).toEqual(await withDatabase(original.url, allRows))

  const process = await startProductionProcess({ DATABASE_URL: copy.url, SMTP_URL: smtp.url })
  const db = openDatabase(copy.url)
  onTestFinished(() => Promise.all([process.stop("SIGKILL"), db.close()]))
  const shop = { ...clientFor(process.url), context: { db, clock }, clock }

  expect(await search(shop)).toEqual(found)
  const { image } = found.items.find((tile) => tile.image)
  expect((await fetch(process.url + image)).headers.get("Content-Type")).toBe("image/webp")
  expect(await invoiceOf(shop, customer, order)).toEqual(invoice)
  await expect.poll(() => smtp.mailsTo(customer.email).length, { timeout: 60_000 }).toBe(2)

  const next = await deliveredOrder(shop, customer)
  expect(serialOf(next.number)).toBe(serialOf(order.number) + 1)
  expect(serialOf(next.documents[0].number)).toBe(serialOf(order.documents[0].number) + 1)
  expect(String(await invoiceOf(shop, customer, next))).toMatch(/^%PDF/)
})
