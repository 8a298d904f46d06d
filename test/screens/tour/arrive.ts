import { startSession } from "@zwirn/server/modules/accounts/sessions"
import { findUserByEmail } from "@zwirn/server/modules/accounts/users"
import { serverFault } from "@zwirn/server/platform/http/refusal"
import { randomUUID } from "node:crypto"
import { demoLogins } from "../../../dev/demo/logins"
import { addCustomer } from "../../support/people"
import { resize } from "./resize"
import { rigPage } from "./rig"
import { VIEWS } from "./variants"

// Longer than the pause after which a search sets out.
const QUIET_MILLISECONDS = 350

async function personFor(shop, as) {
  if (!as) return { deviceId: randomUUID() }
  if (as === "newcomer") return addCustomer(shop, { email: `mara.${randomUUID().slice(0, 6)}@kunden.example` })
  if (typeof as === "function") return as(shop)
  const user = await findUserByEmail(shop.db, demoLogins[as].email)
  const { token } = await startSession(shop.db, user, shop.clock.now())
  return { ...user, token, deviceId: randomUUID() }
}

function storageOf({ token, deviceId, ...user }, language, stored) {
  const states = { ...stored, preferences: { deviceId, language, ...stored?.preferences } }
  if (token) states.session = { user }
  const entries = Object.entries(states).map(([name, state]) => [`zwirn.${name}`, JSON.stringify({ state })])
  return { ...Object.fromEntries(entries), ...(token && { "dev.token": token }) }
}

/** Starts the app anew, and brings it to a screen in one of its states. */
export async function arrive(page, shop, { screen, state, language }) {
  const { as, path, stored, permissions, steps, calls = [] } = { ...screen, ...(state === "empty" && screen.empty) }
  const person = await personFor(shop, as)
  const visit = { page, shop, person, state, say: (de, en) => ({ de, en })[language] }
  const resolved = (value) => (typeof value === "function" ? value(visit) : value)
  const settle = () => page.evaluate((quiet) => window.tour.settle(quiet), QUIET_MILLISECONDS)

  const address = await resolved(path)
  await page.context().clearPermissions()
  await page.context().grantPermissions(permissions ?? [])
  await resize(page, VIEWS.phone)
  const rigging = await page.addInitScript(rigPage, {
    storage: storageOf(person, language, await resolved(stored)),
    apiUrl: shop.url,
    calls: calls.map((route) => `^${route.method} ${route.path.replaceAll(/:\w+/g, "[^/]+")}$`),
    state,
    fault: { code: serverFault().code, message: serverFault().text[language] },
  })
  await page.goto(address).finally(() => rigging.dispose())
  await settle()
  if (!steps) return
  await steps(visit)
  await settle()
}
