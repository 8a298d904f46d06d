// Walks the contract, so that a new route is covered as soon as it is declared.
import { PICTURE_PATH } from "@zwirn/contract/media/pictures"
import { toHttpRequest } from "@zwirn/contract/request"
import { hasJsonBody } from "@zwirn/contract/route"
import { allRoutes } from "@zwirn/contract/routes"
import { startSession } from "@zwirn/server/modules/accounts/sessions"
import { createLog } from "@zwirn/server/platform/log"
import * as fc from "fast-check"
import { beforeAll, expect, it } from "vitest"
import { fillDemoShop } from "../../../dev/demo/fillDemoShop"
import { seededRandom } from "../../../dev/demo/garments/random"
import { photoOfReceipt, till } from "../../support/cards"
import { byDebit, fillCart, signed, warehouse } from "../../support/orders"
import { addCustomer, ADDRESS, PASSWORD } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { inputsAimedAt } from "../access/aimedInputs"
import { sampleInput } from "../access/sampleInput"
import { addBusyCustomer, ottilie } from "../privacy/busyCustomer"
import { allRows, rowsOf } from "../privacy/database"
import { oddValuesFor } from "./oddValues"

// For each route. BAD_INPUTS=Infinity sends all that pass its schema, which takes minutes.
const PASSING_INPUTS_SENT = Number(process.env.BAD_INPUTS ?? 25)
const REFUSED_INPUTS_SENT = 4

const random = seededRandom(fc.readConfigureGlobal().seed)

const logged = []
const shop = shopPerFile({ log: createLog("error", { write: (line) => logged.push(JSON.parse(line).err?.stack) }) })

let customer, callers, someRows, known, fitted

beforeAll(async () => {
  await fillDemoShop(shop.context, "small")
  customer = await addBusyCustomer(shop, ottilie)
  callers = { guest: customer, customer, warehouse, till }
  for (const role of ["agent", "merchandiser"]) callers[role] = await addCustomer(shop, { role })

  const [rows, hers] = [await allRows(shop.db), await rowsOf(shop.db, customer.id)]
  someRows = Object.values(rows).map((ofTable) => ofTable.slice(0, 1))
  const variant = rows.variants.find(({ online_stock }) => online_stock > 0)
  const { orderId, code } = customer.openReturn
  const picture = await photoOfReceipt()
  known = {
    version: 0,
    currentPassword: PASSWORD,
    variantId: variant.id,
    ean: variant.ean,
    colourwayId: variant.colourway_id,
    colourwayIds: variant.colourway_id,
    storeId: rows.stores[0].id,
    brandId: rows.brands[0].id,
    image: PICTURE_PATH + rows.pictures[0].hash,
    hash: rows.pictures[0].hash,
    content: picture,
    endsAt: "2099-01-01T00:00:00Z",
    ticketId: hers.tickets[0].id,
    claimId: hers.receipt_claims[0].id,
    reference: code,
    orderId,
    orderNumber: rows.orders.find(({ id }) => id === orderId).number,
    returnCode: code,
  }
  // What no sample of single fields arrives at.
  fitted = {
    "POST /orders": { addressId: undefined, address: ADDRESS, payment: byDebit() },
    "PUT /staff/stores/:recordId": { openingHours: Array(7).fill("10-19") },
  }
}, 180_000)

const nameOf = ({ method, path }) => `${method} ${path}`

/** Only a JSON body carries types. The rest travels as text, and a header only as printable ASCII. */
function asItArrives(route, input) {
  const text = (value) => (typeof value === "string" ? value.toWellFormed() : JSON.stringify(value)?.slice(0, 100))
  const carried = ([field, value]) => {
    if (field === route.fileField) return Buffer.from(text(value) ?? "")
    if (route.headers?.[field]) return text(value)?.replace(/[^ -~]/g, "ÿ")
    if (route.path.includes(`:${field}`)) return text(value)
    if (hasJsonBody(route)) return value
    return Array.isArray(value) ? value.map(text) : text(value)
  }
  return Object.fromEntries(Object.entries(input).map((entry) => [entry[0], carried(entry)]))
}

