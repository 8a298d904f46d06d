// A phone's notification centre and task scheduler, behind the native modules that Expo's libraries call. Their
// JavaScript runs as it is. What differs between the systems follows the libraries' Swift and Kotlin source.
import { jest } from "@jest/globals"
import { Platform } from "react-native"

const listeners = new Set()
const emit = (event, value) =>
  Promise.all([...listeners].filter((one) => one.event === event).map(({ listener }) => listener(value)))

function addListener(event, listener) {
  const entry = { event, listener }
  listeners.add(entry)
  return { remove: () => listeners.delete(entry) }
}

const asNotification = (request) => ({ date: Date.now(), request })

function present(request) {
  centre.tray.push(request)
  centre.everShown.push(request.content.title)
  void emit("onDidReceiveNotification", asNotification(request))
}

export const centre = {
  reset: () =>
    Object.assign(centre, {
      permission: { status: "undetermined", granted: false, canAskAgain: true },
      /** What the person answers when asked. */
      allows: true,
      questions: [],
      channels: new Map(),
      scheduled: new Map(),
      tray: [],
      everShown: [],
      lastResponse: null,
      tasks: new Map(),
    }),

  allow: () => (centre.permission = { status: "granted", granted: true, canAskAgain: true }),

  /** The time of a scheduled notification has come. */
  fire(id) {
    present(centre.scheduled.get(id))
    centre.scheduled.delete(id)
  },

  tap(request) {
    centre.lastResponse = { notification: asNotification(request) }
    return emit("onDidReceiveNotificationResponse", centre.lastResponse)
  },

  /** Gives the background task its turn, and then what it reported. */
  async backgroundTurn() {
    const [taskName] = centre.tasks.keys()
    await emit("TaskManager.executeTask", { executionInfo: { eventId: "turn", taskName } })
    return taskManager.notifyTaskFinishedAsync.mock.lastCall[1].result
  },
}
centre.reset()

export const permissions = {
  getPermissionsAsync: async () => centre.permission,
  requestPermissionsAsync: jest.fn(async (wishes) => {
    if (centre.permission.granted || !centre.permission.canAskAgain) return centre.permission
    centre.questions.push({ wishes, channels: [...centre.channels.keys()] })
    if (centre.allows) return centre.allow()
    const canAskAgain = Platform.OS === "android" && centre.questions.length < 2
    return (centre.permission = { status: "denied", granted: false, canAskAgain })
  }),
}

export const scheduler = {
  scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) => {
    const request = { identifier, content, trigger }
    if (Platform.OS === "ios") centre.scheduled.delete(identifier)
    if (trigger?.type !== "date") present(request)
    else if (trigger.timestamp > Date.now()) centre.scheduled.set(identifier, request)
    else if (Platform.OS === "ios") throw new Error("The time interval must be greater than 0")
    return identifier
  }),
  getAllScheduledNotificationsAsync: async () => [...centre.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => void centre.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => centre.scheduled.clear(),
}

const taskManager = {
  __expo_module_name__: "ExpoTaskManager",
  EVENT_NAME: "TaskManager.executeTask",
  addListener,
  isTaskRegisteredAsync: async (name) => centre.tasks.has(name),
  notifyTaskFinishedAsync: jest.fn(async () => undefined),
}

export const pushTokens = { addListener, getDevicePushTokenAsync: jest.fn() }

export const nativeModules = {
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: async () => void (centre.tray = []) },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => void centre.channels.set(id, channel),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsEmitter: {
    addListener,
    emit,
    getLastNotificationResponse: () => centre.lastResponse,
    clearLastNotificationResponse: () => (centre.lastResponse = null),
  },
  ExpoNotificationsHandlerModule: { addListener },
  ExpoPushTokenManager: pushTokens,
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoTaskManager: taskManager,
  ExpoBackgroundTask: {
    getStatusAsync: async () => jest.requireActual("expo-background-task").BackgroundTaskStatus.Available,
    registerTaskAsync: async (name, options) => void centre.tasks.set(name, options),
    unregisterTaskAsync: async (name) => void centre.tasks.delete(name),
  },
}
