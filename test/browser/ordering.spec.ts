import { addVariant, changeVariant } from "../support/goods"
import { addCustomer, newEmail } from "../support/people"
import { expect, test } from "./support/journey"
import { button, field, fill, heading, inspect, putInCart, radio, register, signIn, text, tiles } from "./support/steps"

const ADDRESS_ENTRIES = { "Straße und Hausnummer": "Altmarkt 7", PLZ: "01067", Ort: "Dresden" }

const placeOrder = (page) => button(page, "Zahlungspflichtig bestellen")
const thanks = (page) => heading(page, "Vielen Dank für Ihre Bestellung")
const ordersOf = (shop, email) =>
  shop.db.all("SELECT o.* FROM orders o JOIN users u ON u.id = o.user_id WHERE u.email = $1", [email])

async function reachCheckout(page, shop, variant, person = {}) {
  const customer = await addCustomer(shop, person)
  await putInCart(page, variant)
  await button(page, "Zur Kasse").click()
  await signIn(page, customer.email)
  await fill(page, ADDRESS_ENTRIES)
  await expect(placeOrder(page)).toBeEnabled()
  return customer
}

test("Acceptance 2: checkout asks a guest to sign in, and the cart still holds the item", async ({ page, shop }) => {
  const customer = await addCustomer(shop)
  await putInCart(page, await addVariant(shop))
  await button(page, "Zur Kasse").click()
  await expect(heading(page, "Anmelden")).toBeVisible()
  await signIn(page, customer.email)

  await expect(heading(page, "Kasse")).toBeVisible()
  await expect(placeOrder(page)).toBeEnabled()
  await button(page, "Zurück").click()
  await expect(heading(page, "Warenkorb")).toBeVisible()
  await expect(text(page, "Wickelkleid")).toBeVisible()
  const held = "SELECT quantity FROM cart_items JOIN carts ON id = cart_id WHERE user_id = $1"
  expect(await shop.db.all(held, [customer.id])).toEqual([{ quantity: 1 }])
})

test("a newcomer goes from a list to a placed order and its mail", async ({ page, shop }) => {
  const email = newEmail()
  await page.goto("/products?department=women&category=dresses&size=M")
  await tiles(page).first().click()
  await button(page, "In den Warenkorb").click()
  await inspect(page, "size-sheet")
  await button(page, /^Größe M, \d/).click()
  await expect(radio(page, "Größe M")).toBeChecked()
  await button(page, "Warenkorb, 1 Artikel").click()
  await expect(text(page, /^4,95.€$/)).toBeVisible()
  await inspect(page, "cart")

  await button(page, "Zur Kasse").click()
  await inspect(page, "sign-in")
  await register(page, shop.mailbox, email)

  await fill(page, { ...ADDRESS_ENTRIES, PLZ: "1067" })
  await placeOrder(page).click()
  await expect(text(page, "Die Postleitzahl hat fünf Ziffern.")).toBeVisible()
  await inspect(page, "checkout")
  await field(page, "PLZ").fill("01067")
  await placeOrder(page).dblclick()

  await expect(thanks(page)).toBeVisible()
  await expect(button(page, "Warenkorb")).toBeVisible()
  await inspect(page, "confirmation")
  const orders = await ordersOf(shop, email)
  expect(orders).toMatchObject([{ address: { name: "Şahin Łukasiewicz-Groß", postcode: "01067" } }])
  await expect(text(page, orders[0].number)).toBeVisible()
  expect((await shop.mailbox.take(email)).subject).toContain(orders[0].number)
})

test("a card holder pays the member price and no shipping", async ({ page, shop }) => {
  const customer = await reachCheckout(page, shop, await addVariant(shop, { price: 8000, memberPrice: 7200 }), {
    card: "active",
  })
  await placeOrder(page).click()
  await expect(thanks(page)).toBeVisible()
  expect(await ordersOf(shop, customer.email)).toMatchObject([{ subtotal: 7200, shipping: 0 }])
})

