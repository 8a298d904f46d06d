import { exportApp, serveBuild } from "../../../dev/appBuild"
import { fillDemoShop } from "../../../dev/demo/fillDemoShop"
import { dropDatabase } from "../../../dev/server/scratchDatabase"
import { startShop } from "../../support/shop"

/** A development build, so that React's and the libraries' warnings show. */
export const buildApp = (folder) => exportApp("dev/app", folder, ["--platform", "web", "--dev", "--no-minify"])

async function prepareTemplate() {
  const shop = await startShop()
  try {
    await fillDemoShop(shop.context, "small")
  } catch (error) {
    await shop.stop()
    throw error
  }
  await shop.server.stop()
  return shop.databaseUrl
}

/** Serves a build, and fills a database with the small demo shop for `openShop` to copy. Gives the way to clear up. */
export async function setStage(build) {
  const templateUrl = await prepareTemplate()
  const app = await serveBuild(build)
  Object.assign(process.env, { JOURNEY_APP_URL: app.url, JOURNEY_TEMPLATE_URL: templateUrl })

  return async () => {
    await app.close()
    await dropDatabase(templateUrl)
  }
}

/** The real server on a copy of the small demo shop. */
export const openShop = () =>
  startShop({
    copyOf: process.env.JOURNEY_TEMPLATE_URL,
    environment: { ALLOWED_ORIGINS: process.env.JOURNEY_APP_URL },
  })

// Chromium logs each refused or cut-off call, and Reanimated that motion is reduced. The tests bring both about.
const BROUGHT_ABOUT = /^Failed to load resource|^\[Reanimated] Reduced motion setting is enabled/

/** Has a page talk to `shop`. Gives the list that collects the app's errors and warnings. */
export async function connect(page, shop) {
  const complaints = []
  page.on("pageerror", (error) => complaints.push(error.stack))
  page.on("console", (message) => {
    if (["error", "warning"].includes(message.type()) && !BROUGHT_ABOUT.test(message.text()))
      complaints.push(message.text())
  })
  // A development build calls home to a bundler, which isn't there.
  await page.routeWebSocket(/./, () => undefined)
  await page.addInitScript((url) => localStorage.setItem("dev.apiUrl", url), shop.url)
  return complaints
}
