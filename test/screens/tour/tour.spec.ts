import { test as base } from "@playwright/test"
import { join } from "node:path"
import { connect, openShop } from "../../browser/support/stage"
import { violationsOn } from "../../browser/support/steps"
import { screens } from "../tables/screens"
import { arrive } from "./arrive"
import { faultsOfDeadEnd, faultsOfLayout, faultsOfWording } from "./faults"
import { enlargeText } from "./largeText"
import { statesOf, VIEWS, viewsOf } from "./variants"

const MAX_SCREENFULS = 4
const chosen = JSON.parse(process.env.TOUR)

const test = base.extend({
  shop: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const shop = await openShop()
      await provide(shop)
      await shop.stop()
    },
    { scope: "worker" },
  ],
})

const settle = (page) => page.evaluate(() => window.tour.settle(120))

async function show(page, { fontScale, ...size }) {
  await page.setViewportSize(size)
  if (fontScale) await page.evaluate(enlargeText, fontScale)
  await settle(page)
}

async function photograph(page, name, screenfuls = MAX_SCREENFULS) {
  for (let part = 1; ; part++) {
    const path = join(chosen.out, "pictures", `${name} ${part}.jpg`)
    await page.screenshot({ path, quality: 90, animations: "disabled" })
    if (!(await page.evaluate((mayGoOn) => window.tour.scrollOn(mayGoOn), part < screenfuls))) return
    await settle(page)
  }
}

/** Gives each fault with the views that have it. */
async function lookAt(page, screen, state, language) {
  const faults = new Map()
  const views = viewsOf(screen).filter((view) => chosen.views.includes(view))
  for (const view of views) {
    await show(page, VIEWS[view])
    // Only the console has other parts at another width.
    const hasNewParts = view === views[0] || (view === "tablet" && screen.name.startsWith("console/"))
    const found = [
      await page.evaluate(faultsOfLayout),
      await page.evaluate(faultsOfWording),
      ["error", "offline"].includes(state) ? await page.evaluate(faultsOfDeadEnd) : [],
      hasNewParts ? await violationsOn(page) : [],
    ]
    for (const fault of new Set(found.flat()))
      if (!screen.meant?.test(fault)) faults.set(fault, [...(faults.get(fault) ?? []), view])
    await photograph(page, `${view}/${screen.name} ${state} ${language}`, screen.screenfuls)
  }
  return [...faults].map(([fault, inViews]) => `${inViews.join(", ")}: ${fault}`)
}

for (const screen of screens.filter(({ name }) => new RegExp(chosen.filter).test(name)))
  for (const state of statesOf(screen).filter((name) => chosen.states.includes(name)))
    for (const language of chosen.languages)
      test(`${screen.name} ${state} ${language}`, async ({ page, shop }, { annotations }) => {
        const complaints = await connect(page, shop)
        await arrive(page, shop, screen, state, language)
        const faults = await lookAt(page, screen, state, language)
        if (!["full", "empty"].includes(state) && !(await page.evaluate(() => window.tour.hasSpoiled)))
          faults.push("none of the entry's calls was made")
        for (const description of [...faults, ...complaints]) annotations.push({ type: "fault", description })
      })
