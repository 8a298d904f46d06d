import { formatEan } from "@zwirn/contract/ean"
import { rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import sharp from "sharp"
import { serveTags } from "../../dev/tags/serveTags"
import { tagSheet } from "../../dev/tags/tagSheet"
import { addProduct } from "../support/goods"
import { addCustomer } from "../support/people"
import { expect, test } from "./support/journey"
import { button, field, fill, heading, inspect, link, radio, signIn, tab, text } from "./support/steps"

// Chromium reads this file whenever its camera starts.
const CAMERA_FILE = join(tmpdir(), `zwirn-camera-${process.pid}.mjpeg`)
const CLOTH = "#a9865b"

test.use({
  launchOptions: async ({ launchOptions }, provide) =>
    provide({
      ...launchOptions,
      args: ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${CAMERA_FILE}`],
    }),
})
test.afterEach(() => rm(CAMERA_FILE, { force: true }))

const COAT = { brand: "Nordkante", name: "Trenchcoat" }

async function addCoat(shop) {
  const sizes = [{ size: "S", stock: 0 }, { size: "M" }, { size: "L" }]
  const { images } = await shop.db.one("SELECT images FROM colourways ORDER BY id LIMIT 1")
  const variants = sizes.map((size) => ({ ...size, colour: "Camel", image: images[0] }))
  return (await addProduct(shop, { ...COAT, variants })).variants
}

/** A variant's swing tag, askew and a little out of focus. */
async function drawTag(context, variant) {
  const sheet = await context.newPage()
  await sheet.setContent(`${tagSheet([{ ...COAT, ...variant, note: "" }])}<style>main { zoom: 2.5 }</style>`)
  const tag = await sheet.locator("article").screenshot()
  await sheet.close()
  return sharp(tag).rotate(-7, { background: CLOTH }).blur(0.7).extend({ bottom: 220, background: CLOTH }).toBuffer()
}

const onCloth = (tag) =>
  sharp({ create: { width: 960, height: 1280, channels: 3, background: CLOTH } })
    .composite(tag ? [{ input: tag }] : [])
    .jpeg()
    .toBuffer()

async function pointCameraAt(context, tag) {
  await writeFile(CAMERA_FILE, await onCloth(tag))
  await context.grantPermissions(["camera"])
}

async function choosePhoto(page, buffer) {
  const chooser = page.waitForEvent("filechooser")
  await button(page, "Foto auswählen").click()
  await (await chooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer })
}

async function typeNumber(page, number) {
  await field(page, "Nummer unter dem Barcode").fill(number)
  await button(page, "Artikel suchen").click()
}

const shutter = (page) => button(page, "Barcode fotografieren")

test("a shopper photographs a tag, picks another size and orders it", async ({ page, shop, context }) => {
  const [, medium, large] = await addCoat(shop)
  const customer = await addCustomer(shop)
  await pointCameraAt(context, await drawTag(context, medium))
  await page.goto("/")
  await tab(page, "Scannen").click()
  await expect(shutter(page)).toBeEnabled()
  await inspect(page, "scanner")
  await shutter(page).click()

  await expect(radio(page, "Größe M")).toBeChecked()
  await expect(page.locator("video")).toHaveCount(0)
  await inspect(page, "scanned-product")
  await radio(page, "Größe L").click()
  await button(page, "In den Warenkorb").click()
  await button(page, "Warenkorb, 1 Artikel").click()
  await button(page, "Zur Kasse").click()
  await signIn(page, customer.email)
  await fill(page, { "Straße und Hausnummer": "Zeil 1", PLZ: "60313", Ort: "Frankfurt am Main" })
  await button(page, "Zahlungspflichtig bestellen").click()

  await expect(heading(page, "Vielen Dank für Ihre Bestellung")).toBeVisible()
  const ordered = "SELECT variant_id FROM order_items JOIN orders o ON o.id = order_id WHERE o.user_id = $1"
  expect(await shop.db.all(ordered, [customer.id])).toEqual([{ variant_id: large.id }])
})

test("Acceptance 5: without the camera, the scanner explains why and takes a typed number", async ({
  page,
  shop,
  context,
}) => {
  const [small, medium] = await addCoat(shop)
  await context.grantPermissions([])
  await page.goto("/")
  await tab(page, "Scannen").click()
  await expect(text(page, "Zwirn braucht die Kamera")).toBeVisible()
  await expect(button(page, "Einstellungen öffnen")).toBeVisible()
  await inspect(page, "scanner-denied")

  await typeNumber(page, "4006381333932")
  await expect(text(page, "Eine Ziffer stimmt nicht.")).toBeVisible()
  await typeNumber(page, "4006381333931")
  await expect(text(page, "Artikel nicht im Online-Sortiment gefunden.")).toBeVisible()
  await inspect(page, "scanner-unknown")

  await typeNumber(page, formatEan(medium.ean))
  await expect(heading(page, "Trenchcoat")).toBeVisible()
  await expect(radio(page, "Größe M")).toBeChecked()

  await button(page, "Zurück").click()
  await typeNumber(page, small.ean)
  await expect(radio(page, "Größe S, online nicht verfügbar")).toBeChecked()
  await expect(text(page, "Online nicht verfügbar")).toBeVisible()
  await expect(radio(page, "Größe L")).toBeVisible()

  await page.goto("/scan/recent")
  await expect(link(page, /^Nordkante, Trenchcoat/)).toHaveText([/Camel · S/, /Camel · M/])
  await inspect(page, "recent-scans")
  await button(page, "Alle entfernen").click()
  await button(page.getByRole("dialog"), "Alle entfernen").click()
  await expect(heading(page, "Noch nichts gescannt")).toBeVisible()
  await inspect(page, "recent-scans-empty")
})

test("a label that is read without reception is looked up when it returns", async ({ page, shop, context }) => {
  const [, medium] = await addCoat(shop)
  await pointCameraAt(context, await drawTag(context, medium))
  await page.goto("/scan")
  await expect(shutter(page)).toBeEnabled()

  await context.setOffline(true)
  await shutter(page).click()
  await expect(text(page, "Sie sind offline. Die Nummer ist notiert")).toBeVisible()
  await expect(button(page, "Zuletzt gescannt, 1 wartet auf Empfang")).toBeVisible()
  await inspect(page, "scanner-offline")

  await context.setOffline(false)
  await expect(button(page, "Artikel ansehen")).toBeVisible()
  await inspect(page, "scanner-found-later")
  await button(page, "Artikel ansehen").click()
  await expect(radio(page, "Größe M")).toBeChecked()
})

test("on a small phone, misses lead from a hint to typing the number", async ({ page, shop, context }) => {
  const [, , large] = await addCoat(shop)
  await pointCameraAt(context, undefined)
  await page.setViewportSize({ width: 667, height: 375 })
  await page.goto("/scan")
  await shutter(page).click()
  await expect(text(page, "Kein Barcode erkannt.")).toBeVisible()
  await inspect(page, "scanner-sideways")

  await page.setViewportSize({ width: 320, height: 568 })
  await page.getByRole("switch", { name: "Licht" }).check()
  await shutter(page).click()
  await expect(text(page, "Wieder kein Barcode.")).toBeVisible()
  await inspect(page, "scanner-missed")
  await button(page, "Nummer eintippen").click()
  await inspect(page, "scanner-typing")
  await typeNumber(page, large.ean)
  await expect(radio(page, "Größe L")).toBeChecked()
})

test("the gallery reads the demo's tags, and says so when a file is no picture", async ({
  page,
  shop,
  browser,
  context,
}) => {
  const tags = await serveTags(shop.db, 0)
  const sheet = await browser.newPage({ viewport: { width: 800, height: 1100 }, deviceScaleFactor: 3 })
  await sheet.goto(tags.url)
  await expect(sheet.locator("article")).toHaveCount(12)
  if (process.env.SCREENSHOTS) await sheet.screenshot({ path: `${process.env.SCREENSHOTS}/tags.png`, scale: "css" })
  const soldOut = sheet.locator("figure", { hasText: "sold out" }).first()
  const [name, picture] = [
    await soldOut.locator("span").first().innerText(),
    await soldOut.screenshot({ type: "jpeg" }),
  ]
  await sheet.close().then(tags.close)

  await pointCameraAt(context, undefined)
  await page.goto("/scan")
  await choosePhoto(page, Buffer.from("no picture"))
  await expect(text(page, "Das Foto ließ sich nicht verarbeiten.")).toBeVisible()
  await choosePhoto(page, await sharp(picture).rotate(-90).withMetadata({ orientation: 6 }).toBuffer())
  await expect(heading(page, name)).toBeVisible()
  await expect(text(page, "Online nicht verfügbar")).toBeVisible()
})
