import sharp from "sharp"
import { DEMO_PASSWORD, demoLogins } from "../../dev/demo/logins"
import { addProduct, changeVariant } from "../support/goods"
import { expect, test } from "./support/journey"
import { button, checkbox, field, fill, heading, inspect, link, openAs, radio, tab, text, tiles } from "./support/steps"

const TABLET = { width: 1180, height: 820 }
const PHONE = { width: 390, height: 844 }

const openConsole = (page, path) => openAs(page, demoLogins.merchandiser.email, `/console/${path}`, DEMO_PASSWORD)

const addDress = (shop) =>
  addProduct(shop, { name: "Nebelkleid", variants: ["S", "M"].map((size) => ({ size, colour: "Frühnebel" })) })

async function upload(page, source) {
  const drawn = sharp({ create: { width: 1600, height: 1000, channels: 3, background: "#35524a" } })
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, source).click()])
  const file = { name: "bild.png", mimeType: "image/png", buffer: await drawn.png().toBuffer() }
  await Promise.all([page.waitForResponse(/\/pictures\/\w{32}/), chooser.setFiles(file)])
  await expect(button(page, source)).toHaveAttribute("aria-busy", "false")
}

async function save(page, label = "Speichern") {
  await button(page, label).click()
  await expect(button(page, "Speichern")).toBeDisabled()
}

async function inspectOnBoth(page, name) {
  await page.setViewportSize(PHONE)
  await inspect(page, `${name}-phone`)
  await page.setViewportSize(TABLET)
  await inspect(page, name)
}

test.use({ viewport: TABLET })

test("a merchandiser publishes a campaign and an outfit and changes a price, and a shopper sees them", async ({
  page,
  shop,
}) => {
  test.slow()
  await addDress(shop)
  await openConsole(page, "products")
  await field(page, "Name, Marke oder EAN").fill("nebelkleid")
  await button(page, /^Nebelkleid/).click()
  await field(page, "Sale-Preis, Größe S").fill("33,61")
  await button(page, "Alle Größen").click()
  await save(page)
  await expect(text(page, /Sale-Preis \(.*\): – → 33,61\s€/)).toBeVisible()

  await button(page, "Einer Farbfamilie zuordnen").click()
  await radio(page, "Grau").click()
  await save(page)
  await inspect(page, "colour")

  await tab(page, "Aktionen").click()
  await button(page, "Neu").click()
  await button(page, "Veröffentlichen").click()
  await expect(text(page, "Bitte wählen Sie ein Bild.")).toBeVisible()
  await upload(page, "Aus Datei")
  const today = new Date().toLocaleDateString("de-DE", { timeZone: "Europe/Berlin" })
  await fill(page, { Titel: "Graue Tage", Beginn: today, "Beginn: Uhrzeit": "0" })
  await radio(page, "Damen").click()
  await button(page, "Filter").click()
  await checkbox(page, /^Grau/).click()
  await button(page, /Artikel (an)?zeigen/).click()
  await inspectOnBoth(page, "campaign-new")
  await save(page, "Veröffentlichen")

  await button(page, /^Neue Kleider/).click()
  await button(page, "Absagen").click()
  await button(page, "Aktion absagen").click()
  await expect(text(page, "Abgesagt: ja")).toBeVisible()
  await inspect(page, "campaign-cancelled")

  await tab(page, "Outfits").click()
  await button(page, "Neu").click()
  await field(page, "Titel").fill("Morgen am Fluss")
  await upload(page, "Aus Fotos")
  await button(page, "Teile hinzufügen").click()
  await field(page, "Name, Marke, Farbe oder EAN").fill("nebelkleid")
  await checkbox(page, /^Nebelkleid/).click()
  await inspect(page, "outfit-search")
  await button(page, /^Fertig/).click()
  await checkbox(page, /^Im Shop zeigen/).click()
  await save(page)
  await inspectOnBoth(page, "outfit-new")

  await button(page, /^Konto von/).click()
  await button(page, "Abmelden").click()
  await page.setViewportSize(PHONE)
  await page.goto("/women")
  await link(page, /^Morgen am Fluss/).click()
  await expect(text(page, /33,61\s€/).first()).toBeVisible()
  await page.goto("/women")
  await link(page, /Graue Tage/).click()
  await expect(tiles(page).first()).toHaveAccessibleName(/Nebelkleid.*33,61\s€/)
})

