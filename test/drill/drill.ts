import { systemClock } from "@zwirn/server/platform/clock"
import { openDatabase } from "@zwirn/server/platform/database/database"
import { createSecrets } from "@zwirn/server/platform/secrets"
import { deepStrictEqual } from "node:assert"
import { setTimeout as pause } from "node:timers/promises"
import pMap from "p-map"
import { seededRandom } from "../../dev/demo/garments/random"
import { devEnvironment } from "../../dev/server/devSettings"
import { createScratchDatabase } from "../../dev/server/scratchDatabase"
import { addVariant } from "../support/goods"
import { addCustomer } from "../support/people"
import { startSmtpListener } from "../support/smtpListener"
import { checkBooks } from "./books"
import { createFleet } from "./fleet"
import { startLine } from "./line"
import { makePurchase, planPurchase } from "./purchases"

const BUYERS_AT_ONCE = 8
const GOODS = 12
const LONGEST_STANDSTILL_MILLISECONDS = 120_000

async function interrupt(line, milliseconds) {
  line.goAway()
  await pause(milliseconds)
  line.comeBack()
}

const faultsOf = ({ fleet, db, toDatabase, toMailServer }) => [
  () => fleet.killOldest("api"),
  () => fleet.killOldest("worker"),
  () =>
    db.run(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    ),
  () => interrupt(toDatabase, 700),
  () => interrupt(toMailServer, 2_000),
]

async function addGoods(shop, random, orders) {
  const add = (stock) =>
    Promise.all(Array.from({ length: GOODS }, () => addVariant(shop, { stock, price: random.integer(999, 19_999) })))
  return { plentiful: await add(2 * orders), scarce: await add(Math.ceil(orders / GOODS / 4)) }
}

async function waitForJobs(db) {
  let [fewest, deadline] = [Infinity, Infinity]
  while (fewest > 0) {
    if (Date.now() > deadline) throw new Error(`${fewest} jobs were left undone`)
    await pause(250)
    const { count } = await db.one("SELECT count(*) FROM pgboss.job WHERE state <= 'active' AND name LIKE '%-mail'")
    if (count < fewest) [fewest, deadline] = [count, Date.now() + LONGEST_STANDSTILL_MILLISECONDS]
  }
}

async function trade(stage, { rounds, ordersPerRound, seed, onRound }) {
  const { fleet, db, smtp } = stage
  const random = seededRandom(seed)
  const shop = { context: { db, clock: systemClock, secrets: createSecrets(devEnvironment.APP_SECRET) } }
  const goods = await addGoods(shop, random, rounds * ordersPerRound)
  const agent = await addCustomer(shop, { role: "agent" })
  const customers = await pMap(Array(ordersPerRound), () => addCustomer(shop), { concurrency: 1 })

  const [purchases, faults] = [[], []]
  for (let round = 1; round <= rounds; round++) {
    await fleet.fillUp()
    const plans = customers.map(() => planPurchase(random, goods))
    const due = faultsOf(stage).map((strike) => ({ strike, at: random.integer(BUYERS_AT_ONCE, ordersPerRound - 1) }))
    const buy = (customer, index) => {
      for (const { strike, at } of due) if (at === index) faults.push(strike())
      return makePurchase(fleet, { customer, agent }, plans[index])
    }
    purchases.push(...(await pMap(customers, buy, { concurrency: BUYERS_AT_ONCE })))
    await Promise.all(faults)
    onRound?.(purchases.length)
  }

  await waitForJobs(db)
  deepStrictEqual(await fleet.stop(), [])
  const books = await checkBooks(shop.context, { purchases, variants: Object.values(goods).flat(), mails: smtp.mails })
  return { ...books, faults: faults.length, repeatedCalls: fleet.repeatedCalls }
}

/** Trades through four processes on a scratch database, with each fault once a round. Throws if anything was lost. */
export async function runDrill(options) {
  const database = await createScratchDatabase()
  // One connection, which is the only one that is never cut.
  const db = openDatabase(database.url, { size: 1 })
  const smtp = await startSmtpListener()
  const [toDatabase, toMailServer] = [await startLine(database.url), await startLine(smtp.url)]
  const fleet = createFleet({
    DATABASE_URL: toDatabase.url,
    DATABASE_POOL_SIZE: "3",
    SMTP_URL: toMailServer.url,
    INVOICE_LIMIT: "1000000",
  })
  try {
    return await trade({ fleet, db, smtp, toDatabase, toMailServer }, options)
  } finally {
    await fleet.stop()
    await Promise.all([toDatabase.stop(), toMailServer.stop(), smtp.stop(), db.close()])
    await database.drop()
  }
}