async function send(route, input) {
  const { target, headers, ...request } = toHttpRequest(route, input)
  const caller = route.access === "signed" ? signed(input) : callers[route.access]
  const credentials = { ...caller?.headers, ...(caller?.token && { Authorization: `Bearer ${caller.token}` }) }
  const response = await fetch(shop.url + target, { ...request, headers: { ...headers, ...credentials } })
  return { status: response.status, text: await response.text() }
}

/** Gets past what earlier calls have left in the way: a placed order, a newer version, a limit, an ended session. */
async function statusWhenAdmitted(route, input) {
  if (nameOf(route) === "POST /orders") {
    await shop.db.run("UPDATE orders SET idempotency_key = id")
    return (await send(route, { ...input, expectedTotal: (await fillCart(shop, customer)).total })).status
  }
  const { status, text } = await send(route, input)
  const version = status === 409 && JSON.parse(text).current?.version
  if (version) return (await send(route, { ...input, version })).status
  if (![401, 403, 429].includes(status)) return status
  await shop.db.run("DELETE FROM attempt_counters; UPDATE users SET deletion_requested_at = NULL")
  customer.token = (await startSession(shop.db, customer, shop.clock.now())).token
  return (await send(route, input)).status
}

/** Inputs that name records which exist, each with all its fields and with only those that it needs. */
function soundInputs(route) {
  const needed = (input, field) =>
    route.input.safeParse({ ...input, [field]: undefined }).success ? { ...input, [field]: undefined } : input
  const withKnown = (aimed) => ({
    ...sampleInput(route.input, (field) => aimed[field] ?? known[field]),
    ...fitted[nameOf(route)],
  })
  const inPath = (input) => Object.fromEntries(Object.entries(input).filter(([key]) => route.path.includes(`:${key}`)))
  const aims = route.path.includes(":") ? inputsAimedAt(route, someRows, customer).map(inPath) : []
  return [{}, ...aims].map(withKnown).flatMap((input) => [input, Object.keys(input).reduce(needed, input)])
}

/** Each changes one field of the input that gets furthest into the route. */
async function oddInputs(route) {
  const candidates = soundInputs(route)
  let sound = candidates[0]
  for (const candidate of candidates) {
    const status = await statusWhenAdmitted(route, asItArrives(route, candidate))
    if (status !== 404) sound = candidate
    if (status < 400) break
  }
  return Object.entries(candidates[0]).flatMap(([field, value]) =>
    oddValuesFor(sound[field] ?? value).map((odd) => asItArrives(route, { ...sound, [field]: odd })),
  )
}

// Reading comes first and an agent's work last, since each can take away what the ones before need.
const turnOf = ({ method, access }) => (method === "GET" ? 0 : method === "DELETE" || access === "agent" ? 2 : 1)
const routes = allRoutes.toSorted((a, b) => turnOf(a) - turnOf(b))

it.each(routes.map((route) => [nameOf(route), route]))("%s never fails", { timeout: 300_000 }, async (_name, route) => {
  const inputs = []
  for (const input of route.input.def.options ?? [route.input]) inputs.push(...(await oddInputs({ ...route, input })))

  // Every input meets the schema here, and some of each outcome are sent.
  const [passing, refused] = [[], []]
  for (const input of random.shuffled(inputs)) (route.input.safeParse(input).success ? passing : refused).push(input)
  const failures = new Map()
  for (const input of [...passing.slice(0, PASSING_INPUTS_SENT), ...refused.slice(0, REFUSED_INPUTS_SENT)]) {
    if ((await statusWhenAdmitted(route, input)) < 500) continue
    failures.set(logged.at(-1)?.split("\n")[0].slice(0, 200), JSON.stringify(input).slice(0, 500))
  }
  expect([...failures]).toEqual([])
})
