import { inspirationRoutes } from "@zwirn/contract/inspiration/routes"
import { saveCampaign } from "@zwirn/server/modules/selections/campaigns"
import { later } from "@zwirn/server/platform/berlinTime"
import { addProduct, changeProduct, changeVariant } from "../support/goods"
import { firstOnHome } from "../support/home"
import { addCustomer } from "../support/people"
import { expect, test } from "./support/journey"
import { scrollTo } from "./support/scrolling"
import { button, checkbox, heading, inspect, openAccount, signIn, tab, text, tiles } from "./support/steps"

test("a search with a typing error leads to a product, which Home then remembers", async ({ page }) => {
  await page.goto("/")
  await button(page, "Suche").click()
  await inspect(page, "search")
  await page.getByRole("searchbox").fill("klei")
  await expect(button(page, "Kleider · Damen")).toBeVisible()
  await inspect(page, "search-suggestions")

  await page.getByRole("searchbox").fill("kelid")
  await page.keyboard.press("Enter")
  await expect(text(page, /Wir zeigen Ergebnisse für „kleid“/i)).toBeVisible()
  await inspect(page, "search-results")
  const [, name] = (await tiles(page).first().getAttribute("aria-label")).split(", ")
  expect(name).toMatch(/kleid/i)
  await tiles(page).first().click()
  await expect(heading(page, name)).toBeVisible()
  await heading(page, "Ähnliche Artikel").scrollIntoViewIfNeeded()
  await inspect(page, "product-related")

  await button(page, "Zurück").click()
  await button(page, "Zurück").click()
  await button(page, "Eingabe löschen").click()
  await expect(button(page, "kelid")).toBeVisible()
  await button(page, "Zurück").click()
  await scrollTo(heading(page, "Zuletzt angesehen"))
  await expect(tiles(heading(page, "Zuletzt angesehen").locator("../.."))).toContainText(name)
  await inspect(page, "home-end")
})

test("a brand is found from A to Z without its punctuation", async ({ page, shop }) => {
  await addProduct(shop, { brand: "L’Étoffe & Söhne", exclusive: true })
  await page.goto("/brands")
  await checkbox(page, "Exklusive Marken").waitFor()
  await inspect(page, "brands")
  await checkbox(page, "Exklusive Marken").click()
  await page.getByRole("searchbox").fill("letoffe soehne")
  await button(page, /^L’Étoffe & Söhne/).click()
  await expect(tiles(page)).toHaveCount(1)
})

test("an outfit's piece goes into the cart, though another has been withdrawn", async ({ page, shop }) => {
  const { id, title } = await firstOnHome(shop, "outfits")
  const [withdrawn, wanted] = (await shop.call(inspirationRoutes.outfit, { outfitId: id })).pieces
  await changeProduct(shop, withdrawn.productId, { withdrawn: true })

  await page.goto("/")
  await page.getByRole("link", { name: title }).click()
  await expect(text(page, "Nicht mehr im Sortiment")).toBeVisible()
  await inspect(page, "outfit")
  await button(page, `Hinzufügen: ${wanted.name}`).click()
  await button(page, /^Größe .*€/)
    .first()
    .click()
  await button(page, "Warenkorb, 1 Artikel").click()
  await expect(heading(page, "Warenkorb")).toBeVisible()
  await expect(text(page, wanted.name)).toBeVisible()
})

test("a guest's favourite joins the account, and shows when its price has dropped", async ({ page, shop }) => {
  const customer = await addCustomer(shop)
  const { variants } = await addProduct(shop, {
    variants: [
      { size: "S", price: 12_000 },
      { size: "M", price: 10_000 },
    ],
  })
  await page.goto("/products?department=women")
  await checkbox(page, /^Favorit/)
    .nth(1)
    .click()
  await checkbox(page, "Favorit: Wickelkleid").click()
  await expect(checkbox(page, "Favorit: Wickelkleid")).toBeChecked()

  await openAccount(page)
  await button(page, "Anmelden").click()
  await signIn(page, customer.email)
  await changeVariant(shop, variants[1], { salePrice: 8000 })
  await page.goto("/favourites")
  await expect(text(page, "Größe nicht gewählt")).toHaveCount(2)
  await expect(text(page, "Preis gesunken")).toBeVisible()
  await expect(text(page, /20,00.€ günstiger/)).toBeVisible()
  await inspect(page, "favourites")

  await checkbox(page, "Favorit: Wickelkleid").click()
  await expect(text(page, "Preis gesunken")).toHaveCount(0)
  await checkbox(page, /^Favorit/).click()
  await expect(heading(page, "Noch keine Favoriten")).toBeVisible()
})

test("a banner and a trend open their listings", async ({ page, shop }) => {
  await page.goto("/")
  for (const kind of ["campaigns", "trends"]) {
    const { title } = await firstOnHome(shop, kind)
    await scrollTo(page.getByRole("link", { name: title }))
    await page.getByRole("link", { name: title }).click()
    await expect(heading(page, title)).toBeVisible()
    await expect(tiles(page).first()).toBeVisible()
    await tab(page, "Start").click()
  }
})

test("a swipe moves the outfits on and opens none", async ({ page }) => {
  const position = page.getByRole("slider")
  await page.goto("/")
  await expect(position).toHaveAccessibleName("Seite 1 von 2")
  await page.mouse.move(280, 680)
  await page.mouse.down()
  await page.mouse.move(20, 680, { steps: 12 })
  await page.mouse.up()
  await expect(position).toHaveAccessibleName("Seite 2 von 2")
})

test("a members' campaign is closed to guests, and a teaser until it starts", async ({ page, shop }) => {
  const member = await addCustomer(shop, { card: "active" })
  const startsAt = later(shop.clock.now(), { days: 1 })
  const { image } = await firstOnHome(shop, "campaigns")
  const campaign = { title: "Früher stöbern", image, filter: { category: "dresses" }, membersOnly: true }
  const id = await saveCampaign(shop.db, { ...campaign, startsAt, endsAt: later(startsAt, { days: 7 }) })

  await page.goto(`/campaigns/${id}`)
  await expect(text(page, /Kundenkarte/)).toBeVisible()
  await inspect(page, "campaign-closed")
  await openAccount(page)
  await button(page, "Anmelden").click()
  await signIn(page, member.email)
  await button(page, "Zurück").click()
  await expect(text(page, "Die Aktion beginnt am")).toBeVisible()
  await inspect(page, "campaign-teaser")

  shop.clock.set(startsAt)
  await page.reload()
  await expect(tiles(page).first()).toBeVisible()
})
