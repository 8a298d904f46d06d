import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { healthRoute } from "@zwirn/contract/health"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { systemClock } from "@zwirn/server/platform/clock"
import { openDatabase } from "@zwirn/server/platform/database/database"
import { createDatabaseIfMissing } from "@zwirn/server/platform/database/setup"
import { afterAll, beforeAll, expect, it, vi } from "vitest"
import { startProductionProcess } from "../../../dev/server/productionProcess"
import { dropDatabase, scratchDatabaseUrl } from "../../../dev/server/scratchDatabase"
import { startLine } from "../../drill/line"
import { change, orderFor, sync } from "../../support/carts"
import { clientFor } from "../../support/client"
import { addVariant } from "../../support/goods"
import { addCustomer, newEmail, PASSWORD } from "../../support/people"
import { codeIn } from "../../support/shop"
import { startSmtpListener } from "../../support/smtpListener"

// Two processes of the production entry, on one database and a real mail server.
const databaseUrl = scratchDatabaseUrl()
const db = openDatabase(databaseUrl, { size: 3 })
const shop = { context: { db, clock: systemClock } }
let smtp, lines, processes, clients

beforeAll(async () => {
  smtp = await startSmtpListener()
  await createDatabaseIfMissing(databaseUrl)
  lines = [await startLine(databaseUrl), await startLine(smtp.url)]
  const [toDatabase, toMailServer] = lines
  const environment = { DATABASE_URL: toDatabase.url, SMTP_URL: toMailServer.url, DATABASE_WAIT_SECONDS: "60" }

  // They start together, before PostgreSQL and the mail server answer, on a database that is not yet migrated.
  for (const line of lines) line.goAway()
  const starting = Promise.all([1, 2].map(() => startProductionProcess(environment)))
  await vi.waitUntil(() => toDatabase.turnedDown > 0, 100_000)
  toDatabase.comeBack()
  processes = await starting
  toMailServer.comeBack()
  clients = processes.map(({ url }) => clientFor(url))
}, 120_000)

afterAll(async () => {
  await Promise.all(processes.map((process) => process.stop("SIGKILL")))
  await Promise.all([...lines.map((line) => line.stop()), smtp.stop(), db.close()])
  await dropDatabase(databaseUrl)
})

const eventually = (read) => expect.poll(read, { timeout: 60_000 })

const register = (email) =>
  clients[0].call(accountRoutes.register, {
    email,
    password: PASSWORD,
    firstName: "Şahin",
    lastName: "Groß",
    language: "de",
  })

it("40 buyers at once for 5 pieces give 5 orders and 5 mails", async () => {
  const variant = await addVariant(shop, { stock: 5 })
  const buyers = []
  for (let count = 0; count < 40; count++) {
    const [client, customer] = [clients[count % 2], await addCustomer(shop)]
    buyers.push({ client, customer, cart: await sync(client, customer, change(variant, 1)) })
  }

  const answers = await Promise.all(
    buyers.map(({ client, customer, cart }) => client.send(orderRoutes.place, orderFor(cart), customer)),
  )
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(5).fill(201), ...Array(35).fill(409)])
  expect(await db.one("SELECT count(*) FROM orders")).toEqual({ count: 5 })
  expect((await clients[0].call(catalogueRoutes.variantByEan, { ean: variant.ean })).onlineStock).toBe(0)
  await eventually(() => buyers.flatMap(({ customer }) => smtp.mailsTo(customer.email)).length).toBe(5)
})

it("one order sent to both processes at once is one order", async () => {
  const customer = await addCustomer(shop)
  const input = orderFor(await sync(clients[0], customer, change(await addVariant(shop), 1)))
  const [first, second] = await Promise.all(clients.map((client) => client.call(orderRoutes.place, input, customer)))
  expect(second.id).toBe(first.id)
})

it("a code goes out by SMTP, works at the other process, and stays out of the logs", async () => {
  const email = newEmail()
  await register(email)
  await eventually(() => smtp.mailsTo(email).length).toBe(1)
  const [mail] = smtp.mailsTo(email)
  expect(mail).toMatchObject({
    subject: "Zwirn: Bestätigen Sie Ihre E-Mail-Adresse",
    from: { value: [{ address: "service@zwirn.example" }] },
  })

  const { token } = await clients[1].call(accountRoutes.verify, { email, code: codeIn(mail) })
  const logs = processes.flatMap(({ logLines }) => logLines).join()
  for (const secret of [email, PASSWORD, token]) expect(logs).not.toContain(secret)
})

it("a mail waits while the mail server is away", async () => {
  const email = newEmail()
  smtp.isAway = true
  await register(email)
  await eventually(() => smtp.turnedDown).toBeGreaterThan(0)
  smtp.isAway = false
  await eventually(() => smtp.mailsTo(email).length).toBe(1)
})

it("guesses at a password are counted across processes", async () => {
  const email = newEmail()
  const statuses = []
  for (let count = 0; count < 11; count++) {
    statuses.push((await clients[count % 2].send(accountRoutes.login, { email, password: "a guess" })).status)
  }
  expect(statuses).toEqual([...Array(10).fill(401), 429])
})

it("the processes outlive the loss of their database connections", async () => {
  await db.run(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid() AND usename = current_user",
  )
  for (const client of clients) await eventually(async () => (await client.send(healthRoute)).status).toBe(200)
})

it("on SIGTERM a running call is answered before the process ends", async () => {
  const customer = await addCustomer(shop)
  let answer, exit
  await db.transaction(async (tx) => {
    await tx.run("SELECT FROM users WHERE id = $1 FOR UPDATE", [customer.id])
    answer = clients[0].call(accountRoutes.updateMe, { firstName: "Ida" }, customer)
    await eventually(() =>
      db.run(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid' AND query LIKE '%users%'",
      ),
    ).toBe(1)
    exit = processes[0].stop()
    await eventually(() => clients[0].send(healthRoute).catch(() => "closed")).toBe("closed")
  })
  expect(await answer).toMatchObject({ firstName: "Ida" })
  expect(await exit).toBe(0)
})
