import { cardRoutes } from "@zwirn/contract/cards/routes"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { supportRoutes } from "@zwirn/contract/support/routes"
import { readFile } from "node:fs/promises"
import { DEMO_PASSWORD, demoLogins } from "../../dev/demo/logins"
import { readPain, statementOf } from "../api/banking/bank"
import { receipt } from "../support/cards"
import { byCard, deliveredOrder, placeOrder, readOrder, requestReturn } from "../support/orders"
import { addCustomer, PASSWORD } from "../support/people"
import { expect, test } from "./support/journey"
import { button, field, fill, heading, inspect, openAs, radio, signIn, tab, text } from "./support/steps"

test.use({ viewport: { width: 1180, height: 820 } })

const openConsole = (page, path) => openAs(page, demoLogins.agent.email, `/console/${path}`, DEMO_PASSWORD)
const confirm = (page, action) => button(page.getByRole("dialog"), action).click()
const customer = (shop, more = {}) =>
  addCustomer(shop, { firstName: "Ida", lastName: "Müller", email: "ida.mueller@kunden.example", ...more })

async function signOut(page) {
  await button(page, /^Konto von/).click()
  await button(page, "Abmelden").click()
  await expect(button(page, "Anmelden")).toBeVisible()
}

async function chooseFile(page, label, content) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, label).click()])
  await chooser.setFiles({ name: "auszug.xml", mimeType: "application/xml", buffer: Buffer.from(content) })
}

test("Acceptance 9: an agent approves a claim, and the customer's list shows it approved", async ({ page }) => {
  await page.goto("/sign-in")
  await signIn(page, demoLogins.agent.email, DEMO_PASSWORD)
  await tab(page, "Kassenbons, 1 offen").click()
  await button(page, /^Jonas Albrecht/).click()
  await expect(page.getByRole("img", { name: "Foto des Bons" })).toHaveJSProperty("naturalWidth", 900)
  await inspect(page, "claim")
  await button(page, "Foto vergrößern").click()
  await inspect(page, "claim-photo")
  await button(page, "Schließen").click()
  await field(page, "Hinweis an Jonas Albrecht").fill("Gern nachgetragen.")
  await button(page, "Genehmigen").click()
  await expect(tab(page, "Kassenbons")).toBeVisible()
  await expect(text(page, /^Lena Brandt · /)).toBeVisible()
  await inspect(page, "claim-approved")

  await signOut(page)
  await openAs(page, demoLogins.cardHolder.email, "/card/receipts", DEMO_PASSWORD)
  await expect(text(page, "Gern nachgetragen.")).toBeVisible()
  await expect(text(page, /^Genehmigt$/)).toHaveCount(2)
  await expect(text(page, /^Eingereicht$/)).toHaveCount(0)
})

