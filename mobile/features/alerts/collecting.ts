import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { api } from "@/lib/api/client"
import { parts } from "@/lib/device/device"
import { takingTurns } from "@/lib/takingTurns"
import { setAlertOwner, useAlertState } from "@/store/alerts"
import { currentUser } from "@/store/session"
import { deliver } from "./delivery"
import { registerPhone } from "./registration"

// Only the work on the phone takes turns, so that signing out never waits for the network.
const inTurn = takingTurns()
let callsSent = 0
let newestAnswered = 0

/** Takes the person's alerts off the phone, scheduled or shown, and ends the work in the background. */
export const stopAlerts = () =>
  inTurn(async () => {
    await Promise.allSettled([parts().pushChannel.clear(), parts().backgroundTask.stop(), setAlertOwner(null)])
  })

async function stopIfOwnerLeft() {
  const { ownerId } = useAlertState.getState()
  if (ownerId && ownerId !== currentUser()?.id) await stopAlerts()
}

/** Shows new alerts and schedules coming ones. It needs no screen, so the background task runs it too. */
export async function collectAlerts() {
  const userId = currentUser()?.id
  if (!userId) return stopIfOwnerLeft().then(() => null)

  const [call, askedAt] = [++callsSent, Date.now()]
  const news = await api(alertRoutes.news, {}).finally(stopIfOwnerLeft)
  newestAnswered = Math.max(newestAnswered, call)
  const isCurrent = () => call === newestAnswered && userId === currentUser()?.id
  if (!isCurrent()) return news

  if (news.wanted && (await registerPhone({ mayAsk: false })) === "ready") {
    await inTurn(async () => {
      if (!isCurrent()) return
      await deliver(news, askedAt)
      await parts().backgroundTask.start()
    })
  } else if (useAlertState.getState().ownerId === userId && isCurrent()) {
    await stopAlerts()
  }
  return news
}
