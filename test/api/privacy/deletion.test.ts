import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { addressRoutes } from "@zwirn/contract/addresses/routes"
import { erasureTime, privacyRoutes } from "@zwirn/contract/privacy/routes"
import { eraseDueAccounts } from "@zwirn/server/modules/privacy/erasure"
import { randomUUID } from "node:crypto"
import { expect, it, vi } from "vitest"
import { addCustomer, ADDRESS, PASSWORD } from "../../support/people"
import { codeIn } from "../../support/shop"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const login = ({ email }) => shop.send(accountRoutes.login, { email, password: PASSWORD })
const addressCount = ({ id }) => shop.db.run("SELECT FROM addresses WHERE user_id = $1", [id])

async function leavingCustomer() {
  const customer = await addCustomer(shop)
  await shop.call(addressRoutes.save, { ...ADDRESS, addressId: randomUUID() }, customer)
  return { ...customer, ...(await shop.call(privacyRoutes.requestDeletion, {}, customer)) }
}

async function passDays(days) {
  shop.clock.advance({ hours: days * 24 })
  await eraseDueAccounts(shop.context)
}

it("a request signs the customer out and names the day, and signing in again shows it", async () => {
  shop.clock.set("2031-03-10T10:00:00Z")
  const customer = await leavingCustomer()
  expect((await shop.send(accountRoutes.me, {}, customer)).status).toBe(401)
  expect((await shop.mailbox.take(customer.email)).text).toContain("Am 7. April 2031 löschen wir")
  expect(erasureTime((await login(customer)).body.user.deletionRequestedAt)).toBe(customer.erasureAt)
})

it("a request that is withdrawn on the last day leaves the account as it was", async () => {
  const customer = await leavingCustomer()
  await passDays(27.9)
  const { body: session } = await login(customer)
  expect((await shop.send(addressRoutes.list, {}, session)).body.code).toBe("deletion_pending")

  expect((await shop.call(privacyRoutes.withdrawDeletion, {}, session)).deletionRequestedAt).toBeNull()
  await passDays(30)
  expect((await shop.call(addressRoutes.list, {}, session)).addresses).toMatchObject([ADDRESS])
})

it("after the erasure no session or password works, and the address can register afresh", async () => {
  const { email, id } = await leavingCustomer()
  const { body: session } = await login({ email })
  await shop.mailbox.take(email)
  await passDays(28)
  expect((await shop.send(privacyRoutes.withdrawDeletion, {}, session)).status).toBe(401)
  expect((await login({ email })).status).toBe(401)

  await shop.call(accountRoutes.register, { email, password: PASSWORD, firstName: "Mara", lastName: "Vogel" })
  const fresh = await shop.call(accountRoutes.verify, { email, code: codeIn(await shop.mailbox.take(email)) })
  expect(fresh.user.id).not.toBe(id)
  expect(await shop.call(addressRoutes.list, {}, fresh)).toEqual({ addresses: [] })
})

it("an erasure that fails changes nothing, is logged, holds up no other and is tried again", async () => {
  const [stuck, other] = [await leavingCustomer(), await leavingCustomer()]
  const logged = vi.spyOn(shop.context.log, "error").mockReturnValue()
  await shop.db.run(`ALTER TABLE users ADD CONSTRAINT stuck CHECK (id <> '${stuck.id}' OR erased_at IS NULL)`)
  await passDays(28)
  expect([await addressCount(stuck), await addressCount(other)]).toEqual([1, 0])
  expect(logged).toHaveBeenCalledWith(expect.objectContaining({ userId: stuck.id }), "An account could not be erased")

  await shop.db.run("ALTER TABLE users DROP CONSTRAINT stuck")
  await passDays(0)
  expect(await addressCount(stuck)).toBe(0)
})

it("a staff account can't ask for its deletion", async () => {
  const { body } = await shop.send(privacyRoutes.requestDeletion, {}, await addCustomer(shop, { role: "agent" }))
  expect(body.code).toBe("staff_account")
})