test("a price that changed at checkout is shown before anything is charged", async ({ page, shop }) => {
  const variant = await addVariant(shop, { price: 5000 })
  const { email } = await reachCheckout(page, shop, variant)
  await page.route("**/orders", (route) => changeVariant(shop, variant, { price: 5500 }).then(() => route.continue()))

  await placeOrder(page).click()
  await expect(text(page, /kostet jetzt 55,00.€ statt 50,00.€/)).toBeVisible()
  await inspect(page, "checkout-changed")
  expect(await ordersOf(shop, email)).toEqual([])

  await placeOrder(page).click()
  await expect(thanks(page)).toBeVisible()
  expect(await ordersOf(shop, email)).toMatchObject([{ total: 5995 }])
})

test("an order whose answer was lost is found after a restart, and exists once", async ({ page, shop }) => {
  const { email } = await reachCheckout(page, shop, await addVariant(shop))
  await page.route("**/order-attempts/*", (route) => route.abort())
  await page.route("**/orders", (route) => route.fetch().then(() => route.abort()))

  await placeOrder(page).click()
  await expect(text(page, "Wir wissen noch nicht, ob Ihre Bestellung angekommen ist.")).toBeVisible()
  await inspect(page, "checkout-unanswered")

  await page.unrouteAll()
  await page.goto("/")
  await expect(thanks(page)).toBeVisible()
  expect(await ordersOf(shop, email)).toHaveLength(1)
})

test("a session that the server ended leads to sign-in, with the cart kept", async ({ page, shop }) => {
  const customer = await addCustomer(shop)
  await page.goto("/sign-in")
  await signIn(page, customer.email)
  await putInCart(page, await addVariant(shop))
  await page.waitForLoadState("networkidle")

  await shop.db.run("DELETE FROM sessions")
  await button(page, "Menge erhöhen").click()
  await expect(text(page, "Ihre Anmeldung ist abgelaufen.")).toBeVisible()
  await expect(button(page, "Warenkorb, 2 Artikel")).toBeVisible()

  await signIn(page, customer.email)
  await expect(text(page, /^104,95.€$/)).toBeVisible()
  await expect.poll(() => shop.db.all("SELECT quantity FROM cart_items")).toEqual([{ quantity: 2 }])
})

test("a session that ends at the checkout keeps the typed address for after signing in", async ({ page, shop }) => {
  const { email } = await reachCheckout(page, shop, await addVariant(shop))
  await page.waitForLoadState("networkidle")
  await shop.db.run("DELETE FROM sessions")
  await placeOrder(page).click()
  await expect(text(page, "Ihre Anmeldung ist abgelaufen.")).toBeVisible()

  await signIn(page, email)
  await expect(field(page, "Straße und Hausnummer")).toHaveValue("Altmarkt 7")
  await expect(text(page, "weil Ihre Anmeldung abgelaufen war")).toBeVisible()
  await inspect(page, "checkout-after-new-sign-in")
  await placeOrder(page).click()
  await expect(thanks(page)).toBeVisible()
  expect(await ordersOf(shop, email)).toHaveLength(1)
})

test("offline, the cart can be edited but not ordered, and it syncs by itself afterwards", async ({
  page,
  shop,
  context,
}) => {
  const variant = await addVariant(shop)
  await putInCart(page, variant)
  await expect(text(page, /^54,95.€$/)).toBeVisible()

  await context.setOffline(true)
  await button(page, "Menge erhöhen").click()
  await button(page, "Menge erhöhen").click()
  await expect(text(page, /^154,95.€$/)).toBeVisible()
  await button(page, "Zur Kasse").click()
  await expect(text(page, "Sie sind offline.")).toBeVisible()
  await inspect(page, "cart-offline")

  await changeVariant(shop, variant, { stock: 2 })
  await context.setOffline(false)
  await expect(text(page, "nur noch 2 Stück verfügbar")).toBeVisible()
  await expect(text(page, /^104,95.€$/)).toBeVisible()
  await expect(text(page, /offline/i)).toHaveCount(0)
})
