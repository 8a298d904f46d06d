import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { api } from "@/lib/api/client"
import { parts } from "@/lib/device/device"
import { setAlertOwner, useAlertState } from "@/store/alerts"
import { currentUser } from "@/store/session"

/** Whether this phone can show the signed-in person's alerts, or else why not. */
export type Readiness = "ready" | "unasked" | "refused" | "failed"

/** A phone that has the permission already, as after signing in again, registers without a question. */
export async function registerPhone({ mayAsk }: { mayAsk: boolean }): Promise<Readiness> {
  const { pushChannel } = parts()
  const userId = currentUser()?.id
  const isRegistered = () => useAlertState.getState().ownerId === userId
  const permission = await pushChannel.permission()
  if (permission === "granted" && isRegistered()) return "ready"
  if (permission !== "granted" && !mayAsk) return permission

  const [registration] = await Promise.allSettled([pushChannel.register()])
  if (registration.status === "rejected") return "failed"
  if (registration.value === null) return "refused"

  await api(alertRoutes.changePrefs, { pushToken: registration.value })
  if (!userId || userId !== currentUser()?.id) return "failed"
  if (!isRegistered()) await setAlertOwner(userId)
  return "ready"
}
