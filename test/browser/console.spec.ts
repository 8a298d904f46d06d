import { DEMO_PASSWORD, demoLogins } from "../../dev/demo/logins"
import { addProduct } from "../support/goods"
import { addCustomer, PASSWORD } from "../support/people"
import { expect, test } from "./support/journey"
import { confirm, openConsole, TABLET } from "./support/staff"
import { button, field, fill, heading, inspect, signIn, tab, text } from "./support/steps"

test("list and record stack on a phone and stand side by side on a tablet, and a draft outlasts the turn", async ({
  page,
}) => {
  const phone = page.viewportSize()
  await openConsole(page, "agent", "")
  await button(page, /^Anfragen/).click()
  await button(page, /^Şebnem/).click()
  await field(page, "Ihre Antwort").fill("Guten Tag")
  await expect(heading(page, "Anfragen")).toBeHidden()

  await page.setViewportSize(TABLET)
  await expect(heading(page, "Anfragen")).toBeVisible()
  await expect(field(page, "Ihre Antwort")).toHaveValue("Guten Tag")

  await page.setViewportSize(phone)
  await button(page, "Zurück").click()
  await confirm(page, "Verwerfen")
  await button(page, "Zurück").click()
  await button(page, "Zum Shop").click()
  await expect(tab(page, "Damen")).toBeVisible()
})

test("an editor's changes outlast the end of the session, and a save whose answer was lost counts", async ({
  page,
  shop,
}) => {
  const { id } = await addProduct(shop, { name: "Nebelkleid" })
  await page.setViewportSize(TABLET)
  await openConsole(page, "merchandiser", `products/${id}`)
  await field(page, "Preis, Größe M").fill("45")
  await shop.db.run("DELETE FROM sessions")
  await button(page, "Speichern").click()

  await expect(field(page, "Passwort")).toBeVisible()
  await button(page, "Zurück").click()
  await expect(text(page, "Nebelkleid")).toHaveCount(0)
  await inspect(page, "console-lapsed")
  await button(page, "Anmelden").click()
  await signIn(page, demoLogins.merchandiser.email, DEMO_PASSWORD)
  await expect(field(page, "Preis, Größe M")).toHaveValue("45")
  await expect(button(page, /^Nebelkleid.*50,00/)).toBeVisible()
  await inspect(page, "console-resumed")

  await page.route(`**/staff/products/${id}`, (call) => call.fetch().then(() => call.abort()), { times: 1 })
  await button(page, "Speichern").click()
  await text(page, "Erneut versuchen").click()
  await expect(text(page, /^Gespeichert$/)).toBeVisible()
  await expect(field(page, "Preis, Größe M")).toHaveValue("45,00")
  await expect(text(page, /^Emre Kaya · /)).toHaveCount(1)
})

test.describe("in English, on an upright tablet", () => {
  test.use({ locale: "en-GB", viewport: { width: 820, height: 1180 } })

  test("a draft outlasts the rail, the list and a lost connection", async ({ page, context, shop }) => {
    const { email } = await addCustomer(shop, { role: "agent", language: "en" })
    await page.goto("/sign-in")
    await fill(page, { "E-mail address": email, Password: PASSWORD })
    await button(page, "Sign in").click()
    await button(page, /^Şebnem/).click()
    const draft = field(page, "Your answer (in German)")
    await draft.fill("Guten Tag")

    for (const wayOut of [tab(page, "Orders"), button(page, /^Mara Vogel/)]) {
      await wayOut.click()
      await confirm(page, "Cancel")
    }
    await context.setOffline(true)
    await button(page, "Send the answer").click()
    await expect(page.getByRole("alert").first()).toHaveText(/You're offline/)
    await expect(draft).toHaveValue("Guten Tag")
    await inspect(page, "english-ticket-offline")

    await tab(page, "Orders").click()
    await confirm(page, "Discard")
    await expect(heading(page, "You're offline")).toBeVisible()
    await inspect(page, "english-orders-offline")
  })
})
