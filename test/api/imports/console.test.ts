import { auditRoutes } from "@zwirn/contract/audit/routes"
import { MAX_UPLOAD_BYTES, PART_BYTES } from "@zwirn/contract/imports/import"
import { catalogueExportRoute } from "@zwirn/contract/imports/routes"
import { lockVariants } from "@zwirn/server/modules/catalogue/stock"
import { carryOut } from "@zwirn/server/modules/imports/running"
import { sweepImports } from "@zwirn/server/modules/imports/sweeping"
import { parse } from "csv-parse/sync"
import { randomUUID } from "node:crypto"
import { dirname, join } from "node:path"
import sharp from "sharp"
import { beforeAll, expect, test } from "vitest"
import { search } from "../privacy/database"
import { WAITING } from "../../support/locks"
import { brief, ean, feedOf, importingShop } from "./importing"
import { staffAtConsole } from "./uploading"

const shop = importingShop({ environment: { LOG_LEVEL: "silent" } })
let staff, agent
beforeAll(async () => void ([staff, agent] = [await staffAtConsole(shop), await staffAtConsole(shop, "agent")]))

const DRESS = "sku,title,gender,price,quantity\nK,Kleid,female,100,5\n"
const storedFiles = async () => (await shop.db.all("SELECT DISTINCT file FROM import_parts")).map(({ file }) => file)
const actions = async ({ id }) =>
  (await shop.call(auditRoutes.merchandiser, { kind: "import", recordId: id }, staff.person)).items.map((e) => e.action)

test("a missing column is mapped by hand, the dry run changes nothing, and applying twice applies once", async () => {
  const unread = await staff.dryRun("catalogue", "Artikelname;Taler\nRock;49,95\nHut;viel\n")
  expect(unread).toMatchObject({
    status: "failed",
    fault: { code: "missing_column", needs: [["price"]] },
    columns: [{ field: "title" }, { header: "Taler", field: null, sample: "49,95" }],
  })

  const checked = await staff.check(unread, { map: { Taler: "price" }, department: "women" })
  expect(checked).toMatchObject({ status: "checked", accepted: 1, refusedCount: 1 })
  expect(await shop.variants("v.price")).toEqual([])
  expect((await staff.send("apply", checked, { version: unread.version })).body.code).toBe("import_moved_on")

  const [applied] = await Promise.all([staff.apply(checked), staff.apply(checked)])
  expect(await staff.apply(checked)).toEqual(applied)
  expect(await shop.variants("v.price, p.departments")).toEqual([[4995, ["women"]]])
  expect(await staff.list()).toMatchObject([{ status: "applied", actor: "Emre Kaya", fileName: "datei.csv" }])
  expect([await actions(applied), await storedFiles()]).toEqual([["applied", "created"], ["refused"]])
})

test("of two columns for one field, one can be passed over", async () => {
  const record = await staff.dryRun("catalogue", "Name;Preis EUR;Preis brutto\nRock;10;11\n")
  expect([record.fault.code, record.columns.length]).toEqual(["repeated_column", 3])
  expect((await staff.check(record, { map: { "Preis EUR": "" } })).accepted).toBe(1)
})

test("the refused rows come back as text, and go in once they are corrected", async () => {
  const file = `sku,ean,title,size,price\nA,,Rock,M,10\n00710,${ean(1)},=1+1,10/12,viel\u0000\n`
  const csv = String(await staff.call("refusedRows", await staff.dryRun("catalogue", file)))
  expect(parse(csv, { delimiter: ";", bom: true, from: 2 })).toEqual([
    ["3", "price", expect.stringContaining("viel"), "'00710", `'${ean(1)}`, "'=1+1", "'10/12", "viel\u0000"],
  ])

  await staff.apply(await staff.dryRun("catalogue", csv.replace("viel\u0000", "20")))
  expect(await shop.variants("v.sku, v.ean, p.name, v.size")).toEqual([["00710", ean(1), "=1+1", "10/12"]])
})

test("an export of several parts is uploaded again, and changes nothing", async () => {
  const rows = Array.from({ length: 400 }, (_, number) => `S${number},Kleid ${number},10,${"schön ".repeat(500)}`)
  await shop.catalogue(`sku,title,price,description\n${rows.join("\n")}`)
  const exported = await shop.call(catalogueExportRoute, {}, staff.person)
  expect(exported.length).toBeGreaterThan(PART_BYTES)
  expect((await staff.dryRun("catalogue", exported)).report).toMatchObject({ accepted: 400, differences: [] })
})

