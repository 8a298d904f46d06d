import { hash } from "node:crypto"
import { join } from "node:path"
import { violationsOn } from "../../browser/support/steps"
import { faultsOfDeadEnd, faultsOfLayout, faultsOfSafeArea, faultsOfWording } from "./faults"
import { enlargeText } from "./largeText"
import { resize } from "./resize"
import { VIEWS } from "./variants"

const MAX_SCREENFULS = 4

const settle = (page) => page.evaluate(() => window.tour.settle(120))
const shoot = (page, path) => page.screenshot({ path, type: "jpeg", quality: 90, animations: "disabled" })

async function show(page, view) {
  await resize(page, view)
  await settle(page)
  if (!view.fontScale) return
  // Only now, since a text may take another size at this width.
  await page.evaluate(enlargeText, view.fontScale)
  await settle(page)
}

async function photograph(page, name, screenfuls = MAX_SCREENFULS) {
  for (let part = 1; ; part++) {
    await shoot(page, `${name} ${part}.jpg`)
    if (!(await page.evaluate((mayGoOn) => window.tour.scrollOn(mayGoOn), part < screenfuls))) return
    await settle(page)
  }
}

async function faultsOfSheet(page) {
  const dialogs = page.locator("[aria-modal]")
  const count = await dialogs.count()
  if (count === 0) return []
  if ((await dialogs.last().locator(":focus").count()) === 0) return ["the sheet has not taken the focus"]
  await page.keyboard.press("Escape")
  await settle(page)
  if ((await dialogs.count()) !== count - 1) return ["Escape doesn't close the sheet"]
  return (await page.evaluate(() => window.tour.openerLacksFocus())) ? ["the sheet doesn't give the focus back"] : []
}

const sights = new Set()

/** Many screens load and fail alike. What looks and reads the same as an earlier visit needs no second look. */
async function wasSeenBefore(page) {
  const sight = hash("sha256", await shoot(page)) + (await page.evaluate(() => document.body.innerText))
  return sights.has(sight) || void sights.add(sight)
}

/** Checks and photographs the open screen. Gives each fault with the views that have it. */
export async function lookAt(page, { screen, state, language }, views, out) {
  if (await wasSeenBefore(page)) return []

  const faults = new Map()
  for (const view of views) {
    await show(page, VIEWS[view])
    // Only the console has other parts at another width.
    const hasNewParts = view === views[0] || (view === "tablet" && screen.name.startsWith("console/"))
    // axe would take the tour's own enlarging for the app's styles.
    const asksAxe = hasNewParts && !VIEWS[view].fontScale
    const found = [
      await page.evaluate(faultsOfLayout),
      await page.evaluate(faultsOfSafeArea, VIEWS[view].insets),
      await page.evaluate(faultsOfWording),
      ["error", "offline"].includes(state) ? await page.evaluate(faultsOfDeadEnd, VIEWS[view].insets) : [],
      asksAxe ? await violationsOn(page) : [],
    ]
    for (const fault of new Set(found.flat()))
      if (!screen.meant?.test(fault)) faults.set(fault, [...(faults.get(fault) ?? []), view])
    await photograph(page, join(out, "pictures", view, `${screen.name} ${state} ${language}`), screen.screenfuls)
  }
  const ofSheet = (await faultsOfSheet(page)).filter((fault) => !screen.meant?.test(fault))
  return [...[...faults].map(([fault, inViews]) => `${inViews.join(", ")}: ${fault}`), ...ofSheet]
}
