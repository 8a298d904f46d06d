import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { setEmail } from "@zwirn/server/modules/accounts/users"
import { describe, expect, it } from "vitest"
import { overtaken } from "../../support/locks"
import { addCustomer, newEmail, PASSWORD } from "../../support/people"
import { codeIn } from "../../support/shop"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const NEW_PASSWORD = "garn und schere"
const login = async (email, password = PASSWORD) => (await shop.send(accountRoutes.login, { email, password })).status
const statusFor = async (session) => (await shop.send(accountRoutes.me, {}, session)).status
const changePassword = (as, currentPassword = PASSWORD) =>
  shop.send(accountRoutes.changePassword, { currentPassword, newPassword: NEW_PASSWORD }, as)
const askFor = (email, as, currentPassword = PASSWORD) =>
  shop.send(accountRoutes.changeEmail, { email, currentPassword }, as)

async function changeUnderWay() {
  const [customer, email] = [await addCustomer(shop), newEmail()]
  await askFor(` ${email.toUpperCase()} `, customer)
  const code = codeIn(await shop.mailbox.take(email))
  const confirm = (typed = code, as = customer) => shop.send(accountRoutes.confirmEmail, { email, code: typed }, as)
  return { customer, email, code, confirm }
}

describe("the profile", () => {
  it("changes only what is named, and can lose its date of birth", async () => {
    const customer = await addCustomer(shop)
    const update = (changes) => shop.call(accountRoutes.updateMe, changes, customer)
    await update({ birthDate: "1988-04-12" })
    expect(await update({ lastName: " O'Neill ", role: "agent", email: newEmail() })).toMatchObject({
      firstName: "Mara",
      lastName: "O'Neill",
      birthDate: "1988-04-12",
      role: "customer",
      email: customer.email,
    })
    expect((await update({ birthDate: null })).birthDate).toBeNull()
  })

  it.each(["2999-01-01", "0000-01-01", "1988-02-30"])("refuses %s as a date of birth", async (birthDate) => {
    const { body } = await shop.send(accountRoutes.updateMe, { birthDate }, await addCustomer(shop))
    expect(body.fields).toHaveProperty("birthDate")
  })
})

describe("a new password", () => {
  it("ends every earlier session, starts a new one, and is told by mail", async () => {
    const customer = await addCustomer(shop)
    const otherDevice = await shop.call(accountRoutes.login, { email: customer.email, password: PASSWORD })
    const { body: renewed } = await changePassword(customer)

    expect(await Promise.all([customer, otherDevice, renewed].map(statusFor))).toEqual([401, 401, 200])
    expect([await login(customer.email), await login(customer.email, NEW_PASSWORD)]).toEqual([401, 200])
    expect((await shop.mailbox.take(customer.email)).subject).toBe("Zwirn: Ihr Passwort wurde geändert")
  })

  it("ends a change of address that is under way", async () => {
    const { customer, code, confirm } = await changeUnderWay()
    const { body: renewed } = await changePassword(customer)
    expect((await confirm(code, renewed)).body.code).toBe("wrong_code")
  })
})

describe("a wrong current password", () => {
  it("is refused beside its field, and the session goes on", async () => {
    const customer = await addCustomer(shop)
    for (const answer of [await changePassword(customer, "falsch"), await askFor(newEmail(), customer, "falsch")]) {
      expect(answer).toMatchObject({ status: 422, body: { fields: { currentPassword: "Das Passwort stimmt nicht." } } })
    }
    expect([await statusFor(customer), await login(customer.email)]).toEqual([200, 200])
  })

  it("counts as one of the address's ten guesses", async () => {
    const customer = await addCustomer(shop)
    await Promise.all(Array.from({ length: 10 }, () => changePassword(customer, "falsch")))
    expect([(await changePassword(customer)).status, await login(customer.email)]).toEqual([429, 429])
  })
})

describe("a new e-mail address", () => {
  it("counts once its code has come back, and the old one is told", async () => {
    const { customer, email, confirm } = await changeUnderWay()
    expect([await login(customer.email), await login(email)]).toEqual([200, 401])

    // The second try stands for one whose first answer was lost.
    for (const { body } of [await confirm(), await confirm()]) expect(body.email).toBe(email)
    expect([await login(customer.email), await login(email)]).toEqual([401, 200])
    expect((await shop.mailbox.take(customer.email)).subject).toBe("Zwirn: Ihre E-Mail-Adresse wurde geändert")
  })

  it("that has an account gets the same answer, and no code", async () => {
    const [customer, owner] = [await addCustomer(shop), await addCustomer(shop)]
    const [taken, free] = [await askFor(owner.email, customer), await askFor(newEmail(), customer)]
    expect([taken.status, taken.body]).toEqual([free.status, free.body])
    expect(codeIn(await shop.mailbox.take(owner.email))).toBeUndefined()
  })

  it("is refused if it got an account meanwhile", async () => {
    const { email, confirm } = await changeUnderWay()
    await addCustomer(shop, { email })
    expect((await confirm()).body.code).toBe("wrong_code")
  })

  it("is refused if it gets an account at that very moment", async () => {
    const [{ email, confirm }, other] = [await changeUnderWay(), await addCustomer(shop)]
    const answer = await overtaken(shop, (tx) => setEmail(tx, other.id, email), confirm)
    expect(answer.body.code).toBe("wrong_code")
  })

  it("can be confirmed only by the account that asked", async () => {
    const { code, confirm } = await changeUnderWay()
    expect((await confirm(code, await addCustomer(shop))).body.code).toBe("wrong_code")
  })

  it("has a code that ends after 15 minutes", async () => {
    const { confirm } = await changeUnderWay()
    shop.clock.advance({ minutes: 15 })
    expect((await confirm()).body.code).toBe("wrong_code")
  })

  it("has a code that ends after five wrong tries", async () => {
    const { code, confirm } = await changeUnderWay()
    for (let tries = 0; tries < 5; tries++) await confirm(code === "000000" ? "000001" : "000000")
    expect((await confirm()).body.code).toBe("wrong_code")
  })

  it("takes the old mailbox's power to reset the password", async () => {
    const { customer, confirm } = await changeUnderWay()
    await shop.call(accountRoutes.forgotPassword, { email: customer.email })
    const reset = {
      email: customer.email,
      code: codeIn(await shop.mailbox.take(customer.email)),
      password: NEW_PASSWORD,
    }
    await confirm()
    expect((await shop.send(accountRoutes.resetPassword, reset)).body.code).toBe("wrong_code")
  })
})
