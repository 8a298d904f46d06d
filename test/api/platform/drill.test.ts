import { expect, it } from "vitest"
import { runDrill } from "../../drill/drill"

it("nothing is lost while processes, connections and the mail server fail", { timeout: 300_000 }, async () => {
  const report = await runDrill({ rounds: 1, ordersPerRound: 30, seed: 1 })
  expect(report).toMatchObject({ orders: 30, faults: 5 })
  expect(report.creditNotes).toBeGreaterThan(0)
  expect(report.repeatedCalls).toBeGreaterThan(0)
})
