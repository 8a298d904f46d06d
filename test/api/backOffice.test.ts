import { allRoutes } from "@zwirn/contract/routes"
import { expect, test } from "vitest"
import { measureOffice } from "../../bench/backOffice"
import { inWorkshop } from "../../bench/imports/workshop"

test("the back office's benchmark has a working chore for every route and job", { timeout: 180_000 }, async () => {
  expect((await inWorkshop(measureOffice)).size).toBeGreaterThan(allRoutes.length)
})
