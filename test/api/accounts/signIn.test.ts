import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { describe, expect, it } from "vitest"
import { addCustomer, newEmail, PASSWORD } from "../../support/people"
import { codeIn } from "../../support/shop"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const login = (email, password, as = {}) => shop.send(accountRoutes.login, { email, password }, as)
const statusOfSession = async (session) => (await shop.send(accountRoutes.me, {}, session)).status

async function resetPassword(email, password) {
  await shop.call(accountRoutes.forgotPassword, { email })
  return shop.call(accountRoutes.resetPassword, { email, password, code: codeIn(await shop.mailbox.take(email)) })
}

describe("signing in", () => {
  it("answers the same for a wrong password and an unknown address", async () => {
    const { email } = await addCustomer(shop)
    const [known, unknown] = [await login(email, "wrong"), await login(newEmail(), "wrong")]
    expect([known.status, known.body]).toEqual([401, unknown.body])
  })

  it("lets ten guesses at one address through, also at once, until the password is reset", async () => {
    const { email } = await addCustomer(shop)
    const guesses = await Promise.all(Array.from({ length: 14 }, () => login(email, "a guess")))
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10)
    expect((await login(email, PASSWORD)).body.message).toContain("15 Minuten")

    await resetPassword(email, "a new password")
    expect((await login(email, "a new password")).status).toBe(200)
  })

  it("leaves a store's Wi-Fi 120 calls a minute, and counts each network by itself", async () => {
    const from = (address) =>
      shop.send(
        accountRoutes.verify,
        { email: newEmail(), code: "000000" },
        { headers: { "X-Forwarded-For": address } },
      )
    const answers = await Promise.all(Array.from({ length: 121 }, () => from("192.0.2.1")))
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(1)
    expect((await from("192.0.2.2")).status).toBe(422)
  })
})

describe("a session", () => {
  it("ends on sign-out, on that device alone", async () => {
    const phone = await addCustomer(shop)
    const { body: tablet } = await login(phone.email, PASSWORD)
    await shop.call(accountRoutes.logout, {}, phone)
    expect([await statusOfSession(phone), await statusOfSession(tablet)]).toEqual([401, 200])
  })

  it("expires after 90 days", async () => {
    const customer = await addCustomer(shop)
    shop.clock.advance({ days: 89 })
    expect(await statusOfSession(customer)).toBe(200)
    shop.clock.advance({ days: 1, seconds: 1 })
    expect(await statusOfSession(customer)).toBe(401)
  })
})

describe("a forgotten password", () => {
  it("is replaced with the mailed code, which ends all other sessions", async () => {
    const customer = await addCustomer(shop)
    const session = await resetPassword(customer.email, "grüne Wolle")

    expect([await statusOfSession(customer), await statusOfSession(session)]).toEqual([401, 200])
    expect((await login(customer.email, PASSWORD)).status).toBe(401)
    expect((await login(customer.email, "grüne Wolle".normalize("NFD"))).status).toBe(200)
  })

  it("gets the same answer for an unknown address, and no mail", async () => {
    const [unknown, { email: known }] = [newEmail(), await addCustomer(shop)]
    const answers = []
    for (const email of [unknown, known]) answers.push(await shop.send(accountRoutes.forgotPassword, { email }))
    expect(answers).toMatchObject([{ status: 202, body: answers[1].body }, { status: 202 }])

    await shop.mailbox.take(known)
    expect(shop.mailbox.unread.map(({ to }) => to)).not.toContain(unknown)
  })

  it("is not replaced with the code of another address", async () => {
    const [victim, stranger] = [await addCustomer(shop), await addCustomer(shop)]
    await shop.call(accountRoutes.forgotPassword, { email: stranger.email })
    const code = codeIn(await shop.mailbox.take(stranger.email))
    const { body } = await shop.send(accountRoutes.resetPassword, { email: victim.email, code, password: "taken over" })
    expect(body.code).toBe("wrong_code")
  })
})