test("a save that a feed has overtaken shows the feed's changes under one's own", async ({ page, shop }) => {
  const { id, variants } = await addDress(shop)
  await openConsole(page, `products/${id}`)
  await fill(page, { "Preis, Größe S": "45", "Bestand, Größe M": "7" })
  await changeVariant(shop, variants[0], { price: 4800, stock: 2 })
  await changeVariant(shop, variants[1], { price: 4900 })

  await button(page, "Speichern").click()
  await expect(text(page, "Inzwischen geändert zu „48,00“.")).toBeVisible()
  await expect(field(page, "Preis, Größe M")).toHaveValue("49,00")
  await inspect(page, "product-overtaken")
  await save(page)
  const saved = "SELECT price, shelf_stock FROM variants WHERE colourway_id = $1 ORDER BY number"
  expect(await shop.db.all(saved, [variants[0].colourwayId])).toEqual([
    { price: 4500, shelf_stock: 2 },
    { price: 4900, shelf_stock: 7 },
  ])
})

test("on a phone, a merchandiser adds a product, a discount code and a store", async ({ page, shop }) => {
  test.slow()
  await page.setViewportSize(PHONE)
  await openConsole(page, "products/new")
  await fill(page, { Name: "Deichmantel", "Name der Farbe": "Marine" })
  await button(page, /^Marke:/).click()
  await field(page, "Suchen").fill("Wattwerk")
  await button(page, "„Wattwerk“ neu anlegen").click()
  await checkbox(page, "Herren").click()
  await button(page, "Speichern").click()
  await expect(text(page, "Bitte fügen Sie mindestens eine Größe hinzu.")).toBeVisible()
  await field(page, "Neue Größen").fill("48, 48,5")
  await button(page, "Hinzufügen").click()
  await fill(page, { "Preis, Größe 48": "1.299,00", "Kartenpreis, Größe 48": "1300", "Bestand, Größe 48,5": "2" })
  await button(page, "Alle Größen").click()
  await button(page, "Speichern").click()
  await expect(text(page, "Kartenpreis: Er muss unter dem Preis liegen.")).toBeVisible()
  await inspect(page, "product-refused")
  await fill(page, { "Kartenpreis, Größe 48": "", "Kartenpreis, Größe 48,5": "" })
  await save(page)

  await page.goto("/console/codes/new")
  await radio(page, "Betrag").click()
  await fill(page, { Code: "deich", "Rabatt in €": "33,61" })
  await save(page)
  await field(page, "Höchstens insgesamt").fill("100")
  await save(page)
  await inspect(page, "code-phone")
  const code = await shop.db.one("SELECT value, max_uses FROM discount_codes WHERE code = 'DEICH'")
  expect(code).toEqual({ value: 3361, max_uses: 100 })

  await page.goto("/console/stores/new")
  await fill(page, { Name: "Aachen Markt", Filialnummer: "ac9", Stadt: "Aachen", Montag: "ganztags" })
  await fill(page, { Breitengrad: "50,776", Längengrad: "6,083" })
  await button(page, "Speichern").click()
  await expect(text(page, /Bitte schreiben Sie Zeiten/)).toBeVisible()
  await field(page, "Montag").fill("9.30-18")
  await button(page, "Alle Tage wie Montag").click()
  await save(page)
  await expect(heading(page, "Aachen Markt")).toBeVisible()
  await expect(field(page, "Samstag")).toHaveValue("09:30–18:00")
  await inspect(page, "store-phone")

  await page.goto("/products?brand=Wattwerk")
  await expect(tiles(page)).toHaveAccessibleName(/Deichmantel.*1\.299,00\s€/)
})
