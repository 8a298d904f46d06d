import { newCardNumber } from "../support/cards"
import { addCustomer } from "../support/people"
import { expect, test } from "./support/journey"
import { chooseFile, confirm, downloaded, openConsole, TABLET } from "./support/staff"
import { button, checkbox, heading, inspect, openAs, radio, text, tiles } from "./support/steps"

test.use({ viewport: TABLET })

const FILE = `Artikelnummer;Artikelname;Marke;Farbe;Größe;Kostet;Bestand
00710;Leinenkleid Quirinella;Webstuhl;Blau;S;79,95 €;4
00711;Leinenkleid Quirinella;Webstuhl;Blau;M;79,95 €;6
00712;Leinenkleid Quirinella;Webstuhl;Blau;L;auf Anfrage;2
`

test("a merchandiser corrects a column and imports a file, and a shopper sees the product", async ({ page, shop }) => {
  const { email } = await addCustomer(shop, { role: "merchandiser", firstName: "Ida", lastName: "Weber" })
  await openAs(page, email, "/console/imports")
  await button(page, "Neuer Import").click()
  await expect(heading(page, "Neuer Import")).toBeVisible()

  await page.route("**/parts/0", (route) => route.abort(), { times: 1 })
  await chooseFile(page, "Datei wählen", "sommer.csv", FILE)
  await text(page, "Erneut versuchen").click()
  await expect(text(page, "Es fehlt eine Spalte für: Preis.")).toBeVisible()
  await inspect(page, "import-missing-column")

  await button(page, "Kostet, 79,95 €, Nicht verwendet").click()
  await radio(page, "Preis").click()
  await radio(page, "Damen").click()
  await button(page, "Erneut prüfen").click()
  await expect(text(page, "Zeile 4 · Kostet")).toBeVisible()
  await inspect(page, "import-dry-run")
  expect(await downloaded(page, "Abgelehnte Zeilen herunterladen")).toContain("'00712;Leinenkleid Quirinella")
  expect(await shop.db.run("SELECT FROM brands WHERE name = 'Webstuhl'")).toBe(0)

  await button(page, "Übernehmen").click()
  await expect(text(page, "Der Import wurde übernommen.")).toBeVisible()
  await expect(button(page, /^sommer\.csv.*Katalog · 1 abgelehnt.*Ida Weber, Übernommen$/)).toBeVisible()
  await inspect(page, "import-applied")
  await button(page, "Neuer Import").click()
  expect(await downloaded(page, "Katalog exportieren")).toContain("'00711")

  await page.evaluate(() => localStorage.clear())
  await page.goto("/products?department=women&q=Quirinella")
  await expect(tiles(page)).toHaveCount(1)
  await expect(tiles(page)).toHaveAccessibleName(/Leinenkleid Quirinella.*79,95/)
})

test("a full feed of stock says what it leaves out, and can still be discarded", async ({ page, shop }) => {
  const inStock = () => shop.db.run("SELECT FROM variants WHERE shelf_stock > 0")
  const [before, { ean }] = [await inStock(), await shop.db.one("SELECT ean FROM variants LIMIT 1")]
  await openConsole(page, "merchandiser", "imports/new")
  await radio(page, /^Bestände/).click()
  await chooseFile(page, "Datei wählen", "lager.csv", `EAN;Menge\n${ean};77`)
  await checkbox(page, /^Vollabgleich/).click()
  await button(page, "Erneut prüfen").click()
  await button(page, "Übernehmen").click()
  await expect(text(page.getByRole("dialog"), /hat keinen Bestand/)).toBeVisible()
  await confirm(page, "Abbrechen")

  await button(page, "Verwerfen").click()
  await confirm(page, "Verwerfen")
  await expect(heading(page, "Wählen Sie einen Import")).toBeVisible()
  expect(await inStock()).toBe(before)
})

test("an agent imports the card registry", async ({ page, shop }) => {
  const cardNumber = newCardNumber()
  await openConsole(page, "agent", "imports/new")
  await chooseFile(
    page,
    "Datei wählen",
    "karten.csv",
    `Kartennummer;Geburtsdatum;Stufe\n${cardNumber};17.5.1991;Premium`,
  )
  await button(page, "Übernehmen").click()
  await expect(text(page, "Der Import wurde übernommen.")).toBeVisible()
  await expect(text(page, /^Lena Brandt · /)).toHaveCount(2)
  expect(await shop.db.one("SELECT tier FROM loyalty_cards WHERE card_number = $1", [cardNumber])).toEqual({
    tier: "premium",
  })
})
