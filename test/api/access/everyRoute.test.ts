// Walks the contract, with inputs made from its schemas, so that a new route is covered as soon as it is declared.
import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { privacyRoutes } from "@zwirn/contract/privacy/routes"
import { allRoutes } from "@zwirn/contract/routes"
import { beforeAll, describe, expect, it } from "vitest"
import { till } from "../../support/cards"
import { warehouse } from "../../support/orders"
import { addCustomer, PASSWORD } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { addBusyCustomer, ottilie } from "../privacy/busyCustomer"
import { rowsOf, tracesIn } from "../privacy/database"
import { inputsAimedAt } from "./aimedInputs"
import { sampleInput } from "./sampleInput"

const shop = shopPerFile()

const SESSIONS = ["customer", "agent", "merchandiser"]
const ADMITTED = { guest: ["nobody", ...SESSIONS], customer: SESSIONS }
// These come before a route's own code runs, whatever the input.
const TURNED_AWAY = ["sign_in_required", "session_ended", "forbidden", "deletion_pending", "unknown_partner"]
const OPEN_DURING_DELETION = [accountRoutes.me, accountRoutes.logout, privacyRoutes.withdrawDeletion]

let owner, herRows, callers

// Each gets a new account, since a route may end its session or use up its limits.
const newCaller = (kind) => (kind === "nobody" ? {} : addCustomer(shop, { role: kind }))

beforeAll(async () => {
  owner = await addBusyCustomer(shop, ottilie)
  herRows = await rowsOf(shop.db, owner.id)

  const leaver = await newCaller("customer")
  await shop.call(privacyRoutes.requestDeletion, {}, leaver)
  const leaving = await shop.call(accountRoutes.login, { email: leaver.email, password: PASSWORD })
  callers = { nobody: {}, endedSession: leaver, leaving, warehouse, till }
  for (const role of SESSIONS) callers[role] = await newCaller(role)
})

function admits(route, kind) {
  if (route.access === "public") return true
  if (kind === "leaving") return OPEN_DURING_DELETION.includes(route)
  return (ADMITTED[route.access] ?? [route.access]).includes(kind)
}

const inputsAimedAtHer = (route) => inputsAimedAt(route, herRows, owner)

function whatItTells({ body }) {
  const numbers = [
    ...herRows.orders.map(({ number }) => number),
    ...herRows.loyalty_cards.map(({ card_number }) => card_number),
    ...herRows.receipt_claims.map(({ receipt_number }) => receipt_number),
  ]
  return tracesIn(Buffer.isBuffer(body) ? String(body) : JSON.stringify(body), [...Object.values(ottilie), ...numbers])
}

it("the walk's inputs do reach her data when she sends them herself", async () => {
  const reached = new Set()
  for (const route of allRoutes.filter(({ method, access }) => method === "GET" && access === "customer")) {
    for (const input of inputsAimedAtHer(route)) {
      const answer = await shop.send(route, input, owner)
      if (Buffer.isBuffer(answer.body) || whatItTells(answer).length > 0) reached.add(route.path)
    }
  }
  expect([...reached]).toEqual(
    expect.arrayContaining([
      "/orders/:orderId",
      "/orders/:orderId/documents/:number",
      "/order-attempts/:idempotencyKey",
      "/receipts/:claimId/photo",
      "/tickets/:ticketId",
    ]),
  )
})

describe.each(allRoutes.map((route) => [`${route.method} ${route.path}`, route]))("%s", (_name, route) => {
  async function refusesOthers() {
    const input = sampleInput(route.input)
    for (const [kind, caller] of Object.entries(callers).filter(([kind]) => !admits(route, kind))) {
      expect((await shop.send(route, input, caller)).body.code, `as ${kind}`).toBeOneOf(TURNED_AWAY)
    }
  }

  async function hidesHerFrom(kind) {
    const unknown = await shop.send(route, sampleInput(route.input), await newCaller(kind))
    expect(unknown.body.code, `as ${kind}`).not.toBeOneOf(["forbidden", "sign_in_required"])
    // An input that the schema refuses would never meet the check of whose record it names.
    if (route.access in ADMITTED) expect(unknown.body.code, "sampleInput.ts lacks a sample").not.toBe("invalid_input")

    for (const input of inputsAimedAtHer(route)) {
      const answer = await shop.send(route, input, await newCaller(kind))
      const call = `${JSON.stringify(input)} as ${kind}`
      expect(answer.status, call).toBeLessThan(500)
      expect(whatItTells(answer), call).toEqual([])
      // What is hers looks like what doesn't exist.
      if (route.access in ADMITTED && route.path.includes(":")) expect(answer.status, call).toBe(unknown.status)
    }
  }

  it("lets no stranger read or change anything of a customer's", async () => {
    const before = await rowsOf(shop.db, owner.id)
    await refusesOthers()
    // Agents and the retailer's systems work with customers' data. Merchandisers don't.
    const strangers = route.access === "merchandiser" ? ["merchandiser"] : ["nobody", "customer"]
    for (const kind of strangers.filter((stranger) => admits(route, stranger))) await hidesHerFrom(kind)
    expect(await rowsOf(shop.db, owner.id)).toEqual(before)
  })
})
