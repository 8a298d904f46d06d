import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { staffSupportRoutes } from "@zwirn/contract/support/staffRoutes"
import { execFile } from "node:child_process"
import { fileURLToPath } from "node:url"
import { promisify } from "node:util"
import { expect, it } from "vitest"
import { addCustomer, PASSWORD } from "../../support/people"
import { codeIn } from "../../support/shop"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const OPS = fileURLToPath(new URL("../../../server/ops/main.ts", import.meta.url))
const staff = (...words) =>
  promisify(execFile)(process.execPath, ["--import", "tsx", OPS, "staff", ...words], {
    env: { DATABASE_URL: shop.databaseUrl },
  })
const queueStatus = async (session) => (await shop.send(staffSupportRoutes.queue, {}, session)).status

it("makes an agent, who chooses a password by mail, and revokes the role again", async () => {
  const email = "lena@zwirn.example"
  await staff("add", "agent", "Lena@Zwirn.example", "--first-name", "Lena", "--last-name", "Brandt")
  expect((await staff("list")).stdout).toBe(`${email}\tagent\tLena Brandt\n`)

  await shop.call(accountRoutes.forgotPassword, { email })
  const code = codeIn(await shop.mailbox.take(email))
  const session = await shop.call(accountRoutes.resetPassword, { email, code, password: PASSWORD })
  expect(await queueStatus(session)).toBe(200)

  await staff("revoke", email)
  expect(await queueStatus(session)).toBe(401)
  expect(await queueStatus(await shop.call(accountRoutes.login, { email, password: PASSWORD }))).toBe(403)
  expect(await shop.db.all("SELECT details ->> 'role' AS role FROM audit_trail ORDER BY id")).toEqual([
    { role: "agent" },
    { role: "customer" },
  ])
})

it("gives a role to an account that exists, whose old token doesn't gain it", async () => {
  const customer = await addCustomer(shop)
  await staff("add", "agent", customer.email)
  expect(await queueStatus(customer)).toBe(401)
  expect(await queueStatus(await shop.call(accountRoutes.login, { email: customer.email, password: PASSWORD }))).toBe(
    200,
  )
})

it("says what a new account lacks", async () => {
  await expect(staff("add", "agent", "neu@zwirn.example")).rejects.toMatchObject({
    code: 1,
    stderr: "neu@zwirn.example has no account. Give --first-name and --last-name to make one.\n",
  })
})
