import { afterAll, afterEach, beforeAll } from "vitest"
import { startShop } from "./shop"

/** One shop for the tests of a file. It is filled in before they run, and its clock goes back after each. */
export function shopPerFile(options = {}) {
  const shop = {}
  beforeAll(async () => void Object.assign(shop, await startShop(options)))
  afterEach(() => shop.clock.reset())
  afterAll(() => shop.stop?.())
  return shop
}
