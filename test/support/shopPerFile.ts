import { afterAll, afterEach, beforeAll } from "vitest"
import { startShop } from "./shop"

/** A Tuesday morning, so that no result depends on when the tests run. Sessions that begin then last into April. */
export const FIRST_DAY = "2027-01-05"
export const FIRST_INSTANT = `${FIRST_DAY}T10:00+01:00`

/** One shop for the tests of a file. It is filled in before they run, and its clock goes back after each. */
export function shopPerFile(options = {}) {
  const shop = {}
  beforeAll(async () => void Object.assign(shop, await startShop({ startsAt: FIRST_INSTANT, ...options })))
  afterEach(() => shop.clock.reset())
  afterAll(() => shop.stop?.())
  return shop
}
