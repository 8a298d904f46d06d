import { listingRoutes } from "@zwirn/contract/listing/routes"
import { parseMoney } from "@zwirn/contract/money"
import { addProduct } from "../support/goods"
import { expect, test } from "./support/journey"
import { scrollTo } from "./support/scrolling"
import { button, checkbox, field, heading, inspect, link, radio, tab, text, tiles } from "./support/steps"

const DRESSES = { department: "women", category: "dresses" }

const labelsOf = (links) => links.evaluateAll((nodes) => nodes.map((node) => node.ariaLabel))
const pricesShown = async (page) =>
  (await labelsOf(tiles(page))).map((label) => parseMoney(/[\d.,]+\s€/.exec(label)[0]).cents)

test("Acceptance 1: a guest finds dresses and narrows them by size and price", async ({ page, shop }) => {
  const countOf = async (filter) => (await shop.call(listingRoutes.facets, { ...DRESSES, ...filter })).total
  const [all, inSize, affordable] = [
    await countOf({}),
    await countOf({ size: "M" }),
    await countOf({ size: "M", maxPrice: 9950 }),
  ]
  expect([all > inSize, inSize > affordable, affordable > 0]).toEqual([true, true, true])

  await page.goto("/")
  await tab(page, "Damen").click()
  await expect(link(page, "Kleider")).toBeAttached()
  await inspect(page, "home")
  await link(page, "Kleider").click()
  await expect(heading(page, "Kleider")).toBeVisible()
  await expect(text(page, `${all} Artikel ·`)).toBeVisible()
  await inspect(page, "listing")

  await button(page, "Filter").click()
  await checkbox(page, "M").click()
  await inspect(page, "filter-sheet")
  await button(page, `${inSize} Artikel anzeigen`).click()
  await expect(text(page, `${inSize} Artikel ·`)).toBeVisible()

  await button(page, "Preis").click()
  await field(page, "Bis (€)").fill("99,5")
  await button(page, `${affordable} Artikel anzeigen`).click()
  await expect(button(page, /^bis 99,50.€ entfernen/)).toBeVisible()
  await expect(tiles(page).first()).toBeVisible()
  expect(Math.max(...(await pricesShown(page)))).toBeLessThanOrEqual(9950)
  await inspect(page, "listing-filtered")

  await tiles(page).first().click()
  await expect(radio(page, "Größe M")).toBeVisible()
  await inspect(page, "product")
})

test("the menu leads to the categories, and a list sorts by price", async ({ page }) => {
  await page.goto("/")
  await button(page, "Menü").click()
  await inspect(page, "menu")
  await link(page, "Herren").click()
  await expect(tab(page, "Herren")).toHaveAttribute("aria-selected", "true")
  await expect(link(page, "Oberteile")).toBeVisible()
  await inspect(page, "categories")
  await link(page, "Oberteile").click()

  for (const [option, direction] of [
    ["Preis aufsteigend", 1],
    ["Preis absteigend", -1],
  ]) {
    await button(page, /^Sortieren/).click()
    await radio(page, option).click()
    await expect(tiles(page).nth(3)).toBeAttached()
    const prices = await pricesShown(page)
    expect(prices).toEqual(prices.toSorted((a, b) => (a - b) * direction))
  }
})

test("filters that leave nothing can be reset", async ({ page, shop }) => {
  await page.goto("/products?department=women&category=dresses&maxPrice=100")
  await expect(heading(page, "Keine Artikel passen zu diesen Filtern")).toBeVisible()
  await inspect(page, "listing-empty")
  await button(page, "Filter zurücksetzen").click()
  await expect(tiles(page).first()).toBeVisible()

  await addProduct(shop, { brand: "Nordkante" })
  await page.goto("/products?brand=Nordkante&maxPrice=100")
  await button(page, "Filter zurücksetzen").click()
  await expect(tiles(page)).toHaveCount(1)
})

