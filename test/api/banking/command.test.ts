import { execFile } from "node:child_process"
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { fileURLToPath } from "node:url"
import { promisify } from "node:util"
import { expect, onTestFinished, test } from "vitest"
import { devEnvironment } from "../../../dev/server/devSettings"
import { byDebit, deliveredOrder, readOrder } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { readPain, statementOf } from "./bank"

const OPS = fileURLToPath(new URL("../../../server/ops/main.ts", import.meta.url))
const shop = shopPerFile()

test("an operator exports debits, gets a lost file again, and books the statement", async () => {
  const folder = await mkdtemp(join(tmpdir(), "zwirn-bank-"))
  onTestFinished(() => rm(folder, { recursive: true }))
  // A port that is taken, as that for metrics is while the server runs.
  const env = {
    ...devEnvironment,
    DATABASE_URL: shop.databaseUrl,
    METRICS_PORT: new URL(shop.url).port,
    INIT_CWD: folder,
  }
  const bank = (...words) => promisify(execFile)(process.execPath, ["--import", "tsx", OPS, "bank", ...words], { env })
  const mara = await addCustomer(shop)
  const order = await deliveredOrder(shop, mara, { payment: byDebit() })

  await expect(bank("export", "debits", "no-such-folder")).rejects.toThrow("Get it with `bank fetch 1 FOLDER`")
  const { items } = readPain(await readFile((await bank("fetch", "1")).stdout.trim(), "utf8"))
  expect(items).toMatchObject([{ number: order.number, amount: 5495 }])

  await writeFile(join(folder, "auszug.xml"), statementOf([...items, { amount: 1250, text: "Kleid" }]))
  expect((await bank("import", "auszug.xml")).stdout).toMatch(
    /^Booked 1, known already 0, unmatched 1.\n.*12.50 EUR.*Kleid/,
  )
  expect((await readOrder(shop, mara, order)).payment.state).toBe("settled")
})
