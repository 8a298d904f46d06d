import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task"
import { defineTask } from "expo-task-manager"
import type { BackgroundTask } from "@/lib/device/backgroundTask"

const NAME = "collect-alerts"
// The shortest that Android allows. iOS takes it as a hint.
const INTERVAL_MINUTES = 15

export const systemBackgroundTask: BackgroundTask = {
  define: (work) =>
    defineTask(NAME, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  start: () => registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES }),
  stop: () => unregisterTaskAsync(NAME),
}
