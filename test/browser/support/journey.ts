import { test as base, expect } from "@playwright/test"
import { connect, openShop } from "./stage"

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async shop({}, provide) {
    const shop = await openShop()
    await provide(shop)
    await shop.stop()
  },

  baseURL: process.env.JOURNEY_APP_URL,

  /** Talks to this journey's own `shop`, and fails the journey if the app logs an error or a warning. */
  async page({ page, shop }, provide) {
    const complaints = await connect(page, shop)
    await provide(page)
    expect(complaints).toEqual([])
  },
})

export { expect }
