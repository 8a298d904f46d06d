import { alertTarget, alertTopic, topicNames, type AlertTopic } from "@zwirn/contract/alerts/alert"
import { randomUUID } from "expo-crypto"
import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import type { PushChannel } from "@/lib/device/pushChannel"
import { currentLanguage } from "@/lib/i18n/language"

/** Android lists these in its settings, so that each topic can be muted there. */
async function keepChannel(topic: AlertTopic) {
  if (Platform.OS !== "android") return
  await Notifications.setNotificationChannelAsync(topic, {
    name: topicNames[topic][currentLanguage()],
    importance: Notifications.AndroidImportance.DEFAULT,
  })
}

// A newer server may name a screen that this app doesn't have.
const messageOf = ({ request }: Notifications.Notification) => ({
  id: request.identifier,
  target: alertTarget.catch({ name: "Alerts" }).parse(request.content.data),
})

/** Uses local notifications only. The phone never registers with Apple's, Google's or Expo's push service. */
export const localPushChannel: PushChannel = {
  async register() {
    // Android 13 shows its question only once a channel exists.
    await Promise.all(alertTopic.options.map(keepChannel))
    const { status } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
    return status === Notifications.PermissionStatus.GRANTED ? randomUUID() : null
  },

  onReceive(handler) {
    const listener = Notifications.addNotificationReceivedListener((shown) => handler(messageOf(shown)))
    return () => listener.remove()
  },

  onOpen(handler) {
    function open({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse()
      handler(messageOf(notification))
    }
    const beforeStart = Notifications.getLastNotificationResponse()
    const listener = Notifications.addNotificationResponseReceivedListener(open)
    if (beforeStart) open(beforeStart)
    return () => listener.remove()
  },

  async permission() {
    // On Android, only `status` also knows whether notifications were turned off in the settings.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync()
    if (status === Notifications.PermissionStatus.GRANTED) return "granted"
    return canAskAgain ? "unasked" : "refused"
  },

  async show({ id, topic, title, body, target }, at) {
    await keepChannel(topic)
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: at
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: topic }
        : { channelId: topic },
    })
  },

  scheduledIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map((one) => one.identifier),
  withdraw: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync()
    await Notifications.dismissAllNotificationsAsync()
  },
}
