import { addVariant, changeVariant } from "../support/goods"
import { fillCart, placeOrder } from "../support/orders"
import { addCustomer } from "../support/people"
import { expect, test } from "./support/journey"
import { button, checkbox, field, fill, heading, inspect, link, openAs, text, tiles } from "./support/steps"

const OFFLINE_BAR = "Offline · nur gespeicherte Inhalte"

const storedCache = (page) => page.evaluate(() => localStorage.getItem("zwirn.cache") ?? "")
const isStored = (page, path) => expect.poll(() => storedCache(page)).toContain(`"queryKey":["${path}"`)

// The app's own files still load, as they do on a phone.
const cutOff = (context, shop) => context.route(`${shop.url}/**`, (route) => route.abort("internetdisconnected"))

test("behind a Wi-Fi's sign-in page, a cold start shows all that was seen, until sign-out", async ({
  page,
  context,
  shop,
}) => {
  test.slow()
  const customer = await addCustomer(shop)
  const order = await placeOrder(shop, customer)
  const { productId } = await addVariant(shop)
  const screens = [
    [`/products/${productId}`, "/products/:productId", () => button(page, "In den Warenkorb")],
    ["/", "/home", () => heading(page, "Outfits der Woche")],
    ["/products?department=women", "/products", () => tiles(page).first()],
    ["/favourites", "/favourites", () => link(page, /Wickelkleid/).first()],
    ["/orders", "/orders", () => text(page, order.number)],
    [`/orders/${order.id}`, "/orders/:orderId", () => heading(page, order.number)],
  ]
  await openAs(page, customer.email, `/products/${productId}`)
  await Promise.all([page.waitForResponse(/\/favourites\/\d+/), checkbox(page, "Favorit: Wickelkleid").first().click()])
  for (const [path, route, content] of screens) {
    await page.goto(path)
    await expect(content()).toBeVisible()
    await isStored(page, route)
  }

  const signInPage = { contentType: "text/html", body: "<h1>Kunden-WLAN</h1>" }
  await context.route(`${shop.url}/**`, (route) => route.fulfill(signInPage))
  for (const [path, , content] of screens) {
    await page.goto(path)
    await expect(text(page, OFFLINE_BAR)).toBeVisible()
    await expect(content()).toBeVisible()
  }
  await inspect(page, "offline-order")

  await page.goto("/account")
  await button(page, "Abmelden").click()
  await expect(text(page, "Sie sind abgemeldet.")).toBeVisible()
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(customer.id)
})

test("a piece added offline outlasts a restart, and the cart tells its new price", async ({ page, context, shop }) => {
  const variant = await addVariant(shop)
  await page.goto(`/products/${variant.productId}?variantId=${variant.id}`)
  await isStored(page, "/products/:productId")
  await cutOff(context, shop)
  await changeVariant(shop, variant, { price: 6000 })
  await button(page, "In den Warenkorb").click()
  await page.goto("/cart")
  await expect(text(page, /^54,95.€$/)).toBeVisible()

  await context.unrouteAll()
  await expect(text(page, /kostet jetzt 60,00.€ statt 50,00.€/)).toBeVisible()
  await expect(text(page, /^64,95.€$/)).toBeVisible()
  await inspect(page, "offline-cart-synced")
})

test("the checkout keeps the typed address while offline, and orders once afterwards", async ({
  page,
  context,
  shop,
}) => {
  const customer = await addCustomer(shop)
  await fillCart(shop, customer)
  await openAs(page, customer.email, "/checkout")
  await fill(page, { "Straße und Hausnummer": "Altmarkt 7", PLZ: "01067", Ort: "Dresden" })
  await cutOff(context, shop)
  await button(page, "Zahlungspflichtig bestellen").click()
  await expect(text(page, "Sie sind offline")).toBeVisible()
  await expect(field(page, "Ort")).toHaveValue("Dresden")
  await inspect(page, "offline-checkout")

  await context.unrouteAll()
  await expect(text(page, OFFLINE_BAR)).toHaveCount(0)
  await button(page, "Zahlungspflichtig bestellen").click()
  await expect(heading(page, /Vielen Dank/)).toBeVisible()
  expect(await shop.db.all("SELECT address FROM orders WHERE user_id = $1", [customer.id])).toMatchObject([
    { address: { postcode: "01067" } },
  ])
})
