import { addProduct } from "../support/goods"
import { expect, test } from "./support/journey"
import { button, heading, inspect, radio, text, tiles } from "./support/steps"

const MINUTE = 60_000
const LUEBECK = { latitude: 53.87, longitude: 10.72 }

/** Leaves four stores in the north, which have one dress between them. Bremen's feed doesn't mention it. */
async function stockTheNorth(shop) {
  const { images } = await shop.db.one("SELECT images FROM colourways ORDER BY id LIMIT 1")
  const dress = await addProduct(shop, { variants: ["S", "M", "L", "XL"].map((size) => ({ size, image: images[0] })) })
  const feeds = [
    ["Bremen Altstadt", 3 * 60, {}],
    ["Hamburg Innenstadt", 12, { M: 3 }],
    ["Kiel Innenstadt", 70, { S: 1, M: 0, L: 4 }],
    ["Lübeck Altstadt", 25 * 60, { M: 2 }],
  ]
  await shop.db.run("DELETE FROM store_stock")
  await shop.db.run("UPDATE stores SET closed = true")
  for (const [name, minutesAgo, quantities] of feeds) {
    const countedAt = new Date(shop.context.clock.now() - minutesAgo * MINUTE)
    const reopen = "UPDATE stores SET closed = false, last_feed_at = $2 WHERE name = $1 RETURNING number"
    const { number } = await shop.db.one(reopen, [name, countedAt])
    for (const { id, size } of dress.variants.filter((variant) => variant.size in quantities)) {
      await shop.db.run(
        `INSERT INTO store_stock (variant_number, store_number, updated_at, quantity)
         SELECT number, $2, $3, $4 FROM variants WHERE id = $1`,
        [id, number, countedAt, quantities[size]],
      )
    }
  }
  return dress
}

const checkInStore = (page) => button(page, /^In der Filiale prüfen/)

/** From top to bottom, which in a recycling list is not the order of the page's elements. */
const citiesOn = (page) =>
  button(page, /Altstadt|Innenstadt/).evaluateAll((cards) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((card) => /(\S+) \w+stadt/.exec(card.ariaLabel)[1]),
  )

test("Acceptance 4: checking size M in store shows each store's stock and when it was counted", async ({
  page,
  shop,
  context,
}) => {
  const dress = await stockTheNorth(shop)
  await context.grantPermissions([])
  await page.goto(`/products/${dress.id}`)
  await radio(page, "Größe M").click()
  await checkInStore(page).click()

  await expect(button(page, /^Bremen/)).toHaveText(/Nicht vorrätig.*Heute .*Stand: vor 3 Stunden$/)
  await expect(button(page, /^Hamburg/)).toHaveText(/Auf Lager.*Heute .*Stand: vor 1\d Minuten$/)
  await expect(button(page, /^Kiel/)).toHaveText(/Nicht vorrätig.*Stand: vor 1 Stunde · S und L sind da$/)
  await expect(button(page, /^Lübeck/)).toHaveText(
    /Nur noch wenige.*Stand: (gestern|vor 2 Tagen) · möglicherweise veraltet$/,
  )
  await inspect(page, "store-stock")

  await radio(page, "Nächste zuerst").click()
  await expect(text(page, "Ohne Zugriff auf Ihren Standort")).toBeVisible()
  await expect(radio(page, "A–Z")).toBeChecked()
  expect(await citiesOn(page)).toEqual(["Bremen", "Hamburg", "Kiel", "Lübeck"])

  await button(page, "Andere Größe").click()
  await radio(page, "XL").click()
  await expect(text(page, "Diese Größe gibt es gerade nur online.")).toBeVisible()
  await inspect(page, "store-stock-nowhere")

  await context.setOffline(true)
  await expect(heading(page, "Sie sind offline")).toBeVisible()
  expect(await citiesOn(page)).toEqual([])
  await inspect(page, "store-stock-offline")
  await context.setOffline(false)
  await button(page, "In den Warenkorb").click()
  await expect(button(page, "Warenkorb, 1 Artikel")).toBeVisible()
})

test("my store shows its stock on the product page and narrows lists", async ({ page, shop }) => {
  await stockTheNorth(shop)
  await page.goto("/menu")
  await button(page, "Filialen").click()
  await expect(text(page, "nur unsere eigenen Filialen")).toBeVisible()
  await button(page, /^Bremen/).click()
  await heading(page.getByRole("dialog"), /^Bremen/).hover()
  await page.mouse.down()
  await page.mouse.move(100, 800, { steps: 5 })
  await page.mouse.up()
  await expect(page.getByRole("dialog")).toHaveCount(0)

  await button(page, /^Kiel Innenstadt, Holstenstraße 46, 24103 Kiel/).click()
  await expect(text(page.getByRole("dialog"), /^09:30–16:00$/)).toBeVisible()
  await inspect(page, "store")
  await button(page, "Als meine Filiale wählen").click()
  await expect.poll(() => citiesOn(page)).toEqual(["Kiel", "Bremen", "Hamburg", "Lübeck"])
  await inspect(page, "stores")

  await page.goto("/products?department=women")
  await button(page, "In meiner Filiale").click()
  await expect(tiles(page)).toHaveCount(1)
  await tiles(page).click()
  await expect(checkInStore(page)).toContainText("Kiel Innenstadt: S und L sind da")

  await checkInStore(page).click()
  await inspect(page, "store-size")
  await radio(page, "L").click()
  await expect(button(page, /^Meine Filiale, Kiel Innenstadt, Auf Lager/)).toBeVisible()
  await button(page, "Zurück").click()
  await expect(radio(page, "Größe L")).toBeChecked()
  await expect(checkInStore(page)).toContainText("Auf Lager in Kiel Innenstadt")
  await inspect(page, "product-my-store")
})

test.describe("in English, on a small phone abroad", () => {
  test.use({
    locale: "en-GB",
    timezoneId: "America/Los_Angeles",
    viewport: { width: 320, height: 640 },
    permissions: ["geolocation"],
    geolocation: LUEBECK,
  })

  test("the nearest store comes first, and the position is neither sent nor stored", async ({ page, shop }) => {
    const { id, variants } = await stockTheNorth(shop)
    const sent = []
    page.on("request", (request) => sent.push(request.url(), request.postData()))
    await page.goto(`/products/${id}/stores/${variants[1].id}`)

    await expect.poll(() => citiesOn(page)).toEqual(["Lübeck", "Hamburg", "Kiel", "Bremen"])
    await expect(button(page, /^Hamburg/)).toContainText("about 59 km")
    await inspect(page, "store-stock-nearest")
    await radio(page, "A–Z").click()
    await expect.poll(() => citiesOn(page)).toEqual(["Bremen", "Hamburg", "Kiel", "Lübeck"])

    const stored = () => page.evaluate(() => JSON.stringify(localStorage))
    await expect.poll(stored).toContain("Holstenstraße")
    expect(await stored()).not.toMatch(/:53\.87,|in_stock/)
    expect(sent.join()).not.toContain("53.87")
  })
})
