import { readFile } from "node:fs/promises"
import { addCustomer } from "../support/people"
import { expect, test } from "./support/journey"
import { button, heading, inspect, openAs, radio, text, tiles } from "./support/steps"

test.use({ viewport: { width: 1180, height: 820 } })

const FILE = `Artikelnummer;Artikelname;Marke;Farbe;Größe;Kostet;Bestand
00710;Leinenkleid Quirinella;Webstuhl;Blau;S;79,95 €;4
00711;Leinenkleid Quirinella;Webstuhl;Blau;M;79,95 €;6
00712;Leinenkleid Quirinella;Webstuhl;Blau;L;auf Anfrage;2
`

async function downloaded(page, label) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, label).click()])
  return readFile(await download.path(), "utf8")
}

test("a merchandiser corrects a column and imports a file, and a shopper sees the product", async ({ page, shop }) => {
  const { email } = await addCustomer(shop, { role: "merchandiser", firstName: "Ida", lastName: "Weber" })
  await openAs(page, email, "/console/imports")
  await button(page, "Neu").click()
  await expect(heading(page, "Neuer Import")).toBeVisible()
  await inspect(page, "import-new")

  await page.route("**/parts/0", (route) => route.abort(), { times: 1 })
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Datei auswählen").click()])
  await chooser.setFiles({ name: "sommer.csv", mimeType: "text/csv", buffer: Buffer.from(FILE) })
  await text(page, "Erneut versuchen").click()
  await expect(text(page, "Es fehlt eine Spalte für: Preis.")).toBeVisible()
  await inspect(page, "import-missing-column")

  await button(page, "Kostet, 79,95 €, Nicht verwendet").click()
  await inspect(page, "import-fields")
  await radio(page, "Preis").click()
  await radio(page, "Damen").click()
  await button(page, "Erneut prüfen").click()
  await expect(text(page, "Zeile 4 · Kostet")).toBeVisible()
  await inspect(page, "import-dry-run")
  expect(await downloaded(page, "Abgelehnte Zeilen herunterladen")).toContain("'00712;Leinenkleid Quirinella")
  expect(await shop.db.run("SELECT FROM brands WHERE name = 'Webstuhl'")).toBe(0)

  await button(page, "Übernehmen").click()
  await expect(text(page, "Der Import wurde übernommen.")).toBeVisible()
  await expect(button(page, /^sommer\.csv.*Katalog · Ida Weber, 1 abgelehnt.*Übernommen$/)).toBeVisible()
  await inspect(page, "import-applied")
  await button(page, "Neu").click()
  expect(await downloaded(page, "Katalog exportieren")).toContain("'00711")

  await page.evaluate(() => localStorage.clear())
  await page.goto("/products?department=women&q=Quirinella")
  await expect(tiles(page)).toHaveCount(1)
  await expect(tiles(page)).toHaveAccessibleName(/Leinenkleid Quirinella.*79,95/)
})
