import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { describe, expect, it } from "vitest"
import { addCustomer, newEmail, PASSWORD } from "../../support/people"
import { codeIn } from "../../support/shop"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const person = (email, more = {}) => ({
  email,
  password: PASSWORD,
  firstName: "Mara",
  lastName: "Vogel",
  language: "de",
  ...more,
})

async function register(email, more = {}) {
  await shop.call(accountRoutes.register, person(email, more))
  return codeIn(await shop.mailbox.take(email))
}

const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, "0")
const verify = (email, code, more = {}) => shop.send(accountRoutes.verify, { email, code, ...more })
const login = (email, password) => shop.send(accountRoutes.login, { email, password })

describe("registration", () => {
  it("makes the account only when the mailed code comes back", async () => {
    const email = newEmail()
    const code = await register(email)
    expect((await login(email, PASSWORD)).status).toBe(401)

    const { body: session } = await verify(email, `${code.slice(0, 3)} ${code.slice(3)}`)
    expect(await shop.call(accountRoutes.me, {}, session)).toMatchObject({ email, firstName: "Mara", role: "customer" })
    expect((await login(email, PASSWORD)).status).toBe(200)
  })

  it("compares addresses without case or outer spaces", async () => {
    await shop.call(accountRoutes.register, person("  Mara.VOGEL@Kunden.example "))
    const code = codeIn(await shop.mailbox.take("mara.vogel@kunden.example"))
    expect((await verify("MARA.vogel@kunden.example", code)).status).toBe(200)
    expect((await login(" mara.vogel@KUNDEN.example", PASSWORD)).status).toBe(200)
  })

  it("answers the same for an address that has an account, and tells only its owner", async () => {
    const { email } = await addCustomer(shop)
    const taken = await shop.send(accountRoutes.register, person(email, { password: "another password" }))
    const free = await shop.send(accountRoutes.register, person(newEmail()))
    expect([taken.status, taken.body]).toEqual([202, free.body])

    const mail = await shop.mailbox.take(email)
    expect(mail.subject).toContain("bereits ein Konto")
    expect(codeIn(mail)).toBeUndefined()
    expect((await login(email, "another password")).status).toBe(401)
  })

  it("activates only the password that was sent with the code, when two people register one address", async () => {
    const email = newEmail()
    const ownersCode = await register(email)
    const strangersCode = await register(email, { password: "the stranger's one" })

    expect((await verify(email, strangersCode, { password: PASSWORD })).status).toBe(422)
    expect((await verify(email, ownersCode)).status).toBe(200)
    expect((await verify(email, strangersCode)).status).toBe(422)
    expect((await login(email, "the stranger's one")).status).toBe(401)
    expect((await login(email, PASSWORD)).status).toBe(200)
  })

  it("ignores a role that the caller asks for", async () => {
    const email = newEmail()
    const { body } = await verify(email, await register(email, { role: "agent" }))
    expect(body.user.role).toBe("customer")
  })

  it("writes in the language that was chosen", async () => {
    const email = newEmail()
    await shop.call(accountRoutes.register, person(email, { language: "en" }))
    expect((await shop.mailbox.take(email)).subject).toBe("Zwirn: Confirm your e-mail address")
  })

  it("names each wrong field in the caller's language", async () => {
    const input = person("mara@", { password: "short", firstName: " ", lastName: "Vogel\r\nBcc: x@y.example" })
    const { status, body } = await shop.send(accountRoutes.register, input, { language: "en" })
    expect(status).toBe(422)
    expect(body.fields).toEqual({
      email: "Please enter a valid e-mail address.",
      password: "Please use at least 8 characters.",
      firstName: "Please fill in this field.",
      lastName: "The text contains characters that are not allowed.",
    })
  })
})

describe("a mailed code", () => {
  it("works once, also when it is sent twice at once", async () => {
    const email = newEmail()
    const code = await register(email)
    const answers = await Promise.all([verify(email, code), verify(email, code)])
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422])
  })

  it.each([
    [14, 200],
    [15, 422],
  ])("after %i minutes gives %i", async (minutes, status) => {
    const email = newEmail()
    const code = await register(email)
    shop.clock.advance({ minutes, seconds: 1 })
    expect((await verify(email, code)).status).toBe(status)
  })

  it.each([
    [4, 200],
    [5, 422],
  ])("after %i wrong tries at once gives %i", async (tries, status) => {
    const email = newEmail()
    const code = await register(email)
    await Promise.all(Array.from({ length: tries }, () => verify(email, otherThan(code))))
    expect((await verify(email, code)).status).toBe(status)
  })

  it("is sent to one address five times an hour at most", async () => {
    const email = newEmail()
    for (let sent = 0; sent < 5; sent++) await register(email)
    const { status, headers } = await shop.send(accountRoutes.register, person(email))
    expect(status).toBe(429)
    expect(Number(headers.get("Retry-After"))).toBeGreaterThan(3000)
  })

  it("is stored nowhere in the clear, and neither are the password and the token", async () => {
    const email = newEmail()
    const code = await register(email)
    const waiting = await shop.db.all("SELECT code_hash, request FROM mailed_codes")
    const { body: session } = await verify(email, code)
    const stored = JSON.stringify([
      waiting,
      await shop.db.all("SELECT data FROM pgboss.job"),
      await shop.db.all("SELECT password_hash, encode(token_hash, 'escape') FROM users JOIN sessions ON user_id = id"),
    ])

    expect(stored).toContain("$argon2id$")
    for (const secret of [code, PASSWORD, session.token]) expect(stored).not.toContain(secret)
  })
})
