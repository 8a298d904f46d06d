import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness"
import { Platform } from "react-native"
import type { Brightness } from "@/lib/device/brightness"

let lastStep: Promise<unknown> = Promise.resolve()

// Steps take turns, or a quick return would take full brightness for the person's own. One that fails blocks no other.
function inTurn(step: () => Promise<void>) {
  lastStep = Promise.allSettled([lastStep.then(step)])
}

/** Needs no permission: Android overrides only the app's window, and iOS lets any app set the screen. */
export const screenBrightness: Brightness = {
  raise() {
    let before: number | undefined
    inTurn(async () => {
      if (Platform.OS === "ios") before = await getBrightnessAsync()
      await setBrightnessAsync(1)
    })
    return () => inTurn(() => (before === undefined ? restoreSystemBrightnessAsync() : setBrightnessAsync(before)))
  },
}
