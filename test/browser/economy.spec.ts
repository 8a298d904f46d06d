// Holds the app to the counts of `npm run bench -- --only app`.
import { probe } from "../../bench/app/probedPage"
import { measureScreen, open, screensOf } from "../../bench/app/screens"
import { prepareShopper } from "../../bench/app/shopper"
import { measureTap, tapsOf } from "../../bench/app/taps"
import { expect, test } from "./support/journey"

test.use({ contextOptions: { reducedMotion: "reduce" } })

test("a screen needs one round of calls, and a heart or a stepper redraws one tile or line", async ({ page, shop }) => {
  const shopper = await prepareShopper(shop.url)
  await probe(page, shopper.storage)
  const { Home, ...screens } = screensOf(shopper)
  const home = await measureScreen(page, Home)
  expect.soft(home.rounds).toBe(1)
  expect.soft(home.pictures).toBeLessThan(25)
  for (const name of ["List", "Campaign", "Trend", "Outfit", "Product", "Store stock", "Checkout", "Order"])
    expect.soft(await open(page, screens[name]), name).toBe(1)

  const taps = tapsOf(shopper)
  for (const [name, limit] of [
    ["Heart in a list", 50],
    ["Stepper in the cart", 350],
  ]) {
    const counts = await measureTap(page, taps[name])
    expect.soft(counts["tiles or lines redrawn"], name).toBe(1)
    expect.soft(counts["component renders"], name).toBeLessThan(limit)
  }
})
