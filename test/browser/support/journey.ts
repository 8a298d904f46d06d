import { test as base, expect } from "@playwright/test"
import { startShop } from "../../support/shop"

// Chromium logs each refused or cut-off call, and the journeys bring those about on purpose.
const FAILED_CALL = /^Failed to load resource/

export const test = base.extend({
  /** The real server on this journey's own copy of the small demo shop. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async shop({}, provide) {
    const shop = await startShop({
      copyOf: process.env.JOURNEY_TEMPLATE_URL,
      environment: { ALLOWED_ORIGINS: process.env.JOURNEY_APP_URL },
    })
    await provide(shop)
    await shop.stop()
  },

  baseURL: process.env.JOURNEY_APP_URL,

  /** Talks to `shop`, and fails the journey if the app logs an error or a warning. */
  async page({ page, shop }, provide) {
    const complaints = []
    page.on("pageerror", (error) => complaints.push(error.stack))
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type()) && !FAILED_CALL.test(message.text()))
        complaints.push(message.text())
    })
    // A development build calls home to a bundler, which isn't there.
    await page.routeWebSocket(/./, () => undefined)
    await page.addInitScript((url) => localStorage.setItem("dev.apiUrl", url), shop.url)
    await provide(page)
    expect(complaints).toEqual([])
  },
})

export { expect }
