import { addressRoutes } from "@zwirn/contract/addresses/routes"
import { healthRoute } from "@zwirn/contract/health"
import { allRoutes } from "@zwirn/contract/routes"
import { createLog } from "@zwirn/server/platform/log"
import { shopModules } from "@zwirn/server/shopModules"
import { randomUUID } from "node:crypto"
import { expect, it } from "vitest"
import { addCustomer, ADDRESS } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const logged = []
const shop = shopPerFile({
  environment: { ALLOWED_ORIGINS: "https://console.example", CALLS_PER_MINUTE: "60" },
  log: createLog("info", { write: (line) => logged.push(line) }),
})

async function post(body, headers = {}) {
  const response = await fetch(`${shop.url}/auth/login`, {
    method: "POST",
    body,
    headers: { "Content-Type": "application/json", ...headers },
  })
  return { status: response.status, ...(await response.json()) }
}

it("the server answers exactly the routes of the contract", () => {
  const served = shopModules({ settings: shop.context.settings, paymentMethods: [] }).flatMap(({ endpoints = [] }) =>
    endpoints.map(({ route }) => route),
  )
  const names = (routes) => routes.map(({ method, path }) => `${method} ${path}`).sort()
  expect(names([healthRoute, ...served])).toEqual(names(allRoutes))
})

it.each([
  ["broken JSON", '{"email":', {}, 400],
  ["a list", "[]", {}, 400],
  ["a form", "email=a", { "Content-Type": "application/x-www-form-urlencoded" }, 415],
  ["deep nesting", `{"email":${"[".repeat(20_000)}${"]".repeat(20_000)}}`, {}, 422],
  ["more than 64 KB", JSON.stringify({ email: "a".repeat(70_000) }), {}, 413],
])("a body with %s is refused", async (_name, body, headers, status) => {
  expect(await post(body, headers)).toMatchObject({ status, code: expect.any(String), message: expect.any(String) })
})

it.each([
  ["en-GB,en;q=0.9,de;q=0.8", "Please check your entries."],
  ["de-AT", "Bitte prüfen Sie Ihre Angaben."],
  ["fr", "Bitte prüfen Sie Ihre Angaben."],
])("a caller who accepts %s reads: %s", async (accepted, message) => {
  expect(await post("{}", { "Accept-Language": accepted })).toMatchObject({ message })
})

it.each([
  ["/no/such/route", 404],
  ["/products/%E0%A4%A", 400],
])("%s gets a refusal like any other", async (path, status) => {
  const response = await fetch(shop.url + path)
  expect([response.status, Object.keys(await response.json())]).toEqual([status, ["code", "message"]])
})

it("only the listed browser origins may read an answer, and no cache may keep it", async () => {
  const headersFor = async (Origin) => (await shop.send(healthRoute, {}, { headers: { Origin } })).headers
  expect((await headersFor("https://console.example")).get("Access-Control-Allow-Origin")).toBe(
    "https://console.example",
  )
  const other = await headersFor("https://other.example")
  expect([other.get("Access-Control-Allow-Origin"), other.get("Cache-Control")]).toEqual([null, "no-store"])
})

it("a network that calls too often is told when to come back", async () => {
  // All in one IPv6 /64.
  const from = (host) => shop.send(healthRoute, {}, { headers: { "X-Forwarded-For": `2001:db8::${host}` } })
  const answers = await Promise.all(Array.from({ length: 61 }, (_, host) => from(host)))
  const refused = answers.filter(({ status }) => status === 429)
  expect(refused).toHaveLength(1)
  expect(Number(refused[0].headers.get("Retry-After"))).toBeGreaterThan(0)
})

it("a fault is logged without anyone's data, and the caller learns nothing of it", async () => {
  await shop.db.run("ALTER TABLE addresses ADD CONSTRAINT brought_about CHECK (false)")
  const customer = await addCustomer(shop)
  const { status, body } = await shop.send(addressRoutes.save, { ...ADDRESS, addressId: randomUUID() }, customer)

  expect([status, body.code]).toEqual([500, "server_fault"])
  expect(JSON.stringify(body)).not.toContain("brought_about")
  expect(logged.join()).toContain("brought_about")
  for (const secret of [ADDRESS.street, customer.token]) expect(logged.join()).not.toContain(secret)
})
