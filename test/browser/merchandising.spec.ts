import sharp from "sharp"
import { addProduct, changeVariant } from "../support/goods"
import { expect, test } from "./support/journey"
import { chooseFile, confirm, openConsole, TABLET } from "./support/staff"
import { button, checkbox, field, fill, heading, inspect, link, radio, tab, text, tiles } from "./support/steps"

const PHONE = { width: 390, height: 844 }

const addDress = (shop) =>
  addProduct(shop, { name: "Nebelkleid", variants: ["S", "M"].map((size) => ({ size, colour: "Frühnebel" })) })

async function upload(page, source, background = "#35524a") {
  const drawn = await sharp({ create: { width: 1600, height: 1000, channels: 3, background } })
    .png()
    .toBuffer()
  await Promise.all([
    page.waitForResponse((answer) => answer.request().method() === "POST"),
    chooseFile(page, source, "bild.png", drawn, "image/png"),
  ])
  await expect(button(page, source)).toHaveAttribute("aria-busy", "false")
}

async function save(page, label = "Speichern") {
  await button(page, label).click()
  await expect(button(page, label)).toBeHidden()
}

test.use({ viewport: TABLET })

test("a merchandiser publishes a campaign and an outfit and changes a price, and a shopper sees them", async ({
  page,
  shop,
}) => {
  test.slow()
  await addDress(shop)
  await openConsole(page, "merchandiser", "products")
  await field(page, "Name, Marke oder EAN").fill("nebelkleid")
  await button(page, /^Nebelkleid/).click()
  await field(page, "Sale-Preis, Größe S").fill("33,61")
  await button(page, "Alle Größen").click()
  await save(page)
  await expect(text(page, /Sale-Preis \(.*\): – → 33,61\s€/)).toBeVisible()

  await button(page, "Einer Farbfamilie zuordnen").click()
  await radio(page, "Grau").click()
  await save(page)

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
  await inspect(page, "campaign-new")
  await save(page, "Veröffentlichen")

  await button(page, /^Neue Kleider/).click()
  await button(page, "Absagen").click()
  await button(page, "Aktion absagen").click()
  await expect(text(page, "Abgesagt: ja")).toBeVisible()

  await tab(page, "Outfits").click()
  await button(page, "Neu").click()
  await field(page, "Titel").fill("Morgen am Fluss")
  await upload(page, "Aus Fotos")
  await button(page, "Teile hinzufügen").click()
  await field(page, "Name, Marke, Farbe, EAN").fill("nebelkleid")
  await checkbox(page, /^Nebelkleid/).click()
  await button(page, /^Fertig/).click()
  await checkbox(page, /^Im Shop zeigen/).click()
  await save(page)
  await inspect(page, "outfit-new")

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
  await openConsole(page, "merchandiser", `products/${id}`)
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
  await openConsole(page, "merchandiser", "products/new")
  await fill(page, { Name: "Deichmantel", "Name der Farbe": "Marine" })
  await button(page, /^Marke:/).click()
  await field(page, "Suchen").fill("Wattwerk")
  await button(page, "„Wattwerk“ neu anlegen").click()
  await checkbox(page, "Herren").click()
  await button(page, "Speichern").click()
  await expect(text(page, "Bitte fügen Sie mindestens eine Größe hinzu.")).toBeVisible()
  await button(page, "Größen hinzufügen").click()
  await field(page, "Neue Größen").fill("48, 48,5")
  await button(page, "2 Größen hinzufügen").click()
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
  await field(page, "Limit insgesamt").fill("100")
  await save(page)
  await expect(text(page, "Limit insgesamt: – → 100")).toBeVisible()
  const code = await shop.db.one("SELECT value, max_uses FROM discount_codes WHERE code = 'DEICH'")
  expect(code).toEqual({ value: 3361, max_uses: 100 })

  await page.goto("/console/stores/new")
  await fill(page, { Name: "Aachen Markt", Filialkürzel: "ac9", Stadt: "Aachen", Montag: "ganztags" })
  await fill(page, { Breitengrad: "50,776", Längengrad: "6,083" })
  await button(page, "Speichern").click()
  await expect(text(page, /Bitte schreiben Sie Zeiten/)).toBeVisible()
  await field(page, "Montag").fill("9.30-18")
  await button(page, "Alle Tage wie Montag").click()
  await save(page)
  await expect(heading(page, "Aachen Markt")).toBeVisible()
  await expect(field(page, "Samstag")).toHaveValue("09:30–18:00")

  await page.goto("/products?brand=Wattwerk")
  await expect(tiles(page)).toHaveAccessibleName(/Deichmantel.*1\.299,00\s€/)
})

test("a merchandiser adds a colour with pictures, renames a brand and drafts a trend", async ({ page, shop }) => {
  const { id } = await addDress(shop)
  await openConsole(page, "merchandiser", `products/${id}`)
  await button(page, "Farbe hinzufügen").click()
  await button(page, "Farbe entfernen").click()
  await expect(button(page, "Speichern")).toBeHidden()
  await button(page, "Farbe hinzufügen").click()
  await fill(page, { "Name der Farbe": "Moos", "Preis, Größe S": "60", "Bestand, Größe S": "3" })
  await button(page, "Alle Größen und Farben").click()
  await button(page, /^Größe M,/).click()
  await button(page, "Größe entfernen").click()
  for (const background of ["green", "olive"]) await upload(page, "Aus Datei", background)
  await button(page, "Bild 2 nach vorn").click()
  await button(page, "Bild 2 entfernen").click()
  await button(page, /^Passform:/).click()
  await radio(page, "Normal").click()
  await save(page)
  await inspect(page, "product-colour")
  const saved = `SELECT colour, size, price, cardinality(images) AS pictures
                 FROM colourways JOIN variants ON colourway_id = colourways.id WHERE product_id = $1 ORDER BY 1, 2`
  expect((await shop.db.all(saved, [id])).map(Object.values)).toEqual([
    ["Frühnebel", "M", 6000, 0],
    ["Frühnebel", "S", 6000, 0],
    ["Moos", "S", 6000, 1],
  ])

  await field(page, "Name").fill("Dunstkleid")
  await button(page, "Im Shop ansehen").click()
  await expect(button(page, "In den Warenkorb")).toBeVisible()
  await button(page, "Zurück").click()
  await button(page, "Verwerfen").click()
  await confirm(page, "Verwerfen")
  await expect(field(page, "Name")).toHaveValue("Nebelkleid")

  await tab(page, "Marken").click()
  await page.getByRole("searchbox").fill("alma roth")
  await button(page, /^Alma Roth/).click()
  await field(page, "Name").fill("Alma Rothe")
  await checkbox(page, /^Nur bei uns/).click()
  await save(page)
  await button(page, "Im Shop ansehen").click()
  await expect(tiles(page).first()).toHaveAccessibleName(/Alma Rothe/)
  await button(page, "Zurück").click()

  await tab(page, "Trends").click()
  await button(page, "Neu").click()
  await fill(page, { Titel: "Nebeltage", "Suchbegriff (optional)": "nebelkleid" })
  await button(page, /^Kategorie:/).click()
  await radio(page, "Kleider").click()
  await expect(text(page, "2 Artikel passen gerade.")).toBeVisible()
  await upload(page, "Aus Datei")
  await save(page)
  await expect(button(page, /^Nebeltage.*Entwurf$/)).toBeVisible()
})
