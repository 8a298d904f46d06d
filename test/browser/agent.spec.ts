import { cardRoutes } from "@zwirn/contract/cards/routes"
import { formatEan } from "@zwirn/contract/ean"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { supportRoutes } from "@zwirn/contract/support/routes"
import { DEMO_PASSWORD, demoLogins } from "../../dev/demo/logins"
import { receipt } from "../support/cards"
import { byCard, deliveredOrder, placeOrder, readOrder, requestReturn, tellWarehouse } from "../support/orders"
import { addCustomer } from "../support/people"
import { expect, test } from "./support/journey"
import { confirm, downloaded, openConsole, TABLET } from "./support/staff"
import { button, field, fill, heading, inspect, openAs, radio, signIn, tab, text } from "./support/steps"

test.use({ viewport: TABLET })

const customer = (shop, more = {}) =>
  addCustomer(shop, { firstName: "Ida", lastName: "Müller", email: "ida.mueller@kunden.example", ...more })

async function signOut(page) {
  await button(page, /^Konto von/).click()
  await button(page, "Abmelden").click()
  await expect(button(page, "Anmelden")).toBeVisible()
}

test("Acceptance 9: an agent approves a claim, and the customer's list shows it approved", async ({ page }) => {
  await page.goto("/sign-in")
  await signIn(page, demoLogins.agent.email, DEMO_PASSWORD)
  await tab(page, "Kassenbons, 1 offen").click()
  await button(page, /^Jonas Albrecht/).click()
  await expect(page.getByRole("img", { name: "Foto des Bons" })).toHaveJSProperty("naturalWidth", 900)
  await inspect(page, "claim")
  await button(page, "Foto vergrößern").click()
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

  await openConsole(page, "agent", "tickets")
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
  await openConsole(page, "agent", "orders")
  await page.getByRole("searchbox").fill("niemand")
  await expect(heading(page, "Keine Treffer")).toBeVisible()
  await button(page, "Suche löschen").click()
  await page.getByRole("searchbox").fill("mueller")
  await button(page, /^Ida Müller/).click()

  await button(page, "Versand erfassen").click()
  await fill(page, { "Paketdienst (optional)": "DHL", "Sendungsnummer (optional)": "0034043416" })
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
  expect(await downloaded(page, /^Rechnung \(PDF\)/)).toMatch(/^%PDF/)
})

test("an agent is told when a colleague was first, on a claim and on a card", async ({ page, shop }) => {
  const [ida, colleague] = [await customer(shop, { card: "active" }), await addCustomer(shop, { role: "agent" })]
  const { id: claimId } = await shop.call(receiptRoutes.submit, await receipt(shop), ida)
  await openConsole(page, "agent", `claims/${claimId}`)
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

test("an agent closes and reopens a ticket, goes on to the next, and rejects a claim", async ({ page }) => {
  await openConsole(page, "agent", "tickets")
  await button(page, /^Mara Vogel/).click()
  await button(page, "Als erledigt markieren").click()
  await button(page, "Nächster Vorgang").click()
  await expect(heading(page, "Ist meine Retoure angekommen?")).toBeVisible()
  await radio(page, "Erledigt").click()
  await button(page, /^Mara Vogel/).click()
  await field(page, "Ihre Antwort").fill("Ja, bei 30 Grad.")
  await button(page, "Wieder öffnen").click()
  await expect(tab(page, "Anfragen, 2 offen")).toBeVisible()
  await button(page, "Antwort senden").click()
  await expect(tab(page, "Anfragen, 1 offen")).toBeVisible()

  await tab(page, /^Kassenbons/).click()
  await button(page, /^Jonas Albrecht/).click()
  await field(page, "Hinweis an Jonas Albrecht").fill("Der Betrag weicht ab.")
  await button(page, "Ablehnen").click()
  await expect(heading(page, "Alles erledigt")).toBeVisible()
  await page.getByRole("searchbox").fill("0318 52")
  await expect(button(page, /^Jonas Albrecht.*Abgelehnt$/)).toBeVisible()
})

test("an agent cancels an order and rejects a return, and is told if the warehouse was first", async ({
  page,
  shop,
}) => {
  const ida = await customer(shop)
  const [unwanted, shipped, returned] = [
    await placeOrder(shop, ida),
    await placeOrder(shop, ida),
    await deliveredOrder(shop, ida),
  ]
  const sentBack = await requestReturn(shop, ida, returned)
  const open = ({ number }) => button(page, new RegExp(number)).click()
  async function cancel() {
    await button(page, "Bestellung stornieren").click()
    await confirm(page, /stornieren/)
  }

  await openConsole(page, "agent", "orders")
  await radio(page, "Zu versenden").click()
  await open(unwanted)
  await cancel()
  await expect(text(page, /^Lena Brandt · /)).toBeVisible()
  expect((await readOrder(shop, ida, unwanted)).status).toBe("cancelled")

  await open(shipped)
  await expect(heading(page, shipped.number)).toBeVisible()
  await tellWarehouse(shop, "order.shipped", shipped)
  await cancel()
  await expect(page.getByRole("alert")).toHaveText(/stornier/)
  await expect(button(page, "Zustellung erfassen")).toBeVisible()
  await inspect(page, "order-overtaken")
  await button(page, "Schließen").click()
  await expect(page.getByRole("alert")).toHaveCount(0)

  await radio(page, "Retouren").click()
  await open(returned)
  await button(page, "Ablehnen").click()
  await field(page, "Grund der Ablehnung").fill("Das Paket war leer.")
  await button(page, "Retoure ablehnen").click()
  await expect(text(page, `Retoure ${sentBack.code} abgelehnt`)).toBeVisible()
  expect((await readOrder(shop, ida, returned)).returns).toMatchObject([
    { status: "rejected", note: "Das Paket war leer." },
  ])
})

test("an agent lifts a card's block, replaces it and unlinks the new one", async ({ page, shop }) => {
  const ida = await customer(shop, { card: "blocked" })
  const herCard = async () => (await shop.call(cardRoutes.mine, {}, ida)).card
  const lost = await herCard()
  await openConsole(page, "agent", "cards")
  await radio(page, "Gesperrt").click()
  await button(page, /Ida Müller/).click()
  await button(page, "Sperre aufheben").click()
  await expect(text(page, "Sperre aufgehoben")).toBeVisible()

  await button(page, "Ersatzkarte ausstellen").click()
  await confirm(page, "Ersatzkarte ausstellen")
  await expect(heading(page, formatEan(lost.cardNumber))).toBeHidden()
  await expect(heading(page, formatEan((await herCard()).cardNumber))).toBeVisible()

  await button(page, "Vom Konto lösen").click()
  await confirm(page, "Vom Konto lösen")
  await expect(text(page, "Vom Konto gelöst")).toBeVisible()
  expect(await herCard()).toBeNull()
})
