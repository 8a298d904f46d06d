import { lockVariants, reserveStock } from "@zwirn/server/modules/catalogue/stock"
import { execFile } from "node:child_process"
import { basename, dirname } from "node:path"
import { promisify } from "node:util"
import { expect, test } from "vitest"
import { dropDatabase, scratchDatabaseUrl } from "../../../dev/server/scratchDatabase"
import { feedOf, importingShop } from "./importing"

const shop = importingShop()

const ops = (DATABASE_URL, path, ...flags) =>
  promisify(execFile)(
    process.execPath,
    ["--import", "tsx", "server/ops/main.ts", "import", "catalogue", basename(path), ...flags],
    {
      cwd: new URL("../../..", import.meta.url),
      env: { DATABASE_URL, INIT_CWD: dirname(path) },
    },
  )

const RANGE = "sku,title,gender,price,quantity\nK,Kleid,female,100,5\nR,Rock,female,50,5"
const CHANGES = "sku,title,gender,price,quantity\nK,Kleid,female,90,5\nH,Hut,male,30,1"

/** An import of CHANGES stops half-way, with the hat written, for as long as `work` runs. */
async function whileDressIsLocked(work) {
  await shop.catalogue(RANGE)
  const [dress, skirt] = await shop.variants("v.id")
  return shop.db.transaction(async (tx) => {
    await lockVariants(tx, [dress])
    return work(skirt)
  })
}

test("the command needs only DATABASE_URL, and keeps progress out of its JSON", async ({ onTestFinished }) => {
  const url = scratchDatabaseUrl()
  onTestFinished(() => dropDatabase(url))
  const { stdout, stderr } = await ops(
    url,
    feedOf("Ware;Preis\nRock;10\nHut;10 USD"),
    "--json",
    "--map",
    "Ware=title",
    "--department",
    "Damen",
  )
  expect(JSON.parse(stdout)).toMatchObject({
    accepted: 1,
    refused: [{ row: 3, column: "Preis", cause: expect.stringContaining("currency") }],
  })
  expect(stdout).not.toContain("no_department")
  expect(stderr).toContain("Reading rows")
})

test("a file that is refused as a whole ends the command with one line", async () => {
  await expect(ops(shop.databaseUrl, feedOf("Ware;Taler\nRock;10"))).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^A column is missing.*--map.*"Ware", "Taler"\.\n$/),
  })
})

test("an import that is killed half-way changes nothing", async () => {
  const before = await whileDressIsLocked(async () => {
    const snapshot = await shop.snapshot()
    const running = ops(shop.databaseUrl, feedOf(CHANGES))
    await shop.untilWaiting(1)
    running.child.kill("SIGKILL")
    await expect(running).rejects.toMatchObject({ signal: "SIGKILL" })
    return snapshot
  })
  // The next import gets its turn only when the killed one has ended.
  expect((await shop.catalogue(CHANGES, { dryRun: true })).changes.variants).toMatchObject({ added: 1, changed: 1 })
  expect(await shop.snapshot()).toEqual(before)
})

test("two imports take turns, and the shop sells meanwhile", async () => {
  const imports = await whileDressIsLocked(async (skirt) => {
    const started = [shop.catalogue(CHANGES), shop.catalogue(CHANGES)]
    await shop.untilWaiting(2)
    await shop.db.transaction(async (tx) => {
      await lockVariants(tx, [skirt])
      await reserveStock(tx, [{ variantId: skirt, quantity: 5 }])
    })
    return started
  })
  expect((await Promise.all(imports)).map(({ changes }) => changes.variants.added).sort()).toEqual([0, 1])
  expect(await shop.variants("v.price, v.online_stock")).toEqual([
    [3000, 1],
    [9000, 5],
    [5000, 0],
  ])
})
