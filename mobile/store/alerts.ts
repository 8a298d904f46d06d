import { alert } from "@zwirn/contract/alerts/alert"
import { MAX_DUE } from "@zwirn/contract/alerts/routes"
import { z } from "zod"
import { defineStoredState } from "./storedState"

const MAX_REMEMBERED = 6 * MAX_DUE

const remembered = alert.pick({ id: true, campaignDay: true })
export type Remembered = z.infer<typeof remembered>

export const useAlertState = defineStoredState({
  name: "alerts",
  schema: z.object({
    /** The account for which this phone is registered. */
    ownerId: z.string().nullable(),
    /** What the phone has shown or scheduled, oldest first. Null until alerts have been collected once. */
    handled: z.array(remembered).nullable(),
  }),
  initial: { ownerId: null, handled: null },
  personal: true,
})

export const setAlertOwner = (ownerId: string | null) => useAlertState.setState({ ownerId, handled: null })

export const rememberHandled = (alerts: Remembered[]) =>
  useAlertState.setState({ handled: alerts.slice(-MAX_REMEMBERED).map(({ id, campaignDay }) => ({ id, campaignDay })) })
