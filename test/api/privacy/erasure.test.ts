import { privacyRoutes } from "@zwirn/contract/privacy/routes"
import { allRoutes } from "@zwirn/contract/routes"
import { eraseDueAccounts } from "@zwirn/server/modules/privacy/erasure"
import { beforeAll, describe, expect, it, vi } from "vitest"
import { tellWarehouse } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { inputsAimedAt } from "../access/aimedInputs"
import { addBusyCustomer, kasimir, ottilie } from "./busyCustomer"
import { rowsOf, search, tracesIn } from "./database"

const shop = shopPerFile({ environment: { LOG_LEVEL: "silent" } })

const traces = Object.values(ottilie)
const isArchive = (table) => table.startsWith("finance_")
// Only staff act in the trail and in imports, and an open charge lives for 30 minutes.
const UNFILLED_TABLES = ["audit_trail", "import_parts", "imports", "open_charges"]

let customer, neighbour, before

beforeAll(async () => {
  customer = await addBusyCustomer(shop, ottilie)
  neighbour = await addBusyCustomer(shop, kasimir)
  before = { hers: await rowsOf(shop.db, customer.id), his: await rowsOf(shop.db, neighbour.id) }
})

describe("a customer who has used every feature", () => {
  it("has rows in every table that hangs on an account", () => {
    const empty = Object.keys(before.hers).filter((table) => before.hers[table].length === 0 && !isArchive(table))
    expect(empty.sort(), "Give the new table a step in busyCustomer.ts").toEqual(UNFILLED_TABLES)
  })

  it("is found by each of her details, in sealed values and in the job queue too", async () => {
    const found = await search(shop.context, traces)
    expect(new Set(found.map(({ trace }) => trace))).toEqual(new Set(traces))
    expect(found).toContainEqual({ table: "finance_mandates", column: "sealed_iban", trace: ottilie.iban })
    expect(found).toContainEqual({ table: expect.stringMatching(/^pgboss\./), column: "data", trace: ottilie.street })
  })

  it("is found in a table that nobody told this test about", async () => {
    await shop.db.run("CREATE TABLE added_later AS SELECT convert_to('Frau QUASTENBERG', 'UTF8') AS bytes")
    const found = await search(shop.context, traces)
    await shop.db.run("DROP TABLE added_later")
    expect(found).toContainEqual({ table: "added_later", column: "bytes", trace: ottilie.lastName })
  })

  it("exports her data as one file, with no secret and nothing of anyone else", async () => {
    const text = String(await shop.call(privacyRoutes.exportData, {}, customer))
    const data = JSON.parse(text)
    expect(Object.keys(data).filter((part) => data[part].length === 0)).toEqual([])
    expect(data).toMatchObject({
      account: { email: ottilie.email, birthDate: ottilie.birthDate },
      addresses: [{ street: ottilie.street }],
      favourites: [{}],
      cart: [{}],
      orders: [{}, { returns: [{}] }, { returns: [{}, {}] }],
      mandates: [{ holder: "Ottilie Quastenberg" }],
      customerCards: [{}, {}],
      receiptClaims: [{ photo: expect.stringMatching(/^data:image/) }],
      tickets: [{ messages: [{}, {}] }],
    })
    expect(tracesIn(text, [...Object.values(kasimir), "$argon2", '"sealed', customer.token])).toEqual([])
  })
})

describe("30 days after she asked for deletion", () => {
  beforeAll(async () => {
    // The confirmation stays in the queue.
    vi.spyOn(shop.mailbox, "send").mockRejectedValue(new Error("The mail server is away"))
    await shop.call(privacyRoutes.requestDeletion, {}, customer)
    shop.clock.advance({ days: 30 })
    await eraseDueAccounts(shop.context)
  })

  const outsideArchive = async () => (await search(shop.context, traces)).filter(({ table }) => !isArchive(table))

  it("only the finance archive has her name, e-mail, street, IBAN or date of birth", async () => {
    expect(await outsideArchive()).toEqual([])
  })

  it("nothing refers to her account", async () => {
    const found = await search(shop.context, [customer.id])
    expect(found.filter(({ table }) => table !== "users")).toEqual([])
  })

  it("her orders and invoices stay, the unshipped order is cancelled, and her cards are closed", async () => {
    const { orders, finance_documents, loyalty_cards: cards } = before.hers
    const now = (columns, table, key, rows) =>
      shop.db.all(`SELECT ${columns} FROM ${table} WHERE ${key} = ANY ($1) ORDER BY array_position($1, ${key})`, [
        rows.map((row) => row[key]),
      ])

    const expected = orders.map((order) => (order.status === "paid" ? { ...order, status: "cancelled" } : order))
    expect(expected).toMatchObject(await now("total, status", "orders", "id", orders))
    expect(finance_documents).toHaveLength(3)
    expect(finance_documents).toMatchObject(await now("content", "finance_documents", "number", finance_documents))
    expect(await now("status", "loyalty_cards", "id", cards)).toEqual([{ status: "closed" }, { status: "closed" }])
  })

  it("an agent who looks her records up gets neither a detail nor a document out of the archive", async () => {
    const agent = await addCustomer(shop, { role: "agent" })
    for (const route of allRoutes.filter(({ method, access }) => method === "GET" && access === "agent")) {
      for (const input of inputsAimedAt(route, before.hers, customer)) {
        const { status, body } = await shop.send(route, input, agent)
        expect(status, route.path).toBeLessThan(500)
        expect(Buffer.isBuffer(body) ? ["a file"] : tracesIn(JSON.stringify(body), traces), route.path).toEqual([])
      }
    }
  })

  it("another customer has lost nothing", async () => {
    expect(await rowsOf(shop.db, neighbour.id)).toEqual(before.his)
  })

  it("a return that arrives late is still refunded, and brings nothing of her back", async () => {
    expect((await tellWarehouse(shop, "return.received", customer.openReturn)).status).toBeLessThan(300)
    const statusOfReturn = () => shop.db.one("SELECT status FROM returns WHERE id = $1", [customer.openReturn.id])
    await expect.poll(statusOfReturn, { timeout: 30_000 }).toEqual({ status: "refunded" })
    expect(await outsideArchive()).toEqual([])
  })
})