test("an upload is refused when it is too large, incomplete or not as announced", async () => {
  const record = { id: randomUUID() }
  const codeOf = async (step, more) => (await staff.send(step, record, more)).body.code
  const file = { kind: "stock", fileName: "bestand.csv" }
  expect(await codeOf("begin", { ...file, size: MAX_UPLOAD_BYTES + 1 })).toBe("too_large")
  await staff.call("begin", record, { ...file, size: PART_BYTES + 5 })
  expect(await codeOf("sendPart", { number: 0, part: Buffer.alloc(PART_BYTES + 1) })).toBe("too_large")
  expect(await codeOf("sendPart", { number: 0, part: Buffer.alloc(5) })).toBe("misfit_part")
  await staff.call("sendPart", record, { number: 1, part: Buffer.alloc(5) })
  expect(await codeOf("check", { choices: { map: {}, full: false } })).toBe("incomplete_upload")
})

test("an uploaded file gets no picture from the disk, not even one that lies beside it", async () => {
  const path = feedOf("title,brand,gender,price,quantity,image\nKleid,Alma,female,10,1,kleid.png")
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
  await picture.toFile(join(dirname(path), "kleid.png"))
  expect((await shop.catalogue("", { path, dryRun: true })).warnings).toEqual([])
  expect(brief((await shop.catalogue("", { path, isUpload: true })).warnings)).toEqual(["2 image picture_not_uploaded"])
  expect(await shop.variants("c.images")).toEqual([[]])

  const { report } = await staff.dryRun("catalogue", "title,price,image\nRock,10,rock.png\n")
  expect(report.warningCounts.picture_not_uploaded).toBe(1)
})

/** Starts applying a new price, which stops half-way for as long as `work` runs. */
async function whileApplying(work) {
  await shop.catalogue(DRESS)
  const record = await staff.dryRun("catalogue", "sku,price\nK,90\n")
  const outcome = await shop.db.transaction(async (tx) => {
    await lockVariants(tx, await shop.variants("v.id"))
    await staff.call("apply", record, { version: record.version })
    await shop.untilWaiting(1)
    return work(record)
  })
  return [await staff.ended(record), outcome]
}
const cutOffWorker = () => shop.db.run(`SELECT pg_terminate_backend(pid) ${WAITING}`)

test("an import that is cut off half-way changes nothing, and is taken up again", async () => {
  const [record, prices] = await whileApplying(() => cutOffWorker().then(() => shop.variants("v.price")))
  expect([prices, record.status, await shop.variants("v.price")]).toEqual([[10_000], "applied", [9000]])
})

test("one that is cut off again and again ends as failed, and can be checked anew", async () => {
  const [record] = await whileApplying(() => shop.db.run("UPDATE imports SET attempts = 3").then(cutOffWorker))
  expect([record.fault.code, await shop.variants("v.price")]).toEqual(["interrupted", [10_000]])
  expect((await staff.check(record)).status).toBe("checked")
})

test("of two workers with the same job, one applies it", async () => {
  const [record, [second]] = await whileApplying(async ({ id }) => {
    const running = carryOut(shop.context, { importId: id })
    await shop.untilWaiting(2)
    return [running]
  })
  await second
  expect((await staff.call("read", record)).report.changes.variants.changed).toBe(1)
  expect(await actions(record)).toEqual(["applied", "created"])
})

test("a file that nobody applies is swept after a day", async () => {
  const record = await staff.dryRun("catalogue", DRESS)
  shop.clock.advance({ hours: 23 })
  await sweepImports(shop.context)
  expect(await storedFiles()).toEqual(["upload"])
  shop.clock.advance({ hours: 2 })
  await sweepImports(shop.context)
  shop.clock.reset()
  expect([await storedFiles(), await staff.list()]).toEqual([[], []])
  expect((await staff.send("apply", record, { version: record.version })).status).toBe(409)
})

const REGISTRY = "Kartennummer;Geburtsdatum\n2900000000018;17.05.1990\n2900000000025;31.02.1971\n"
const tracesOfRegistry = () => search(shop.context, ["17.05.1990", "31.02.1971"])

test.each([
  ["applied", (record) => agent.apply(record)],
  ["discarded", (record) => agent.call("discard", record)],
  ["left for half an hour", () => (shop.clock.advance({ minutes: 31 }), sweepImports(shop.context))],
])("nothing of a card registry's file stays once it is %s", async (_how, end) => {
  const record = await agent.dryRun("cards", REGISTRY)
  expect([record.accepted, record.refusedCount]).toEqual([1, 1])
  expect(await tracesOfRegistry()).not.toEqual([])
  await end(record)
  expect(await tracesOfRegistry()).toEqual([])
})

test("each role has only its own kinds of import", async () => {
  const cards = await agent.dryRun("cards", REGISTRY)
  for (const step of ["read", "refusedRows", "apply", "discard"]) {
    expect((await staff.send(step, cards, { version: cards.version })).status).toBe(404)
  }
  expect(await staff.list()).toEqual([])
  const begin = (who, kind) => who.send("begin", { id: randomUUID() }, { kind, fileName: "a.csv", size: 1 })
  expect([(await begin(staff, "cards")).status, (await begin(agent, "stock")).status]).toEqual([422, 422])
})
