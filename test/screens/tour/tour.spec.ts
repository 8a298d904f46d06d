import { test as base } from "@playwright/test"
import { connect, openShop } from "../../browser/support/stage"
import { screens } from "../tables/screens"
import { arrive } from "./arrive"
import { lookAt } from "./lookAt"
import { statesOf, viewsOf } from "./variants"

const chosen = JSON.parse(process.env.TOUR)

const test = base.extend({
  /** One shop and one page for all visits, so that Chromium compiles the app only once. */
  stage: [
    async ({ browser }, provide) => {
      const shop = await openShop()
      const page = await (await browser.newContext()).newPage()
      await provide({ shop, page, complaints: await connect(page, shop) })
      await page.context().close()
      await shop.stop()
    },
    { scope: "worker" },
  ],
})

async function faultsOfVisit({ shop, page, complaints }, visit) {
  const views = viewsOf(visit.screen).filter((view) => chosen.views.includes(view))
  await arrive(page, shop, visit)
  const faults = await lookAt(page, visit, views, chosen.out)
  if (!["full", "empty"].includes(visit.state) && !(await page.evaluate(() => window.tour.hasSpoiled)))
    faults.push("none of the entry's calls was made")
  return [...faults, ...complaints.splice(0)]
}

for (const screen of screens.filter(({ name }) => new RegExp(chosen.filter).test(name)))
  for (const state of statesOf(screen).filter((name) => chosen.states.includes(name)))
    for (const language of chosen.languages)
      test(`${screen.name} ${state} ${language}`, async ({ stage }, { annotations }) => {
        const faults = await faultsOfVisit(stage, { screen, state, language }).catch(({ message }) => [message])
        annotations.push(...faults.map((description) => ({ type: "fault", description })))
      })
