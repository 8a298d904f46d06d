import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { addDays, berlinToday, writeDate } from "@zwirn/contract/typedDate"
import sharp from "sharp"
import { DEMO_PASSWORD, demoLogins } from "../../dev/demo/logins"
import { photoOfReceipt } from "../support/cards"
import { addCustomer } from "../support/people"
import { expect, test } from "./support/journey"
import { button, field, fill, inspect, openAs, radio, text } from "./support/steps"

async function fillReceipt(page, number, amount) {
  await button(page, "Filiale: Bitte wählen").click()
  await field(page, "Stadt oder Filiale").fill("hamburg")
  await radio(page, /^Hamburg/)
    .first()
    .click()
  await button(page, "Gestern").click()
  await fill(page, { Bonnummer: number, "Gesamtbetrag in €": amount })
}

async function chooseFile(page, file) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Galerie").click()])
  await chooser.setFiles({ name: "bon.jpg", mimeType: "image/jpeg", ...file })
}

test("Acceptance 8: a receipt that is submitted again is refused as a duplicate", async ({ page, shop }) => {
  const jonas = await addCustomer(shop, { card: "active" })
  await openAs(page, jonas.email, "/card/receipts")
  await inspect(page, "receipts-empty")
  await button(page, "Kassenbon nachtragen").click()
  await fillReceipt(page, "AB001234", "49,9")
  await button(page, "Bon einreichen").click()
  await expect(text(page, "Eingereicht")).toBeVisible()
  await expect(text(page, "49,90 €")).toBeVisible()

  await button(page, "Kassenbon nachtragen").click()
  await fillReceipt(page, "ab-0012 34", "49.90 €")
  await button(page, "Bon einreichen").click()

  await expect(text(page, "Dieser Kassenbon wurde bereits eingetragen.")).toBeVisible()
  await inspect(page, "receipt-duplicate")
  expect((await shop.call(receiptRoutes.mine, {}, jonas)).items).toHaveLength(1)
})

test("the form keeps its content through every refusal, and sends a large photo scaled down", async ({
  page,
  context,
  shop,
}) => {
  const jonas = await addCustomer(shop, { card: "active" })
  await page.setViewportSize({ width: 320, height: 844 })
  await openAs(page, jonas.email, "/card/receipts/new")
  await fill(page, { Kaufdatum: "31.2.", "Gesamtbetrag in €": "0" })
  await button(page, "Bon einreichen").click()
  const objections = [/füllen Sie/, /gültiges Datum/, /füllen Sie/, /größer als 0/, /oben die Filiale/]
  await expect(page.getByRole("alert")).toHaveText(objections)
  await inspect(page, "receipt-errors-narrow")
  await button(page, "Filiale: Bitte wählen").click()
  await inspect(page, "receipt-stores-narrow")
  await button(page, "Schließen").click()

  await fillReceipt(page, "4711", "1.299,00")
  await chooseFile(page, { buffer: Buffer.from("%PDF-1.7") })
  await expect(text(page, "Diese Datei lässt sich nicht als Foto öffnen.")).toBeVisible()
  await chooseFile(page, { buffer: Buffer.from(await photoOfReceipt(4000, 3000), "base64") })
  await expect(button(page, "Foto entfernen")).toBeVisible()
  await field(page, "Kaufdatum").fill(writeDate(addDays(berlinToday(), -91)))
  await button(page, "Bon einreichen").click()
  await expect(text(page, "höchstens 90 Tage zurückliegen")).toBeVisible()
  await button(page, "Heute").click()

  await context.setOffline(true)
  await button(page, "Bon einreichen").click()
  await expect(text(page, "Sie sind offline.")).toBeVisible()
  await inspect(page, "receipt-offline-narrow")
  await context.setOffline(false)
  await button(page, "Erneut versuchen").click()

  await expect(text(page, "1.299,00 €")).toBeVisible()
  const [{ id: claimId }] = (await shop.call(receiptRoutes.mine, {}, jonas)).items
  const stored = await shop.call(receiptRoutes.photo, { claimId }, jonas)
  expect(await sharp(stored).metadata()).toMatchObject({ width: 1500, height: 2000 })
})

test("the list shows decisions with their note, and an approved claim joins the purchases", async ({ page, shop }) => {
  const { email } = demoLogins.cardHolder
  await openAs(page, email, "/card", DEMO_PASSWORD)
  await expect(text(page, "1 Bon wird geprüft")).toBeVisible()
  await inspect(page, "card")
  await button(page, /^Meine Kassenbons/).click()
  await expect(text(page, "lag Ihre Karte schon an der Kasse vor")).toBeVisible()
  await inspect(page, "receipts")
  await button(page, /^Foto ansehen/).click()
  await expect(page.getByRole("img", { name: "Foto des Bons" })).toHaveJSProperty("naturalWidth", 900)
  await inspect(page, "receipt-photo")
  await button(page, "Schließen").click()
  await button(page, "Zurück").click()

  const agent = await addCustomer(shop, { role: "agent" })
  const [{ id: claimId }] = (await shop.call(receiptRoutes.search, { q: email, status: "submitted" }, agent)).items
  await shop.call(receiptRoutes.decide, { claimId, status: "approved" }, agent)

  await button(page, /^Meine Kassenbons/).click()
  await expect(text(page, /^Genehmigt$/)).toHaveCount(2)
  await button(page, "Zurück").click()
  await button(page, /^Einkäufe mit Karte/).click()
  await expect(text(page, "129,85 €")).toBeVisible()
  await inspect(page, "card-purchases")
})
