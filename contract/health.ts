import { z } from "zod"
import { defineRoute, nothing } from "./route"

export const healthRoute = defineRoute({
  method: "GET",
  path: "/health",
  access: "public",
  input: nothing,
  output: z.object({ status: z.literal("ready") }),
})
