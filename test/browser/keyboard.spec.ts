import { addProduct } from "../support/goods"
import { addCustomer, ADDRESS, PASSWORD } from "../support/people"
import { expect, test } from "./support/journey"
import { button, field, heading, tiles } from "./support/steps"

const MAX_TABS = 60

async function tabTo(page, control) {
  await expect(control).toBeEnabled()
  const hasFocus = () => control.evaluate((node) => node === document.activeElement)
  for (let tabs = 0; tabs < MAX_TABS && !(await hasFocus()); tabs++) await page.keyboard.press("Tab")
  await expect(control).toBeFocused()
}

test("a purchase is made by keyboard alone, and a sheet takes and returns the focus", async ({ page, shop }) => {
  const customer = await addCustomer(shop)
  await addProduct(shop, { variants: [{ size: "S" }, { size: "M" }] })
  const activate = (control) => tabTo(page, control).then(() => page.keyboard.press("Enter"))
  const type = (label, entry) => tabTo(page, field(page, label)).then(() => page.keyboard.insertText(entry))

  await page.goto("/products?department=women")
  await activate(tiles(page).first())
  await activate(button(page, "In den Warenkorb"))
  await expect(page.getByRole("dialog").locator(":focus")).toBeAttached()
  await activate(button(page, /^Größe M, /))
  await expect(button(page, "In den Warenkorb")).toBeFocused()

  await activate(button(page, "Warenkorb, 1 Artikel"))
  await activate(button(page, "Zur Kasse"))
  await type("E-Mail-Adresse", customer.email)
  await type("Passwort", PASSWORD)
  await page.keyboard.press("Enter")

  await type("Straße und Hausnummer", ADDRESS.street)
  await type("PLZ", ADDRESS.postcode)
  await type("Ort", ADDRESS.city)
  await activate(button(page, "Zahlungspflichtig bestellen"))
  await expect(heading(page, "Vielen Dank für Ihre Bestellung")).toBeVisible()
})