test("an agent answers a ticket and receives a return, and the customer sees reply and refund", async ({
  page,
  shop,
}) => {
  const ida = await customer(shop)
  const order = await deliveredOrder(shop, ida, {
    items: [{ price: 6000 }, { price: 4000, quantity: 2 }],
    payment: byCard(),
  })
  const sentBack = await requestReturn(shop, ida, order, [1, 2])
  const question = { subject: "Ist meine Retoure da?", text: "Ich habe sie am Montag abgegeben.", orderId: order.id }
  const ticket = await shop.call(supportRoutes.openTicket, question, ida)

  await openConsole(page, "tickets")
  await button(page, /^Ida Müller/).click()
  await button(page, "Bestellung öffnen").click()
  await button(page, "Eingang erfassen").click()
  await button(page, "Menge verringern").last().click()
  await button(page, "Annehmen und erstatten").click()
  await expect(page.getByRole("alert")).toHaveText(/Bitte nennen Sie den Grund/)
  await inspect(page, "return-receipt")
  await field(page, "Grund der Ablehnung").fill("Ein Teil war getragen.")
  await button(page, "Annehmen und erstatten").click()
  await expect(text(page, `Retoure ${sentBack.code} angenommen`)).toBeVisible()
  await button(page, "Zurück zu Anfragen").click()

  await field(page, "Ihre Antwort").fill("Ja, wir erstatten 100 €.")
  await shop.call(supportRoutes.reply, { ticketId: ticket.id, text: "Es war doch Dienstag." }, ida)
  await button(page, "Antwort senden").click()
  await expect(page.getByRole("alert")).toHaveText(/inzwischen geändert/)
  await inspect(page, "ticket-overtaken")
  await button(page, "Antwort senden").click()
  await expect(button(page, /^Ida Müller/)).toHaveCount(0)
  await inspect(page, "ticket-answered")

  await signOut(page)
  await openAs(page, ida.email, `/tickets/${ticket.id}`)
  await expect(text(page, "Ja, wir erstatten 100 €.")).toBeVisible()
  await expect.poll(async () => (await readOrder(shop, ida, order)).payment.refunded).toBe(10_000)
  await button(page, `Bestellung ${order.number}`).click()
  await expect(text(page, "Erstattet: 100,00 €")).toBeVisible()
})

test("an agent finds an order by name, and enters its shipment and delivery", async ({ page, shop }) => {
  const ida = await customer(shop)
  const order = await placeOrder(shop, ida)
  await openConsole(page, "orders")
  await page.getByRole("searchbox").fill("niemand")
  await expect(heading(page, "Keine Treffer")).toBeVisible()
  await inspect(page, "orders-no-match")
  await page.getByRole("searchbox").fill("mueller")
  await button(page, /^Ida Müller/).click()

  await button(page, "Versand erfassen").click()
  await fill(page, { "Paketdienst (optional)": "DHL", "Sendungsnummer (optional)": "0034043416" })
  await inspect(page, "order-shipment")
  await button(page, "Als versendet buchen").click()
  await button(page, "Zustellung erfassen").click()
  const today = await field(page, "Zugestellt am").inputValue()
  await field(page, "Zugestellt am").fill("1.1.2020")
  await button(page, "Als zugestellt buchen").click()
  await expect(page.getByRole("alert")).toHaveText(/und heute/)
  await field(page, "Zugestellt am").fill(today)
  await button(page, "Als zugestellt buchen").click()

  await expect(text(page, /^Lena Brandt · /)).toHaveCount(2)
  expect(await readOrder(shop, ida, order)).toMatchObject({ status: "delivered", tracking: { number: "0034043416" } })
  const [invoice] = await Promise.all([page.waitForEvent("download"), button(page, /^Rechnung \(PDF\)/).click()])
  expect(await readFile(await invoice.path(), "latin1")).toMatch(/^%PDF/)
})

test("an agent is told when a colleague was first, on a claim and on a card", async ({ page, shop }) => {
  const [ida, colleague] = [await customer(shop, { card: "active" }), await addCustomer(shop, { role: "agent" })]
  const { id: claimId } = await shop.call(receiptRoutes.submit, await receipt(shop), ida)
  await openConsole(page, `claims/${claimId}`)
  await button(page, "Ablehnen").click()
  await expect(page.getByRole("alert")).toHaveText(/Grund der Ablehnung/)
  await shop.call(receiptRoutes.decide, { claimId, status: "rejected", note: "Nicht im Kassensystem." }, colleague)
  await button(page, "Genehmigen").click()
  await expect(text(page, "Nicht im Kassensystem.")).toBeVisible()
  await inspect(page, "claim-overtaken")

  await button(page, /^Kundenkarte,/).click()
  await field(page, "Geburtsdatum").fill("4.12.1988")
  const [{ id: cardId, version }] = (await shop.call(cardRoutes.search, { q: ida.email }, colleague)).items
  await shop.call(cardRoutes.change, { cardId, version, tier: "premium", birthDate: "1988-04-12" }, colleague)
  await button(page, "Speichern").click()
  await expect(text(page, "Inzwischen geändert zu „12.04.1988“.")).toBeVisible()
  await inspect(page, "card-overtaken")
  await button(page, "Speichern").click()
  await button(page, "Karte sperren").click()
  await confirm(page, "Karte sperren")

  await expect(button(page, "Sperre aufheben")).toBeEnabled()
  const card = await shop.call(cardRoutes.record, { cardId }, colleague)
  expect(card).toMatchObject({ status: "blocked", tier: "premium", birthDate: "1988-12-04" })
  await inspect(page, "card-blocked")
})

