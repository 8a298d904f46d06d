import { z } from "zod"
import { count } from "../fields"
import { defineRoute, nothing } from "../route"

export const deskRoutes = {
  // What is waiting for an agent, by section of the console.
  waiting: defineRoute({
    method: "GET",
    path: "/staff/desk",
    access: "agent",
    input: nothing,
    output: z.object({
      tickets: count,
      claims: count,
      /** Entries of bank statements that match no order. */
      payments: count,
      /** Debits and refunds that are in no bank file yet. */
      bankFiles: count,
    }),
  }),
}
