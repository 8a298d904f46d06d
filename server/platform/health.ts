import { healthRoute } from "@zwirn/contract/health"
import { handle } from "./http/endpoint"

export const healthEndpoint = handle(healthRoute, async ({ db }) => {
  await db.run("SELECT")
  return { status: "ready" as const }
})