test("an agent books a statement, assigns what didn't match, and exports the refund", async ({ page, shop }) => {
  const ida = await customer(shop)
  const order = await deliveredOrder(shop, ida)
  await openConsole(page, "payments")
  await button(page, "Kontoauszug einlesen").click()
  await chooseFile(page, "Datei wählen", "Buchungstag;Betrag")
  await expect(page.getByRole("alert")).toHaveText(/camt\.053/)
  await chooseFile(
    page,
    "Datei wählen",
    statementOf([{ amount: order.total + 1000, name: "IDA MUELLER", text: "Kleid" }]),
  )
  await expect(text(page, "Vorschau")).toBeVisible()
  await inspect(page, "statement-preview")
  await button(page, "Auszug buchen").click()
  await expect(text(page, /^Gebucht$/)).toBeVisible()

  await button(page, /IDA MUELLER/).click()
  await radio(page, new RegExp(order.number)).click()
  await expect(page.getByRole("alert")).toHaveText(/^10,00\s€ sind zu viel/)
  await inspect(page, "payment")
  await button(page, `${order.number} zuordnen`).click()
  await expect(text(page, `${order.number} zugeordnet`)).toBeVisible()

  await tab(page, /^Bankdateien/).click()
  await button(page, "Neue Bankdatei").click()
  await inspect(page, "bank-file-new")
  await button(page.getByRole("group", { name: "Erstattungen" }), "Datei erstellen").click()
  await confirm(page, "Datei erstellen")
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Datei speichern").click()])
  const { items } = readPain(await readFile(await download.path(), "utf8"))
  expect(items).toContainEqual(expect.objectContaining({ number: order.number, amount: 1000 }))
  await expect(text(page, /^Lena Brandt · /)).toHaveCount(2)
  await inspect(page, "bank-file")
})

test("on a phone each section stacks, and a tablet shows the same record beside its list", async ({ page }) => {
  test.slow()
  const tablet = page.viewportSize()
  await openConsole(page, "")
  const rows = {
    Anfragen: /^Şebnem/,
    Kassenbons: /^Jonas/,
    Bestellungen: /Etikett erstellt/,
    Kundenkarten: /Standard|Premium/,
    Zahlungen: /GROSS/,
    Bankdateien: /^Lastschriften/,
  }

  for (const [section, row] of Object.entries(rows)) {
    await page.setViewportSize({ width: 320, height: 820 })
    await button(page, new RegExp(`^${section}`)).click()
    await inspect(page, `narrow-${section}`)
    await button(page, row).first().click()
    await expect(heading(page, section)).toBeHidden()
    expect((await heading(page, "Protokoll").boundingBox()).width).toBeGreaterThan(240)
    await inspect(page, `narrow-${section}-record`)

    await page.setViewportSize(tablet)
    await expect(heading(page, section)).toBeVisible()
    await expect(heading(page, "Protokoll")).toBeVisible()
    await inspect(page, `wide-${section}`)
    await page.setViewportSize({ width: 390, height: 820 })
    await button(page, "Zurück").click()
    await button(page, "Zurück").click()
  }
  await inspect(page, "narrow-sections")
  await button(page, "Zum Shop").click()
  await expect(tab(page, "Damen")).toBeVisible()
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
