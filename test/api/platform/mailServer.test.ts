import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { createSmtpMailer } from "@zwirn/server/platform/mail/mailer"
import { afterAll, expect, it } from "vitest"
import { devSettings } from "../../../dev/server/devSettings"
import { newEmail, PASSWORD } from "../../support/people"
import { codeIn } from "../../support/shop"
import { shopPerFile } from "../../support/shopPerFile"
import { startSmtpListener } from "../../support/smtpListener"

const smtp = await startSmtpListener()
afterAll(() => smtp.stop())
const mailer = createSmtpMailer(devSettings({ SMTP_URL: smtp.url }))
const shop = shopPerFile({ mailer, environment: { LOG_LEVEL: "silent" } })

const waitingMails = () => shop.db.run("SELECT FROM pgboss.job WHERE name = 'send-mail' AND state <> 'completed'")

async function register(email) {
  await shop.call(accountRoutes.register, { email, password: PASSWORD, firstName: "Mara", lastName: "Vogel" })
  await expect.poll(waitingMails, { timeout: 60_000 }).toBe(0)
}

it.each([
  ["550 5.1.1 No such user", 0],
  ["553 5.7.1 Sender is not logged in", 1],
  ["550 Relaying is not allowed", 1],
])("after the reply %s, %i mail arrives", async (reply, count) => {
  const email = newEmail()
  smtp.refusals.push(reply)
  await register(email)
  expect(smtp.mailsTo(email)).toHaveLength(count)
})

it("an address with an umlaut in its domain gets its code, however the umlaut is typed", async () => {
  await register("Mara@Müller.example".normalize("NFD"))
  const email = "mara@müller.example"
  const { user } = await shop.call(accountRoutes.verify, { email, code: codeIn(smtp.mailsTo(email)[0]) })
  expect(user.email).toBe(email)
})
