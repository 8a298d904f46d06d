import { z } from "zod"
import { user } from "../accounts/user"
import { instant } from "../fields"
import { defineRoute, file, nothing } from "../route"

/** How long a request can be withdrawn. Two days remain of the promised 30, in case the server is down at the time. */
export const DAYS_UNTIL_ERASURE = 28
export const ERASURE_DELAY_MILLISECONDS = DAYS_UNTIL_ERASURE * 24 * 3_600_000

export const erasureTime = (deletionRequestedAt: string) =>
  new Date(Date.parse(deletionRequestedAt) + ERASURE_DELAY_MILLISECONDS).toISOString()

export const privacyRoutes = {
  exportData: defineRoute({ method: "GET", path: "/me/export", access: "customer", input: nothing, output: file }),
  // Ends every session of the account.
  requestDeletion: defineRoute({
    method: "POST",
    path: "/me/deletion",
    access: "customer",
    input: nothing,
    output: z.object({ erasureAt: instant }),
    status: 202,
  }),
  withdrawDeletion: defineRoute({
    method: "DELETE",
    path: "/me/deletion",
    access: "customer",
    openDuringDeletion: true,
    input: nothing,
    output: user,
  }),
}
