import { restoreCache } from "@/lib/api/storedCache"
import { keepDeviceId } from "@/store/preferences"
import { restoreSession } from "@/store/session"
import { restoreStoredStates } from "@/store/storedState"

/** Brings back what the last run left, so that the first screen is the right one, offline too. */
export async function startUp() {
  await Promise.all([restoreStoredStates(), restoreCache()])
  await Promise.all([restoreSession(), keepDeviceId()])
}
