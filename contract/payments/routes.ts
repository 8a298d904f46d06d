import { z } from "zod"
import { id } from "../fields"
import { defineRoute } from "../route"
import { mandate } from "./payment"

export const paymentRoutes = {
  // Orders that were placed with the mandate are still collected.
  removeMandate: defineRoute({
    method: "DELETE",
    path: "/mandates/:mandateId",
    access: "customer",
    input: z.object({ mandateId: id }),
    output: z.object({ mandates: z.array(mandate) }),
  }),
}