test("a list loads further pages, and going back keeps its filters and its place", async ({ page, shop }) => {
  const filter = { department: "women", size: "M" }
  const first = await shop.call(listingRoutes.products, filter)
  const { brand, name, colour } = (await shop.call(listingRoutes.products, { ...filter, cursor: first.nextCursor }))
    .items[0]
  const onSecondPage = page
    .getByRole("link", { name: `${brand}, ${name},` })
    .and(link(page, new RegExp(`, ${colour}$`)))

  await page.goto("/products?department=women")
  await button(page, "Größe").click()
  await checkbox(page, "M").click()
  await button(page, /Artikel anzeigen/).click()
  await expect(button(page, "Größe M entfernen")).toBeVisible()
  await scrollTo(onSecondPage)

  await onSecondPage.click()
  await expect(heading(page, name)).toBeVisible()
  await button(page, "Zurück").click()
  await expect(onSecondPage).toBeInViewport()
  await expect(button(page, "Größe M entfernen")).toBeVisible()
})

test("a search narrows to a department, and a department to a category", async ({ page, shop }) => {
  const { total } = await shop.call(listingRoutes.facets, { q: "jacke", department: "men" })
  await page.goto("/products?q=jacke")
  await button(page, "Abteilung").click()
  await expect(radio(page, "Herren")).toContainText(`${total} Artikel`)
  await radio(page, "Herren").click()
  await expect(tiles(page)).toHaveCount(total)

  await page.goto("/products?department=women")
  await button(page, "Kategorie").click()
  await radio(page, "Schuhe").click()
  await expect(heading(page, "Schuhe")).toBeVisible()
  await button(page, "Größe").click()
  await expect(checkbox(page, "39")).toBeVisible()
  await expect(checkbox(page, "M")).toHaveCount(0)
})

test("my sizes are saved for a department and applied with one tap", async ({ page }) => {
  await page.goto("/products?department=women&category=dresses")
  await button(page, "Größe").click()
  await checkbox(page, "S").click()
  await checkbox(page, "Als meine Größen für Damen speichern").click()
  await button(page, "Schließen").click()

  await page.goto("/products?department=women")
  await button(page, "Meine Größen").click()
  await expect(button(page, "Größe S entfernen")).toBeVisible()
})

test("a linked size is only a start, and a sold-out one can be chosen but not bought", async ({ page, shop }) => {
  const product = await addProduct(shop, { variants: [{ size: "M" }, { size: "L" }, { size: "XL", stock: 0 }] })
  await page.goto(`/products/${product.id}?variantId=${product.variants[0].id}`)
  await expect(radio(page, "Größe M")).toBeChecked()

  await radio(page, "Größe XL, online nicht verfügbar").click()
  await expect(text(page, "Online nicht verfügbar")).toBeInViewport()
  await expect(button(page, "In den Warenkorb")).toHaveCount(0)

  await radio(page, "Größe L").click()
  await button(page, "In den Warenkorb").click()
  await button(page, "Warenkorb, 1 Artikel").click()
  await expect(text(page, "Rot · L")).toBeVisible()
})

test("a product's pictures can be paged through and enlarged", async ({ page }) => {
  await page.goto("/products?department=women&category=dresses")
  await tiles(page).first().click()
  await button(page, /^Seite 1 von 2/).click()
  await expect(button(page, /^Seite 2 von 2/)).toBeVisible()
  await page.getByLabel("Bild 2 vergrößern").click()
  const picture = page.getByRole("dialog").locator("img")
  const first = await picture.getAttribute("src")
  await picture.dragTo(picture, {
    sourcePosition: { x: 300, y: 400 },
    targetPosition: { x: 90, y: 400 },
    steps: 8,
    force: true,
  })
  await expect(picture).not.toHaveAttribute("src", first)
  await button(page, "Heranzoomen").click()
  await expect.poll(async () => (await picture.boundingBox()).width).toBe(2 * page.viewportSize().width)
  await inspect(page, "product-zoom")
  await button(page, "Schließen").click()
  await expect(picture).toHaveCount(0)
})

test("the shop changes its language at once, with the server's texts", async ({ page }) => {
  await page.goto("/shop")
  await expect(link(page, "Kleider")).toBeVisible()
  await button(page, "Menü").click()
  await radio(page, "English").click()
  await button(page, "Close").click()
  await link(page, "Dresses").click()
  await expect(link(page, /€\d+\.\d\d/).first()).toBeVisible()
})

test("a link to nothing says so and leads on", async ({ page }) => {
  await page.goto("/no/such/page")
  await expect(heading(page, "Diese Seite gibt es nicht")).toBeVisible()
  await button(page, "Weiter einkaufen").click()
  await expect(tab(page, "Damen")).toBeVisible()
})
