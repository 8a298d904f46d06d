import { readFile, writeFile } from "node:fs/promises"
import { codesInPicture, firstPageOf } from "../support/independentReader"
import { addCode, deliveredOrder, fillCart, IBAN, placeOrder, readOrder, tellWarehouse } from "../support/orders"
import { addCustomer, ADDRESS } from "../support/people"
import { expect, test } from "./support/journey"
import { button, checkbox, field, fill, heading, inspect, link, openAs, radio, text } from "./support/steps"

const placeOrderButton = (page) => button(page, "Zahlungspflichtig bestellen")

/** Two pieces of the demo shop, so that the screens have pictures. */
const demoPieces = (shop) =>
  shop.db.all(
    "SELECT DISTINCT ON (colourway_id) id FROM variants WHERE online_stock > 2 ORDER BY colourway_id DESC LIMIT 2",
  )

async function openCheckout(page, shop) {
  const customer = await addCustomer(shop)
  await fillCart(shop, customer, { items: [{ price: 6000 }, { price: 4000 }] })
  await openAs(page, customer.email, "/checkout")
  await fill(page, { "Straße und Hausnummer": ADDRESS.street, PLZ: ADDRESS.postcode, Ort: ADDRESS.city })
}

test("Acceptance 6: an item of an order delivered 29 days ago is returned, with a PDF label", async ({
  page,
  shop,
}) => {
  const customer = await addCustomer(shop)
  const address = { ...ADDRESS, name: "Şahin Łukasiewicz-Groß" }
  const order = await deliveredOrder(shop, customer, { daysAgo: 29, items: await demoPieces(shop), address })
  await openAs(page, customer.email, "/account")
  await button(page, /^Bestellungen/).click()
  await link(page, new RegExp(`^${order.number}`)).click()
  await expect(text(page, "noch 1 Tag")).toBeVisible()
  await inspect(page, "order")
  await page.getByRole("img", { name: /GiroCode/ }).scrollIntoViewIfNeeded()
  await inspect(page, "order-payment")

  await button(page, "Artikel zurückgeben").click()
  await checkbox(page, "Zurückgeben").first().click()
  await radio(page, "Passt nicht").click()
  await inspect(page, "new-return")
  await button(page, "Rückgabe anmelden").click()
  await expect(text(page, "Etikett erstellt")).toBeVisible()
  await inspect(page, "return")

  const [requested] = (await readOrder(shop, customer, order)).returns
  expect(requested).toMatchObject({ status: "label_issued", items: [{ qty: 1, reason: "size" }] })
  const dropOff = { format: "QRCode", text: requested.label.dropOffCode }
  expect(await codesInPicture(await page.screenshot())).toEqual([dropOff])

  const [labelTab] = await Promise.all([page.waitForEvent("popup"), button(page, "Retourenetikett (PDF)").click()])
  await expect(labelTab.getByText(address.name)).toBeVisible()
  const printed = await firstPageOf(await labelTab.pdf({ preferCSSPageSize: true }))
  if (process.env.SCREENSHOTS) await writeFile(`${process.env.SCREENSHOTS}/label.png`, Buffer.from(printed))
  expect(await codesInPicture(printed)).toEqual(
    expect.arrayContaining([dropOff, { format: "Code128", text: requested.label.parcelNumber }]),
  )

  await tellWarehouse(shop, "return.received", requested)
  await page.goto("/orders")
  await expect(link(page, /Retoure: (Eingegangen|Erstattet)/)).toBeVisible()
  await expect(text(page, "Etikett erstellt")).toHaveCount(0)
  await inspect(page, "orders")
})

test("Acceptance 7: an order delivered 31 days ago has its invoice, but no return button", async ({ page, shop }) => {
  const customer = await addCustomer(shop)
  const order = await deliveredOrder(shop, customer, { daysAgo: 31 })
  await openAs(page, customer.email, `/orders/${order.id}`)
  await expect(text(page, "Die Rückgabefrist endete am")).toBeAttached()
  await expect(button(page, "Artikel zurückgeben")).toHaveCount(0)

  const [download] = await Promise.all([page.waitForEvent("download"), button(page, /^Rechnung \(PDF\)/).click()])
  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF-/)
})

test("an order is cancelled, and a contract is withdrawn from", async ({ page, shop }) => {
  const customer = await addCustomer(shop)
  const [delivered, fresh] = [await deliveredOrder(shop, customer), await placeOrder(shop, customer)]
  await openAs(page, customer.email, `/orders/${fresh.id}`)
  await button(page, "Bestellung stornieren").click()
  await button(page, "Ja, stornieren").click()
  await expect(text(page, "Nichts zu zahlen")).toBeAttached()

  await page.goto(`/orders/${delivered.id}`)
  await button(page, "Vertrag widerrufen").click()
  await inspect(page, "withdrawal")
  await button(page, "Widerruf bestätigen").click()
  await expect(text(page, /Ihr Widerruf ist am .* Uhr eingegangen/)).toBeVisible()
  await expect(button(page, /^Retoure R-.*Etikett erstellt/)).toBeVisible()
})

test("an order is placed by direct debit, with a discount code", async ({ page, shop }) => {
  const code = await addCode(shop)
  await openCheckout(page, shop)
  await button(page, "Rabattcode Einlösen").click()
  await field(page, "Ihr Code").fill("gibtsnicht")
  await button(page, "Einlösen").click()
  await expect(page.getByRole("dialog").getByRole("alert")).toBeVisible()
  await field(page, "Ihr Code").fill(` ${code.toLowerCase()} `)
  await button(page, "Einlösen").click()
  await expect(text(page, /^94,95.€$/)).toBeVisible()

  await radio(page, /^SEPA-Lastschrift/).click()
  await field(page, "IBAN").fill(IBAN.toLowerCase().replace(/.{4}/g, "$& "))
  await placeOrderButton(page).click()
  await text(page, "Bitte erteilen Sie das Mandat.").scrollIntoViewIfNeeded()
  await inspect(page, "checkout-debit")
  await checkbox(page, /^Ich erteile/).click()
  await placeOrderButton(page).click()

  await expect(heading(page, "Vielen Dank für Ihre Bestellung")).toBeVisible()
  await expect(text(page, `•••• ${IBAN.slice(-4)}`)).toBeAttached()
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(IBAN)
})

test("a declined card keeps the cart, and a late answer is waited for", async ({ page, shop }) => {
  await openCheckout(page, shop)
  await radio(page, /^Testkarte/).click()
  await radio(page, "Karte wird abgelehnt").click()
  await placeOrderButton(page).click()
  await expect(text(page, "Ihre Bank hat die Zahlung abgelehnt.")).toBeVisible()
  await expect(button(page, "Warenkorb, 2 Artikel")).toBeVisible()

  await radio(page, "Antwort kommt spät").click()
  await placeOrderButton(page).click()
  await expect(heading(page, "Wir warten auf Ihre Zahlung")).toBeVisible()
  shop.card.answer((await shop.db.one("SELECT id FROM orders ORDER BY serial DESC LIMIT 1")).id, "succeed")
  await expect(heading(page, "Vielen Dank für Ihre Bestellung")).toBeVisible()
})
