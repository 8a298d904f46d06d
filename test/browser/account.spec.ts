import { json } from "node:stream/consumers"
import { DEMO_PASSWORD, demoLogins } from "../../dev/demo/logins"
import { addCustomer, PASSWORD } from "../support/people"
import { codeIn } from "../support/shop"
import { expect, test } from "./support/journey"
import {
  button,
  checkbox,
  field,
  fill,
  heading,
  inspect,
  openAccount,
  openAs,
  radio,
  signIn,
  tab,
  text,
} from "./support/steps"

const email = "mara.vogel@kunden.example"
const NEW_PASSWORD = "garn und schere"

test("Acceptance 12: deleting the account signs out, and signing in again shows that it is pending", async ({
  page,
  shop,
}) => {
  await addCustomer(shop, { email })
  shop.clock.set("2031-03-10T10:00:00Z")
  await openAs(page, email, "/account")
  await button(page, "Mein Konto löschen").click()
  await inspect(page, "account-delete")
  await button(page, "Löschung bestätigen").click()

  await expect(heading(page, "Willkommen bei Zwirn")).toBeVisible()
  await button(page, "Anmelden").click()
  await signIn(page, email)
  await expect(heading(page, "Die Löschung ist vorgemerkt")).toBeVisible()
  await page.goto("/cart")
  await expect(text(page, "7. April 2031")).toBeVisible()
  await expect(page.getByRole("button")).toHaveCount(2)
  await inspect(page, "account-pending")

  await button(page, "Konto behalten").click()
  await expect(tab(page, "Damen")).toBeVisible()
  await openAccount(page)
  await expect(text(page, email)).toBeVisible()
})

test("a customer changes name, address and password, and exports their data", async ({ page, shop }) => {
  await addCustomer(shop, { email })
  await openAs(page, email, "/account")

  await button(page, "Persönliche Daten").click()
  await fill(page, { Nachname: "Vogel-Şahin", "Geburtsdatum (optional)": "12.4.88" })
  await inspect(page, "account-profile")
  await button(page, "Speichern").click()
  await expect(text(page, "Mara Vogel-Şahin")).toBeVisible()

  await button(page, "E-Mail-Adresse ändern").click()
  await fill(page, { "Neue E-Mail-Adresse": "mara@sahin.example", "Aktuelles Passwort": "falsch" })
  await button(page, "Code senden").click()
  await expect(text(page, "Das Passwort stimmt nicht.")).toBeVisible()
  await inspect(page, "account-email")
  await field(page, "Aktuelles Passwort").fill(PASSWORD)
  await button(page, "Code senden").click()
  await field(page, "Sechsstelliger Code").fill(codeIn(await shop.mailbox.take("mara@sahin.example")))
  await button(page, "Bestätigen").click()

  await button(page, "Passwort ändern").click()
  await fill(page, { "Aktuelles Passwort": PASSWORD, "Neues Passwort": NEW_PASSWORD })
  await inspect(page, "account-password")
  await button(page, "Passwort speichern").click()

  await page.setViewportSize({ width: 320, height: 700 })
  await radio(page, "English").click()
  await inspect(page, "account-english")
  await button(page, "Export my data").click()
  await inspect(page, "account-export")
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Create file").click()])
  expect(download.suggestedFilename()).toBe("zwirn-my-data.json")
  expect(await json(await download.createReadStream())).toMatchObject({
    account: { email: "mara@sahin.example", lastName: "Vogel-Şahin", birthDate: "1988-04-12", language: "en" },
  })
})

test("a customer who forgot the password sets a new one, and keeps an address book", async ({ page, shop }) => {
  await addCustomer(shop, { email })
  await page.goto("/account/addresses")
  await button(page, "Anmelden").click()
  await button(page, "Passwort vergessen?").click()
  await field(page, "E-Mail-Adresse").fill(email)
  await button(page, "Code senden").click()
  await fill(page, { "Sechsstelliger Code": codeIn(await shop.mailbox.take(email)), "Neues Passwort": NEW_PASSWORD })
  await button(page, "Passwort speichern").click()

  for (const street of ["Altmarkt 7", "Prager Straße 2"]) {
    await button(page, "Adresse hinzufügen").click()
    await fill(page, { "Straße und Hausnummer": street, PLZ: "01067", Ort: "Dresden" })
    await checkbox(page, "Als Standardadresse verwenden").click()
    await button(page, "Speichern").click()
    await expect(button(page, new RegExp(street))).toContainText("Standard")
  }
  await button(page, /Prager Straße 2/).click()
  await button(page, "Adresse löschen").click()
  await button(page.getByRole("dialog"), "Adresse löschen").click()
  await expect(button(page, /01067 Dresden/)).toHaveText([/Altmarkt 7[^]*Standard/])
})

test("signing out takes the person's data off the device, and ends the session", async ({ page, shop }) => {
  const { email, lastName } = demoLogins.cardHolder
  const { id, cardNumber } = await shop.db.one(
    `SELECT u.id, card_number AS "cardNumber" FROM users u JOIN loyalty_cards ON user_id = u.id WHERE email = $1`,
    [email],
  )
  const traces = [email, lastName, id, cardNumber, "Lindenallee", "Sakko darunter", "dev.token"]
  async function tracesOnDevice() {
    const stored = await page.evaluate(() => JSON.stringify(localStorage))
    return traces.filter((trace) => stored.includes(trace))
  }

  await openAs(page, email, "/", DEMO_PASSWORD)
  await tab(page, "Karte").click()
  await openAccount(page)
  await inspect(page, "account")
  await button(page, /^Adressen/).click()
  await expect.poll(tracesOnDevice).toEqual(traces)

  await button(page, "Zurück").click()
  await button(page, "Abmelden").click()
  await expect.poll(tracesOnDevice).toEqual([])
  await expect.poll(() => shop.db.run("SELECT FROM sessions WHERE user_id = $1", [id])).toBe(0)
})
