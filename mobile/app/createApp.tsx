import "@/theme/main.css"
import { loadAsync as loadFonts } from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { useEffect, useState } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context"
import { collectAlerts } from "@/features/alerts/collecting"
import { sendCallsWith } from "@/lib/api/client"
import { installParts, type AppParts } from "@/lib/device/device"
import { sessionCredentials } from "@/store/session"
import { fonts } from "@/theme/fonts"
import { Shop } from "./Shop"
import { startUp } from "./startUp"

/** Makes the app's root from what an entry point hands in: the phone's own parts, or stand-ins for them. */
export function createApp(parts: AppParts) {
  installParts(parts)
  sendCallsWith(sessionCredentials)
  void SplashScreen.preventAutoHideAsync()

  // The screens or the background task may come first, and the other may follow in the same process.
  let starting: Promise<void> | undefined
  const startOnce = () => (starting ??= startUp())
  parts.backgroundTask.define(() => startOnce().then(collectAlerts))

  return function App() {
    const [hasStarted, setStarted] = useState(false)
    useEffect(() => {
      // A phone whose storage is full or locked can still shop.
      void Promise.allSettled([loadFonts(fonts), startOnce()]).then(() => {
        setStarted(true)
        SplashScreen.hide()
      })
    }, [])

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="dark" />
            <SafeAreaView edges={["left", "right"]} className="flex-1 bg-surface">
              {hasStarted && <Shop />}
            </SafeAreaView>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    )
  }
}
