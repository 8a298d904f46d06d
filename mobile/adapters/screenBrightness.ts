import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness"
import { Platform } from "react-native"
import type { Brightness } from "@/lib/device/brightness"
import { takingTurns } from "@/lib/takingTurns"

// Steps take turns, or a quick return would take full brightness for the person's own.
const queue = takingTurns()
// The card can be scanned without the extra light, so a step may fail unnoticed.
const inTurn = (step: () => Promise<void>) => void Promise.allSettled([queue(step)])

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
