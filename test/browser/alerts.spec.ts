import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { favouriteRoutes } from "@zwirn/contract/favourites/routes"
import { addProduct, addVariant, changeVariant } from "../support/goods"
import { deliveredOrder } from "../support/orders"
import { addCustomer, PASSWORD } from "../support/people"
import { expect, test } from "./support/journey"
import { button, fill, heading, inspect, link, openAs, radio, signIn, text, tiles } from "./support/steps"

const toggle = (page, name) => page.getByRole("switch", { name })
const banners = (page) => page.getByRole("log").getByRole("button")

/** Has the server's worker run a scheduled job now, and not at the next full minute. */
const bringForward = ({ db, context }, name) => db.transaction((tx) => context.jobs.enqueue(tx, { name }, {}))

/** Lets the app's next collection come. */
async function passMinute(page) {
  const collected = page.waitForResponse((answer) => answer.url().endsWith(alertRoutes.news.path))
  await page.clock.fastForward(61_000)
  await (await collected).finished()
}

const unreadReaches = (shop, customer, count) =>
  expect.poll(async () => (await shop.call(alertRoutes.news, {}, customer)).unreadCount).toBe(count)

const pictures = async ({ db }) =>
  (await db.all("SELECT images[1] AS image FROM colourways ORDER BY id % 7, id LIMIT 3")).map(({ image }) => image)

/** Leaves one campaign, which starts at ten tomorrow, and sets the shop's clock to an hour before. */
async function planCampaign(shop) {
  const campaign = await shop.db.one(
    `UPDATE campaigns SET starts_at = date_trunc('day', $1::timestamptz, 'Europe/Berlin') + interval '34 hours'
     WHERE id = (SELECT id FROM campaigns WHERE NOT members_only ORDER BY title LIMIT 1)
     RETURNING id, title, starts_at AS "startsAt"`,
    [shop.clock.now()],
  )
  await shop.db.run("DELETE FROM campaigns WHERE id <> $1", [campaign.id])
  shop.clock.set(campaign.startsAt.getTime() - 3600_000)
  return campaign
}

async function turnOnSales(page, shop) {
  const customer = await addCustomer(shop)
  await page.clock.install()
  await openAs(page, customer.email, "/account")
  await button(page, /^Mitteilungen,/).click()
  await inspect(page, "alerts-empty")
  await button(page, "Mitteilungen einstellen").click()

  // An earlier question would have been dismissed, and so refused.
  page.once("dialog", (question) => question.accept())
  const scheduled = page.waitForResponse((answer) => answer.url().endsWith(alertRoutes.news.path))
  await toggle(page, /^Sale und Aktionen/).click()
  expect((await (await scheduled).json()).upcoming).toHaveLength(1)
  await inspect(page, "alerts-settings")
  return customer
}

test("Acceptance 11: at a campaign's start the device gets one alert, which opens its listing", async ({
  page,
  shop,
}) => {
  const campaign = await planCampaign(shop)
  const customer = await turnOnSales(page, shop)
  await expect(banners(page)).toHaveCount(0)

  shop.clock.set(campaign.startsAt)
  await bringForward(shop, "announce-campaigns")
  await unreadReaches(shop, customer, 1)
  await passMinute(page)
  await expect(banners(page)).toHaveCount(1)
  await inspect(page, "alerts-banner")

  // Neither what the device had scheduled nor a later collection shows it again.
  await page.clock.fastForward(3600_000)
  await expect(banners(page)).toHaveCount(1)
  await banners(page).click()
  await expect(heading(page, campaign.title)).toBeVisible()
  await expect(tiles(page).first()).toBeVisible()
  await unreadReaches(shop, customer, 0)
  await expect(banners(page)).toHaveCount(0)
})

test("a campaign's alert comes on time without reception", async ({ page, context, shop }) => {
  const campaign = await planCampaign(shop)
  await turnOnSales(page, shop)
  await context.setOffline(true)
  await page.clock.fastForward(58 * 60_000)
  await expect(banners(page)).toHaveCount(0)
  await page.clock.fastForward(2 * 60_000)
  await expect(banners(page)).toContainText([campaign.title])
})

test("a sold-out size, a favourite and an order fill the inbox", async ({ page, shop }) => {
  test.slow()
  const [first, second, third] = await pictures(shop)
  const customer = await addCustomer(shop)
  const { id, variants } = await addProduct(shop, { variants: [{ stock: 0, image: first }, { size: "L" }] })
  page.on("dialog", (question) => question.accept())
  await page.clock.install()
  await page.goto(`/products/${id}`)
  await radio(page, /^Größe M/).click()
  await button(page, "Melden, wenn wieder da").scrollIntoViewIfNeeded()
  await inspect(page, "alerts-sold-out")
  await button(page, "Melden, wenn wieder da").click()
  await signIn(page, customer.email)
  await button(page, "Nicht mehr warten").scrollIntoViewIfNeeded()
  await inspect(page, "alerts-watching")

  await page.goto("/notifications/settings")
  await toggle(page, /^Preissenkungen/).click()
  await expect(heading(page, "Darauf warten Sie")).toBeVisible()
  await inspect(page, "alerts-watches")

  const favourite = await addVariant(shop, { image: second })
  await shop.call(favouriteRoutes.save, { deviceId: customer.deviceId, colourwayId: favourite.colourwayId }, customer)
  await deliveredOrder(shop, customer, { items: [{ image: third }] })
  await changeVariant(shop, favourite, { salePrice: 3995 })
  await changeVariant(shop, variants[0], { stock: 5 })
  await bringForward(shop, "follow-catalogue-changes")
  await unreadReaches(shop, customer, 4)
  await passMinute(page)
  await expect(banners(page)).toHaveText([/^Wieder da/, /^Ihr Favorit ist günstiger.*39,95/])
  await banners(page).first().click()
  await expect(radio(page, "Größe M")).toBeChecked()

  await page.goto("/account")
  await button(page, /^Mitteilungen, 3 ungelesene/).click()
  await expect(link(page, /, Neu, /)).toHaveCount(3)
  await inspect(page, "alerts-inbox")
  await page.setViewportSize({ width: 320, height: 568 })
  await inspect(page, "alerts-inbox-320")
  await unreadReaches(shop, customer, 0)
  await link(page, /Ihr Paket ist angekommen/).click()
  await expect(heading(page, /^Z-/)).toBeVisible()
})

test("the dev channel fires a fake campaign on demand", async ({ page }) => {
  await page.goto("/account")
  await expect(heading(page, "Mein Konto")).toBeVisible()
  await page.keyboard.press("Alt+N")
  await banners(page).click()
  await expect(tiles(page).first()).toBeVisible()
})

test.describe("in English on a small phone", () => {
  test.use({ locale: "en-GB", viewport: { width: 320, height: 680 } })

  test("the toggles stay off when permission is refused, and say so", async ({ page, shop }) => {
    const customer = await addCustomer(shop)
    await page.goto("/notifications/settings")
    await button(page, "Sign in").click()
    await fill(page, { "E-mail address": customer.email, Password: PASSWORD })
    await button(page, "Sign in").click()
    await toggle(page, /^Order updates/).click()
    await expect(toggle(page, /Off on this device$/)).toHaveCount(3)
    await expect(toggle(page, /^Order updates/)).not.toBeChecked()
    await expect(button(page, "Open settings")).toBeVisible()
    await expect(text(page, "You are signed in.")).toHaveCount(0)
    await inspect(page, "alerts-refused-320")
  })
})
