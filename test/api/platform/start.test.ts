import { withDatabase } from "@zwirn/server/platform/database/database"
import { checkDatabase, createDatabaseIfMissing } from "@zwirn/server/platform/database/setup"
import { listen } from "@zwirn/server/platform/http/listen"
import { readSettings, settingNames } from "@zwirn/server/platform/settings"
import { parse } from "dotenv"
import { readFileSync } from "node:fs"
import { describe, expect, it, onTestFinished } from "vitest"
import { claimDemoDatabase, markDemoFilled } from "../../../dev/server/demoDatabase"
import { devSettings } from "../../../dev/server/devSettings"
import { startProductionProcess } from "../../../dev/server/productionProcess"
import { dropDatabase, scratchDatabaseUrl } from "../../../dev/server/scratchDatabase"

function newDatabaseUrl() {
  const url = scratchDatabaseUrl()
  onTestFinished(() => dropDatabase(url))
  return url
}

describe("settings", () => {
  const example = readFileSync(new URL("../../../.env.example", import.meta.url), "utf8")

  it("are all in .env.example, which lacks only the secret", () => {
    expect(example.match(/(?<=^(# )?)[A-Z_]+(?==)/gm).sort()).toEqual(settingNames.toSorted())
    expect(() => readSettings(parse(example))).toThrow(/^APP_SECRET is missing: set it to [^:]+$/)
  })

  it.each([
    ["PORT", "eighty"],
    ["SMTP_URL", "mail.example"],
    ["DATABASE_URL", "mysql://root:hunter2@db"],
    ["APP_SECRET", "too-short"],
    ["SHIPPING_FEE", "5 USD"],
    ["ALLOWED_ORIGINS", "*"],
  ])("name a wrong %s without repeating its value", (name, value) => {
    expect(() => devSettings({ [name]: value })).toThrow(new RegExp(`^${name} is wrong: set it to .+$`))
    expect(() => devSettings({ [name]: value })).not.toThrow(value)
  })

  it("take an amount as people write it", () => {
    expect([devSettings().SHIPPING_FEE, devSettings({ SHIPPING_FEE: "3,90 €" }).SHIPPING_FEE]).toEqual([495, 390])
  })
})

describe("a database", () => {
  it("that can't be reached is named in one line, without its password", async () => {
    const placeholder = await listen(() => undefined, "127.0.0.1", 0)
    await placeholder.close()
    const { host } = new URL(placeholder.url)
    const environment = { DATABASE_URL: `postgres://zwirn:hunter2@${host}/shop`, DATABASE_WAIT_SECONDS: "1" }
    const { message } = await startProductionProcess(environment).catch((error) => error)
    expect(message).toMatch(new RegExp(`^The database shop at ${host} can't be reached .* set DATABASE_URL .*\n$`))
    expect(message).not.toContain("hunter2")
  })

  it("that doesn't exist is named with the command that makes it", async () => {
    await expect(checkDatabase(scratchDatabaseUrl())).rejects.toThrow("npm run ops -- migrate")
  })
})

describe("test logins never meet real data:", () => {
  it("the dev entry fills a database once, and the production server refuses it", async () => {
    const url = newDatabaseUrl()
    expect(await claimDemoDatabase(url)).toBe(true)
    await withDatabase(url, markDemoFilled)
    expect(await claimDemoDatabase(url)).toBe(false)
    await expect(startProductionProcess({ DATABASE_URL: url })).rejects.toThrow("holds the demo shop")
  })

  it("the dev entry leaves a database with any other data untouched", async () => {
    const url = newDatabaseUrl()
    await createDatabaseIfMissing(url)
    await withDatabase(url, (db) => db.run("CREATE TABLE customers AS SELECT 'Mara' AS name"))
    await expect(claimDemoDatabase(url)).rejects.toThrow("This database holds data")
    const tables = await withDatabase(url, (db) =>
      db.all("SELECT tablename FROM pg_tables WHERE schemaname = 'public'"),
    )
    expect(tables).toEqual([{ tablename: "customers" }])
  })
})
