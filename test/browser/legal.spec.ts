import { legalPageLabels } from "@zwirn/contract/legal/routes"
import { change, sync } from "../support/carts"
import { addProduct, addVariant } from "../support/goods"
import { addCustomer } from "../support/people"
import { expect, test } from "./support/journey"
import { button, field, heading, inspect, openAs, radio, text } from "./support/steps"

test.use({ viewport: { width: 320, height: 700 } })

test("a guest reaches every legal page and customer service from the menu, in either language", async ({ page }) => {
  await page.goto("/")
  for (const [name, label] of Object.entries(legalPageLabels)) {
    await button(page, "Menü").click()
    await button(page, label.de).click()
    await expect(text(page, "Zwirn Mode GmbH").first()).toBeVisible()
    await inspect(page, `legal-${name}`)
    await button(page, "Zurück").click()
  }

  await button(page, "Menü").click()
  await radio(page, "English").click()
  await inspect(page, "legal-menu")
  await button(page, "Terms").click()
  await expect(heading(page, "Terms and conditions")).toBeVisible()
  await button(page, "My account").click()
  await button(page, /^Help & contact/).click()
  await expect(text(page, "Without an account: service@zwirn.example")).toBeVisible()
  await inspect(page, "contact-guest")
})

test("registration and checkout link their pages, and keep what was typed", async ({ page, shop }) => {
  await page.goto("/register")
  await field(page, "Vorname").fill("Mara")
  await inspect(page, "legal-register")
  await button(page, "Datenschutz").click()
  await expect(heading(page, "Datenschutzerklärung")).toBeVisible()
  await button(page, "Zurück").click()
  await expect(field(page, "Vorname")).toHaveValue("Mara")

  const customer = await addCustomer(shop)
  await sync(shop, customer, change(await addVariant(shop), 1))
  await openAs(page, customer.email, "/checkout")
  await button(page, "AGB").scrollIntoViewIfNeeded()
  await inspect(page, "legal-checkout")
  await button(page, "Widerrufsrecht").click()
  await expect(heading(page, "Widerrufsbelehrung")).toBeVisible()
})

test("a product names its material and how to reach its maker", async ({ page, shop }) => {
  const maker = "Alma Roth GmbH, Webergasse 1, 01067 Dresden, hallo@almaroth.example"
  const { id } = await addProduct(shop, { material: "100 % Leinen" })
  await shop.db.run("UPDATE products SET maker_contact = $2 WHERE id = $1", [id, maker])
  await page.goto(`/products/${id}`)
  await expect(text(page, "100 % Leinen")).toBeVisible()
  await button(page, "Hersteller").click()
  await expect(text(page, maker)).toBeVisible()
})
