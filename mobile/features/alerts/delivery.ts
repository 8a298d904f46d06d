import { alertTopic, topicNames, type Alert } from "@zwirn/contract/alerts/alert"
import type { AlertNews } from "@zwirn/contract/alerts/routes"
import { parts } from "@/lib/device/device"
import type { PushMessage } from "@/lib/device/pushChannel"
import { currentLanguage } from "@/lib/i18n/language"
import { rememberHandled, useAlertState, type Remembered } from "@/store/alerts"
import { severalAlerts } from "./texts"

const MAX_SINGLE = 3
// iOS refuses a time that has just passed, and Android drops it in silence.
const LEAD_MILLISECONDS = 3_000

/** More than a few alerts of one topic become one message, which opens the inbox. */
const toMessages = (alerts: Alert[]) =>
  alertTopic.options.flatMap((topic): { message: PushMessage; standsFor: Alert[] }[] => {
    const ofTopic = alerts.filter((alert) => alert.topic === topic)
    if (ofTopic.length <= MAX_SINGLE) return ofTopic.reverse().map((alert) => ({ message: alert, standsFor: [alert] }))
    const [title, body] = [topicNames[topic][currentLanguage()], severalAlerts[currentLanguage()]]
    return [{ message: { id: topic, topic, title, body, target: { name: "Alerts" } }, standsFor: ofTopic }]
  })

/** Remembers first, so that an app that is ended in between never shows an alert twice. */
async function handOver(alerts: Alert[], show: () => Promise<void>) {
  const before = useAlertState.getState().handled ?? []
  try {
    await rememberHandled([...before.filter((old) => !alerts.some(({ id }) => id === old.id)), ...alerts])
    await show()
  } catch (error) {
    await rememberHandled(before)
    throw error
  }
}

// The server can't know of a campaign that the phone showed offline after it was cancelled, so days count here too.
const covers = (shown: Remembered, alert: Alert) =>
  shown.id === alert.id || (shown.campaignDay !== null && shown.campaignDay === alert.campaignDay)

/** Brings the phone's notifications in line with the server's answer to a call that was sent at `askedAt`. */
export async function deliver({ now, due, upcoming }: AlertNews, askedAt: number) {
  const { pushChannel } = parts()
  const scheduled = await pushChannel.scheduledIds()
  // What happened before the first collection may have been shown before a sign-out, so it stays in the inbox.
  const handled = useAlertState.getState().handled ?? [...due, ...upcoming.filter(({ at }) => at <= now)]
  const shown = handled.filter(({ id }) => !scheduled.includes(id))
  const isNewAfter = (earlier: Remembered[]) => (alert: Alert) => !earlier.some((one) => covers(one, alert))

  const toSchedule = upcoming.filter(isNewAfter([...shown, ...due]))
  const toWithdraw = scheduled.filter((id) => !toSchedule.some((alert) => alert.id === id))
  for (const id of toWithdraw) await pushChannel.withdraw(id)
  await rememberHandled(handled.filter(({ id }) => !toWithdraw.includes(id)))

  for (const alert of toSchedule) {
    const at = askedAt + Date.parse(alert.at) - Date.parse(now)
    if (at > Date.now() + LEAD_MILLISECONDS) await handOver([alert], () => pushChannel.show(alert, at))
  }
  for (const { message, standsFor } of toMessages(due.filter(isNewAfter(shown)))) {
    await handOver(standsFor, () => pushChannel.show(message))
  }
}
