import { listen } from "@zwirn/server/platform/http/listen"
import express from "express"
import { rm } from "node:fs/promises"
import { fileURLToPath } from "node:url"
import { fillDemoShop } from "../../../dev/demo/fillDemoShop"
import { dropDatabase } from "../../../dev/server/scratchDatabase"
import { exportApp } from "../../support/exportApp"
import { startShop } from "../../support/shop"

/** A database with the small demo shop, which each journey gets a copy of. */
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

export default async function globalSetup() {
  const build = fileURLToPath(new URL(`../../../dev/app/dist/${process.pid}`, import.meta.url))
  // A development build, so that React's and the libraries' warnings show.
  await exportApp("dev/app", build, ["--platform", "web", "--dev", "--no-minify"])
  const templateUrl = await prepareTemplate()

  const files = express()
    .use(express.static(build))
    .use((_request, response) => response.sendFile("index.html", { root: build }))
  const app = await listen(files, "127.0.0.1", 0)
  Object.assign(process.env, { JOURNEY_APP_URL: app.url, JOURNEY_TEMPLATE_URL: templateUrl })

  return async () => {
    await app.close()
    await dropDatabase(templateUrl)
    await rm(build, { recursive: true })
  }
}
