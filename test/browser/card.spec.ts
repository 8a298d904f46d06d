import { cardRoutes } from "@zwirn/contract/cards/routes"
import { formatEan } from "@zwirn/contract/ean"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { readFile } from "node:fs/promises"
import { createRequire } from "node:module"
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader"
import { addRegistryCard } from "../support/cards"
import { change, orderFor, sync } from "../support/carts"
import { addVariant } from "../support/goods"
import { addCustomer } from "../support/people"
import { expect, test } from "./support/journey"
import { button, field, fill, inspect, openAs, putInCart, radio, tab, text } from "./support/steps"

const wasmBinary = await readFile(createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm"))
prepareZXingModule({ overrides: { wasmBinary } })

const barcode = (page) => page.getByRole("img", { name: /^Barcode/ })
const screenIsBright = (page) => page.locator("html[data-brightness=full]")
const amountBeside = (page, label) => page.getByText(label, { exact: true }).filter({ visible: true }).locator("..")
const cardNumberOf = async (shop, person) => (await shop.call(cardRoutes.mine, {}, person)).card.cardNumber

/** What ZXing, which shares no code with the app, reads from a picture of the screen. */
async function scanScreen(page) {
  await expect(barcode(page)).toBeVisible()
  return (await readBarcodes(await page.screenshot(), { formats: ["EAN13"] })).map((code) => code.text)
}

test.use({ deviceScaleFactor: 2 })

test("Acceptance 3: linking a card takes the shipping fee off the cart, and member prices apply", async ({
  page,
  shop,
}) => {
  const { cardNumber } = await addRegistryCard(shop)
  await openAs(page, (await addCustomer(shop)).email, "/")
  await putInCart(page, await addVariant(shop, { price: 8000, memberPrice: 7200 }))
  await expect(amountBeside(page, "Zwischensumme")).toContainText("80,00 €")
  await expect(amountBeside(page, "Versand")).toContainText("4,95 €")
  await inspect(page, "cart-without-card")

  await button(page, /^Mit Kundenkarte 12,95\s€ sparen/).click()
  await inspect(page, "card-offer")
  await button(page, "Karte verknüpfen").click()
  await fill(page, { Kartennummer: formatEan(cardNumber), Geburtsdatum: "4.12.88" })
  await button(page, "Karte verknüpfen").click()
  await expect(text(page, "Kartennummer und Geburtsdatum passen nicht zusammen.")).toBeVisible()
  await expect(text(page, "4. Dezember 1988")).toBeVisible()
  await inspect(page, "card-link")
  await field(page, "Geburtsdatum").fill("12041988")
  await button(page, "Karte verknüpfen").click()

  await expect(amountBeside(page, "Zwischensumme")).toContainText("72,00 €")
  await expect(amountBeside(page, "Versand")).toContainText("0,00 €")
  await inspect(page, "cart-with-card")
  await button(page, "Zurück").click()
  await expect(button(page, "In den Warenkorb")).toBeVisible()
  await expect(text(page, "Ihr Kartenpreis").last()).toBeVisible()
  await expect(text(page, "80,00 €")).toHaveCount(0)
})

test("Acceptance 10: in airplane mode the card opens from a cold start, and checkout says why it can't", async ({
  page,
  context,
  shop,
}) => {
  const [jonas, card] = [await addCustomer(shop), await addRegistryCard(shop, { tier: "premium" })]
  const coat = await addVariant(shop, { price: 19_000, memberPrice: 17_100 })
  await shop.call(cardRoutes.link, card, jonas)
  await shop.call(orderRoutes.place, orderFor(await sync(shop, jonas, change(coat, 3))), jonas)
  await sync(shop, jonas, change(coat, 1))
  await openAs(page, jonas.email, "/")
  await expect(button(page, "Warenkorb, 1 Artikel")).toBeVisible()
  await page.waitForLoadState("networkidle")

  // A phone has the app's code on board, so only the server is cut off while it starts.
  await context.route(`${shop.url}/**`, (route) => route.abort("internetdisconnected"))
  await page.reload()
  await tab(page, "Karte").click()

  expect(await scanScreen(page)).toEqual([card.cardNumber])
  await expect(amountBeside(page, "Bisher gespart")).toContainText("61,95 €")
  await expect(screenIsBright(page)).toHaveCount(1)
  await inspect(page, "card-offline")

  await context.setOffline(true)
  await button(page, "Warenkorb, 1 Artikel").click()
  await button(page, "Zur Kasse").click()
  await expect(text(page, "Sie sind offline.")).toBeVisible()
  await expect(screenIsBright(page)).toHaveCount(0)
})

test("a new card can be read on a small screen, and leaves the phone on sign-out", async ({ page, shop }) => {
  const mara = await addCustomer(shop)
  await page.setViewportSize({ width: 320, height: 640 })
  await openAs(page, mara.email, "/account")
  await radio(page, "English").click()
  await button(page, "Back").click()
  await tab(page, "Card").click()
  await inspect(page, "card-offer-narrow")
  await button(page, "Apply for card").click()
  await field(page, "Date of birth").fill("17/5/1990")
  await inspect(page, "card-apply-narrow")
  await button(page, "Apply for free").click()

  const scanned = await scanScreen(page)
  expect(scanned).toEqual([await cardNumberOf(shop, mara)])
  await inspect(page, "card-narrow")

  await button(page, /^My account/).click()
  await button(page, "Sign out").click()
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(scanned[0])
  await button(page, "Back").click()
  await expect(button(page, "Sign in")).toBeVisible()
  await expect(barcode(page)).toHaveCount(0)
})

test("a card that is blocked meanwhile loses its prices and its barcode", async ({ page, shop }) => {
  const jonas = await addCustomer(shop, { card: "active" })
  const { productId } = await addVariant(shop, { price: 8000, memberPrice: 7200 })
  await openAs(page, jonas.email, `/products/${productId}`)
  await expect(text(page, "Ihr Kartenpreis").last()).toBeVisible()
  await page.waitForLoadState("networkidle")

  await shop.db.run("UPDATE loyalty_cards SET status = 'blocked' WHERE user_id = $1", [jonas.id])
  await button(page, "In den Warenkorb").click()

  await expect(text(page, "Mit Karte 72,00 €")).toBeVisible()
  await button(page, "Zurück").click()
  await tab(page, "Karte").click()
  await expect(text(page, "Diese Karte ist gesperrt.")).toBeVisible()
  await expect(barcode(page)).toHaveCount(0)
  await inspect(page, "card-blocked")
})
